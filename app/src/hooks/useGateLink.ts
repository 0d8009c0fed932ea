import { useFocusEffect } from '@react-navigation/native';
import { MINUTE, SECOND } from '@school-safety/core/common';
import { useCallback } from 'react';
import { sendHeartbeat, slowLink } from '../services/gate/link-quality';
import { useObservable } from '../utils/observable';
import { useOnline } from './useOnline';

export type LinkQuality = 'good' | 'slow' | 'none';

/** Tells the server that the gate is staffed, and learns from that when a poor link is good again. */
export function useGateLink(gateId: string): LinkQuality {
  const isSlow = useObservable(slowLink);
  const link = !useOnline() ? 'none' : isSlow ? 'slow' : 'good';
  useFocusEffect(
    useCallback(() => {
      const beat = () => void sendHeartbeat(gateId);
      const timer = setInterval(beat, link === 'good' ? MINUTE : 10 * SECOND);
      beat();
      return () => clearInterval(timer);
    }, [gateId, link]),
  );
  return link;
}
