import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a command in the checkout and says whether it succeeded. */
export function run(command, args, options = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: root,
    stdio: 'inherit',
    ...options,
  });
  if (error) console.error(`${command}: ${error.message}`);
  return status === 0;
}

/** Set-up talks on standard error alone, since the command that follows may print data. */
export function setUp(what, command, args, options) {
  console.error(`${what}…`);
  if (run(command, args, { stdio: ['ignore', 2, 2], ...options })) return;
  console.error(`${what} failed. Mend the error above and run the same command again.`);
  process.exit(1);
}
