import { z } from 'zod';
import { done, endpoint, id } from '../common';
import { MAX_ROSTER_BYTES, columnMapping, rosterNote, rosterProblem } from './reading';

export const MAX_ROSTER_BASE64_LENGTH = Math.ceil(MAX_ROSTER_BYTES / 3) * 4;

/** What an import does to a student whom the school already has. */
export const CHANGE_KINDS = ['name', 'class', 'admission_no', 'guardian', 'guardian_name'] as const;
/** Where the file and the school's records differ, and the records stay. */
export const KEPT_KINDS = ['by_hand', 'removed', 'old_number', 'withdrawn', 'unusable'] as const;

export const rosterChange = z.object({
  kind: z.enum([...CHANGE_KINDS, ...KEPT_KINDS]),
  /** What the school has. */
  from: z.string(),
  /** What the file has. */
  to: z.string(),
});
export type RosterChange = z.infer<typeof rosterChange>;

const outcome = z.object({
  added: z.number(),
  changed: z.number(),
  unchanged: z.number(),
  newNumbers: z.number(),
  newClasses: z.array(z.string()),
});
export type RosterOutcome = z.infer<typeof outcome>;

const previewRow = z.object({
  name: z.string(),
  className: z.string(),
  admissionNo: z.string().nullable(),
  changes: z.array(rosterChange),
});
export type RosterPreviewRow = z.infer<typeof previewRow>;

/** The lists are cut to this length, so that a phone on a slow network gets them in time. */
export const MAX_PREVIEW_ROWS = 500;

export const rosterPreview = outcome.extend({
  columns: columnMapping,
  notes: z.array(rosterNote),
  problemCount: z.number(),
  problems: z.array(rosterProblem),
  additions: z.array(previewRow),
  differenceCount: z.number(),
  differences: z.array(previewRow),
});
export type RosterPreview = z.infer<typeof rosterPreview>;

const numberToConfirm = z.object({
  guardianshipId: id,
  name: z.string(),
  relation: z.string(),
  phone: z.string(),
  /** Children of other classes or families who have this number too, to make a slip stand out. */
  alsoFor: z.array(z.string()),
  alsoForCount: z.number(),
});
export type NumberToConfirm = z.infer<typeof numberToConfirm>;

export const classNumbers = z.object({
  className: z.string(),
  /** Names this very list, so that nothing unseen is ever confirmed. */
  version: z.string(),
  students: z.array(
    z.object({
      studentId: id,
      name: z.string(),
      admissionNo: z.string().nullable(),
      isLive: z.boolean(),
      numbers: z.array(numberToConfirm),
    }),
  ),
});
export type ClassNumbers = z.infer<typeof classNumbers>;

const upload = z.object({
  /** A CSV or xlsx file in base64. */
  file: z.string('required').max(MAX_ROSTER_BASE64_LENGTH, 'too_long'),
  mapping: columnMapping.default([]),
});

export const rosterApi = {
  preview: endpoint({
    method: 'POST',
    path: '/roster/preview',
    summary: 'Read a list of students and say what importing it would do',
    body: upload,
    response: rosterPreview,
  }),
  import: endpoint({
    method: 'POST',
    path: '/roster/import',
    summary: 'Import a list of students in one transaction; a repeat changes nothing',
    body: upload,
    response: outcome,
  }),
  unconfirmed: endpoint({
    method: 'GET',
    path: '/roster/unconfirmed',
    summary: "List the classes whose numbers wait for the office's confirmation",
    response: z.object({
      classes: z.array(z.object({ classId: id, name: z.string(), students: z.number() })),
    }),
  }),
  numbers: endpoint({
    method: 'GET',
    path: '/classes/:classId/numbers',
    summary: "List a class's unconfirmed numbers",
    params: z.object({ classId: id }),
    response: classNumbers,
  }),
  confirmNumbers: endpoint({
    method: 'POST',
    path: '/classes/:classId/numbers/confirm',
    summary: 'Confirm the listed numbers except the wrong ones, and make the class live',
    params: z.object({ classId: id }),
    body: z.object({ version: z.string().max(100), wrongIds: z.array(id).max(500).default([]) }),
    response: done,
  }),
};
