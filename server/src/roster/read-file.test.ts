import { MAX_ROSTER_BYTES } from '@school-safety/core/roster';
import { describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { readRosterFile } from './read-file';

const csv = (text: string) => readRosterFile(Buffer.from(text));
const workbook = sheets => writeWorkbook(sheets).toBuffer();
const HEADER = ['Adm No', 'Name', 'Class', 'Mobile'];
const ROW = ['17', 'Tara Menon', '2 A', '9811100001'];

describe('a CSV file', () => {
  it.each([',', ';', '\t', '|'])('is split at %j under a title without it', async delimiter => {
    const lines = ['\ufeffHill View School', '', HEADER.join(delimiter), ROW.join(delimiter)];
    const { students, problems } = await csv(lines.join('\r\n'));
    expect(students).toMatchObject([{ row: 4, name: 'Tara Menon', className: '2-A' }]);
    expect(problems).toEqual([]);
  });

  it('counts a cell of two lines as one row', async () => {
    const { problems } = await csv('Name,Class,Address\nTara,2,"Lane 4\nPune"\nOm,,Pune');
    expect(problems).toMatchObject([{ row: 3, code: 'no_class' }]);
  });

  it('is refused at a quote that would swallow the rows after it', async () => {
    await expect(csv('Name,Class\nTara,2\n"Om,2\nIra,2')).rejects.toMatchObject({
      code: 'roster_open_quote',
      particulars: { values: { row: 3 } },
    });
  });
});

describe('a workbook', () => {
  it('is read with a sheet for each class and numbers stored as numbers', async () => {
    const header = ['GR No', 'Name', 'Mobile'];
    const { students, notes } = await readRosterFile(
      await workbook([
        { sheet: 'Read me', data: [['Fill in one sheet for each class']] },
        { sheet: 'VI B', data: [header, [31, 'Tara Menon', 9811100001]] },
        { sheet: 'UKG', data: [header, [32, 'Om Menon', 919811100001]] },
      ]),
    );
    const guardians = [{ phone: '+919811100001' }];
    expect(students).toMatchObject([
      { sheet: 'VI B', admissionNo: '31', className: '6-B', guardians },
      { sheet: 'UKG', admissionNo: '32', className: 'UKG', guardians },
    ]);
    expect(notes).toContainEqual({ code: 'sheet_skipped', value: 'Read me' });
  });

  it('is refused when it unpacks past the limit', async () => {
    const data = Array.from({ length: 1500 }, (_, row) => [`${row}`.padEnd(30_000, 'a')]);
    const packed = await workbook([{ data }]);
    expect(packed.length).toBeLessThan(MAX_ROSTER_BYTES);
    await expect(readRosterFile(packed)).rejects.toMatchObject({ code: 'roster_too_large' });
  });

  it('is refused when one cell lies far out', async () => {
    const packed = await workbook([{ data: [HEADER, [...Array(5000).fill(null), 'stray']] }]);
    await expect(readRosterFile(packed)).rejects.toMatchObject({ code: 'roster_too_large' });
  });
});

it.each([
  ['roster_old_format', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['roster_old_format', Buffer.from('<html><table><tr><td>Name')],
  ['roster_not_text', Buffer.from('Name,Class\nRené,2', 'latin1')],
  ['roster_not_text', Buffer.from('Name,Class', 'utf16le')],
  ['roster_unreadable', Buffer.from('PK\x03\x04 cut short')],
  ['roster_too_large', Buffer.alloc(MAX_ROSTER_BYTES + 1, 'a')],
  ['roster_too_large', Buffer.from('a,b\n'.repeat(20_001))],
])('answers %s to a file that it cannot take', async (code, bytes) => {
  await expect(readRosterFile(bytes)).rejects.toMatchObject({ code });
});
