import { defineProblems } from '../common';

export const privacyProblems = defineProblems({
  deletion_needs_successor: [409, 'Make someone else an admin of the school first.'],
  deletion_under_way: [409, 'The seven days for cancelling have passed.'],
  student_still_on_roll: [409, 'Only a student who has left the school can be erased.'],
});
