import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void) {
  const listener = AppState.addEventListener('change', onChange);
  return () => listener.remove();
}

/** Whether this screen is the one being looked at. */
export function useInFront(): boolean {
  const isOpen = useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
  return useIsFocused() && isOpen;
}
