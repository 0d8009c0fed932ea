import { rosterApi } from '@school-safety/core/roster';
import { schoolsApi } from '@school-safety/core/schools';
import type { WayHome } from '@school-safety/core/students';
import { anyOf } from '@school-safety/server/platform/sql';
import type { World } from '@school-safety/server/testing/world';
import type { Random } from './random';

const GATES = 4;
const CLASS_SIZE = 40;
const SECTIONS = 'ABCDEFGHIJKLMNOPQRST';

export interface Guardian {
  userId: string;
  guardianshipId: string;
  isPrimary: boolean;
}

export interface Pupil {
  id: string;
  name: string;
  classId: string;
  goesHome: WayHome;
  /** The primary guardian first. Siblings share theirs. */
  guardians: [Guardian, ...Guardian[]];
}

function drawRoster(random: Random, size: number) {
  const classes = Math.ceil(size / CLASS_SIZE);
  let family = { number: 0, hasFather: false, goesHome: 'guardian' as WayHome };
  return Array.from({ length: size }, (_, index) => {
    if (!random.chance(0.2)) {
      const goesHome = random.pick(['guardian', 'bus', 'bus', 'alone'] as const);
      family = { number: index, hasFather: random.chance(0.3), goesHome };
    }
    const classNumber = index % classes;
    const className = `${(classNumber % 12) + 1}-${SECTIONS[Math.floor(classNumber / 12)]}`;
    const mother = ['Mother', 9_200_000_000 + family.number];
    const father = family.hasFather ? ['Father', 9_300_000_000 + family.number] : ['', ''];
    const admissionNo = String(10_000 + index);
    const line = [admissionNo, `Pupil ${index}`, className, ...mother, ...father].join();
    return { admissionNo, goesHome: family.goesHome, line };
  });
}

/** A school open from 08:00 to 14:00 with one batch, filled from a roster as an office would. */
export async function openSchool(world: World, random: Random, size: number) {
  const { db } = world;
  const school = await world.createSchool({ gateCount: GATES, routineSms: false });
  const { admin } = school;
  const roster = drawRoster(random, size);
  const header = 'Admission No,Name,Class,Mother,Mother Mobile,Father,Father Mobile';
  const file = Buffer.from([header, ...roster.map(row => row.line)].join('\n')).toString('base64');
  await admin.call(rosterApi.import, { body: { file } });

  const classIds = (await admin.call(schoolsApi.get)).classes.map(({ id }) => id);
  for (const classId of classIds) {
    const { version } = await admin.call(rosterApi.numbers, { params: { classId } });
    await admin.call(rosterApi.confirmNumbers, { params: { classId }, body: { version } });
  }
  await admin.call(schoolsApi.updateBatch, {
    params: { batchId: school.batchId },
    body: { name: 'Everyone', releaseTime: '14:00', classIds },
  });
  for (const goesHome of ['bus', 'alone'] as const) {
    const numbers = roster.filter(row => row.goesHome === goesHome).map(row => row.admissionNo);
    await db
      .updateTable('students')
      .set({ goesHome })
      .where('schoolId', '=', school.id)
      .where('admissionNo', '=', anyOf(numbers))
      .execute();
  }

  const rows = await db
    .selectFrom('students')
    .innerJoin('guardianships', 'guardianships.studentId', 'students.id')
    .select(['students.id', 'students.name', 'classId', 'goesHome', 'isPrimary'])
    .select(['guardianships.id as guardianshipId', 'guardianships.userId'])
    .$narrowType<{ userId: string }>()
    .where('students.schoolId', '=', school.id)
    .orderBy('admissionNo')
    .orderBy('isPrimary', 'desc')
    .execute();
  const pupils = new Map<string, Pupil>();
  for (const { userId, guardianshipId, isPrimary, ...student } of rows) {
    const guardian = { userId, guardianshipId, isPrimary };
    const known = pupils.get(student.id);
    known?.guardians.push(guardian);
    pupils.set(student.id, known ?? { ...student, guardians: [guardian] });
  }
  if (pupils.size !== size) {
    throw new Error(`The roster gave ${pupils.size} students with a guardian, not ${size}`);
  }

  const gates = [];
  for (const gateId of school.gateIds) {
    gates.push({ gateId, guardId: (await school.addStaff('security')).id });
  }
  const { id, batchId } = school;
  return { id, batchId, adminId: admin.id, gates, pupils: [...pupils.values()] };
}

export type School = Awaited<ReturnType<typeof openSchool>>;
