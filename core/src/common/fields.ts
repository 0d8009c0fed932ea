import { z } from 'zod';
import { normalisePhone } from './phone';

/** Messages on fields are codes, which the app translates and shows beside the input. */
export const FIELD_MESSAGES = [
  'required',
  'too_long',
  'invalid',
  'invalid_phone',
  'invalid_time',
  'invalid_date',
  'ends_before_start',
] as const;

/** In lower case, as the database answers, so that ids compare as text. */
export const id = z.uuid('required').toLowerCase();

/** Names a write that may be retried, so that the retry changes nothing. */
export const clientId = z.string().regex(/^[\w.:-]{1,64}$/, 'invalid');

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /\0|[\ud800-\udbff](?![\udc00-\udfff])|(?:^|[^\ud800-\udbff])[\udc00-\udfff]/;

/** Free text, which may be empty and may span lines. */
export const text = (maxLength: number) =>
  z
    .string('required')
    .trim()
    .max(maxLength, 'too_long')
    .refine(value => !UNSTORABLE.test(value), 'invalid');

export const requiredText = (maxLength: number) => text(maxLength).min(1, 'required');

export const tidyLine = (value: string): string =>
  value.normalize('NFC').replace(/\s+/g, ' ').trim();

/** One line of text, with runs of white space folded. */
export const line = (maxLength: number) => requiredText(maxLength).overwrite(tidyLine);

export const personName = line(100);

/** Takes a number as people type it and yields E.164. */
export const phone = z
  .string('required')
  .min(1, 'required')
  .max(40, 'invalid_phone')
  .transform((typed, context) => {
    const number = normalisePhone(typed);
    if (!number) {
      context.addIssue({ code: 'custom', message: 'invalid_phone' });
    }
    return number ?? z.NEVER;
  });

const isThisCentury = (iso: string) => iso.startsWith('20');

/** A moment, in ISO 8601. The server always answers in UTC. */
export const instant = z.iso
  .datetime({ offset: true, error: 'invalid_date' })
  .refine(isThisCentury, 'invalid_date');

/** A day in a school's own time zone, as YYYY-MM-DD. */
export const day = z.iso.date('invalid_date').refine(isThisCentury, 'invalid_date');

/** A time on a school's own clock, as HH:mm. */
export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalid_time');

export const LANGUAGES = ['en', 'hi', 'bn'] as const;
export const language = z.enum(LANGUAGES);
export type Language = z.infer<typeof language>;

export const MAX_PHOTO_BYTES = 4 * 1024 * 1024;

/** A JPEG, PNG or WebP file in base64. */
export const photoUpload = z
  .string('required')
  .min(1, 'required')
  .max(Math.ceil(MAX_PHOTO_BYTES / 3) * 4, 'too_long');

/** The path that serves a photo to those who may see it, or null without a photo. */
export const photoUrl = z.string().nullable();

export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

export const pageQuery = {
  cursor: text(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
};

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
