import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Me } from '@school-safety/core/accounts';
import { accountEndpoints } from '../services/accounts/accounts-api';
import { persisted } from './persistence';

interface SessionState {
  user: Me | null;
}

const { getMe, updateMe } = accountEndpoints.endpoints;

const slice = createSlice({
  name: 'session',
  initialState: { user: null } as SessionState,
  reducers: {
    signedIn: (_, { payload: user }: PayloadAction<Me>) => ({ user }),
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(getMe.matchFulfilled, updateMe.matchFulfilled), (state, action) => {
      // An answer may arrive after its user has signed out.
      if (state.user?.id === action.payload.id) {
        state.user = action.payload;
      }
    }),
});

export const { signedIn } = slice.actions;
export const session = persisted(slice);
