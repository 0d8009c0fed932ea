import { defineProblems } from '../common';

export const attendanceProblems = defineProblems({
  not_on_roll: [409, 'The student was not on the roll on that day.'],
  day_off: [409, 'The class has no school on that day.'],
  day_not_begun: [409, 'That day has not begun yet.'],
  leave_in_past: [409, 'A leave note cannot change a day that is over.'],
  leave_overlaps: [409, 'A leave note already covers some of these days.'],
});
