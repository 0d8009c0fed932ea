import { CalendarDays, ClipboardCheck, ListChecks } from 'lucide-react-native';
import { AbsenceWarning } from '../../components/attendance/AbsenceWarning';
import { ChildCards } from '../../components/attendance/ChildCards';
import { ClassesToday } from '../../components/attendance/ClassesToday';
import type { LogChoices } from '../../components/attendance/LogFilters';
import { AttendanceLogScreen } from '../../screens/attendance/AttendanceLogScreen';
import { CalendarScreen } from '../../screens/attendance/CalendarScreen';
import { ChildViewScreen } from '../../screens/attendance/ChildViewScreen';
import { RollCallScreen } from '../../screens/attendance/RollCallScreen';
import type { Area } from '../area';

export type AttendanceRoutes = {
  AttendanceLog: LogChoices | undefined;
  ChildView: { studentId: string };
  Calendar: undefined;
  RollCall: { classId?: string } | undefined;
};

const teaching = { group: 'day', roles: ['admin', 'teacher'] } as const;

export const attendanceArea: Area = {
  screens: {
    AttendanceLog: AttendanceLogScreen,
    ChildView: ChildViewScreen,
    Calendar: CalendarScreen,
    RollCall: RollCallScreen,
  },
  shortcuts: [
    {
      route: 'AttendanceLog',
      label: 'attendance:log.title',
      icon: ClipboardCheck,
      onHomeFor: ['admin'],
      ...teaching,
    },
    { route: 'RollCall', label: 'attendance:roll.title', icon: ListChecks, ...teaching },
    { route: 'Calendar', label: 'attendance:calendar.title', icon: CalendarDays, ...teaching },
  ],
  homeSections: [
    { order: 12, roles: ['admin'], component: AbsenceWarning },
    { order: 20, roles: ['parent', 'student'], component: ChildCards },
    { order: 21, roles: ['teacher'], component: ClassesToday },
  ],
};
