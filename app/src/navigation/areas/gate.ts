import { SyncTask } from '../../components/sync/SyncTask';
import type { Area } from '../area';

export type GateRoutes = {
  Scanner: undefined;
  Enrolment: { studentId?: string; classId?: string } | undefined;
};

export const gateArea: Area = {
  screens: {},
  backgroundTasks: [SyncTask],
};
