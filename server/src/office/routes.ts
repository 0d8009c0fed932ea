import { STAFF_ROLES } from '@school-safety/core/common';
import { officeApi as api } from '@school-safety/core/office';
import { readerOf } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { readAuditLog } from './audit-log';
import { readChecklist, readDashboard } from './dashboard';
import { readInside } from './inside';
import { readRegister } from './register';
import { exportRegister } from './register-file';
import { totalsFolding } from './totals';

export const officeFeature: Feature = {
  routes: [
    route(api.dashboard, ['admin'], ({ ctx, caller }) =>
      readDashboard(readerOf(ctx), caller.staff),
    ),
    route(api.checklist, ['admin'], ({ ctx, caller }) =>
      readChecklist(readerOf(ctx), caller.staff),
    ),
    route(api.inside, STAFF_ROLES, ({ ctx, caller }) => readInside(readerOf(ctx), caller)),
    route(api.register, ['admin', 'teacher'], ({ ctx, caller, params }) =>
      readRegister(readerOf(ctx), caller, params),
    ),
    route(api.exportRegister, ['admin', 'teacher'], ({ ctx, caller, params, body }) =>
      exportRegister(ctx, caller, params, body.format),
    ),
    route(api.audit, ['admin'], ({ ctx, caller, query }) =>
      readAuditLog(ctx.db, caller.staff, query),
    ),
  ],
  sweeps: [totalsFolding],
};
