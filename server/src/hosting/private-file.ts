import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';

/**
 * Creates a file that only its owner can read. It appears whole and synced to disk, or not at all.
 * `write` must end the stream. Put in place by `link`, it fails with EEXIST rather than replace
 * another file; `rename` also works on a memory stick, which has no links.
 */
export async function createPrivateFile(
  path: string,
  putInPlace: (draft: string, path: string) => Promise<void>,
  write: (file: Writable) => Promise<unknown>,
): Promise<void> {
  const draft = `${path}.${randomUUID()}.part`;
  const file = createWriteStream(draft, { flags: 'wx', mode: 0o600, flush: true });
  await once(file, 'open');
  try {
    await write(file);
    await finished(file);
    await putInPlace(draft, path);
  } finally {
    file.destroy();
    await rm(draft, { force: true });
  }
  const folder = await open(dirname(path));
  await folder.sync().finally(() => folder.close());
}
