import type { Area } from '../area';

export type OfficeRoutes = {
  Dashboard: undefined;
  RosterImport: undefined;
  InsideNow: undefined;
  Register: undefined;
  AuditLog: undefined;
};

export const officeArea: Area = {
  screens: {},
};
