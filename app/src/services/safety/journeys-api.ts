import { journeysApi } from '@school-safety/core/journeys';
import { api, mutation, query } from '../api';

export const {
  useJourneysQuery,
  useJourneyQuery,
  useStartJourneyMutation,
  useConfirmJourneyMutation,
  useFinishJourneyMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    journeys: query(build, journeysApi.list, { tags: ['journeys'] }),
    journey: query(build, journeysApi.get, { tags: ['journeys'] }),
    startJourney: mutation(build, journeysApi.start, { invalidates: ['journeys'] }),
    confirmJourney: mutation(build, journeysApi.confirm, { invalidates: ['journeys', 'alerts'] }),
    finishJourney: mutation(build, journeysApi.arrive, { invalidates: ['journeys', 'alerts'] }),
  }),
});
