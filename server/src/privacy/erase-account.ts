import { dayOf } from '@school-safety/core/common';
import { ERASED } from '@school-safety/core/privacy';
import { hasLeft } from '@school-safety/core/students';
import { sql } from 'kysely';
import { RECIPIENT_COLUMNS } from '../accounts/queries';
import { audit } from '../audit/record';
import { delist } from '../guardians/membership';
import { personRemoved } from '../guardians/notices';
import { settlePrimary } from '../guardians/primary';
import { childrenOf, guardiansOf, listedFor } from '../guardians/queries';
import { deletePhotos } from '../photos/service';
import { anyOf } from '../platform/sql';
import type { Work } from '../platform/work';
import { staffOf } from '../schools/queries';
import { leaveStaff } from '../schools/staff';
import { eraseGuardianships } from './erase-guardianships';
import { eraseStudentDetails, eraseStudentRecord } from './erase-student';
import { contactErased, lastGuardianLeaving } from './notices';
import { lockStudentsOf } from './ties';

type Child = Awaited<ReturnType<typeof lockStudentsOf>>[number];

export async function warnOfChildrenLeftAlone(work: Work, userId: string): Promise<void> {
  const { db } = work;
  for (const { id: studentId, schoolId, name, kind, today } of await childrenOf(work, userId)) {
    const staying = (await guardiansOf(db, [studentId], today)).filter(
      other => other.kind === 'guardian' && other.userId !== userId,
    );
    if (kind === 'guardian' && staying.length === 0) {
      const admins = await staffOf(db, schoolId, ['admin']);
      lastGuardianLeaving(work, admins, { child: name }, { schoolId, studentId });
    }
  }
}

async function leaveChild(work: Work, userId: string, child: Child): Promise<void> {
  const { db } = work;
  const { id: studentId, schoolId } = child;
  const today = dayOf(work.now, child.timeZone);
  if (child.userId === userId) {
    // The roll is the school's own record, and the gate needs it for as long as the child attends.
    await (hasLeft(child, today) ? eraseStudentRecord : eraseStudentDetails)(work, studentId);
  }
  const listed = (await listedFor(db, studentId)).find(person => person.userId === userId);
  if (listed) {
    const names = [listed.name, ...(await delist(work, null, listed, 'removed'))];
    await settlePrimary(db, [studentId]);
    const primary = (await guardiansOf(db, [studentId], today)).filter(other => other.isPrimary);
    personRemoved(
      work,
      primary,
      { person: names.join(', '), child: child.name },
      { schoolId, studentId },
    );
  }
  await audit(work, { schoolId, studentId, actorId: userId, action: 'account.erased' });
}

async function tellWhoTrusted(work: Work, userId: string): Promise<void> {
  const owners = await work.db
    .selectFrom('trustedContacts')
    .innerJoin('users', 'users.id', 'trustedContacts.userId')
    .select([...RECIPIENT_COLUMNS, 'trustedContacts.name'])
    .where('contactUserId', '=', userId)
    .execute();
  owners.forEach(owner => contactErased(work, [owner], { name: owner.name }));
}

/** Deleting the user's row takes all that is theirs alone. The rest is what others' records say. */
export async function eraseAccount(work: Work, userId: string): Promise<void> {
  const { db } = work;
  const children = await lockStudentsOf(db, userId);
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirst();
  if (!user?.deletionRequestedAt) {
    return;
  }
  await warnOfChildrenLeftAlone(work, userId);
  for (const child of children) {
    await leaveChild(work, userId, child);
  }
  await eraseGuardianships(work, 'userId', userId);
  await tellWhoTrusted(work, userId);

  const workedAt = await leaveStaff(work, userId);
  if (workedAt) {
    await audit(work, { schoolId: workedAt, actorId: userId, action: 'account.erased' });
    await db
      .updateTable('attendanceEvents')
      .set({ recordedBy: null })
      .where(
        'studentId',
        'in',
        db.selectFrom('students').select('id').where('schoolId', '=', workedAt),
      )
      .where('recordedBy', '=', userId)
      .execute();
    await db
      .updateTable('visitors')
      .set({ hostName: ERASED })
      .where('schoolId', '=', workedAt)
      .where(sql`lower(host_name)`, '=', user.name?.toLowerCase())
      .execute();
  }
  const visits = await db
    .deleteFrom('visitors')
    .where('phone', '=', user.phone)
    .returning('photoId')
    .execute();
  await deletePhotos(
    work,
    visits.map(visit => visit.photoId),
  );
  await db
    .updateTable('attendanceEvents')
    .set({ reason: null, recordedBy: null })
    .where('studentId', '=', anyOf(children.map(child => child.id)))
    .where('recordedBy', '=', userId)
    .execute();
  await db.updateTable('leaveNotes').set({ reason: ERASED }).where('sentBy', '=', userId).execute();
  await db.updateTable('custodyBlocks').set({ name: null }).where('userId', '=', userId).execute();
  await db.deleteFrom('smsOutbox').where('phone', '=', user.phone).execute();
  // Notices that this erasure sent to the user must be stored before the row that they need goes.
  await work.push.flush();
  await db.deleteFrom('users').where('id', '=', userId).execute();
}
