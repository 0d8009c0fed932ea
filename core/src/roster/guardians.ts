import { hasLetter, isPlaceholder } from './cells';
import { isPhoneField, type Column } from './layout';
import { readPhones } from './phones';
import type { RosterFault, RosterGuardian } from './reading';

export type Report = (column: Column | undefined, code: RosterFault, value?: string) => void;

const MAX_NAME_LENGTH = 100;
const MAX_RELATION_LENGTH = 40;
// "Lt." means "late", except before an officer's rank.
const DECEASED =
  /^\(?(?:late|lt\.(?! ?(?:col|cdr|gen)\b)|स्व[.०]|स्वर्गीय|মৃত)|\((?:late|expired)\)$|^(?:expired|deceased)$/i;
const RELATIONS: [relation: string, spelling: RegExp][] = [
  ['father', /^(?:f|father|dad|papa|पिता|পিতা|বাবা)$/i],
  ['mother', /^(?:m|mother|mom|mummy|माता|माँ|মাতা|মা)$/i],
];

interface Adult {
  name: string | null;
  relation: string;
  /** The column of the name, where there is one. */
  index: number;
}

const isLiving = (name: string) => /^late\p{L}/iu.test(name) || !DECEASED.test(name);

function relationFrom(cell: string): string {
  const known = RELATIONS.find(([, spelling]) => spelling.test(cell))?.[0];
  const isUsable = hasLetter(cell) && !isPlaceholder(cell) && cell.length <= MAX_RELATION_LENGTH;
  return known ?? (isUsable ? cell.toLowerCase() : 'guardian');
}

function namedAdults(row: string[], columns: Column[]): Adult[] {
  const relationColumn = columns.find(({ field }) => field === 'relation');
  const adults: Adult[] = [];
  for (const { field, index } of columns) {
    const name = row[index] ?? '';
    const role = /^(father|mother|guardian)Name$/.exec(field ?? '')?.[1];
    if (role && hasLetter(name) && !isPlaceholder(name) && isLiving(name)) {
      const isFirstGuardian = !columns.some(other => other.field === field && other.index < index);
      const stated = isFirstGuardian && relationColumn ? (row[relationColumn.index] ?? '') : '';
      const relation = role === 'guardian' ? relationFrom(stated) : role;
      adults.push({ name: name.slice(0, MAX_NAME_LENGTH), relation, index });
    }
  }
  return adults;
}

/** Whose a number is. Where the file does not say which parent's, it is recorded as both's. */
function ownerOf(column: Column, columns: Column[], adults: Adult[]): Adult {
  const role = column.field === 'phone' ? 'guardian' : column.field?.replace('Phone', '');
  const nameColumns = columns.filter(({ field }) => field === `${role}Name`);
  const nameColumn =
    nameColumns.filter(({ index }) => index < column.index).pop() ?? nameColumns[0];
  const named = adults.find(({ index }) => index === nameColumn?.index);
  if (named) {
    return named;
  }
  if (role === 'father' || role === 'mother') {
    return { name: null, relation: role, index: column.index };
  }
  const [only, ...others] = adults;
  if (only && others.length === 0) {
    return only;
  }
  const name = only ? [only, ...others].map(adult => adult.name).join(' / ') : null;
  return {
    name: name?.slice(0, MAX_NAME_LENGTH) ?? null,
    relation: only ? 'parent' : 'guardian',
    index: column.index,
  };
}

/** A row's guardians: one for each mobile number, then those named without one. */
export function readGuardians(row: string[], columns: Column[], report: Report): RosterGuardian[] {
  const adults = namedAdults(row, columns);
  const byPhone = new Map<string, RosterGuardian>();
  // A number that a header ties to one parent is theirs, even if a bare "Mobile" repeats it.
  const phoneColumns = columns
    .filter(({ field }) => isPhoneField(field))
    .sort((a, b) => Number(a.field === 'phone') - Number(b.field === 'phone'));
  for (const column of phoneColumns) {
    const { phones, faults } = readPhones(row[column.index] ?? '');
    faults.forEach(({ code, value }) => report(column, code, value));
    for (const phone of phones.filter(number => !byPhone.has(number))) {
      const { name, relation } = ownerOf(column, columns, adults);
      byPhone.set(phone, { name, relation, phone });
    }
  }
  const reachable = [...byPhone.values()];
  const unreachable = adults
    .filter(({ name }, index) => adults.findIndex(adult => adult.name === name) === index)
    .filter(({ name }) => !reachable.some(guardian => guardian.name === name))
    .map(({ name, relation }) => ({ name, relation, phone: null }));
  return [...reachable, ...unreachable];
}
