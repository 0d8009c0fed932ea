import { DAY, MINUTE, after, dayOf } from '@school-safety/core/common';
import { refileDays } from '../attendance/enrolment-changes';
import type { Sweep } from '../platform/feature';
import { transact, type Work } from '../platform/work';

export async function applyMove({ db }: Work, studentId: string, classId: string, on: string) {
  await db
    .updateTable('students')
    .set({ classId, nextClassId: null, nextClassOn: null })
    .where('id', '=', studentId)
    .execute();
  await refileDays(db, [studentId], on);
}

export const plannedMoves: Sweep = {
  name: 'apply planned class moves',
  everyMs: 5 * MINUTE,
  run: ctx =>
    transact(ctx, async work => {
      const planned = await work.db
        .selectFrom('students')
        .innerJoin('schools', 'schools.id', 'students.schoolId')
        .select(['students.id', 'nextClassId', 'nextClassOn', 'timeZone'])
        // No zone is more than a day ahead of UTC.
        .where('nextClassOn', '<=', dayOf(after(work.now, DAY), 'UTC'))
        .forNoKeyUpdate('students')
        .skipLocked()
        .$narrowType<{ nextClassId: string; nextClassOn: string }>()
        .execute();
      for (const { id, nextClassId, nextClassOn, timeZone } of planned) {
        if (nextClassOn <= dayOf(work.now, timeZone)) {
          await applyMove(work, id, nextClassId, nextClassOn);
        }
      }
    }),
};
