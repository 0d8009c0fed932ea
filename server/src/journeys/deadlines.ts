import { DAY, HOUR, SECOND, after } from '@school-safety/core/common';
import { checkDue, type Progress } from '@school-safety/core/journeys';
import type { Selectable } from 'kysely';
import { RECIPIENT_COLUMNS, recipientsById } from '../accounts/queries';
import { raisePersonalAlert } from '../alerts/raise';
import { erasePings, newestFix } from '../locations/pings';
import type { Tables } from '../platform/database/tables';
import type { Sweep } from '../platform/feature';
import { transactEach, type Work } from '../platform/work';
import { checkAsked, escalated } from './notices';

const ENDED_JOURNEY_LIFE = 30 * DAY;

export type UnderWay = Selectable<Tables['journeys']> & {
  routePolyline: string;
  progress: Progress;
  dueAt: Date;
};

export async function endJourney(
  { db }: Work,
  journeyId: string,
  outcome: { state: 'arrived' } | { state: 'escalated'; alertId: string },
): Promise<void> {
  await db
    .updateTable('journeys')
    .set({ ...outcome, routePolyline: null, progress: null, concern: null, dueAt: null })
    .where('id', '=', journeyId)
    .execute();
  await erasePings(db, 'journeyId', journeyId);
}

async function escalate(work: Work, journeyId: string): Promise<void> {
  const { fix, ...traveller } = await work.db
    .selectFrom('journeys')
    .innerJoin('users', 'users.id', 'journeys.userId')
    .leftJoin('staff', 'staff.userId', 'users.id')
    .select([...RECIPIENT_COLUMNS, 'users.name', 'staff.schoolId as employerId'])
    .select(newestFix('journeyId', 'journeys.id').as('fix'))
    .where('journeys.id', '=', journeyId)
    .executeTakeFirstOrThrow();
  const alertId = await raisePersonalAlert(work, traveller, { kind: 'journey', fix });
  await endJourney(work, journeyId, { state: 'escalated', alertId });
  escalated(work, [traveller], {}, { alertId, journeyId });
}

/** Asks the check that is due on a locked journey, or fires the SOS if one went unanswered. */
export async function keepDeadline(work: Work, journey: UnderWay): Promise<void> {
  const { id, concern, dueAt, progress, expectedArrival } = journey;
  const check = concern
    ? { concern, confirmBy: dueAt }
    : checkDue(progress, expectedArrival, work.now);
  if (check && check.confirmBy <= work.now) {
    await escalate(work, id);
  } else if (check && !concern) {
    await work.db
      .updateTable('journeys')
      .set({ state: 'overdue', concern: check.concern, dueAt: check.confirmBy })
      .where('id', '=', id)
      .execute();
    checkAsked(work, await recipientsById(work.db, [journey.userId]), {}, { journeyId: id });
  }
}

export const journeyDeadlines: Sweep = {
  name: 'keep journey deadlines',
  everyMs: 5 * SECOND,
  async run(ctx) {
    const due = await ctx.db
      .selectFrom('journeys')
      .select('id')
      .where('dueAt', '<=', ctx.clock.now())
      .orderBy('dueAt')
      .execute();
    await transactEach(ctx, due, async (work, { id }) => {
      const journey = await work.db
        .selectFrom('journeys')
        .selectAll()
        .where('id', '=', id)
        .where('dueAt', '<=', work.now)
        .$narrowType<Pick<UnderWay, 'routePolyline' | 'progress' | 'dueAt'>>()
        .forNoKeyUpdate()
        .executeTakeFirst();
      return journey && keepDeadline(work, journey);
    });
  },
};

export const journeyExpiry: Sweep = {
  name: 'expire ended journeys',
  everyMs: 6 * HOUR,
  run: ({ db, clock }) =>
    db
      .deleteFrom('journeys')
      .where('dueAt', 'is', null)
      .where('createdAt', '<', after(clock.now(), -ENDED_JOURNEY_LIFE))
      .execute(),
};
