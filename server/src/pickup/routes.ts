import { DONE, STAFF_ROLES } from '@school-safety/core/common';
import { pickupApi as api } from '@school-safety/core/pickup';
import { readerOf } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { GATE_STAFF } from './alerting';
import { readBoard } from './board';
import { issueCode, resendCode } from './codes';
import { approve, dropCheck, reject } from './decisions';
import { askEarly, closeRequest } from './early';
import { readHistory } from './events';
import { readGateList } from './gate-list';
import { undoHandover } from './handovers';
import { syncHandovers, syncRefusals } from './offline';
import { readOwnPickups } from './own-pickups';
import { checkOut, releaseBatch, releaseChild, requeue } from './release';
import { pickupSweeps } from './sweeps';
import { verify } from './verify';

const done = (job: Promise<unknown>) => job.then(() => DONE);

export const pickupFeature: Feature = {
  routes: [
    route(api.board, STAFF_ROLES, ({ ctx, caller, query }) =>
      readBoard(readerOf(ctx), caller, query),
    ),
    route(api.releaseBatch, STAFF_ROLES, ({ ctx, caller, params }) =>
      releaseBatch(ctx, caller, params.id),
    ),
    route(api.releaseChild, STAFF_ROLES, ({ ctx, caller, params, body }) =>
      done(releaseChild(ctx, caller, params.studentId, body.confirmHere)),
    ),
    route(api.requeue, STAFF_ROLES, ({ ctx, caller, params }) =>
      done(requeue(ctx, caller, params.studentId)),
    ),
    route(api.checkOut, STAFF_ROLES, ({ ctx, caller, body }) =>
      done(checkOut(ctx, caller, body.gateId, body.studentIds)),
    ),

    route(api.mine, ['signedIn'], ({ ctx, caller }) =>
      readOwnPickups(readerOf(ctx), caller.userId),
    ),
    route(api.issueCode, ['guardian', 'collector'], ({ ctx, caller, params, body }) =>
      issueCode(ctx, caller, params.studentId, body.renew),
    ),
    route(api.textCode, GATE_STAFF, ({ ctx, caller, body }) =>
      done(resendCode(ctx, caller, body.guardianshipId)),
    ),

    route(api.verify, GATE_STAFF, ({ ctx, caller, body }) =>
      verify(ctx, caller, body.gateId, body.proof),
    ),
    route(api.approve, GATE_STAFF, ({ ctx, caller, params, body }) =>
      approve(ctx, caller, params.checkId, body),
    ),
    route(api.reject, GATE_STAFF, ({ ctx, caller, params, body }) =>
      reject(ctx, caller, params.checkId, body),
    ),
    route(api.dropCheck, GATE_STAFF, ({ ctx, caller, params }) =>
      done(dropCheck(ctx, caller, params.checkId)),
    ),
    route(api.undo, GATE_STAFF, ({ ctx, caller, params, body }) =>
      done(undoHandover(ctx, caller, params.handoverId, body.reason)),
    ),

    route(api.gateList, GATE_STAFF, ({ ctx, caller, query }) =>
      readGateList(readerOf(ctx), caller, query),
    ),
    route(api.syncOffline, GATE_STAFF, ({ ctx, caller, body }) =>
      syncHandovers(ctx, caller, body.handovers),
    ),
    route(api.syncRefusals, GATE_STAFF, ({ ctx, caller, body }) =>
      syncRefusals(ctx, caller, body.refusals),
    ),

    route(api.askEarly, ['guardian'], ({ ctx, caller, params, body }) =>
      askEarly(ctx, caller, params.studentId, body),
    ),
    route(api.cancelEarly, ['guardian'], ({ ctx, caller, params }) =>
      done(closeRequest(ctx, caller, params.requestId, 'cancelled')),
    ),
    route(api.declineEarly, ['admin'], ({ ctx, caller, params }) =>
      done(closeRequest(ctx, caller, params.requestId, 'declined')),
    ),

    route(api.history, ['admin'], ({ ctx, caller, query }) =>
      readHistory(readerOf(ctx), caller, query),
    ),
  ],
  sweeps: pickupSweeps,
};
