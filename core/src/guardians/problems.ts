import { defineProblems } from '../common';

export const guardianProblems = defineProblems({
  already_listed: [409, "This number is already on the child's list."],
  list_full: [409, "The child's list is full. Remove someone first."],
  // Worded so that it does not disclose a custody block.
  cannot_be_added: [409, 'This person cannot be added. Contact the school office.'],
  number_is_blocked: [409, 'This number is under a custody block for the child.'],
  school_recorded: [403, 'Only the school office changes a guardian that it recorded.'],
  primary_needs_phone: [409, 'The primary guardian must have a confirmed phone number.'],
});
