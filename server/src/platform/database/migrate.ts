import { Migrator, type Kysely } from 'kysely';
import { OperatorError } from '../operator-error';
import { migrations } from './migrations';
import type { Tables } from './tables';

const migratorOf = (db: Kysely<Tables>) =>
  new Migrator({ db, provider: { getMigrations: async () => migrations } });

export const isKnownMigration = (name: string): boolean => Object.hasOwn(migrations, name);

/** Kysely holds an advisory lock and one transaction, so processes may start together. */
export async function migrate(db: Kysely<Tables>, upTo?: string): Promise<void> {
  const migrator = migratorOf(db);
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new OperatorError(
      'This database was written by a newer release. Upgrade, or restore an older backup.',
      { cause: error },
    );
  }
  if (error) throw error;
}
