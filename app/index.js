// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import notifee from 'react-native-notify-kit';
import { name } from './app.json';
import { Launch } from './Launch';
import { handleNotificationEvent } from './src/services/notices/device-notifications';

notifee.onBackgroundEvent(handleNotificationEvent);
AppRegistry.registerComponent(name, () => Launch);
