import { nameKey, tidyCell } from './cells';
import { classInHeading, readClassName } from './class-names';
import type { Report } from './guardians';
import { ideasIn } from './headers';
import {
  countFields,
  isPhoneField,
  layoutAt,
  mayBeHeader,
  namesStudents,
  type Column,
  type Layout,
} from './layout';
import {
  MAX_ROSTER_COLUMNS,
  type ColumnMapping,
  type RosterNote,
  type RosterReading,
  type RosterStudent,
  type Sheet,
} from './reading';
import { cellOf, columnOf, hasPhoneDigits, isFurniture, readStudent } from './rows';

const HEADER_SEARCH_ROWS = 30;
const DITTO = /^(?:["”“〃]|''|,,|-* ?do ?-*|ditto|same)$/i;

interface Entry {
  row: number;
  cells: string[];
  columns: Column[];
  /** How many cells the header's own row has. */
  width: number;
  /** The class that the nearest title above, or else the sheet's name, announces. */
  heading: string | null;
}

/** Walks a sheet, in which headers and class titles may recur, and keeps the rows of the list. */
function listEntries(rows: string[][], sheetName: string | null, mapping: ColumnMapping) {
  const entries: Entry[] = [];
  const allColumns: Column[] = [];
  const mapped = new Set(mapping.map(({ header }) => header));
  let table: Pick<Entry, 'columns' | 'width'> | null = null;
  let heading = sheetName && classInHeading(sheetName);
  for (let at = 0; at < rows.length; at++) {
    const cells = rows[at] ?? [];
    const known = mayBeHeader(cells) ? cells.filter(cell => mapped.has(cell) || ideasIn(cell)) : [];
    const layout: Layout | null =
      known.length > (table ? 1 : 0) ? layoutAt(rows, at, mapping) : null;
    if (layout && namesStudents(layout)) {
      const width = Math.max(...rows.slice(at, at + layout.height).map(row => row.length));
      table = { columns: layout.columns, width };
      allColumns.push(...layout.columns);
      at += layout.height - 1;
      continue;
    }
    const filled = cells.filter(Boolean);
    const mayBeTitle =
      !table ||
      (!hasPhoneDigits(cells, table.columns) &&
        (filled.length === 1 || /^(?:class|std|grade|कक्षा|শ্রে)/i.test(filled[0] ?? '')) &&
        (filled.length === 1 || !readClassName(cellOf(cells, table.columns, 'class'))) &&
        !/^\d+$/.test(filled.join('')));
    const title = mayBeTitle ? classInHeading(filled.join(' ')) : null;
    if (title) {
      heading = title;
    } else if (table && !isFurniture(cells, table.columns)) {
      entries.push({ row: at + 1, cells, heading, ...table });
    }
  }
  return { entries, columns: allColumns };
}

/** The likeliest header row of a sheet in which no column of names was recognised. */
function guessHeader(rows: string[][], mapping: ColumnMapping) {
  const [best] = rows
    .slice(0, HEADER_SEARCH_ROWS)
    .flatMap((row, at) => (mayBeHeader(row) ? [{ at, layout: layoutAt(rows, at, mapping) }] : []))
    .sort(
      (a, b) =>
        countFields(b.layout) - countFields(a.layout) ||
        b.layout.columns.length - a.layout.columns.length,
    );
  return best;
}

/** Gives each entry the text of its class: its own cell's, a merged cell's above, or a title's. */
function withClasses(entries: Entry[], note: (note: RosterNote) => void) {
  const own = (entry: Entry) => cellOf(entry.cells, entry.columns, 'class');
  // One blank among filled cells is a slip; mostly blank cells were merged down the column.
  const isMerged = entries.filter(own).length * 2 < entries.length;
  let above = { text: '', section: '' };
  return entries.map(entry => {
    const { cells, columns, heading } = entry;
    const text = own(entry);
    const section = cellOf(cells, columns, 'section');
    if (above.text && (DITTO.test(text) || (!text && isMerged))) {
      above = { ...above, section: section && !DITTO.test(section) ? section : above.section };
      note({ code: 'class_filled_down', value: above.text });
      const sectionAt = columnOf(columns, 'section')?.index;
      const filledDown = cells.map((cell, index) => (index === sectionAt ? above.section : cell));
      return { ...entry, cells: filledDown, classText: above.text };
    }
    above = text ? { text, section } : above;
    const titleAddsSection = text && !section && heading?.startsWith(`${readClassName(text)}-`);
    if (heading && ((!text && isMerged) || titleAddsSection)) {
      note({ code: 'class_from_heading', value: heading });
      return { ...entry, classText: heading };
    }
    return { ...entry, classText: text };
  });
}

/** What makes two rows one student. Two children of one name in one class differ in parents. */
const identityOf = ({ admissionNo, name, className, guardians }: RosterStudent): string =>
  admissionNo?.toLowerCase() ?? JSON.stringify([nameKey(name), className, guardians]);

/** Reads a school's list of students from the tables of one file. */
export function readRoster(sheets: Sheet[], mapping: ColumnMapping = []): RosterReading {
  const reading: RosterReading = { students: [], problems: [], notes: [], columns: [] };
  const notes = new Map<string, RosterNote>();
  const note = (next: RosterNote) => notes.set(`${next.code} ${next.value}`, next);
  const identities = new Set<string>();
  const tables = sheets.map(({ name, rows: raw }) => {
    const rows = raw.map(row => row.map(cell => cell && tidyCell(cell)));
    return { sheet: name, rows, ...listEntries(rows, name, mapping) };
  });
  const columns = tables.flatMap(table => table.columns);

  for (const { sheet, rows, entries } of tables) {
    if (sheet && columns.length > 0 && entries.length === 0 && rows.length > 0) {
      note({ code: 'sheet_skipped', value: sheet });
    }
    for (const entry of withClasses(entries, note)) {
      const { row, cells } = entry;
      const report: Report = (column, code, value = '') =>
        reading.problems.push({ sheet, row, column: column?.header ?? null, code, value });
      if (cells.slice(entry.width).some(Boolean)) {
        report(undefined, 'extra_cells');
        continue;
      }
      const read = readStudent(cells, entry.columns, entry.classText, report);
      const student = read && { sheet, row, ...read };
      if (student && identities.has(identityOf(student))) {
        const code = student.admissionNo ? 'repeated_admission_no' : 'repeated_student';
        report(columnOf(entry.columns, 'admissionNo'), code, student.admissionNo ?? '');
      } else if (student) {
        identities.add(identityOf(student));
        reading.students.push(student);
      }
    }
  }

  if (columns.length === 0) {
    const { sheet = null, rows = [] } = tables.find(table => table.rows.length > 0) ?? {};
    const guess = guessHeader(rows, mapping);
    const code = guess ? 'no_name_column' : 'no_header';
    reading.problems.push({ sheet, row: (guess?.at ?? 0) + 1, column: null, code, value: '' });
    columns.push(...(guess?.layout.columns ?? []));
  } else if (!columns.some(({ field }) => isPhoneField(field))) {
    note({ code: 'no_phone_column', value: '' });
  }
  const byHeader = new Map(columns.map(({ header, field }) => [header, { header, field }]));
  return {
    ...reading,
    notes: [...notes.values()],
    columns: [...byHeader.values()].slice(0, MAX_ROSTER_COLUMNS),
  };
}
