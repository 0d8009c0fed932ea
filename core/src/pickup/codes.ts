import { HOUR, addDays, after, dayOf, instantOf, toLatinDigits } from '../common';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME = 2 * HOUR;

/** Two hours from issue, and never past the school's midnight. */
export function codeExpiry(issuedAt: Date, timeZone: string): Date {
  const midnight = instantOf(addDays(dayOf(issuedAt, timeZone), 1), '00:00', timeZone);
  const expiry = after(issuedAt, CODE_LIFETIME);
  return expiry < midnight ? expiry : midnight;
}

/** Digits as they are typed or pasted from a text: in any of our scripts, spaced or hyphenated. */
export const tidyDigits = (typed: string): string => toLatinDigits(typed).replace(/[\s-]/g, '');

/** Why a code stopped working before its time. */
export type CodeEnd = 'used' | 'renewed' | 'refused';

export type CodeStanding = 'live' | 'expired' | 'used' | 'refused';

export function codeStanding(
  code: { expiresAt: Date; endedBy: CodeEnd | null },
  now: Date,
): CodeStanding {
  if (code.endedBy === 'used' || code.endedBy === 'refused') {
    return code.endedBy;
  }
  return code.endedBy === 'renewed' || now >= code.expiresAt ? 'expired' : 'live';
}

// Upper-case letters and digits fit a QR's alphanumeric mode, whose coarser grid a cheap camera
// reads sooner.
const QR_PREFIX = 'PICKUP:';
const TOKEN = /^[0-9A-F]{32}$/;

export const isCodeToken = (text: string): boolean => TOKEN.test(text);

export const qrTextOf = (token: string): string => QR_PREFIX + token;

/** The token in a scanned QR, or null for any other QR. */
export function tokenInQr(scanned: string): string | null {
  const token = scanned.slice(QR_PREFIX.length);
  return scanned.startsWith(QR_PREFIX) && isCodeToken(token) ? token : null;
}
