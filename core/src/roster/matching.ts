import type { GuardianshipKind, GuardianshipStatus } from '../guardians';
import { nameKey, wordsOfName } from './cells';
import type { RosterFault, RosterStudent } from './reading';

export interface KnownGuardian {
  id: string;
  kind: GuardianshipKind;
  status: GuardianshipStatus;
  name: string;
  relation: string;
  phone: string | null;
  editedByHand: boolean;
}

/** A student as the school has them. Class names are in the reader's spelling. */
export interface KnownStudent {
  id: string;
  admissionNo: string | null;
  name: string;
  className: string;
  editedFields: string[];
  isLive: boolean;
  hasLeft: boolean;
  ownPhone: string | null;
  /** The fingerprint of the row that last described this student. */
  fingerprint: string | null;
  guardians: KnownGuardian[];
}

export type Match = KnownStudent | { code: RosterFault; value: string };

function indexBy(students: KnownStudent[], keyOf: (student: KnownStudent) => string | null) {
  const index = new Map<string | null, KnownStudent[]>();
  for (const student of students) {
    const key = keyOf(student);
    const group = index.get(key) ?? [];
    group.push(student);
    index.set(key, group);
  }
  return (key: string | null) => (key === null ? [] : (index.get(key) ?? []));
}

// A spreadsheet drops the zeros of 0101 when the list is opened and saved again.
const looseNumber = (admissionNo: string | null) =>
  admissionNo?.toLowerCase().replace(/^0+(?=.)/, '') ?? null;

const sharesAWord = (one: string, other: string) =>
  wordsOfName(one).some(word => wordsOfName(other).includes(word));

const sharesAnAdult = (row: RosterStudent, known: KnownStudent) =>
  row.guardians.some(({ name, phone }) =>
    known.guardians.some(
      adult => (phone && adult.phone === phone) || (name && nameKey(adult.name) === nameKey(name)),
    ),
  );

/** Pairs rows with the school's students, surest evidence first. A row with no match is new. */
export function matchStudents(
  rows: RosterStudent[],
  known: KnownStudent[],
  fingerprintOf: (row: RosterStudent) => string,
): Map<RosterStudent, Match> {
  const byFingerprint = indexBy(known, student => student.fingerprint);
  const byNumber = indexBy(known, student => student.admissionNo);
  const byLooseNumber = indexBy(known, student => looseNumber(student.admissionNo));
  const byName = indexBy(known, student => nameKey(student.name));
  const namesakes = (row: RosterStudent) =>
    byName(nameKey(row.name)).filter(student => !student.admissionNo || !row.admissionNo);
  const hasOtherParents = (row: RosterStudent, student: KnownStudent) =>
    row.guardians.some(({ name }) => name) && student.guardians.length > 0;

  const evidence: ((row: RosterStudent) => KnownStudent[])[] = [
    row => byFingerprint(fingerprintOf(row)),
    row =>
      byNumber(row.admissionNo).filter(
        student => sharesAWord(student.name, row.name) || sharesAnAdult(row, student),
      ),
    row =>
      byLooseNumber(looseNumber(row.admissionNo)).filter(
        student => nameKey(student.name) === nameKey(row.name),
      ),
    row => namesakes(row).filter(student => sharesAnAdult(row, student)),
    row =>
      namesakes(row).filter(
        student => student.className === row.className && !hasOtherParents(row, student),
      ),
  ];

  const matches = new Map<RosterStudent, Match>();
  const claimed = new Set<KnownStudent>();
  for (const candidatesFor of evidence) {
    for (const row of rows.filter(unmatched => !matches.has(unmatched))) {
      const [student, rival] = candidatesFor(row).filter(candidate => !claimed.has(candidate));
      if (rival) {
        matches.set(row, { code: 'ambiguous_student', value: '' });
      } else if (student) {
        matches.set(row, student);
        claimed.add(student);
      }
    }
  }
  // A number that belongs to another child must not hand that child to this row's guardians.
  for (const row of rows) {
    const [holder] = byNumber(row.admissionNo);
    const match = matches.get(row);
    if (holder && (!match || ('id' in match && match.admissionNo === null))) {
      matches.set(row, { code: 'different_student', value: holder.name });
    }
  }
  return matches;
}
