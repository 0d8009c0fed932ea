import { DONE, HOUR } from '@school-safety/core/common';
import { messagesApi as api } from '@school-safety/core/messages';
import { readerOf, type Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route, type Caller } from '../platform/http/route';
import { markRead, readMessages, sendMessage } from './service';
import { countUnread, findCorrespondents, listThreads, openThread, partyOf } from './threads';

const party = (ctx: Context, caller: Caller) => partyOf(readerOf(ctx), caller);

export const messagesFeature: Feature = {
  routes: [
    route(api.listThreads, ['signedIn'], async ({ ctx, caller, query }) =>
      listThreads(ctx.db, await party(ctx, caller), query),
    ),
    route(api.countUnread, ['signedIn'], async ({ ctx, caller }) =>
      countUnread(ctx.db, await party(ctx, caller)),
    ),
    route(api.findCorrespondents, ['signedIn'], async ({ ctx, caller, query }) => ({
      correspondents: await findCorrespondents(readerOf(ctx), await party(ctx, caller), query),
    })),
    route(api.openThread, ['participant'], async ({ ctx, caller, body }) =>
      openThread(readerOf(ctx), await party(ctx, caller), body),
    ),
    route(api.read, ['participant'], async ({ ctx, caller, params, query }) =>
      readMessages(ctx.db, await party(ctx, caller), params.threadId, query),
    ),
    route(
      api.send,
      ['participant'],
      ({ ctx, caller, params, body }) => sendMessage(ctx, caller, params.threadId, body),
      { limit: { count: 300, windowMs: HOUR } },
    ),
    route(api.markRead, ['participant'], async ({ ctx, caller, params, body }) => {
      await markRead(ctx.db, await party(ctx, caller), params.threadId, body.position);
      return DONE;
    }),
  ],
};
