import { randomUUID } from 'node:crypto';
import { clockTimeOf, instantOf } from '@school-safety/core/common';
import { NO_BATCH, isInQueue, pickupProblems } from '@school-safety/core/pickup';
import { confirmPresent, recordGateEvents } from '../attendance';
import { audit } from '../audit/record';
import { activeOn, guardiansOf } from '../guardians/queries';
import type { Context } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import type { SendNotice } from '../platform/push/define-notice';
import { anyOf, notFound } from '../platform/sql';
import { batchIn } from '../schools/queries';
import { BATCH_KEY, idsOf, type Child } from './children';
import { textCodes } from './codes';
import { recordEvent } from './events';
import { readyForPickup, releasedEarly, releasedToGoHome } from './notices';
import { peopleIn } from './people';
import {
  expectedFrom,
  lockChild,
  lockChildren,
  move,
  notInQueue,
  onShift,
  type Shift,
} from './sessions';

type Members = Pick<Child, 'classId'>[];

/** A batch is open once its time has come, or once an admin has released it. */
async function isOpen(shift: Shift, batchKey: string, members: Members): Promise<boolean> {
  const { db, now, schoolId, day, timeZone } = shift;
  const time = shift.releaseTimeOf(
    batchKey === NO_BATCH ? null : (await batchIn(db, schoolId, batchKey)).releaseTime,
    members,
  );
  const released = await db
    .selectFrom('batchReleases')
    .select('releasedAt')
    .where('schoolId', '=', schoolId)
    .where('day', '=', day)
    .where('batchKey', '=', batchKey)
    .executeTakeFirst();
  return released !== undefined || now >= instantOf(day, time, timeZone);
}

async function releaseIsEarly(
  shift: Shift,
  caller: StaffCaller,
  batchKey: string,
  members: Members,
) {
  const early = !(await isOpen(shift, batchKey, members));
  if (early && caller.staff.role !== 'admin') {
    throw pickupProblems.release_too_early();
  }
  return early;
}

export async function tellGuardians(
  shift: Shift,
  children: Child[],
  noticeFor: (child: Child) => SendNotice<'child' | 'time'>,
  at = shift.now,
) {
  const { db, schoolId, day, timeZone } = shift;
  const byId = new Map(children.map(child => [child.studentId, child]));
  const time = clockTimeOf(at, timeZone);
  for (const guardian of await guardiansOf(db, idsOf(children), day)) {
    const child = byId.get(guardian.studentId);
    if (child) {
      const about = { schoolId, studentId: child.studentId };
      noticeFor(child)(shift, [guardian], { child: child.name, time }, about);
    }
  }
}

/** Queues the children. A request for early pickup is granted by it, and says when to expect one. */
async function release(shift: Shift, children: Child[], early: boolean): Promise<void> {
  const { db, now, schoolId, day, timeZone } = shift;
  const requests = await db
    .updateTable('earlyPickups')
    .set({ status: 'released' })
    .where('studentId', '=', anyOf(idsOf(children)))
    .where('day', '=', day)
    .where('status', '=', 'pending')
    .returning(['studentId', 'time'])
    .execute();
  const askedFor = new Map(
    requests.map(row => [row.studentId, instantOf(day, row.time, timeZone)]),
  );
  const isFetched = (child: Child) =>
    child.goesHome === 'guardian' || askedFor.has(child.studentId);
  const fetched = children.filter(isFetched);
  const change = { releasedAt: now };

  for (const child of fetched) {
    const time = askedFor.get(child.studentId);
    if (time && time > now) {
      move(shift, [child], 'release', { ...change, ...(await expectedFrom(shift, time)) });
    }
  }
  const waiting = () => children.filter(child => child.state === 'waiting');
  const expected = await expectedFrom(shift, now);
  move(shift, waiting().filter(isFetched), 'release', { ...change, ...expected });
  move(shift, waiting(), 'release', change);

  await tellGuardians(shift, children, child => {
    if (early) {
      return releasedEarly;
    }
    return isFetched(child) ? readyForPickup : releasedToGoHome;
  });
  const withoutSmartphone = await peopleIn(db, schoolId)
    .where('studentId', '=', anyOf(idsOf(fetched)))
    .where('needsSms', '=', true)
    .where(activeOn(day))
    .execute();
  await textCodes(shift, fetched, withoutSmartphone);
}

export const releaseBatch = (ctx: Context, caller: StaffCaller, batchKey: string) =>
  onShift(ctx, caller, async shift => {
    const { db, now, schoolId, day, roll } = shift;
    const members = await roll
      .select(['students.id as studentId', 'students.classId'])
      .where(BATCH_KEY, '=', batchKey)
      .execute();
    const early = await releaseIsEarly(shift, caller, batchKey, members);
    const locked = await lockChildren(shift, idsOf(members));
    const waiting = locked.filter(child => child.state === 'waiting' && !child.out);
    const here = waiting.filter(child => !child.away);
    await release(shift, here, early);
    await db
      .insertInto('batchReleases')
      .values({ schoolId, day, batchKey, releasedAt: now })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    if (early) {
      const details = { batchId: batchKey, count: here.length };
      const action = 'pickup.released_early';
      await audit(shift, { schoolId, actorId: caller.userId, action, details });
    }
    return { released: here.length, absent: waiting.length - here.length };
  });

export const releaseChild = (
  ctx: Context,
  caller: StaffCaller,
  studentId: string,
  confirmHere: boolean,
) =>
  onShift(ctx, caller, async shift => {
    const child = await lockChild(shift, studentId);
    if (isInQueue(child.state)) {
      return;
    }
    if (child.state !== 'waiting') {
      throw notInQueue(child);
    }
    const early = await releaseIsEarly(shift, caller, child.batchKey, [child]);
    if (child.away) {
      if (!confirmHere) {
        throw pickupProblems.child_absent({ values: { name: child.name } });
      }
      await confirmPresent(shift, caller, [studentId]);
    }
    await release(shift, [child], early);
    if (early) {
      await recordEvent(shift, { kind: 'released_early', studentId });
    }
  });

export const requeue = (ctx: Context, caller: StaffCaller, studentId: string) =>
  onShift(ctx, caller, async shift => {
    const child = await lockChild(shift, studentId);
    if (!isInQueue(child.state)) {
      move(shift, [child], 'requeue');
      await recordEvent(shift, { kind: 'requeued', studentId });
    }
  });

/** Their exits are ordinary gate events, so the gate's undo and a later entry just work. */
export const checkOut = (ctx: Context, caller: StaffCaller, gateId: string, studentIds: string[]) =>
  onShift(ctx, caller, async shift => {
    const children = await lockChildren(shift, studentIds);
    if (children.length < new Set(studentIds).size) {
      throw notFound();
    }
    const leaving = children.filter(child => !child.out);
    for (const child of leaving) {
      if (child.goesHome === 'guardian') {
        throw pickupProblems.child_needs_guardian({ values: { name: child.name } });
      }
      if (!isInQueue(child.state)) {
        throw notInQueue(child);
      }
    }
    const results = await recordGateEvents(
      shift,
      caller,
      leaving.map(({ studentId }) => ({
        clientId: randomUUID(),
        studentId,
        gateId,
        at: shift.now.toISOString(),
        type: 'exit',
        source: 'manual',
        confirmed: true,
      })),
    );
    if (results.some(result => result.outcome === 'rejected')) {
      throw notFound();
    }
  });
