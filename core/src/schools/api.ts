import { z } from 'zod';
import {
  DEFAULT_TIME_ZONE,
  STAFF_ROLES,
  clockTime,
  done,
  endpoint,
  id,
  instant,
  isTimeZone,
  line,
} from '../common';

export const MAX_GATES = 20;

const inviteCode = z.string('required').min(1, 'required').max(40, 'too_long');
const staffRole = z.enum(STAFF_ROLES);

const settings = z.object({
  name: line(120),
  city: line(80),
  timeZone: z.string().max(60).refine(isTimeZone, 'invalid'),
  startTime: clockTime,
  endTime: clockTime,
  /** 1 for Monday to 7 for Sunday. */
  workingDays: z.array(z.number().int().min(1).max(7)).min(1, 'required').max(7),
  /** The Saturdays of a month that are off, such as [2, 4]. */
  saturdaysOff: z.array(z.number().int().min(1).max(5)).max(5),
  /** Whether entries, exits and handovers not fetched within a minute go by SMS. */
  routineSms: z.boolean(),
  /** How long after release a child counts as uncollected. */
  pickupGraceMinutes: z.number().int().min(5).max(240),
});

const endsAfterStart = z.refine<{ startTime: string; endTime: string }>(
  hours => hours.startTime < hours.endTime,
  { path: ['endTime'], message: 'ends_before_start' },
);

export const gate = z.object({ id, name: z.string(), lastContactAt: instant.nullable() });
export type Gate = z.infer<typeof gate>;

export const schoolClass = z.object({
  id,
  name: z.string(),
  teacherIds: z.array(id),
  batchId: id.nullable(),
  studentCount: z.number(),
});
export type SchoolClass = z.infer<typeof schoolClass>;

export const batch = z.object({
  id,
  name: z.string(),
  releaseTime: clockTime,
  classIds: z.array(id),
});
export type Batch = z.infer<typeof batch>;

export const school = settings.extend({
  id,
  matchThreshold: z.number(),
  gates: z.array(gate),
  classes: z.array(schoolClass),
  batches: z.array(batch),
});
export type School = z.infer<typeof school>;

export const staffMember = z.object({
  userId: id,
  name: z.string().nullable(),
  phone: z.string(),
  role: staffRole,
});
export type StaffMember = z.infer<typeof staffMember>;

export const staffInvite = z.object({ id, code: z.string(), role: staffRole, expiresAt: instant });
export type StaffInvite = z.infer<typeof staffInvite>;

const gateBody = z.object({ name: line(40) });
const classBody = z.object({ name: line(40), teacherIds: z.array(id).max(30).default([]) });
const batchBody = z.object({
  name: line(40),
  releaseTime: clockTime,
  classIds: z.array(id).max(500),
});

/** Every change to a gate, class or batch answers with the whole school. */
export const schoolsApi = {
  create: endpoint({
    method: 'POST',
    path: '/schools',
    summary: "Create a school with the operator's code, and become its admin",
    body: settings
      .extend({
        code: inviteCode,
        gateCount: z.number('required').int('invalid').min(1, 'invalid').max(MAX_GATES, 'invalid'),
        timeZone: settings.shape.timeZone.default(DEFAULT_TIME_ZONE),
        workingDays: settings.shape.workingDays.default([1, 2, 3, 4, 5, 6]),
        saturdaysOff: settings.shape.saturdaysOff.default([]),
        routineSms: settings.shape.routineSms.default(true),
        pickupGraceMinutes: settings.shape.pickupGraceMinutes.default(30),
      })
      .check(endsAfterStart),
    response: school,
  }),
  get: endpoint({
    method: 'GET',
    path: '/school',
    summary: 'Read the own school with its gates, classes and batches',
    response: school,
  }),
  update: endpoint({
    method: 'PUT',
    path: '/school',
    summary: "Change the school's details and hours",
    body: settings.check(endsAfterStart),
    response: school,
  }),

  addGate: endpoint({
    method: 'POST',
    path: '/gates',
    summary: 'Add a gate',
    body: gateBody,
    response: school,
  }),
  renameGate: endpoint({
    method: 'PUT',
    path: '/gates/:gateId',
    summary: 'Rename a gate',
    params: z.object({ gateId: id }),
    body: gateBody,
    response: school,
  }),
  removeGate: endpoint({
    method: 'DELETE',
    path: '/gates/:gateId',
    summary: 'Close a gate, keeping its history',
    params: z.object({ gateId: id }),
    response: school,
  }),

  addClass: endpoint({
    method: 'POST',
    path: '/classes',
    summary: 'Add a class',
    body: classBody,
    response: school,
  }),
  updateClass: endpoint({
    method: 'PUT',
    path: '/classes/:classId',
    summary: 'Rename a class and set its teachers',
    params: z.object({ classId: id }),
    body: classBody,
    response: school,
  }),
  removeClass: endpoint({
    method: 'DELETE',
    path: '/classes/:classId',
    summary: 'Close an empty class, keeping its history',
    params: z.object({ classId: id }),
    response: school,
  }),

  addBatch: endpoint({
    method: 'POST',
    path: '/batches',
    summary: 'Add an exit batch; its classes leave any other batch',
    body: batchBody,
    response: school,
  }),
  updateBatch: endpoint({
    method: 'PUT',
    path: '/batches/:batchId',
    summary: 'Change an exit batch',
    params: z.object({ batchId: id }),
    body: batchBody,
    response: school,
  }),
  removeBatch: endpoint({
    method: 'DELETE',
    path: '/batches/:batchId',
    summary: 'Remove an exit batch',
    params: z.object({ batchId: id }),
    response: school,
  }),

  listStaff: endpoint({
    method: 'GET',
    path: '/staff',
    summary: 'List the staff and the open invites',
    response: z.object({ members: z.array(staffMember), invites: z.array(staffInvite) }),
  }),
  dismissStaff: endpoint({
    method: 'DELETE',
    path: '/staff/:userId',
    summary: "End a staff member's access at once",
    params: z.object({ userId: id }),
    response: done,
  }),
  changeStaffRole: endpoint({
    method: 'PUT',
    path: '/staff/:userId',
    summary: "Change a staff member's role",
    params: z.object({ userId: id }),
    body: z.object({ role: staffRole }),
    response: done,
  }),
  inviteStaff: endpoint({
    method: 'POST',
    path: '/invites',
    summary: 'Make a single-use staff invite code',
    body: z.object({ role: staffRole }),
    response: staffInvite,
  }),
  revokeInvite: endpoint({
    method: 'DELETE',
    path: '/invites/:inviteId',
    summary: 'Revoke an unused invite',
    params: z.object({ inviteId: id }),
    response: done,
  }),
  acceptInvite: endpoint({
    method: 'POST',
    path: '/invites/accept',
    summary: "Join a school's staff with an invite code",
    body: z.object({ code: inviteCode }),
    response: school,
  }),
};
