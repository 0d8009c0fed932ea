import { Bell, Settings } from 'lucide-react-native';
import { AccountSyncTask } from '../../components/account/AccountSyncTask';
import { InboxTask } from '../../components/account/InboxTask';
import { NotificationsOffBanner } from '../../components/home/NotificationsOffBanner';
import { ShortcutGrid } from '../../components/home/ShortcutGrid';
import { SosPanel } from '../../components/home/SosPanel';
import { PendingDeletionBanner } from '../../components/privacy/PendingDeletionBanner';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { MoreScreen } from '../../screens/home/MoreScreen';
import { NoticesScreen } from '../../screens/home/NoticesScreen';
import { SettingsScreen } from '../../screens/profile/SettingsScreen';
import type { Area } from '../area';

export type AccountRoutes = {
  /** The tabs. */
  Main: undefined;
  Home: undefined;
  More: undefined;
  Notices: undefined;
  Settings: undefined;
};

export const accountArea: Area = {
  screens: { Home: HomeScreen, More: MoreScreen, Notices: NoticesScreen, Settings: SettingsScreen },
  shortcuts: [
    { route: 'Notices', label: 'tabs.Notices', icon: Bell, group: 'account' },
    { route: 'Settings', label: 'account:settings.title', icon: Settings, group: 'account' },
  ],
  backgroundTasks: [AccountSyncTask, InboxTask],
  homeSections: [
    { order: 15, component: NotificationsOffBanner },
    { order: 16, component: PendingDeletionBanner },
    { order: 30, component: SosPanel },
    { order: 42, component: ShortcutGrid },
  ],
};
