import type { AuditAction } from '@school-safety/core/audit';
import { dayOf, type BodyOf } from '@school-safety/core/common';
import { guardianProblems } from '@school-safety/core/guardians';
import { studentProblems, type Student, type studentsApi } from '@school-safety/core/students';
import { userIdOf } from '../accounts/queries';
import { followEnrolment } from '../attendance/enrolment-changes';
import { audit } from '../audit/record';
import type { AuditDetails } from '../audit/tables';
import { isBlocked } from '../guardians/blocks';
import { enlist } from '../guardians/membership';
import { guardiansOf, listedFor } from '../guardians/queries';
import type { Context } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import { onViolation } from '../platform/sql';
import { transact, type Work } from '../platform/work';
import { batchIn, classIn, lockSchool } from '../schools/queries';
import { lockStudent, studentFor, type AccessedStudent } from './access';
import { readStudent } from './listing';
import { applyMove } from './moves';
import { WAYS_IN_WORDS, wayHomeChanged } from './notices';

type Api = typeof studentsApi;

const explainViolation = onViolation({
  students_admission_no: studentProblems.admission_no_taken,
  students_own_phone: studentProblems.student_phone_taken,
  students_time_at_school: studentProblems.withdrawn_before_admission,
});

export const addStudent = (
  ctx: Context,
  caller: StaffCaller,
  { guardians, phone, ...details }: BodyOf<Api['add']>,
): Promise<Student> =>
  transact(ctx, async work => {
    const { db, now } = work;
    const { schoolId, timeZone } = caller.staff;
    await lockSchool(db, schoolId);
    const added = await db
      .selectFrom('students')
      .select('id')
      .where('schoolId', '=', schoolId)
      .where('clientId', '=', details.clientId ?? null)
      .executeTakeFirst();
    if (added) {
      return readStudent(db, added.id);
    }
    await classIn(db, schoolId, details.classId);
    if (details.batchId) {
      await batchIn(db, schoolId, details.batchId);
    }
    const student = await db
      .insertInto('students')
      .values({
        ...details,
        schoolId,
        userId: phone && (await userIdOf(work, phone)),
        admittedOn: details.admittedOn ?? dayOf(now, timeZone),
        liveSince: now,
        createdAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await audit(work, {
      schoolId,
      actorId: caller.userId,
      action: 'student.added',
      studentId: student.id,
    });
    for (const guardian of guardians) {
      await enlist(work, caller, student, { ...guardian, kind: 'guardian' });
    }
    return readStudent(db, student.id);
  }).catch(explainViolation);

const changeStudent = (
  ctx: Context,
  caller: StaffCaller,
  studentId: string,
  action: AuditAction,
  change: (work: Work, student: AccessedStudent) => Promise<AuditDetails>,
): Promise<Student> =>
  transact(ctx, async work => {
    await lockStudent(work.db, studentId);
    const student = await studentFor(work, caller, studentId, ['admin']);
    const details = await change(work, student);
    await followEnrolment(work, student);
    await audit(work, {
      schoolId: student.schoolId,
      actorId: caller.userId,
      action,
      studentId,
      details,
    });
    return readStudent(work.db, studentId);
  }).catch(explainViolation);

/** A student's own account reads their day, so it is held to the same checks as a guardian's. */
async function ownAccountFor(work: Work, student: AccessedStudent, phone: string): Promise<string> {
  if (await isBlocked(work, student.id, phone)) {
    throw guardianProblems.number_is_blocked();
  }
  if ((await listedFor(work.db, student.id)).some(person => person.phone === phone)) {
    throw studentProblems.student_phone_taken();
  }
  return userIdOf(work, phone);
}

export const updateStudent = (
  ctx: Context,
  caller: StaffCaller,
  studentId: string,
  { phone, ...details }: BodyOf<Api['update']>,
): Promise<Student> =>
  changeStudent(ctx, caller, studentId, 'student.changed', async (work, student) => {
    if (details.batchId) {
      await batchIn(work.db, student.schoolId, details.batchId);
    }
    const values = { ...details, userId: phone && (await ownAccountFor(work, student, phone)) };
    const fields = (Object.keys(values) as (keyof typeof values)[]).filter(
      field => values[field] !== undefined && values[field] !== student[field],
    );
    await work.db
      .updateTable('students')
      .set({ ...values, editedFields: [...new Set([...student.editedFields, ...fields])] })
      .where('id', '=', studentId)
      .execute();
    const { goesHome } = details;
    if (goesHome && goesHome !== student.goesHome) {
      const listed = await guardiansOf(work.db, [studentId], student.today);
      wayHomeChanged(
        work,
        listed.filter(person => person.kind === 'guardian'),
        language => ({
          child: details.name ?? student.name,
          way: WAYS_IN_WORDS[language][goesHome],
        }),
        { schoolId: student.schoolId, studentId },
      );
    }
    return { fields };
  });

export const moveStudent = (
  ctx: Context,
  caller: StaffCaller,
  studentId: string,
  { classId, on }: BodyOf<Api['move']>,
): Promise<Student> =>
  changeStudent(ctx, caller, studentId, 'student.moved', async (work, student) => {
    await classIn(work.db, student.schoolId, classId);
    // Choosing the present class calls off a planned move.
    const isPlanned = on > student.today && classId !== student.classId;
    await work.db
      .updateTable('students')
      .set({
        nextClassId: isPlanned ? classId : null,
        nextClassOn: isPlanned ? on : null,
        editedFields: [...new Set([...student.editedFields, 'classId'])],
      })
      .where('id', '=', studentId)
      .execute();
    if (on <= student.today) {
      await applyMove(work, studentId, classId, on);
    }
    return { fromClassId: student.classId, classId, on };
  });

export const withdrawStudent = (
  ctx: Context,
  caller: StaffCaller,
  studentId: string,
  on: string | null,
): Promise<Student> =>
  changeStudent(
    ctx,
    caller,
    studentId,
    on ? 'student.withdrawn' : 'student.readmitted',
    async ({ db }, student) => {
      if (!on) {
        await classIn(db, student.schoolId, student.classId);
      }
      await db
        .updateTable('students')
        .set({ withdrawnOn: on })
        .where('id', '=', studentId)
        .execute();
      return { on };
    },
  );
