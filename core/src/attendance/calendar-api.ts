import { z } from 'zod';
import { addDays, clockTime, day, done, endpoint, id, line } from '../common';
import { CALENDAR_KINDS, setsHours } from './calendar';

const MAX_CALENDAR_DAYS = 366;

/** Checks that `fromDay` to `toDay` is a range of at most so many days. */
export const spansAtMost = (days: number) =>
  z.superRefine<{ fromDay: string; toDay: string }>(({ fromDay, toDay }, context) => {
    if (toDay < fromDay) {
      context.addIssue({ code: 'custom', path: ['toDay'], message: 'ends_before_start' });
    } else if (context.issues.length === 0 && toDay >= addDays(fromDay, days)) {
      context.addIssue({ code: 'custom', path: ['toDay'], message: 'too_long' });
    }
  });

export const dayPlan = z.object({
  day,
  open: z.boolean(),
  startTime: clockTime,
  endTime: clockTime,
  note: z.string().nullable(),
});

const entryFields = z.object({
  kind: z.enum(CALENDAR_KINDS),
  name: line(60),
  fromDay: day,
  toDay: day,
  startTime: clockTime.nullable().default(null),
  endTime: clockTime.nullable().default(null),
  /** Empty for the whole school. */
  classIds: z.array(id).max(500).default([]),
});

export const calendarEntry = entryFields.extend({ id });
export type CalendarEntry = z.infer<typeof calendarEntry>;

export const calendarApi = {
  get: endpoint({
    method: 'GET',
    path: '/calendar',
    summary: "Read the school's hours and its calendar entries in a range of days",
    query: z.object({ fromDay: day, toDay: day }).check(spansAtMost(2 * MAX_CALENDAR_DAYS)),
    /** A `SchoolCalendar`, ready for `planOf`. */
    response: z.object({
      timeZone: z.string(),
      startTime: clockTime,
      endTime: clockTime,
      workingDays: z.array(z.number()),
      saturdaysOff: z.array(z.number()),
      entries: z.array(calendarEntry),
    }),
  }),
  add: endpoint({
    method: 'POST',
    path: '/calendar',
    summary: 'Add a holiday, a closure, changed hours or an extra working day',
    body: entryFields
      .check(spansAtMost(MAX_CALENDAR_DAYS))
      .superRefine(({ kind, startTime, endTime }, context) => {
        if (setsHours(kind) && (!startTime || !endTime || endTime <= startTime)) {
          context.addIssue({
            code: 'custom',
            path: [startTime ? 'endTime' : 'startTime'],
            message: startTime && endTime ? 'ends_before_start' : 'required',
          });
        }
      }),
    response: calendarEntry,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/calendar/:entryId',
    summary: 'Remove a calendar entry',
    params: z.object({ entryId: id }),
    response: done,
  }),
};
