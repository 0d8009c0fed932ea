import fc from 'fast-check';
import { expect, it } from 'vitest';
import { STATUSES } from '../attendance';
import { addMonths, daysOfMonth, tallyMonth } from './register';

const days = daysOfMonth('2027-02').map((day, index) => ({ day, open: index % 7 !== 6 }));
const onRoll = { admittedOn: '2026-04-01', withdrawnOn: null };
const recorded = statuses => new Map(statuses.map((status, index) => [days[index].day, status]));

it('knows the length of each month', () => {
  expect(daysOfMonth('2028-02')).toHaveLength(29);
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

it('marks a student under 75%, and not one exactly on it', () => {
  const month = ['present', 'late', 'on_duty', 'absent', 'leave'];
  expect(tallyMonth(days, onRoll, recorded(month), '2027-02-04')).toMatchObject({
    percent: 75,
    low: false,
  });
  expect(tallyMonth(days, onRoll, recorded(month), '2027-02-05')).toMatchObject({
    percent: 60,
    low: true,
  });
});

it('counts only open days on the roll that have come, whatever was recorded', () => {
  const dayOfMonth = fc.constantFrom(...days.map(({ day }) => day));
  const statuses = fc.array(fc.constantFrom(...STATUSES, null), { maxLength: 28 });
  fc.assert(
    fc.property(statuses, dayOfMonth, dayOfMonth, (month, admittedOn, today) => {
      const tally = tallyMonth(days, { admittedOn, withdrawnOn: null }, recorded(month), today);
      const possible = days.filter(({ day, open }) => open && admittedOn <= day && day <= today);
      expect(tally.workingDays).toBeLessThanOrEqual(possible.length);
      expect(tally.present).toBeLessThanOrEqual(tally.workingDays);
      expect(tally.low).toBe(tally.percent !== null && tally.percent < 75);
    }),
  );
});
