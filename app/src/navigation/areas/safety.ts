import type { Area } from '../area';

export type SafetyRoutes = {
  Sos: undefined;
  Panic: undefined;
  Alert: { alertId: string };
  Alerts: undefined;
  Contacts: undefined;
  Journey: { journeyId?: string } | undefined;
  SafetyMap: undefined;
  VolunteerHub: undefined;
  Volunteers: undefined;
  Visitors: undefined;
  Messages: { studentId?: string } | undefined;
  Thread: { threadId: string };
};

export const safetyArea: Area = {
  screens: {},
};
