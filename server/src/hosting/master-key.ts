import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { link } from 'node:fs/promises';
import { join } from 'node:path';
import type { Db } from '../platform/database';
import { MASTER_SECRET_BYTES, deriveKeys, type Keys } from '../platform/keys';
import { OperatorError } from '../platform/operator-error';
import { masterKeyText, type Config } from './config';
import { createPrivateFile } from './private-file';

type KeySource = Pick<Config, 'dataDir' | 'masterKey'>;

export const keyFileOf = ({ dataDir }: KeySource): string => join(dataDir, 'master.key');

export const keysOf = (masterKey: string): Keys => deriveKeys(Buffer.from(masterKey, 'hex'));

export function findMasterKey(source: KeySource): string | undefined {
  const file = keyFileOf(source);
  if (source.masterKey || !existsSync(file)) return source.masterKey;
  const { data } = masterKeyText.safeParse(readFileSync(file, 'utf8').trim());
  if (!data) throw new OperatorError(`${file} is damaged: it must hold 64 hexadecimal digits.`);
  return data.toLowerCase();
}

/** Saves the key unless there already is one, and resolves to whichever now holds. */
export async function keepMasterKey(source: KeySource, masterKey: string): Promise<string> {
  if (!findMasterKey(source)) {
    mkdirSync(source.dataDir, { recursive: true, mode: 0o700 });
    await createPrivateFile(keyFileOf(source), link, async file =>
      file.end(`${masterKey}\n`),
    ).catch((error: NodeJS.ErrnoException) => {
      // Another process, started at the same moment, was first.
      if (error.code !== 'EEXIST') throw error;
    });
  }
  return findMasterKey(source) ?? masterKey;
}

/**
 * Resolves to the key of this database, making one for a new database. With any other key the
 * server would start, then fail on every photo and face, and seal new rows beyond recovery.
 */
export async function loadMasterKey(source: KeySource, db: Db): Promise<string> {
  const recorded = () => db.selectFrom('masterKeyCheck').select('digest').executeTakeFirst();
  const digestOf = (key: string) => keysOf(key).digest('master key check', '');

  if (!(await recorded())) {
    const key = await keepMasterKey(source, randomBytes(MASTER_SECRET_BYTES).toString('hex'));
    await db
      .insertInto('masterKeyCheck')
      .values({ digest: digestOf(key) })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  const masterKey = findMasterKey(source);
  if (masterKey && digestOf(masterKey) === (await recorded())?.digest) return masterKey;
  const fault = masterKey
    ? 'The master key does not match this database.'
    : 'The master key of this database is missing.';
  throw new OperatorError(
    `${fault} Set MASTER_KEY to the key it was created with, or put that key in ${keyFileOf(source)}.`,
  );
}
