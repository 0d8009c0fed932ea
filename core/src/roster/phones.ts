import { normalisePhone, toLatinDigits } from '../common';
import { isPlaceholder, undoNumberFormat } from './cells';
import type { RosterFault } from './reading';

export interface PhoneCell {
  phones: string[];
  faults: { code: RosterFault; value: string }[];
}

const SEPARATOR = /[/\\,;|&]|\b(?:or|and)\b/i;
// Other remarks, such as "(old)" or "(driver)", change whose number it is, so they are faults.
const LABEL =
  /\(? ?\b(?:f|m|p|w|father|mother|papa|mummy|mom|dad|mob|mobile|ph|phone|cell|tel|no|wa|whatsapp)\b[ .:)-]*/gi;
const AADHAAR = /^[2-9]\d{3}[ -]\d{4}[ -]\d{4}$/;
// Several area codes begin like mobile numbers, so the spacing is what gives a landline away.
const LANDLINE = /^\(?0[1-8]\d{1,3}\)?[ -]+[2-6]\d{5,7}$/;
// What 9.19877E+11 turns into once the cell is formatted as a number again.
const ROUNDED = /^91\d{4}0{6}$/;
const FILLER = /(\d)\1{9}$/;

/** Reads numbers that only spaces or dashes divide, if every digit then belongs to one. */
function splitRun(run: string): string[] | null {
  const phones: string[] = [];
  let pending = '';
  for (const piece of run.split(/[ –—-]+/).filter(Boolean)) {
    pending += piece;
    const phone = pending.length >= 10 ? normalisePhone(pending) : null;
    if (phone) {
      phones.push(phone);
      pending = '';
    }
  }
  return pending || phones.length === 0 ? null : phones;
}

function readPart(part: string): string[] | RosterFault {
  const digits = undoNumberFormat(part);
  if (digits === null || ROUNDED.test(digits)) {
    return 'rounded_phone';
  }
  if (AADHAAR.test(digits)) {
    return 'aadhaar_like';
  }
  if (LANDLINE.test(digits)) {
    return 'landline';
  }
  if (/[*x#]{2}/i.test(digits)) {
    return 'masked_phone';
  }
  const phones = splitRun(digits);
  if (!phones) {
    return /^[2-9]\d{11}$/.test(digits) ? 'aadhaar_like' : 'invalid_phone';
  }
  return phones.some(phone => FILLER.test(phone)) ? 'filler_phone' : phones;
}

/** Every mobile number in a cell. A number is taken whole or reported, never repaired. */
export function readPhones(cell: string): PhoneCell {
  const result: PhoneCell = { phones: [], faults: [] };
  if (isPlaceholder(cell)) {
    return result;
  }
  const text = toLatinDigits(cell);
  // A comma inside one formatted number does not separate two.
  const isOneNumber = undoNumberFormat(text) !== text;
  for (const part of isOneNumber ? [text] : text.split(SEPARATOR)) {
    const value = part.replace(LABEL, ' ').trim();
    const read = isPlaceholder(value) ? [] : readPart(value);
    if (typeof read === 'string') {
      result.faults.push({ code: read, value: read === 'aadhaar_like' ? '' : value });
    } else {
      result.phones.push(...read);
    }
  }
  return result;
}
