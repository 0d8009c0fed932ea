export const STAFF_ROLES = ['admin', 'teacher', 'security'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

/** The roles that a new user may pick. None of them opens anyone else's data. */
export const CHOSEN_ROLES = ['public', 'parent', 'volunteer', 'student'] as const;
export type ChosenRole = (typeof CHOSEN_ROLES)[number];

export const ROLES = [...STAFF_ROLES, ...CHOSEN_ROLES] as const;
export type Role = (typeof ROLES)[number];

/**
 * Who may call an endpoint.
 * - anyone: needs no token.
 * - signedIn: any account, reaching only its own data.
 * - admin, teacher, security: staff of the school that owns the ids in the request.
 * - guardian: an active guardian of the student, recorded by the school.
 * - collector: someone a guardian added to the student's pickup list, while in date.
 * - student: the student's own account.
 * - participant: the owner or a recipient of the alert, journey, thread or photo.
 */
export type Audience =
  'anyone' | 'signedIn' | StaffRole | 'guardian' | 'collector' | 'student' | 'participant';

export const isStaffRole = (value: string): value is StaffRole =>
  (STAFF_ROLES as readonly string[]).includes(value);
