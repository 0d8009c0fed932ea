import {
  MAX_ROSTER_BYTES,
  MAX_ROSTER_STUDENTS,
  readRoster,
  rosterProblems,
  type ColumnMapping,
  type RosterReading,
} from '@school-safety/core/roster';
import { sheetOfCsv } from './csv';
import { sheetsOfWorkbook } from './workbook';

const ZIP = '504b0304';
/** Both .xls files and workbooks with a password begin so. */
const COMPOUND_FILE = 'd0cf11e0';

export async function readRosterFile(
  bytes: Buffer,
  mapping?: ColumnMapping,
): Promise<RosterReading> {
  if (bytes.length > MAX_ROSTER_BYTES) {
    throw rosterProblems.roster_too_large();
  }
  const signature = bytes.toString('hex', 0, 4);
  // Many school systems export a web page under the name .xls.
  const isMarkup = /^\W*<(?:\?xml|!doctype|html|head|meta|style|table|div)/i.test(
    bytes.toString('latin1', 0, 200),
  );
  if (signature === COMPOUND_FILE || isMarkup) {
    throw rosterProblems.roster_old_format();
  }
  const sheets = signature === ZIP ? await sheetsOfWorkbook(bytes) : [sheetOfCsv(bytes)];
  const reading = readRoster(sheets, mapping);
  if (reading.students.length > MAX_ROSTER_STUDENTS) {
    throw rosterProblems.roster_too_large();
  }
  return reading;
}
