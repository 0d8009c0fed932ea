import type { Me } from '@school-safety/core/accounts';
import type { Role } from '@school-safety/core/common';
import {
  Bell,
  ChartColumn,
  ClipboardCheck,
  DoorOpen,
  HeartHandshake,
  House,
  LayoutGrid,
  Map,
  MessageCircle,
  Route,
  ScanFace,
  ShieldCheck,
  Users,
} from 'lucide-react-native';

export const TAB_ICONS = {
  Home: House,
  More: LayoutGrid,
  Dashboard: ChartColumn,
  Students: Users,
  Scanner: ScanFace,
  VerifyPickup: ShieldCheck,
  Board: DoorOpen,
  AttendanceLog: ClipboardCheck,
  Messages: MessageCircle,
  Notices: Bell,
  Journey: Route,
  SafetyMap: Map,
  VolunteerHub: HeartHandshake,
};
export type TabName = keyof typeof TAB_ICONS;

const PERSONAL_TABS: TabName[] = ['Home', 'Journey', 'SafetyMap', 'More'];

// Someone with several roles gets the tabs of the first that they hold.
const TABS_BY_ROLE: [Role, TabName[]][] = [
  ['admin', ['Home', 'Dashboard', 'Students', 'More']],
  ['security', ['Home', 'Scanner', 'VerifyPickup', 'Board']],
  ['teacher', ['Home', 'AttendanceLog', 'Board', 'Messages']],
  ['parent', ['Home', 'Notices', 'Messages', 'More']],
  ['volunteer', ['Home', 'VolunteerHub', 'SafetyMap', 'More']],
];

export const tabsFor = ({ roles }: Me): TabName[] =>
  TABS_BY_ROLE.find(([role]) => roles.includes(role))?.[1] ?? PERSONAL_TABS;
