import { noticeData, type Notice, type NoticeData } from '@school-safety/core/notices';
import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import { i18n } from '../../i18n';
import { themes } from '../../themes/palettes';

let onPress: ((data: NoticeData) => void) | undefined;

function open(notification: Notification | undefined) {
  const { data } = noticeData.safeParse(notification?.data);
  if (data) {
    onPress?.(data);
  }
}

export async function handleNotificationEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    open(detail.notification);
  }
}

export function onNotificationPressed(handler: (data: NoticeData) => void): () => void {
  onPress = handler;
  // iOS reports the press that started the app as an ordinary event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(initial => open(initial?.notification));
  }
  const unsubscribe = notifee.onForegroundEvent(handleNotificationEvent);
  return () => {
    onPress = undefined;
    unsubscribe();
  };
}

export async function showNotification({ id, title, body, data, at }: Notice): Promise<void> {
  // Two channels, so that someone who mutes the daily updates still hears an alert.
  const channel = data.tone === 'danger' ? 'urgent' : 'routine';
  const channelId = await notifee.createChannel({
    id: channel,
    name: i18n.t(`notices.${channel}Channel`, { ns: 'account' }),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const text = asPlainText(body);
  await notifee.displayNotification({
    id,
    title: asPlainText(title),
    body: text,
    data,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: themes.dark.tones[data.tone].solid,
      timestamp: Date.parse(at),
      showTimestamp: true,
      ...(text && { style: { type: AndroidStyle.BIGTEXT, text } }),
    },
    ios: { sound: 'default' },
  });
}

/** On Android the library reads text as HTML, and a notice holds names that users typed. */
const asPlainText = (text: string) =>
  Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;

export const clearNotifications = (): Promise<void> => notifee.cancelDisplayedNotifications();
