import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Direction } from '@school-safety/core/attendance';
import { isSamePassing, needsGuard, type Passing } from '../services/gate/passing';
import { persisted } from './persistence';

const RECENT_PASSINGS = 60;

/** The guard's switch. It lapses when the timetable turns, or the day does. */
interface DirectionChoice {
  direction: Direction;
  day: string;
  timetable: Direction;
}

interface GateState {
  gateId: string | null;
  directionChoice: DirectionChoice | null;
  /** Newest first. */
  passings: Passing[];
}

const slice = createSlice({
  name: 'gate',
  initialState: { gateId: null, directionChoice: null, passings: [] } as GateState,
  reducers: {
    gateChosen: (state, { payload }: PayloadAction<string>) => {
      state.gateId = payload;
    },
    directionChosen: (state, { payload }: PayloadAction<DirectionChoice>) => {
      state.directionChoice = payload;
    },
    passingsNoted: (state, { payload }: PayloadAction<Passing[]>) => {
      const others = state.passings.filter(old => !payload.some(now => isSamePassing(old, now)));
      state.passings = [...payload, ...others].filter(
        (passing, index) => index < RECENT_PASSINGS || needsGuard(passing),
      );
    },
    passingSeen: (state, { payload }: PayloadAction<Passing>) => {
      state.passings = state.passings.map(passing =>
        isSamePassing(passing, payload) ? { ...passing, seen: true } : passing,
      );
    },
    passingDropped: (state, { payload }: PayloadAction<Passing>) => {
      state.passings = state.passings.filter(passing => !isSamePassing(passing, payload));
    },
  },
});

export const { gateChosen, directionChosen, passingsNoted, passingSeen, passingDropped } =
  slice.actions;
export const gate = persisted(slice, { schoolData: true });
