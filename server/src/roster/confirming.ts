import { dayOf, type BodyOf } from '@school-safety/core/common';
import {
  inClassOrder,
  rosterProblems,
  type ClassNumbers,
  type rosterApi,
} from '@school-safety/core/roster';
import { sql } from 'kysely';
import { audit } from '../audit/record';
import { delist } from '../guardians/membership';
import { personAdded } from '../guardians/notices';
import { settlePrimary } from '../guardians/primary';
import { guardiansOf } from '../guardians/queries';
import type { Context, Reader } from '../platform/context';
import type { Employment, StaffCaller } from '../platform/http/route';
import { anyOf } from '../platform/sql';
import { transact, type Work } from '../platform/work';
import { classIn } from '../schools/queries';
import { hasNotLeft } from '../students/queries';
import { lockRoll } from './locking';

const OTHER_CHILDREN_SHOWN = 3;

const waitingStudents = ({ db, now }: Reader, { schoolId, timeZone }: Employment) =>
  db
    .selectFrom('students')
    .where('students.schoolId', '=', schoolId)
    .where(hasNotLeft(dayOf(now, timeZone)))
    .where(
      sql<boolean>`(students.live_since is null or students.id in (
        select student_id from guardianships
        where school_id = ${schoolId} and status = 'unconfirmed'))`,
    );

export async function unconfirmedClasses(reader: Reader, staff: Employment) {
  const classes = await waitingStudents(reader, staff)
    .innerJoin('classes', 'classes.id', 'students.classId')
    .select(['classes.id as classId', 'classes.name', sql<number>`count(*)`.as('students')])
    .groupBy('classes.id')
    .execute();
  return classes.sort(inClassOrder);
}

async function waitingIn(reader: Reader, staff: Employment, classId: string) {
  const { name: className } = await classIn(reader.db, staff.schoolId, classId);
  const students = await waitingStudents(reader, staff)
    .select(['id', 'name', 'admissionNo', 'liveSince'])
    .where('classId', '=', classId)
    .orderBy('name')
    .orderBy('id')
    .execute();
  const studentIds = students.map(student => student.id);
  const people = await reader.db
    .selectFrom('guardianships')
    .leftJoin('users', 'users.id', 'guardianships.userId')
    .selectAll('guardianships')
    .select('users.phone')
    .select(
      sql<string[]>`array(
        select child.name from guardianships other
        join students child on child.id = other.student_id
        where other.user_id = guardianships.user_id and other.school_id = guardianships.school_id
          and other.id <> guardianships.id and other.status in ('active', 'unconfirmed')
        order by child.name)`.as('alsoFor'),
    )
    .where('studentId', '=', anyOf(studentIds))
    .where('status', '=', 'unconfirmed')
    .orderBy('position')
    .execute();
  const shown = JSON.stringify([studentIds, people.map(({ id, userId }) => [id, userId])]);
  return { className, students, people, version: reader.keys.digest('class numbers', shown) };
}
type Waiting = Awaited<ReturnType<typeof waitingIn>>;

export async function numbersOf(
  reader: Reader,
  staff: Employment,
  classId: string,
): Promise<ClassNumbers> {
  const { students, people, ...list } = await waitingIn(reader, staff, classId);
  const numbers = new Map(
    students.map(({ id }) => [id, [] as ClassNumbers['students'][0]['numbers']]),
  );
  for (const { id, studentId, name, relation, phone, alsoFor } of people) {
    if (phone) {
      numbers.get(studentId)?.push({
        guardianshipId: id,
        name,
        relation,
        phone,
        alsoFor: alsoFor.slice(0, OTHER_CHILDREN_SHOWN),
        alsoForCount: alsoFor.length,
      });
    }
  }
  return {
    ...list,
    students: students.map(({ id, liveSince, ...student }) => ({
      ...student,
      studentId: id,
      isLive: liveSince !== null,
      numbers: numbers.get(id) ?? [],
    })),
  };
}

/** The number goes for good. Its guardian stays without one, for the office or a file to give. */
async function strikeNumber(work: Work, caller: StaffCaller, person: Waiting['people'][number]) {
  await delist(work, caller.userId, person, 'removed');
  const { schoolId, studentId, kind, name, relation } = person;
  if (kind === 'guardian') {
    await work.db
      .insertInto('guardianships')
      .values({
        schoolId,
        studentId,
        kind,
        name,
        relation,
        status: 'active',
        addedBy: caller.userId,
        createdAt: work.now,
      })
      .execute();
  }
}

export const confirmNumbers = (
  ctx: Context,
  caller: StaffCaller,
  classId: string,
  { version, wrongIds }: BodyOf<typeof rosterApi.confirmNumbers>,
): Promise<void> =>
  transact(ctx, async work => {
    const { db, now } = work;
    const { schoolId, timeZone } = caller.staff;
    await lockRoll(db, schoolId, classId);
    const { students, people, ...list } = await waitingIn(work, caller.staff, classId);
    // A retry after a lost answer finds nothing left to do.
    if (students.length === 0) {
      return;
    }
    if (list.version !== version) {
      throw rosterProblems.roster_list_changed();
    }
    const studentIds = students.map(student => student.id);
    const right = people.filter(person => !wrongIds.includes(person.id));
    const primaries = (await guardiansOf(db, studentIds, dayOf(now, timeZone))).filter(
      guardian => guardian.isPrimary,
    );

    await db
      .updateTable('guardianships')
      .set({ status: 'active' })
      .where('id', '=', anyOf(right.map(person => person.id)))
      .execute();
    for (const person of people.filter(({ id }) => wrongIds.includes(id))) {
      await strikeNumber(work, caller, person);
    }
    await settlePrimary(db, studentIds);
    await db
      .updateTable('students')
      .set({ liveSince: now })
      .where('id', '=', anyOf(studentIds))
      .where('liveSince', 'is', null)
      .execute();

    for (const primary of primaries) {
      const { studentId } = primary;
      const child = students.find(student => student.id === studentId)?.name ?? '';
      for (const { name } of right.filter(person => person.studentId === studentId)) {
        personAdded(work, [primary], { child, person: name }, { schoolId, studentId });
      }
    }
    await audit(
      work,
      right
        .filter(person => person.phone)
        .map(({ id, studentId }) => ({
          schoolId,
          actorId: caller.userId,
          action: 'guardian.confirmed',
          studentId,
          details: { guardianshipId: id },
        })),
    );
  });
