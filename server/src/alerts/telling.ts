import { isSos, type AlertKind, type RecipientRole } from '@school-safety/core/alerts';
import type { Language } from '@school-safety/core/common';
import type { Fix } from '@school-safety/core/geo';
import { sql } from 'kysely';
import { RECIPIENT_COLUMNS } from '../accounts/queries';
import { contactsInForce } from '../contacts/queries';
import type { Db } from '../platform/database';
import type { Recipient } from '../platform/push/define-notice';
import type { Work } from '../platform/work';
import { volunteersNear } from '../volunteers/queries';
import { helpWanted, nameInText, placeInText } from './notices';

export interface PersonInDanger {
  userId: string;
  name: string | null;
  phone: string | null;
}

/** What telling anyone about a personal alert needs to know of it. */
export interface Emergency {
  id: string;
  kind: AlertKind;
  person: PersonInDanger;
  schoolId: string | null;
  /** Set when the person is a student. */
  studentId: string | null;
  textsWithheld: boolean;
}

export interface Told extends Recipient {
  role: RecipientRole;
  distanceMetres?: number;
}

/** The school's admins and security as they are now, and for an SOS the family and contacts too. */
export async function circleOf(
  db: Db,
  emergency: Omit<Emergency, 'textsWithheld'>,
): Promise<Told[]> {
  const { kind, schoolId, studentId } = emergency;
  const { userId } = emergency.person;
  const staff = db
    .selectFrom('staff')
    .innerJoin('users', 'users.id', 'staff.userId')
    .select([...RECIPIENT_COLUMNS, sql<RecipientRole>`'school'`.as('role')])
    .where('staff.schoolId', '=', schoolId)
    .where('staff.role', 'in', ['admin', 'security'])
    .where('staff.userId', '!=', userId);
  const contacts = contactsInForce(db)
    .innerJoin('users', 'users.id', 'trustedContacts.contactUserId')
    .select([...RECIPIENT_COLUMNS, sql<RecipientRole>`'contact'`.as('role')])
    .where('trustedContacts.userId', '=', userId);
  const guardians = db
    .selectFrom('guardianships')
    .innerJoin('users', 'users.id', 'guardianships.userId')
    .select([...RECIPIENT_COLUMNS, sql<RecipientRole>`'guardian'`.as('role')])
    .where('guardianships.studentId', '=', studentId)
    .where('guardianships.kind', '=', 'guardian')
    .where('guardianships.status', '=', 'active');
  const people = await (
    isSos(kind) ? staff.unionAll(contacts).unionAll(guardians) : staff
  ).execute();
  // Someone with several ties is told once, under the closest.
  const closestLast = ['school', 'contact', 'guardian'].flatMap(role =>
    people.filter(one => one.role === role),
  );
  return [...new Map(closestLast.map(one => [one.userId, one])).values()];
}

export function recordTold({ db, now, send }: Work, alertId: string, people: Told[]): void {
  if (people.length === 0) {
    return;
  }
  const rows = people.map(({ userId, role, distanceMetres }) => ({ userId, role, distanceMetres }));
  send(
    db
      .insertInto('alertRecipients')
      .values(rows.map(row => ({ ...row, alertId, notifiedAt: now })))
      .onConflict(conflict => conflict.doNothing()),
  );
}

/** A recipient without a number gets the notice and no text. */
export const reachable = ({ textsWithheld }: Emergency, people: Recipient[]): Recipient[] =>
  textsWithheld ? people.map(person => ({ ...person, phone: null })) : people;

export const about = ({ id }: Emergency) => ({ alertId: id, subject: `alert ${id}` });

export const particularsOf =
  ({ person }: Emergency, fix: Fix | null, now: Date) =>
  (language: Language) => ({
    name: nameInText(person),
    phone: person.phone ?? '',
    place: placeInText(fix, now, language),
  });

/** Sends the request to the nearest volunteers outside the circle, and resolves to them. */
export async function callVolunteers(
  work: Work,
  emergency: Emergency,
  fix: Fix,
  circle: Recipient[],
): Promise<Told[]> {
  const known = [emergency.person, ...circle].map(({ userId }) => userId);
  const volunteers = await volunteersNear(work, fix, known);
  for (const volunteer of volunteers) {
    const metres = String(volunteer.distanceMetres);
    helpWanted(work, reachable(emergency, [volunteer]), { metres }, about(emergency));
  }
  return volunteers.map(volunteer => ({ ...volunteer, role: 'volunteer' }));
}
