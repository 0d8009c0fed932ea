import { facesApi } from '@school-safety/core/matching';
import { api, mutation, query, type Tag } from '../api';

const changesFace = { invalidates: ['faces', 'students', 'office', 'school'] satisfies Tag[] };

export const {
  useGetStudentFaceQuery,
  useRecordConsentMutation,
  useGiveConsentMutation,
  useWithdrawConsentMutation,
  useEnrolFaceMutation,
  useFlagTwinMutation,
  useGetFaceHealthQuery,
  useGetOwnFaceQuery,
  useEnrolOwnFaceMutation,
  useDeleteOwnFaceMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getStudentFace: query(build, facesApi.get, { tags: ['faces', 'guardians', 'live'] }),
    recordConsent: mutation(build, facesApi.recordConsent, changesFace),
    giveConsent: mutation(build, facesApi.giveConsent, changesFace),
    withdrawConsent: mutation(build, facesApi.withdrawConsent, changesFace),
    enrolFace: mutation(build, facesApi.enrol, changesFace),
    flagTwin: mutation(build, facesApi.flagTwin, { invalidates: ['faces'] }),
    getFaceHealth: query(build, facesApi.health, { tags: ['faces'] }),
    getOwnFace: query(build, facesApi.getOwn, { tags: ['faces'] }),
    enrolOwnFace: mutation(build, facesApi.enrolOwn, { invalidates: ['faces'] }),
    deleteOwnFace: mutation(build, facesApi.deleteOwn, { invalidates: ['faces'] }),
  }),
});
