import { privacyApi } from '@school-safety/core/privacy';
import { api, mutation } from '../api';

export const { useRequestDeletionMutation, useCancelDeletionMutation, useEraseStudentMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      requestDeletion: mutation(build, privacyApi.requestDeletion, { invalidates: ['me'] }),
      cancelDeletion: mutation(build, privacyApi.cancelDeletion, { invalidates: ['me'] }),
      eraseStudent: mutation(build, privacyApi.eraseStudent, {
        invalidates: ['students', 'guardians'],
      }),
    }),
  });
