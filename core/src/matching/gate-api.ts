import { z } from 'zod';
import { DIRECTIONS, calendarApi, eventResult } from '../attendance';
import { clientId, done, endpoint, id, instant, photoUrl } from '../common';
import { faceSample } from '../face';
import { FACE_STATUSES } from '../students';
import { DOUBTS } from './match-rule';

export const gateStudent = z.object({
  id,
  name: z.string(),
  classId: id,
  className: z.string(),
  admissionNo: z.string().nullable(),
  photoUrl,
  faceStatus: z.enum(FACE_STATUSES),
  /** Must not leave without a handover. */
  needsGuardian: z.boolean(),
});
export type GateStudent = z.infer<typeof gateStudent>;

export const gateRoster = z.object({
  fetchedAt: instant,
  students: z.array(gateStudent),
  /** With the coming days' entries, so that a gate knows its direction without a network. */
  calendar: calendarApi.get.response,
});
export type GateRoster = z.infer<typeof gateRoster>;

const likeness = z.object({ student: gateStudent, confidence: z.number() });
export type Likeness = z.infer<typeof likeness>;

const runnerUp = z.object({ studentId: id, confidence: z.number() });
export type RunnerUp = z.infer<typeof runnerUp>;

export const scanAnswer = z.discriminatedUnion('matched', [
  likeness.extend({
    matched: z.literal(true),
    result: eventResult,
    /** The next likeliest, to look up in the roster if the guard says that the match is wrong. */
    others: z.array(runnerUp),
  }),
  z.object({ matched: z.literal(false), doubt: z.enum(DOUBTS), shortlist: z.array(likeness) }),
]);
export type ScanAnswer = z.infer<typeof scanAnswer>;

export const gateApi = {
  scan: endpoint({
    method: 'POST',
    path: '/gate/scans',
    summary: 'Match a face and log its entry or exit now, or answer with the likeliest students',
    body: faceSample.extend({
      clientId,
      gateId: id,
      /** The direction that the gate is set to. Without it, the timetable's. */
      type: z.enum(DIRECTIONS).optional(),
    }),
    response: scanAnswer,
  }),
  roster: endpoint({
    method: 'GET',
    path: '/gate/roster',
    summary: 'Read the students on the roll, for the manual pick and for working offline',
    query: z.object({ classId: id.optional() }),
    response: gateRoster,
  }),
  heartbeat: endpoint({
    method: 'POST',
    path: '/gates/:gateId/heartbeat',
    summary: 'Say that a scanner is open at a gate',
    params: z.object({ gateId: id }),
    response: done,
  }),
};
