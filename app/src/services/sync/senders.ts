import { attendanceApi, type GateEvent } from '@school-safety/core/attendance';
import {
  MAX_OFFLINE_BATCH,
  pickupApi,
  type OfflineHandover,
  type OfflineRefusal,
  type OfflineResult,
} from '@school-safety/core/pickup';
import { callApi, type Tag } from '../api';

/** What each kind of queued work holds. */
interface Bodies {
  gateEvent: GateEvent;
  handover: OfflineHandover;
  refusal: OfflineRefusal;
}

export type WorkKind = keyof Bodies;
export type Work = { [Kind in WorkKind]: { kind: Kind; body: Bodies[Kind] } }[WorkKind];

interface Sender<Body> {
  batchSize: number;
  invalidates: Tag[];
  /**
   * Answers for each body in turn: null if it was accepted, else the key of the sentence that says
   * why not. It may be called again with the same bodies.
   */
  send: (bodies: Body[], signal: AbortSignal) => Promise<(string | null)[]>;
}

const pickupFaults = ({ results }: { results: OfflineResult[] }) =>
  results.map(({ outcome }) =>
    outcome === 'incident' || outcome === 'invalid' ? `offlineFaults.${outcome}` : null,
  );

export const SENDERS: { [Kind in WorkKind]: Sender<Bodies[Kind]> } = {
  gateEvent: {
    // Under the server's limit, so that a batch gets through a slow link within the timeout.
    batchSize: 200,
    invalidates: ['attendance', 'office', 'pickup'],
    async send(events, signal) {
      const { results } = await callApi(attendanceApi.record, { body: { events } }, { signal });
      return results.map(result =>
        result.outcome === 'rejected' ? `gateRejections.${result.reason}` : null,
      );
    },
  },
  handover: {
    // The server checks each in a transaction of its own, within the one timeout.
    batchSize: MAX_OFFLINE_BATCH / 4,
    invalidates: ['attendance', 'office', 'pickup', 'gateList'],
    send: (handovers, signal) =>
      callApi(pickupApi.syncOffline, { body: { handovers } }, { signal }).then(pickupFaults),
  },
  refusal: {
    batchSize: MAX_OFFLINE_BATCH / 4,
    invalidates: ['pickup'],
    send: (refusals, signal) =>
      callApi(pickupApi.syncRefusals, { body: { refusals } }, { signal }).then(pickupFaults),
  },
};

export const sendBatch = <Kind extends WorkKind>(
  kind: Kind,
  bodies: Bodies[Kind][],
  signal: AbortSignal,
) => SENDERS[kind].send(bodies, signal);
