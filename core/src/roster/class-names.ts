import { toLatinDigits } from '../common';
import { hasLetter } from './cells';

const MAX_CLASS_NAME_LENGTH = 40;

const GRADE_SPELLINGS: [grade: string, spellings: string][] = [
  ['Playgroup', 'playgroup play pg'],
  ['Pre-Nursery', 'prenursery prenur'],
  ['Pre-KG', 'prekg'],
  ['Nursery', 'nursery nurserykgpp3 nur nsy नर्सरी নার্সারি'],
  ['LKG', 'lkg lkgkg1pp2 lowerkg jrkg juniorkg एलकेजी এলকেজি'],
  ['UKG', 'ukg ukgkg2pp1 upperkg srkg seniorkg यूकेजी ইউকেজি'],
  // PP1 is the last year before class 1 to UDISE+ and the first to many schools, so it stays PP1.
  ['PP1', 'pp1 ppi'],
  ['PP2', 'pp2 ppii'],
  ['PP3', 'pp3 ppiii'],
  ['KG1', 'kg1 kgi'],
  ['KG2', 'kg2 kgii'],
  ['KG', 'kg केजी কেজি'],
  ['Prep', 'prep'],
  ['Pre-Primary', 'preprimary'],
  ['Balvatika', 'balvatika बालवाटिका'],
  ['Balvatika-1', 'balvatika1 balvatikai'],
  ['Balvatika-2', 'balvatika2 balvatikaii'],
  ['Balvatika-3', 'balvatika3 balvatikaiii'],
  ['1', '1 i one first पहली प्रथम एक প্রথম'],
  ['2', '2 ii two second दूसरी द्वितीय दो দ্বিতীয়'],
  ['3', '3 iii three third तीसरी तृतीय तीन তৃতীয়'],
  ['4', '4 iv four fourth चौथी चतुर्थ चार চতুর্থ'],
  ['5', '5 v five fifth पांचवीं पाँचवीं पांचवी पंचम पाँच পঞ্চম'],
  ['6', '6 vi six sixth छठी छठवीं षष्ठ छह ষষ্ঠ'],
  ['7', '7 vii seven seventh सातवीं सातवी सप्तम सात সপ্তম'],
  ['8', '8 viii eight eighth आठवीं आठवी अष्टम आठ অষ্টম'],
  ['9', '9 ix nine ninth नौवीं नौवी नवीं नवम नौ নবম'],
  ['10', '10 x ten tenth दसवीं दसवी दशम दस দশম'],
  ['11', '11 xi eleven eleventh ग्यारहवीं एकादश ग्यारह একাদশ'],
  ['12', '12 xii twelve twelfth बारहवीं द्वादश बारह দ্বাদশ'],
];
const GRADES = new Map(
  GRADE_SPELLINGS.flatMap(([grade, spellings]) =>
    spellings.split(' ').map(spelling => [spelling.normalize('NFC'), grade] as const),
  ),
);
const LONGEST_SPELLING_IN_WORDS = 7;

const STREAMS = new Map([
  ['sc', 'Science'],
  ['sci', 'Science'],
  ['science', 'Science'],
  ['com', 'Commerce'],
  ['comm', 'Commerce'],
  ['commerce', 'Commerce'],
  ['arts', 'Arts'],
  ['hum', 'Humanities'],
  ['humanities', 'Humanities'],
]);

const CLASS_WORD = 'class|std|standard|grade|कक्षा|इयत्ता|শ্রেণি|শ্রেণী';
const SECTION_WORD = 'section|sec|division|div|stream|वर्ग|अनुभाग|सेक्शन|বিভাগ|শাখা';
const NOISE = new RegExp(`^(?:${CLASS_WORD}|${SECTION_WORD})$`);
const ORDINAL =
  /(\d|\b[ivx]+) ?(?:st|nd|rd|th|वीं|वी|री|थी|ली|ম|\u09af\u09bc|র্থ|ষ্ঠ|শ)(?![\p{L}\p{M}])/gu;

function wordsOf(text: string): string[] {
  const words = toLatinDigits(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/^(\d+)\.0+$/, '$1')
    .replace(ORDINAL, '$1 ')
    .match(/[\p{L}\p{M}]+\d*|\d+/gu);
  return (words ?? [])
    .flatMap(word => /^(class|std|grade)(\d+)$/.exec(word)?.slice(1) ?? word)
    .filter(word => !NOISE.test(word))
    .map(word => word.replace(/^0+(?=\d)/, ''));
}

