import { z } from 'zod';

export const MAX_ROSTER_BYTES = 5 * 1024 * 1024;
export const MAX_ROSTER_UNPACKED_BYTES = 40 * 1024 * 1024;
export const MAX_ROSTER_STUDENTS = 10_000;
export const MAX_ROSTER_ROWS = 20_000;
export const MAX_ROSTER_COLUMNS = 200;

/** What a column can mean. A bare `phone` is one whose header does not say whose it is. */
export const ROSTER_FIELDS = [
  'admissionNo',
  'name',
  'firstName',
  'middleName',
  'lastName',
  'class',
  'section',
  'stream',
  'fatherName',
  'fatherPhone',
  'motherName',
  'motherPhone',
  'guardianName',
  'guardianPhone',
  'relation',
  'phone',
  'status',
] as const;
export const rosterField = z.enum(ROSTER_FIELDS);
export type RosterField = z.infer<typeof rosterField>;

/** The office's own choice of meaning by column header; null leaves a column out. */
export const columnMapping = z
  .array(z.object({ header: z.string().max(200), field: rosterField.nullable() }))
  .max(MAX_ROSTER_COLUMNS);
export type ColumnMapping = z.infer<typeof columnMapping>;

/** One table of a file, with every cell as text. A CSV file's has no name. */
export interface Sheet {
  name: string | null;
  rows: string[][];
}

export interface RosterGuardian {
  name: string | null;
  relation: string;
  phone: string | null;
}

export interface RosterStudent {
  sheet: string | null;
  row: number;
  admissionNo: string | null;
  name: string;
  className: string;
  guardians: RosterGuardian[];
}

/** Each fault in English, for the command line. The app translates the codes. */
export const ROSTER_FAULTS = {
  no_header: 'No row of column headers was found. Add one, such as: Name, Class, Mobile.',
  no_name_column: "No column of students' names was recognised. Map it, or head it Name.",
  extra_cells: 'The row has more cells than the header, so it is left out. Look for a stray comma.',
  no_name: 'The row has no name, so it is left out.',
  too_long: 'The text is too long, so the row is left out.',
  lost_letters: 'The name was saved as question marks. Save the list as xlsx or CSV UTF-8.',
  no_class: 'The row has no class, so it is left out.',
  unknown_class: '"{value}" is not a class, so the row is left out. Write it as 6-B.',
  repeated_admission_no: 'Admission number {value} is already used, so the row is left out.',
  rounded_admission_no: 'A spreadsheet rounded the admission number to {value}. Type it again.',
  repeated_student: 'The row repeats an earlier student, so it is left out.',
  has_left: 'The student is marked "{value}", so the row is left out.',
  different_student: 'The school has this admission number for {value}, so the row is left out.',
  ambiguous_student: 'Several students match this name. Add the admission number to the row.',
  invalid_phone: '"{value}" is not a mobile number, so it is not used.',
  rounded_phone: 'A spreadsheet rounded the number to {value}. Format it as text and retype it.',
  masked_phone: 'Some digits of "{value}" are hidden, so it is not used.',
  landline: '"{value}" is a landline, which cannot receive codes, so it is not used.',
  filler_phone: '"{value}" looks like a filler, so it is not used.',
  aadhaar_like: 'The number looks like an Aadhaar number, so it is not used.',
} as const;
export type RosterFault = keyof typeof ROSTER_FAULTS;

export const rosterProblem = z.object({
  sheet: z.string().nullable(),
  /** From 1, as a spreadsheet shows it. */
  row: z.number(),
  column: z.string().nullable(),
  code: z.enum(Object.keys(ROSTER_FAULTS) as RosterFault[]),
  value: z.string(),
});
export type RosterProblem = z.infer<typeof rosterProblem>;

export const describeFault = ({ code, value }: RosterProblem): string =>
  ROSTER_FAULTS[code].replace('{value}', () => value);

/** What the reader inferred or passed over, so that nothing is decided out of sight. */
export const rosterNote = z.object({
  code: z.enum(['sheet_skipped', 'class_from_heading', 'class_filled_down', 'no_phone_column']),
  value: z.string(),
});
export type RosterNote = z.infer<typeof rosterNote>;

export interface RosterReading {
  students: RosterStudent[];
  problems: RosterProblem[];
  notes: RosterNote[];
  columns: ColumnMapping;
}
