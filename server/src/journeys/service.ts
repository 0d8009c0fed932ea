import { commonProblems, type BodyOf } from '@school-safety/core/common';
import { decodeRoute, fixOf, type Ping } from '@school-safety/core/geo';
import {
  afterConfirming,
  afterFix,
  isValidArrival,
  journeyProblems,
  nextCheckAt,
  startProgress,
  type journeysApi,
} from '@school-safety/core/journeys';
import { RECIPIENT_COLUMNS } from '../accounts/queries';
import { nameInText } from '../alerts/notices';
import { contactsInForce } from '../contacts/queries';
import { addPing } from '../locations/pings';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import type { Caller } from '../platform/http/route';
import { anyOf, notFound, onViolation, takeTurns } from '../platform/sql';
import { transact, type Work } from '../platform/work';
import { endJourney, keepDeadline, type UnderWay } from './deadlines';
import { arrived, shared } from './notices';

const contactsOf = (db: Db, userId: string) =>
  contactsInForce(db)
    .innerJoin('users', 'users.id', 'trustedContacts.contactUserId')
    .select(RECIPIENT_COLUMNS)
    .where('trustedContacts.userId', '=', userId);

/** Resolves to the journey's id. */
export function startJourney(
  ctx: Context,
  caller: Caller,
  { clientId, routePolyline, sharedWith, ...body }: BodyOf<typeof journeysApi.start>,
): Promise<string> {
  const { userId } = caller;
  return transact(ctx, async work => {
    const { db, now } = work;
    takeTurns(work, `journeys ${userId}`);
    const retried = await db
      .selectFrom('journeys')
      .select('id')
      .where('userId', '=', userId)
      .where('clientId', '=', clientId ?? null)
      .executeTakeFirst();
    if (retried) {
      return retried.id;
    }
    const expectedArrival = new Date(body.expectedArrival);
    if (!isValidArrival(expectedArrival, now)) {
      throw journeyProblems.arrival_out_of_range();
    }
    const [start] = decodeRoute(routePolyline);
    if (!start) {
      throw commonProblems.invalid_request();
    }
    const progress = startProgress(start, now);
    const { id } = await db
      .insertInto('journeys')
      .values({
        userId,
        clientId,
        state: 'active',
        routePolyline,
        expectedArrival,
        progress: JSON.stringify(progress),
        dueAt: nextCheckAt(progress, expectedArrival),
        createdAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch(onViolation({ journeys_one_under_way: journeyProblems.journey_under_way }));
    const watchers = await contactsOf(db, userId)
      .where('trustedContacts.id', '=', anyOf(sharedWith))
      .execute();
    if (watchers.length > 0) {
      const rows = watchers.map(watcher => ({ journeyId: id, userId: watcher.userId }));
      await db.insertInto('journeyWatchers').values(rows).execute();
    }
    shared(work, watchers, { name: nameInText(caller) }, { journeyId: id });
    return id;
  });
}

/** Locks the caller's own journey. Resolves to null if it has ended. */
async function ownJourney({ db }: Work, caller: Caller, id: string): Promise<UnderWay | null> {
  const journey = await db
    .selectFrom('journeys')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', caller.userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  const { routePolyline, progress, dueAt } = journey;
  return routePolyline && progress && dueAt ? { ...journey, routePolyline, progress, dueAt } : null;
}

export function pingJourney(ctx: Context, caller: Caller, journeyId: string, ping: Ping) {
  return transact(ctx, async work => {
    const journey = await ownJourney(work, caller, journeyId);
    if (!journey) {
      throw journeyProblems.journey_closed();
    }
    const fix = fixOf(ping, work.now);
    const progress = afterFix(journey.progress, fix, decodeRoute(journey.routePolyline));
    // Moving on does not answer a check: someone else may have the phone.
    const dueAt = journey.concern ? journey.dueAt : nextCheckAt(progress, journey.expectedArrival);
    addPing(work, 'journeyId', journeyId, fix);
    await work.db
      .updateTable('journeys')
      .set({ progress: JSON.stringify(progress), dueAt })
      .where('id', '=', journeyId)
      .execute();
    await keepDeadline(work, { ...journey, progress, dueAt });
  });
}

export function confirmJourney(ctx: Context, caller: Caller, journeyId: string) {
  return transact(ctx, async work => {
    const journey = await ownJourney(work, caller, journeyId);
    if (!journey?.concern) {
      return;
    }
    const next = afterConfirming(journey.progress, journey.expectedArrival, work.now);
    await work.db
      .updateTable('journeys')
      .set({
        state: 'active',
        concern: null,
        expectedArrival: next.expectedArrival,
        progress: JSON.stringify(next.progress),
        dueAt: nextCheckAt(next.progress, next.expectedArrival),
      })
      .where('id', '=', journeyId)
      .execute();
  });
}

export function finishJourney(ctx: Context, caller: Caller, journeyId: string) {
  return transact(ctx, async work => {
    if (!(await ownJourney(work, caller, journeyId))) {
      return;
    }
    await endJourney(work, journeyId, { state: 'arrived' });
    const watchers = await contactsOf(work.db, caller.userId)
      .innerJoin('journeyWatchers', 'journeyWatchers.userId', 'users.id')
      .where('journeyId', '=', journeyId)
      .execute();
    arrived(work, watchers, { name: nameInText(caller) }, { journeyId });
  });
}
