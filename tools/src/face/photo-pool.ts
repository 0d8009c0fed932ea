import { fork } from 'node:child_process';
import { on } from 'node:events';
import { readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join, sep } from 'node:path';

export interface PhotoFolder {
  folder: string;
  /** As `person/photo.jpg`. */
  files: string[];
}
export type PhotoRequest = { tflite: Uint8Array } | { path: string };
export interface PhotoAnswer {
  vector: number[] | null;
}

const PROGRESS_EVERY = 200;

/** The photos of a folder that has one subfolder a person. */
export async function listPhotos(folder: string): Promise<string[]> {
  return (await readdir(folder, { recursive: true }))
    .map(path => path.split(sep).join('/'))
    .filter(path => /^[^./][^/]*\/[^./][^/]*\.(jpe?g|png|webp)$/i.test(path))
    .sort();
}

/** Works through photos on every core. A refused photo has no vector. */
export async function processPhotos(
  { folder, files }: PhotoFolder,
  tflite: Uint8Array,
  onResult: (file: string, vector: number[] | null) => void,
): Promise<void> {
  const waiting = files.values();
  let finished = 0;

  async function work(): Promise<void> {
    const worker = fork(new URL('photo-worker.ts', import.meta.url), { serialization: 'advanced' });
    const stopped = new AbortController();
    worker.once('exit', () => stopped.abort());
    const answers = on(worker, 'message', { signal: stopped.signal });
    const ask = async (request: PhotoRequest): Promise<PhotoAnswer> => {
      worker.send(request);
      return (await answers.next()).value[0];
    };
    try {
      await answers.next();
      await ask({ tflite });
      for (const file of waiting) {
        onResult(file, (await ask({ path: join(folder, file) })).vector);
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
