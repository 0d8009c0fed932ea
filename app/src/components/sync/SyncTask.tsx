import { useEffect } from 'react';
import { useAppSelector, useAppStore } from '../../redux/hooks';
import { startSync } from '../../services/sync';

/** Sends queued work for as long as a member of staff is signed in. */
export function SyncTask() {
  const store = useAppStore();
  const schoolId = useAppSelector(state => state.session.user?.schoolId);
  useEffect(() => (schoolId ? startSync(store) : undefined), [store, schoolId]);
  return null;
}
