import { z } from 'zod';
import {
  day,
  done,
  endpoint,
  id,
  instant,
  pageOf,
  pageQuery,
  photoUrl,
  requiredText,
} from '../common';
import { dayPlan, spansAtMost } from './calendar-api';
import { EVENT_SOURCES, EVENT_TYPES, MARKS, STATUSES, WHEREABOUTS } from './day';
import { eventBatch, eventResult } from './events-api';

export const MAX_LEAVE_DAYS = 60;
export const MAX_HISTORY_DAYS = 62;

/** present includes late and on duty; exited includes picked up. */
export const LOG_FILTERS = [
  'present',
  'late',
  'absent',
  'leave',
  'inside',
  'exited',
  'picked_up',
] as const;
export type LogFilter = (typeof LOG_FILTERS)[number];

export const timelineEvent = z.object({
  id: z.string(),
  type: z.enum(EVENT_TYPES),
  source: z.enum(EVENT_SOURCES),
  at: instant,
  confidence: z.number().nullable(),
  gateName: z.string().nullable(),
  reason: z.string().nullable(),
  /** It was taken back, and is shown so that a correction makes sense. */
  undone: z.boolean(),
});
export type TimelineEvent = z.infer<typeof timelineEvent>;

export const attendanceDay = z.object({
  day,
  status: z.enum(STATUSES),
  whereabouts: z.enum(WHEREABOUTS),
  entryAt: instant.nullable(),
  exitAt: instant.nullable(),
  handedOver: z.boolean(),
  /** The calendar's word on the day, such as a holiday's name. */
  note: z.string().nullable(),
  events: z.array(timelineEvent),
});
export type AttendanceDay = z.infer<typeof attendanceDay>;

const pupil = z.object({ studentId: id, name: z.string(), className: z.string(), photoUrl });

export const studentDayRow = attendanceDay.extend(pupil.shape);
export type StudentDayRow = z.infer<typeof studentDayRow>;

export const childToday = pupil.extend({
  schoolName: z.string(),
  timeZone: z.string(),
  link: z.enum(['guardian', 'collector', 'student']),
  /** Null for a collector, who may not read the child's attendance, and before admission. */
  today: attendanceDay.nullable(),
});
export type ChildToday = z.infer<typeof childToday>;

export const leaveNote = z.object({
  id,
  fromDay: day,
  toDay: day,
  reason: z.string(),
  workingDays: z.number(),
});
export type LeaveNote = z.infer<typeof leaveNote>;

export const classToday = z.object({
  classId: id,
  name: z.string(),
  plan: dayPlan,
  students: z.number(),
  present: z.number(),
  absent: z.number(),
  leave: z.number(),
});
export type ClassToday = z.infer<typeof classToday>;

export const absenceWatch = z.object({
  /** The day's next cut-off, or its last once all have passed. Null on a day off. */
  cutOffAt: instant.nullable(),
  timeZone: z.string(),
  awaited: z.number(),
  arrived: z.number(),
  /** Whether today's absence notices may be wrong, and have not all gone out. */
  warning: z.boolean(),
  fewArrived: z.boolean(),
  silentGates: z.array(z.string()),
  held: z.boolean(),
  /** Absence notices that are due and not sent. */
  waiting: z.number(),
});
export type AbsenceWatch = z.infer<typeof absenceWatch>;

const studentParams = z.object({ studentId: id });
const classParams = z.object({ classId: id });
const reason = requiredText(300);

const roll = z.object({
  className: z.string(),
  timeZone: z.string(),
  plan: dayPlan,
  students: z.array(studentDayRow),
});
export type Roll = z.infer<typeof roll>;

export const attendanceApi = {
  record: endpoint({
    method: 'POST',
    path: '/attendance/events',
    summary: 'Record gate scans and undos, with a result for each in the order sent',
    body: eventBatch,
    response: z.object({ results: z.array(eventResult), serverTime: instant }),
  }),
  log: endpoint({
    method: 'GET',
    path: '/attendance',
    summary: 'Page through the attendance log, newest first; a teacher sees their own classes',
    query: z.object({
      fromDay: day.optional(),
      /** Today, unless given. */
      toDay: day.optional(),
      classId: id.optional(),
      studentId: id.optional(),
      show: z.enum(LOG_FILTERS).optional(),
      ...pageQuery,
    }),
    response: pageOf(studentDayRow),
  }),
  markException: endpoint({
    method: 'POST',
    path: '/attendance/exceptions',
    summary: "Set a student's status for a day, with a reason",
    body: z.object({ studentId: id, day, mark: z.enum(MARKS, 'required'), reason }),
    response: done,
  }),

  classesToday: endpoint({
    method: 'GET',
    path: '/attendance/classes',
    summary: "Count today's attendance in each of the caller's classes",
    response: z.object({ classes: z.array(classToday) }),
  }),
  getRoll: endpoint({
    method: 'GET',
    path: '/classes/:classId/roll',
    summary: "List a class with each student's day, by default today's",
    params: classParams,
    query: z.object({ day: day.optional() }),
    response: roll,
  }),
  takeRoll: endpoint({
    method: 'POST',
    path: '/classes/:classId/roll',
    summary: 'Record who is in class; it never overrules a gate scan',
    params: classParams,
    body: z.object({
      day,
      marks: z
        .array(z.object({ studentId: id, present: z.boolean() }))
        .min(1, 'required')
        .max(500, 'too_long'),
    }),
    response: roll,
  }),

  mine: endpoint({
    method: 'GET',
    path: '/attendance/mine',
    summary: "Read today for the caller's children, and for the caller as a student",
    response: z.object({ children: z.array(childToday) }),
  }),
  history: endpoint({
    method: 'GET',
    path: '/students/:studentId/attendance',
    summary: "Read a student's days up to today, newest first, and the leave notes still to come",
    params: studentParams,
    query: z.object({ fromDay: day, toDay: day }).check(spansAtMost(MAX_HISTORY_DAYS)),
    response: z.object({
      admittedOn: day,
      days: z.array(attendanceDay),
      leaveNotes: z.array(leaveNote),
    }),
  }),
  sendLeaveNote: endpoint({
    method: 'POST',
    path: '/students/:studentId/leave',
    summary: 'Tell the school that a child will be away',
    params: studentParams,
    body: z.object({ fromDay: day, toDay: day, reason }).check(spansAtMost(MAX_LEAVE_DAYS)),
    response: leaveNote,
  }),
  cancelLeaveNote: endpoint({
    method: 'DELETE',
    path: '/students/:studentId/leave/:noteId',
    summary: 'Cancel a leave note from today on',
    params: studentParams.extend({ noteId: id }),
    response: done,
  }),

  watch: endpoint({
    method: 'GET',
    path: '/attendance/watch',
    summary: "See whether today's absence notices can be trusted",
    response: absenceWatch,
  }),
  hold: endpoint({
    method: 'PUT',
    path: '/attendance/hold',
    summary: "Hold today's absence notices, or release them",
    body: z.object({ held: z.boolean() }),
    response: absenceWatch,
  }),
};
