import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@school-safety/core/common';
import type { Theme } from '../themes';
import { persisted } from './persistence';

interface Preferences {
  themeMode: Theme['mode'];
  /** Null follows the phone's language. */
  language: Language | null;
  permissionsExplained: boolean;
}

const initialState: Preferences = {
  themeMode: 'dark',
  language: null,
  permissionsExplained: false,
};

const slice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = slice.actions;
// These belong to the phone, not to whoever is signed in.
export const preferences = persisted(slice, { outlivesSignOut: true });
