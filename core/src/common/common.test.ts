import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import {
  addDays,
  clockTimeOf,
  dayOf,
  daysBetween,
  instantOf,
  line,
  normalisePhone,
  text,
  weekdayOf,
} from '.';

test.each([
  '9000000011',
  '+91 90000 00011',
  '090000-00011',
  '919000000011',
  '0091 9000000011',
  '(+91) 90000.00011',
  '\u202a+91\u00a090000\u00a000011\u202c',
  '९०००००००११',
  '৯০০০০০০০১১',
])('%s is read as one number', typed => {
  expect(normalisePhone(typed)).toBe('+919000000011');
});

test.each([
  '',
  '90000003',
  '9.19E+11',
  '1234567890',
  'call 9000000011',
  '9000000011 x12',
  '900000001112',
])('"%s" is never guessed into a number', typed => {
  expect(normalisePhone(typed)).toBeNull();
});

const zone = fc.constantFrom(
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'America/New_York',
  'Pacific/Auckland',
);
const time = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });

test("a school's day and clock agree with the zone database", () => {
  fc.assert(
    fc.property(time, zone, (at, name) => {
      const [day, clock] = [dayOf(at, name), clockTimeOf(at, name)];
      expect(`${day} ${clock} ${weekdayOf(day)}`).toBe(
        moment.tz(at, name).format('YYYY-MM-DD HH:mm E'),
      );
      expect(instantOf(day, clock, name)).toEqual(moment.tz(`${day} ${clock}`, name).toDate());
    }),
  );
});

test('a range of days includes both ends', () => {
  expect(daysBetween('2028-02-28', addDays('2028-02-28', 2))).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
  expect(daysBetween('2028-03-02', '2028-02-28')).toEqual([]);
});

test('text is tidied, and refused only where it cannot be stored', () => {
  expect(line(40).parse('  Anita \u00a0 D’Souza 🙂\n')).toBe('Anita D’Souza 🙂');
  expect(['a\0b', 'a\ud83d', '\ude42'].map(typed => text(40).safeParse(typed).success)).toEqual([
    false,
    false,
    false,
  ]);
});
