import { defineProblems } from '../common';

export const faceProblems = defineProblems({
  consent_missing: [409, 'A guardian must consent before a face is enrolled.'],
  photos_not_one_person: [400, 'The three photos do not show one person.'],
  face_already_enrolled: [409, 'This face is already enrolled as another student.'],
  student_has_left: [409, 'The student has left the school.'],
  no_child_to_collect: [403, 'Only someone on a pickup list can enrol their face.'],
});
