import { z } from 'zod';
import { me } from '../accounts';
import { done, endpoint, id } from '../common';

export const privacyApi = {
  requestDeletion: endpoint({
    method: 'POST',
    path: '/me/deletion',
    summary: 'Ask for the own data to be erased, which happens after seven days',
    response: me,
  }),
  cancelDeletion: endpoint({
    method: 'DELETE',
    path: '/me/deletion',
    summary: 'Take that request back',
    response: me,
  }),
  eraseStudent: endpoint({
    method: 'POST',
    path: '/students/:studentId/erasure',
    summary: 'Erase the personal data of a student who has left; attendance keeps only the id',
    params: z.object({ studentId: id }),
    response: done,
  }),
};
