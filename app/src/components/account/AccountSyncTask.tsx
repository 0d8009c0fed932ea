import { MINUTE } from '@school-safety/core/common';
import { useEffect } from 'react';
import { useOnline } from '../../hooks';
import { useAppSelector, useAppStore } from '../../redux/hooks';
import { useGetMeQuery, useUpdateMeMutation } from '../../services/accounts/accounts-api';

/** Keeps the roles current, and has notices and SMS written in the language chosen here. */
export function AccountSyncTask() {
  useGetMeQuery(undefined, { pollingInterval: 5 * MINUTE, skipPollingIfUnfocused: true });
  const store = useAppStore();
  const online = useOnline();
  const language = useAppSelector(state => state.preferences.language);
  const [updateMe] = useUpdateMeMutation();
  useEffect(() => {
    // Read once, not watched: two phones with different choices would otherwise take turns.
    if (online && language && language !== store.getState().session.user?.language) {
      void updateMe({ body: { language } });
    }
  }, [language, online, store, updateMe]);
  return null;
}
