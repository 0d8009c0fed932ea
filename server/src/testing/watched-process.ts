import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../cli/main.ts', import.meta.url));

/** `school-safety`, run from the sources. */
export const FROM_SOURCE = [process.execPath, '--import', 'tsx', MAIN];

/** Starts a program with these settings and no others, and follows what it prints. */
export function watchProcess([program = '', ...args]: string[], env: object) {
  const child = spawn(program, args, { env: { ...env } });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text: string) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text: string) => (output.stderr += text));
  const ended = once(child, 'close').then(([status]) => ({ status, ...output }));

  /** Resolves to the pattern's first group, once the program has printed it. */
  async function printed(pattern: RegExp): Promise<string> {
    let hasEnded = false;
    while (!pattern.test(output.stdout)) {
      if (hasEnded) {
        throw new Error(`It ended without printing ${pattern}:\n${output.stdout}${output.stderr}`);
      }
      hasEnded = await Promise.race([
        once(child.stdout, 'data').then(() => false),
        ended.then(() => true),
      ]);
    }
    return pattern.exec(output.stdout)?.[1] ?? '';
  }
  return { child, ended, printed };
}
