import { countsAsPresent, type Status } from '../attendance';
import { addDays, daysBetween } from '../common';
import { isOnRoll, type TimeAtSchool } from '../students';

/** Boards ask for this share of working days before a student may sit their examinations. */
export const LOW_ATTENDANCE_PERCENT = 75;

/** A month, as YYYY-MM, some months on. */
export function addMonths(month: string, count: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return first.toISOString().slice(0, 7);
}

export const daysOfMonth = (month: string): string[] =>
  daysBetween(`${month}-01`, addDays(`${addMonths(month, 1)}-01`, -1));

export interface RegisterDay {
  day: string;
  open: boolean;
}

export interface RegisterTally {
  /** One for each day of the month; null where the student was not on this class's roll. */
  marks: (Status | null)[];
  present: number;
  workingDays: number;
  percent: number | null;
  low: boolean;
}

/**
 * One student's month. A working day counts once it has come and has a mark, so neither a day
 * before the class went live nor leave told in advance lowers the percentage.
 */
export function tallyMonth(
  days: RegisterDay[],
  student: TimeAtSchool,
  recorded: ReadonlyMap<string, Status | null>,
  today: string,
): RegisterTally {
  let [present, workingDays] = [0, 0];
  const marks = days.map(({ day, open }) => {
    const status = recorded.get(day);
    if (status === null || !isOnRoll(student, day)) {
      return null;
    }
    const mark = open ? (status ?? 'expected') : 'off';
    if (day <= today && mark !== 'expected' && mark !== 'off') {
      workingDays++;
      present += Number(countsAsPresent(mark));
    }
    return mark;
  });
  return {
    marks,
    present,
    workingDays,
    // Rounded down, so that a student under the limit is never shown as 75%.
    percent: workingDays ? Math.floor((present * 1000) / workingDays) / 10 : null,
    low: present * 100 < workingDays * LOW_ATTENDANCE_PERCENT,
  };
}

/** The letters of a paper register, which are the same in every language. */
export const REGISTER_LETTERS: Record<Status, string> = {
  present: 'P',
  late: 'LT',
  on_duty: 'OD',
  absent: 'A',
  leave: 'L',
  off: 'H',
  expected: '',
};
