import type { AuditAction } from '@school-safety/core/audit';
import { HOUR, addDays, dayOf, type BodyOf } from '@school-safety/core/common';
import type { FaceSample } from '@school-safety/core/face';
import {
  decideMatch,
  faceProblems,
  toConfidence,
  type facesApi,
} from '@school-safety/core/matching';
import { audit } from '../audit/record';
import type { AuditDetails } from '../audit/tables';
import { childrenOf } from '../guardians/queries';
import type { Context, Reader } from '../platform/context';
import type { Db } from '../platform/database';
import type { Sweep } from '../platform/feature';
import { transact, type Work } from '../platform/work';
import { hasNotLeft } from '../students/queries';
import { nearestIn, updateIndex } from './face-index';
import { describeTemplate, sealTemplate, templateFrom } from './templates';

/** Everyone who is or was on the list of a student still at school. */
const listedPeople = (db: Db, day: string) =>
  db
    .selectFrom('guardianships')
    .innerJoin('students', 'students.id', 'guardianships.studentId')
    .select('guardianships.userId')
    .where(hasNotLeft(day));

/**
 * The person on a list of this school whom a face shows, by the gate's match rule. Removed and
 * blocked people are found too, so that the guard can be told to stop them.
 */
export async function findGuardianByFace(
  reader: Reader,
  schoolId: string,
  face: FaceSample,
): Promise<{ userId: string; confidence: number } | null> {
  const { db, now } = reader;
  const { matchThreshold, timeZone } = await db
    .selectFrom('schools')
    .select(['matchThreshold', 'timeZone'])
    .where('id', '=', schoolId)
    .executeTakeFirstOrThrow();
  // Lists change in many ways, so who belongs in the index is read afresh for every face.
  const listed = await db
    .selectFrom('guardianFaces')
    .select(['id', 'userId as ownerId', 'modelId'])
    .where(
      'userId',
      'in',
      listedPeople(db, dayOf(now, timeZone)).where('guardianships.schoolId', '=', schoolId),
    )
    .execute();
  const index = await updateIndex(reader, 'guardianFaces', schoolId, listed);
  const { match } = decideMatch(nearestIn(index, face, 2), matchThreshold);
  return match ? { userId: match.ownerId, confidence: toConfidence(match.score) } : null;
}

export async function readOwnFace(db: Db, userId: string) {
  const row = await db
    .selectFrom('guardianFaces')
    .select(['modelId', 'createdAt'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return { template: row ? describeTemplate(row) : null };
}

async function auditAtSchools(
  work: Work,
  actorId: string,
  action: AuditAction,
  details?: AuditDetails,
) {
  const schools = await work.db
    .selectFrom('guardianships')
    .select('schoolId')
    .distinct()
    .where('userId', '=', actorId)
    .execute();
  await audit(
    work,
    schools.map(({ schoolId }) => ({ schoolId, actorId, action, details })),
  );
}

export const enrolOwnFace = (
  ctx: Context,
  userId: string,
  { modelId, vectors, noticeVersion }: BodyOf<typeof facesApi.enrolOwn>,
) =>
  transact(ctx, async work => {
    if ((await childrenOf(work, userId)).length === 0) {
      throw faceProblems.no_child_to_collect();
    }
    const values = { ...sealTemplate(work, userId, modelId, templateFrom(vectors)), noticeVersion };
    await work.db
      .insertInto('guardianFaces')
      .values({ ...values, userId })
      .onConflict(conflict => conflict.column('userId').doUpdateSet(values))
      .execute();
    await auditAtSchools(work, userId, 'guardian.face_enrolled', { modelId, noticeVersion });
    return readOwnFace(work.db, userId);
  });

export const deleteOwnFace = (ctx: Context, userId: string) =>
  transact(ctx, async work => {
    const { numDeletedRows } = await work.db
      .deleteFrom('guardianFaces')
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
    if (numDeletedRows > 0) {
      await auditAtSchools(work, userId, 'guardian.face_deleted');
    }
    return { template: null };
  });

export const unneededGuardianFaces: Sweep = {
  name: 'delete the faces of guardians whose children have all left',
  everyMs: 6 * HOUR,
  run({ db, clock }) {
    // Yesterday in UTC has begun in every school's zone.
    const listed = listedPeople(db, addDays(dayOf(clock.now(), 'UTC'), -1));
    return db
      .deleteFrom('guardianFaces')
      .where(({ not, exists, ref }) =>
        not(exists(listed.where('guardianships.userId', '=', ref('guardianFaces.userId')))),
      )
      .execute();
  },
};
