import Geolocation from '@react-native-community/geolocation';
import { AppState, Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import { checkPermission } from '../permissions/permissions';
import { clockOffset } from '../time/server-clock';
import { holdBackgroundService } from './background-service';
import { followLocation, lastFix } from './follow-location';
import { sendPings } from './send-pings';

jest.mock('../permissions/permissions');

const [[serviceTask]] = notifee.registerForegroundService.mock.calls;
const pass = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);
const report = (latitude, accuracy = 5, timestamp = Date.now()) =>
  Geolocation.watchPosition.mock.lastCall[0]({
    coords: { latitude, longitude: 77, accuracy },
    timestamp,
  });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  AppState.currentState = 'active';
  checkPermission.mockResolvedValue('granted');
  lastFix.set(null);
  clockOffset.set(0);
});

test('followers share one unfiltered watch, which waits for the permission', async () => {
  checkPermission.mockResolvedValue('blocked');
  const [stopFirst, stopSecond] = [followLocation(), followLocation()];
  await pass(10);
  expect(Geolocation.watchPosition).not.toHaveBeenCalled();

  checkPermission.mockResolvedValue('granted');
  await pass(10);
  expect(Geolocation.watchPosition.mock.calls).toMatchObject([[{}, {}, { distanceFilter: 0 }]]);
  stopFirst();
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  stopSecond();
  expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
});

test('a follower who leaves during the permission check leaves no watch behind', async () => {
  followLocation()();
  await pass(10);
  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

test("a silent watch is begun afresh, and a fix is dated by the server's clock", async () => {
  const stop = followLocation();
  await pass(65);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  clockOffset.set(3_600_000);
  report(28);
  report(29, -1);
  report(NaN);
  expect(lastFix.get()).toMatchObject({
    lat: 28,
    at: new Date(Date.now() + 3_600_000).toISOString(),
  });
  stop();
});

test('behind a locked iPhone a silent watch is kept, as a new one would not begin', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const stop = followLocation();
  await pass(0);
  AppState.currentState = 'background';
  await pass(120);
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  stop();
});

test('field case 19: pings go every 10 s, and an old fix is never sent as new', async () => {
  const send = jest.fn();
  const stop = sendPings(10_000, send);
  await pass(0);
  report(-1, 5, Date.now() - 3_600_000);
  for (let second = 0; second < 25; second++) {
    report(second);
    await pass(1);
  }
  await pass(30);
  stop();
  expect(send.mock.calls.map(([fix]) => fix.lat)).toEqual([0, 9, 19, 24]);
});

test('Android runs one location service, whose task ends with it', async () => {
  const [releaseFirst, releaseSecond] = [holdBackgroundService(), holdBackgroundService()];
  await pass(0);
  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{ android: { asForegroundService: true, foregroundServiceTypes: [8] } }],
  ]);
  const ended = jest.fn();
  serviceTask().then(ended);
  releaseFirst();
  await pass(60);
  expect(ended).not.toHaveBeenCalled();
  releaseSecond();
  await pass(0);
  expect(ended).toHaveBeenCalled();
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

test.each([
  ['from behind', () => (AppState.currentState = 'background')],
  ['without the permission', () => checkPermission.mockResolvedValue('askable')],
  ['on iOS', () => jest.replaceProperty(Platform, 'OS', 'ios')],
])('the service is not started %s', async (_, arrange) => {
  arrange();
  const release = holdBackgroundService();
  await pass(0);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
  release();
});

test('a service that could not start does so when the app comes to the front', async () => {
  AppState.currentState = 'background';
  const release = holdBackgroundService();
  await pass(0);
  AppState.currentState = 'active';
  AppState.addEventListener.mock.lastCall[1]('active');
  await pass(0);
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  release();
});
