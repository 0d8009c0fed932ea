import { NotificationsOffBanner } from '../../components/home/NotificationsOffBanner';
import { ShortcutGrid } from '../../components/home/ShortcutGrid';
import { SosPanel } from '../../components/home/SosPanel';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { MoreScreen } from '../../screens/home/MoreScreen';
import type { Area } from '../area';

export type AccountRoutes = {
  Home: undefined;
  More: undefined;
  Notices: undefined;
  Settings: undefined;
  JoinSchool: undefined;
  CreateSchool: undefined;
};

export const accountArea: Area = {
  screens: { Home: HomeScreen, More: MoreScreen },
  homeSections: [
    { order: 15, component: NotificationsOffBanner },
    { order: 30, component: SosPanel },
    { order: 60, component: ShortcutGrid },
  ],
};
