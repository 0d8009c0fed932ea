import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, instantOf } from '../common';
import { directionAt, planOf, termsOf } from './calendar';

const ZONE = 'Asia/Kolkata';
const week = {
  timeZone: ZONE,
  startTime: '08:00',
  endTime: '14:00',
  workingDays: [1, 2, 3, 4, 5, 6],
  saturdaysOff: [2, 4],
  entries: [],
};
const entry = (kind, fromDay, more = {}) => ({
  kind,
  name: kind,
  fromDay,
  toDay: fromDay,
  startTime: null,
  endTime: null,
  classIds: [],
  ...more,
});
const withEntries = (...entries) => ({ ...week, entries });
const anyDay = fc.nat(3000).map(offset => addDays('2026-01-01', offset));

describe('the calendar', () => {
  it('closes on Sundays and on second and fourth Saturdays', () => {
    const days = ['02', '03', '04', '09', '16', '23', '30'];
    const open = days.filter(date => planOf(week, `2027-01-${date}`).open);
    expect(open).toEqual(['02', '04', '16', '30']);
  });

  it('changes hours without opening a day off', () => {
    const hours = { toDay: '2027-01-31', startTime: '09:00', endTime: '13:00' };
    const winter = withEntries(entry('hours', '2027-01-01', hours));
    expect(planOf(winter, '2027-01-04')).toMatchObject({ open: true, startTime: '09:00' });
    expect(planOf(winter, '2027-01-03')).toMatchObject({ open: false, note: null });
  });

  it("lets a class's own entry overrule the school's", () => {
    const calendar = withEntries(
      entry('working', '2027-01-04', { classIds: ['ten'], startTime: '10:00', endTime: '12:00' }),
      entry('holiday', '2027-01-04'),
    );
    expect(planOf(calendar, '2027-01-04', 'ten')).toMatchObject({ open: true, endTime: '12:00' });
    expect(planOf(calendar, '2027-01-04', 'six').open).toBe(false);
    expect(planOf(calendar, '2027-01-04').open).toBe(false);
  });

  it('keeps a closure closed whatever else is entered', () => {
    const kinds = fc.array(fc.constantFrom('holiday', 'hours', 'working'));
    fc.assert(
      fc.property(anyDay, kinds, (day, others) => {
        const later = others.map(kind => entry(kind, day, { classIds: ['ten'] }));
        expect(planOf(withEntries(entry('closure', day), ...later), day, 'ten').open).toBe(false);
      }),
    );
  });

  it('turns the gates to departures halfway through the day', () => {
    const plan = planOf(week, '2027-01-04');
    const at = time => directionAt(plan, ZONE, instantOf(plan.day, time, ZONE));
    expect(['05:00', '10:59', '11:00', '18:00'].map(at)).toEqual([
      'entry',
      'entry',
      'exit',
      'exit',
    ]);
  });

  it.each([
    ['before admission', { admittedOn: '2027-01-05' }],
    ['from withdrawal on', { withdrawnOn: '2027-01-04' }],
    ['while not live', { liveSince: null }],
    ['when added after the start', { liveSince: instantOf('2027-01-04', '08:01', ZONE) }],
  ])('awaits nobody %s', (_, change) => {
    const plan = planOf(week, '2027-01-04');
    const student = { admittedOn: '2027-01-04', withdrawnOn: null, liveSince: new Date(0) };
    expect(termsOf(plan, ZONE, student).absentAt).toEqual(instantOf(plan.day, '09:00', ZONE));
    expect(termsOf(plan, ZONE, { ...student, ...change }).absentAt).toBeNull();
  });
});
