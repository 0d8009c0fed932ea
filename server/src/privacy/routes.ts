import { DAY, DONE } from '@school-safety/core/common';
import { privacyApi as api } from '@school-safety/core/privacy';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { eraseStudent } from './erase-student';
import { cancelDeletion, dueErasures, requestDeletion } from './requests';

export const privacyFeature: Feature = {
  routes: [
    route(api.requestDeletion, ['signedIn'], ({ ctx, caller }) => requestDeletion(ctx, caller), {
      limit: { count: 10, windowMs: DAY },
    }),
    route(api.cancelDeletion, ['signedIn'], ({ ctx, caller }) => cancelDeletion(ctx, caller)),
    route(api.eraseStudent, ['admin'], async ({ ctx, caller, params }) => {
      await eraseStudent(ctx, caller, params.studentId);
      return DONE;
    }),
  ],
  sweeps: [dueErasures],
};
