import { z } from 'zod';
import { STATUSES } from '../attendance';
import { AUDIT_ACTIONS } from '../audit';
import { day, endpoint, id, instant, pageOf, pageQuery } from '../common';
import { AUDIT_TOPICS } from './audit-topics';

export const dashboard = z.object({
  day,
  asOf: instant,
  open: z.boolean(),
  onRoll: z.number(),
  /** Each is the length of the attendance log under the filter of the same name. */
  counts: z.object({
    present: z.number(),
    late: z.number(),
    absent: z.number(),
    leave: z.number(),
    inside: z.number(),
    exited: z.number(),
    picked_up: z.number(),
  }),
  openAlerts: z.number(),
  visitorsInside: z.number(),
  gates: z.array(z.object({ id, name: z.string(), lastContactAt: instant.nullable() })),
  /** The latest working days, oldest first. */
  chart: z.array(z.object({ day, present: z.number(), absent: z.number(), leave: z.number() })),
});
export type Dashboard = z.infer<typeof dashboard>;

export const insideNow = z.object({
  day,
  asOf: instant,
  classes: z.array(
    z.object({
      classId: id,
      name: z.string(),
      onRoll: z.number(),
      inside: z.array(z.object({ name: z.string(), entryAt: instant.nullable() })),
    }),
  ),
  /** Null for a teacher, who does not see visitors. */
  visitors: z.array(z.object({ name: z.string(), hostName: z.string() })).nullable(),
});
export type InsideNow = z.infer<typeof insideNow>;

export const checklist = z.object({
  students: z.number(),
  /** Classes with numbers or students that wait for the office's confirmation. */
  unconfirmedClasses: z.number(),
  missing: z.object({
    guardian: z.number(),
    consent: z.number(),
    face: z.number(),
    batch: z.number(),
    photoApproval: z.number(),
  }),
  hasGateStaff: z.boolean(),
});
export type Checklist = z.infer<typeof checklist>;

export const register = z.object({
  className: z.string(),
  month: z.string(),
  days: z.array(z.object({ day, open: z.boolean() })),
  students: z.array(
    z.object({
      studentId: id,
      admissionNo: z.string().nullable(),
      name: z.string(),
      marks: z.array(z.enum(STATUSES).nullable()),
      present: z.number(),
      workingDays: z.number(),
      percent: z.number().nullable(),
      low: z.boolean(),
    }),
  ),
});
export type Register = z.infer<typeof register>;

export const REGISTER_FORMATS = ['xlsx', 'csv'] as const;
export type RegisterFormat = (typeof REGISTER_FORMATS)[number];

export const exportedFile = z.object({
  fileName: z.string(),
  mediaType: z.string(),
  base64: z.string(),
});
export type ExportedFile = z.infer<typeof exportedFile>;

export const auditEntry = z.object({
  id: z.string(),
  at: instant,
  action: z.enum(AUDIT_ACTIONS),
  /** The log holds ids. Names are looked up as it is read, so an erased person has none. */
  actorId: id.nullable(),
  actorName: z.string().nullable(),
  studentId: id.nullable(),
  studentName: z.string().nullable(),
  subjectName: z.string().nullable(),
});
export type AuditEntry = z.infer<typeof auditEntry>;

const classMonth = z.object({
  classId: id,
  month: z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'invalid_date'),
});

export const officeApi = {
  dashboard: endpoint({
    method: 'GET',
    path: '/dashboard',
    summary: "Count today's attendance, alerts and visitors, with the last working days",
    response: dashboard,
  }),
  inside: endpoint({
    method: 'GET',
    path: '/dashboard/inside',
    summary: 'List who is inside now, by class; a teacher sees their own classes',
    response: insideNow,
  }),
  checklist: endpoint({
    method: 'GET',
    path: '/dashboard/checklist',
    summary: "Count what the school's set-up still lacks",
    response: checklist,
  }),
  register: endpoint({
    method: 'GET',
    path: '/classes/:classId/register/:month',
    summary: "Read a class's register for a month",
    params: classMonth,
    response: register,
  }),
  exportRegister: endpoint({
    method: 'POST',
    path: '/classes/:classId/register/:month/exports',
    summary: 'Export the register as a file, which the audit log records',
    params: classMonth,
    body: z.object({ format: z.enum(REGISTER_FORMATS) }),
    response: exportedFile,
  }),
  audit: endpoint({
    method: 'GET',
    path: '/audit',
    summary: 'Page through the audit log, newest first',
    query: z.object({
      topic: z.enum(AUDIT_TOPICS).optional(),
      day: day.optional(),
      studentId: id.optional(),
      actorId: id.optional(),
      ...pageQuery,
    }),
    response: pageOf(auditEntry),
  }),
};
