import { HOUR, MINUTE } from '@school-safety/core/common';
import type { RateLimit } from '../platform/rate-limit';

/** For each guard. It never holds up a QR, a face or the list. */
export const WRONG_DIGITS: RateLimit = { name: 'pickup guesses', count: 10, windowMs: 5 * MINUTE };

// These three are for each person on a child's list.
export const NEW_CODES: RateLimit = { name: 'pickup renewals', count: 10, windowMs: HOUR };
export const CODE_TEXTS: RateLimit = { name: 'pickup texts', count: 5, windowMs: HOUR };
export const EARLY_REQUESTS: RateLimit = { name: 'early pickups', count: 10, windowMs: HOUR };
