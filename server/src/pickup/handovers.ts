import { dayOf, clockTimeOf, commonProblems } from '@school-safety/core/common';
import { pickupProblems } from '@school-safety/core/pickup';
import { logHandoverExits, recordGateEvents, undoHandoverExit } from '../attendance';
import { timeInText } from '../attendance/notices';
import { guardiansOf } from '../guardians/queries';
import type { Context } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import { notFound } from '../platform/sql';
import { closeUncollectedAlerts } from './alerting';
import type { Child } from './children';
import { endCodes } from './codes';
import { recordEvent, type EventDetails } from './events';
import { collected, collectedOffline, handoverUndone } from './notices';
import { expectedFrom, lockChild, move, onShift, type Gate, type StaffShift } from './sessions';

export interface Handover extends Pick<
  EventDetails,
  'method' | 'idDocument' | 'note' | 'adminId' | 'clientId'
> {
  at: Date;
  gate: Gate;
  guardianshipId: string;
  collectorName: string;
  relation: string;
}

export const subjectOf = (handoverId: string): string => `handover:${handoverId}`;

/**
 * Gives a locked child in the queue to someone already checked: one handover, one exit, one
 * notice to each guardian, and the person's code is spent. Resolves to the handover's id.
 */
export async function handOver(
  shift: StaffShift,
  child: Child,
  handover: Handover,
): Promise<string> {
  const { db, now, schoolId, timeZone } = shift;
  const { gate, ...details } = handover;
  const { at, guardianshipId, collectorName, relation, method } = details;
  const { studentId, round } = child;
  if (child.state === 'released') {
    move(shift, [child], 'verify', { verifiedAt: at });
  }
  const gateId = gate.id;
  const event = { ...details, kind: 'handed_over', studentId, round, gateId } as const;
  const handoverId = await recordEvent(shift, event);
  move(shift, [child], 'approve', { handoverId, handedOverAt: at });
  await endCodes(shift, [guardianshipId], 'used');
  await logHandoverExits(shift, shift.caller, [{ studentId, handoverId, at, gateId }]);
  await closeUncollectedAlerts(shift, [{ studentId, at }]);

  const time = timeInText(at, now, timeZone);
  (method === 'offline' ? collectedOffline : collected)(
    shift,
    await guardiansOf(db, [studentId], dayOf(now, timeZone)),
    { child: child.name, person: collectorName, relation, time, gate: gate.name },
    { schoolId, studentId, subject: subjectOf(handoverId) },
  );
  return handoverId;
}

/** The client id of the plain exit that an incident logs in place of a handover's. */
export const exitIdOf = (incidentId: string): string => `incident:${incidentId}`;

export const undoHandover = (ctx: Context, caller: StaffCaller, handoverId: string, note: string) =>
  onShift(ctx, caller, async shift => {
    const { db, now, schoolId, day, timeZone } = shift;
    const named = db
      .selectFrom('pickupEvents')
      .selectAll()
      .where('id', '=', handoverId)
      .where('schoolId', '=', schoolId)
      .where('kind', 'in', ['handed_over', 'incident'])
      .$narrowType<{ gateId: string }>();
    const { studentId } = await named.executeTakeFirstOrThrow(notFound);
    const child = await lockChild(shift, studentId);
    const { kind, at, gateId, collectorName, relation, undoneAt } =
      await named.executeTakeFirstOrThrow();
    // Undoing an incident puts in the queue a child who may never have been released.
    if (kind === 'incident' && caller.staff.role !== 'admin') {
      throw commonProblems.forbidden();
    }
    if (undoneAt) {
      return;
    }
    if (child.handoverId !== handoverId) {
      throw pickupProblems.undo_too_late();
    }
    const wait = child.goesHome === 'guardian' ? await expectedFrom(shift, now) : {};
    move(shift, [child], 'undo', { releasedAt: child.releasedAt ?? now, ...wait });
    await db
      .updateTable('pickupEvents')
      .set({ undoneAt: now })
      .where('id', '=', handoverId)
      .execute();
    await recordEvent(shift, { kind: 'undone', studentId, collectorName, relation, note });

    if (kind === 'handed_over') {
      await undoHandoverExit(shift, caller, { studentId, day, handoverId });
    } else {
      const undo = { clientId: `undo:${handoverId}`, undoes: exitIdOf(handoverId) };
      await recordGateEvents(shift, caller, [
        { ...undo, type: 'undo', studentId, gateId, at: now.toISOString() },
      ]);
    }
    handoverUndone(
      shift,
      await guardiansOf(db, [studentId], day),
      { child: child.name, time: clockTimeOf(at, timeZone) },
      { schoolId, studentId, corrects: subjectOf(handoverId) },
    );
  });
