import { MINUTE, after, instantOf, weekdayOf } from '../common';
import { isOnRoll, type TimeAtSchool } from '../students';

export const LATE_AFTER = 15 * MINUTE;
export const ABSENT_AFTER = 60 * MINUTE;

export const DIRECTIONS = ['entry', 'exit'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/**
 * - holiday: a planned day off.
 * - closure: an unplanned one, announced to the guardians. It overrules every other entry.
 * - hours: other hours on the days that are open anyway.
 * - working: opens a day that would be off, with its hours.
 */
export const CALENDAR_KINDS = ['holiday', 'closure', 'hours', 'working'] as const;
export type CalendarKind = (typeof CALENDAR_KINDS)[number];

export const setsHours = (kind: CalendarKind): boolean => kind === 'hours' || kind === 'working';

export interface CalendarRule {
  kind: CalendarKind;
  name: string;
  fromDay: string;
  toDay: string;
  startTime: string | null;
  endTime: string | null;
  /** Empty for the whole school. */
  classIds: string[];
}

export interface SchoolCalendar {
  timeZone: string;
  startTime: string;
  endTime: string;
  workingDays: number[];
  saturdaysOff: number[];
  /** Oldest first: of two entries that disagree, the later one holds. */
  entries: CalendarRule[];
}

export interface DayPlan {
  day: string;
  open: boolean;
  startTime: string;
  endTime: string;
  /** The name of the calendar entry that changed the day. */
  note: string | null;
}

function isWorkingWeekday({ workingDays, saturdaysOff }: SchoolCalendar, day: string): boolean {
  const weekday = weekdayOf(day);
  const weekOfMonth = Math.ceil(Number(day.slice(8)) / 7);
  return workingDays.includes(weekday) && !(weekday === 6 && saturdaysOff.includes(weekOfMonth));
}

/** What a day holds for a class, or without one for the school as a whole. */
export function planOf(calendar: SchoolCalendar, day: string, classId?: string): DayPlan {
  const onDay = calendar.entries.filter(entry => entry.fromDay <= day && day <= entry.toDay);
  const strongestFirst = [
    ...onDay.filter(entry => entry.classIds.length === 0),
    ...onDay.filter(entry => classId !== undefined && entry.classIds.includes(classId)),
  ].reverse();
  const strongest = (...kinds: CalendarKind[]) =>
    strongestFirst.find(entry => kinds.includes(entry.kind));

  const opening = strongest('closure') ?? strongest('holiday', 'working');
  const open = opening ? opening.kind === 'working' : isWorkingWeekday(calendar, day);
  const hours = open ? strongest('hours', 'working') : undefined;
  return {
    day,
    open,
    startTime: hours?.startTime ?? calendar.startTime,
    endTime: hours?.endTime ?? calendar.endTime,
    note: (hours ?? opening)?.name ?? null,
  };
}

export interface Deadlines {
  startsAt: Date;
  /** An entry after this is late. */
  lateAt: Date;
  /** From this on, a student with no entry is absent. */
  absentAt: Date;
  /** Gates turn from arrivals to departures halfway through the day. */
  departuresAt: Date;
}

export function deadlinesOf(plan: DayPlan, timeZone: string): Deadlines {
  const startsAt = instantOf(plan.day, plan.startTime, timeZone);
  const length = instantOf(plan.day, plan.endTime, timeZone).getTime() - startsAt.getTime();
  return {
    startsAt,
    lateAt: after(startsAt, LATE_AFTER),
    absentAt: after(startsAt, ABSENT_AFTER),
    departuresAt: after(startsAt, length / 2),
  };
}

/** Whether the timetable expects arrivals or departures at a moment of the planned day. */
export const directionAt = (plan: DayPlan, timeZone: string, at: Date): Direction =>
  at < deadlinesOf(plan, timeZone).departuresAt ? 'entry' : 'exit';

export interface Enrolment extends TimeAtSchool {
  /** When the guardians' numbers were confirmed; null until then. */
  liveSince: Date | null;
}

/** What the calendar asks of one student on one day. */
export interface DayTerms {
  open: boolean;
  lateAt: Date;
  /** Null for a student whom the cut-off must not mark absent. */
  absentAt: Date | null;
}

export function termsOf(plan: DayPlan, timeZone: string, student: Enrolment): DayTerms {
  const { startsAt, lateAt, absentAt } = deadlinesOf(plan, timeZone);
  const open = plan.open && isOnRoll(student, plan.day);
  const awaited = open && student.liveSince !== null && student.liveSince <= startsAt;
  return { open, lateAt, absentAt: awaited ? absentAt : null };
}
