import { HOUR, after, type QueryOf } from '@school-safety/core/common';
import { fixOf, type Ping } from '@school-safety/core/geo';
import {
  volunteerProblems,
  type OwnVolunteering,
  type volunteersApi,
} from '@school-safety/core/volunteers';
import { recipientsById } from '../accounts/queries';
import { audit } from '../audit/record';
import type { Context, Reader } from '../platform/context';
import type { Db } from '../platform/database';
import type { Sweep } from '../platform/feature';
import type { Caller, StaffCaller } from '../platform/http/route';
import { olderThanCursor, toPage } from '../platform/paging';
import { containing, notFound } from '../platform/sql';
import { transact } from '../platform/work';
import { staffOf } from '../schools/queries';
import * as notices from './notices';

const SCHOOLS_SHOWN = 20;
const NO_POSITION = { lat: null, lng: null, lastSeen: null };

export async function ownVolunteering(db: Db, userId: string): Promise<OwnVolunteering> {
  const own = await db
    .selectFrom('volunteers')
    .innerJoin('schools', 'schools.id', 'volunteers.schoolId')
    .select(['status', 'onDuty', 'lastSeen', 'schools.name as schoolName'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return own
    ? { ...own, lastSeen: own.lastSeen?.toISOString() ?? null }
    : { status: 'none', schoolName: null, onDuty: false, lastSeen: null };
}

export const findSchools = (db: Db, search: string) =>
  db
    .selectFrom('schools')
    .select(['id', 'name', 'city'])
    .where(row => row('name', 'ilike', containing(search)).or('city', 'ilike', containing(search)))
    .orderBy('name')
    .limit(SCHOOLS_SHOWN)
    .execute();

export function applyToSchool(ctx: Context, caller: Caller, schoolId: string) {
  return transact(ctx, async work => {
    const admins = await staffOf(work.db, schoolId, ['admin']);
    if (admins.length === 0) {
      throw notFound();
    }
    const request = { schoolId, status: 'requested' as const, requestedAt: work.now };
    await work.db
      .insertInto('volunteers')
      .values({ ...request, userId: caller.userId })
      .onConflict(conflict =>
        conflict
          .column('userId')
          .doUpdateSet({ ...request, decidedBy: null })
          .where('volunteers.status', '!=', 'verified'),
      )
      .returning('userId')
      .executeTakeFirstOrThrow(() => volunteerProblems.volunteer_already_verified());
    notices.applied(work, admins, { name: caller.name ?? caller.phone }, { schoolId });
  });
}

export async function setDuty(db: Db, userId: string, onDuty: boolean): Promise<void> {
  await db
    .updateTable('volunteers')
    .set({ onDuty, ...(!onDuty && NO_POSITION) })
    .where('userId', '=', userId)
    .where('status', '=', 'verified')
    .returning('userId')
    .executeTakeFirstOrThrow(() => volunteerProblems.volunteer_not_verified());
}

export async function pingOnDuty({ db, now }: Reader, userId: string, ping: Ping): Promise<void> {
  const { lat, lng, at } = fixOf(ping, now);
  await db
    .updateTable('volunteers')
    .set({ lat, lng, lastSeen: new Date(at) })
    .where('userId', '=', userId)
    .where('onDuty', '=', true)
    .returning('userId')
    .executeTakeFirstOrThrow(() => volunteerProblems.volunteer_off_duty());
}

export async function listVolunteers(
  db: Db,
  schoolId: string,
  { cursor, limit }: QueryOf<typeof volunteersApi.list>,
) {
  const rows = await db
    .selectFrom('volunteers')
    .innerJoin('users', 'users.id', 'volunteers.userId')
    .select(['userId', 'name', 'phone', 'status', 'requestedAt'])
    .where('schoolId', '=', schoolId)
    .where('phone', 'is not', null)
    .$narrowType<{ phone: string }>()
    .where(olderThanCursor(cursor, 'requestedAt', 'userId'))
    .orderBy('requestedAt', 'desc')
    .orderBy('userId', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    row => [row.requestedAt, row.userId],
    row => ({ ...row, requestedAt: row.requestedAt.toISOString() }),
  );
}

export function decideOn(ctx: Context, caller: StaffCaller, userId: string, isVerified: boolean) {
  const { schoolId } = caller.staff;
  const status = isVerified ? 'verified' : 'revoked';
  return transact(ctx, async work => {
    await work.db
      .updateTable('volunteers')
      .set({
        status,
        decidedBy: caller.userId,
        ...(!isVerified && { onDuty: false, ...NO_POSITION }),
      })
      .where('userId', '=', userId)
      .where('schoolId', '=', schoolId)
      .returning('userId')
      .executeTakeFirstOrThrow(notFound);
    const action = `volunteer.${status}` as const;
    await audit(work, { schoolId, actorId: caller.userId, action, details: { userId } });
    notices[status](work, await recipientsById(work.db, [userId]), {}, { schoolId });
  });
}

export const positionExpiry: Sweep = {
  name: 'erase the positions of silent volunteers',
  everyMs: HOUR,
  run: ({ db, clock }) =>
    db
      .updateTable('volunteers')
      .set(NO_POSITION)
      .where('lastSeen', '<', after(clock.now(), -HOUR))
      .execute(),
};
