import { guardiansApi } from '@school-safety/core/guardians';
import { studentsApi } from '@school-safety/core/students';
import { api, mutation, pagedQuery, query, type Tag } from '../api';

const changesList = {
  invalidates: ['guardians', 'students', 'faces', 'office', 'pickup'] satisfies Tag[],
};
const changesStudent = {
  invalidates: [...changesList.invalidates, 'school', 'attendance'] satisfies Tag[],
};

export const {
  useStudentsInfiniteQuery,
  useStudentQuery,
  useAddStudentMutation,
  useUpdateStudentMutation,
  useMoveStudentMutation,
  useWithdrawStudentMutation,
  useGuardianshipsQuery,
  useAddGuardianMutation,
  useUpdateGuardianMutation,
  useMakePrimaryMutation,
  useProposePhotoMutation,
  useReviewPhotoMutation,
  useAddCollectorMutation,
  useUpdateCollectorMutation,
  useResumeCollectorMutation,
  useRemoveGuardianshipMutation,
  useSetBlockMutation,
  useLiftBlockMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    students: pagedQuery(build, studentsApi.list, { tags: ['students'] }),
    student: query(build, studentsApi.get, { tags: ['students', 'faces'] }),
    addStudent: mutation(build, studentsApi.add, changesStudent),
    updateStudent: mutation(build, studentsApi.update, changesStudent),
    moveStudent: mutation(build, studentsApi.move, changesStudent),
    withdrawStudent: mutation(build, studentsApi.withdraw, changesStudent),
    guardianships: query(build, guardiansApi.list, { tags: ['guardians', 'live'] }),
    addGuardian: mutation(build, guardiansApi.addGuardian, changesList),
    updateGuardian: mutation(build, guardiansApi.updateGuardian, changesList),
    makePrimary: mutation(build, guardiansApi.makePrimary, changesList),
    proposePhoto: mutation(build, guardiansApi.proposePhoto, changesList),
    reviewPhoto: mutation(build, guardiansApi.reviewPhoto, changesList),
    addCollector: mutation(build, guardiansApi.addCollector, changesList),
    updateCollector: mutation(build, guardiansApi.updateCollector, changesList),
    resumeCollector: mutation(build, guardiansApi.resumeCollector, changesList),
    removeGuardianship: mutation(build, guardiansApi.remove, changesList),
    setBlock: mutation(build, guardiansApi.block, changesList),
    liftBlock: mutation(build, guardiansApi.liftBlock, changesList),
  }),
});
