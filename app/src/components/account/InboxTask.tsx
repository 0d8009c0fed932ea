import { noticesApi } from '@school-safety/core/notices';
import { useEffect } from 'react';
import { useAppDispatch } from '../../redux/hooks';
import { api, callApi } from '../../services/api';
import { tagsChangedBy } from '../../services/notices/changed-tags';
import { onNotificationPressed } from '../../services/notices/device-notifications';
import { readInbox, type InboxReader } from '../../services/notices/inbox';
import { openNotice } from '../../services/notices/open-notice';
import { canShowNotices, showNotices } from '../../services/notices/present-notices';
import { installationId } from '../../services/storage/device-storage';

export function InboxTask() {
  const dispatch = useAppDispatch();
  useEffect(() => onNotificationPressed(openNotice), []);
  useEffect(() => {
    const stop = new AbortController();
    const reader: InboxReader = {
      canShow: canShowNotices,
      show(notices) {
        dispatch(api.util.invalidateTags(tagsChangedBy(notices)));
        return showNotices(notices);
      },
    };
    // The inbox works without it, and the next start tries again.
    callApi(noticesApi.registerDevice, { body: { deviceToken: installationId() } }).catch(() => {});
    void readInbox(reader, stop.signal);
    return () => stop.abort();
  }, [dispatch]);
  return null;
}
