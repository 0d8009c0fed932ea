import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createWorld, type World } from '../testing/world';
import { schoolDay } from './children';

const STUDENTS = 400;
const stepsOf = step => [step, ...(step.Plans ?? []).flatMap(stepsOf)];

let world: World;
beforeAll(async () => void (world = await createWorld()));
afterAll(() => world.close());

test("in a school's first weeks, the planner expects today to be as large as any day", async () => {
  const { id: schoolId, classId } = await world.createSchool();
  const { db, today } = world;
  await sql`
    insert into students (school_id, class_id, name, admitted_on, created_at)
    select ${schoolId}, ${classId}, 'Student ' || n, '2026-01-01', now()
    from generate_series(1, ${STUDENTS}::int) n`.execute(db);
  const attend = (fromDaysAgo, toDaysAgo) =>
    sql`
      insert into attendance_days (student_id, day, school_id, class_id, status, whereabouts)
      select id, ${today}::date - ago, school_id, class_id, 'present', 'inside'
      from students, generate_series(${toDaysAgo}::int, ${fromDaysAgo}::int) ago`.execute(db);
  await attend(20, 1);
  await sql`analyze`.execute(db);
  await attend(0, 0);

  const { children } = await schoolDay(db, schoolId, today);
  const [explained] = await children.explain('json', sql`analyze`);
  const [[{ Plan }]] = Object.values(explained);
  const attendance = stepsOf(Plan).find(step => step.Alias === 'attendance');
  expect(attendance['Actual Rows'] * attendance['Actual Loops']).toBe(STUDENTS);
  expect(attendance['Plan Rows']).toBeGreaterThan(attendance['Actual Rows'] / 2);
});
