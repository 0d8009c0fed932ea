import { gateApi } from '@school-safety/core/matching';
import { api, query } from '../api';

export const { useGetGateRosterQuery, useGetClassRosterQuery } = api.injectEndpoints({
  endpoints: build => ({
    getGateRoster: query(build, gateApi.roster, {
      tags: ['students', 'calendar'],
      keepOffline: true,
    }),
    getClassRoster: query(build, gateApi.roster, { tags: ['students'] }),
  }),
});
