import { defineProblems } from '../common';

export const alertProblems = defineProblems({
  alert_closed: [409, 'The alert is closed.'],
  no_school: [403, 'Only students and staff of a school can raise a panic alert.'],
});
