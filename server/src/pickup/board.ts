import { dayOf, instantOf, type QueryOf } from '@school-safety/core/common';
import {
  BOARD_STATUSES,
  NO_BATCH,
  boardStatusOf,
  type Board,
  type BoardBatch,
  type BoardChild,
  type pickupApi,
} from '@school-safety/core/pickup';
import { inClassOrder } from '@school-safety/core/roster';
import { sql } from 'kysely';
import type { Reader } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import { BATCH_KEY, IS_OUT, STATE, schoolDay, summaryOf, type SchoolDay } from './children';
import { pendingRequests } from './early';

const MAX_ATTENTION = 50;
const NEEDS_GUARDIAN = sql<boolean>`(students.goes_home = 'guardian')`;

const isUncollected = ({ isAway }: SchoolDay, now: Date) => sql<boolean>`(
  ${STATE} in ('released', 'verified', 'rejected') and not ${IS_OUT} and not ${isAway}
  and coalesce(sessions.remind_at <= ${now}, false))`;

const isUrgent = sql<boolean>`(${STATE} in ('rejected', 'incident')
  or (${IS_OUT} and ${NEEDS_GUARDIAN} and ${STATE} <> 'handed_over'))`;

/** The children counted by everything that the board tells apart, in one pass over today's rows. */
function tally({ db, now }: Reader, today: SchoolDay) {
  const groups = today.classlessRoll
    .select(['students.classId', 'students.batchId'])
    .select([STATE.as('state'), NEEDS_GUARDIAN.as('needsGuardian')])
    .select([today.isAway.as('away'), IS_OUT.as('out')])
    .select(sql<boolean>`(${isUrgent} or ${isUncollected(today, now)})`.as('needsAttention'))
    .select(sql<number>`count(*)`.as('count'))
    // By the stored columns, so that all else is worked out for each group and not each child.
    .groupBy(['students.classId', 'students.batchId', 'students.goesHome'])
    .groupBy(['sessions.state', 'sessions.remindAt'])
    .groupBy(['attendance.status', 'attendance.whereabouts', 'attendance.handedOver']);
  return db
    .selectFrom(groups.as('students'))
    .innerJoin('classes', 'classes.id', 'students.classId')
    .selectAll('students')
    .select([BATCH_KEY.as('batchKey'), 'classes.name as className'])
    .execute();
}

type Tally = Awaited<ReturnType<typeof tally>>;

async function batchesOf({ db, now }: Reader, today: SchoolDay, groups: Tally) {
  const { schoolId, day, timeZone } = today;
  const named = await db
    .selectFrom('batches')
    .select(['id', 'name', 'releaseTime'])
    .where('schoolId', '=', schoolId)
    .orderBy('name')
    .execute();
  const releases = await db
    .selectFrom('batchReleases')
    .select(['batchKey', 'releasedAt'])
    .where('schoolId', '=', schoolId)
    .where('day', '=', day)
    .execute();
  const hasUnbatched = groups.some(group => group.batchKey === NO_BATCH);
  const rest = hasUnbatched ? [{ id: NO_BATCH, name: null, releaseTime: null }] : [];
  return [...named, ...rest]
    .map((batch): BoardBatch => {
      const own = groups.filter(group => group.batchKey === batch.id);
      const releaseTime = today.releaseTimeOf(batch.releaseTime, own);
      const counts = Object.fromEntries(BOARD_STATUSES.map(status => [status, 0]));
      for (const group of own) {
        const status = boardStatusOf(group);
        counts[status] = (counts[status] ?? 0) + group.count;
      }
      const classes = new Map(own.map(group => [group.classId, group.className]));
      return {
        ...batch,
        releaseTime,
        due: now >= instantOf(day, releaseTime, timeZone),
        releasedAt:
          releases.find(row => row.batchKey === batch.id)?.releasedAt.toISOString() ?? null,
        classes: [...classes].map(([id, name]) => ({ id, name })).sort(inClassOrder),
        counts: counts as BoardBatch['counts'],
      };
    })
    .sort((one, other) => one.releaseTime.localeCompare(other.releaseTime));
}

async function rowsOf(today: SchoolDay, now: Date, chosen: SchoolDay['children']) {
  const rows = await chosen
    .leftJoin('pickupEvents as handover', 'handover.id', 'sessions.handoverId')
    .select(['handover.collectorName', 'handover.method'])
    .select(isUncollected(today, now).as('uncollected'))
    .execute();
  return rows.map((row): BoardChild => {
    const { state, goesHome, uncollected, handoverId, handedOverAt, collectorName } = row;
    const stands = state !== 'waiting' && handoverId !== null && handedOverAt !== null;
    const offline = row.method === 'offline';
    return {
      ...summaryOf(row),
      state,
      goesHome,
      uncollected,
      status: boardStatusOf({ ...row, needsGuardian: goesHome === 'guardian' }),
      handover: stands
        ? { id: handoverId, at: handedOverAt.toISOString(), collectorName, offline }
        : null,
    };
  });
}

/** Reads today's rows alone, so it takes no longer with years of history. */
export async function readBoard(
  reader: Reader,
  { staff }: StaffCaller,
  { batchId, classId }: QueryOf<typeof pickupApi.board>,
): Promise<Board> {
  const { db, now } = reader;
  const today = await schoolDay(db, staff.schoolId, dayOf(now, staff.timeZone));
  const groups = await tally(reader, today);
  const needing = groups.reduce((sum, group) => sum + (group.needsAttention ? group.count : 0), 0);
  const mostUrgent = today.children
    .where(sql<boolean>`(${isUrgent} or ${isUncollected(today, now)})`)
    .clearOrderBy()
    .orderBy(isUrgent, 'desc')
    .orderBy('students.name')
    .limit(MAX_ATTENTION);
  const opened =
    batchId &&
    classId &&
    today.children.where('students.classId', '=', classId).where(BATCH_KEY, '=', batchId);
  return {
    day: today.day,
    batches: await batchesOf(reader, today, groups),
    children: opened ? await rowsOf(today, now, opened) : [],
    attention: needing > 0 ? await rowsOf(today, now, mostUrgent) : [],
    moreAttention: Math.max(0, needing - MAX_ATTENTION),
    earlyRequests: staff.role === 'admin' ? await pendingRequests(db, today) : [],
  };
}
