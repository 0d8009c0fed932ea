import { accountsApi } from '@school-safety/core/accounts';
import { api, mutation, query } from '../api';

export const accountEndpoints = api.injectEndpoints({
  endpoints: build => ({
    getMe: query(build, accountsApi.getMe, { tags: ['me', 'live'] }),
    updateMe: mutation(build, accountsApi.updateMe, { invalidates: ['me'] }),
  }),
});

export const { useGetMeQuery, useUpdateMeMutation } = accountEndpoints;
