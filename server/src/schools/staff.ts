import { DAY, after, type StaffRole } from '@school-safety/core/common';
import { schoolProblems, type School, type StaffInvite } from '@school-safety/core/schools';
import { audit } from '../audit/record';
import { withdrawStaffNotices } from '../notices/service';
import type { Context, Reader } from '../platform/context';
import type { Caller, StaffCaller } from '../platform/http/route';
import { randomInviteCode, tidyInviteCode } from '../platform/random-codes';
import { notFound } from '../platform/sql';
import { transact, type Work } from '../platform/work';
import { lockSchool, readSchool } from './queries';

const INVITE_LIFE = 3 * DAY;

const hashOf = ({ keys }: Reader, code: string) =>
  keys.digest('staff invite', tidyInviteCode(code));

export async function listStaff({ db, keys, now }: Reader, schoolId: string) {
  const members = await db
    .selectFrom('staff')
    .innerJoin('users', 'users.id', 'staff.userId')
    .select(['userId', 'name', 'phone', 'role'])
    .where('schoolId', '=', schoolId)
    .orderBy('role')
    .orderBy('name')
    .execute();
  const invites = await db
    .selectFrom('staffInvites')
    .selectAll()
    .where('schoolId', '=', schoolId)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .execute();
  return {
    members,
    invites: invites.map(({ id, role, sealedCode, codeHash, expiresAt }) => ({
      id,
      role,
      code: keys.open(sealedCode, codeHash).toString(),
      expiresAt: expiresAt.toISOString(),
    })),
  };
}

/** With no actor, the invite is the operator's, for a school that has lost its last admin. */
export async function createInvite(
  reader: Reader,
  schoolId: string,
  role: StaffRole,
  actorId: string | null,
): Promise<StaffInvite> {
  const code = randomInviteCode();
  const codeHash = hashOf(reader, code);
  const sealedCode = reader.keys.seal(code, codeHash);
  const expiresAt = after(reader.now, INVITE_LIFE);
  const { id } = await reader.db
    .insertInto('staffInvites')
    .values({ schoolId, role, codeHash, sealedCode, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  await audit(reader, { schoolId, actorId, action: 'staff.invited', details: { role } });
  return { id, code, role, expiresAt: expiresAt.toISOString() };
}

export const inviteStaff = (ctx: Context, { userId, staff }: StaffCaller, role: StaffRole) =>
  transact(ctx, work => createInvite(work, staff.schoolId, role, userId));

export const revokeInvite = (
  ctx: Context,
  { userId, staff: { schoolId } }: StaffCaller,
  inviteId: string,
): Promise<void> =>
  transact(ctx, async work => {
    const details = await work.db
      .deleteFrom('staffInvites')
      .where('id', '=', inviteId)
      .where('schoolId', '=', schoolId)
      .returning('role')
      .executeTakeFirstOrThrow(notFound);
    await audit(work, { schoolId, actorId: userId, action: 'staff.invite_revoked', details });
  });

export const acceptInvite = (ctx: Context, { userId }: Caller, code: string): Promise<School> =>
  transact(ctx, async work => {
    const { schoolId, role } = await work.db
      .deleteFrom('staffInvites')
      .where('codeHash', '=', hashOf(work, code))
      .where('expiresAt', '>', work.now)
      .returning(['schoolId', 'role'])
      .executeTakeFirstOrThrow(() => schoolProblems.invite_invalid());
    await work.db
      .insertInto('staff')
      .values({ userId, schoolId, role })
      .onConflict(conflict => conflict.doNothing())
      .returning('userId')
      .executeTakeFirstOrThrow(() => schoolProblems.already_staff());
    await audit(work, { schoolId, actorId: userId, action: 'staff.joined', details: { role } });
    return readSchool(work, schoolId);
  });

/** Whether another admin will stay. It holds the school's lock, so the answer lasts. */
export async function hasOtherAdmin({ db }: Work, schoolId: string, userId: string) {
  await lockSchool(db, schoolId);
  const other = await db
    .selectFrom('staff')
    .innerJoin('users', 'users.id', 'staff.userId')
    .select('userId')
    .where('schoolId', '=', schoolId)
    .where('role', '=', 'admin')
    .where('userId', '!=', userId)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst();
  return other !== undefined;
}

// An admin could read every open invite, and could come back in with any of them.
const revokeAllInvites = ({ db }: Work, schoolId: string) =>
  db.deleteFrom('staffInvites').where('schoolId', '=', schoolId).execute();

/** Resolves to the school that the person worked at, if any. */
export async function leaveStaff(work: Work, userId: string): Promise<string | undefined> {
  const post = await work.db
    .deleteFrom('staff')
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();
  if (post) {
    await withdrawStaffNotices(work.db, userId, post.schoolId);
  }
  if (post?.role === 'admin') {
    await revokeAllInvites(work, post.schoolId);
  }
  return post?.schoolId;
}

/** Changes someone's role, or with null dismisses them. */
export const changeStaffRole = (
  ctx: Context,
  { userId: actorId, staff: { schoolId } }: StaffCaller,
  userId: string,
  role: StaffRole | null,
): Promise<void> =>
  transact(ctx, async work => {
    const { db } = work;
    const isSpared = await hasOtherAdmin(work, schoolId, userId);
    const post = await db
      .selectFrom('staff')
      .select('role')
      .where('userId', '=', userId)
      .where('schoolId', '=', schoolId)
      .executeTakeFirstOrThrow(notFound);
    if (post.role === 'admin' && role !== 'admin') {
      if (!isSpared) {
        throw schoolProblems.last_admin();
      }
      await revokeAllInvites(work, schoolId);
    }
    if (role) {
      await db.updateTable('staff').set({ role }).where('userId', '=', userId).execute();
    } else {
      await leaveStaff(work, userId);
    }
    if (role === 'security') {
      await db.deleteFrom('classTeachers').where('userId', '=', userId).execute();
    }
    const action = role ? 'staff.role_changed' : 'staff.dismissed';
    await audit(work, { schoolId, actorId, action, details: { userId, role } });
  });
