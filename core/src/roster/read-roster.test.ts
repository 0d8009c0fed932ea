import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readRoster } from './read-roster';

const read = (text: string, mapping?) =>
  readRoster([{ name: null, rows: text.split('\n').map(row => row.split(',')) }], mapping);
const faults = ({ problems }) => problems.map(({ row, code }) => `${row} ${code}`);
const listed = ({ students }) => students.map(s => `${s.admissionNo} ${s.name} ${s.className}`);
const adults = ({ students }) =>
  students[0].guardians.map(g => `${g.relation} ${g.name} ${g.phone?.slice(-1) ?? 'none'}`);

it('reads the same students whatever the order of the columns', () => {
  const table = [
    ['Adm No', 'Name', 'Class', 'Sec', 'Father', 'Father Mobile', 'Aadhaar', 'Caste'],
    ['007', 'Tara Menon', 'II', 'a', 'Ravi Menon', '9811100001', '919811100002', 'General'],
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7], { minLength: 8 }), order => {
      const reading = read(table.map(row => order.map(at => row[at])).join('\n'));
      expect(listed(reading)).toEqual(['007 Tara Menon 2-A']);
      expect(adults(reading)).toEqual(['father Ravi Menon 1']);
    }),
  );
});

it('joins a header of two rows with merged cells', () => {
  const reading = read(`Adm No,Student,,Class,Father,,Mother,,Emergency,
,First Name,Last Name,,Name,Mobile,Name,Mobile,Name,Mobile
7,Tara,Menon,2,Ravi,9811100001,Uma,9811100002,Neighbour,9811100003`);
  expect(listed(reading)).toEqual(['7 Tara Menon 2']);
  expect(adults(reading)).toEqual(['father Ravi 1', 'mother Uma 2']);
});

it('follows class titles, repeated headers and totals down a printed list', () => {
  const reading = read(`Hill View School,,,
Class:,II,Section:,A
Sr. No.,Roll No,Name,Mobile
1,11,Tara Menon,9811100001
2,12,Om Das,
3,,,
,,Total: 2,
Class III-B,,,
Sr. No.,Roll No,Name,Mobile
1,11,Ira Bose,9811100002
Class Teacher,,Principal,
Printed on 04/01/2027,,,`);
  expect(listed(reading)).toEqual(['null Tara Menon 2-A', 'null Om Das 2-A', 'null Ira Bose 3-B']);
  expect(reading.problems).toEqual([]);
  expect(reading.notes).toContainEqual({ code: 'class_from_heading', value: '3-B' });
});

it('takes "SR No" for the scholar register only when it does not count up', () => {
  expect(listed(read('SR No,Name,Class\n4410,Tara,2\n3982,Om,2'))[0]).toBe('4410 Tara 2');
  expect(listed(read('SR No,Name,Class\n41,Tara,2\n42,Om,2'))[0]).toBe('null Tara 2');
  expect(listed(read('Student ID,Name,Class,Adm No\nS9,Tara,2,55'))).toEqual(['55 Tara 2']);
});

it('fills a merged class down, and reports a class that was only forgotten', () => {
  expect(listed(read('Class,Sec,Name\n2,A,Tara\n,,Om\n,B,Ira\n3,A,Ved\n,,Zain')).join()).toBe(
    'null Tara 2-A,null Om 2-A,null Ira 2-B,null Ved 3-A,null Zain 3-A',
  );
  expect(faults(read('Class,Name\n2,Tara\n,Om\n3,Ved'))).toEqual(['3 no_class']);
});

it.each([
  [
    'Father,Mobile,Mother,Mobile\nRavi,9811100001,Uma,9811100002',
    ['father Ravi 1', 'mother Uma 2'],
  ],
  [
    'Father,Mother,Mobile\nRavi,Uma,9811100001',
    ['parent Ravi / Uma 1', 'father Ravi none', 'mother Uma none'],
  ],
  ['Father,Mother,Mobile\nLate Ravi,Uma,9811100001', ['mother Uma 1']],
  ['Father,Mobile\nLt. Col. Ravi,9811100001', ['father Lt. Col. Ravi 1']],
  ['Mobile,Mother,Mother Mobile\n9811100001,Uma,9811100001', ['mother Uma 1']],
  ['Guardian,Relation,Mobile\nAjay,Uncle,9811100001', ['uncle Ajay 1']],
  ['Mobile\n9811100001', ['guardian null 1']],
])('says whose number it is only as far as the file does: %j', (columns, expected) => {
  const [header, row] = columns.split('\n');
  expect(adults(read(`Name,Class,${header}\nTara,2,${row}`))).toEqual(expected);
});

it('field case 17: a phone rounded by a spreadsheet is a problem on its row, never a number', () => {
  const reading = read('Adm No,Name,Class,Father,Father Mobile\n7,Tara,2,Ravi,9.19E+11');
  expect(adults(reading)).toEqual(['father Ravi none']);
  expect(reading.problems).toMatchObject([
    { row: 2, column: 'Father Mobile', code: 'rounded_phone', value: '9.19E+11' },
  ]);
});

it('leaves out and reports each row that it cannot trust', () => {
  const reading = read(`Adm No,Name,Class,Status
a7,Tara,2,Active
A7,Om,2,
8,,2,
9,???? ???,2,
10,Ira,14,
11,Ved,2,TC Issued
2.03E+11,Zain,2,
12,Das,Mira,2,Active`);
  expect(listed(reading)).toEqual(['a7 Tara 2']);
  expect(faults(reading)).toEqual([
    '3 repeated_admission_no',
    '4 no_name',
    '5 lost_letters',
    '6 unknown_class',
    '7 has_left',
    '8 rounded_admission_no',
    '9 extra_cells',
  ]);
});

it('offers unknown headers for mapping by hand, and obeys the mapping', () => {
  const file = 'Hill View School\nFolio,Balak,Toli,Mobile\n7,Tara,2,9811100001';
  expect(faults(read(file))).toEqual(['2 no_name_column']);
  expect(read(file).columns.map(column => column.field)).toEqual([null, null, null, 'phone']);
  const mapped = read(file, [
    { header: 'Folio', field: 'admissionNo' },
    { header: 'Balak', field: 'name' },
    { header: 'Toli', field: 'class' },
    { header: 'Mobile', field: null },
  ]);
  expect(listed(mapped)).toEqual(['7 Tara 2']);
  expect(adults(mapped)).toEqual([]);
});

it('says so when a list has no header', () => {
  expect(faults(read('7,Tara Menon,2 A,9811100001'))).toEqual(['1 no_header']);
});
