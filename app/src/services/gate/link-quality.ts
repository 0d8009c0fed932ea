import { SECOND } from '@school-safety/core/common';
import { gateApi } from '@school-safety/core/matching';
import { observable } from '../../utils/observable';
import { callApi, isUnreachable } from '../api';
import { online } from '../network/connection';

/** A queue of children cannot wait for the usual ten seconds. */
export const SLOW_CALL = 4 * SECOND;
const QUICK_CALL = 2 * SECOND;

/** Set by one slow call at the gate, and cleared by a quick heartbeat. */
export const slowLink = observable(false);

export const isLinkPoor = (): boolean => slowLink.get() || !online.get();

/** Makes a call that a child is waiting on. Null means that the gate must manage without it. */
export async function tryAtOnce<Answer>(
  call: (options: { timeout: number }) => Promise<Answer>,
): Promise<Answer | null> {
  if (isLinkPoor()) {
    return null;
  }
  try {
    return await call({ timeout: SLOW_CALL });
  } catch (error) {
    if (isUnreachable(error)) {
      slowLink.set(true);
    }
    return null;
  }
}

export async function sendHeartbeat(gateId: string): Promise<void> {
  const startedAt = Date.now();
  try {
    await callApi(gateApi.heartbeat, { params: { gateId } });
    if (Date.now() - startedAt < QUICK_CALL) {
      slowLink.set(false);
    }
  } catch {
    // The screen already shows a lost connection, and the next beat tries again.
  }
}
