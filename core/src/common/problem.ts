import { z } from 'zod';

/** An error as it travels: RFC 9457, with a stable code that the app translates. */
export const problemDocument = z.object({
  type: z.string(),
  title: z.string(),
  status: z.number(),
  code: z.string(),
  /** Values for the translated message, such as a name or a limit. */
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  fields: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
});
export type ProblemDocument = z.infer<typeof problemDocument>;
type Particulars = Pick<ProblemDocument, 'values' | 'fields'>;

export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    title: string,
    readonly particulars: Particulars = {},
  ) {
    super(title);
  }

  toDocument(): ProblemDocument {
    const { status, code, message: title } = this;
    return { type: `urn:school-safety:${code}`, title, status, code, ...this.particulars };
  }
}

/** Turns a table of `code: [status, title]` into one function a code, each making its error. */
export function defineProblems<Code extends string>(
  table: Record<Code, [status: number, title: string]>,
): Record<Code, (particulars?: Particulars) => Problem> {
  const entries = Object.entries<[number, string]>(table).map(([code, [status, title]]) => [
    code,
    (particulars?: Particulars) => new Problem(status, code, title, particulars),
  ]);
  return Object.fromEntries(entries);
}

export const commonProblems = defineProblems({
  invalid_request: [400, 'The request is not valid.'],
  invalid_photo: [400, 'The photo is not a JPEG, PNG or WebP image within the size limits.'],
  unauthenticated: [401, 'Sign in to continue.'],
  forbidden: [403, 'Your role may not do this.'],
  not_found: [404, 'It does not exist, or is not yours to see.'],
  too_large: [413, 'The request is too large.'],
  unsupported_type: [415, 'Send the request as JSON.'],
  rate_limited: [429, 'Too many tries. Wait and try again.'],
  internal: [500, 'The server failed.'],
  unavailable: [503, 'The database cannot be reached. Try again shortly.'],
});
