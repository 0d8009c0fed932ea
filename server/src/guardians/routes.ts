import { DAY } from '@school-safety/core/common';
import { guardiansApi as api } from '@school-safety/core/guardians';
import { PHOTO_ROUTE } from '../photos/service';
import { readerOf } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { studentFor } from '../students/access';
import { liftBlock, setBlock } from './custody';
import { readList } from './list';
import { proposePhoto, reviewPhoto } from './photo-review';
import {
  MANAGERS,
  addPerson,
  choosePrimaryGuardian,
  removePerson,
  resumeCollector,
  updatePerson,
} from './service';

const READERS = ['admin', 'guardian', 'teacher'] as const;
// Each of these can text someone, and any parent may call them.
const FAMILY_CHANGE = { ...PHOTO_ROUTE, limit: { count: 200, windowMs: DAY } };

export const guardiansFeature: Feature = {
  routes: [
    route(api.list, READERS, async ({ ctx, caller, params }) => {
      const reader = readerOf(ctx);
      return readList(reader, caller, await studentFor(reader, caller, params.studentId, READERS));
    }),
    route(
      api.addGuardian,
      MANAGERS.guardian,
      ({ ctx, caller, params, body }) => addPerson(ctx, caller, params.studentId, 'guardian', body),
      PHOTO_ROUTE,
    ),
    route(
      api.updateGuardian,
      MANAGERS.guardian,
      ({ ctx, caller, params, body }) =>
        updatePerson(ctx, caller, params.guardianshipId, 'guardian', body),
      PHOTO_ROUTE,
    ),
    route(api.makePrimary, MANAGERS.guardian, ({ ctx, caller, params }) =>
      choosePrimaryGuardian(ctx, caller, params.guardianshipId),
    ),
    route(
      api.proposePhoto,
      ['guardian'],
      ({ ctx, caller, params, body }) =>
        proposePhoto(ctx, caller, params.guardianshipId, body.photo),
      FAMILY_CHANGE,
    ),
    route(api.reviewPhoto, ['admin'], ({ ctx, caller, params, body }) =>
      reviewPhoto(ctx, caller, params.guardianshipId, body),
    ),
    route(
      api.addCollector,
      MANAGERS.collector,
      ({ ctx, caller, params, body }) =>
        addPerson(ctx, caller, params.studentId, 'collector', body),
      FAMILY_CHANGE,
    ),
    route(
      api.updateCollector,
      MANAGERS.collector,
      ({ ctx, caller, params, body }) =>
        updatePerson(ctx, caller, params.guardianshipId, 'collector', body),
      FAMILY_CHANGE,
    ),
    route(api.resumeCollector, MANAGERS.collector, ({ ctx, caller, params }) =>
      resumeCollector(ctx, caller, params.guardianshipId),
    ),
    route(api.remove, MANAGERS.collector, ({ ctx, caller, params }) =>
      removePerson(ctx, caller, params.guardianshipId),
    ),
    route(api.block, ['admin'], ({ ctx, caller, params, body }) =>
      setBlock(ctx, caller, params.studentId, body),
    ),
    route(api.liftBlock, ['admin'], ({ ctx, caller, params }) =>
      liftBlock(ctx, caller, params.blockId),
    ),
  ],
};
