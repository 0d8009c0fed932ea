import { buffer } from 'node:stream/consumers';
import { Problem } from '@school-safety/core/common';
import {
  MAX_ROSTER_COLUMNS,
  MAX_ROSTER_ROWS,
  MAX_ROSTER_UNPACKED_BYTES,
  rosterProblems,
  type Sheet,
} from '@school-safety/core/roster';
import readWorkbook from 'read-excel-file/universal';
import { fromBufferPromise } from 'yauzl';

const MAX_PARTS = 1000;
const LAST_EXCEL_ROW = 1_048_576;
const ROW_OR_CELL = /<(?:\w{1,20}:)?(row|c)\s([^<>]*)>(?=\s*(<\/)?)/g;
const ADDRESS = /(?:^|\s)r\s*=\s*["']([^"']*)/g;

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** How far a part's cells reach. Offices format whole rows and columns, so empty cells are free. */
function reachOf(xml: string) {
  const reach = { filledRows: 0, rows: 0, columns: 0 };
  for (const [, tag, attributes = '', closesAtOnce] of xml.matchAll(ROW_OR_CELL)) {
    const isFilledCell = tag === 'c' && !closesAtOnce && !attributes.endsWith('/');
    for (const [, address = ''] of attributes.matchAll(ADDRESS)) {
      const [, letters = '', digits] = /^([A-Z]*)(\d+)$/.exec(address) ?? [];
      const row = Number(digits ?? Infinity);
      reach.rows = Math.max(reach.rows, row);
      if (isFilledCell) {
        reach.filledRows = Math.max(reach.filledRows, row);
        reach.columns = Math.max(reach.columns, columnNumber(letters));
      }
    }
  }
  return reach;
}

/**
 * The library unpacks every part and pads each sheet to its furthest cell, so a few kilobytes
 * could fill the memory. yauzl stops at a part that is longer than it claims to be.
 */
async function refuseOversized(bytes: Buffer): Promise<void> {
  const archive = await fromBufferPromise(bytes);
  let [unpacked, rows, filledRows] = [0, 0, 0];
  for await (const part of archive.eachEntry()) {
    unpacked += part.uncompressedSize;
    if (unpacked > MAX_ROSTER_UNPACKED_BYTES || archive.entryCount > MAX_PARTS) {
      throw rosterProblems.roster_too_large();
    }
    const reach = reachOf((await buffer(await archive.openReadStreamPromise(part))).toString());
    rows += reach.rows;
    filledRows += reach.filledRows;
    if (
      reach.columns > MAX_ROSTER_COLUMNS ||
      filledRows > MAX_ROSTER_ROWS ||
      rows > LAST_EXCEL_ROW + MAX_ROSTER_ROWS
    ) {
      throw rosterProblems.roster_too_large();
    }
  }
}

const textOf = (cell: unknown): string =>
  cell instanceof Date ? (cell.toJSON() ?? '').slice(0, 10) : String(cell ?? '');

export async function sheetsOfWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    await refuseOversized(bytes);
    const sheets = await readWorkbook(new Blob([new Uint8Array(bytes)]));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map(row => row.map(textOf)),
    }));
  } catch (error) {
    throw error instanceof Problem ? error : rosterProblems.roster_unreadable();
  }
}
