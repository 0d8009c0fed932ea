import { z } from 'zod';
import { clientId, done, endpoint, id, instant, pageOf, pageQuery, text } from '../common';
import { fix, ping } from '../geo';
import { ALERT_KINDS } from './rules';

export const RECIPIENT_ROLES = ['contact', 'school', 'guardian', 'volunteer'] as const;
export type RecipientRole = (typeof RECIPIENT_ROLES)[number];

/** The countdown runs on the phone alone, so the server holds no pending or cancelled alert. */
export const ALERT_STATES = ['active', 'acknowledged', 'resolved'] as const;
export type AlertState = (typeof ALERT_STATES)[number];

export const alertSummary = z.object({
  id,
  kind: z.enum(ALERT_KINDS),
  state: z.enum(ALERT_STATES),
  /** What the reader is to this alert. */
  role: z.enum(['owner', ...RECIPIENT_ROLES]),
  /** The person in danger or the student concerned. Null for a volunteer who has not accepted. */
  name: z.string().nullable(),
  studentId: id.nullable(),
  /** For a volunteer: how far off they were when called, rounded up to 100 m. */
  distanceMetres: z.number().nullable(),
  acknowledgedByMe: z.boolean(),
  createdAt: instant,
  resolvedAt: instant.nullable(),
});
export type AlertSummary = z.infer<typeof alertSummary>;

export const alertRecipient = z.object({
  name: z.string().nullable(),
  role: z.enum(RECIPIENT_ROLES),
  notifiedAt: instant,
  ackAt: instant.nullable(),
});
export type AlertRecipient = z.infer<typeof alertRecipient>;

export const alert = alertSummary.extend({
  /** The number of the person in danger, while the alert is open. */
  phone: z.string().nullable(),
  note: z.string().nullable(),
  /** The newest fix. Null without one, before a volunteer accepts, and once the alert is closed. */
  location: fix.nullable(),
  /** The owner sees everyone, staff see the school's side, and others see nobody. */
  recipients: z.array(alertRecipient),
  /** True when the owner's daily allowance of texts was spent, so that their phone should text. */
  textsWithheld: z.boolean(),
  canResolve: z.boolean(),
});
export type Alert = z.infer<typeof alert>;

const params = z.object({ alertId: id });

export const alertsApi = {
  raise: endpoint({
    method: 'POST',
    path: '/alerts',
    summary: 'Raise an SOS or a panic alert, with or without a location',
    body: ping
      .partial()
      .extend({
        kind: z.enum(['sos', 'panic']).default('sos'),
        clientId: clientId.optional(),
        note: text(500).optional(),
      })
      .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
        path: ['lng'],
        message: 'required',
      }),
    response: alert,
  }),
  list: endpoint({
    method: 'GET',
    path: '/alerts',
    summary: 'List the open or closed alerts that the caller may see, newest first',
    query: z.object({ ...pageQuery, show: z.enum(['open', 'closed']).default('open') }),
    response: pageOf(alertSummary),
  }),
  get: endpoint({
    method: 'GET',
    path: '/alerts/:alertId',
    summary: 'Read an alert, with its live location while it is open',
    params,
    response: alert,
  }),
  ping: endpoint({
    method: 'POST',
    path: '/alerts/:alertId/pings',
    summary: 'Add a location to the own open alert',
    params,
    body: ping,
    response: done,
  }),
  acknowledge: endpoint({
    method: 'POST',
    path: '/alerts/:alertId/ack',
    summary: 'Acknowledge an alert or, as a verified volunteer, accept it',
    params,
    response: alert,
  }),
  decline: endpoint({
    method: 'POST',
    path: '/alerts/:alertId/decline',
    summary: 'Decline a request for help, as a volunteer',
    params,
    response: done,
  }),
  resolve: endpoint({
    method: 'POST',
    path: '/alerts/:alertId/resolve',
    summary: 'Close an alert, which ends all sharing of its location',
    params,
    response: alert,
  }),
};
