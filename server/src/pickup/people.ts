import type { Collector } from '@school-safety/core/pickup';
import { photoUrlOf } from '../photos/service';
import type { Db } from '../platform/database';
import type { Likeness } from './tables';

/** Everyone who is, or ever was, on a list of the school. */
export const peopleIn = (db: Db, schoolId: string) =>
  db
    .selectFrom('guardianships')
    .leftJoin('users', 'users.id', 'guardianships.userId')
    .selectAll('guardianships')
    .select(['users.phone', 'users.language'])
    .where('guardianships.schoolId', '=', schoolId)
    .orderBy('guardianships.position');

export type Person = Awaited<ReturnType<ReturnType<typeof peopleIn>['executeTakeFirstOrThrow']>>;

export const likenessOf = ({ name, relation, photoId }: Likeness): Likeness => ({
  name,
  relation,
  photoId,
});

export const collectorOf = ({ name, relation, photoId }: Likeness): Collector => ({
  name,
  relation,
  photoUrl: photoUrlOf(photoId),
});
