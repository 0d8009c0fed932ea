import { groupedBy } from '@school-safety/core/common';
import { choosePrimary } from '@school-safety/core/guardians';
import type { Db } from '../platform/database';
import { anyOf } from '../platform/sql';

/** Gives each child exactly one primary guardian, if they have any guardian at all. */
export async function settlePrimary(db: Db, studentIds: string[]): Promise<void> {
  const rows = await db
    .selectFrom('guardianships')
    .select(['id', 'studentId', 'kind', 'status', 'isPrimary', 'userId'])
    .where('studentId', '=', anyOf(studentIds))
    .orderBy('position')
    .execute();
  const lists = groupedBy(rows, row => row.studentId);
  const successors = [...lists.values()].flatMap(list => choosePrimary(list) ?? []);
  await makePrimary(
    db,
    successors.filter(guardian => !guardian.isPrimary),
  );
}

export async function makePrimary(
  db: Db,
  chosen: { id: string; studentId: string }[],
): Promise<void> {
  if (chosen.length === 0) {
    return;
  }
  const update = db.updateTable('guardianships');
  await update
    .set({ isPrimary: false })
    .where('studentId', '=', anyOf(chosen.map(guardian => guardian.studentId)))
    .where('isPrimary', '=', true)
    .execute();
  await update
    .set({ isPrimary: true })
    .where('id', '=', anyOf(chosen.map(guardian => guardian.id)))
    .execute();
}
