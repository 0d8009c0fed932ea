import { isRejectedWithValue, type Middleware } from '@reduxjs/toolkit';
import type { Me } from '@school-safety/core/accounts';
import { api, toFailure } from '../services/api';
import { toasts } from '../services/feedback/toasts';
import { clearNotifications } from '../services/notices/device-notifications';
import { forgetPhotos } from '../services/photos/photo-cache';
import { endsSchoolAccess, postEnded } from './persistence';

const postOf = (user: Me) => user.staff && `${user.schoolId} ${user.staff.role}`;

/** Children's data leaves the phone when its user signs out, is dismissed or gets another role. */
export const followAccess: Middleware<object, { session: { user: Me | null } }> =
  store => next => action => {
    const before = store.getState().session.user;
    const result = next(action);
    const after = store.getState().session.user;

    if (endsSchoolAccess(action)) {
      forgetPhotos();
      toasts.set([]);
      void clearNotifications();
    } else if (before?.staff && after && postOf(before) !== postOf(after)) {
      store.dispatch(postEnded());
    } else if (isRejectedWithValue(action) && toFailure(action.payload).status === 403) {
      // A refusal is often the first sign that the roles have changed.
      store.dispatch(api.util.invalidateTags(['me']));
    }
    return result;
  };
