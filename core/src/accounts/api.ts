import { z } from 'zod';
import {
  CHOSEN_ROLES,
  ROLES,
  STAFF_ROLES,
  done,
  endpoint,
  id,
  instant,
  language,
  personName,
  phone,
  photoUpload,
  photoUrl,
  toLatinDigits,
} from '../common';

export const SIGN_IN_CODE_LENGTH = 6;

export const me = z.object({
  id,
  phone: z.string(),
  /** Null until a new user has given a name and picked a role. */
  name: z.string().nullable(),
  /** The staff role, the roles picked, and those that a school's records give this number. */
  roles: z.array(z.enum(ROLES)),
  /** The school that this person works at. */
  schoolId: id.nullable(),
  staff: z
    .object({ role: z.enum(STAFF_ROLES), schoolName: z.string(), timeZone: z.string() })
    .nullable(),
  /** The student record that a school gave this number. */
  studentId: id.nullable(),
  photoUrl,
  language,
  createdAt: instant,
  deletionRequestedAt: instant.nullable(),
});
export type Me = z.infer<typeof me>;

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

export const accountsApi = {
  requestCode: endpoint({
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Send a one-time sign-in code by SMS',
    body: z.object({ phone, language: language.optional() }),
    response: z.object({ phone: z.string(), expiresInSeconds: z.number() }),
  }),
  verifyCode: endpoint({
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Exchange the one-time code for tokens',
    body: z.object({
      phone,
      code: z
        .string('required')
        .max(20, 'invalid')
        .overwrite(typed => toLatinDigits(typed).replace(/\s/g, ''))
        .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'invalid'),
    }),
    response: tokens.extend({ user: me }),
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new pair of tokens',
    body: z.object({ refreshToken: z.string().max(1000) }),
    response: tokens,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session, or every session of this account',
    body: z.object({ everywhere: z.boolean().default(false) }),
    response: done,
  }),
  getMe: endpoint({ method: 'GET', path: '/me', summary: 'Read the own account', response: me }),
  updateMe: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change the own name, language, picked roles or picture',
    body: z
      .object({
        name: personName,
        language,
        roles: z.array(z.enum(CHOSEN_ROLES)).max(CHOSEN_ROLES.length),
        photo: photoUpload.nullable(),
      })
      .partial(),
    response: me,
  }),
};
