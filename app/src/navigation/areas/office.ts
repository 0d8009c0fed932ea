import { BadgeCheck, BookOpen, FileSpreadsheet, School, ScrollText } from 'lucide-react-native';
import { InsideNowKeeper } from '../../components/office/InsideNowKeeper';
import { SetupChecklist } from '../../components/office/SetupChecklist';
import { TodayAtSchool } from '../../components/office/TodayAtSchool';
import { AuditLogScreen } from '../../screens/office/AuditLogScreen';
import { ClassNumbersScreen } from '../../screens/office/ClassNumbersScreen';
import { ConfirmNumbersScreen } from '../../screens/office/ConfirmNumbersScreen';
import { DashboardScreen } from '../../screens/office/DashboardScreen';
import { InsideNowScreen } from '../../screens/office/InsideNowScreen';
import { RegisterScreen } from '../../screens/office/RegisterScreen';
import { RosterImportScreen } from '../../screens/office/RosterImportScreen';
import type { Area } from '../area';

export type OfficeRoutes = {
  Dashboard: undefined;
  RosterImport: undefined;
  ConfirmNumbers: undefined;
  ClassNumbers: { classId: string };
  InsideNow: undefined;
  Register: undefined;
  AuditLog: undefined;
};

const adminOnly = { group: 'office', roles: ['admin'] } as const;

export const officeArea: Area = {
  screens: {
    Dashboard: DashboardScreen,
    RosterImport: RosterImportScreen,
    ConfirmNumbers: ConfirmNumbersScreen,
    ClassNumbers: ClassNumbersScreen,
    InsideNow: InsideNowScreen,
    Register: RegisterScreen,
    AuditLog: AuditLogScreen,
  },
  shortcuts: [
    {
      route: 'InsideNow',
      label: 'office:inside.title',
      icon: School,
      group: 'day',
      roles: ['admin', 'teacher', 'security'],
      onHomeFor: ['admin', 'teacher', 'security'],
    },
    {
      route: 'Register',
      label: 'office:register.title',
      icon: BookOpen,
      group: 'office',
      roles: ['admin', 'teacher'],
      onHomeFor: ['teacher'],
    },
    { route: 'RosterImport', label: 'office:import.title', icon: FileSpreadsheet, ...adminOnly },
    { route: 'ConfirmNumbers', label: 'office:numbers.title', icon: BadgeCheck, ...adminOnly },
    { route: 'AuditLog', label: 'office:audit.title', icon: ScrollText, ...adminOnly },
  ],
  homeSections: [
    { order: 22, roles: ['admin'], component: TodayAtSchool },
    { order: 40, roles: ['admin'], component: SetupChecklist },
  ],
  backgroundTasks: [InsideNowKeeper],
};
