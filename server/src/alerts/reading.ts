import {
  isPersonalAlert,
  isSos,
  type Alert,
  type AlertRecipient,
  type AlertSummary,
  type alertsApi,
} from '@school-safety/core/alerts';
import type { QueryOf } from '@school-safety/core/common';
import { sql } from 'kysely';
import { trusts } from '../contacts/queries';
import { isoOf, newestFix } from '../locations/pings';
import type { Db } from '../platform/database';
import type { Caller } from '../platform/http/route';
import { olderThanCursor, toPage } from '../platform/paging';
import { notFound } from '../platform/sql';

/** Having been told is not enough: the tie that it rested on must still hold. */
function roleOf(db: Db, { userId, staff }: Caller) {
  return sql<AlertSummary['role']>`case
    when alerts.user_id = ${userId} then 'owner'
    when alerts.school_id = ${staff?.schoolId ?? null} and (
      ${staff?.role === 'admin'}
      or (${staff?.role === 'security'} and alerts.user_id is not null)
      or (own.role = 'school' and alerts.user_id is null)) then 'school'
    when own.role = 'contact' and ${trusts(db, 'alerts.userId', userId)} then 'contact'
    when own.role = 'guardian' and exists (
      select from guardianships where student_id = alerts.student_id
        and user_id = ${userId} and status = 'active') then 'guardian'
    when own.role = 'volunteer' and own.declined_at is null and exists (
      select from volunteers where user_id = ${userId} and status = 'verified') then 'volunteer'
  end`;
}

function alertsVisibleTo(db: Db, caller: Caller) {
  const role = roleOf(db, caller);
  return db
    .selectFrom('alerts')
    .leftJoin('alertRecipients as own', join =>
      join.onRef('own.alertId', '=', 'alerts.id').on('own.userId', '=', caller.userId),
    )
    .leftJoin('users', 'users.id', 'alerts.userId')
    .leftJoin('students', 'students.id', 'alerts.studentId')
    .selectAll('alerts')
    .select(['own.ackAt', 'own.distanceMetres', 'users.phone', role.as('role')])
    .select(row => row.fn.coalesce('students.name', 'users.name').as('name'))
    .where(role, 'is not', null);
}

type Visible = Awaited<ReturnType<typeof visibleAlert>>;

export const visibleAlert = (db: Db, caller: Caller, alertId: string) =>
  alertsVisibleTo(db, caller).where('alerts.id', '=', alertId).executeTakeFirstOrThrow(notFound);

/** A volunteer knows who and where only from accepting until the alert closes. */
const isStranger = ({ role, ackAt, resolvedAt }: Visible): boolean =>
  role === 'volunteer' && (!ackAt || resolvedAt !== null);

/** Only the person in danger ends an SOS: staff would cut their family off from the location. */
export const mayResolve = ({ role, kind }: Visible): boolean =>
  role === 'owner' || (role === 'school' && !isSos(kind));

function toSummary(row: Visible): AlertSummary {
  const { id, kind, state, role, distanceMetres } = row;
  return {
    id,
    kind,
    state,
    role,
    distanceMetres,
    name: isStranger(row) ? null : row.name,
    studentId: role === 'school' || role === 'guardian' ? row.studentId : null,
    acknowledgedByMe: row.ackAt !== null,
    createdAt: row.createdAt.toISOString(),
    resolvedAt: row.resolvedAt?.toISOString() ?? null,
  };
}

export async function listAlerts(
  db: Db,
  caller: Caller,
  { show, cursor, limit }: QueryOf<typeof alertsApi.list>,
) {
  const shown = db
    .selectFrom('alerts')
    .select('alerts.id')
    .where('resolvedAt', show === 'open' ? 'is' : 'is not', null);
  // One branch for each index, where an OR would read every school's alerts.
  const candidates = shown
    .where('userId', '=', caller.userId)
    .unionAll(shown.where('schoolId', '=', caller.staff?.schoolId ?? null))
    .unionAll(
      shown
        .innerJoin('alertRecipients as told', 'told.alertId', 'alerts.id')
        .where('told.userId', '=', caller.userId),
    );
  const rows = await alertsVisibleTo(db, caller)
    .where('alerts.id', 'in', candidates)
    .where(olderThanCursor(cursor, 'alerts.createdAt', 'alerts.id'))
    .orderBy('alerts.createdAt', 'desc')
    .orderBy('alerts.id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, row => [row.createdAt, row.id], toSummary);
}

// A contact goes by the name that the owner typed, which says nothing of their account.
const recipients = sql<AlertRecipient[]>`(
  select coalesce(json_agg(json_build_object(
    'role', told.role,
    'name', case
      when told.role = 'contact' then contact.name
      when told.role <> 'volunteer' or told.ack_at is not null then person.name end,
    'notifiedAt', ${isoOf('told.notifiedAt')},
    'ackAt', ${isoOf('told.ackAt')}
  ) order by told.role, told.distance_metres, contact.name, person.name), '[]')
  from alert_recipients told
  join users person on person.id = told.user_id
  left join trusted_contacts contact
    on contact.user_id = alerts.user_id and contact.contact_user_id = told.user_id
  where told.alert_id = alerts.id and told.declined_at is null)`;

export async function readAlert(db: Db, caller: Caller, alertId: string): Promise<Alert> {
  const row = await alertsVisibleTo(db, caller)
    .select([newestFix('alertId', 'alerts.id').as('location'), recipients.as('recipients')])
    .where('alerts.id', '=', alertId)
    .executeTakeFirstOrThrow(notFound);
  const { role } = row;
  const isOpen = row.resolvedAt === null;
  const isShared = isOpen && !isStranger(row);
  const seesNote = isPersonalAlert(row.kind) ? !isStranger(row) : role === 'school';
  const isOfSchool = (told: AlertRecipient) => told.role === 'school' || told.role === 'guardian';
  return {
    ...toSummary(row),
    phone: isShared ? row.phone : null,
    location: isShared ? row.location : null,
    note: (seesNote && row.note) || null,
    recipients: row.recipients.filter(
      told => role === 'owner' || (role === 'school' && isOfSchool(told)),
    ),
    textsWithheld: role === 'owner' && row.textsWithheld,
    canResolve: isOpen && mayResolve(row),
  };
}
