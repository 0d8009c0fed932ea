import { DONE } from '@school-safety/core/common';
import { noticesApi as api } from '@school-safety/core/notices';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { transact } from '../platform/work';
import { acknowledge, listHistory, pollInbox } from './service';
import { noticeExpiry, smsFallback } from './sweeps';

export const noticesFeature: Feature = {
  routes: [
    route(api.poll, ['signedIn'], async ({ ctx, caller, query }) => ({
      notices: await pollInbox(ctx, caller.userId, query.wait),
    })),
    route(api.acknowledge, ['signedIn'], async ({ ctx, caller, body }) => {
      await acknowledge(ctx, { userId: caller.userId, ids: body.ids });
      return DONE;
    }),
    route(api.history, ['signedIn'], ({ ctx, caller, query }) =>
      listHistory(ctx.db, caller.userId, query),
    ),
    route(api.registerDevice, ['signedIn'], async ({ ctx, caller, body }) => {
      await transact(ctx, work => work.push.register(body.deviceToken, caller.sessionId));
      return DONE;
    }),
  ],
  sweeps: [smsFallback, noticeExpiry],
};
