import { SECOND } from '@school-safety/core/common';
import { MAX_POLL_SECONDS, noticesApi, type Notice } from '@school-safety/core/notices';
import { AppState } from 'react-native';
import { callApi } from '../api';
import { online } from '../network/connection';

const RETRY_AFTER = 10 * SECOND;
const SHORTEST_ROUND = SECOND;

export interface InboxReader {
  /** Whether a notice shown now would reach the user. */
  canShow: () => Promise<boolean>;
  show: (notices: Notice[]) => Promise<void>;
}

/** Waits, but no longer once the network returns or the app comes to the front. */
function pause(milliseconds: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(wake, milliseconds);
    const stopListening = online.subscribe(() => online.get() && wake());
    const appState = AppState.addEventListener('change', state => state === 'active' && wake());
    signal.addEventListener('abort', wake);
    function wake() {
      clearTimeout(timer);
      stopListening();
      appState.remove();
      signal.removeEventListener('abort', wake);
      resolve();
    }
  });
}

/**
 * Polls until the signal aborts. Acknowledging a notice stops its SMS, so that follows only once
 * it has been shown.
 */
export async function readInbox(reader: InboxReader, signal: AbortSignal): Promise<void> {
  let shownIds = new Set<string>();
  // The first poll, and the first after a failure, is not held: it tells at once that we are online.
  let wait = 0;

  async function round(): Promise<number> {
    const startedAt = Date.now();
    const timeout = (wait + 10) * SECOND;
    const { notices } = await callApi(noticesApi.poll, { query: { wait } }, { signal, timeout });
    if (notices.length === 0) {
      // A server that is shutting down answers at once.
      return wait && SHORTEST_ROUND - (Date.now() - startedAt);
    }
    if (!(await reader.canShow()) || signal.aborted) {
      return RETRY_AFTER;
    }
    await reader.show(notices.filter(notice => !shownIds.has(notice.id)));
    shownIds = new Set(notices.map(notice => notice.id));
    await callApi(noticesApi.acknowledge, { body: { ids: [...shownIds] } }, { signal });
    return 0;
  }

  while (!signal.aborted) {
    const rest = await round().catch(() => RETRY_AFTER);
    wait = rest === RETRY_AFTER ? 0 : MAX_POLL_SECONDS;
    if (rest > 0 && !signal.aborted) {
      await pause(Math.min(rest, RETRY_AFTER), signal);
    }
  }
}
