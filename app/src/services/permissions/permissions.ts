import { Platform } from 'react-native';
import {
  PERMISSIONS,
  checkMultiple,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { PermissionName, PermissionState } from './permission-types';

function systemNames(name: 'location' | 'camera'): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  return Platform.OS === 'ios'
    ? { location: [IOS.LOCATION_WHEN_IN_USE], camera: [IOS.CAMERA] }[name]
    : // Android ignores a request for the precise location that leaves out the approximate one.
      {
        location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
        camera: [ANDROID.CAMERA],
      }[name];
}

function toState(statuses: PermissionStatus[]): PermissionState {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'askable' : 'blocked';
}

/** Android reports `blocked` only in answer to a request. */
export async function checkPermission(name: PermissionName): Promise<PermissionState> {
  return toState(
    name === 'notifications'
      ? [(await checkNotifications()).status]
      : Object.values(await checkMultiple(systemNames(name))),
  );
}

export async function requestPermission(name: PermissionName): Promise<PermissionState> {
  return toState(
    name === 'notifications'
      ? [(await requestNotifications(['alert', 'sound'])).status]
      : Object.values(await requestMultiple(systemNames(name))),
  );
}

export const openPermissionSettings = (name: PermissionName): Promise<void> =>
  openSettings(name === 'notifications' ? 'notifications' : 'application');
