import { defineProblems } from '../common';

export const schoolProblems = defineProblems({
  invite_invalid: [400, 'The code is wrong, used or expired.'],
  already_staff: [409, 'This account is already on a school’s staff.'],
  last_admin: [409, 'A school needs at least one admin.'],
  name_taken: [409, 'That name is already in use in this school.'],
  class_not_empty: [409, 'Move or withdraw the students of this class first.'],
  last_gate: [409, 'A school needs at least one gate.'],
  too_many_gates: [409, 'The school has as many gates as it can have.'],
});
