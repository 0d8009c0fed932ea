import { DONE, HOUR, STAFF_ROLES } from '@school-safety/core/common';
import { schoolsApi as api } from '@school-safety/core/schools';
import { readerOf } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { readSchool } from './queries';
import { createSchool, updateSchool } from './service';
import { acceptInvite, changeStaffRole, inviteStaff, listStaff, revokeInvite } from './staff';
import {
  addGate,
  changeSchool,
  closeClass,
  closeGate,
  removeBatch,
  renameGate,
  saveBatch,
  saveClass,
} from './structure';

const CODE_GUESSES = { limit: { count: 20, windowMs: HOUR } };

export const schoolsFeature: Feature = {
  routes: [
    route(
      api.create,
      ['signedIn'],
      ({ ctx, caller, body }) => createSchool(ctx, caller, body),
      CODE_GUESSES,
    ),
    route(api.get, STAFF_ROLES, ({ ctx, caller }) =>
      readSchool(readerOf(ctx), caller.staff.schoolId),
    ),
    route(api.update, ['admin'], ({ ctx, caller, body }) => updateSchool(ctx, caller, body)),

    route(api.addGate, ['admin'], ({ ctx, caller, body }) =>
      changeSchool(ctx, caller, addGate(body.name)),
    ),
    route(api.renameGate, ['admin'], ({ ctx, caller, params, body }) =>
      changeSchool(ctx, caller, renameGate(params.gateId, body.name)),
    ),
    route(api.removeGate, ['admin'], ({ ctx, caller, params }) =>
      changeSchool(ctx, caller, closeGate(params.gateId)),
    ),

    route(api.addClass, ['admin'], ({ ctx, caller, body }) =>
      changeSchool(ctx, caller, saveClass(null, body)),
    ),
    route(api.updateClass, ['admin'], ({ ctx, caller, params, body }) =>
      changeSchool(ctx, caller, saveClass(params.classId, body)),
    ),
    route(api.removeClass, ['admin'], ({ ctx, caller, params }) =>
      changeSchool(ctx, caller, closeClass(params.classId)),
    ),

    route(api.addBatch, ['admin'], ({ ctx, caller, body }) =>
      changeSchool(ctx, caller, saveBatch(null, body)),
    ),
    route(api.updateBatch, ['admin'], ({ ctx, caller, params, body }) =>
      changeSchool(ctx, caller, saveBatch(params.batchId, body)),
    ),
    route(api.removeBatch, ['admin'], ({ ctx, caller, params }) =>
      changeSchool(ctx, caller, removeBatch(params.batchId)),
    ),

    route(api.listStaff, ['admin'], ({ ctx, caller }) =>
      listStaff(readerOf(ctx), caller.staff.schoolId),
    ),
    route(api.changeStaffRole, ['admin'], async ({ ctx, caller, params, body }) => {
      await changeStaffRole(ctx, caller, params.userId, body.role);
      return DONE;
    }),
    route(api.dismissStaff, ['admin'], async ({ ctx, caller, params }) => {
      await changeStaffRole(ctx, caller, params.userId, null);
      return DONE;
    }),
    route(
      api.inviteStaff,
      ['admin'],
      ({ ctx, caller, body }) => inviteStaff(ctx, caller, body.role),
      {
        limit: { count: 500, windowMs: HOUR },
      },
    ),
    route(api.revokeInvite, ['admin'], async ({ ctx, caller, params }) => {
      await revokeInvite(ctx, caller, params.inviteId);
      return DONE;
    }),
    route(
      api.acceptInvite,
      ['signedIn'],
      ({ ctx, caller, body }) => acceptInvite(ctx, caller, body.code),
      CODE_GUESSES,
    ),
  ],
};
