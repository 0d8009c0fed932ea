import { z } from 'zod';
import {
  day,
  endpoint,
  id,
  instant,
  line,
  personName,
  phone,
  photoUpload,
  photoUrl,
  requiredText,
} from '../common';
import { GUARDIANSHIP_KINDS, GUARDIANSHIP_STATUSES } from './rules';

export const guardianship = z.object({
  id,
  studentId: id,
  kind: z.enum(GUARDIANSHIP_KINDS),
  status: z.enum(GUARDIANSHIP_STATUSES),
  /** Whether the status and the dates let this person collect today. */
  active: z.boolean(),
  name: z.string(),
  relation: z.string(),
  phone: z.string().nullable(),
  isPrimary: z.boolean(),
  isMe: z.boolean(),
  photoUrl,
  /** A picture that the guardian sent, waiting for the school's approval. */
  proposedPhotoUrl: photoUrl,
  validFrom: day.nullable(),
  validUntil: day.nullable(),
  /** Has no smartphone, so gets the pickup code by SMS. */
  needsSms: z.boolean(),
});
export type Guardianship = z.infer<typeof guardianship>;

export const custodyBlock = z.object({
  id,
  name: z.string().nullable(),
  phone: z.string().nullable(),
  reason: z.string(),
  createdAt: instant,
});
export type CustodyBlock = z.infer<typeof custodyBlock>;

export const pickupList = z.object({
  studentName: z.string(),
  today: day,
  /** The reader's tie to the child, which decides what they may change. */
  seenAs: z.enum(['admin', 'guardian', 'teacher']),
  people: z.array(guardianship),
  /** Empty except for the admin. */
  blocks: z.array(custodyBlock),
  /** For the admin: gates whose offline list is older than the last removal or block. */
  gatesBehind: z.array(z.string()),
});
export type PickupList = z.infer<typeof pickupList>;

const person = z.object({
  name: personName,
  relation: line(40),
  /** Leave out to keep the photo on file. */
  photo: photoUpload.optional(),
  needsSms: z.boolean().default(false),
});

export const guardianDetails = person.extend({ phone: phone.nullable() });
export type GuardianDetails = z.infer<typeof guardianDetails>;

export const collectorDetails = person
  .extend({
    phone,
    validFrom: day.nullable().default(null),
    validUntil: day.nullable().default(null),
  })
  .refine(({ validFrom, validUntil }) => !validFrom || !validUntil || validFrom <= validUntil, {
    path: ['validUntil'],
    message: 'ends_before_start',
  });
export type CollectorDetails = z.infer<typeof collectorDetails>;

const ofStudent = z.object({ studentId: id });
const ofGuardianship = z.object({ guardianshipId: id });

/** Every change answers with the child's whole list. */
export const guardiansApi = {
  list: endpoint({
    method: 'GET',
    path: '/students/:studentId/guardianships',
    summary: "Read a child's guardians and collectors",
    params: ofStudent,
    response: pickupList,
  }),
  addGuardian: endpoint({
    method: 'POST',
    path: '/students/:studentId/guardians',
    summary: 'Record a guardian',
    params: ofStudent,
    body: guardianDetails,
    response: pickupList,
  }),
  updateGuardian: endpoint({
    method: 'PUT',
    path: '/guardians/:guardianshipId',
    summary: 'Change a guardian; a new number ends all rights of the old one',
    params: ofGuardianship,
    body: guardianDetails,
    response: pickupList,
  }),
  makePrimary: endpoint({
    method: 'POST',
    path: '/guardians/:guardianshipId/primary',
    summary: 'Make a guardian the primary one',
    params: ofGuardianship,
    response: pickupList,
  }),
  proposePhoto: endpoint({
    method: 'POST',
    path: '/guardians/:guardianshipId/photo',
    summary: "Send one's own photo for the school to approve",
    params: ofGuardianship,
    body: z.object({ photo: photoUpload }),
    response: pickupList,
  }),
  reviewPhoto: endpoint({
    method: 'POST',
    path: '/guardians/:guardianshipId/photo/review',
    summary: 'Approve or decline the photo that a guardian sent',
    params: ofGuardianship,
    // The photo is named, so that one swapped in meanwhile is never the one approved.
    body: z.object({ proposedPhotoUrl: z.string().max(100), approve: z.boolean() }),
    response: pickupList,
  }),
  addCollector: endpoint({
    method: 'POST',
    path: '/students/:studentId/collectors',
    summary: 'Let someone collect the child, for good or for certain dates',
    params: ofStudent,
    body: collectorDetails,
    response: pickupList,
  }),
  updateCollector: endpoint({
    method: 'PUT',
    path: '/collectors/:guardianshipId',
    summary: 'Change a collector; a new number ends all rights of the old one',
    params: ofGuardianship,
    body: collectorDetails,
    response: pickupList,
  }),
  resumeCollector: endpoint({
    method: 'POST',
    path: '/collectors/:guardianshipId/resume',
    summary: 'Vouch for a suspended collector',
    params: ofGuardianship,
    response: pickupList,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/guardianships/:guardianshipId',
    summary: 'Take someone off the list at once',
    params: ofGuardianship,
    response: pickupList,
  }),
  block: endpoint({
    method: 'POST',
    path: '/students/:studentId/blocks',
    summary: 'Bar a number from a child',
    params: ofStudent,
    body: z.object({ name: personName, phone, reason: requiredText(500) }),
    response: pickupList,
  }),
  liftBlock: endpoint({
    method: 'DELETE',
    path: '/blocks/:blockId',
    summary: 'Lift a custody block; the person stays off the list until added again',
    params: z.object({ blockId: id }),
    response: pickupList,
  }),
};
