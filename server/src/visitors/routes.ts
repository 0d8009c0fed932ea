import { visitorsApi as api } from '@school-safety/core/visitors';
import { PHOTO_ROUTE } from '../photos/service';
import { readerOf } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { checkIn, checkOut, listVisitors, visitExpiry } from './service';

const AT_THE_GATE = ['admin', 'security'] as const;

export const visitorsFeature: Feature = {
  routes: [
    route(
      api.checkIn,
      AT_THE_GATE,
      ({ ctx, caller, body }) => checkIn(ctx, caller, body),
      PHOTO_ROUTE,
    ),
    route(api.list, AT_THE_GATE, ({ ctx, caller, query }) =>
      listVisitors(ctx.db, caller.staff.schoolId, query),
    ),
    route(api.checkOut, AT_THE_GATE, ({ ctx, caller, params }) =>
      checkOut(readerOf(ctx), caller.staff.schoolId, params.visitorId),
    ),
  ],
  sweeps: [visitExpiry],
};
