import { DONE, HOUR } from '@school-safety/core/common';
import { facesApi as api, gateApi } from '@school-safety/core/matching';
import { PHOTO_ROUTE } from '../photos/service';
import { readerOf } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { studentFor } from '../students/access';
import { giveConsent, leaversFaces, recordConsent, withdrawConsent } from './consent';
import { enrolStudent } from './enrolment';
import { readRoster, touchGate } from './gates';
import { deleteOwnFace, enrolOwnFace, readOwnFace, unneededGuardianFaces } from './guardian-faces';
import { readFaceHealth } from './health';
import { scanFace } from './scan';
import { selfChecks } from './self-check';
import { readStudentFace } from './student-face';
import { setTwinFlag } from './twins';

const AT_THE_GATE = ['admin', 'security'] as const;
const ADMIN_OR_GUARDIAN = ['admin', 'guardian'] as const;
const NOW_AND_THEN = { limit: { count: 30, windowMs: HOUR } };

export const facesFeature: Feature = {
  routes: [
    route(gateApi.scan, AT_THE_GATE, ({ ctx, caller, body }) => scanFace(ctx, caller, body)),
    route(gateApi.roster, AT_THE_GATE, ({ ctx, caller, query }) =>
      readRoster(ctx, caller.staff, query.classId),
    ),
    route(gateApi.heartbeat, AT_THE_GATE, async ({ ctx, caller, params }) => {
      await touchGate(ctx, caller.staff.schoolId, params.gateId);
      return DONE;
    }),

    route(api.get, ADMIN_OR_GUARDIAN, async ({ ctx, caller, params }) => {
      const student = await studentFor(readerOf(ctx), caller, params.studentId, ADMIN_OR_GUARDIAN);
      return readStudentFace(ctx.db, student);
    }),
    route(api.recordConsent, ['admin'], ({ ctx, caller, params, body }) =>
      recordConsent(ctx, caller, params.studentId, body),
    ),
    route(
      api.giveConsent,
      ['guardian'],
      ({ ctx, caller, params, body }) =>
        giveConsent(ctx, caller, params.studentId, body.noticeVersion),
      NOW_AND_THEN,
    ),
    route(api.withdrawConsent, ADMIN_OR_GUARDIAN, ({ ctx, caller, params }) =>
      withdrawConsent(ctx, caller, params.studentId),
    ),
    route(
      api.enrol,
      ['admin'],
      ({ ctx, caller, params, body }) => enrolStudent(ctx, caller, params.studentId, body),
      // Room for a whole large school to be enrolled from existing photos.
      { ...PHOTO_ROUTE, limit: { count: 10_000, windowMs: HOUR } },
    ),
    route(api.flagTwin, ['admin'], ({ ctx, caller, params, body }) =>
      setTwinFlag(ctx, caller, params.studentId, body.twin),
    ),
    route(api.health, ['admin'], ({ ctx, caller, query }) =>
      readFaceHealth(readerOf(ctx), caller.staff, query.modelId),
    ),

    route(api.getOwn, ['signedIn'], ({ ctx, caller }) => readOwnFace(ctx.db, caller.userId)),
    route(
      api.enrolOwn,
      ['guardian', 'collector'],
      ({ ctx, caller, body }) => enrolOwnFace(ctx, caller.userId, body),
      NOW_AND_THEN,
    ),
    route(api.deleteOwn, ['signedIn'], ({ ctx, caller }) => deleteOwnFace(ctx, caller.userId)),
  ],
  sweeps: [leaversFaces, unneededGuardianFaces, selfChecks],
};
