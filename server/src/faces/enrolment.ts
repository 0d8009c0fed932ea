import type { BodyOf } from '@school-safety/core/common';
import {
  TWIN_SIMILARITY,
  faceProblems,
  type StudentFace,
  type facesApi,
} from '@school-safety/core/matching';
import { hasLeft } from '@school-safety/core/students';
import { audit } from '../audit/record';
import { deletePhotos, preparePhoto, savePhoto } from '../photos/service';
import { readerOf, type Context } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import { studentFor, type AccessedStudent } from '../students/access';
import { changeFace } from './change-face';
import { rankStudents } from './ranking';
import { noteFacesChanged } from './student-index';
import { sealTemplate, templateFrom } from './templates';
import { flagTwins } from './twins';

function requireConsent(student: AccessedStudent): void {
  if (hasLeft(student, student.today)) {
    throw faceProblems.student_has_left();
  }
  if (student.faceStatus === 'none') {
    throw faceProblems.consent_missing();
  }
}

export async function enrolStudent(
  ctx: Context,
  caller: StaffCaller,
  studentId: string,
  { modelId, vectors, portrait, lookalikeId }: BodyOf<typeof facesApi.enrol>,
): Promise<StudentFace> {
  // Checked before the face is looked at, and again under the lock.
  requireConsent(await studentFor(readerOf(ctx), caller, studentId, ['admin']));
  const vector = templateFrom(vectors);
  const { threshold, ranking } = await rankStudents(
    ctx,
    caller.staff,
    { modelId, vector },
    { exceptStudentId: studentId },
  );
  const alike = ranking.filter(({ student, score }) => student && score >= threshold);
  const closest = alike[0]?.student;
  if (closest && closest.id !== lookalikeId) {
    const { id, name, className } = closest;
    throw faceProblems.face_already_enrolled({ values: { lookalikeId: id, name, className } });
  }
  const twins = alike
    .filter(({ score }) => score >= TWIN_SIMILARITY)
    .flatMap(({ ownerId }) => [
      { studentId, lookalikeId: ownerId },
      { studentId: ownerId, lookalikeId: studentId },
    ]);
  const jpeg = await preparePhoto(portrait, 'small');

  return changeFace(ctx, caller, studentId, ['admin'], async (work, student) => {
    requireConsent(student);
    const { db } = work;
    const { schoolId } = student;
    await noteFacesChanged(db, schoolId);
    await db.deleteFrom('studentFaces').where('studentId', '=', studentId).execute();
    await db
      .insertInto('studentFaces')
      .values({ ...sealTemplate(work, studentId, modelId, vector), studentId, schoolId })
      .execute();
    const photoId = await savePhoto(work, jpeg, { schoolId, studentId });
    await db
      .updateTable('students')
      .set({ faceStatus: 'enrolled', photoId })
      .where('id', '=', studentId)
      .execute();
    await deletePhotos(work, [student.photoId]);

    const by = { schoolId, actorId: caller.userId };
    const details = { modelId, lookalikeId: closest?.id };
    await audit(work, { ...by, action: 'face.enrolled', studentId, details });
    await flagTwins(work, { ...by, source: 'enrolment' }, twins);
  });
}
