import { MINUTE } from '@school-safety/core/common';
import { useEffect } from 'react';
import { dropUnlistedPhotos, prefetchPhotos } from '../services/photos/photo-cache';
import { usePickupGateListQuery } from '../services/pickup/gate-list';
import { useChosenGate } from './useChosenGate';

let fetchingPhotos = false;

/** Who may collect each child, kept fresh on the phone with their photos. */
export function useGateList() {
  const { gate } = useChosenGate();
  const query = usePickupGateListQuery(
    { gateId: gate?.id },
    { pollingInterval: MINUTE, skipPollingIfUnfocused: true },
  );
  const { data, fulfilledTimeStamp } = query;
  const children = data?.children;

  useEffect(() => {
    if (children) {
      const listed = children.flatMap(child => [child, ...child.people]);
      dropUnlistedPhotos(
        'pickup',
        listed.map(({ photoUrl }) => photoUrl),
      );
    }
  }, [children]);

  // Each refresh picks up the photos that an outage left unfetched.
  useEffect(() => {
    if (children && !fetchingPhotos) {
      fetchingPhotos = true;
      const urls = children.flatMap(child => child.people.map(person => person.photoUrl));
      void prefetchPhotos(urls).then(() => (fetchingPhotos = false));
    }
  }, [children, fulfilledTimeStamp]);
  return query;
}
