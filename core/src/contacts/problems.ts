import { defineProblems } from '../common';

export const contactProblems = defineProblems({
  contacts_full: [409, 'The list of trusted contacts is full.'],
  contact_exists: [409, 'Another trusted contact has this number.'],
  contact_is_self: [400, 'The own number cannot be a trusted contact.'],
});
