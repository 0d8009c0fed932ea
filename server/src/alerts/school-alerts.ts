import type { SchoolAlertKind } from '@school-safety/core/alerts';
import { sql } from 'kysely';
import type { Work } from '../platform/work';

interface SchoolAlert {
  kind: SchoolAlertKind;
  schoolId: string;
  studentId: string;
  /** Null when the server raises it by itself. */
  raisedBy: string | null;
  /** Staff and guardians. The school's admins see the alert whether or not they are listed. */
  recipients: { userId: string }[];
  /** Shown as it is, to staff alone. */
  note?: string | null;
}

/** Stores an alert about a student and resolves to its id. The caller sends the notices. */
export async function raiseSchoolAlert(
  { db, now }: Work,
  { recipients, ...alert }: SchoolAlert,
): Promise<string> {
  const { id } = await db
    .insertInto('alerts')
    .values({ ...alert, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await sql`
    insert into alert_recipients (alert_id, user_id, role, notified_at)
    select distinct ${id}::uuid, told.id,
      case when guardianships.id is null then 'school' else 'guardian' end, ${now}::timestamptz
    from unnest(${recipients.map(({ userId }) => userId)}::uuid[]) as told (id)
    left join guardianships on guardianships.user_id = told.id
      and guardianships.student_id = ${alert.studentId} and guardianships.status = 'active'
  `.execute(db);
  return id;
}
