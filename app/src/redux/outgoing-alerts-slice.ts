import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { persisted } from './persistence';

export const OUTGOING_KINDS = ['sos', 'panic'] as const;
export type OutgoingKind = (typeof OUTGOING_KINDS)[number];

export interface OutgoingAlert {
  kind: OutgoingKind;
  clientId: string;
  note?: string;
  /** Whether a try has failed. */
  delayed?: boolean;
  /** Set once the server has it. */
  alertId?: string;
}

const initialState: Partial<Record<OutgoingKind, OutgoingAlert>> = {};

const slice = createSlice({
  name: 'outgoingAlerts',
  initialState,
  reducers: {
    alertQueued(state, { payload }: PayloadAction<OutgoingAlert>) {
      state[payload.kind] = payload;
    },
    alertProgressed(state, { payload }: PayloadAction<OutgoingAlert>) {
      if (state[payload.kind]?.clientId === payload.clientId) {
        state[payload.kind] = payload;
      }
    },
    alertDropped(state, { payload: kind }: PayloadAction<OutgoingKind>) {
      state[kind] = undefined;
    },
  },
});

export const { alertQueued, alertProgressed, alertDropped } = slice.actions;
export const outgoingAlerts = persisted(slice);

export const isUnsent = (alert: OutgoingAlert | undefined): alert is OutgoingAlert =>
  alert !== undefined && !alert.alertId;
