import { MINUTE, SECOND } from '@school-safety/core/common';
import type { AppStore } from '../../redux/store';
import { selectPending, settled, type Queued } from '../../redux/sync-slice';
import { observable } from '../../utils/observable';
import { api, toFailure, type ApiFailure, type Tag } from '../api';
import { online } from '../network/connection';
import { SENDERS, sendBatch, type WorkKind } from './senders';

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

const blamesContent = ({ status }: ApiFailure) => status === 400 || status === 413;

async function deliver(store: AppStore, kind: WorkKind, batch: Queued[], signal: AbortSignal) {
  let refusals: (string | null)[];
  try {
    refusals = await sendBatch(
      kind,
      batch.map(item => item.body),
      signal,
    );
  } catch (error) {
    const failure = toFailure(error);
    if (!blamesContent(failure)) {
      throw error;
    }
    if (batch.length > 1) {
      // Halving finds the one item that spoils a batch, and the rest go through.
      const half = Math.ceil(batch.length / 2);
      await deliver(store, kind, batch.slice(0, half), signal);
      await deliver(store, kind, batch.slice(half), signal);
      return;
    }
    refusals = [`problems.${failure.code}`];
  }
  if (refusals.length !== batch.length) {
    throw new Error('The server did not answer for every item.');
  }
  const refused = batch.flatMap((item, index) => {
    const refusal = refusals[index];
    return refusal ? [{ ...item, refusal }] : [];
  });
  store.dispatch(settled({ ids: batch.map(item => item.id), refused }));
}

/** Work goes in the order it was done, so that the server hears of a handover before its exit. */
async function drain(store: AppStore, signal: AbortSignal) {
  const changed = new Set<Tag>();
  try {
    for (;;) {
      const pending = selectPending(store.getState());
      const kind = pending[0]?.kind;
      if (!kind || signal.aborted) {
        return;
      }
      const { batchSize, invalidates } = SENDERS[kind];
      const end = pending.findIndex((item, index) => item.kind !== kind || index === batchSize);
      await deliver(store, kind, end < 0 ? pending : pending.slice(0, end), signal);
      invalidates.forEach(tag => changed.add(tag));
    }
  } finally {
    store.dispatch(api.util.invalidateTags([...changed]));
  }
}

/** Sends the signed-in school's queued work until the returned function is called. */
export function startSync(store: AppStore): () => void {
  const stopped = new AbortController();
  let sending = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function run() {
    if (sending || retry || stopped.signal.aborted || !selectPending(store.getState()).length) {
      return;
    }
    sending = true;
    const failure = await drain(store, stopped.signal).then(() => null, toFailure);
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

  const subscriptions = [
    store.subscribe(() => void run()),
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
