import { alertProblems, isSos } from '@school-safety/core/alerts';
import { commonProblems } from '@school-safety/core/common';
import { sql } from 'kysely';
import { RECIPIENT_COLUMNS } from '../accounts/queries';
import type { Context } from '../platform/context';
import type { Caller } from '../platform/http/route';
import { notFound } from '../platform/sql';
import { transact } from '../platform/work';
import { closeAlert } from './close';
import { helpNotNeeded, nameInText, safeAgain } from './notices';
import { mayResolve, visibleAlert } from './reading';
import { about, circleOf, reachable } from './telling';

export function acknowledgeAlert(ctx: Context, caller: Caller, alertId: string) {
  return transact(ctx, async ({ db, now }) => {
    const { role } = await visibleAlert(db, caller, alertId);
    if (role === 'owner') {
      throw commonProblems.forbidden();
    }
    await db
      .updateTable('alerts')
      .set({ state: 'acknowledged' })
      .where('id', '=', alertId)
      .where('resolvedAt', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => alertProblems.alert_closed());
    // An admin may answer an alert that was never sent to them.
    await db
      .insertInto('alertRecipients')
      .values({ alertId, userId: caller.userId, role, notifiedAt: now, ackAt: now })
      .onConflict(conflict =>
        conflict
          .columns(['alertId', 'userId'])
          .doUpdateSet({ ackAt: sql`coalesce(alert_recipients.ack_at, excluded.ack_at)` }),
      )
      .execute();
  });
}

export async function declineAlert({ db, clock }: Context, caller: Caller, alertId: string) {
  await db
    .updateTable('alertRecipients')
    .set({ declinedAt: clock.now(), ackAt: null })
    .where('alertId', '=', alertId)
    .where('userId', '=', caller.userId)
    .where('role', '=', 'volunteer')
    .returning('alertId')
    .executeTakeFirstOrThrow(notFound);
}

export function resolveAlert(ctx: Context, caller: Caller, alertId: string) {
  return transact(ctx, async work => {
    const seen = await visibleAlert(work.db, caller, alertId);
    if (!mayResolve(seen)) {
      throw commonProblems.forbidden();
    }
    const closed = await closeAlert(work, alertId);
    if (!closed?.userId) {
      return;
    }
    const told = await work.db
      .selectFrom('alertRecipients')
      .innerJoin('users', 'users.id', 'alertRecipients.userId')
      .select([...RECIPIENT_COLUMNS, 'role'])
      .where('alertId', '=', alertId)
      .where('declinedAt', 'is', null)
      .where('users.id', '!=', caller.userId)
      .execute();
    const emergency = { ...closed, person: { ...seen, userId: closed.userId } };
    const { subject, ...ids } = about(emergency);
    const correction = { ...ids, corrects: subject };
    // Only the person themselves can say that they are safe, and volunteers may not know who it is.
    const circle = await circleOf(work.db, closed.userId, closed.schoolId, isSos(closed.kind));
    const toldIds = new Set(told.map(({ userId }) => userId));
    const toldCircle = circle.filter(({ userId }) => toldIds.has(userId));
    const volunteers = told.filter(({ role }) => role === 'volunteer');
    if (seen.role === 'owner') {
      const name = nameInText(caller);
      safeAgain(work, reachable(emergency, toldCircle), { name }, correction);
    }
    const others = seen.role === 'owner' ? volunteers : toldCircle;
    helpNotNeeded(work, reachable(emergency, others), {}, correction);
  });
}
