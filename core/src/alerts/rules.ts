import { MINUTE, SECOND } from '../common';

export const SOS_COUNTDOWN = 5 * SECOND;
export const PING_INTERVAL = 10 * SECOND;

/** Raised by a person in danger. `journey` is the SOS that an unanswered journey check fires. */
export const PERSONAL_ALERT_KINDS = ['sos', 'journey', 'panic'] as const;
export const SCHOOL_ALERT_KINDS = [
  'pickup_reject',
  'custody_block',
  'exit_without_handover',
  'uncollected',
  'pickup_incident',
] as const;
export const ALERT_KINDS = [...PERSONAL_ALERT_KINDS, ...SCHOOL_ALERT_KINDS] as const;

export type PersonalAlertKind = (typeof PERSONAL_ALERT_KINDS)[number];
export type SchoolAlertKind = (typeof SCHOOL_ALERT_KINDS)[number];
export type AlertKind = (typeof ALERT_KINDS)[number];

export const isPersonalAlert = (kind: AlertKind): kind is PersonalAlertKind =>
  (PERSONAL_ALERT_KINDS as readonly string[]).includes(kind);

export const isSos = (kind: AlertKind): boolean => kind === 'sos' || kind === 'journey';

const SAME_EMERGENCY = 30 * MINUTE;

/**
 * Whether a press of SOS belongs to an SOS that is still open. One that was left open long ago
 * must not swallow a new emergency.
 */
export const isSameEmergency = (raisedAt: Date | string, now: Date): boolean =>
  now.getTime() - new Date(raisedAt).getTime() < SAME_EMERGENCY;

const CURRENT_FIX = 2 * MINUTE;

/** Whether a fix says where someone is, rather than where they were last known to be. */
export const isCurrentFix = ({ at }: { at: string }, now: Date): boolean =>
  now.getTime() - Date.parse(at) <= CURRENT_FIX;
