import { SECOND } from '@school-safety/core/common';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { isUnsent, type OutgoingKind } from '../../redux/outgoing-alerts-slice';
import { followLocation } from '../../services/location/follow-location';
import { useContactsQuery } from '../../services/safety/contacts-api';
import { sendOutgoingAlert } from '../../services/safety/send-alert';

const RETRY_AFTER = 3 * SECOND;

function useSending(kind: OutgoingKind) {
  const dispatch = useAppDispatch();
  const unsentId = useAppSelector(({ outgoingAlerts: { [kind]: outgoing } }) =>
    isUnsent(outgoing) ? outgoing.clientId : undefined,
  );
  useEffect(() => {
    if (!unsentId) {
      return;
    }
    let stopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function trySending() {
      await dispatch(sendOutgoingAlert(kind));
      timer = stopped ? undefined : setTimeout(trySending, RETRY_AFTER);
    }
    const stopFollowing = followLocation();
    void trySending();
    return () => {
      stopped = true;
      clearTimeout(timer);
      stopFollowing();
    };
  }, [dispatch, kind, unsentId]);
}

/** Keeps trying an unsent alert, whatever screen is open and across restarts. */
export function AlertSendingTask() {
  // The numbers must be on the phone before the network goes.
  useContactsQuery();
  useSending('sos');
  useSending('panic');
  return null;
}
