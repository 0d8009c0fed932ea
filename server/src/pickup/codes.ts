import { randomBytes, randomUUID } from 'node:crypto';
import { clockTimeOf } from '@school-safety/core/common';
import {
  CODE_LENGTH,
  barOf,
  codeExpiry,
  isCollected,
  pickupProblems,
  type CodeEnd,
  type PickupCode,
} from '@school-safety/core/pickup';
import type { Selectable } from 'kysely';
import type { Context, Reader } from '../platform/context';
import type { Caller, StaffCaller } from '../platform/http/route';
import type { Keys } from '../platform/keys';
import { randomDigits } from '../platform/random-codes';
import { enforceLimit } from '../platform/rate-limit';
import { queueTexts } from '../platform/sms/outbox';
import { anyOf, chunksOf, notFound } from '../platform/sql';
import { transact } from '../platform/work';
import { studentFor } from '../students/access';
import type { Child } from './children';
import { CODE_TEXTS, NEW_CODES } from './limits';
import { codeText } from './notices';
import { likenessOf, peopleIn, type Person } from './people';
import { lockChild, notInQueue, onShift, shiftOf, type Shift } from './sessions';
import type { PickupTables } from './tables';

export type Code = Selectable<PickupTables['pickupCodes']>;

const TOKEN_BYTES = 16;

export const hashOf = (keys: Keys, secret: string): string => keys.digest('pickup code', secret);

export function reveal(keys: Keys, code: Code, studentId: string): PickupCode {
  const { digits, token } = JSON.parse(keys.open(code.sealedSecrets, code.id).toString());
  const [issuedAt, expiresAt] = [code.issuedAt.toISOString(), code.expiresAt.toISOString()];
  return { studentId, digits, token, issuedAt, expiresAt };
}

export const liveCodes = ({ db, now }: Reader, guardianshipIds: string[]): Promise<Code[]> =>
  db
    .selectFrom('pickupCodes')
    .selectAll()
    .where('guardianshipId', '=', anyOf(guardianshipIds))
    .where('endedBy', 'is', null)
    .where('expiresAt', '>', now)
    .execute();

export async function endCodes({ db, day }: Shift, guardianshipIds: string[], endedBy: CodeEnd) {
  await db
    .updateTable('pickupCodes')
    .set({ endedBy })
    .where('guardianshipId', '=', anyOf(guardianshipIds))
    .where('day', '=', day)
    .where('endedBy', 'is', null)
    .execute();
}

function draft({ keys, now, schoolId, day, timeZone }: Shift, person: Person) {
  const id = randomUUID();
  const digits = randomDigits(CODE_LENGTH);
  const token = randomBytes(TOKEN_BYTES).toString('hex').toUpperCase();
  return {
    ...likenessOf(person),
    id,
    schoolId,
    day,
    guardianshipId: person.id,
    digitsHash: hashOf(keys, digits),
    tokenHash: hashOf(keys, token),
    sealedSecrets: keys.seal(JSON.stringify({ digits, token }), id),
    issuedAt: now,
    expiresAt: codeExpiry(now, timeZone),
  };
}

/** Each person's live code, or a new one, by guardianship id. Their children must be locked. */
async function codesFor(shift: Shift, people: Person[]): Promise<Map<string, Code>> {
  const idsIn = (list: Person[]) => list.map(person => person.id);
  const live = await liveCodes(shift, idsIn(people));
  const codes = new Map(live.map(code => [code.guardianshipId, code]));
  const lacking = () => people.filter(person => !codes.has(person.id));
  await endCodes(shift, idsIn(lacking()), 'renewed');
  // Whoever drew digits that are already taken today draws again.
  while (lacking().length > 0) {
    for (const chunk of chunksOf(lacking())) {
      const made = await shift.db
        .insertInto('pickupCodes')
        .values(chunk.map(person => draft(shift, person)))
        .onConflict(conflict => conflict.constraint('pickup_codes_digits').doNothing())
        .returningAll()
        .execute();
      made.forEach(code => codes.set(code.guardianshipId, code));
    }
  }
  return codes;
}

export async function textCodes(shift: Shift, children: Child[], people: Person[]): Promise<void> {
  const { keys, schoolId, timeZone } = shift;
  const names = new Map(children.map(child => [child.studentId, child.name]));
  const codes = await codesFor(shift, people);
  const texts = people.flatMap(({ id, studentId, phone, language }) => {
    const code = codes.get(id);
    if (!code || !phone || !language) {
      return [];
    }
    const content = codeText(language, {
      code: reveal(keys, code, studentId).digits,
      child: names.get(studentId) ?? '',
      until: clockTimeOf(code.expiresAt, timeZone),
    });
    return { ...content, phone, schoolId, studentId, lane: 'pickupCode' as const };
  });
  queueTexts(shift, texts);
}

/** The child and the person, once it is certain that the one may still collect the other today. */
async function lockCollectable(shift: Shift, guardianshipId: string | null) {
  const listed = peopleIn(shift.db, shift.schoolId).where('guardianships.id', '=', guardianshipId);
  const child = await lockChild(shift, (await listed.executeTakeFirstOrThrow(notFound)).studentId);
  const person = await listed.executeTakeFirstOrThrow();
  if (barOf(person, shift.day) || !person.phone) {
    throw pickupProblems.cannot_collect();
  }
  if (isCollected(child.state)) {
    throw notInQueue(child);
  }
  if (child.away && !child.hasSchool) {
    throw pickupProblems.no_pickup_today();
  }
  return { child, person };
}

export const issueCode = (ctx: Context, caller: Caller, studentId: string, renew: boolean) =>
  transact(ctx, async work => {
    const student = await studentFor(work, caller, studentId, ['guardian', 'collector']);
    const shift = await shiftOf(work, student.schoolId, student.today, null);
    const { person } = await lockCollectable(shift, student.guardianshipId);
    if (renew) {
      await enforceLimit(work, NEW_CODES, person.id);
      await endCodes(shift, [person.id], 'renewed');
    }
    const code = (await codesFor(shift, [person])).get(person.id);
    if (!code) {
      throw notFound();
    }
    return reveal(work.keys, code, studentId);
  });

export const resendCode = (ctx: Context, caller: StaffCaller, guardianshipId: string) =>
  onShift(ctx, caller, async shift => {
    const { child, person } = await lockCollectable(shift, guardianshipId);
    await enforceLimit(shift, CODE_TEXTS, person.id);
    await textCodes(shift, [child], [person]);
  });
