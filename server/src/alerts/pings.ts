import { alertProblems, isCurrentFix, isSos } from '@school-safety/core/alerts';
import { fixOf, type Fix, type Ping } from '@school-safety/core/geo';
import { addPing } from '../locations/pings';
import type { Context } from '../platform/context';
import type { Caller } from '../platform/http/route';
import { notFound } from '../platform/sql';
import { transact, type Work } from '../platform/work';
import { located } from './notices';
import {
  about,
  callVolunteers,
  circleOf,
  particularsOf,
  reachable,
  recordTold,
  type Emergency,
} from './telling';

export function pingAlert(ctx: Context, caller: Caller, alertId: string, ping: Ping) {
  return transact(ctx, async work => {
    const alert = await work.db
      .selectFrom('alerts')
      .selectAll()
      .where('id', '=', alertId)
      .where('userId', '=', caller.userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    if (alert.resolvedAt) {
      throw alertProblems.alert_closed();
    }
    await followAlert(work, { ...alert, person: caller }, fixOf(ping, work.now));
  });
}

/**
 * Adds a fix to a locked, open alert. One that was raised without a current fix passes the first
 * on, since a contact without the app has only its texts, and calls volunteers if none were.
 */
export async function followAlert(
  work: Work,
  alert: Emergency & { located: boolean },
  fix: Fix,
): Promise<void> {
  const { db, now } = work;
  addPing(work, 'alertId', alert.id, fix);
  if (alert.located || !isCurrentFix(fix, now)) {
    return;
  }
  await db.updateTable('alerts').set({ located: true }).where('id', '=', alert.id).execute();
  const circle = await circleOf(db, alert);
  located(work, reachable(alert, circle), particularsOf(alert, fix, now), about(alert));
  const called = await db
    .selectFrom('alertRecipients')
    .select('userId')
    .where('alertId', '=', alert.id)
    .where('role', '=', 'volunteer')
    .execute();
  const volunteers =
    isSos(alert.kind) && called.length === 0 ? await callVolunteers(work, alert, fix, circle) : [];
  recordTold(work, alert.id, [...circle, ...volunteers]);
}
