import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { PermissionName, PermissionState } from '../services/permissions/permission-types';
import {
  checkPermission,
  openPermissionSettings,
  requestPermission,
} from '../services/permissions/permissions';
import { observable, useObservable } from '../utils/observable';

// Shared, so that allowing it in Settings also clears the warning on Home.
const states = observable<Partial<Record<PermissionName, PermissionState>>>({});
const note = (name: PermissionName, state: PermissionState) =>
  states.set({ ...states.get(), [name]: state });

export function usePermission(name: PermissionName) {
  useEffect(() => {
    const check = async () => note(name, await checkPermission(name));
    void check();
    const listener = AppState.addEventListener('change', state => state === 'active' && check());
    return () => listener.remove();
  }, [name]);

  /** Asks, or leads to the system's settings once it no longer asks. */
  async function ask(): Promise<boolean> {
    const state = await requestPermission(name);
    note(name, state);
    if (state === 'blocked') {
      await openPermissionSettings(name);
    }
    return state === 'granted';
  }

  return { state: useObservable(states)[name], ask };
}
