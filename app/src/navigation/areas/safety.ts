import {
  HeartHandshake,
  IdCard,
  Map,
  MessageCircle,
  Route,
  ShieldAlert,
  Siren,
  UsersRound,
} from 'lucide-react-native';
import { AlertSendingTask } from '../../components/alerts/AlertSendingTask';
import { LocationSharingTask } from '../../components/alerts/LocationSharingTask';
import { OpenAlertsSection } from '../../components/alerts/OpenAlertsSection';
import { SafetyTools } from '../../components/home/SafetyTools';
import { JourneysSection } from '../../components/journeys/JourneyCard';
import { JourneyCheckTask } from '../../components/journeys/JourneyCheck';
import { MessagesScreen } from '../../screens/messages/MessagesScreen';
import { ThreadScreen } from '../../screens/messages/ThreadScreen';
import { AlertScreen } from '../../screens/safety/AlertScreen';
import { AlertsScreen } from '../../screens/safety/AlertsScreen';
import { ContactsScreen } from '../../screens/safety/ContactsScreen';
import { JourneyScreen } from '../../screens/safety/JourneyScreen';
import { PanicScreen } from '../../screens/safety/PanicScreen';
import { SafetyMapScreen } from '../../screens/safety/SafetyMapScreen';
import { SosScreen } from '../../screens/safety/SosScreen';
import { VolunteerHubScreen } from '../../screens/safety/VolunteerHubScreen';
import { VolunteersScreen } from '../../screens/safety/VolunteersScreen';
import { VisitorsScreen } from '../../screens/visitors/VisitorsScreen';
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

const AT_SCHOOL = ['admin', 'teacher', 'security', 'student'] as const;

export const safetyArea: Area = {
  screens: {
    Sos: SosScreen,
    Panic: PanicScreen,
    Alert: AlertScreen,
    Alerts: AlertsScreen,
    Contacts: ContactsScreen,
    Journey: JourneyScreen,
    SafetyMap: SafetyMapScreen,
    VolunteerHub: VolunteerHubScreen,
    Volunteers: VolunteersScreen,
    Visitors: VisitorsScreen,
    Messages: MessagesScreen,
    Thread: ThreadScreen,
  },
  shortcuts: [
    {
      route: 'Panic',
      label: 'safety:alert.kinds.panic',
      icon: Siren,
      tone: 'danger',
      group: 'safety',
      roles: AT_SCHOOL,
      onHomeFor: AT_SCHOOL,
    },
    { route: 'Alerts', label: 'safety:alerts.title', icon: ShieldAlert, group: 'safety' },
    { route: 'Contacts', label: 'safety:contacts.title', icon: UsersRound, group: 'safety' },
    { route: 'Journey', label: 'tabs.Journey', icon: Route, group: 'safety' },
    { route: 'SafetyMap', label: 'safety:places.title', icon: Map, group: 'safety' },
    {
      route: 'VolunteerHub',
      label: 'safety:volunteer.title',
      icon: HeartHandshake,
      group: 'safety',
    },
    {
      route: 'Visitors',
      label: 'safety:visitors.title',
      icon: IdCard,
      group: 'day',
      roles: ['admin', 'security'],
      onHomeFor: ['security'],
    },
    {
      route: 'Messages',
      label: 'tabs.Messages',
      icon: MessageCircle,
      group: 'day',
      roles: ['admin', 'teacher', 'parent'],
    },
    {
      route: 'Volunteers',
      label: 'safety:volunteers.title',
      icon: HeartHandshake,
      group: 'office',
      roles: ['admin'],
    },
  ],
  homeSections: [
    { order: 10, component: OpenAlertsSection },
    { order: 15, component: JourneysSection },
    { order: 45, component: SafetyTools },
  ],
  backgroundTasks: [AlertSendingTask, LocationSharingTask, JourneyCheckTask],
};
