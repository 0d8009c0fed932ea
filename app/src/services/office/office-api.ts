import { officeApi } from '@school-safety/core/office';
import { rosterApi } from '@school-safety/core/roster';
import { api, mutation, pagedQuery, query, type Tag } from '../api';

const TODAY: Tag[] = ['attendance', 'pickup', 'alerts', 'visitors', 'live'];
const RECORDS: Tag[] = ['office', 'students', 'guardians'];

export const {
  useDashboardQuery,
  useInsideNowQuery,
  useChecklistQuery,
  useRegisterQuery,
  useExportRegisterMutation,
  useAuditLogInfiniteQuery,
  useUnconfirmedClassesQuery,
  useClassNumbersQuery,
  useConfirmNumbersMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    dashboard: query(build, officeApi.dashboard, { tags: TODAY, keepOffline: true }),
    insideNow: query(build, officeApi.inside, { keepOffline: true }),
    checklist: query(build, officeApi.checklist, {
      tags: [...RECORDS, 'faces', 'school', 'staff'],
      keepOffline: true,
    }),
    register: query(build, officeApi.register, { tags: ['attendance', 'calendar'] }),
    exportRegister: mutation(build, officeApi.exportRegister),
    auditLog: pagedQuery(build, officeApi.audit),
    unconfirmedClasses: query(build, rosterApi.unconfirmed, { tags: RECORDS }),
    classNumbers: query(build, rosterApi.numbers, { tags: RECORDS }),
    confirmNumbers: mutation(build, rosterApi.confirmNumbers, { invalidates: RECORDS }),
  }),
});

export const rosterImported = () => api.util.invalidateTags([...RECORDS, 'school']);
