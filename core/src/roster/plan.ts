import { formatPhone } from '../common';
import { LISTED_STATUSES, MAX_LISTED_PER_STUDENT } from '../guardians';
import { CHANGE_KINDS, type RosterChange } from './api';
import { nameKey } from './cells';
import type { KnownGuardian, KnownStudent } from './matching';
import type { RosterGuardian, RosterStudent } from './reading';

/** What one row does to one student. */
export interface StudentPlan {
  row: RosterStudent;
  /** Null for a new student. */
  known: KnownStudent | null;
  values: Pick<RosterStudent, 'admissionNo' | 'name' | 'className'>;
  add: RosterGuardian[];
  /** Guardians who get the file's name, or their first number. */
  amend: (Pick<KnownGuardian, 'id' | 'name' | 'relation'> & { newPhone: string | null })[];
  /** Numbers that never went live, and that the file has since corrected. */
  dropIds: string[];
  changes: RosterChange[];
}

export type IsBarred = (student: KnownStudent, guardian: RosterGuardian) => boolean;

const isListed = ({ status }: KnownGuardian) => LISTED_STATUSES.some(listed => listed === status);

const label = ({ name, phone }: Pick<RosterGuardian, 'name' | 'phone'>) =>
  [name, phone && formatPhone(phone)].filter(Boolean).join(', ');

export const altersRecords = ({ changes }: Pick<StudentPlan, 'changes'>): boolean =>
  changes.some(({ kind }) => CHANGE_KINDS.some(alteration => alteration === kind));

function planGuardian(
  plan: StudentPlan,
  known: KnownStudent,
  adult: RosterGuardian,
  barred: boolean,
) {
  const { name, phone, relation } = adult;
  const note = (kind: RosterChange['kind'], from = '') =>
    void plan.changes.push({ kind, from, to: label(adult) });
  const sameNumber = known.guardians.filter(other => phone && other.phone === phone);
  const sameName = known.guardians.filter(other => name && nameKey(other.name) === nameKey(name));
  const current = sameNumber.find(isListed);
  const listed = sameName.filter(isListed);

  if (current) {
    if (name && name !== current.name && current.editedByHand) {
      note('by_hand', label(current));
    } else if (name && name !== current.name) {
      plan.amend.push({ id: current.id, name, relation, newPhone: null });
      note('guardian_name', label(current));
    }
    return;
  }
  // Someone taken off the list stays off it, under the same number or a new one.
  if (barred || sameNumber.length > 0 || (sameName.length > 0 && listed.length === 0)) {
    return note('removed');
  }
  const wasRenamed = known.guardians.some(
    other => other.editedByHand && other.relation === relation,
  );
  if (!phone && (listed.length > 0 || wasRenamed)) {
    return;
  }
  const isFull =
    known.guardians.filter(isListed).length + plan.add.length >= MAX_LISTED_PER_STUDENT;
  if (isFull || (phone && phone === known.ownPhone)) {
    return note('unusable');
  }

  const numberless = listed.find(
    other => !other.phone && !plan.amend.some(({ id }) => id === other.id),
  );
  if (numberless) {
    plan.amend.push({ ...numberless, newPhone: phone });
  } else {
    plan.add.push(adult);
  }
  note('guardian');
  const outdated = listed.filter(
    other => other.phone && !plan.row.guardians.some(guardian => guardian.phone === other.phone),
  );
  for (const old of outdated) {
    if (known.isLive || old.editedByHand) {
      note('old_number', label(old));
    } else {
      plan.dropIds.push(old.id);
    }
  }
}

/** Decides what a row changes. Whatever the office corrected or removed by hand stays so. */
export function planStudent(
  row: RosterStudent,
  known: KnownStudent | null,
  isBarred: IsBarred,
): StudentPlan {
  const { admissionNo, name, className } = known ?? row;
  const plan: StudentPlan = {
    row,
    known,
    values: { admissionNo, name, className },
    add: known ? [] : row.guardians.slice(0, MAX_LISTED_PER_STUDENT),
    amend: [],
    dropIds: [],
    changes: [],
  };
  if (!known) {
    return plan;
  }
  if (known.hasLeft) {
    return { ...plan, changes: [{ kind: 'withdrawn', from: '', to: '' }] };
  }

  const fields = [
    ['name', 'name', 'name'],
    ['className', 'classId', 'class'],
    ['admissionNo', 'admissionNo', 'admission_no'],
  ] as const;
  for (const [field, column, kind] of fields) {
    const [from, to] = [known[field], row[field]];
    const byHand = known.editedFields.includes(column);
    // An admission number is only ever filled in: it is what identifies the student.
    if (to && to !== from && (byHand || field !== 'admissionNo' || !from)) {
      plan.changes.push({ kind: byHand ? 'by_hand' : kind, from: from ?? '', to });
      plan.values = byHand ? plan.values : { ...plan.values, [field]: to };
    }
  }
  row.guardians.forEach(adult => planGuardian(plan, known, adult, isBarred(known, adult)));
  return plan;
}
