import type { Notice, NoticeData } from '@school-safety/core/notices';

let onPress: ((data: NoticeData) => void) | undefined;
const displayed = new Set<Notification>();

export function onNotificationPressed(handler: (data: NoticeData) => void): () => void {
  onPress = handler;
  return () => (onPress = undefined);
}

export async function showNotification({ id, title, body, data }: Notice): Promise<void> {
  const notification = new Notification(title, { body, tag: id });
  displayed.add(notification);
  notification.onclose = () => displayed.delete(notification);
  notification.onclick = () => {
    window.focus();
    onPress?.(data);
  };
}

export async function clearNotifications(): Promise<void> {
  displayed.forEach(notification => notification.close());
}
