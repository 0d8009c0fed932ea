import { accountsApi as api } from '@school-safety/core/accounts';
import { DONE } from '@school-safety/core/common';
import { PHOTO_ROUTE } from '../photos/service';
import { readerOf } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { readMe, updateMe } from './profile';
import { endSessions, refreshSession, sessionExpiry } from './sessions';
import { requestCode, verifyCode } from './sign-in';

export const accountsFeature: Feature = {
  routes: [
    route(api.requestCode, ['anyone'], ({ ctx, body, address }) => requestCode(ctx, body, address)),
    route(api.verifyCode, ['anyone'], ({ ctx, body }) => verifyCode(ctx, body)),
    route(api.refresh, ['anyone'], ({ ctx, body }) => refreshSession(ctx, body.refreshToken)),
    route(api.signOut, ['signedIn'], async ({ ctx, caller, body }) => {
      await endSessions(ctx, caller, body.everywhere);
      return DONE;
    }),
    route(api.getMe, ['signedIn'], ({ ctx, caller }) => readMe(readerOf(ctx), caller.userId)),
    route(
      api.updateMe,
      ['signedIn'],
      ({ ctx, caller, body }) => updateMe(ctx, caller, body),
      PHOTO_ROUTE,
    ),
  ],
  sweeps: [sessionExpiry],
};
