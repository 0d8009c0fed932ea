import { z } from 'zod';
import { clientId, clockTime, day, id, instant, photoUrl, requiredText, text } from '../common';
import { WAYS_HOME } from '../students';
import { BARS } from './collectors';
import { INCIDENT_REASONS } from './offline';
import { BOARD_STATUSES, HOLDS, PICKUP_STATES } from './states';

/** Stands for the batch of the children who have none. It is due at the school's end time. */
export const NO_BATCH = 'none';
export const batchKey = z.union([id, z.literal(NO_BATCH)]);

/** The kind of document that the guard saw. Its number is never recorded. */
export const ID_DOCUMENTS = ['government_id', 'school_card', 'other_photo_id'] as const;
export const idDocument = z.enum(ID_DOCUMENTS, 'required');
export type IdDocument = z.infer<typeof idDocument>;

export const PICKUP_METHODS = ['qr', 'digits', 'face', 'list', 'offline'] as const;
export type PickupMethod = (typeof PICKUP_METHODS)[number];

/** The reasons that a guard can give for turning someone away. */
export const GUARD_REASONS = ['not_the_person', 'no_id', 'child_unwilling', 'other'] as const;
export const REFUSAL_REASONS = [...BARS, ...GUARD_REASONS] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

export const pickupReason = requiredText(300);

const child = z.object({ studentId: id, name: z.string(), className: z.string(), photoUrl });
const collector = z.object({ name: z.string(), relation: z.string(), photoUrl });
export type Collector = z.infer<typeof collector>;
const state = z.enum(PICKUP_STATES);

export const boardChild = child.extend({
  goesHome: z.enum(WAYS_HOME),
  state,
  status: z.enum(BOARD_STATUSES),
  uncollected: z.boolean(),
  /** The handover or incident that stands, which is what an undo names. */
  handover: z
    .object({ id, at: instant, collectorName: z.string().nullable(), offline: z.boolean() })
    .nullable(),
});
export type BoardChild = z.infer<typeof boardChild>;

export const boardBatch = z.object({
  id: batchKey,
  /** Null for the children who have no batch. */
  name: z.string().nullable(),
  releaseTime: clockTime,
  due: z.boolean(),
  releasedAt: instant.nullable(),
  classes: z.array(z.object({ id, name: z.string() })),
  counts: z.record(z.enum(BOARD_STATUSES), z.number()),
});
export type BoardBatch = z.infer<typeof boardBatch>;

export const earlyRequest = z.object({
  id,
  time: clockTime,
  reason: z.string(),
  status: z.enum(['pending', 'released', 'declined', 'cancelled']),
});
export type EarlyRequest = z.infer<typeof earlyRequest>;

export const board = z.object({
  day,
  batches: z.array(boardBatch),
  /** The children of the batch and class that were asked for. */
  children: z.array(boardChild),
  /** Children who are rejected, uncollected, in an incident, or out with no handover. */
  attention: z.array(boardChild),
  /** How many more of them there are than one answer holds. */
  moreAttention: z.number(),
  /** For the admin alone. */
  earlyRequests: z.array(earlyRequest.extend({ child, askedBy: z.string() })),
});
export type Board = z.infer<typeof board>;

export const pickupCode = z.object({
  studentId: id,
  digits: z.string(),
  token: z.string(),
  issuedAt: instant,
  expiresAt: instant,
});
export type PickupCode = z.infer<typeof pickupCode>;

/** A child whom the caller may collect today. */
export const ownPickup = z.object({
  studentId: id,
  name: z.string(),
  schoolName: z.string(),
  timeZone: z.string(),
  day,
  releaseTime: clockTime,
  state,
  isGuardian: z.boolean(),
  code: pickupCode.nullable(),
  earlyRequest: earlyRequest.nullable(),
});
export type OwnPickup = z.infer<typeof ownPickup>;

export const pickupCheck = z.object({
  outcome: z.literal('match'),
  checkId: id,
  method: z.enum(PICKUP_METHODS),
  collector,
  /** The similarity of a face scan. */
  score: z.number().nullable(),
  needsIdCheck: z.boolean(),
  /** Someone was turned away from one of these children earlier today. */
  afterRefusal: z.boolean(),
  children: z.array(child.extend({ relation: z.string(), hold: z.enum(HOLDS).nullable() })),
});
export type PickupCheck = z.infer<typeof pickupCheck>;

/** The admin and the primary guardian have been alerted. */
export const refusal = z.object({
  outcome: z.literal('rejected'),
  /** A custody block is only ever `stop`: the guard's screen can be seen by the person. */
  reason: z.enum([...REFUSAL_REASONS, 'stop']).exclude(['blocked']),
  collector,
  children: z.array(child),
});
export type Refusal = z.infer<typeof refusal>;

export const handedOver = z.object({
  outcome: z.literal('handed_over'),
  at: instant,
  collector,
  children: z.array(child.extend({ handoverId: id })),
});
export type HandedOver = z.infer<typeof handedOver>;

export const listedPerson = collector.extend({
  guardianshipId: id,
  validFrom: day.nullable(),
  validUntil: day.nullable(),
  stop: z.boolean(),
});
export type ListedPerson = z.infer<typeof listedPerson>;

export const listedChild = child.extend({
  admissionNo: z.string().nullable(),
  people: z.array(listedPerson),
});
export type ListedChild = z.infer<typeof listedChild>;

export const gateList = z.object({
  day,
  madeAt: instant,
  admins: z.array(z.object({ userId: id, name: z.string() })),
  /** Changes whenever `children` does. */
  version: z.string(),
  /** Null if the phone already holds this version. */
  children: z.array(listedChild).nullable(),
  /** One character for each child, in their order: see `packStates`. */
  states: z.string(),
});
export type GateList = z.infer<typeof gateList>;

const offlineDecision = z.object({
  clientId,
  at: instant,
  gateId: id,
  studentId: id,
  guardianshipId: id,
});
export type OfflineDecision = z.infer<typeof offlineDecision>;

export const offlineHandover = offlineDecision.extend({
  idDocument,
  /** The admin who was present, for a child not known to be released. */
  adminId: id.optional(),
});
export type OfflineHandover = z.infer<typeof offlineHandover>;

export const rejection = z.object({
  reason: z.enum(GUARD_REASONS, 'required'),
  note: text(300).optional(),
});
export type Rejection = z.infer<typeof rejection>;

export const offlineRefusal = offlineDecision.extend(rejection.shape);
export type OfflineRefusal = z.infer<typeof offlineRefusal>;

export const offlineResult = z.object({
  clientId,
  outcome: z.enum(['handed_over', 'refused', 'incident', 'invalid']),
});
export type OfflineResult = z.infer<typeof offlineResult>;

export const PICKUP_EVENT_KINDS = [
  'released_early',
  'handed_over',
  'refused',
  'requeued',
  'incident',
  'left_unverified',
  'undone',
] as const;
export type PickupEventKind = (typeof PICKUP_EVENT_KINDS)[number];

export const pickupEvent = z.object({
  id,
  kind: z.enum(PICKUP_EVENT_KINDS),
  at: instant,
  child,
  collectorName: z.string().nullable(),
  relation: z.string().nullable(),
  method: z.enum(PICKUP_METHODS).nullable(),
  idDocument: idDocument.nullable(),
  reason: z.enum([...GUARD_REASONS, ...INCIDENT_REASONS]).nullable(),
  note: z.string().nullable(),
  gateName: z.string().nullable(),
  staffName: z.string().nullable(),
  adminName: z.string().nullable(),
  undone: z.boolean(),
});
export type PickupEvent = z.infer<typeof pickupEvent>;