const spell = (word: string): string =>
  STREAMS.get(word) ??
  (word.length <= 2 ? word.toUpperCase() : word.charAt(0).toUpperCase() + word.slice(1));

/** The grade and whatever follows it, each in one spelling; null if no grade leads the text. */
function parseClass(text: string): string[] | null {
  const words = wordsOf(text);
  for (let length = Math.min(words.length, LONGEST_SPELLING_IN_WORDS); length > 0; length--) {
    const spelling = words.slice(0, length).join('');
    // "1-1" and "X-I" are a grade and a section; only spellings such as "L.K.G." span words.
    const grade = length > 1 && /^(\d+|[ivx]+)$/.test(spelling) ? null : GRADES.get(spelling);
    if (grade) {
      return [grade, ...words.slice(length).map(spell)];
    }
  }
  const [, spelling = '', section = ''] = /^([ivx]+|[lu]kg)([a-h]\d?)$/.exec(words[0] ?? '') ?? [];
  const grade = GRADES.get(spelling);
  return grade ? [grade, ...[section, ...words.slice(1)].map(spell)] : null;
}

const isLetterSection = (part: string) => /^\p{L}\p{M}?\d?$/u.test(part);

// A spreadsheet turns "6-1" into a date and "6 A" into a time of day.
const DATE_OR_TIME =
  /\d:\d|\d[-/.]\d+[-/.]\d|\d-(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)$/i;

/**
 * One spelling of a class, such as 6-B, LKG-A or 11-Science-A. A name of the school's own, such as
 * "Montessori 1", stays as written. Null if the text is no class or the sections disagree.
 */
export function readClassName(text: string, section = '', stream = ''): string | null {
  const graded = parseClass(text);
  const parts = graded ?? (hasLetter(text) && !/^\d/.test(wordsOf(text)[0] ?? '0') ? [text] : null);
  if (!parts || DATE_OR_TIME.test(text)) {
    return null;
  }
  const [grade, ...divisions] = parts;
  // Some systems repeat the grade in the section column.
  const repeated = parseClass(section);
  const sections =
    repeated && repeated.length > 1 && repeated[0] === grade
      ? repeated.slice(1)
      : wordsOf(section).map(spell);
  const all = [...new Set([...divisions, ...wordsOf(stream).map(spell), ...sections])];
  const letters = all.filter(isLetterSection);
  const name = [grade, ...all.filter(part => !isLetterSection(part)), ...letters].join('-');
  return letters.length > 1 || name.length > MAX_CLASS_NAME_LENGTH ? null : name;
}

const AFTER_CLASS_WORD = new RegExp(`(?:^|[^\\p{L}])(?:${CLASS_WORD})(?!\\p{L})`, 'iu');
const END_OF_CLASS =
  /\b(?:20\d\d|students?|list|session|year|academic|class teacher|teacher|total|strength|date|roll|register|details|data|boys|girls|room|as on|for)\b|सत्र|छात्र|सूची|के |की |তালিকা|ছাত্র/i;
const SEVERAL_CLASSES =
  /\b(?:to|and)\b|&|से | থেকে|^[ :.-]*(?:\d+|[ivx]+) ?[-–,] ?(?:\d+|[ivx]{2,}|[vx])\b/i;

/** The class that a title row or a sheet's name announces, as in "List of Class VI-B, 2026-27". */
export function classInHeading(heading: string): string | null {
  const [whole = '', ...afterClassWords] = toLatinDigits(heading).split(AFTER_CLASS_WORD);
  for (const candidate of [...afterClassWords, whole]) {
    const text = (candidate.split(END_OF_CLASS)[0] ?? '').replace(/^ *(?:&|and\b|name\b)/i, '');
    const parts = SEVERAL_CLASSES.test(text) ? null : parseClass(text);
    // With no word for "class" before it, only a plain form counts: "First Term" is no class.
    const isPlain = parts
      ?.slice(1)
      .every(part => isLetterSection(part) || STREAMS.has(part.toLowerCase()));
    if (parts && (candidate !== whole || isPlain)) {
      return readClassName(text);
    }
  }
  return null;
}

type Named = { name: string };

const GRADE_ORDER = GRADE_SPELLINGS.map(([grade]) => grade);

/** Orders classes from the youngest up, with the school's own names last. */
export function inClassOrder({ name: first }: Named, { name: second }: Named): number {
  const rank = (name: string) => {
    const grade = parseClass(name)?.[0];
    return grade ? GRADE_ORDER.indexOf(grade) : GRADE_ORDER.length;
  };
  return rank(first) - rank(second) || first.localeCompare(second);
}
