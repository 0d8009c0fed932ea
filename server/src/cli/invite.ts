import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { readConfig } from '../hosting/config';
import { runTask } from '../hosting/run-task';
import { openDatabase } from '../platform/database';

export async function invite(school?: string): Promise<void> {
  const code = new PassThrough();
  await runTask('invite', readConfig(), openDatabase, code, school);
  process.stdout.write(await text(code));
}
