import type { AppThunk } from '../../redux/store';
import { queued } from '../../redux/sync-slice';
import { newClientId } from '../../utils/client-id';
import { serverNow } from '../time/server-clock';
import type { Work } from './senders';

/**
 * Keeps work on the phone until the server has answered for it. Time the work with `serverNow`.
 * It belongs to the school of whoever is signed in, unless one is given.
 */
export const enqueue =
  (work: (Work & { label: string })[], forSchoolId?: string | null): AppThunk =>
  (dispatch, getState) => {
    const schoolId = forSchoolId ?? getState().session.user?.schoolId;
    if (!schoolId) {
      throw new Error('Only staff can queue work.');
    }
    const queuedAt = serverNow().toISOString();
    dispatch(queued(work.map(item => ({ ...item, id: newClientId(), schoolId, queuedAt }))));
  };
