import { z } from 'zod';
import { endpoint, id, instant, photoUpload } from '../common';
import { faceModelId, faceVector } from '../face';
import { FACE_STATUSES } from '../students';
import { ENROLMENT_PHOTOS } from './enrolment';
import { gateStudent } from './gate-api';

/** Raise this whenever the wording of the app's consent notices changes. */
export const CONSENT_NOTICE_VERSION = 1;

/** The ways of consenting that a school records. A guardian's own is `app`. */
export const RECORDED_CONSENT_METHODS = ['paper', 'in_person'] as const;
export const CONSENT_METHODS = [...RECORDED_CONSENT_METHODS, 'app'] as const;
export type ConsentMethod = (typeof CONSENT_METHODS)[number];

export const TWIN_SOURCES = ['admin', 'enrolment', 'self_check'] as const;
export type TwinSource = (typeof TWIN_SOURCES)[number];

const noticeVersion = z.number().int().min(1).max(CONSENT_NOTICE_VERSION);
const enrolledFace = z.object({ modelId: z.string(), enrolledAt: instant });
const twin = z.object({ source: z.enum(TWIN_SOURCES), lookalikeName: z.string().nullable() });

export const studentFace = z.object({
  student: gateStudent,
  faceStatus: z.enum(FACE_STATUSES),
  /** The latest consent, standing or withdrawn. */
  consent: z
    .object({
      givenBy: z.string().nullable(),
      givenAt: instant,
      method: z.enum(CONSENT_METHODS),
      noticeVersion: z.number(),
      withdrawnAt: instant.nullable(),
    })
    .nullable(),
  template: enrolledFace.nullable(),
  /** For the admin alone, since it names another child. */
  twin: twin.nullable(),
  /** For the admin alone: whose consent can be recorded, the primary guardian first. */
  guardians: z.array(z.object({ guardianshipId: id, name: z.string() })),
});
export type StudentFace = z.infer<typeof studentFace>;

export const faceHealth = z.object({
  students: z.number(),
  consented: z.number(),
  enrolled: z.number(),
  threshold: z.number(),
  check: z
    .object({
      at: instant,
      faces: z.number(),
      defaultStrangerRate: z.number(),
      strangerRate: z.number(),
    })
    .nullable(),
  /** Faces have changed since the last check. */
  checkDue: z.boolean(),
  twins: z.array(twin.extend({ student: gateStudent })),
  stale: z.array(enrolledFace.extend({ student: gateStudent })),
});
export type FaceHealth = z.infer<typeof faceHealth>;

const ofStudent = z.object({ studentId: id });
const photos = z.object({
  modelId: faceModelId,
  vectors: z.array(faceVector).length(ENROLMENT_PHOTOS, 'invalid'),
});
const ownFace = z.object({ template: enrolledFace.nullable() });

export const facesApi = {
  get: endpoint({
    method: 'GET',
    path: '/students/:studentId/face',
    summary: "Read a student's consent and the state of their face enrolment",
    params: ofStudent,
    response: studentFace,
  }),
  recordConsent: endpoint({
    method: 'POST',
    path: '/students/:studentId/consent',
    summary: 'Record the consent that a guardian gave the school',
    params: ofStudent,
    body: z.object({
      guardianshipId: id,
      method: z.enum(RECORDED_CONSENT_METHODS, 'required'),
      noticeVersion,
    }),
    response: studentFace,
  }),
  giveConsent: endpoint({
    method: 'PUT',
    path: '/students/:studentId/consent',
    summary: 'Consent, as a guardian, to face matching for a child',
    params: ofStudent,
    body: z.object({ noticeVersion }),
    response: studentFace,
  }),
  withdrawConsent: endpoint({
    method: 'DELETE',
    path: '/students/:studentId/consent',
    summary: 'Withdraw consent, which deletes the template and the enrolled photo',
    params: ofStudent,
    response: studentFace,
  }),
  enrol: endpoint({
    method: 'PUT',
    path: '/students/:studentId/face',
    summary: "Enrol a student's face from three photos, replacing an earlier one",
    params: ofStudent,
    body: photos.extend({
      portrait: photoUpload,
      /** The student that `face_already_enrolled` named, confirmed to be a different child. */
      lookalikeId: id.optional(),
    }),
    response: studentFace,
  }),
  flagTwin: endpoint({
    method: 'PUT',
    path: '/students/:studentId/twin',
    summary: 'Say whether a student always goes to the manual pick',
    params: ofStudent,
    body: z.object({ twin: z.boolean() }),
    response: studentFace,
  }),
  health: endpoint({
    method: 'GET',
    path: '/faces/health',
    summary: "Read the school's self-check, its twins, and the templates stale for a model",
    query: z.object({ modelId: faceModelId }),
    response: faceHealth,
  }),
  getOwn: endpoint({
    method: 'GET',
    path: '/me/face',
    summary: 'Read whether the own face is enrolled for pickup',
    response: ownFace,
  }),
  enrolOwn: endpoint({
    method: 'PUT',
    path: '/me/face',
    summary: 'Consent to face matching at pickup, and enrol the own face',
    body: photos.extend({ noticeVersion }),
    response: ownFace,
  }),
  deleteOwn: endpoint({
    method: 'DELETE',
    path: '/me/face',
    summary: 'Withdraw the own consent, which deletes the template',
    response: ownFace,
  }),
};
