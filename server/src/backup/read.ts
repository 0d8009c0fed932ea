import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { OperatorError } from '../platform/operator-error';
import { entry, header, type Entry, type Header } from './format';

export interface Backup extends Header {
  /** Throws at any damage, the checksum at the very end included. */
  entries: AsyncIterable<Entry>;
}

export async function readBackup(file: string): Promise<Backup> {
  const unreadable = (cause: unknown) =>
    new OperatorError(
      (cause as NodeJS.ErrnoException).syscall
        ? `Cannot read ${file}: ${(cause as Error).message}`
        : `${file} is damaged, cut short or not a backup. Nothing was restored.`,
      { cause },
    );
  const lines = jsonLines(file);

  async function* entries() {
    try {
      let last: Entry | undefined;
      for await (const line of lines) yield (last = entry.parse(line));
      if (!last || !('end' in last)) throw new Error('The end is missing');
    } catch (error) {
      throw unreadable(error);
    }
  }

  try {
    return { ...header.parse((await lines.next()).value), entries: entries() };
  } catch (error) {
    throw unreadable(error);
  }
}

/** Not `readline`, which reads ahead without limit and also breaks lines inside JSON strings. */
async function* jsonLines(file: string): AsyncGenerator<unknown> {
  // An error reaches the loop below through the last stream.
  const text = pipeline(createReadStream(file), createGunzip(), () => undefined);
  let line = '';
  for await (const chunk of text.setEncoding('utf8') as AsyncIterable<string>) {
    const [rest, ...starts] = chunk.split('\n');
    line += rest;
    for (const start of starts) {
      yield JSON.parse(line);
      line = start;
    }
  }
}
