import { z } from 'zod';
import { endpoint, id } from '../common';

export const photosApi = {
  get: endpoint({
    method: 'GET',
    path: '/photos/:photoId',
    summary: 'Read a photo; the photo behind an id never changes',
    params: z.object({ photoId: id }),
    response: z.object({ dataUri: z.string() }),
  }),
};
