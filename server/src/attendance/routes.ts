import { attendanceApi as api } from '@school-safety/core/attendance';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { transact } from '../platform/work';
import { syncGateEvents } from './sync';

export const attendanceFeature: Feature = {
  routes: [
    route(api.record, ['admin', 'security'], ({ ctx, caller, body }) =>
      transact(ctx, work => syncGateEvents(work, caller, body)),
    ),
  ],
};
