import { DAY, after } from '../common';

/** A request can be cancelled for this long, and is then carried out. */
export const DELETION_GRACE = 7 * DAY;

/** Other people's notices may name someone erased. With the grace, this stays under 30 days. */
export const NOTICE_LIFE = 21 * DAY;

/** An Indian operator may disconnect a number unused for this long, and later give it to another. */
export const DORMANT_AFTER = 90 * DAY;

/** Stands where an erased name stood. */
export const ERASED = '—';

export const erasureDueAt = (requestedAt: Date | string): Date =>
  after(requestedAt, DELETION_GRACE);
