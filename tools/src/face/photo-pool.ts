import { fork } from 'node:child_process';
import { on } from 'node:events';
import { readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join, sep } from 'node:path';

/** `describe` gives a photo's one vector; `vary` gives one for each of several altered copies. */
export type PhotoJob = 'describe' | 'vary';
export type PhotoRequest = { job: PhotoJob; tflite: Uint8Array } | { path: string };

const PROGRESS_EVERY = 200;

/** The photos of a folder that has one subfolder a person, as `person/photo.jpg`. */
export async function listPhotos(folder: string): Promise<string[]> {
  return (await readdir(folder, { recursive: true }))
    .map(path => path.split(sep).join('/'))
    .filter(path => /^[^./][^/]*\/[^./][^/]*\.(jpe?g|png|webp)$/i.test(path))
    .sort();
}

/** Works through photos on every core. A refused photo has no vectors. */
export async function processPhotos(
  {
    folder,
    files,
    ...setup
  }: { folder: string; files: string[]; job: PhotoJob; tflite: Uint8Array },
  onResult: (file: string, vectors: number[][]) => void,
): Promise<void> {
  const waiting = files.values();
  let finished = 0;

  async function work(): Promise<void> {
    const worker = fork(new URL('photo-worker.ts', import.meta.url), { serialization: 'advanced' });
    const stopped = new AbortController();
    worker.once('exit', () => stopped.abort());
    const answers = on(worker, 'message', { signal: stopped.signal });
    const ask = async (request: PhotoRequest): Promise<number[][]> => {
      worker.send(request);
      return (await answers.next()).value[0];
    };
    try {
      await answers.next();
      await ask(setup);
      for (const file of waiting) {
        onResult(file, await ask({ path: join(folder, file) }));
        if (++finished % PROGRESS_EVERY === 0 || finished === files.length) {
          console.error(`${finished} of ${files.length} photos`);
        }
      }
    } finally {
      worker.kill();
    }
  }
  await Promise.all(Array.from({ length: Math.min(availableParallelism(), files.length) }, work));
}
