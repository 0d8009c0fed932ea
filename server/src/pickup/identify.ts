import { pickupProblems, type Proof } from '@school-safety/core/pickup';
import { findGuardianByFace } from '../faces/guardian-faces';
import type { Reader } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import { countUses, enforceLimit } from '../platform/rate-limit';
import { notFound } from '../platform/sql';
import { hashOf } from './codes';
import { WRONG_DIGITS } from './limits';
import { peopleIn } from './people';

/** Who a proof points to. What they may do is decided later, under the children's locks. */
export interface Claim {
  /** Their other children are offered too. Null for the list, which proves nothing. */
  userId: string | null;
  /** The place on a list that a code or a tap names. */
  guardianshipId: string | null;
  codeId: string | null;
  score: number | null;
}

const codesIn = ({ db }: Reader, schoolId: string) =>
  db
    .selectFrom('pickupCodes')
    .innerJoin('guardianships', 'guardianships.id', 'pickupCodes.guardianshipId')
    .select(['pickupCodes.id as codeId', 'guardianshipId', 'userId'])
    .where('pickupCodes.schoolId', '=', schoolId);

/** Each try is counted first and refunded if right, so parallel guesses cannot pass the limit. */
async function byDigits(reader: Reader, caller: StaffCaller, day: string, digits: string) {
  await enforceLimit(reader, WRONG_DIGITS, caller.userId, pickupProblems.too_many_guesses);
  const code = await codesIn(reader, caller.staff.schoolId)
    .where('day', '=', day)
    .where('digitsHash', '=', hashOf(reader.keys, digits))
    .executeTakeFirstOrThrow(() => pickupProblems.pickup_code_unknown());
  await countUses(reader, WRONG_DIGITS, caller.userId, -1);
  return code;
}

/** Call it outside a transaction, which would roll the count of a wrong guess back. */
export async function identify(
  reader: Reader,
  caller: StaffCaller,
  day: string,
  proof: Proof,
): Promise<Claim> {
  const { schoolId } = caller.staff;
  const nothing = { userId: null, guardianshipId: null, codeId: null, score: null };
  switch (proof.method) {
    case 'digits':
      return { ...nothing, ...(await byDigits(reader, caller, day, proof.digits)) };
    case 'qr': {
      const code = await codesIn(reader, schoolId)
        .where('tokenHash', '=', hashOf(reader.keys, proof.token))
        .executeTakeFirstOrThrow(() => pickupProblems.pickup_code_unknown());
      return { ...nothing, ...code };
    }
    case 'face': {
      const found = await findGuardianByFace(reader, schoolId, proof);
      if (!found) {
        throw pickupProblems.guardian_face_unknown();
      }
      return { ...nothing, userId: found.userId, score: found.confidence };
    }
    case 'list': {
      const { id } = await peopleIn(reader.db, schoolId)
        .where('guardianships.id', '=', proof.guardianshipId)
        .executeTakeFirstOrThrow(notFound);
      return { ...nothing, guardianshipId: id };
    }
  }
}
