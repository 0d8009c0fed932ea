import { readBackup } from '../backup/read';
import { restoreBackup } from '../backup/restore';
import { readConfig } from '../hosting/config';
import { findMasterKey, keepMasterKey, keyFileOf } from '../hosting/master-key';
import { connectDatabase } from '../platform/database';
import { OperatorError } from '../platform/operator-error';

export async function restore(file: string): Promise<void> {
  const config = readConfig();
  const backup = await readBackup(file);
  const keyPlace = config.masterKey ? 'MASTER_KEY' : keyFileOf(config);
  if ((findMasterKey(config) ?? backup.masterKey) !== backup.masterKey) {
    throw new OperatorError(
      `${keyPlace} holds the key of another installation, and restore never overwrites. ` +
        'Use a new DATA_DIR, with MASTER_KEY unset.',
    );
  }

  const { db, close } = await connectDatabase(config.database);
  const saveKey = () => keepMasterKey(config, backup.masterKey);
  const rows = await restoreBackup(db, backup, saveKey).finally(close);
  console.log(`Restored ${rows} rows. The master key is in ${keyPlace}.`);
}
