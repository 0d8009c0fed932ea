import { randomInt } from 'node:crypto';

const pick = (alphabet: string, length: number) =>
  Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');

export const randomDigits = (length: number): string => pick('0123456789', length);

// No 0, O, 1, I or L: these codes are read aloud and copied from paper.
const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const randomInviteCode = (): string =>
  Array.from({ length: 3 }, () => pick(INVITE_ALPHABET, 4)).join('-');

export const tidyInviteCode = (typed: string): string =>
  typed.toUpperCase().replace(/[^0-9A-Z]/g, '');
