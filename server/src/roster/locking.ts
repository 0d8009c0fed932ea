import type { Db } from '../platform/database';

/** Holds a school's or a class's students, so that no removal or block slips in before the write. */
export async function lockRoll(db: Db, schoolId: string, classId?: string): Promise<void> {
  const roll = db.selectFrom('students').select('id').where('schoolId', '=', schoolId);
  const wanted = classId ? roll.where('classId', '=', classId) : roll;
  await wanted.orderBy('id').forNoKeyUpdate().execute();
}
