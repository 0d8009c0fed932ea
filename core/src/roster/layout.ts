import { toLatinDigits } from '../common';
import { hasLetter } from './cells';
import { ideasIn, meaningOf, type HeaderMeaning } from './headers';
import type { ColumnMapping, RosterField } from './reading';

export interface Column {
  index: number;
  /** Unique within its table: a second "Mobile" is "Mobile (2)". */
  header: string;
  field: RosterField | null;
}

export interface Layout {
  columns: Column[];
  /** How many rows the header takes. */
  height: number;
}

const PHONE_OF: Partial<Record<RosterField, RosterField>> = {
  fatherName: 'fatherPhone',
  motherName: 'motherPhone',
  guardianName: 'guardianPhone',
};

export const isPhoneField = (field: RosterField | null): boolean => /phone$/i.test(field ?? '');

const mayRepeat = (field: RosterField) => isPhoneField(field) || field === 'guardianName';

export const namesStudents = ({ columns }: Layout): boolean =>
  columns.some(({ field }) => field === 'name' || field === 'firstName');

export const countFields = ({ columns }: Layout): number =>
  columns.filter(({ field }) => field).length;

/** Whether a row could hold headers: no header is a long number. */
export const mayBeHeader = (row: string[]): boolean =>
  row.filter(hasLetter).length > 1 && !row.some(cell => /^[\d +-]{10,}$/.test(toLatinDigits(cell)));

function countsUp(values: string[]): boolean {
  const numbers = values.map(value => parseInt(toLatinDigits(value), 10)).filter(Number.isFinite);
  const steps = numbers.filter((number, index) => number - 1 === numbers[index - 1]).length;
  return numbers.length < 2 || numbers[0] === 1 || steps * 2 >= numbers.length - 1;
}

/** In "Father, Mobile, Mother, Mobile" each number belongs to the name before it. */
function pairPhonesWithNames(columns: Column[]): void {
  const adults = columns.filter(({ field }) => field && (PHONE_OF[field] || isPhoneField(field)));
  const pairs = adults.flatMap((column, index) => {
    const nameField = adults[index - 1]?.field;
    const owned = nameField && PHONE_OF[nameField];
    return column.field === 'phone' && owned ? [{ column, owned }] : [];
  });
  if (pairs.length > 1) {
    pairs.forEach(({ column, owned }) => (column.field = owned));
  }
}

function toColumns(headers: string[], below: string[][], mapping: ColumnMapping): Column[] {
  const seen = new Map<string, number>();
  const best = new Map<RosterField, HeaderMeaning>();
  const meanings = headers.map((header, index) => {
    const meaning = meaningOf(header);
    if (!meaning || (meaning.mayBeSerial && countsUp(below.map(row => row[index] ?? '')))) {
      return null;
    }
    if (meaning.rank < (best.get(meaning.field)?.rank ?? Infinity)) {
      best.set(meaning.field, meaning);
    }
    return meaning;
  });
  const columns = headers.flatMap((header, index): Column[] => {
    const meaning = meanings[index];
    const count = (seen.get(header) ?? 0) + 1;
    seen.set(header, count);
    const wins = meaning && (mayRepeat(meaning.field) || best.get(meaning.field) === meaning);
    const label = header.slice(0, 150) + (count > 1 ? ` (${count})` : '');
    return header ? [{ index, header: label, field: wins ? meaning.field : null }] : [];
  });
  pairPhonesWithNames(columns);

  const chosen = new Map(mapping.map(({ header, field }) => [header, field]));
  const taken = new Set(columns.map(({ header }) => chosen.get(header)));
  return columns.map(column => {
    const choice = chosen.get(column.header);
    const isDisplaced = column.field && !mayRepeat(column.field) && taken.has(column.field);
    return { ...column, field: choice !== undefined ? choice : isDisplaced ? null : column.field };
  });
}

/** Joins "Father" over "Name" and "Mobile". A merged cell holds its text in its first column. */
function joinHeaderRows(upper: string[], lower: string[]): string[] {
  let group = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    const [above = '', below = ''] = [upper[index], lower[index]];
    group = below ? above || group : '';
    if (!below) {
      return above;
    }
    const joined = `${group} ${below}`.trim();
    // Under "Emergency", a bare "Name" or "Mobile" is neither the student's nor a guardian's.
    const alone = meaningOf(below)?.field;
    const standsAlone = alone && alone !== 'name' && alone !== 'phone';
    return !meaningOf(joined) && standsAlone ? below : joined;
  });
}

const SAMPLE_ROWS = 20;

/** The columns that the row at `at` would head, alone or with the row below it. */
export function layoutAt(rows: string[][], at: number, mapping: ColumnMapping): Layout {
  const [upper = [], lower = []] = [rows[at], rows[at + 1]];
  const build = (headers: string[], height: number): Layout => ({
    columns: toColumns(headers, rows.slice(at + height, at + height + SAMPLE_ROWS), mapping),
    height,
  });
  const single = build(upper, 1);
  const isHeaderRow = (row: string[]) => mayBeHeader(row) && row.filter(ideasIn).length > 1;
  if (!isHeaderRow(upper) || !isHeaderRow(lower)) {
    return single;
  }
  const joined = build(joinHeaderRows(upper, lower), 2);
  // A full header under a row of titles stands alone: joining would gain nothing.
  const lowerAlone = build(lower, 2);
  const distinct = (layout: Layout) =>
    new Set(layout.columns.map(({ field }) => field).filter(Boolean)).size;
  return distinct(joined) > Math.max(distinct(single), distinct(lowerAlone)) ? joined : single;
}
