import { expect, it } from 'vitest';
import { searchOver } from './roster-search';

const search = searchOver([
  { name: 'Asha Verma', className: '5-A', admissionNo: 'ADM/2021/104' },
  { name: "Zoë D'Souza", className: 'Class 6 B', admissionNo: '2055' },
  { name: 'आशा गुप्ता', className: '5-B', admissionNo: null },
]);

it.each([
  ['  VERMA ash', ['Asha Verma']],
  ['zoe dsouza', ["Zoë D'Souza"]],
  ['आशा', ['आशा गुप्ता']],
  ['5a', ['Asha Verma']],
  ['6B', ["Zoë D'Souza"]],
  ['५', ['Asha Verma', 'आशा गुप्ता']],
  ['adm-2021-104', ['Asha Verma']],
  ['104', ['Asha Verma']],
  ['asha 6', []],
])('finds %s', (typed, names) => {
  expect(search(typed).map(student => student.name)).toEqual(names);
});
