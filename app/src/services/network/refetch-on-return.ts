import { AppState } from 'react-native';
import type { AppDispatch } from '../../redux/store';
import { api } from '../api';
import { online, watchNetwork } from './connection';

/** Tells RTK Query when the app comes to the front or the network returns. */
export function refetchOnReturn(dispatch: AppDispatch): () => void {
  const { onFocus, onFocusLost, onOnline, onOffline } = api.internalActions;
  const appState = AppState.addEventListener('change', state =>
    dispatch(state === 'active' ? onFocus() : onFocusLost()),
  );
  const stopListening = online.subscribe(() => dispatch(online.get() ? onOnline() : onOffline()));
  const stopWatching = watchNetwork();
  return () => {
    appState.remove();
    stopListening();
    stopWatching();
  };
}
