import { randomUUID } from 'node:crypto';
import { dayOf } from '@school-safety/core/common';
import {
  barOf,
  codeStanding,
  holdOf,
  isInQueue,
  pickupProblems,
  type Bar,
  type PickupCheck,
  type Proof,
  type Refusal,
} from '@school-safety/core/pickup';
import { readerOf, type Context } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import { notFound } from '../platform/sql';
import { idsOf, summaryOf, type Child } from './children';
import { identify, type Claim } from './identify';
import { collectorOf, likenessOf, peopleIn, type Person } from './people';
import { refuse, report, type Attempt, type Denial } from './refusals';
import { gateIn, lockChildren, move, onShift, type Shift } from './sessions';
import type { CheckEntry } from './tables';

/** A person's place on one child's list. */
interface Tie {
  child: Child;
  person: Person;
  bar: Bar | null;
}

const DEAD_CODES = {
  expired: pickupProblems.pickup_code_expired,
  used: pickupProblems.pickup_code_used,
  refused: pickupProblems.pickup_code_refused,
};

/**
 * The claim's code, and one tie for each child on the roll: the one that the claim names, or else
 * the latest. Both are read after the children are locked.
 */
async function lockClaim(shift: Shift, { userId, guardianshipId, codeId }: Claim) {
  const { db, schoolId, day } = shift;
  const claimed = peopleIn(db, schoolId).where(row =>
    row('guardianships.id', '=', guardianshipId).or('guardianships.userId', '=', userId),
  );
  const [children, people, code] = await Promise.all([
    lockChildren(shift, idsOf(await claimed.execute())),
    claimed.execute(),
    codeId === null
      ? undefined
      : db.selectFrom('pickupCodes').selectAll().where('id', '=', codeId).executeTakeFirstOrThrow(),
  ]);
  const ties = children.flatMap((child): Tie[] => {
    const own = people.filter(person => person.studentId === child.studentId);
    const person = own.find(({ id }) => id === guardianshipId) ?? own.at(-1);
    return person ? [{ child, person, bar: barOf(person, day) }] : [];
  });
  return { ties, code };
}

const denialsOf = (ties: Tie[]): Denial[] =>
  ties.flatMap(({ child, person, bar }) =>
    bar ? { child, guardianshipId: person.id, reason: bar } : [],
  );

/** A face names no child, so the guard sees the best photo: one that the school took, if any. */
function bestKnown(ties: Tie[]): Tie | undefined {
  const rank = ({ person, bar }: Tie) =>
    (bar ? 0 : 4) + (person.photoId ? 2 : 0) + (person.kind === 'guardian' ? 1 : 0);
  return ties.toSorted((one, other) => rank(other) - rank(one))[0];
}

function openCheck(
  shift: Shift,
  caller: StaffCaller,
  { person, gate, method }: Attempt & { method: Proof['method'] },
  claim: Claim,
  ties: Tie[],
): PickupCheck {
  const { db, send, now, schoolId, day } = shift;
  const allowed = ties.filter(tie => !tie.bar);
  const entries: CheckEntry[] = allowed.map(({ child, person: { id, relation } }) => ({
    studentId: child.studentId,
    guardianshipId: id,
    relation: id === claim.guardianshipId ? person.relation : relation,
    round: isInQueue(child.state) ? child.round : null,
  }));
  const checkId = randomUUID();
  send(
    db.insertInto('pickupChecks').values({
      id: checkId,
      schoolId,
      day,
      gateId: gate.id,
      staffId: caller.userId,
      method,
      codeId: claim.codeId,
      entries: JSON.stringify(entries),
      createdAt: now,
      ...likenessOf(person),
    }),
  );
  if (method !== 'list') {
    const released = allowed.map(tie => tie.child).filter(child => child.state === 'released');
    move(shift, released, 'verify', { checkId, verifiedAt: now });
  }
  return {
    outcome: 'match',
    checkId,
    method,
    collector: collectorOf(person),
    score: claim.score,
    needsIdCheck: person.photoId === null,
    afterRefusal: allowed.some(({ child }) => child.rejectedAt !== null),
    children: ties
      .filter(({ bar }) => bar === null || bar === 'blocked')
      .map(({ child, bar }) => ({
        ...summaryOf(child),
        relation: entries.find(entry => entry.studentId === child.studentId)?.relation ?? '',
        hold: bar ? 'stop' : holdOf(child),
      })),
  };
}

/** Finds who is at the gate and whom they may take. Only the guard's approval hands over. */
export async function verify(
  ctx: Context,
  caller: StaffCaller,
  gateId: string,
  proof: Proof,
): Promise<PickupCheck | Refusal> {
  const reader = readerOf(ctx);
  const claim = await identify(reader, caller, dayOf(reader.now, caller.staff.timeZone), proof);

  return onShift(ctx, caller, async shift => {
    const [gate, { ties, code }] = await Promise.all([
      gateIn(shift.db, shift.schoolId, gateId),
      lockClaim(shift, claim),
    ]);
    const named = ties.find(tie => tie.person.id === claim.guardianshipId);
    const lead = proof.method === 'face' ? bestKnown(ties) : named;
    if (!lead) {
      const unknown = code ? pickupProblems.pickup_code_unknown : notFound;
      throw proof.method === 'face' ? pickupProblems.guardian_face_unknown() : unknown();
    }
    // A spent code alerts nobody, unless a blocked person shows it.
    const standing = code ? codeStanding(code, shift.now) : 'live';
    if (standing !== 'live' && lead.bar !== 'blocked') {
      throw DEAD_CODES[standing]();
    }
    const attempt = { person: code ?? lead.person, gate, method: proof.method };
    if (lead.bar) {
      return refuse(shift, attempt, denialsOf(named ? [named] : ties));
    }
    for (const denial of denialsOf(ties.filter(tie => tie.bar === 'blocked'))) {
      await report(shift, attempt, denial);
    }
    return openCheck(shift, caller, attempt, claim, ties);
  });
}
