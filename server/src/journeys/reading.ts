import { decodeRoute } from '@school-safety/core/geo';
import type { Journey } from '@school-safety/core/journeys';
import { sql } from 'kysely';
import { trusts } from '../contacts/queries';
import { newestFix } from '../locations/pings';
import type { Db } from '../platform/database';
import { notFound } from '../platform/sql';

const sharedWith = sql<string[]>`array(
  select contact.id::text from journey_watchers watcher join trusted_contacts contact
    on contact.user_id = journeys.user_id and contact.contact_user_id = watcher.user_id
  where watcher.journey_id = journeys.id)`;

function journeysVisibleTo(db: Db, userId: string) {
  const own = db.selectFrom('journeys').select('id').where('userId', '=', userId);
  const watched = db
    .selectFrom('journeyWatchers')
    .select('journeyId as id')
    .where('userId', '=', userId);
  return db
    .selectFrom('journeys')
    .innerJoin('users', 'users.id', 'journeys.userId')
    .selectAll('journeys')
    .select(['users.name', sharedWith.as('sharedWith')])
    .select(newestFix('journeyId', 'journeys.id').as('location'))
    .where('journeys.id', 'in', own.unionAll(watched))
    .where(row => row.or([row('userId', '=', userId), trusts(db, 'journeys.userId', userId)]));
}

type Visible = Awaited<ReturnType<ReturnType<typeof journeysVisibleTo>['execute']>>[number];

function toJourney(row: Visible, readerId: string): Journey {
  const { id, state, routePolyline, location, concern, dueAt, alertId } = row;
  const mine = row.userId === readerId;
  const destination = routePolyline ? decodeRoute(routePolyline).at(-1) : undefined;
  return {
    id,
    state,
    mine,
    routePolyline,
    location,
    alertId,
    travellerName: row.name,
    destLat: destination?.lat ?? null,
    destLng: destination?.lng ?? null,
    expectedArrival: row.expectedArrival.toISOString(),
    check: concern && dueAt && { concern, confirmBy: dueAt.toISOString() },
    sharedWith: mine ? row.sharedWith : [],
  };
}

export async function readJourney(db: Db, userId: string, journeyId: string): Promise<Journey> {
  const query = journeysVisibleTo(db, userId).where('journeys.id', '=', journeyId);
  return toJourney(await query.executeTakeFirstOrThrow(notFound), userId);
}

export async function journeysUnderWay(db: Db, userId: string): Promise<Journey[]> {
  const rows = await journeysVisibleTo(db, userId)
    .where('dueAt', 'is not', null)
    .orderBy('journeys.createdAt', 'desc')
    .execute();
  return rows.map(row => toJourney(row, userId));
}
