import { defineProblems } from '../common';

export const placeProblems = defineProblems({
  place_reported_enough: [429, 'One person may report a place three times in 24 hours.'],
});
