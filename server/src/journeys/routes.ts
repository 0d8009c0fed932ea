import { DAY } from '@school-safety/core/common';
import { journeysApi as api } from '@school-safety/core/journeys';
import { PING_ROUTE } from '../locations/pings';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { journeyDeadlines, journeyExpiry } from './deadlines';
import { journeysUnderWay, readJourney } from './reading';
import { confirmJourney, finishJourney, pingJourney, startJourney } from './service';

export const journeysFeature: Feature = {
  routes: [
    route(
      api.start,
      ['signedIn'],
      async ({ ctx, caller, body }) =>
        readJourney(ctx.db, caller.userId, await startJourney(ctx, caller, body)),
      { limit: { count: 100, windowMs: DAY } },
    ),
    route(api.list, ['signedIn'], async ({ ctx, caller }) => ({
      journeys: await journeysUnderWay(ctx.db, caller.userId),
    })),
    route(api.get, ['participant'], ({ ctx, caller, params }) =>
      readJourney(ctx.db, caller.userId, params.journeyId),
    ),
    route(
      api.ping,
      ['participant'],
      async ({ ctx, caller, params, body }) => {
        await pingJourney(ctx, caller, params.journeyId, body);
        return readJourney(ctx.db, caller.userId, params.journeyId);
      },
      PING_ROUTE,
    ),
    route(api.confirm, ['participant'], async ({ ctx, caller, params }) => {
      await confirmJourney(ctx, caller, params.journeyId);
      return readJourney(ctx.db, caller.userId, params.journeyId);
    }),
    route(api.arrive, ['participant'], async ({ ctx, caller, params }) => {
      await finishJourney(ctx, caller, params.journeyId);
      return readJourney(ctx.db, caller.userId, params.journeyId);
    }),
  ],
  sweeps: [journeyDeadlines, journeyExpiry],
};
