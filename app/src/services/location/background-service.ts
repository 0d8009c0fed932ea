import { AppState, Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';
import { i18n } from '../../i18n';
import { checkPermission } from '../permissions/permissions';

const ID = 'sharing-location';

let wanted = false;
let running = false;
let endTask: (() => void) | undefined;
let steps = Promise.resolve();

// React Native runs timers behind a locked screen only while a headless task is unfinished.
notifee.registerForegroundService(
  () => new Promise(resolve => (running ? (endTask = resolve) : resolve())),
);

async function start() {
  const channelId = await notifee.createChannel({
    id: ID,
    name: i18n.t('safety:sharing.title'),
    importance: AndroidImportance.LOW,
  });
  // Android kills an app that starts a location service from behind or without the permission.
  if ((await checkPermission('location')) !== 'granted' || AppState.currentState !== 'active') {
    return;
  }
  running = true;
  await notifee.displayNotification({
    id: ID,
    title: i18n.t('safety:sharing.title'),
    body: i18n.t('safety:sharing.body'),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
    },
  });
}

async function stop() {
  running = false;
  endTask?.();
  await notifee.stopForegroundService();
}

/**
 * Keeps the app running with the screen locked. Call it again when the app comes to the front, as
 * it cannot start from behind. iOS needs none of this: the location watch keeps the app running.
 */
export function keepRunningInBackground(keep: boolean): Promise<void> {
  wanted = keep && Platform.OS === 'android';
  steps = steps
    .then(() => (wanted === running ? undefined : wanted ? start() : stop()))
    .catch(() => void (running = false));
  return steps;
}
