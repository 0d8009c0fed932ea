import { createAction, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, type Storage } from 'redux-persist';
import { deviceStorage } from '../services/storage/device-storage';

export const signedOut = createAction('signedOut');

const storage: Storage = {
  getItem: async (key: string) => deviceStorage.getString(key) ?? null,
  setItem: async (key: string, value: string) => deviceStorage.set(key, value),
  removeItem: async (key: string) => deviceStorage.remove(key),
};

/**
 * Keeps a slice on the phone across restarts. Sign-out wipes it, unless `outlivesSignOut` is set:
 * that is for unsent work, which must record whose it is.
 */
export function persisted<State extends object>(
  { name, reducer }: { name: string; reducer: Reducer<State> },
  { outlivesSignOut = false } = {},
): Reducer<State> {
  const wiping: Reducer<State> = (state, action) =>
    reducer(signedOut.match(action) && !outlivesSignOut ? undefined : state, action);
  // With its default timeout, redux-persist overwrites a state that is slow to load.
  return persistReducer({ key: name, storage, timeout: 0 }, wiping) as unknown as Reducer<State>;
}
