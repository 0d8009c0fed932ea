import { MINUTE, dayOf, type BodyOf } from '@school-safety/core/common';
import { faceProblems, type ConsentMethod, type facesApi } from '@school-safety/core/matching';
import { hasLeft } from '@school-safety/core/students';
import { audit } from '../audit/record';
import { guardiansOf } from '../guardians/queries';
import { deletePhotos } from '../photos/service';
import type { Context } from '../platform/context';
import type { Sweep } from '../platform/feature';
import type { Caller } from '../platform/http/route';
import { notFound } from '../platform/sql';
import { transactEach, type Work } from '../platform/work';
import { staffOf } from '../schools/queries';
import { lockStudent, type AccessedStudent } from '../students/access';
import { changeFace } from './change-face';
import { consentGiven, consentWithdrawn, consentWithdrawnForStaff } from './notices';
import { consentingGuardians } from './student-face';
import { noteFacesChanged } from './student-index';

interface Consent {
  guardianshipId: string | null;
  method: ConsentMethod;
  noticeVersion: number;
}

async function otherGuardians({ db }: Work, student: AccessedStudent, { userId }: Caller) {
  const listed = await guardiansOf(db, [student.id], student.today);
  return listed.filter(person => person.kind === 'guardian' && person.userId !== userId);
}

async function saveConsent(work: Work, caller: Caller, student: AccessedStudent, consent: Consent) {
  const { db, now } = work;
  const { id: studentId, schoolId } = student;
  if (hasLeft(student, student.today)) {
    throw faceProblems.student_has_left();
  }
  const giver = (await consentingGuardians(db, studentId)).find(
    guardian => guardian.id === consent.guardianshipId,
  );
  if (!giver) {
    throw notFound();
  }
  const values = {
    ...consent,
    recordedBy: caller.userId,
    givenAt: now,
    standing: true,
    withdrawnAt: null,
  };
  const saved = await db
    .insertInto('faceConsents')
    .values({ ...values, studentId, schoolId })
    .onConflict(conflict =>
      conflict
        .column('studentId')
        .doUpdateSet(values)
        .where(old =>
          old('faceConsents.standing', '=', false).or(
            'faceConsents.noticeVersion',
            '<',
            consent.noticeVersion,
          ),
        ),
    )
    .returning('studentId')
    .executeTakeFirst();
  if (!saved) {
    return;
  }
  if (student.faceStatus === 'none') {
    await db
      .updateTable('students')
      .set({ faceStatus: 'pending' })
      .where('id', '=', studentId)
      .execute();
  }
  const actorId = caller.userId;
  await audit(work, {
    schoolId,
    actorId,
    action: 'consent.given',
    studentId,
    details: { ...consent },
  });
  consentGiven(
    work,
    await otherGuardians(work, student, caller),
    { child: student.name, person: giver.name },
    { schoolId, studentId },
  );
}

export const recordConsent = (
  ctx: Context,
  caller: Caller,
  studentId: string,
  consent: BodyOf<typeof facesApi.recordConsent>,
) =>
  changeFace(ctx, caller, studentId, ['admin'], (work, student) =>
    saveConsent(work, caller, student, consent),
  );

export const giveConsent = (
  ctx: Context,
  caller: Caller,
  studentId: string,
  noticeVersion: number,
) =>
  changeFace(ctx, caller, studentId, ['guardian'], (work, student) =>
    saveConsent(work, caller, student, {
      guardianshipId: student.guardianshipId,
      method: 'app',
      noticeVersion,
    }),
  );

/**
 * Ends a student's consent, and deletes their template and enrolled photo. Resolves to whether a
 * consent stood.
 */
export async function forgetStudentFace(
  work: Work,
  studentId: string,
  actorId: string | null,
): Promise<boolean> {
  const { db, now } = work;
  await lockStudent(db, studentId);
  const { schoolId, faceStatus, photoId } = await db
    .selectFrom('students')
    .select(['schoolId', 'faceStatus', 'photoId'])
    .where('id', '=', studentId)
    .executeTakeFirstOrThrow();
  if (faceStatus === 'none') {
    return false;
  }
  await noteFacesChanged(db, schoolId);
  await db.deleteFrom('studentFaces').where('studentId', '=', studentId).execute();
  await db
    .updateTable('faceConsents')
    .set({ standing: false, withdrawnAt: now })
    .where('studentId', '=', studentId)
    .execute();
  await db
    .updateTable('students')
    .set({ faceStatus: 'none' })
    .where('id', '=', studentId)
    .execute();
  await deletePhotos(work, [photoId]);
  await audit(work, { schoolId, actorId, action: 'consent.withdrawn', studentId });
  return true;
}

export const withdrawConsent = (ctx: Context, caller: Caller, studentId: string) =>
  changeFace(ctx, caller, studentId, ['admin', 'guardian'], async (work, student) => {
    if (await forgetStudentFace(work, studentId, caller.userId)) {
      const { schoolId } = student;
      const admins = await staffOf(work.db, schoolId, ['admin']);
      const otherAdmins = admins.filter(admin => admin.userId !== caller.userId);
      const guardians = await otherGuardians(work, student, caller);
      consentWithdrawn(work, guardians, { child: student.name }, { schoolId, studentId });
      consentWithdrawnForStaff(work, otherAdmins, { child: student.name }, { schoolId, studentId });
    }
  });

/** Matching stops by itself on the day a student leaves; this deletes what was kept for it. */
export const leaversFaces: Sweep = {
  name: 'delete the faces of students who have left',
  everyMs: 10 * MINUTE,
  async run(ctx) {
    const leaving = await ctx.db
      .selectFrom('students')
      .innerJoin('schools', 'schools.id', 'students.schoolId')
      .select(['students.id', 'withdrawnOn', 'timeZone'])
      .where('withdrawnOn', 'is not', null)
      .where('faceStatus', '<>', 'none')
      .execute();
    const left = leaving.filter(student =>
      hasLeft(student, dayOf(ctx.clock.now(), student.timeZone)),
    );
    await transactEach(ctx, left, (work, { id }) => forgetStudentFace(work, id, null));
  },
};
