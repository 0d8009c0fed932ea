import { SECOND } from '@school-safety/core/common';
import { isCollected, type OwnPickup } from '@school-safety/core/pickup';
import { useEffect, useRef } from 'react';
import { useIssuePickupCodeMutation, useOwnPickupsQuery } from '../services/pickup/pickup-api';
import { useNow } from './useNow';
import { useOnline } from './useOnline';
import { useTimeFormat } from './useTimeFormat';

/**
 * The user's code for one child. While `wanted`, a missing one is fetched once a day without being asked
 * for, so that it is on the phone before the crowd at the gate takes the network.
 */
export function useOwnCode(pickup: OwnPickup, wanted = true) {
  const { studentId, day, code: kept, timeZone } = pickup;
  const now = useNow(10 * SECOND);
  const online = useOnline();
  const isToday = day === useTimeFormat(timeZone).dayOf(now);
  const [issue, { data: issued, error, isLoading, fulfilledTimeStamp = 0 }] =
    useIssuePickupCodeMutation();
  const { fulfilledTimeStamp: listedAt = 0 } = useOwnPickupsQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const askedOn = useRef<string>(undefined);

  // The answer to a request stands in only until the list, which is what is kept, has caught up.
  const newest = issued && fulfilledTimeStamp >= listedAt ? issued : kept;
  const code = newest && Date.parse(newest.expiresAt) > now.getTime() ? newest : null;
  const collected = isToday && isCollected(pickup.state);

  useEffect(() => {
    if (wanted && online && !collected && askedOn.current !== day) {
      askedOn.current = day;
      if (!code) {
        void issue({ params: { studentId }, body: {} });
      }
    }
  }, [wanted, online, collected, code, issue, studentId, day]);

  return {
    code,
    collected,
    isToday,
    error,
    busy: isLoading,
    renew: () => void issue({ params: { studentId }, body: { renew: code !== null } }),
  };
}
