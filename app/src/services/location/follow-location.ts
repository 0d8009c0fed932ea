import { SECOND } from '@school-safety/core/common';
import { fix, type Fix } from '@school-safety/core/geo';
import { AppState, Platform } from 'react-native';
import { observable } from '../../utils/observable';
import { checkPermission } from '../permissions/permissions';
import { deviceStorage } from '../storage/device-storage';
import { clockOffset } from '../time/server-clock';
import { watchPosition } from './position-watch';
import type { Reading } from './reading';

const KEY = 'last-fix';
const CHECK_EVERY = 3 * SECOND;
const RESTART_AFTER_SILENCE = 60 * SECOND;

const checked = (candidate: unknown): Fix | null => fix.safeParse(candidate).data ?? null;

/** The last known position, dated by the server's clock. It outlives a restart. */
export const lastFix = observable(checked(JSON.parse(deviceStorage.getString(KEY) ?? 'null')));

let followers = 0;
let timer: ReturnType<typeof setInterval> | undefined;
let stopWatch: (() => void) | undefined;
let lastSignAt = 0;

function record({ coords: { latitude: lat, longitude: lng, accuracy }, timestamp }: Reading) {
  const at = new Date(timestamp + clockOffset.get()).toISOString();
  // A fix that the server would refuse must never hold up an SOS.
  const next = checked({ lat, lng, accuracy, at });
  if (next) {
    lastSignAt = Date.now();
    deviceStorage.set(KEY, JSON.stringify(next));
    lastFix.set(next);
  }
}

// On Android, a watch begun while location was switched off stays silent once it is on again.
// iOS lets a watch go on behind a locked screen, but not begin there.
const needsRestart = () =>
  Date.now() - lastSignAt > RESTART_AFTER_SILENCE &&
  (Platform.OS !== 'ios' || AppState.currentState !== 'background');

const isWatchWanted = () => followers > 0 && (!stopWatch || needsRestart());

async function keepWatching() {
  if (isWatchWanted() && (await checkPermission('location')) === 'granted' && isWatchWanted()) {
    stopWatch?.();
    lastSignAt = Date.now();
    stopWatch = watchPosition(record);
  }
}

/** Keeps `lastFix` current until the result is called. It never asks for the permission. */
export function followLocation(): () => void {
  followers += 1;
  timer ??= setInterval(keepWatching, CHECK_EVERY);
  void keepWatching();
  return () => {
    followers -= 1;
    if (followers === 0) {
      clearInterval(timer);
      stopWatch?.();
      timer = stopWatch = undefined;
    }
  };
}
