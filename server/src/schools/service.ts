import { DAY, after, type BodyOf } from '@school-safety/core/common';
import { schoolProblems, type School, type schoolsApi } from '@school-safety/core/schools';
import { followNewHours } from '../attendance/school-days';
import { audit } from '../audit/record';
import type { Context, Reader } from '../platform/context';
import type { Db } from '../platform/database';
import type { Caller, StaffCaller } from '../platform/http/route';
import { randomInviteCode, tidyInviteCode } from '../platform/random-codes';
import { onViolation } from '../platform/sql';
import { transact } from '../platform/work';
import { readSchool } from './queries';

const SCHOOL_CODE_LIFE = 7 * DAY;

const hashOf = ({ keys }: Reader, code: string) => keys.digest('school code', tidyInviteCode(code));

/** Makes a single-use code with which someone can create a school. */
export async function createSchoolCode(reader: Reader): Promise<string> {
  const code = randomInviteCode();
  await reader.db
    .insertInto('schoolCodes')
    .values({ codeHash: hashOf(reader, code), expiresAt: after(reader.now, SCHOOL_CODE_LIFE) })
    .execute();
  return code;
}

export const hasAnySchool = async (db: Db): Promise<boolean> =>
  (await db.selectFrom('schools').select('id').limit(1).execute()).length > 0;

export const createSchool = (
  ctx: Context,
  { userId }: Caller,
  { code, gateCount, ...settings }: BodyOf<typeof schoolsApi.create>,
): Promise<School> =>
  transact(ctx, async work => {
    const { db, now } = work;
    await db
      .deleteFrom('schoolCodes')
      .where('codeHash', '=', hashOf(work, code))
      .where('expiresAt', '>', now)
      .returning('codeHash')
      .executeTakeFirstOrThrow(() => schoolProblems.invite_invalid());
    const { id: schoolId } = await db
      .insertInto('schools')
      .values({ ...settings, createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await db
      .insertInto('staff')
      .values({ userId, schoolId, role: 'admin' })
      .execute()
      .catch(onViolation({ staff_pkey: schoolProblems.already_staff }));
    const gates = Array.from({ length: gateCount }, (_, index) => ({
      schoolId,
      name: `Gate ${index + 1}`,
    }));
    await db.insertInto('gates').values(gates).execute();
    await audit(work, { schoolId, actorId: userId, action: 'school.created' });
    return readSchool(work, schoolId);
  });

export const updateSchool = (
  ctx: Context,
  { userId, staff: { schoolId } }: StaffCaller,
  settings: BodyOf<typeof schoolsApi.update>,
): Promise<School> =>
  transact(ctx, async work => {
    await work.db.updateTable('schools').set(settings).where('id', '=', schoolId).execute();
    await followNewHours(work, schoolId, settings);
    await audit(work, { schoolId, actorId: userId, action: 'school.changed' });
    return readSchool(work, schoolId);
  });
