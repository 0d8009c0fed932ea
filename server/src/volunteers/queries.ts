import { after } from '@school-safety/core/common';
import { boundsAround, type Point } from '@school-safety/core/geo';
import {
  VOLUNTEER_RANGE_METRES,
  VOLUNTEER_SEEN_WITHIN,
  nearestVolunteers,
} from '@school-safety/core/volunteers';
import { RECIPIENT_COLUMNS } from '../accounts/queries';
import { within } from '../locations/area';
import type { Reader } from '../platform/context';

/** The table's constraints give a position only to a volunteer who is verified and on duty. */
export async function volunteersNear({ db, now }: Reader, place: Point, exceptIds: string[]) {
  const candidates = await db
    .selectFrom('volunteers')
    .innerJoin('users', 'users.id', 'volunteers.userId')
    .select([...RECIPIENT_COLUMNS, 'lat', 'lng'])
    .where(within(boundsAround([place], VOLUNTEER_RANGE_METRES)))
    .where('lastSeen', '>=', after(now, -VOLUNTEER_SEEN_WITHIN))
    .$narrowType<Point>()
    .execute();
  return nearestVolunteers(
    place,
    candidates.filter(({ userId }) => !exceptIds.includes(userId)),
  );
}
