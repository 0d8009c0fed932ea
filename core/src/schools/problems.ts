import { defineProblems } from '../common';

export const schoolProblems = defineProblems({
  invite_invalid: [400, 'The code is wrong, used or expired.'],
  already_staff: [409, 'This account already works at another school.'],
  last_admin: [409, 'A school needs at least one admin.'],
  name_taken: [409, 'That name is already in use in this school.'],
  class_not_empty: [409, 'Move or withdraw the students of this class first.'],
  last_gate: [409, 'A school needs at least one gate.'],
});
