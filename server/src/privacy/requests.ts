import type { Me } from '@school-safety/core/accounts';
import { HOUR, after } from '@school-safety/core/common';
import { DELETION_GRACE, privacyProblems } from '@school-safety/core/privacy';
import { readMe } from '../accounts/profile';
import type { Context } from '../platform/context';
import type { Sweep } from '../platform/feature';
import type { Caller } from '../platform/http/route';
import { transactEach, transact } from '../platform/work';
import { hasOtherAdmin } from '../schools/staff';
import { eraseAccount, warnOfChildrenLeftAlone } from './erase-account';
import { deletionRequested } from './notices';

export const requestDeletion = (ctx: Context, caller: Caller): Promise<Me> =>
  transact(ctx, async work => {
    const { userId, staff } = caller;
    if (staff?.role === 'admin' && !(await hasOtherAdmin(work, staff.schoolId, userId))) {
      throw privacyProblems.deletion_needs_successor();
    }
    const { numUpdatedRows } = await work.db
      .updateTable('users')
      .set({ deletionRequestedAt: work.now })
      .where('id', '=', userId)
      .where('deletionRequestedAt', 'is', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) {
      deletionRequested(work, [caller], {});
      await warnOfChildrenLeftAlone(work, userId);
    }
    return readMe(work, userId);
  });

export const cancelDeletion = (ctx: Context, { userId }: Caller): Promise<Me> =>
  transact(ctx, async work => {
    const oldest = after(work.now, -DELETION_GRACE);
    await work.db
      .updateTable('users')
      .set({ deletionRequestedAt: null })
      .where('id', '=', userId)
      .where(user => user('deletionRequestedAt', 'is', null).or('deletionRequestedAt', '>', oldest))
      .returning('id')
      .executeTakeFirstOrThrow(() => privacyProblems.deletion_under_way());
    return readMe(work, userId);
  });

export const dueErasures: Sweep = {
  name: 'erase accounts',
  everyMs: HOUR,
  async run(ctx) {
    const due = await ctx.db
      .selectFrom('users')
      .select('id')
      .where('deletionRequestedAt', '<=', after(ctx.clock.now(), -DELETION_GRACE))
      .execute();
    await transactEach(ctx, due, (work, { id }) => eraseAccount(work, id));
  },
};
