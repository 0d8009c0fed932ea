import { MINUTE, SECOND } from '@school-safety/core/common';
import type { AppStore } from '../../redux/store';
import { selectPending } from '../../redux/sync-slice';
import { observable } from '../../utils/observable';
import { toFailure, type ApiFailure } from '../api';
import { online } from '../network/connection';
import { drain, freeToGo } from './drain';

const FIRST_WAIT = 2 * SECOND;
const LONGEST_WAIT = MINUTE;

/** Why the queue is waiting to try again; null while it flows. */
export const syncFailure = observable<ApiFailure | null>(null);

const nudges = observable(0);

/** Ends the wait after a failure. */
export const syncNow = (): void => nudges.set(nudges.get() + 1);

// The jitter keeps a district's gates from all coming back in the same second.
const waitAfter = (failures: number) =>
  Math.min(LONGEST_WAIT, FIRST_WAIT * 2 ** (failures - 1)) * (0.75 + Math.random() / 4);

/** Sends the signed-in school's queued work until the returned function is called. */
export function startSync(store: AppStore): () => void {
  const stopped = new AbortController();
  const stuck = new Set<string>();
  let sending = false;
  let onlyStuckWait = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function run() {
    if (sending || retry || stopped.signal.aborted || !selectPending(store.getState()).length) {
      return;
    }
    sending = true;
    onlyStuckWait = false;
    const failure = await drain(store, stuck, stopped.signal).then(stuckOn => {
      onlyStuckWait = stuckOn !== null;
      return stuckOn;
    }, toFailure);
    sending = false;
    if (stopped.signal.aborted) {
      return;
    }
    syncFailure.set(failure);
    failures = failure ? failures + 1 : 0;
    retry = failure ? setTimeout(runNow, waitAfter(failures)) : undefined;
    void run();
  }

  function runNow() {
    clearTimeout(retry);
    retry = undefined;
    void run();
  }

  // New work does not sit out the wait of a stuck item.
  const mayOvertake = () =>
    onlyStuckWait && freeToGo(selectPending(store.getState()), stuck).length > 0;

  const subscriptions = [
    store.subscribe(() => (mayOvertake() ? runNow() : void run())),
    online.subscribe(() => online.get() && runNow()),
    nudges.subscribe(runNow),
  ];
  void run();

  return () => {
    stopped.abort();
    clearTimeout(retry);
    subscriptions.forEach(unsubscribe => unsubscribe());
    syncFailure.set(null);
  };
}
