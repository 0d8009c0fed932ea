import { z } from 'zod';
import {
  clientId,
  endpoint,
  id,
  instant,
  line,
  pageOf,
  pageQuery,
  personName,
  phone,
  photoUpload,
  photoUrl,
} from '../common';

export const visitor = z.object({
  id,
  passCode: z.string(),
  name: z.string(),
  phone: z.string(),
  purpose: z.string(),
  hostName: z.string(),
  photoUrl,
  /** Let in although the number is under a custody block. */
  flagged: z.boolean(),
  inAt: instant,
  outAt: instant.nullable(),
});
export type Visitor = z.infer<typeof visitor>;

export const visitorsApi = {
  checkIn: endpoint({
    method: 'POST',
    path: '/visitors',
    summary: 'Log a visitor and issue a pass',
    body: z.object({
      clientId: clientId.optional(),
      name: personName,
      phone,
      purpose: line(200),
      hostName: personName,
      photo: photoUpload.optional(),
      /** Set after `visitor_blocked`, to let the visitor in all the same. */
      despiteBlock: z.boolean().default(false),
    }),
    response: visitor,
  }),
  list: endpoint({
    method: 'GET',
    path: '/visitors',
    summary: 'List the visitors who are inside or have left, newest first',
    query: z.object({ ...pageQuery, show: z.enum(['inside', 'left']).default('inside') }),
    response: pageOf(visitor),
  }),
  checkOut: endpoint({
    method: 'POST',
    path: '/visitors/:visitorId/check-out',
    summary: "Close a visitor's pass",
    params: z.object({ visitorId: id }),
    response: visitor,
  }),
};
