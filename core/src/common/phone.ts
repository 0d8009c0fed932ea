import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

// Devanagari and Bengali digits sit at the same place in their Unicode blocks.
export const toLatinDigits = (typed: string): string =>
  typed.replace(/[०-९০-৯]/g, digit => String((digit.charCodeAt(0) % 16) - 6));

/** The E.164 form of a mobile number, read as Indian unless it says otherwise; else null. */
export function normalisePhone(typed: string): string | null {
  // Numbers copied from a phone's contacts carry invisible direction marks.
  const visible = toLatinDigits(typed).replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '');
  const parsed = parsePhoneNumberFromString(visible.replace(/\s+/g, '').replace(/^\(\+/, '+('), {
    defaultCountry: 'IN',
    extract: false,
  });
  return parsed?.isValid() && !parsed.ext ? parsed.number : null;
}

export const formatPhone = (e164: string): string =>
  parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
