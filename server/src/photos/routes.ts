import { photosApi as api } from '@school-safety/core/photos';
import { readerOf } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { photoExpiry } from './service';
import { viewPhoto } from './viewing';

export const photosFeature: Feature = {
  routes: [
    route(
      api.get,
      ['admin', 'teacher', 'security', 'guardian', 'collector', 'student', 'participant'],
      ({ ctx, caller, params }) => viewPhoto(readerOf(ctx), caller, params.photoId),
    ),
  ],
  sweeps: [photoExpiry],
};
