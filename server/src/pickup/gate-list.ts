import { hash } from 'node:crypto';
import { dayOf, type QueryOf } from '@school-safety/core/common';
import {
  packStates,
  type GateList,
  type ListedPerson,
  type pickupApi,
} from '@school-safety/core/pickup';
import type { Reader } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import { STATE, schoolDay, summaryOf } from './children';
import { collectorOf, peopleIn } from './people';
import { gateIn } from './sessions';

export async function readGateList(
  { db, now }: Reader,
  { staff: { schoolId, timeZone } }: StaffCaller,
  { gateId, version: held }: QueryOf<typeof pickupApi.gateList>,
): Promise<GateList> {
  const day = dayOf(now, timeZone);
  const gate = gateId && (await gateIn(db, schoolId, gateId));
  const today = await schoolDay(db, schoolId, day);
  const rows = await today.roll
    .select(['students.id as studentId', 'students.name', 'students.photoId'])
    .select(['students.admissionNo', 'classes.name as className', STATE.as('state')])
    .orderBy('students.name')
    .orderBy('students.id')
    .execute();
  const listed = await peopleIn(db, schoolId)
    .clearSelect()
    .select(['guardianships.id', 'guardianships.name', 'guardianships.photoId', 'relation'])
    .select(['studentId', 'status', 'validFrom', 'validUntil'])
    .where('status', 'in', ['active', 'blocked'])
    .where(row =>
      row('validUntil', 'is', null).or('validUntil', '>=', day).or('status', '=', 'blocked'),
    )
    .execute();
  const admins = await db
    .selectFrom('staff')
    .innerJoin('users', 'users.id', 'staff.userId')
    .select(['userId', 'name'])
    .where('schoolId', '=', schoolId)
    .where('role', '=', 'admin')
    .execute();

  const people = new Map<string, ListedPerson[]>(rows.map(child => [child.studentId, []]));
  for (const person of listed) {
    const { id: guardianshipId, validFrom, validUntil, status } = person;
    const terms = { guardianshipId, validFrom, validUntil, stop: status === 'blocked' };
    people.get(person.studentId)?.push({ ...collectorOf(person), ...terms });
  }
  const children = rows.map(child => ({
    ...summaryOf(child),
    admissionNo: child.admissionNo,
    people: people.get(child.studentId) ?? [],
  }));
  const version = hash('sha256', JSON.stringify(children), 'base64url');
  // An answer can be lost on the way, so a gate has the list only once it says so.
  if (gate && held === version) {
    await db.updateTable('gates').set({ pickupListAt: now }).where('id', '=', gate.id).execute();
  }
  return {
    day,
    madeAt: now.toISOString(),
    admins: admins.map(({ userId, name }) => ({ userId, name: name ?? '' })),
    version,
    children: held === version ? null : children,
    states: packStates(rows.map(child => child.state)),
  };
}
