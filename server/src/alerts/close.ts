import { DAY, HOUR, after } from '@school-safety/core/common';
import { erasePings } from '../locations/pings';
import type { Sweep } from '../platform/feature';
import { transactEach, type Work } from '../platform/work';

// Long enough that the last place of someone missing stays with those looking for them.
const LONGEST_OPEN = 7 * DAY;

/** Resolves to the alert if it was open. */
export async function closeAlert({ db, now }: Work, alertId: string) {
  const closed = await db
    .updateTable('alerts')
    .set({ state: 'resolved', resolvedAt: now })
    .where('id', '=', alertId)
    .where('resolvedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  await erasePings(db, 'alertId', alertId);
  return closed;
}

export const alertExpiry: Sweep = {
  name: 'close forgotten alerts and erase their pings',
  everyMs: HOUR,
  async run(ctx) {
    const forgotten = await ctx.db
      .selectFrom('alerts')
      .select('id')
      .where('userId', 'is not', null)
      .where('resolvedAt', 'is', null)
      .where('createdAt', '<=', after(ctx.clock.now(), -LONGEST_OPEN))
      .execute();
    await transactEach(ctx, forgotten, (work, { id }) => closeAlert(work, id));
  },
};
