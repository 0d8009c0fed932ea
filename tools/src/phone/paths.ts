import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '../../..');
export const APP = join(ROOT, 'app');
export const MODULES = join(ROOT, 'node_modules');
export const ANDROID_MAIN = join(APP, 'android/app/src/main');
export const IOS_SOURCES = join(APP, 'ios/SchoolSafety');

export const read = (...path: string[]): string => readFileSync(join(...path), 'utf8');

export const filesUnder = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));
