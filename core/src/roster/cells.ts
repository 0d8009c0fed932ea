import { tidyLine, toLatinDigits } from '../common';

// The joiners U+200C and U+200D stay: Indian scripts spell with them.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\p{Cs}]/gu;
const KEPT_AS_TEXT = /^="(.*)"$|^'(?=[+\d])(.*)$/;
const PLACEHOLDER =
  /^(?:[-–—_.*/\\ 0]*|n[./ ]*a\.?|nil+|null|none|nan|no|x{1,3}|#n\/a|not (?:available|applicable|known|provided|given)|unknown|नहीं|लागू नहीं|নেই|নাই)$/i;
const SCIENTIFIC = /^(\d)(?:[.,](\d+))?e\+?(\d{1,2})$/i;

/** No cell that we use is longer, and the cut bounds the work done on any one of them. */
const MAX_CELL_LENGTH = 300;

/** A cell as one tidy line, without the marks that make a spreadsheet keep digits as text. */
export const tidyCell = (cell: string): string =>
  tidyLine(
    cell
      .slice(0, MAX_CELL_LENGTH)
      .replace(INVISIBLE, '')
      .replace(/\p{Cc}/gu, ' '),
  ).replace(KEPT_AS_TEXT, '$1$2');

/** Whether a cell is one of the ways in which offices write "nothing here". */
export const isPlaceholder = (cell: string): boolean => PLACEHOLDER.test(cell);

export const hasLetter = (cell: string): boolean => /\p{L}/u.test(cell);

/** A whole number that a spreadsheet reformatted, as plain digits; null if digits were lost. */
export function undoNumberFormat(cell: string): string | null {
  const text = toLatinDigits(cell);
  const [, first, rest = '', exponent] = SCIENTIFIC.exec(text) ?? [];
  if (first) {
    return rest.length === Number(exponent) ? first + rest : null;
  }
  const whole = text.replace(/^([\d,]+)\.0{1,2}$/, '$1');
  return /^\d{1,3}(,\d{2,3})*,\d{3}$/.test(whole) ? whole.replace(/,/g, '') : whole;
}

/** The words of a name, for telling whether two spellings mean one person. */
export const wordsOfName = (name: string): string[] =>
  name.toLowerCase().match(/[\p{L}\p{M}\d]+/gu) ?? [];

export const nameKey = (name: string): string => wordsOfName(name).join(' ');
