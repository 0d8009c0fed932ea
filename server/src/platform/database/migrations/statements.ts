import { sql, type Migration } from 'kysely';

/** A migration from SQL text. A semicolon at the end of a line ends a statement. */
export const statements = (script: string): Migration => ({
  async up(db) {
    for (const statement of script.split(/;$/m).filter(part => part.trim())) {
      await sql.raw(statement).execute(db);
    }
  },
});
