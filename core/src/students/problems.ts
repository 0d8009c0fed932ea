import { defineProblems } from '../common';

export const studentProblems = defineProblems({
  admission_no_taken: [409, 'Another student has this admission number.'],
  student_phone_taken: [
    409,
    "This number already belongs to another student or to the child's list.",
  ],
  withdrawn_before_admission: [400, 'A student cannot leave before being admitted.'],
});
