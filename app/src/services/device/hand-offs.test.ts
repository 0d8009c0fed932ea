import { Linking, Platform } from 'react-native';
import { toasts } from '../feedback/toasts';
import { draftText, openInMaps } from './hand-offs';

const place = { lat: 28.6, lng: 77.2 };
const opened = () => Linking.openURL.mock.lastCall[0];

beforeEach(() => {
  jest.useFakeTimers();
  Linking.openURL.mockResolvedValue();
});

test.each([
  [
    'android',
    'sms:+911,+912?body=Help%20%26%20%3Fq%3D1',
    'geo:28.60000,77.20000?q=28.60000,77.20000',
  ],
  [
    'ios',
    'sms:/open?addresses=+911,+912&body=Help%20%26%20%3Fq%3D1',
    'https://maps.apple.com/?daddr=28.60000,77.20000',
  ],
])('%s gets its own form of each link', (os, text, map) => {
  jest.replaceProperty(Platform, 'OS', os);
  draftText(['+911', '+912'], 'Help & ?q=1');
  expect(opened()).toBe(text);
  openInMaps(place);
  expect(opened()).toBe(map);
});

test('a phone without a maps app shows the coordinates', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity'));
  openInMaps(place);
  await jest.advanceTimersByTimeAsync(0);
  expect(toasts.get()[0].title).toContain('28.60000,77.20000');
});
