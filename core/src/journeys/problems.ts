import { defineProblems } from '../common';

export const journeyProblems = defineProblems({
  journey_closed: [409, 'The journey has ended.'],
  journey_under_way: [409, 'End the current journey before starting another.'],
  arrival_out_of_range: [400, 'The arrival time must be within the next 24 hours.'],
});
