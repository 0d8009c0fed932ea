import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished } from 'vitest';

const MAIN = fileURLToPath(new URL('../cli/main.ts', import.meta.url));

/** Starts `school-safety` from the sources, with these settings and no others. */
export function startCommand(env: object, ...args: string[]) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...args], { env: { ...env } });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text: string) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text: string) => (output.stderr += text));
  const ended = once(child, 'close').then(([status]) => ({ status, ...output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await ended;
  });

  /** Resolves to the pattern's first group, once the command has printed it. */
  async function printed(pattern: RegExp): Promise<string | undefined> {
    await expect.poll(() => output.stdout + output.stderr, { timeout: 100_000 }).toMatch(pattern);
    return pattern.exec(output.stdout)?.[1];
  }
  return { child, ended, printed };
}

export const runCommand = (env: object, ...args: string[]) => startCommand(env, ...args).ended;
