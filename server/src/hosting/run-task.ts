import type { Writable } from 'node:stream';
import type { Database, DatabaseTarget } from '../platform/database';
import { FolderInUseError } from '../platform/database/errors';
import type { Config } from './config';
import { askServer } from './control';
import { loadMasterKey } from './master-key';
import { tasks, type TaskName } from './tasks';

/** Runs a task here, or in the server that holds the embedded database. */
export async function runTask(
  name: TaskName,
  config: Config,
  open: (target: DatabaseTarget) => Promise<Database>,
  output: Writable,
  argument = '',
): Promise<void> {
  let database: Database;
  try {
    database = await open(config.database);
  } catch (error) {
    if (error instanceof FolderInUseError) return askServer(config.dataDir, name, argument, output);
    throw error;
  }
  try {
    await tasks[name](database.db, await loadMasterKey(config, database.db), output, argument);
  } finally {
    await database.close();
  }
}
