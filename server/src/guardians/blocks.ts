import type { Reader } from '../platform/context';
import type { Keys } from '../platform/keys';

export const blockHashOf = (keys: Keys, phone: string): string =>
  keys.digest('custody block', phone);

const blocksOn = ({ db, keys }: Reader, phone: string) =>
  db
    .selectFrom('custodyBlocks')
    .select('studentId')
    .where('phoneHash', '=', blockHashOf(keys, phone))
    .where('liftedAt', 'is', null);

/** The children of a school from whom this number is barred. */
export const blockedStudentIds = async (
  reader: Reader,
  schoolId: string,
  phone: string,
): Promise<string[]> =>
  (await blocksOn(reader, phone).where('schoolId', '=', schoolId).execute()).map(
    block => block.studentId,
  );

export const isBlocked = async (
  reader: Reader,
  studentId: string,
  phone: string,
): Promise<boolean> =>
  (await blocksOn(reader, phone).where('studentId', '=', studentId).execute()).length > 0;
