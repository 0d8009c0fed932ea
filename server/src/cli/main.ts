#!/usr/bin/env node
import { program } from 'commander';
import manifest from '../../../package.json';
import { OperatorError } from '../platform/operator-error';

// Each command loads its code when it runs, so that none waits for the server's.
program
  .name('school-safety')
  .description(`${manifest.description}. Settings come from the environment.`)
  .version(manifest.version)
  .showHelpAfterError();

program
  .command('serve')
  .description('serve the API and the browser preview')
  .action(async () => (await import('./serve')).serve());

program
  .command('invite')
  .description('print a single-use code that creates a school')
  .option('--school <name or id>', 'instead, one that makes someone an admin of this school')
  .action(async ({ school }: { school?: string }) => (await import('./invite')).invite(school));

program
  .command('roster')
  .description("work with a school's list of students")
  .command('check <file>')
  .description('print how the importer reads a CSV or xlsx file, and change nothing')
  .action(async (file: string) => (await import('./roster-check')).rosterCheck(file));

program
  .command('backup <file>')
  .description('write the whole database and its master key to a new file')
  .action(async (file: string) => (await import('./backup')).backup(file));

program
  .command('restore <file>')
  .description('load a backup into an empty database')
  .action(async (file: string) => (await import('./restore')).restore(file));

program
  .command('sms-templates')
  .description('print every SMS template as JSON, to register with an operator')
  .action(async () => (await import('./sms-templates')).printSmsTemplates());

try {
  await program.parseAsync();
} catch (error) {
  // A system error, such as a full disk or a missing folder, also says enough without a stack.
  const plain = error instanceof OperatorError || (error instanceof Error && 'syscall' in error);
  console.error(plain ? error.message : error);
  process.exitCode = 1;
}
