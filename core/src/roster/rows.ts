import { hasLetter, isPlaceholder, undoNumberFormat } from './cells';
import { readClassName } from './class-names';
import { readGuardians, type Report } from './guardians';
import { isPhoneField, type Column } from './layout';
import type { RosterField, RosterStudent } from './reading';

const MAX_NAME_LENGTH = 100;
const MAX_ADMISSION_NO_LENGTH = 30;

const FOOTER =
  /^(?:(?:(?:grand|sub|class) ?)?totals?\b|(?:no\.? of|number of) |(?:printed|generated|prepared|exported|downloaded|checked|verified) (?:on|by|at)\b|report generated|page \d|end of |signature|sign\.? of|(?:class teacher|principal|head ?master|head ?mistress|boys|girls|note|date|count|strength)(?:$| ?[:=-]| \d| sign)|(?:कुल|योग|हस्ताक्षर|মোট|সর্বমোট)(?:$|[ :]))/i;
const HAS_LEFT =
  /^(?:left|t\.?c\b|in-?active|drop(?:ped)? ?-?out|pass(?:ed)? ?-?out|withdrawn|transferred|struck off|alumni|cancell?ed)/i;

export const columnOf = (columns: Column[], wanted: RosterField): Column | undefined =>
  columns.find(({ field }) => field === wanted);

export function cellOf(row: string[], columns: Column[], field: RosterField): string {
  const cell = row[columnOf(columns, field)?.index ?? -1] ?? '';
  return isPlaceholder(cell) ? '' : cell;
}

const nameIn = (row: string[], columns: Column[]): string => {
  const [full = '', ...parts] = (['name', 'firstName', 'middleName', 'lastName'] as const).map(
    field => cellOf(row, columns, field),
  );
  // Beside a "Surname" column, "Name" may hold the given name alone.
  const [first = '', , last = ''] = parts;
  if (full && (first || full.toLowerCase().includes(last.toLowerCase()))) {
    return full;
  }
  return [full, ...parts].filter(Boolean).join(' ');
};

export const hasPhoneDigits = (row: string[], columns: Column[]): boolean =>
  columns.some(({ field, index }) => isPhoneField(field) && /\p{Nd}{4}/u.test(row[index] ?? ''));

/** Whether a row is part of the page and not of the list: a total, a footer, column numbers. */
export function isFurniture(row: string[], columns: Column[]): boolean {
  const filled = row.filter(cell => !isPlaceholder(cell));
  const isFooter = FOOTER.test(filled.find(hasLetter) ?? '');
  if (hasPhoneDigits(row, columns)) {
    return isFooter && (!hasLetter(nameIn(row, columns)) || FOOTER.test(nameIn(row, columns)));
  }
  const isColumnNumbers = [...nameIn(row, columns).split(' '), ...filled.slice(0, 3)].every(cell =>
    /^[([-]?\p{Nd}{1,3}[)\].]?$/u.test(cell),
  );
  const isAboutSomeone =
    nameIn(row, columns) !== '' ||
    /^\S*\p{Nd}\S*$/u.test(cellOf(row, columns, 'admissionNo')) ||
    (filled.length > 1 &&
      columns.some(({ field, index }) => field?.endsWith('Name') && hasLetter(row[index] ?? '')));
  return isColumnNumbers || !isAboutSomeone || isFooter;
}

/** The student of one row, or null if the row must be left out, which is then reported. */
export function readStudent(
  row: string[],
  columns: Column[],
  classText: string,
  report: Report,
): Omit<RosterStudent, 'sheet' | 'row'> | null {
  const cell = (field: RosterField) => cellOf(row, columns, field);
  const leaveOut = (field: RosterField, code: Parameters<Report>[1], value = '') => {
    report(columnOf(columns, field), code, value);
    return null;
  };
  const name = nameIn(row, columns);
  const nameField = columnOf(columns, 'name') ? 'name' : 'firstName';
  const admissionNo = undoNumberFormat(cell('admissionNo'));

  if (/\?\?|\ufffd/.test(name)) {
    return leaveOut(nameField, 'lost_letters');
  }
  if (!hasLetter(name) || /^#[A-Z/0]+[!?]$/.test(name)) {
    return leaveOut(nameField, 'no_name');
  }
  if (name.length > MAX_NAME_LENGTH) {
    return leaveOut(nameField, 'too_long');
  }
  if (admissionNo === null) {
    return leaveOut('admissionNo', 'rounded_admission_no', cell('admissionNo'));
  }
  if (admissionNo.length > MAX_ADMISSION_NO_LENGTH) {
    return leaveOut('admissionNo', 'too_long');
  }
  if (HAS_LEFT.test(cell('status'))) {
    return leaveOut('status', 'has_left', cell('status'));
  }
  if (!classText) {
    return leaveOut('class', 'no_class');
  }
  const className = readClassName(classText, cell('section'), cell('stream'));
  if (!className) {
    return leaveOut('class', 'unknown_class', `${classText} ${cell('section')}`.trim());
  }
  const guardians = readGuardians(row, columns, report);
  return { admissionNo: admissionNo || null, name, className, guardians };
}
