import type { BodyOf } from '@school-safety/core/common';
import { guardianProblems, type guardiansApi } from '@school-safety/core/guardians';
import { userIdOf } from '../accounts/queries';
import { audit } from '../audit/record';
import { retirePhotos } from '../photos/service';
import type { Context } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import { notFound, onViolation } from '../platform/sql';
import { blockHashOf } from './blocks';
import { changeList } from './list';
import { cutOff, delist } from './membership';
import { personRemoved } from './notices';
import { listedFor } from './queries';

export const setBlock = (
  ctx: Context,
  caller: StaffCaller,
  studentId: string,
  { name, phone, reason }: BodyOf<typeof guardiansApi.block>,
) =>
  changeList(ctx, caller, studentId, ['admin'], async ({ work, student, announce }) => {
    const { db, keys, now } = work;
    const { schoolId } = student;
    const userId = await userIdOf(work, phone);
    const { id: blockId } = await db
      .insertInto('custodyBlocks')
      .values({
        schoolId,
        studentId,
        phoneHash: blockHashOf(keys, phone),
        userId,
        name,
        reason,
        createdAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch(onViolation({ custody_blocks_once: guardianProblems.number_is_blocked }));
    const entry = { schoolId, studentId, actorId: caller.userId };
    await audit(work, { ...entry, action: 'block.set', details: { blockId } });

    const listed = (await listedFor(db, studentId)).find(person => person.userId === userId);
    const names = listed
      ? [listed.name, ...(await delist(work, caller.userId, listed, 'blocked'))]
      : await cutOff(work, entry, userId);
    if (names.length > 0) {
      announce(personRemoved, ...names);
    }
    // A code from an earlier time on the list must meet the stop too.
    await db
      .updateTable('guardianships')
      .set({ status: 'blocked' })
      .where('studentId', '=', studentId)
      .where('userId', '=', userId)
      .execute();
    if (student.userId === userId) {
      await db.updateTable('students').set({ userId: null }).where('id', '=', studentId).execute();
    }
  });

export async function liftBlock(ctx: Context, caller: StaffCaller, blockId: string) {
  const { studentId } = await ctx.db
    .selectFrom('custodyBlocks')
    .select('studentId')
    .where('id', '=', blockId)
    .executeTakeFirstOrThrow(notFound);
  return changeList(ctx, caller, studentId, ['admin'], async ({ work, student }) => {
    const { userId } = await work.db
      .updateTable('custodyBlocks')
      .set({ liftedAt: work.now })
      .where('id', '=', blockId)
      .where('liftedAt', 'is', null)
      .returning('userId')
      .executeTakeFirstOrThrow(notFound);
    const unblocked = await work.db
      .updateTable('guardianships')
      .set({ status: 'removed' })
      .where('studentId', '=', studentId)
      .where('userId', '=', userId)
      .returning('photoId')
      .execute();
    await retirePhotos(
      work,
      unblocked.map(row => row.photoId),
    );
    const { schoolId } = student;
    await audit(work, {
      schoolId,
      studentId,
      actorId: caller.userId,
      action: 'block.lifted',
      details: { blockId },
    });
  });
}
