import { MINUTE } from '@school-safety/core/common';
import type { Fix } from '@school-safety/core/geo';
import { sql } from 'kysely';
import type { Db } from '../platform/database';
import type { RouteOptions } from '../platform/http/route';
import type { Work } from '../platform/work';

type Trail = 'alertId' | 'journeyId';

/** Twenty times the rate at which the app pings. */
export const PING_ROUTE: RouteOptions = { limit: { count: 120, windowMs: MINUTE } };

/** Only the newest fix is ever read, so no other is kept. The alert or journey must be locked. */
export function addPing({ db, send }: Work, trail: Trail, id: string, fix: Fix): void {
  send(db.insertInto('locationPings').values({ ...fix, at: new Date(fix.at), [trail]: id }));
  const newest = db
    .selectFrom('locationPings')
    .select('position')
    .where(trail, '=', id)
    .orderBy('at', 'desc')
    .orderBy('position', 'desc')
    .limit(1);
  send(db.deleteFrom('locationPings').where(trail, '=', id).where('position', '<>', newest));
}

export async function erasePings(db: Db, trail: Trail, id: string): Promise<void> {
  await db.deleteFrom('locationPings').where(trail, '=', id).execute();
}

/** A column: the fix measured last, whatever the order in which the pings arrived. */
export const newestFix = (trail: Trail, idColumn: string) => sql<Fix | null>`(
  select json_build_object('lat', lat, 'lng', lng, 'accuracy', accuracy, 'at', ${isoOf('at')})
  from location_pings where ${sql.ref(trail)} = ${sql.ref(idColumn)}
  order by at desc, position desc limit 1)`;

/** An instant inside JSON, which PostgreSQL would otherwise write in its session's zone. */
export const isoOf = (column: string) =>
  sql<string>`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
