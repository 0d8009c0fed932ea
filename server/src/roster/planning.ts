import { dayOf, groupedBy } from '@school-safety/core/common';
import {
  altersRecords,
  inClassOrder,
  matchStudents,
  nameKey,
  planStudent,
  readClassName,
  type IsBarred,
  type KnownStudent,
  type RosterOutcome,
  type RosterProblem,
  type RosterReading,
  type RosterStudent,
  type StudentPlan,
} from '@school-safety/core/roster';
import { hasLeft } from '@school-safety/core/students';
import { blockHashOf } from '../guardians/blocks';
import type { Reader } from '../platform/context';
import type { Employment } from '../platform/http/route';

export interface ImportPlan {
  students: (StudentPlan & { fingerprint: string })[];
  problems: RosterProblem[];
  /** The school's open classes, by the reader's spelling of their names. */
  classIds: Map<string, string>;
  outcome: RosterOutcome;
}

async function knownStudents(
  { db, now }: Reader,
  { schoolId, timeZone }: Employment,
  classNames: Map<string, string>,
): Promise<KnownStudent[]> {
  const students = await db
    .selectFrom('students')
    .leftJoin('users', 'users.id', 'students.userId')
    .leftJoin('importedRows', 'importedRows.studentId', 'students.id')
    .select(['students.id', 'students.name', 'admissionNo', 'classId', 'editedFields'])
    .select(['liveSince', 'withdrawnOn', 'users.phone as ownPhone', 'fingerprint'])
    .where('students.schoolId', '=', schoolId)
    .execute();
  const guardians = await db
    .selectFrom('guardianships')
    .leftJoin('users', 'users.id', 'guardianships.userId')
    .select(['guardianships.id', 'guardianships.name', 'studentId', 'kind', 'status', 'relation'])
    .select(['editedByHand', 'users.phone'])
    .where('schoolId', '=', schoolId)
    .orderBy('position')
    .execute();
  const lists = groupedBy(guardians, guardian => guardian.studentId);
  const today = dayOf(now, timeZone);
  return students.map(student => ({
    ...student,
    className: classNames.get(student.classId) ?? '',
    isLive: student.liveSince !== null,
    hasLeft: hasLeft(student, today),
    guardians: lists.get(student.id) ?? [],
  }));
}

async function custodyCheck({ db, keys }: Reader, schoolId: string): Promise<IsBarred> {
  const blocks = await db
    .selectFrom('custodyBlocks')
    .select(['studentId', 'phoneHash', 'name'])
    .where('schoolId', '=', schoolId)
    .where('liftedAt', 'is', null)
    .execute();
  return (student, { name, phone }) =>
    blocks.some(
      block =>
        block.studentId === student.id &&
        ((phone && block.phoneHash === blockHashOf(keys, phone)) ||
          (name && block.name && nameKey(block.name) === nameKey(name))),
    );
}

/** Compares a file with the school's records. The preview and the import both act on this. */
export async function planImport(
  reader: Reader,
  staff: Employment,
  reading: RosterReading,
): Promise<ImportPlan> {
  const classes = await reader.db
    .selectFrom('classes')
    .select(['id', 'name'])
    .where('schoolId', '=', staff.schoolId)
    .where('closedAt', 'is', null)
    .forShare()
    .execute();
  const classNames = new Map(classes.map(({ id, name }) => [id, readClassName(name) ?? name]));
  const classIds = new Map([...classNames].map(([id, name]) => [name, id]));
  // Class names are unique whatever their case, so "TULIPS" must join "Tulips".
  const spellings = new Map(
    [...reading.students.map(row => row.className), ...classIds.keys()].map(name => [
      name.toLowerCase(),
      name,
    ]),
  );
  const rows = reading.students.map(row => ({
    ...row,
    className: spellings.get(row.className.toLowerCase()) ?? row.className,
  }));
  const fingerprintOf = ({ admissionNo, name, className, guardians }: RosterStudent) =>
    reader.keys.digest(
      'roster row',
      JSON.stringify([nameKey(name), admissionNo ?? [className, guardians]]),
    );
  const known = await knownStudents(reader, staff, classNames);
  const matches = matchStudents(rows, known, fingerprintOf);
  const isBarred = await custodyCheck(reader, staff.schoolId);

  const problems = [...reading.problems];
  const students = rows.flatMap(row => {
    const match = matches.get(row) ?? null;
    if (match && 'code' in match) {
      problems.push({ sheet: row.sheet, row: row.row, column: null, ...match });
      return [];
    }
    return { ...planStudent(row, match, isBarred), fingerprint: fingerprintOf(row) };
  });
  return { students, problems, classIds, outcome: outcomeOf(students, classIds) };
}

export const newPhonesOf = ({ add, amend }: StudentPlan): string[] =>
  [...add.map(adult => adult.phone), ...amend.map(adult => adult.newPhone)].filter(
    phone => phone !== null,
  );

function outcomeOf(students: StudentPlan[], classIds: Map<string, string>): RosterOutcome {
  const added = students.filter(plan => !plan.known);
  const changed = students.filter(altersRecords);
  const used = new Set([...added, ...changed].map(plan => plan.values.className));
  return {
    added: added.length,
    changed: changed.length,
    unchanged: students.length - added.length - changed.length,
    newNumbers: new Set(students.flatMap(newPhonesOf)).size,
    newClasses: [...used]
      .filter(name => !classIds.has(name))
      .sort((a, b) => inClassOrder({ name: a }, { name: b })),
  };
}
