/** Why someone who is, or was, on a child's list may not collect. */
export const BARS = ['blocked', 'removed', 'suspended', 'unconfirmed', 'out_of_date'] as const;
export type Bar = (typeof BARS)[number];

export interface Permission {
  status: 'active' | Exclude<Bar, 'out_of_date'>;
  validFrom: string | null;
  validUntil: string | null;
}

/** What bars a person from collecting on a day, or null if nothing does. */
export function barOf({ status, validFrom, validUntil }: Permission, day: string): Bar | null {
  if (status !== 'active') {
    return status;
  }
  return day < (validFrom ?? day) || day > (validUntil ?? day) ? 'out_of_date' : null;
}
