import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { listTables } from '../backup/catalog';
import { readConfig } from '../hosting/config';
import { createPrivateFile } from '../hosting/private-file';
import { runTask } from '../hosting/run-task';
import { connectDatabase, type DatabaseTarget } from '../platform/database';
import { databaseFolderOf } from '../platform/database/embedded';
import { OperatorError } from '../platform/operator-error';

export async function backup(file: string): Promise<void> {
  const config = readConfig();
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose a new name.`);
  await createPrivateFile(file, rename, output => runTask('backup', config, openExisting, output));
  console.log(`Backed up to ${file}. It holds the master key: keep it as secret as the server.`);
}

/** A mistyped setting must not yield the backup of a new, empty database. Nothing is upgraded. */
async function openExisting(target: DatabaseTarget) {
  const missing = new OperatorError(
    'There is nothing to back up. Check DATA_DIR and DATABASE_URL.',
  );
  if ('dataDir' in target && !existsSync(databaseFolderOf(target.dataDir))) throw missing;
  const database = await connectDatabase(target);
  if ((await listTables(database.db)).length > 0) return database;
  await database.close();
  throw missing;
}
