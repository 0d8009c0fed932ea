import { defineProblems } from '../common';

export const pickupProblems = defineProblems({
  release_too_early: [403, 'Only an admin may release before the release time.'],
  child_absent: [409, 'The child is marked absent. Confirm that the child is here.'],
  child_not_released: [409, 'The child is not in the pickup queue.'],
  child_collected: [409, 'The child has already been collected today.'],
  already_released: [409, 'The child has already been released.'],
  child_needs_guardian: [409, 'This child leaves only with a verified guardian.'],
  no_pickup_today: [409, 'The child has no school today.'],
  pickup_code_unknown: [404, 'No code of this school matches. Check the digits.'],
  pickup_code_expired: [410, 'The code has expired. Ask for a new one.'],
  pickup_code_used: [410, 'The code has already been used.'],
  pickup_code_refused: [410, 'The code was refused at a gate. Ask for a new one.'],
  too_many_guesses: [429, 'Too many wrong digits. Scan the QR or use the list for now.'],
  guardian_face_unknown: [404, 'The face matches no enrolled guardian. Ask for the code.'],
  check_closed: [409, 'This check is over. Verify the person again.'],
  id_check_needed: [400, 'There is no photo on file. Record an ID check.'],
  override_needs_admin: [403, 'Without a code or a face, only an admin may hand over.'],
  override_needs_reason: [400, 'Give the reason for the override.'],
  cannot_collect: [409, 'This person may not collect the child today.'],
  undo_too_late: [409, 'A handover can be undone only on its own day.'],
  request_closed: [409, 'The request has already been answered.'],
});
