import { onTestFinished } from 'vitest';
import { FROM_SOURCE, watchProcess } from './watched-process';

/** Starts `school-safety`, and ends it with the running test. */
export function startCommand(env: object, ...args: string[]) {
  const command = watchProcess([...FROM_SOURCE, ...args], env);
  onTestFinished(async () => {
    command.child.kill('SIGKILL');
    await command.ended;
  });
  return command;
}

export const runCommand = (env: object, ...args: string[]) => startCommand(env, ...args).ended;
