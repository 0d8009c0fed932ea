import { ERASED, privacyProblems } from '@school-safety/core/privacy';
import { hasLeft } from '@school-safety/core/students';
import { audit } from '../audit/record';
import { forgetStudentFace } from '../faces/consent';
import { delist } from '../guardians/membership';
import { listedFor } from '../guardians/queries';
import type { Context } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import { transact, type Work } from '../platform/work';
import { lockStudent, studentFor } from '../students/access';
import { eraseGuardianships } from './erase-guardianships';

/** Leaves of a student's attendance only the id, the times and the marks, and no face. */
export async function eraseStudentDetails(work: Work, studentId: string): Promise<void> {
  const { db } = work;
  await forgetStudentFace(work, studentId, null);
  await db
    .updateTable('attendanceEvents')
    .set({ reason: null, confidence: null })
    .where('studentId', '=', studentId)
    .execute();
  await db
    .updateTable('leaveNotes')
    .set({ reason: ERASED })
    .where('studentId', '=', studentId)
    .execute();
}

/** Also takes the name off the roll, with the family and all that was written about the child. */
export async function eraseStudentRecord(work: Work, studentId: string): Promise<void> {
  const { db } = work;
  await eraseStudentDetails(work, studentId);
  for (const person of await listedFor(db, studentId)) {
    await delist(work, null, person, 'removed');
  }
  await eraseGuardianships(work, 'studentId', studentId);
  await db
    .updateTable('pickupEvents')
    .set({ note: null })
    .where('studentId', '=', studentId)
    .execute();
  for (const table of ['photos', 'threads', 'alerts', 'custodyBlocks', 'importedRows'] as const) {
    await db.deleteFrom(table).where('studentId', '=', studentId).execute();
  }
  await db
    .updateTable('students')
    .set({ name: ERASED, admissionNo: null, userId: null })
    .where('id', '=', studentId)
    .execute();
}

export const eraseStudent = (ctx: Context, caller: StaffCaller, studentId: string) =>
  transact(ctx, async work => {
    await lockStudent(work.db, studentId);
    const student = await studentFor(work, caller, studentId, ['admin']);
    if (!hasLeft(student, student.today)) {
      throw privacyProblems.student_still_on_roll();
    }
    await eraseStudentRecord(work, studentId);
    const { schoolId } = student;
    await audit(work, { schoolId, studentId, actorId: caller.userId, action: 'student.erased' });
  });
