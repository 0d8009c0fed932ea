import type { StudentFace } from '@school-safety/core/matching';
import type { Context } from '../platform/context';
import type { Caller } from '../platform/http/route';
import { transact, type Work } from '../platform/work';
import { lockStudent, studentFor, type AccessedStudent } from '../students/access';
import { readStudentFace } from './student-face';

/** Makes one change to a student's consent or face, in turn with any other. */
export const changeFace = (
  ctx: Context,
  caller: Caller,
  studentId: string,
  allowed: readonly ('admin' | 'guardian')[],
  change: (work: Work, student: AccessedStudent) => Promise<void>,
): Promise<StudentFace> =>
  transact(ctx, async work => {
    await lockStudent(work.db, studentId);
    const student = await studentFor(work, caller, studentId, allowed);
    await change(work, student);
    return readStudentFace(work.db, student);
  });
