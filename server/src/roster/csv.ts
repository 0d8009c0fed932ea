import {
  MAX_ROSTER_COLUMNS,
  MAX_ROSTER_ROWS,
  rosterProblems,
  type Sheet,
} from '@school-safety/core/roster';
import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROWS = 50;

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw rosterProblems.roster_not_text();
  }
}

/** Papa's own guess wants rows of one length, which a title above the header defeats. */
function delimiterOf(text: string): string {
  const cellCount = (delimiter: string) =>
    Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_ROWS }).data.flat().length;
  return DELIMITERS.reduce((best, next) => (cellCount(next) > cellCount(best) ? next : best));
}

export function sheetOfCsv(bytes: Buffer): Sheet {
  const text = decode(bytes).replace(/\r+\n?/g, '\n');
  if (text.includes('\0')) {
    throw rosterProblems.roster_not_text();
  }
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: delimiterOf(text.slice(0, 100_000)),
    newline: '\n',
    preview: MAX_ROSTER_ROWS + 1,
  });
  // An open quote swallows the rows after it, and those students would be lost without a word.
  const [broken] = errors;
  if (broken) {
    throw rosterProblems.roster_open_quote({ values: { row: (broken.row ?? 0) + 1 } });
  }
  if (
    data.length > MAX_ROSTER_ROWS ||
    data.some(row => row.slice(MAX_ROSTER_COLUMNS).some(Boolean))
  ) {
    throw rosterProblems.roster_too_large();
  }
  return { name: null, rows: data.map(row => row.slice(0, MAX_ROSTER_COLUMNS)) };
}
