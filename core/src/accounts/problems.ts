import { defineProblems } from '../common';

export const accountProblems = defineProblems({
  sign_in_code_wrong: [400, 'That is not the code we sent.'],
  sign_in_code_expired: [400, 'The code has expired or was used. Ask for a new one.'],
  sign_in_locked: [429, 'Too many wrong codes. Wait and try again.'],
});
