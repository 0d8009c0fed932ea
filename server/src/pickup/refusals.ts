import { MINUTE } from '@school-safety/core/common';
import { isInQueue, type Refusal, type RefusalReason } from '@school-safety/core/pickup';
import { timeInText } from '../attendance/notices';
import { openAlert } from './alerting';
import { summaryOf, type Child } from './children';
import { recordEvent, type EventDetails } from './events';
import { blockedPersonCame, pickupRefused } from './notices';
import { collectorOf } from './people';
import { move, type Gate, type Shift } from './sessions';
import type { Likeness } from './tables';

/** A code held before the camera again is the same attempt. */
const SAME_ATTEMPT = 2 * MINUTE;

export interface Attempt {
  person: Likeness;
  gate: Gate;
  method: EventDetails['method'];
  note?: string;
  /** For an attempt that was queued offline. */
  at?: Date;
  clientId?: string;
}

export interface Denial {
  child: Child;
  guardianshipId: string;
  reason: RefusalReason;
}

async function isRepeat({ db }: Shift, { child, guardianshipId, reason }: Denial, at: Date) {
  const last = await db
    .selectFrom('pickupEvents')
    .select(['kind', 'guardianshipId', 'reason', 'at'])
    .where('studentId', '=', child.studentId)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  const isSame = last?.guardianshipId === guardianshipId && last.reason === reason;
  return isSame && last.kind === 'refused' && Math.abs(+last.at - +at) < SAME_ATTEMPT;
}

/** Records that someone was denied a child, and alerts the admin and the primary guardian. */
export async function report(shift: Shift, attempt: Attempt, denial: Denial): Promise<void> {
  const { person, gate, method, note, clientId, at = shift.now } = attempt;
  if (await isRepeat(shift, denial, at)) {
    return;
  }
  const { child, guardianshipId, reason } = denial;
  const { studentId } = child;
  await recordEvent(shift, {
    kind: 'refused',
    at,
    clientId,
    studentId,
    guardianshipId,
    collectorName: person.name,
    relation: person.relation,
    gateId: gate.id,
    method,
    reason,
    note: note || null,
  });
  const time = timeInText(at, shift.now, shift.timeZone);
  const values = { child: child.name, person: person.name, gate: gate.name, time };
  if (reason === 'blocked') {
    const { staff, primary, about } = await openAlert(shift, 'custody_block', studentId);
    blockedPersonCame(shift, staff, values, about);
    pickupRefused(shift, primary, values, { ...about, alertId: undefined });
  } else {
    const { staff, primary, about } = await openAlert(shift, 'pickup_reject', studentId);
    pickupRefused(shift, [...staff, ...primary], values, about);
  }
}

/** Turns someone away. Each child in the queue is held at school until staff return them to it. */
export async function refuse(shift: Shift, attempt: Attempt, denials: Denial[]): Promise<Refusal> {
  const children = denials.map(denial => denial.child);
  const queued = children.filter(child => isInQueue(child.state));
  move(shift, queued, 'reject', { rejectedAt: shift.now });
  for (const denial of denials) {
    await report(shift, attempt, denial);
  }
  const gravest = denials.find(denial => denial.reason === 'blocked') ?? denials[0];
  const reason = gravest?.reason ?? 'other';
  return {
    outcome: 'rejected',
    reason: reason === 'blocked' ? 'stop' : reason,
    collector: collectorOf(attempt.person),
    children: children.map(summaryOf),
  };
}
