import { z } from 'zod';
import { done, endpoint, id, instant, line, pageOf, pageQuery } from '../common';
import { ping } from '../geo';

export const VOLUNTEER_STATUSES = ['requested', 'verified', 'revoked'] as const;
export type VolunteerStatus = (typeof VOLUNTEER_STATUSES)[number];

export const ownVolunteering = z.object({
  status: z.enum(['none', ...VOLUNTEER_STATUSES]),
  schoolName: z.string().nullable(),
  onDuty: z.boolean(),
  lastSeen: instant.nullable(),
});
export type OwnVolunteering = z.infer<typeof ownVolunteering>;

export const volunteer = z.object({
  userId: id,
  name: z.string().nullable(),
  phone: z.string(),
  status: z.enum(VOLUNTEER_STATUSES),
  requestedAt: instant,
});
export type Volunteer = z.infer<typeof volunteer>;

export const volunteersApi = {
  getOwn: endpoint({
    method: 'GET',
    path: '/volunteer',
    summary: 'Read the own verification and duty',
    response: ownVolunteering,
  }),
  findSchools: endpoint({
    method: 'GET',
    path: '/volunteer/schools',
    summary: 'Find a school to ask, by name or city',
    query: z.object({ search: line(80) }),
    response: z.object({ schools: z.array(z.object({ id, name: z.string(), city: z.string() })) }),
  }),
  apply: endpoint({
    method: 'POST',
    path: '/volunteer/application',
    summary: 'Ask a school for verification',
    body: z.object({ schoolId: id }),
    response: ownVolunteering,
  }),
  setDuty: endpoint({
    method: 'PUT',
    path: '/volunteer/duty',
    summary: 'Go on duty, or off duty, which erases the own position',
    body: z.object({ onDuty: z.boolean() }),
    response: ownVolunteering,
  }),
  ping: endpoint({
    method: 'POST',
    path: '/volunteer/pings',
    summary: 'Update the own position while on duty',
    body: ping,
    response: done,
  }),
  list: endpoint({
    method: 'GET',
    path: '/volunteers',
    summary: 'List those who asked this school for verification, newest first',
    query: z.object(pageQuery),
    response: pageOf(volunteer),
  }),
  decide: endpoint({
    method: 'PUT',
    path: '/volunteers/:userId',
    summary: 'Grant or revoke verification',
    params: z.object({ userId: id }),
    body: z.object({ verified: z.boolean() }),
    response: done,
  }),
};
