import { Platform } from 'react-native';
import { requestMultiple, requestNotifications } from 'react-native-permissions';
import { requestPermission } from './permissions';

test.each([
  ['denied', 'granted', 'granted'],
  ['denied', 'denied', 'askable'],
  ['blocked', 'blocked', 'blocked'],
])('on Android, precise %s and approximate %s location is %s', async (fine, coarse, state) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestMultiple.mockResolvedValue({ fine, coarse });
  expect(await requestPermission('location')).toBe(state);
  expect(requestMultiple).toHaveBeenLastCalledWith([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
});

test('refused notifications are blocked', async () => {
  requestNotifications.mockResolvedValue({ status: 'blocked', settings: {} });
  expect(await requestPermission('notifications')).toBe('blocked');
});
