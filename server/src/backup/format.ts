import { z } from 'zod';

/**
 * A backup is gzipped JSON lines: the header, each table followed by its pages, and the end.
 * A value is PostgreSQL's own text for it, which every version reads back exactly.
 */
export const FORMAT = 'school-safety-backup/1';

export const header = z.object({
  format: z.literal(FORMAT),
  /** The last migration applied: the rows fit the schema as it was then. */
  migration: z.string(),
  masterKey: z.string(),
});
export type Header = z.infer<typeof header>;

export const entry = z.union([
  z.object({ table: z.string(), columns: z.array(z.string()) }),
  z.object({ rows: z.array(z.array(z.string().nullable())) }),
  z.object({ sequence: z.string(), value: z.string() }),
  z.object({ end: z.literal(true) }),
]);
export type Entry = z.infer<typeof entry>;
