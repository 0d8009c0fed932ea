import { MINUTE, after, dayOf } from '@school-safety/core/common';
import {
  isCollected,
  pickupProblems,
  stateAfter,
  type PickupMove,
} from '@school-safety/core/pickup';
import { sql, type Updateable } from 'kysely';
import { lockStudents } from '../attendance';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import type { StaffCaller } from '../platform/http/route';
import { anyId, idList, notFound } from '../platform/sql';
import { transact, type Work } from '../platform/work';
import { idsOf, schoolDay, type Child, type SchoolDay } from './children';
import type { PickupTables } from './tables';

/** A transaction on one school's day. */
export interface Shift extends Work, SchoolDay {
  /** Null when the server acts by itself. */
  staffId: string | null;
}

export const shiftOf = async (
  work: Work,
  schoolId: string,
  day: string,
  staffId: string | null,
): Promise<Shift> => ({ ...work, ...(await schoolDay(work.db, schoolId, day)), staffId });

export interface StaffShift extends Shift {
  caller: StaffCaller;
}

export const staffShiftOf = async (
  work: Work,
  caller: StaffCaller,
  at: Date,
): Promise<StaffShift> => {
  const { schoolId, timeZone } = caller.staff;
  return { ...(await shiftOf(work, schoolId, dayOf(at, timeZone), caller.userId)), caller };
};

export const onShift = <Result>(
  ctx: Context,
  caller: StaffCaller,
  job: (shift: StaffShift) => Promise<Result>,
): Promise<Result> => transact(ctx, async work => job(await staffShiftOf(work, caller, work.now)));

/**
 * Locks children and reads them afresh, leaving out the withdrawn and those of other schools.
 * Scans and changes to a child's list take the same lock, so what is read holds until the commit.
 */
export async function lockChildren(
  shift: Shift,
  studentIds: string[],
  among = shift.children,
): Promise<Child[]> {
  const [, children] = await Promise.all([
    lockStudents(shift.db, shift.schoolId, studentIds),
    among.where('students.id', '=', anyId(studentIds)).execute(),
  ]);
  const back = children.filter(child => child.storedState && child.storedState !== child.state);
  move(
    shift,
    back.map(child => Object.assign(child, { state: 'handed_over' as const })),
    'comeBack',
    { releasedAt: null, remindAt: null },
  );
  return children;
}

export async function lockChild(shift: Shift, studentId: string): Promise<Child> {
  const [child] = await lockChildren(shift, [studentId]);
  if (!child) {
    throw notFound();
  }
  return child;
}

export const notInQueue = ({ name, state }: Child) =>
  (isCollected(state) ? pickupProblems.child_collected : pickupProblems.child_not_released)({
    values: { name },
  });

type Changes = Updateable<PickupTables['pickupSessions']>;

const JOINS_QUEUE: PickupMove[] = ['release', 'requeue', 'undo'];

/** The only way that a state changes. It updates the given children too. */
export function move(
  { db, send, schoolId, day }: Shift,
  children: Child[],
  step: PickupMove,
  changes: Changes = {},
): void {
  const states = children.map(child => {
    const next = stateAfter(child.state, step);
    if (!next) {
      throw notInQueue(child);
    }
    return next;
  });
  const [state] = states;
  if (!state) {
    return;
  }
  const fresh = children.filter(child => child.storedState === null);
  if (fresh.length > 0) {
    send(
      db
        .insertInto('pickupSessions')
        .columns(['schoolId', 'day', 'studentId'])
        .expression(sql`select ${schoolId}::uuid, ${day}::date, unnest(${idList(idsOf(fresh))})`),
    );
  }
  const rounds = JOINS_QUEUE.includes(step) ? 1 : 0;
  const settled = isCollected(state) ? { chaseAt: null } : { handoverId: null, handedOverAt: null };
  const values = { ...settled, ...changes, state };
  send(
    db
      .updateTable('pickupSessions')
      .set({ ...values, round: sql`round + ${rounds}` })
      .where('day', '=', day)
      .where('studentId', '=', anyId(idsOf(children))),
  );
  for (const child of children) {
    Object.assign(child, values, { storedState: state, round: (child.round ?? 0) + rounds });
  }
}

/** The changes that start the wait after which a child counts as uncollected. */
export async function expectedFrom({ db, schoolId }: Shift, start: Date): Promise<Changes> {
  const { pickupGraceMinutes } = await db
    .selectFrom('schools')
    .select('pickupGraceMinutes')
    .where('id', '=', schoolId)
    .executeTakeFirstOrThrow();
  const remindAt = after(start, pickupGraceMinutes * MINUTE);
  return { remindAt, chaseAt: remindAt };
}

/** Closed gates count too: a phone may still be set to one, and its queue may name one. */
export const gateQuery = (db: Db, schoolId: string, gateId: string) =>
  db
    .selectFrom('gates')
    .select(['id', 'name'])
    .where('id', '=', gateId)
    .where('schoolId', '=', schoolId);

export const gateIn = (db: Db, schoolId: string, gateId: string) =>
  gateQuery(db, schoolId, gateId).executeTakeFirstOrThrow(notFound);

export type Gate = Awaited<ReturnType<typeof gateIn>>;
