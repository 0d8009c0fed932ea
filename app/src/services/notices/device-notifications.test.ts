import { Platform } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import {
  handleNotificationEvent,
  onNotificationPressed,
  showNotification,
} from './device-notifications';

const data = { kind: 'sos', tone: 'danger', alertId: '7b1d3c52-6f0e-4f6a-9a55-0c2f6d1e8a90' };
const notice = {
  id: 'n1',
  title: 'SOS from <b>Asha',
  body: 'A & B',
  data,
  at: '2027-01-07T02:00:00Z',
};

beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

test('an alert has a channel of its own, and typed text is not read as HTML', async () => {
  notifee.createChannel.mockImplementation(async ({ id }) => id);
  await showNotification(notice);
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'n1',
    title: 'SOS from &lt;b>Asha',
    body: 'A &amp; B',
    android: { channelId: 'urgent' },
  });
});

test('a press opens the notice, and other notifications and events are left alone', async () => {
  const open = jest.fn();
  notifee.getInitialNotification.mockResolvedValue(null);
  onNotificationPressed(open);
  await handleNotificationEvent({ type: EventType.DISMISSED, detail: { notification: { data } } });
  await handleNotificationEvent({ type: EventType.PRESS, detail: { notification: { data: {} } } });
  await handleNotificationEvent({ type: EventType.PRESS, detail: { notification: { data } } });
  expect(open.mock.calls).toEqual([[data]]);
});
