import type { LogFilter } from '@school-safety/core/attendance';
import type { Area } from '../area';

export type AttendanceRoutes = {
  AttendanceLog:
    { day?: string; classId?: string; studentId?: string; show?: LogFilter } | undefined;
  ChildView: { studentId: string };
  Calendar: undefined;
  RollCall: { classId?: string } | undefined;
};

export const attendanceArea: Area = {
  screens: {},
};
