import { SECOND } from '@school-safety/core/common';
import { observable } from '../../utils/observable';
import { deviceStorage } from '../storage/device-storage';

const KEY = 'clock-offset';
// Smaller differences are the network's delay, not a wrong clock.
const TOLERANCE = 2 * SECOND;

/** How far the server's clock is ahead of the phone's. It is kept for starts without a network. */
export const clockOffset = observable(deviceStorage.getNumber(KEY) ?? 0);

export function noteServerTime(serverTime: number): void {
  const offset = serverTime - Date.now();
  if (Math.abs(offset - clockOffset.get()) > TOLERANCE) {
    deviceStorage.set(KEY, offset);
    clockOffset.set(offset);
  }
}

/** The time by the server's clock: a phone's own may be hours off. */
export const serverNow = (): Date => new Date(Date.now() + clockOffset.get());
