import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Work } from '../services/sync/senders';
import { persisted } from './persistence';
import type { RootState } from './store';

/** Work that the server has yet to hear of. Later releases must still read this shape. */
export type Queued = Work & {
  id: string;
  /** Only this school's staff send it or see it. */
  schoolId: string;
  /** Whom it is about, for the list of waiting and refused work. */
  label: string;
  queuedAt: string;
};

/** `refusal` is the key of the sentence that says why. */
export type Refused = Queued & { refusal: string };

interface SyncState {
  pending: Queued[];
  refused: Refused[];
}

const slice = createSlice({
  name: 'sync',
  initialState: { pending: [], refused: [] } as SyncState,
  reducers: {
    queued: (state, { payload }: PayloadAction<Queued[]>) => {
      state.pending.push(...payload);
    },
    settled: (state, { payload }: PayloadAction<{ ids: string[]; refused: Refused[] }>) => {
      const ids = new Set(payload.ids);
      state.pending = state.pending.filter(item => !ids.has(item.id));
      state.refused.push(...payload.refused);
    },
    refusalDismissed: (state, { payload: id }: PayloadAction<string>) => {
      state.refused = state.refused.filter(item => item.id !== id);
    },
  },
});

export const { queued, settled, refusalDismissed } = slice.actions;
export const sync = persisted(slice, { outlivesSignOut: true });

const selectSchoolId = (state: RootState) => state.session.user?.schoolId;
const ofSchool = <Item extends Queued>(items: Item[], schoolId: string | null | undefined) =>
  items.filter(item => item.schoolId === schoolId);

export const selectPending = createSelector(
  [(state: RootState) => state.sync.pending, selectSchoolId],
  ofSchool<Queued>,
);
export const selectRefused = createSelector(
  [(state: RootState) => state.sync.refused, selectSchoolId],
  ofSchool<Refused>,
);
