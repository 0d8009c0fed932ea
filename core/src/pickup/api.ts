import { z } from 'zod';
import { clockTime, done, endpoint, id, pageOf, pageQuery, text } from '../common';
import { faceSample } from '../face';
import { CODE_LENGTH, isCodeToken, tidyDigits } from './codes';
import {
  batchKey,
  board,
  earlyRequest,
  gateList,
  handedOver,
  idDocument,
  offlineHandover,
  offlineRefusal,
  offlineResult,
  ownPickup,
  pickupCheck,
  pickupCode,
  pickupEvent,
  pickupReason,
  refusal,
  rejection,
} from './schemas';

export const MAX_OFFLINE_BATCH = 100;

const digits = z
  .string('required')
  .max(40, 'invalid')
  .overwrite(tidyDigits)
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'invalid');

/** What a person offers at the gate. The list proves nothing, so only an admin can approve it. */
export const proof = z.discriminatedUnion('method', [
  z.object({ method: z.literal('qr'), token: z.string().refine(isCodeToken, 'invalid') }),
  z.object({ method: z.literal('digits'), digits }),
  faceSample.extend({ method: z.literal('face') }),
  z.object({ method: z.literal('list'), guardianshipId: id }),
]);
export type Proof = z.infer<typeof proof>;

const studentIds = z.array(id).min(1, 'required').max(500);
const offlineResults = z.object({ results: z.array(offlineResult) });
const ofStudent = z.object({ studentId: id });
const ofCheck = z.object({ checkId: id });
const ofRequest = z.object({ requestId: id });

export const pickupApi = {
  board: endpoint({
    method: 'GET',
    path: '/pickup/board',
    summary: "Read today's batches with their counts, and one class of a batch",
    query: z.object({ batchId: batchKey.optional(), classId: id.optional() }),
    response: board,
  }),
  releaseBatch: endpoint({
    method: 'POST',
    path: '/batches/:id/release',
    summary: "Move a batch's children to the pickup queue, leaving out the absent",
    params: z.object({ id: batchKey }),
    response: z.object({ released: z.number(), absent: z.number() }),
  }),
  releaseChild: endpoint({
    method: 'POST',
    path: '/students/:studentId/release',
    summary: 'Move one child to the pickup queue',
    params: ofStudent,
    body: z.object({ confirmHere: z.boolean().default(false) }),
    response: done,
  }),
  requeue: endpoint({
    method: 'POST',
    path: '/students/:studentId/requeue',
    summary: 'Return a child to the queue after a rejection',
    params: ofStudent,
    response: done,
  }),
  checkOut: endpoint({
    method: 'POST',
    path: '/pickup/check-outs',
    summary: 'Log the exit of released children who go by bus or alone',
    body: z.object({ gateId: id, studentIds }),
    response: done,
  }),

  mine: endpoint({
    method: 'GET',
    path: '/me/pickups',
    summary: 'List the children whom the caller may collect today, with any live code',
    response: z.array(ownPickup),
  }),
  issueCode: endpoint({
    method: 'POST',
    path: '/students/:studentId/pickup-code',
    summary: 'Get the own live code for a child, or a new one',
    params: ofStudent,
    body: z.object({ renew: z.boolean().default(false) }),
    response: pickupCode,
  }),
  textCode: endpoint({
    method: 'POST',
    path: '/pickup/code-texts',
    summary: "Send someone on a child's list their code by SMS",
    body: z.object({ guardianshipId: id }),
    response: done,
  }),

  verify: endpoint({
    method: 'POST',
    path: '/pickup/verify',
    summary: 'Find who is at the gate and whom they may collect; this hands over nobody',
    body: z.object({ gateId: id, proof }),
    response: z.discriminatedUnion('outcome', [pickupCheck, refusal]),
  }),
  approve: endpoint({
    method: 'POST',
    path: '/pickup/checks/:checkId/approve',
    summary: 'Hand over the ticked children, all or none; a retry changes nothing',
    params: ofCheck,
    body: z.object({
      studentIds,
      idDocument: idDocument.optional(),
      overrideReason: pickupReason.optional(),
    }),
    response: z.discriminatedUnion('outcome', [handedOver, refusal]),
  }),
  reject: endpoint({
    method: 'POST',
    path: '/pickup/checks/:checkId/reject',
    summary: 'Turn the person away, and alert the admin and the primary guardian',
    params: ofCheck,
    body: rejection,
    response: refusal,
  }),
  dropCheck: endpoint({
    method: 'DELETE',
    path: '/pickup/checks/:checkId',
    summary: 'Close a check with no decision',
    params: ofCheck,
    response: done,
  }),
  undo: endpoint({
    method: 'POST',
    path: '/pickup/handovers/:handoverId/undo',
    summary: 'Take back a mistaken handover, and send the guardians a correction',
    params: z.object({ handoverId: id }),
    body: z.object({ reason: pickupReason }),
    response: done,
  }),

  gateList: endpoint({
    method: 'GET',
    path: '/pickup/gate-list',
    summary: 'Fetch who may collect each child, to keep at a gate for when the network fails',
    // Sending the version that the phone holds is also how a gate confirms having received it.
    query: z.object({ gateId: id.optional(), version: text(64).optional() }),
    response: gateList,
  }),
  syncOffline: endpoint({
    method: 'POST',
    path: '/pickup/offline-handovers',
    summary: 'Check handovers made offline again, with a result for each',
    body: z.object({ handovers: z.array(offlineHandover).min(1).max(MAX_OFFLINE_BATCH) }),
    response: offlineResults,
  }),
  syncRefusals: endpoint({
    method: 'POST',
    path: '/pickup/offline-refusals',
    summary: 'Report the people who were turned away offline',
    body: z.object({ refusals: z.array(offlineRefusal).min(1).max(MAX_OFFLINE_BATCH) }),
    response: offlineResults,
  }),

  askEarly: endpoint({
    method: 'POST',
    path: '/students/:studentId/early-pickup',
    summary: 'Ask to collect a child early today',
    params: ofStudent,
    body: z.object({ time: clockTime, reason: pickupReason }),
    response: earlyRequest,
  }),
  cancelEarly: endpoint({
    method: 'DELETE',
    path: '/early-pickups/:requestId',
    summary: 'Withdraw a request for early pickup',
    params: ofRequest,
    response: done,
  }),
  declineEarly: endpoint({
    method: 'POST',
    path: '/early-pickups/:requestId/decline',
    summary: 'Decline a request for early pickup; releasing the child grants it',
    params: ofRequest,
    response: done,
  }),

  history: endpoint({
    method: 'GET',
    path: '/pickup/history',
    summary: "Read one child's handovers and refusals, or the whole school's incidents",
    query: z.object({ studentId: id.optional(), ...pageQuery }),
    response: pageOf(pickupEvent),
  }),
};
