import { DAY, DONE, MINUTE } from '@school-safety/core/common';
import { volunteersApi as api } from '@school-safety/core/volunteers';
import { PING_ROUTE } from '../locations/pings';
import { readerOf } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import {
  applyToSchool,
  decideOn,
  findSchools,
  listVolunteers,
  ownVolunteering,
  pingOnDuty,
  positionExpiry,
  setDuty,
} from './service';

export const volunteersFeature: Feature = {
  routes: [
    route(api.getOwn, ['signedIn'], ({ ctx, caller }) => ownVolunteering(ctx.db, caller.userId)),
    route(
      api.findSchools,
      ['signedIn'],
      async ({ ctx, query }) => ({ schools: await findSchools(ctx.db, query.search) }),
      { limit: { count: 120, windowMs: MINUTE } },
    ),
    route(
      api.apply,
      ['signedIn'],
      async ({ ctx, caller, body }) => {
        await applyToSchool(ctx, caller, body.schoolId);
        return ownVolunteering(ctx.db, caller.userId);
      },
      { limit: { count: 5, windowMs: DAY } },
    ),
    route(api.setDuty, ['signedIn'], async ({ ctx, caller, body }) => {
      await setDuty(ctx.db, caller.userId, body.onDuty);
      return ownVolunteering(ctx.db, caller.userId);
    }),
    route(
      api.ping,
      ['signedIn'],
      async ({ ctx, caller, body }) => {
        await pingOnDuty(readerOf(ctx), caller.userId, body);
        return DONE;
      },
      PING_ROUTE,
    ),
    route(api.list, ['admin'], ({ ctx, caller, query }) =>
      listVolunteers(ctx.db, caller.staff.schoolId, query),
    ),
    route(api.decide, ['admin'], async ({ ctx, caller, params, body }) => {
      await decideOn(ctx, caller, params.userId, body.verified);
      return DONE;
    }),
  ],
  sweeps: [positionExpiry],
};
