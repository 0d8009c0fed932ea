import { alertProblems } from '@school-safety/core/alerts';
import { commonProblems } from '@school-safety/core/common';
import { sql } from 'kysely';
import { RECIPIENT_COLUMNS, recipientsById } from '../accounts/queries';
import type { Context } from '../platform/context';
import type { Caller } from '../platform/http/route';
import { notFound } from '../platform/sql';
import { transact, type Work } from '../platform/work';
import { closeAlert } from './close';
import { helpNotNeeded, nameInText, resolvedBySchool, safeAgain } from './notices';
import { mayResolve, visibleAlert } from './reading';
import { about, circleOf, reachable, type Emergency } from './telling';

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
    if (closed?.userId) {
      await callOff(work, { ...closed, person: { ...seen, userId: closed.userId } }, caller);
    }
  });
}

/** Tells those who heard of an emergency, and are still entitled to, that it is over. */
async function callOff(work: Work, emergency: Emergency, closer: Caller): Promise<void> {
  const { id: alertId, person } = emergency;
  const told = await work.db
    .selectFrom('alertRecipients')
    .innerJoin('users', 'users.id', 'alertRecipients.userId')
    .select([...RECIPIENT_COLUMNS, 'role'])
    .where('alertId', '=', alertId)
    .where('declinedAt', 'is', null)
    .where('users.id', '!=', closer.userId)
    .execute();
  const circle = await circleOf(work.db, emergency);
  const toldCircle = told.filter(one => circle.some(({ userId }) => userId === one.userId));
  const volunteers = told.filter(({ role }) => role === 'volunteer');
  const correction = { alertId, corrects: about(emergency).subject };
  // Only the person themselves can say that they are safe, and volunteers may not know who it is.
  if (closer.userId === person.userId) {
    safeAgain(work, reachable(emergency, toldCircle), { name: nameInText(closer) }, correction);
    helpNotNeeded(work, reachable(emergency, volunteers), {}, correction);
  } else {
    helpNotNeeded(work, reachable(emergency, toldCircle), {}, correction);
    resolvedBySchool(work, await recipientsById(work.db, [person.userId]), {}, { alertId });
  }
}
