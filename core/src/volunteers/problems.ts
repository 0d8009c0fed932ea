import { defineProblems } from '../common';

export const volunteerProblems = defineProblems({
  volunteer_not_verified: [403, 'A school must verify you first.'],
  volunteer_already_verified: [409, 'A school has already verified you.'],
  volunteer_off_duty: [409, 'You are off duty.'],
});
