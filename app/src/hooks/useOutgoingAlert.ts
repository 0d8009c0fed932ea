import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { alertQueued, isUnsent, type OutgoingKind } from '../redux/outgoing-alerts-slice';
import { newClientId } from '../utils/client-id';

/** For a screen that raises an alert or finds one unsent. Once it is sent, the alert takes over. */
export function useOutgoingAlert(kind: OutgoingKind) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const latest = useAppSelector(state => state.outgoingAlerts[kind]);
  const [clientId] = useState(() => (isUnsent(latest) ? latest.clientId : newClientId()));
  const outgoing = latest?.clientId === clientId ? latest : undefined;
  const alertId = useIsFocused() ? outgoing?.alertId : undefined;
  useEffect(() => {
    if (alertId) {
      navigation.dispatch(StackActions.replace('Alert', { alertId }));
    }
  }, [alertId, navigation]);
  const raise = (note?: string) => void dispatch(alertQueued({ kind, clientId, note }));
  return { outgoing, raise };
}
