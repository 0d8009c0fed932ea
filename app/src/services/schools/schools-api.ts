import { schoolsApi } from '@school-safety/core/schools';
import { api, mutation, query, type Tag } from '../api';

const changesSchool = { invalidates: ['school', 'students', 'office', 'pickup'] satisfies Tag[] };
const changesStaff = { invalidates: ['staff', 'school', 'me'] satisfies Tag[] };

export const {
  useGetSchoolQuery,
  useCreateSchoolMutation,
  useUpdateSchoolMutation,
  useAddGateMutation,
  useRenameGateMutation,
  useRemoveGateMutation,
  useAddClassMutation,
  useUpdateClassMutation,
  useRemoveClassMutation,
  useAddBatchMutation,
  useUpdateBatchMutation,
  useRemoveBatchMutation,
  useListStaffQuery,
  useDismissStaffMutation,
  useChangeStaffRoleMutation,
  useInviteStaffMutation,
  useRevokeInviteMutation,
  useAcceptInviteMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getSchool: query(build, schoolsApi.get, { tags: ['school'], keepOffline: true }),
    createSchool: mutation(build, schoolsApi.create, changesStaff),
    updateSchool: mutation(build, schoolsApi.update, {
      invalidates: ['school', 'me', 'calendar', 'attendance'],
    }),
    addGate: mutation(build, schoolsApi.addGate, changesSchool),
    renameGate: mutation(build, schoolsApi.renameGate, changesSchool),
    removeGate: mutation(build, schoolsApi.removeGate, changesSchool),
    addClass: mutation(build, schoolsApi.addClass, changesSchool),
    updateClass: mutation(build, schoolsApi.updateClass, changesSchool),
    removeClass: mutation(build, schoolsApi.removeClass, changesSchool),
    addBatch: mutation(build, schoolsApi.addBatch, changesSchool),
    updateBatch: mutation(build, schoolsApi.updateBatch, changesSchool),
    removeBatch: mutation(build, schoolsApi.removeBatch, changesSchool),
    listStaff: query(build, schoolsApi.listStaff, { tags: ['staff'] }),
    dismissStaff: mutation(build, schoolsApi.dismissStaff, changesStaff),
    changeStaffRole: mutation(build, schoolsApi.changeStaffRole, changesStaff),
    inviteStaff: mutation(build, schoolsApi.inviteStaff, changesStaff),
    revokeInvite: mutation(build, schoolsApi.revokeInvite, changesStaff),
    acceptInvite: mutation(build, schoolsApi.acceptInvite, changesStaff),
  }),
});
