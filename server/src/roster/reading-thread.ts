import { parentPort, type MessagePort } from 'node:worker_threads';
import { Problem, type ProblemDocument } from '@school-safety/core/common';
import type { ColumnMapping, RosterReading } from '@school-safety/core/roster';
import { readRosterFile } from './read-file';

export interface Order {
  /** In base64. */
  file: string;
  mapping?: ColumnMapping;
  replyTo: MessagePort;
}
export type Answer = { reading: RosterReading } | { problem: ProblemDocument } | { error: unknown };

parentPort?.on('message', async ({ file, mapping, replyTo }: Order) => {
  const answer: Answer = await readRosterFile(Buffer.from(file, 'base64'), mapping).then(
    reading => ({ reading }),
    (error: unknown) => (error instanceof Problem ? { problem: error.toDocument() } : { error }),
  );
  replyTo.postMessage(answer);
});
