import { alertsApi as api } from '@school-safety/core/alerts';
import { DONE } from '@school-safety/core/common';
import { fixOf } from '@school-safety/core/geo';
import { PING_ROUTE } from '../locations/pings';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { transact } from '../platform/work';
import { acknowledgeAlert, declineAlert, resolveAlert } from './answering';
import { alertExpiry } from './close';
import { pingAlert } from './pings';
import { raisePersonalAlert } from './raise';
import { listAlerts, readAlert } from './reading';

const THOSE_TOLD = ['participant', 'admin', 'security'] as const;

export const alertsFeature: Feature = {
  routes: [
    route(api.raise, ['signedIn'], async ({ ctx, caller, body }) => {
      const { lat, lng, accuracy, at, ...cry } = body;
      const person = { ...caller, employerId: caller.staff?.schoolId ?? null };
      const isPlaced = lat !== undefined && lng !== undefined;
      const fix = isPlaced ? fixOf({ lat, lng, accuracy, at }, ctx.clock.now()) : null;
      const id = await transact(ctx, work => raisePersonalAlert(work, person, { ...cry, fix }));
      return readAlert(ctx.db, caller, id);
    }),
    route(api.list, ['signedIn'], ({ ctx, caller, query }) => listAlerts(ctx.db, caller, query)),
    route(api.get, THOSE_TOLD, ({ ctx, caller, params }) =>
      readAlert(ctx.db, caller, params.alertId),
    ),
    route(
      api.ping,
      ['participant'],
      async ({ ctx, caller, params, body }) => {
        await pingAlert(ctx, caller, params.alertId, body);
        return DONE;
      },
      PING_ROUTE,
    ),
    route(api.acknowledge, THOSE_TOLD, async ({ ctx, caller, params }) => {
      await acknowledgeAlert(ctx, caller, params.alertId);
      return readAlert(ctx.db, caller, params.alertId);
    }),
    route(api.decline, ['participant'], async ({ ctx, caller, params }) => {
      await declineAlert(ctx, caller, params.alertId);
      return DONE;
    }),
    route(api.resolve, THOSE_TOLD, async ({ ctx, caller, params }) => {
      await resolveAlert(ctx, caller, params.alertId);
      return readAlert(ctx.db, caller, params.alertId);
    }),
  ],
  sweeps: [alertExpiry],
};
