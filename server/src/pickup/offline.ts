import { MAX_EVENT_AGE } from '@school-safety/core/attendance';
import { after, dayOf } from '@school-safety/core/common';
import {
  CHECK_LIFETIME,
  CLOCK_TOLERANCE,
  barAt,
  incidentOf,
  isCollected,
  isInQueue,
  type IncidentReason,
  type OfflineDecision,
  type OfflineHandover,
  type OfflineRefusal,
  type OfflineResult,
} from '@school-safety/core/pickup';
import { recordGateEvents } from '../attendance';
import { timeInText } from '../attendance/notices';
import type { Context } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import { transact, type Work } from '../platform/work';
import { openAlert } from './alerting';
import type { Child } from './children';
import { endCodes } from './codes';
import { recordEvent } from './events';
import { exitIdOf, handOver, subjectOf, type Handover } from './handovers';
import { pickupIncident } from './notices';
import { peopleIn } from './people';
import { report } from './refusals';
import { gateQuery, lockChildren, move, staffShiftOf, type StaffShift } from './sessions';

type Outcome = OfflineResult['outcome'];
type Scene = NonNullable<Awaited<ReturnType<typeof lockScene>>>;

/** The child, the person and the gate of a queued decision, on its own day; null if any is not ours. */
async function lockScene(work: Work, caller: StaffCaller, sent: OfflineDecision) {
  const { db, now } = work;
  const at = new Date(Math.min(Date.parse(sent.at), now.getTime()));
  const shift = await staffShiftOf(work, caller, at);
  const [child] = await lockChildren(shift, [sent.studentId], shift.withdrawnToo);
  const person = await peopleIn(db, shift.schoolId)
    .where('guardianships.id', '=', sent.guardianshipId)
    .where('studentId', '=', sent.studentId)
    .executeTakeFirst();
  const gate = await gateQuery(db, shift.schoolId, sent.gateId).executeTakeFirst();
  if (!child || !person || !gate || at < after(now, -MAX_EVENT_AGE)) {
    return null;
  }
  const bar = child.isOnRoll ? barAt(person, at, shift.day) : 'removed';
  return { shift, child, person, gate, at, bar };
}

/** Each decision has a transaction of its own, so that one never holds up or undoes another. */
const syncEach =
  <Sent extends OfflineDecision>(store: (scene: Scene, sent: Sent) => Promise<Outcome>) =>
  async (ctx: Context, caller: StaffCaller, decisions: Sent[]) => {
    const results: OfflineResult[] = [];
    for (const sent of decisions) {
      const outcome = await transact(ctx, async work => {
        const scene = await lockScene(work, caller, sent);
        const stored = await work.db
          .selectFrom('pickupEvents')
          .select('kind')
          .where('studentId', '=', sent.studentId)
          .where('clientId', '=', sent.clientId)
          .$narrowType<{ kind: Exclude<Outcome, 'invalid'> }>()
          .executeTakeFirst();
        return scene ? (stored?.kind ?? store(scene, sent)) : 'invalid';
      });
      results.push({ clientId: sent.clientId, outcome });
    }
    return { results };
  };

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
    move(shift, [child], 'report', { handoverId: id, handedOverAt: at });
    const exit = { type: 'exit', source: 'manual', confirmed: true } as const;
    await recordGateEvents(shift, shift.caller, [
      { ...exit, clientId: exitIdOf(id), studentId, gateId, at: at.toISOString() },
    ]);
  }
  const { staff, primary, about } = await openAlert(shift, 'pickup_incident', studentId);
  const time = timeInText(at, shift.now, shift.timeZone);
  pickupIncident(
    shift,
    [...staff, ...primary],
    { child: child.name, person: collectorName, gate: gate.name, time },
    { ...about, subject: subjectOf(id) },
  );
}

/** This guard's online approval of this person did arrive, and only its answer was lost. */
const approvedOnline = ({ shift, child, person, at }: Scene) =>
  shift.db
    .selectFrom('pickupEvents')
    .select('id')
    .where('id', '=', child.handoverId)
    .where('method', '<>', 'offline')
    .where('staffId', '=', shift.staffId)
    .where('guardianshipId', '=', person.id)
    .where(row => row.between('at', after(at, -CHECK_LIFETIME), after(at, CHECK_LIFETIME)))
    .executeTakeFirst();

export const syncHandovers = syncEach<OfflineHandover>(async (scene, sent) => {
  if (await approvedOnline(scene)) {
    return 'handed_over';
  }
  const { shift, child, person, gate, at, bar } = scene;
  const admin = await shift.db
    .selectFrom('staff')
    .select('userId')
    .where('schoolId', '=', shift.schoolId)
    .where('userId', '=', sent.adminId ?? null)
    .executeTakeFirst();
  const given: Handover = {
    at,
    gate,
    guardianshipId: person.id,
    collectorName: person.name,
    relation: person.relation,
    method: 'offline',
    idDocument: sent.idDocument,
    adminId: admin?.userId,
    clientId: sent.clientId,
  };
  const reason = incidentOf({ ...child, at, bar });
  if (!reason && child.state === 'rejected') {
    move(shift, [child], 'requeue');
  }
  await (reason ? reportIncident(shift, child, given, reason) : handOver(shift, child, given));
  return reason ? 'incident' : 'handed_over';
});

/** No gate knew of the hold until now, so a handover that one has already queued must stand. */
const HOLD_KNOWN_AFTER = 2 * CLOCK_TOLERANCE;

/** It holds the child like any rejection, unless they have gone home since. */
export const syncRefusals = syncEach<OfflineRefusal>(
  async ({ shift, child, person, gate, at, bar }, { clientId, reason, note }) => {
    const attempt = { person, gate, at, clientId, note, method: 'offline' } as const;
    if (isInQueue(child.state) && !child.out && shift.day === dayOf(shift.now, shift.timeZone)) {
      move(shift, [child], 'reject', { rejectedAt: after(shift.now, HOLD_KNOWN_AFTER) });
      await endCodes(shift, [person.id], 'refused');
    }
    await report(shift, attempt, { child, guardianshipId: person.id, reason: bar ?? reason });
    return 'refused';
  },
);
