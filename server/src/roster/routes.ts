import { DONE, MINUTE } from '@school-safety/core/common';
import { MAX_ROSTER_BASE64_LENGTH, rosterApi as api } from '@school-safety/core/roster';
import { readerOf } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { confirmNumbers, numbersOf, unconfirmedClasses } from './confirming';
import { importRoster, previewImport } from './service';

const ROOM_FOR_MAPPING = 200_000;
const UPLOAD = {
  bodyLimit: MAX_ROSTER_BASE64_LENGTH + ROOM_FOR_MAPPING,
  limit: { count: 100, windowMs: 10 * MINUTE },
};

export const rosterFeature: Feature = {
  routes: [
    route(
      api.preview,
      ['admin'],
      ({ ctx, caller, body }) => previewImport(ctx, caller, body),
      UPLOAD,
    ),
    route(
      api.import,
      ['admin'],
      ({ ctx, caller, body }) => importRoster(ctx, caller, body),
      UPLOAD,
    ),
    route(api.unconfirmed, ['admin'], async ({ ctx, caller }) => ({
      classes: await unconfirmedClasses(readerOf(ctx), caller.staff),
    })),
    route(api.numbers, ['admin'], ({ ctx, caller, params }) =>
      numbersOf(readerOf(ctx), caller.staff, params.classId),
    ),
    route(api.confirmNumbers, ['admin'], async ({ ctx, caller, params, body }) => {
      await confirmNumbers(ctx, caller, params.classId, body);
      return DONE;
    }),
  ],
};
