import { DAY, after, type StaffRole } from '@school-safety/core/common';
import { schoolProblems, type School, type StaffInvite } from '@school-safety/core/schools';
import { audit } from '../audit/record';
import type { Context, Reader } from '../platform/context';
import type { Caller, StaffCaller } from '../platform/http/route';
import { randomInviteCode, tidyInviteCode } from '../platform/random-codes';
import { notFound } from '../platform/sql';
import { transact, type Work } from '../platform/work';
import { lockSchool, readSchool, staffOf } from './queries';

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
    .$narrowType<{ phone: string }>()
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

export const inviteStaff = (
  ctx: Context,
  { userId, staff: { schoolId } }: StaffCaller,
  role: StaffRole,
): Promise<StaffInvite> =>
  transact(ctx, async work => {
    const code = randomInviteCode();
    const codeHash = hashOf(work, code);
    const sealedCode = work.keys.seal(code, codeHash);
    const expiresAt = after(work.now, INVITE_LIFE);
    const { id } = await work.db
      .insertInto('staffInvites')
      .values({ schoolId, role, codeHash, sealedCode, createdBy: userId, expiresAt })
      .returning('id')
      .executeTakeFirstOrThrow();
    await audit(work, { schoolId, actorId: userId, action: 'staff.invited', details: { role } });
    return { id, code, role, expiresAt: expiresAt.toISOString() };
  });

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

async function setRole({ db }: Work, schoolId: string, userId: string, role: StaffRole | null) {
  const change = role
    ? db
        .updateTable('staff')
        .set({ role })
        .where('userId', '=', userId)
        .where('schoolId', '=', schoolId)
        .returning('userId')
    : db
        .deleteFrom('staff')
        .where('userId', '=', userId)
        .where('schoolId', '=', schoolId)
        .returning('userId');
  await change.executeTakeFirstOrThrow(notFound);
  if (role === 'security') {
    await db.deleteFrom('classTeachers').where('userId', '=', userId).execute();
  }
}

/** Changes someone's role, or with null dismisses them. */
export const changeStaffRole = (
  ctx: Context,
  { userId: actorId, staff: { schoolId } }: StaffCaller,
  userId: string,
  role: StaffRole | null,
): Promise<void> =>
  transact(ctx, async work => {
    await lockSchool(work.db, schoolId);
    const admins = await staffOf(work.db, schoolId, ['admin']);
    if (role !== 'admin' && admins.some(admin => admin.userId === userId)) {
      if (admins.length === 1) {
        throw schoolProblems.last_admin();
      }
      // An admin could read every open invite, and could come back in with any of them.
      await work.db.deleteFrom('staffInvites').where('schoolId', '=', schoolId).execute();
    }
    await setRole(work, schoolId, userId, role);
    const action = role ? 'staff.role_changed' : 'staff.dismissed';
    await audit(work, { schoolId, actorId, action, details: { userId, role } });
  });
