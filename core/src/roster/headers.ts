import type { RosterField } from './reading';

/**
 * A header is read as a set of ideas, so that word order, language and punctuation do not matter.
 * One word outside this vocabulary leaves a header unknown: "Driver Mobile" is nobody's guardian.
 */
const VOCABULARY = {
  student:
    'student students pupil pupils child childs candidate candidates learner ward stu stud छात्र छात्रा विद्यार्थी विद्यार्थ्याचे बच्चे ছাত্র ছাত্রী ছাত্রের ছাত্রীর শিক্ষার্থী শিক্ষার্থীর',
  name: 'name names naam नाम नाव নাম',
  first: 'first given प्रथम पहला প্রথম',
  middle: 'middle मध्य মধ্য',
  last: 'last family अंतिम',
  surname: 'surname secondname उपनाम आडनाव পদবি পদবী',
  father: 'father fathers पिता পিতা পিতার বাবা বাবার',
  mother: 'mother mothers माता মাতা মাতার মা মায়ের',
  guardian:
    'guardian guardians gaurdian gaurdians parent parents husband अभिभावक संरक्षक पालक অভিভাবক অভিভাবকের',
  phone:
    'mobile mobiles mob mo phone ph contact cell tel telephone whatsapp sms मोबाइल मोबाईल मो फोन फ़ोन दूरभाष संपर्क सम्पर्क মোবাইল ফোন যোগাযোগ যোগাযোগের',
  class: 'class cls std standard grade studying कक्षा इयत्ता শ্রেণি শ্রেণী ক্লাস',
  section: 'section sec sect division div वर्ग अनुभाग सेक्शन तुकडी বিভাগ শাখা সেকশন',
  stream: 'stream संकाय',
  relation: 'relation relationship संबंध सम्बन्ध रिश्ता সম্পর্ক',
  status: 'status स्थिति',
  admission:
    'admission admissions adm admn admsn addmission admision scholar sch gr generalregister प्रवेश प्रवेशांक दाखिला स्कॉलर एसआर ভর্তি ভর্তির',
  registration:
    'registration register reg regn regd enrolment enrollment enrol enroll पंजीयन पंजीकरण नामांकन নিবন্ধন রেজিস্ট্রেশন',
  serialOrScholar: 'sr',
  national: 'pen permanenteducation',
  id: 'id code आईडी আইডি',
  number: 'no nos num number numbers संख्या सं क्रमांक क्र नंबर नम्बर नं নম্বর নং সংখ্যা',
  filler:
    'of the s and or with in full details detail information info current present primary secondary main alternate alternative alt other second registered residence home english का की के एवं व और पूरा वैकल्पिक ও',
};
type Idea = keyof typeof VOCABULARY;

const squash = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}]/gu, '');

const IDEAS = new Map(
  Object.entries(VOCABULARY).flatMap(([idea, words]) =>
    words.split(' ').map(word => [squash(word), idea as Idea] as const),
  ),
);
const LONGEST_WORD = Math.max(...[...IDEAS.keys()].map(word => word.length));

const HINT =
  /\b(?:as per (?:school )?records?|in (?:block|capital) letters|in capitals?|in (?:present|this) school|optional|required|mandatory|if any|\d+ digits?)\b/gi;

/** Splits a header into known words, spaces or not: "AdmNo" and "Adm. No." are one header. */
export function ideasIn(header: string): Set<Idea> | null {
  const text = squash(
    header
      .replace(HINT, '')
      .replace('#', 'no')
      .replace(/\bs\. ?r\b/i, 'scholar')
      .replace(/^f(?:[./ ]+|'s )(?=name|mob)/i, 'father')
      .replace(/^m(?:[./ ]+|'s )(?=name|mob)/i, 'mother'),
  );
  const readings = new Map<number, Idea[]>([[0, []]]);
  for (let start = 0; start < text.length; start++) {
    const before = readings.get(start);
    for (let end = start + 1; before && end <= Math.min(text.length, start + LONGEST_WORD); end++) {
      const idea = IDEAS.get(text.slice(start, end));
      if (idea && !readings.has(end)) {
        readings.set(end, [...before, idea]);
      }
    }
  }
  const ideas = text ? readings.get(text.length) : null;
  return ideas ? new Set(ideas.filter(idea => idea !== 'filler')) : null;
}

/** A field, the ideas its header needs, and those it may also hold. Better headers come first. */
const RULES: [field: RosterField, needs: Idea[], allows: Idea[]][] = [
  ['admissionNo', ['admission', 'number'], ['registration', 'serialOrScholar', 'student', 'id']],
  ['admissionNo', ['admission'], ['student', 'id']],
  ['admissionNo', ['registration'], ['number', 'student', 'id']],
  ['admissionNo', ['student', 'id'], ['number']],
  ['admissionNo', ['student', 'number'], []],
  ['admissionNo', ['serialOrScholar'], ['number']],
  ['admissionNo', ['id'], ['number']],
  ['admissionNo', ['national'], ['student', 'number']],
  ['name', ['student', 'name'], []],
  ['name', ['name'], []],
  ['name', ['student'], []],
  ['firstName', ['first', 'name'], ['student']],
  ['middleName', ['middle', 'name'], ['student']],
  ['lastName', ['last', 'name'], ['student']],
  ['lastName', ['surname'], ['student']],
  ['class', ['class'], ['section', 'name', 'student']],
  ['section', ['section'], ['name']],
  ['stream', ['stream'], ['name']],
  ['relation', ['relation'], ['student', 'guardian']],
  ['status', ['status'], ['student']],
  ['guardianPhone', ['father', 'mother', 'phone'], ['guardian', 'number']],
  ['guardianName', ['father', 'mother'], ['guardian', 'name']],
  ['fatherPhone', ['father', 'phone'], ['guardian', 'number']],
  ['fatherPhone', ['father', 'number'], []],
  ['fatherName', ['father'], ['guardian', 'name', 'first']],
  ['motherPhone', ['mother', 'phone'], ['guardian', 'number']],
  ['motherPhone', ['mother', 'number'], []],
  ['motherName', ['mother'], ['guardian', 'name', 'first']],
  ['guardianPhone', ['guardian', 'phone'], ['number', 'student']],
  ['guardianPhone', ['guardian', 'number'], []],
  ['guardianName', ['guardian'], ['name', 'first']],
  ['phone', ['phone'], ['number', 'registration']],
];

export interface HeaderMeaning {
  field: RosterField;
  /** Lower is better, among columns that claim one field. */
  rank: number;
  /** "Sr. No." and "ID" only number the rows in most offices, and name the student in some. */
  mayBeSerial: boolean;
}

export function meaningOf(header: string): HeaderMeaning | null {
  const ideas = ideasIn(header);
  const rank = RULES.findIndex(
    ([, needs, allows]) =>
      ideas &&
      needs.every(idea => ideas.has(idea)) &&
      [...ideas].every(idea => needs.includes(idea) || allows.includes(idea)),
  );
  const rule = RULES[rank];
  const needs = rule?.[1].join();
  const mayBeSerial = needs === 'serialOrScholar' || needs === 'id';
  return rule ? { field: rule[0], rank, mayBeSerial } : null;
}
