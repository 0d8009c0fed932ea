import { defineProblems } from '../common';

export const visitorProblems = defineProblems({
  visitor_blocked: [409, 'This number is under a custody block at this school.'],
});
