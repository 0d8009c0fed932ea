import { volunteersApi } from '@school-safety/core/volunteers';
import { api, mutation, pagedQuery, query } from '../api';

export const {
  useOwnVolunteeringQuery,
  useSchoolsToAskQuery,
  useAskToVolunteerMutation,
  useSetDutyMutation,
  useVolunteerListInfiniteQuery,
  useDecideOnVolunteerMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    ownVolunteering: query(build, volunteersApi.getOwn, { tags: ['volunteers'] }),
    schoolsToAsk: query(build, volunteersApi.findSchools),
    askToVolunteer: mutation(build, volunteersApi.apply, { invalidates: ['volunteers'] }),
    setDuty: mutation(build, volunteersApi.setDuty, { invalidates: ['volunteers'] }),
    volunteerList: pagedQuery(build, volunteersApi.list, { tags: ['volunteers'] }),
    decideOnVolunteer: mutation(build, volunteersApi.decide, { invalidates: ['volunteers'] }),
  }),
});
