import type { Writable } from 'node:stream';
import { writeBackup } from '../backup/write';
import type { Db } from '../platform/database';
import { createSchoolCode } from '../schools/service';
import { inviteAdminTo } from '../schools/recovery';
import { keysOf } from './master-key';

type Task = (db: Db, masterKey: string, output: Writable, argument: string) => Promise<void>;

/** What an operator may need of a database while a server is using it. Each ends its output. */
export const tasks = {
  backup: writeBackup,
  async invite(db, masterKey, output, school) {
    const reader = { db, keys: keysOf(masterKey), now: new Date() };
    output.end(`${await (school ? inviteAdminTo(reader, school) : createSchoolCode(reader))}\n`);
  },
} satisfies Record<string, Task>;

export type TaskName = keyof typeof tasks;
