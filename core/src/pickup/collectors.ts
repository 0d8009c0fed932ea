import { isActiveOn, type Standing } from '../guardians';

/** Why someone who is, or was, on a child's list may not collect. */
export const BARS = ['blocked', 'removed', 'suspended', 'unconfirmed', 'out_of_date'] as const;
export type Bar = (typeof BARS)[number];

/** What bars a person from collecting on a day, or null if nothing does. */
export function barOf(person: Standing, day: string): Bar | null {
  if (person.status !== 'active') {
    return person.status;
  }
  return isActiveOn(person, day) ? null : 'out_of_date';
}
