import { MINUTE } from '@school-safety/core/common';
import { useEffect } from 'react';
import { useGetGateRosterQuery } from '../services/gate/gate-api';
import { dropUnlistedPhotos, prefetchPhotos } from '../services/photos/photo-cache';
import { usePolling } from './usePolling';

const RENEWED_EVERY = 10 * MINUTE;

/** The school's roster, kept on the phone with its photos for when the network fails. */
export function useGateRoster() {
  const roster = useGetGateRosterQuery({ query: {} }, usePolling(RENEWED_EVERY));
  useEffect(() => {
    if (roster.data) {
      const urls = roster.data.students.map(student => student.photoUrl);
      dropUnlistedPhotos('roster', urls);
      void prefetchPhotos(urls);
    }
  }, [roster.data]);
  return roster;
}
