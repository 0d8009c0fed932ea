import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { APP, MODULES } from './paths';

/** Runs a program in app/ and gives what it printed. A failure throws with its output. */
export const run = (program: string, ...args: string[]) =>
  promisify(execFile)(program, args, { cwd: APP, maxBuffer: 512 * 1024 * 1024 });

export const reactNative = (...args: string[]) =>
  run(process.execPath, join(MODULES, 'react-native/cli.js'), ...args);

/** A program of a package that ships one build for each desktop system. */
export const hermesTool = (folder: string, name: string): string =>
  join(MODULES, folder, process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin', name);
