import { AUDIT_ACTIONS } from '../audit';

export const AUDIT_TOPICS = [
  'pickup',
  'guardians',
  'consent',
  'attendance',
  'students',
  'files',
  'school',
] as const;
export type AuditTopic = (typeof AUDIT_TOPICS)[number];

/** By the part of an action before its dot. Whatever is not named here is about the school. */
const TOPIC_OF: Record<string, AuditTopic> = {
  pickup: 'pickup',
  guardian: 'guardians',
  collector: 'guardians',
  block: 'guardians',
  consent: 'consent',
  face: 'consent',
  attendance: 'attendance',
  calendar: 'attendance',
  student: 'students',
  roster: 'files',
  register: 'files',
};

export const subjectsOfTopic = (topic: AuditTopic): string[] =>
  [...new Set(AUDIT_ACTIONS.map(action => action.replace(/\..*/, '')))].filter(
    subject => (TOPIC_OF[subject] ?? 'school') === topic,
  );
