import { visitorsApi } from '@school-safety/core/visitors';
import { api, mutation, pagedQuery } from '../api';

export const {
  useVisitorListInfiniteQuery,
  useCheckInVisitorMutation,
  useCheckOutVisitorMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    visitorList: pagedQuery(build, visitorsApi.list, { tags: ['visitors'] }),
    checkInVisitor: mutation(build, visitorsApi.checkIn, { invalidates: ['visitors', 'office'] }),
    checkOutVisitor: mutation(build, visitorsApi.checkOut, { invalidates: ['visitors', 'office'] }),
  }),
});
