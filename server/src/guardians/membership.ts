import {
  MAX_LISTED_PER_STUDENT,
  guardianProblems,
  type GuardianshipKind,
} from '@school-safety/core/guardians';
import { studentProblems } from '@school-safety/core/students';
import { userIdOf } from '../accounts/queries';
import { audit } from '../audit/record';
import { withdrawNotices } from '../notices/service';
import { retirePhotos, savePhoto } from '../photos/service';
import type { Caller } from '../platform/http/route';
import type { Work } from '../platform/work';
import { isBlocked } from './blocks';
import { settlePrimary } from './primary';
import { listedFor, type Listed } from './queries';

export interface Child {
  id: string;
  schoolId: string;
  userId: string | null;
}

export interface Person {
  kind: GuardianshipKind;
  name: string;
  relation: string;
  phone: string | null;
  needsSms: boolean;
  validFrom?: string | null;
  validUntil?: string | null;
  jpeg?: Buffer;
}

export async function enlist(
  work: Work,
  caller: Caller,
  child: Child,
  person: Person,
): Promise<string> {
  const { db, now } = work;
  const { id: studentId, schoolId } = child;
  const { phone, jpeg, ...details } = person;
  const listed = await listedFor(db, studentId);
  if (listed.length >= MAX_LISTED_PER_STUDENT) {
    throw guardianProblems.list_full();
  }
  if (phone && listed.some(other => other.phone === phone)) {
    throw guardianProblems.already_listed();
  }
  if (phone && (await isBlocked(work, studentId, phone))) {
    const isOffice = caller.staff?.schoolId === schoolId && caller.staff.role === 'admin';
    throw isOffice ? guardianProblems.number_is_blocked() : guardianProblems.cannot_be_added();
  }
  const userId = phone && (await userIdOf(work, phone));
  if (userId && userId === child.userId) {
    throw studentProblems.student_phone_taken();
  }
  const { id } = await db
    .insertInto('guardianships')
    .values({
      ...details,
      schoolId,
      studentId,
      userId,
      status: 'active',
      photoId: jpeg && (await savePhoto(work, jpeg, { schoolId, studentId, userId })),
      addedBy: caller.userId,
      editedByHand: true,
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await settlePrimary(db, [studentId]);
  const action = `${person.kind}.added` as const;
  await audit(work, {
    schoolId,
    actorId: caller.userId,
    action,
    studentId,
    details: { guardianshipId: id },
  });
  return id;
}

/**
 * Ends all of a person's rights over a child, and suspends the collectors that they vouched for.
 * The caller settles the primary role afterwards. Resolves to the names of those suspended.
 */
export async function delist(
  work: Work,
  actorId: string | null,
  person: Listed,
  status: 'removed' | 'blocked',
): Promise<string[]> {
  const { db, now } = work;
  const { id, schoolId, studentId, userId } = person;
  // Offline handovers are judged by when the right ended, which for the suspended was earlier.
  const endedAt = person.status === 'suspended' ? person.endedAt : now;
  await db
    .updateTable('guardianships')
    .set({ status, isPrimary: false, proposedPhotoId: null, endedAt })
    .where('id', '=', id)
    .execute();
  // A guard needs the face of a blocked person for as long as the block stands.
  await retirePhotos(work, [status === 'removed' ? person.photoId : null, person.proposedPhotoId]);
  const entry = { schoolId, actorId, studentId };
  await audit(work, {
    ...entry,
    action: `${person.kind}.removed`,
    details: { guardianshipId: id },
  });
  return userId ? cutOff(work, entry, userId) : [];
}

/** What follows from a person losing a child, whether or not they are still on the list. */
export async function cutOff(
  work: Work,
  entry: { schoolId: string; studentId: string; actorId: string | null },
  userId: string,
): Promise<string[]> {
  const suspended = await work.db
    .updateTable('guardianships')
    .set({ status: 'suspended', endedAt: work.now })
    .where('studentId', '=', entry.studentId)
    .where('kind', '=', 'collector')
    .where('status', '=', 'active')
    .where('addedBy', '=', userId)
    .returning(['id', 'name', 'userId'])
    .execute();
  for (const cutOffId of [userId, ...suspended.flatMap(collector => collector.userId ?? [])]) {
    await withdrawNotices(work.db, cutOffId, entry.studentId);
  }
  await audit(
    work,
    suspended.map(({ id }) => ({
      ...entry,
      action: 'collector.suspended',
      details: { guardianshipId: id },
    })),
  );
  return suspended.map(collector => collector.name);
}
