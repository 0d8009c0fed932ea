import { gateApi } from '@school-safety/core/matching';
import { api, query } from '../api';

export const { useGetGateRosterQuery } = api.injectEndpoints({
  endpoints: build => ({
    getGateRoster: query(build, gateApi.roster, {
      tags: ['students', 'calendar'],
      keepOffline: true,
    }),
  }),
});
