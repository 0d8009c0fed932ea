import { ERASED } from '@school-safety/core/privacy';
import { anyOf } from '../platform/sql';
import type { Work } from '../platform/work';

/** Blanks the people of one account or one child, who must be off the list already. */
export async function eraseGuardianships({ db }: Work, owner: 'userId' | 'studentId', id: string) {
  const people = await db
    .selectFrom('guardianships')
    .select(['id', 'studentId', 'name'])
    .where(owner, '=', id)
    .execute();
  const ids = anyOf(people.map(person => person.id));
  await db
    .updateTable('pickupEvents')
    .set({ collectorName: ERASED, relation: ERASED, note: null })
    .where('studentId', '=', anyOf(people.map(person => person.studentId)))
    // The undoing of a handover repeats the name without the id.
    .where(event =>
      event('guardianshipId', '=', ids).or(
        'collectorName',
        '=',
        anyOf(people.map(person => person.name)),
      ),
    )
    .execute();
  await db.deleteFrom('earlyPickups').where('guardianshipId', '=', ids).execute();
  await db.deleteFrom('pickupCodes').where('guardianshipId', '=', ids).execute();
  await db
    .updateTable('guardianships')
    .set({ name: ERASED, relation: ERASED, userId: null })
    .where('id', '=', ids)
    .execute();
}
