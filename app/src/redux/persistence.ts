import { createAction, isAnyOf, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, type Storage } from 'redux-persist';
import { deviceStorage } from '../services/storage/device-storage';

export const signedOut = createAction('signedOut');
/** The user is still signed in, but no longer holds the same post at the same school. */
export const postEnded = createAction('postEnded');
export const endsSchoolAccess = isAnyOf(signedOut, postEnded);

const storage: Storage = {
  getItem: async (key: string) => deviceStorage.getString(key) ?? null,
  setItem: async (key: string, value: string) => deviceStorage.set(key, value),
  removeItem: async (key: string) => deviceStorage.remove(key),
};

/**
 * Keeps a slice on the phone across restarts. Sign-out wipes it, unless `outlivesSignOut` is set:
 * that is for unsent work, which must record whose it is. `schoolData` also goes when a post ends.
 */
export function persisted<State extends object>(
  { name, reducer }: { name: string; reducer: Reducer<State> },
  { outlivesSignOut = false, schoolData = false } = {},
): Reducer<State> {
  const wipes = schoolData ? endsSchoolAccess : signedOut.match;
  const wiping: Reducer<State> = (state, action) =>
    reducer(wipes(action) && !outlivesSignOut ? undefined : state, action);
  // With its default timeout, redux-persist overwrites a state that is slow to load.
  return persistReducer({ key: name, storage, timeout: 0 }, wiping) as unknown as Reducer<State>;
}
