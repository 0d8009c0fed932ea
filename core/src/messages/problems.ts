import { defineProblems } from '../common';

export const messageProblems = defineProblems({
  thread_closed: [409, 'This person is no longer a guardian of a student at the school.'],
});
