import { Migrator, type Kysely } from 'kysely';
import { OperatorError } from '../operator-error';
import { migrations } from './migrations';
import type { Tables } from './tables';

/** Kysely holds an advisory lock and one transaction, so processes may start together. */
export async function migrate(db: Kysely<Tables>): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new OperatorError(
      'This database was written by a newer release. Upgrade, or restore an older backup.',
      { cause: error },
    );
  }
  if (error) throw error;
}
