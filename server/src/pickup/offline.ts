import { MAX_EVENT_AGE } from '@school-safety/core/attendance';
import { after, clockTimeOf, dayOf } from '@school-safety/core/common';
import {
  CHECK_LIFETIME,
  barAt,
  incidentOf,
  isCollected,
  type GateList,
  type IncidentReason,
  type ListedPerson,
  type OfflineHandover,
  type OfflineResult,
} from '@school-safety/core/pickup';
import { recordGateEvents } from '../attendance';
import type { Context } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import { transact, type Work } from '../platform/work';
import { openAlert } from './alerting';
import { schoolDay, summaryOf, type Child } from './children';
import { recordEvent } from './events';
import { exitIdOf, handOver, subjectOf, type Handover } from './handovers';
import { pickupIncident } from './notices';
import { collectorOf, peopleIn } from './people';
import {
  gateIn,
  gateQuery,
  lockChildren,
  move,
  staffShiftOf,
  type Shift,
  type StaffShift,
} from './sessions';

export async function readGateList(
  { db, clock }: Context,
  { staff: { schoolId, timeZone } }: StaffCaller,
  gateId: string,
): Promise<GateList> {
  const now = clock.now();
  const day = dayOf(now, timeZone);
  await gateIn(db, schoolId, gateId);
  const children = await (await schoolDay(db, schoolId, day)).children.execute();
  const listed = await peopleIn(db, schoolId)
    .where('status', 'in', ['active', 'blocked'])
    .where(row =>
      row('validUntil', 'is', null).or('validUntil', '>=', day).or('status', '=', 'blocked'),
    )
    .execute();
  const admins = await db
    .selectFrom('staff')
    .innerJoin('users', 'users.id', 'staff.userId')
    .select(['userId', 'name'])
    .where('schoolId', '=', schoolId)
    .where('role', '=', 'admin')
    .execute();
  await db.updateTable('gates').set({ pickupListAt: now }).where('id', '=', gateId).execute();

  const people = new Map<string, ListedPerson[]>(children.map(child => [child.studentId, []]));
  for (const person of listed) {
    const { id: guardianshipId, validFrom, validUntil, status } = person;
    const terms = { guardianshipId, validFrom, validUntil, stop: status === 'blocked' };
    people.get(person.studentId)?.push({ ...collectorOf(person), ...terms });
  }
  return {
    day,
    timeZone,
    madeAt: now.toISOString(),
    admins: admins.map(({ userId, name }) => ({ userId, name: name ?? '' })),
    children: children.map(child => ({
      ...summaryOf(child),
      state: child.state,
      people: people.get(child.studentId) ?? [],
    })),
  };
}

/** The child is gone either way, so the exit is logged, but never as a handover. */
async function reportIncident(
  shift: StaffShift,
  child: Child,
  given: Handover,
  reason: IncidentReason,
) {
  const { gate, ...details } = given;
  const { at, collectorName } = details;
  const { studentId } = child;
  const gateId = gate.id;
  const id = await recordEvent(shift, { ...details, kind: 'incident', studentId, gateId, reason });
  if (!isCollected(child.state)) {
    await move(shift, [child], 'report', { handoverId: id, handedOverAt: at });
    const exit = { type: 'exit', source: 'manual', confirmed: true } as const;
    await recordGateEvents(shift, shift.caller, [
      { ...exit, clientId: exitIdOf(id), studentId, gateId, at: at.toISOString() },
    ]);
  }
  const { staff, primary, about } = await openAlert(shift, 'pickup_incident', studentId);
  const time = clockTimeOf(at, shift.timeZone);
  pickupIncident(
    shift,
    [...staff, ...primary],
    { child: child.name, person: collectorName, gate: gate.name, time },
    { ...about, subject: subjectOf(id) },
  );
}

/**
 * The outcome if this handover is already stored: from an earlier sync, or because the same
 * guard's approval of the same person did arrive, and only its answer was lost.
 */
async function storedOutcome(
  { db, staffId }: Shift,
  child: Child,
  sent: OfflineHandover,
  at: Date,
) {
  const stored = await db
    .selectFrom('pickupEvents')
    .select('kind')
    .where('studentId', '=', child.studentId)
    .where(({ or, and, eb }) =>
      or([
        eb('clientId', '=', sent.clientId),
        and([
          eb('id', '=', child.handoverId),
          eb('kind', '=', 'handed_over'),
          eb('staffId', '=', staffId),
          eb('guardianshipId', '=', sent.guardianshipId),
          eb.between('at', after(at, -CHECK_LIFETIME), after(at, CHECK_LIFETIME)),
        ]),
      ]),
    )
    .executeTakeFirst();
  return stored && (stored.kind === 'handed_over' ? 'handed_over' : 'incident');
}

async function recheck(
  work: Work,
  caller: StaffCaller,
  sent: OfflineHandover,
): Promise<OfflineResult['outcome']> {
  const { db, now } = work;
  const { clientId, studentId, guardianshipId, idDocument } = sent;
  const at = new Date(Math.min(Date.parse(sent.at), now.getTime()));
  const shift = await staffShiftOf(work, caller, at);
  const { schoolId } = shift;
  const [child] = await lockChildren(shift, [studentId], shift.withdrawnToo);
  const person = await peopleIn(db, schoolId)
    .where('guardianships.id', '=', guardianshipId)
    .where('studentId', '=', studentId)
    .executeTakeFirst();
  const gate = await gateQuery(db, schoolId, sent.gateId).executeTakeFirst();
  if (!child || !person || !gate || at < after(now, -MAX_EVENT_AGE)) {
    return 'invalid';
  }
  const stored = await storedOutcome(shift, child, sent, at);
  if (stored) {
    return stored;
  }
  const admin = await db
    .selectFrom('staff')
    .select('userId')
    .where('schoolId', '=', schoolId)
    .where('userId', '=', sent.adminId ?? null)
    .executeTakeFirst();
  const given: Handover = {
    at,
    gate,
    guardianshipId,
    collectorName: person.name,
    relation: person.relation,
    method: 'offline',
    idDocument,
    adminId: admin?.userId,
    clientId,
  };
  const bar = child.isOnRoll ? barAt(person, at, shift.day) : 'removed';
  const reason = incidentOf({ ...child, at, bar });
  await (reason ? reportIncident(shift, child, given, reason) : handOver(shift, child, given));
  return reason ? 'incident' : 'handed_over';
}

/** Each handover has a transaction of its own, so that one never holds up or undoes another. */
export async function syncOffline(ctx: Context, caller: StaffCaller, sent: OfflineHandover[]) {
  const results: OfflineResult[] = [];
  for (const handover of sent) {
    const outcome = await transact(ctx, work => recheck(work, caller, handover));
    results.push({ clientId: handover.clientId, outcome });
  }
  return { results };
}
