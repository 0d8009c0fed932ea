import { DAY, MINUTE } from '@school-safety/core/common';
import { placesApi as api } from '@school-safety/core/places';
import { readerOf } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { reportExpiry, reportPlace, reportsIn, reportsNearRoute } from './service';

const SEARCHES = { limit: { count: 120, windowMs: MINUTE } };

export const placesFeature: Feature = {
  routes: [
    route(
      api.report,
      ['signedIn'],
      ({ ctx, caller, body }) => reportPlace(ctx, caller.userId, body),
      {
        limit: { count: 30, windowMs: DAY },
      },
    ),
    route(
      api.inArea,
      ['signedIn'],
      async ({ ctx, body }) => ({ reports: await reportsIn(readerOf(ctx), body) }),
      SEARCHES,
    ),
    route(
      api.nearRoute,
      ['signedIn'],
      async ({ ctx, body }) => ({
        reports: await reportsNearRoute(readerOf(ctx), body.routePolyline),
      }),
      SEARCHES,
    ),
  ],
  sweeps: [reportExpiry],
};
