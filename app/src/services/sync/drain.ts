import { HOUR } from '@school-safety/core/common';
import type { AppStore } from '../../redux/store';
import { selectPending, settled, type Queued } from '../../redux/sync-slice';
import { api, isUnreachable, toFailure, type ApiFailure, type Tag } from '../api';
import { SENDERS, sendBatch, type WorkKind } from './senders';

/** This many items failing in a row means that the fault is not theirs. */
const STRIKES = 3;
/** Order matters within a day: an exit that overtook its handover would raise a false alarm. */
const HOLDS_CHILD_FOR = 12 * HOUR;

const blamesContent = ({ status }: ApiFailure) => status === 400 || status === 413;
const stopsEverything = (failure: ApiFailure) =>
  isUnreachable(failure) || failure.status === 401 || failure.status === 429;

/** The work that is neither stuck nor behind a stuck item of the same child. */
export function freeToGo(pending: Queued[], stuck: ReadonlySet<string>): Queued[] {
  const heldUntil = new Map<string, number>();
  return pending.filter(({ id, body, queuedAt }) => {
    if (stuck.has(id)) {
      heldUntil.set(body.studentId, Date.parse(queuedAt) + HOLDS_CHILD_FOR);
      return false;
    }
    return Date.parse(queuedAt) >= (heldUntil.get(body.studentId) ?? 0);
  });
}

function leadingBatch(items: Queued[], kind: WorkKind, limit: number) {
  const size = Math.min(limit, SENDERS[kind].batchSize);
  const end = items.findIndex((item, index) => item.kind !== kind || index === size);
  return end < 0 ? items : items.slice(0, end);
}

async function deliver(store: AppStore, kind: WorkKind, batch: Queued[], signal: AbortSignal) {
  const bodies = batch.map(item => item.body);
  const refusals = await sendBatch(kind, bodies, signal).catch(error => {
    const failure = toFailure(error);
    return batch.length === 1 && blamesContent(failure)
      ? [`problems.${failure.code}`]
      : Promise.reject(error);
  });
  if (refusals.length !== batch.length) {
    throw new Error('The server did not answer for every item.');
  }
  const refused = batch.flatMap((item, index) => {
    const refusal = refusals[index];
    return refusal ? [{ ...item, refusal }] : [];
  });
  store.dispatch(settled({ ids: batch.map(item => item.id), refused }));
}

/**
 * Sends work in the order it was done. An item on which the server keeps failing joins `stuck`,
 * and is tried again alone after the rest. Answers with the failure of what is still stuck, and
 * throws when nothing can be sent.
 */
export async function drain(store: AppStore, stuck: Set<string>, signal: AbortSignal) {
  const changed = new Set<Tag>();
  const retries = [...stuck];
  let limit = Infinity;
  let strikes = 0;
  let lastFailure: ApiFailure | null = null;

  function nextItems() {
    const pending = selectPending(store.getState());
    let items = freeToGo(pending, stuck);
    while (items.length === 0 && retries.length > 0) {
      const id = retries.shift();
      items = pending.filter(item => item.id === id);
    }
    return items;
  }

  try {
    for (let items = nextItems(); items[0] && !signal.aborted; items = nextItems()) {
      const { id, kind } = items[0];
      const batch = leadingBatch(items, kind, limit);
      try {
        await deliver(store, kind, batch, signal);
        SENDERS[kind].invalidates.forEach(tag => changed.add(tag));
        stuck.delete(id);
        limit *= 2;
        strikes = 0;
      } catch (error) {
        const failure = toFailure(error);
        if (stopsEverything(failure)) {
          throw error;
        }
        // Halving finds the one item that spoils a batch.
        limit = Math.ceil(batch.length / 2);
        if (batch.length === 1) {
          // To the back, so that every stuck item gets its turn.
          stuck.delete(id);
          stuck.add(id);
          lastFailure = failure;
          if (++strikes === STRIKES) {
            throw error;
          }
        }
      }
    }
    return lastFailure;
  } finally {
    store.dispatch(api.util.invalidateTags([...changed]));
  }
}
