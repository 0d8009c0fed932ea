// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- the package has no types
/// <reference path="./fs-native-extensions.d.ts" />
import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import locks from 'fs-native-extensions';
import { FolderInUseError } from '../errors';

/**
 * Two processes on one folder corrupt it silently. The kernel holds this lock, so it ends with the
 * process however that dies. Returns the function that releases it.
 */
export function lockFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = openSync(join(folder, 'database.lock'), 'a', 0o600);
  if (!locks.tryLock(file)) {
    closeSync(file);
    throw new FolderInUseError(folder);
  }
  return () => closeSync(file);
}
