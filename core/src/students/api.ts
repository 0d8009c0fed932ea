import { z } from 'zod';
import {
  clientId,
  day,
  endpoint,
  id,
  line,
  pageOf,
  pageQuery,
  personName,
  phone,
  photoUrl,
  text,
} from '../common';
import { guardianDetails } from '../guardians';
import { FACE_STATUSES, WAYS_HOME } from './rules';

/** What a student's record can lack, or has waiting for the office. */
export const STUDENT_GAPS = ['guardian', 'consent', 'face', 'batch', 'photoApproval'] as const;
export type StudentGap = (typeof STUDENT_GAPS)[number];

export const student = z.object({
  id,
  name: z.string(),
  admissionNo: z.string().nullable(),
  classId: id,
  className: z.string(),
  /** Set only when the student leaves in another batch than the class does. */
  batchId: id.nullable(),
  batchName: z.string().nullable(),
  goesHome: z.enum(WAYS_HOME),
  phone: z.string().nullable(),
  faceStatus: z.enum(FACE_STATUSES),
  photoUrl,
  admittedOn: day,
  withdrawnOn: day.nullable(),
  nextClass: z.object({ classId: id, on: day }).nullable(),
  /** False for an imported student until the office confirms the class's numbers. */
  live: z.boolean(),
});
export type Student = z.infer<typeof student>;

export const studentDetails = z.object({
  name: personName,
  admissionNo: line(40).nullable(),
  batchId: id.nullable(),
  goesHome: z.enum(WAYS_HOME),
  admittedOn: day,
  /** The student's own number, which becomes their account. */
  phone: phone.nullable(),
});

const ofStudent = z.object({ studentId: id });

export const studentsApi = {
  list: endpoint({
    method: 'GET',
    path: '/students',
    summary: 'List students by name; a teacher sees their own classes',
    query: z.object({
      ...pageQuery,
      search: text(100).optional(),
      classId: id.optional(),
      missing: z.enum(STUDENT_GAPS).optional(),
      roll: z.enum(['current', 'withdrawn']).default('current'),
    }),
    response: pageOf(student),
  }),
  add: endpoint({
    method: 'POST',
    path: '/students',
    summary: 'Add a student, with any guardians',
    body: studentDetails.partial().extend({
      name: personName,
      classId: id,
      clientId: clientId.optional(),
      guardians: z
        .array(guardianDetails.omit({ photo: true }))
        .max(4)
        .default([]),
    }),
    response: student,
  }),
  get: endpoint({
    method: 'GET',
    path: '/students/:studentId',
    summary: 'Read a student',
    params: ofStudent,
    response: student,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/students/:studentId',
    summary: "Correct a student's details; later imports keep the correction",
    params: ofStudent,
    body: studentDetails.partial(),
    response: student,
  }),
  move: endpoint({
    method: 'POST',
    path: '/students/:studentId/move',
    summary: 'Move a student to another class from a day on',
    params: ofStudent,
    body: z.object({ classId: id, on: day }),
    response: student,
  }),
  withdraw: endpoint({
    method: 'PUT',
    path: '/students/:studentId/withdrawal',
    summary: 'Withdraw a student from a day on, or take that back with null',
    params: ofStudent,
    body: z.object({ on: day.nullable() }),
    response: student,
  }),
};
