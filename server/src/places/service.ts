import { DEFAULT_TIME_ZONE, HOUR, after, dayOf, type BodyOf } from '@school-safety/core/common';
import { boundsAround, decodeRoute, metresFromRoute, type Bounds } from '@school-safety/core/geo';
import {
  NEAR_ROUTE_METRES,
  REPORT_LIFE,
  REPORT_WINDOW,
  mayReportAgain,
  placeProblems,
  type UnsafeReport,
  type placesApi,
} from '@school-safety/core/places';
import type { Selectable } from 'kysely';
import { within } from '../locations/area';
import type { Context, Reader } from '../platform/context';
import type { Tables } from '../platform/database/tables';
import type { Sweep } from '../platform/feature';
import { takeTurns } from '../platform/sql';
import { transact } from '../platform/work';

const SHOWN = 200;
const WEIGHED_FOR_A_ROUTE = 1000;

function toReport(row: Selectable<Tables['unsafeReports']>): UnsafeReport {
  const { id, lat, lng, category, note, createdAt } = row;
  return { id, lat, lng, category, note, reportedOn: dayOf(createdAt, DEFAULT_TIME_ZONE) };
}

export function reportPlace(ctx: Context, userId: string, body: BodyOf<typeof placesApi.report>) {
  return transact(ctx, async work => {
    const { db, now } = work;
    takeTurns(work, `reports ${userId}`);
    const own = await db
      .selectFrom('unsafeReports')
      .selectAll()
      .where('userId', '=', userId)
      .where(row =>
        row('createdAt', '>', after(now, -REPORT_WINDOW)).or(
          'clientId',
          '=',
          body.clientId ?? null,
        ),
      )
      .execute();
    const retried = own.find(report => report.clientId === body.clientId);
    if (retried) {
      return toReport(retried);
    }
    if (!mayReportAgain(body, own)) {
      throw placeProblems.place_reported_enough();
    }
    const report = await db
      .insertInto('unsafeReports')
      .values({ ...body, userId, createdAt: now, expiresAt: after(now, REPORT_LIFE) })
      .returningAll()
      .executeTakeFirstOrThrow();
    return toReport(report);
  });
}

export async function reportsIn({ db, now }: Reader, area: Bounds, limit = SHOWN) {
  const rows = await db
    .selectFrom('unsafeReports')
    .selectAll()
    .where(within(area))
    .where('expiresAt', '>', now)
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map(toReport);
}

export async function reportsNearRoute(reader: Reader, routePolyline: string) {
  const route = decodeRoute(routePolyline);
  const around = await reportsIn(
    reader,
    boundsAround(route, NEAR_ROUTE_METRES),
    WEIGHED_FOR_A_ROUTE,
  );
  return around.filter(spot => metresFromRoute(spot, route) <= NEAR_ROUTE_METRES).slice(0, SHOWN);
}

export const reportExpiry: Sweep = {
  name: 'expire unsafe spots',
  everyMs: 6 * HOUR,
  run: ({ db, clock }) =>
    db.deleteFrom('unsafeReports').where('expiresAt', '<=', clock.now()).execute(),
};
