import { z } from 'zod';
import { DAY, MINUTE, clientId, id, instant } from '../common';
import { DIRECTIONS } from './calendar';
import { QUESTIONS, SCAN_SOURCES } from './day';

export const MAX_EVENTS_PER_BATCH = 500;
export const MAX_EVENTS_PER_STUDENT_DAY = 100;
export const MAX_EVENT_AGE = 30 * DAY;
export const MAX_EVENT_LEAD = 5 * MINUTE;

export const gateScan = z.object({
  clientId,
  studentId: id,
  gateId: id,
  at: instant,
  /** The direction that the gate is set to, or the guard's answer. Without it, the timetable's. */
  type: z.enum(DIRECTIONS).optional(),
  source: z.enum(SCAN_SOURCES),
  confidence: z.number().min(-1).max(1.001).nullish(),
  /** The guard is waiting for the result, so a doubtful scan is asked about and not stored. */
  canAsk: z.boolean().optional(),
  /** The guard was asked, and `type` is the answer. */
  confirmed: z.boolean().optional(),
});
export type GateScan = z.infer<typeof gateScan>;

/** Takes back a scan of the same day. It may be queued like one, and may even arrive first. */
export const gateUndo = z.object({
  clientId,
  studentId: id,
  gateId: id,
  at: instant,
  type: z.literal('undo'),
  /** The clientId of the scan. */
  undoes: clientId,
});

export const gateEvent = z.union([gateScan, gateUndo]);
export type GateEvent = z.infer<typeof gateEvent>;

export const REJECTIONS = [
  'malformed',
  'unknown_student',
  'unknown_gate',
  'not_on_roll',
  'in_future',
  'too_old',
  'too_many',
] as const;
export type Rejection = (typeof REJECTIONS)[number];

/** stop: the child needs a guardian, and had no handover. */
export const EXIT_VERDICTS = ['clear', 'stop'] as const;
export type ExitVerdict = (typeof EXIT_VERDICTS)[number];

const passage = { direction: z.enum(DIRECTIONS), at: instant };

/** Every outcome is final: the event leaves the phone's queue. A retry gets the same answer. */
export const eventResult = z.discriminatedUnion('outcome', [
  z.object({
    outcome: z.literal('logged'),
    clientId: z.string(),
    ...passage,
    late: z.boolean(),
    /** Null for an entry. */
    verdict: z.enum(EXIT_VERDICTS).nullable(),
  }),
  /** Stored, but it changes nothing. `last` is the entry or exit that stands. */
  z.object({
    outcome: z.literal('repeat'),
    clientId: z.string(),
    last: z.object(passage).nullable(),
  }),
  /** Not stored. To log it, send it again with `type` and `confirmed`. */
  z.object({
    outcome: z.literal('ask'),
    clientId: z.string(),
    question: z.enum(QUESTIONS),
    last: z.object(passage).nullable(),
  }),
  z.object({ outcome: z.literal('undone'), clientId: z.string() }),
  z.object({
    outcome: z.literal('rejected'),
    clientId: z.string().nullable(),
    reason: z.enum(REJECTIONS),
  }),
]);
export type EventResult = z.infer<typeof eventResult>;

export const eventBatch = z.object({
  // Each is checked on its own, so that a malformed one never fails the others.
  events: z.array(z.union([gateEvent, z.unknown()])).max(MAX_EVENTS_PER_BATCH, 'too_long'),
});
