import { program } from 'commander';
import manifest from '../../../package.json';
import { OperatorError } from '../platform/operator-error';

// Each command loads its code when it runs, so that none waits for the server's.
program
  .name('school-safety')
  .description(`${manifest.description}. Settings come from the environment.`)
  .version(manifest.version)
  .showHelpAfterError();

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
