/** A guardian is recorded by the school. A collector is added by a guardian, and only collects. */
export const GUARDIANSHIP_KINDS = ['guardian', 'collector'] as const;
export type GuardianshipKind = (typeof GUARDIANSHIP_KINDS)[number];

/** On the child's list, though only `active` gives any right. */
export const LISTED_STATUSES = ['active', 'unconfirmed', 'suspended'] as const;
export const GUARDIANSHIP_STATUSES = [...LISTED_STATUSES, 'removed', 'blocked'] as const;
export type GuardianshipStatus = (typeof GUARDIANSHIP_STATUSES)[number];

export const MAX_LISTED_PER_STUDENT = 20;

export interface Standing {
  status: GuardianshipStatus;
  validFrom: string | null;
  validUntil: string | null;
}

/** Whether this person may collect the child, and hears of the child, on a day. */
export const isActiveOn = ({ status, validFrom, validUntil }: Standing, day: string): boolean =>
  status === 'active' && (validFrom ?? day) <= day && day <= (validUntil ?? day);

interface Candidate {
  kind: GuardianshipKind;
  status: GuardianshipStatus;
  isPrimary: boolean;
  userId: string | null;
}

/**
 * The primary guardian among a child's list, given oldest first. Absence and refusals go to this
 * person, so one who can be reached always comes before one who cannot.
 */
export function choosePrimary<Person extends Candidate>(people: Person[]): Person | undefined {
  const guardians = people.filter(
    ({ kind, status }) => kind === 'guardian' && (status === 'active' || status === 'unconfirmed'),
  );
  const withPhone = guardians.filter(guardian => guardian.userId !== null);
  const reachable = withPhone.filter(guardian => guardian.status === 'active');
  const best = [reachable, withPhone, guardians].find(group => group.length > 0) ?? [];
  return best.find(guardian => guardian.isPrimary) ?? best[0];
}
