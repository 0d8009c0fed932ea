import { after, type BodyOf } from '@school-safety/core/common';
import {
  CHECK_LIFETIME,
  barOf,
  isCollected,
  isInQueue,
  pickupProblems,
  type HandedOver,
  type Refusal,
  type pickupApi,
} from '@school-safety/core/pickup';
import type { Selectable } from 'kysely';
import type { Context } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import { anyOf, notFound } from '../platform/sql';
import { idsOf, summaryOf, type Child } from './children';
import { endCodes } from './codes';
import { handOver } from './handovers';
import { collectorOf, peopleIn } from './people';
import { refuse, type Attempt, type Denial } from './refusals';
import { gateIn, lockChildren, move, notInQueue, onShift, type Shift } from './sessions';
import type { CheckEntry, PickupTables } from './tables';

type Check = Selectable<PickupTables['pickupChecks']>;
type Approval = BodyOf<typeof pickupApi.approve>;
type Candidate = CheckEntry & { child: Child };

/** Locks the caller's own check and its children. Every decision takes the children's locks. */
async function lockCheck(shift: Shift, checkId: string) {
  const own = shift.db
    .selectFrom('pickupChecks')
    .selectAll()
    .where('id', '=', checkId)
    .where('schoolId', '=', shift.schoolId)
    .where('staffId', '=', shift.staffId);
  const { entries } = await own.executeTakeFirstOrThrow(notFound);
  const children = await lockChildren(shift, idsOf(entries));
  const check = await own.executeTakeFirstOrThrow(notFound);
  const candidates = children.flatMap(child =>
    entries
      .filter(entry => entry.studentId === child.studentId)
      .map(entry => ({ ...entry, child })),
  );
  const gate = await gateIn(shift.db, shift.schoolId, check.gateId);
  const attempt: Attempt = { person: check, gate, method: check.method };
  return { check, candidates, attempt };
}

/** Closes a check, and returns to the queue whoever it had verified and did not settle. */
async function close<Outcome extends HandedOver | Refusal | undefined>(
  shift: Shift,
  check: Check,
  candidates: Candidate[],
  outcome: Outcome,
): Promise<Outcome> {
  const unsettled = candidates
    .map(({ child }) => child)
    .filter(child => child.state === 'verified' && child.checkId === check.id);
  move(shift, unsettled, 'lapse');
  await shift.db
    .updateTable('pickupChecks')
    .set({ closedAt: shift.now, outcome: JSON.stringify(outcome) })
    .where('id', '=', check.id)
    .execute();
  return outcome;
}

function requireGrounds(caller: StaffCaller, check: Check, approval: Approval): void {
  if (check.method === 'list' && caller.staff.role !== 'admin') {
    throw pickupProblems.override_needs_admin();
  }
  if (check.method === 'list' && !approval.overrideReason) {
    throw pickupProblems.override_needs_reason();
  }
  if (check.photoId === null && !approval.idDocument) {
    throw pickupProblems.id_check_needed();
  }
}

/** Those whom the person has lost the right to since the scan. */
async function denialsNow(shift: Shift, candidates: Candidate[]): Promise<Denial[]> {
  const people = await peopleIn(shift.db, shift.schoolId)
    .where('guardianships.id', '=', anyOf(candidates.map(entry => entry.guardianshipId)))
    .execute();
  return candidates.flatMap(({ child, guardianshipId }) => {
    const person = people.find(({ id }) => id === guardianshipId);
    const reason = person ? barOf(person, shift.day) : 'removed';
    return reason ? { child, guardianshipId, reason } : [];
  });
}

/** Another guard may have used or refused the same code since the scan. */
async function requireUnspent({ db }: Shift, { codeId }: Check): Promise<void> {
  const code = await db
    .selectFrom('pickupCodes')
    .select('endedBy')
    .where('id', '=', codeId)
    .executeTakeFirst();
  if (code?.endedBy === 'used') {
    throw pickupProblems.pickup_code_used();
  }
  if (code?.endedBy === 'refused') {
    throw pickupProblems.pickup_code_refused();
  }
}

const isRetry = ({ children }: HandedOver, studentIds: Set<string>) =>
  children.length === studentIds.size && children.every(child => studentIds.has(child.studentId));

export const approve = (ctx: Context, caller: StaffCaller, checkId: string, approval: Approval) =>
  onShift(ctx, caller, async (shift): Promise<HandedOver | Refusal> => {
    const { check, candidates, attempt } = await lockCheck(shift, checkId);
    const ticked = new Set(approval.studentIds);
    if (check.outcome && (check.outcome.outcome === 'rejected' || isRetry(check.outcome, ticked))) {
      return check.outcome;
    }
    const isFresh = check.day === shift.day && shift.now < after(check.createdAt, CHECK_LIFETIME);
    if (check.closedAt || !isFresh) {
      throw pickupProblems.check_closed();
    }
    const taken = candidates.filter(({ studentId }) => ticked.has(studentId));
    if (taken.length < ticked.size) {
      throw notFound();
    }
    requireGrounds(caller, check, approval);

    const denials = await denialsNow(shift, taken);
    if (denials.length > 0) {
      return close(shift, check, candidates, await refuse(shift, attempt, denials));
    }
    for (const { child, round } of taken) {
      if (!isInQueue(child.state)) {
        throw notInQueue(child);
      }
      if (child.round !== round) {
        throw pickupProblems.check_closed();
      }
    }
    await requireUnspent(shift, check);

    const children: HandedOver['children'] = [];
    for (const { child, guardianshipId, relation } of taken) {
      const handoverId = await handOver(shift, child, {
        at: shift.now,
        gate: attempt.gate,
        guardianshipId,
        collectorName: check.name,
        relation,
        method: check.method,
        idDocument: approval.idDocument,
        note: check.method === 'list' ? approval.overrideReason : undefined,
      });
      children.push({ ...summaryOf(child), handoverId });
    }
    const at = shift.now.toISOString();
    const collector = collectorOf(check);
    return close(shift, check, candidates, { outcome: 'handed_over', at, collector, children });
  });

export const reject = (
  ctx: Context,
  caller: StaffCaller,
  checkId: string,
  { reason, note }: BodyOf<typeof pickupApi.reject>,
) =>
  onShift(ctx, caller, async (shift): Promise<Refusal> => {
    const { check, candidates, attempt } = await lockCheck(shift, checkId);
    if (check.outcome?.outcome === 'rejected') {
      return check.outcome;
    }
    if (check.closedAt || check.day !== shift.day) {
      throw pickupProblems.check_closed();
    }
    // If all were collected meanwhile, the family needs to hear of this person all the more.
    const atSchool = candidates.filter(({ child }) => !isCollected(child.state));
    const denied = atSchool.length > 0 ? atSchool : candidates;
    const denials = denied.map(entry => ({ ...entry, reason }));
    const refusal = await refuse(shift, { ...attempt, note }, denials);
    // Whoever was turned away still holds these codes, and could try another gate.
    const held = candidates.map(entry => entry.guardianshipId);
    await endCodes(shift, held, 'refused');
    return close(shift, check, candidates, refusal);
  });

export const dropCheck = (ctx: Context, caller: StaffCaller, checkId: string) =>
  onShift(ctx, caller, async shift => {
    const { check, candidates } = await lockCheck(shift, checkId);
    if (!check.closedAt) {
      await close(shift, check, candidates, undefined);
    }
  });
