import { randomUUID } from 'node:crypto';
import { dayOf, type Language } from '@school-safety/core/common';
import { altersRecords } from '@school-safety/core/roster';
import { sql } from 'kysely';
import { userIdsOf } from '../accounts/queries';
import { refileDays } from '../attendance';
import { audit } from '../audit/record';
import { settlePrimary } from '../guardians/primary';
import type { StaffCaller } from '../platform/http/route';
import { anyOf, chunksOf } from '../platform/sql';
import type { Work } from '../platform/work';
import { newPhonesOf, type ImportPlan } from './planning';

type Planned = ImportPlan['students'][number] & { id: string };

/** For a number that the file gives with no name beside it. */
const UNNAMED: Record<Language, string> = { en: 'Guardian', hi: 'अभिभावक', bn: 'অভিভাবক' };

/** Thousands of rows as one parameter, to select from. */
const rowsOf = (rows: object[], columns: string) =>
  sql`jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) as given (${sql.raw(columns)})`;

async function writeStudents(
  { db, now }: Work,
  { staff: { schoolId, timeZone } }: StaffCaller,
  planned: Planned[],
  classIds: Map<string, string>,
) {
  const given = (plans: Planned[]) =>
    rowsOf(
      plans.map(({ id, values }) => ({
        id,
        name: values.name,
        admission_no: values.admissionNo,
        class_id: classIds.get(values.className),
      })),
      'id uuid, name text, admission_no text, class_id uuid',
    );
  await sql`
    insert into students (id, name, admission_no, class_id, school_id, admitted_on, created_at)
    select *, ${schoolId}, ${dayOf(now, timeZone)}, ${now}
    from ${given(planned.filter(plan => !plan.known))}`.execute(db);
  await sql`
    update students
    set name = given.name, admission_no = given.admission_no, class_id = given.class_id
    from ${given(planned.filter(altersRecords))} where students.id = given.id`.execute(db);
  const moved = planned.filter(({ changes }) => changes.some(change => change.kind === 'class'));
  await refileDays(
    db,
    moved.map(plan => plan.id),
    dayOf(now, timeZone),
  );

  const fingerprints = planned
    .filter(plan => plan.fingerprint !== plan.known?.fingerprint)
    .map(({ id, fingerprint }) => ({ id, fingerprint }));
  await sql`
    insert into imported_rows (student_id, fingerprint, school_id)
    select *, ${schoolId} from ${rowsOf(fingerprints, 'id uuid, fingerprint text')}
    on conflict (student_id) do update set fingerprint = excluded.fingerprint`.execute(db);
}

/** Every number arrives unconfirmed, and so opens nothing until the office has checked it. */
async function writeGuardians(work: Work, caller: StaffCaller, planned: Planned[]) {
  const { db, now } = work;
  const userIds = await userIdsOf(work, planned.flatMap(newPhonesOf));
  await db
    .updateTable('guardianships')
    .set({ status: 'removed', isPrimary: false, endedAt: now })
    .where('id', '=', anyOf(planned.flatMap(plan => plan.dropIds)))
    .execute();

  const amended = planned
    .flatMap(plan => plan.amend)
    .map(({ id, name, relation, newPhone }) => ({
      id,
      name,
      relation,
      user_id: newPhone && userIds.get(newPhone),
    }));
  await sql`
    update guardianships
    set name = given.name, relation = given.relation,
      user_id = coalesce(given.user_id, guardianships.user_id),
      status = case when given.user_id is null then status else 'unconfirmed' end
    from ${rowsOf(amended, 'id uuid, name text, relation text, user_id uuid')}
    where guardianships.id = given.id`.execute(db);

  const added = planned.flatMap(({ id, known, add }) =>
    add.map(({ name, relation, phone }, index) => ({
      student_id: id,
      name: name ?? UNNAMED[caller.language],
      relation,
      user_id: phone && userIds.get(phone),
      // The reader lists those with a number first.
      is_primary: !known && index === 0,
    })),
  );
  const columns = 'student_id uuid, name text, relation text, user_id uuid, is_primary boolean';
  await sql`
    insert into guardianships (student_id, name, relation, user_id, is_primary,
      school_id, kind, status, added_by, created_at)
    select *, ${caller.staff.schoolId}, 'guardian', 'unconfirmed', ${caller.userId}, ${now}
    from ${rowsOf(added, columns)}`.execute(db);
  await settlePrimary(
    db,
    planned.filter(altersRecords).map(plan => plan.id),
  );
}

export async function writeImport(work: Work, caller: StaffCaller, plan: ImportPlan) {
  const { schoolId } = caller.staff;
  const { newClasses, ...counts } = plan.outcome;
  const classIds = new Map(plan.classIds);
  for (const names of chunksOf(newClasses)) {
    const classes = await work.db
      .insertInto('classes')
      .values(names.map(name => ({ schoolId, name })))
      .returning(['id', 'name'])
      .execute();
    classes.forEach(({ id, name }) => classIds.set(name, id));
  }
  const planned = plan.students.map(each => ({ ...each, id: each.known?.id ?? randomUUID() }));
  await writeStudents(work, caller, planned, classIds);
  await writeGuardians(work, caller, planned);

  const by = { schoolId, actorId: caller.userId };
  await audit(work, [
    ...planned.filter(altersRecords).map(({ id, changes }) => ({
      ...by,
      action: 'student.changed_by_import' as const,
      studentId: id,
      details: { kinds: changes.map(change => change.kind) },
    })),
    { ...by, action: 'roster.imported', details: counts },
  ]);
}
