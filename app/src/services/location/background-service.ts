import { AppState, Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';
import { i18n } from '../../i18n';
import { checkPermission } from '../permissions/permissions';

const ID = 'sharing-location';

let holders = 0;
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

function settle() {
  steps = steps
    .then(async () => {
      if (holders > 0 && !running) {
        await start();
      } else if (holders === 0 && running) {
        await stop();
      }
    })
    .catch(() => void (running = false));
}

/** Until the result is called. iOS needs none of this: the location watch keeps the app running. */
export function holdBackgroundService(): () => void {
  if (Platform.OS !== 'android') {
    return () => {};
  }
  holders += 1;
  settle();
  // Coming to the front, also from the permission dialog, is the next chance to start.
  const listener = AppState.addEventListener('change', settle);
  return () => {
    holders -= 1;
    listener.remove();
    settle();
  };
}
