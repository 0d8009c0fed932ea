import { after } from '@school-safety/core/common';
import { DORMANT_AFTER } from '@school-safety/core/privacy';
import { recipientsById } from '../accounts/queries';
import { audit } from '../audit/record';
import { settlePrimary } from '../guardians/primary';
import type { Work } from '../platform/work';
import { staffOf } from '../schools/queries';
import { leaveStaff } from '../schools/staff';
import { lockStudentsOf } from './ties';
import { accessHeld, numberHeld } from './notices';

interface Account {
  id: string;
  createdAt: Date;
  lastSeenAt: Date | null;
}

/**
 * Whoever signs in to a long unused number may be its next owner. So all that a school granted
 * the number waits for that school to grant it again.
 */
export async function holdIfDormant(work: Work, { id: userId, createdAt, lastSeenAt }: Account) {
  const { db } = work;
  const longAgo = after(work.now, -DORMANT_AFTER);
  if ((lastSeenAt ?? createdAt) > longAgo) {
    return;
  }
  const children = await lockStudentsOf(db, userId);
  const listed = await db
    .updateTable('guardianships')
    .set({ status: 'unconfirmed', endedAt: work.now })
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .where('createdAt', '<=', longAgo)
    .returning('studentId')
    .execute();
  const own = await db
    .updateTable('students')
    .set({ userId: null })
    .where('userId', '=', userId)
    .where('createdAt', '<=', longAgo)
    .returning('id as studentId')
    .execute();
  const heldIds = [...listed, ...own].map(row => row.studentId);
  await settlePrimary(db, heldIds);
  for (const table of ['sessions', 'notices', 'guardianFaces', 'volunteers'] as const) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }

  const entry = { actorId: null, action: 'account.held', details: { userId } } as const;
  for (const { id: studentId, schoolId, name } of children.filter(({ id }) =>
    heldIds.includes(id),
  )) {
    numberHeld(
      work,
      await staffOf(db, schoolId, ['admin']),
      { child: name },
      { schoolId, studentId },
    );
    await audit(work, { ...entry, schoolId, studentId });
  }
  const workedAt = await leaveStaff(work, userId);
  if (workedAt) {
    await audit(work, { ...entry, schoolId: workedAt });
  }
  if (heldIds.length > 0 || workedAt) {
    accessHeld(work, await recipientsById(db, [userId]), {});
  }
}
