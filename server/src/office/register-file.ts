import type { Language } from '@school-safety/core/common';
import {
  REGISTER_LETTERS,
  type ExportedFile,
  type Register,
  type RegisterFormat,
} from '@school-safety/core/office';
import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/node';
import { audit } from '../audit/record';
import type { Context } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import { transact } from '../platform/work';
import { readRegister } from './register';

const WORDS: Record<Language, { before: string[]; after: string[]; yes: string; key: string }> = {
  en: {
    before: ['Admission no.', 'Name'],
    after: ['Present', 'Working days', 'Percent', 'Under 75%'],
    yes: 'Yes',
    key: 'P present, LT late, OD on duty, A absent, L leave, H no school',
  },
  hi: {
    before: ['प्रवेश संख्या', 'नाम'],
    after: ['उपस्थित', 'कार्य दिवस', 'प्रतिशत', '75% से कम'],
    yes: 'हाँ',
    key: 'P उपस्थित, LT देर से, OD ड्यूटी पर, A अनुपस्थित, L छुट्टी पर, H स्कूल बंद',
  },
  bn: {
    before: ['ভর্তি নম্বর', 'নাম'],
    after: ['উপস্থিত', 'কর্মদিবস', 'শতাংশ', '75%-এর কম'],
    yes: 'হ্যাঁ',
    key: 'P উপস্থিত, LT দেরিতে, OD ডিউটিতে, A অনুপস্থিত, L ছুটিতে, H স্কুল বন্ধ',
  },
};

function tableOf({ days, students }: Register, language: Language) {
  const { before, after, yes } = WORDS[language];
  return {
    header: [...before, ...days.map((_, index) => String(index + 1)), ...after],
    rows: students.map(student => [
      student.admissionNo,
      student.name,
      ...student.marks.map(mark => (mark && REGISTER_LETTERS[mark]) || null),
      student.present,
      student.workingDays,
      student.percent,
      student.low ? yes : null,
    ]),
  };
}

async function toCsv(register: Register, language: Language): Promise<Buffer> {
  const { header, rows } = tableOf(register, language);
  // Without the byte-order mark, Excel garbles every name that is not in English.
  return Buffer.from(`\ufeff${Papa.unparse([header, ...rows], { escapeFormulae: true })}\r\n`);
}

/** A cell is a formula only when it is given that type, so a name such as "=1+1" stays text. */
function toWorkbook(register: Register, language: Language): Promise<Buffer> {
  const { header, rows } = tableOf(register, language);
  const widths = [14, 28, ...register.days.map(() => 4), 10, 14, 10, 12];
  const data = [
    header.map(value => ({ value, fontWeight: 'bold' as const })),
    ...rows.map((row, index) =>
      row.map(value => ({
        value: value ?? undefined,
        backgroundColor: register.students[index]?.low ? '#FDECEC' : undefined,
      })),
    ),
    [],
    [{ value: `${register.className}, ${register.month}. ${WORDS[language].key}` }],
  ];
  return writeWorkbook(data, {
    sheet: register.month,
    columns: widths.map(width => ({ width })),
    stickyRowsCount: 1,
    stickyColumnsCount: 2,
    orientation: 'landscape',
  }).toBuffer();
}

const FORMATS = {
  csv: { write: toCsv, mediaType: 'text/csv' },
  xlsx: {
    write: toWorkbook,
    mediaType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
};

export async function exportRegister(
  ctx: Context,
  caller: StaffCaller,
  which: { classId: string; month: string },
  format: RegisterFormat,
): Promise<ExportedFile> {
  const register = await transact(ctx, async work => {
    await audit(work, {
      schoolId: caller.staff.schoolId,
      actorId: caller.userId,
      action: 'register.exported',
      details: { ...which, format },
    });
    return readRegister(work, caller, which);
  });
  const { write, mediaType } = FORMATS[format];
  const className = register.className.replace(/[^\p{L}\p{M}\d]+/gu, '-');
  return {
    fileName: `register-${className}-${register.month}.${format}`,
    mediaType,
    base64: (await write(register, caller.language)).toString('base64'),
  };
}
