import { randomInt } from 'node:crypto';
import { Command, InvalidArgumentError } from 'commander';
import { simulate, type SimulationOptions } from './simulate';
import { openStage } from './stage';

const BREACHES_SHOWN = 30;

const wholeNumber = (low: number, high: number) => (typed: string) => {
  if (!/^\d+$/.test(typed) || Number(typed) < low || Number(typed) > high) {
    throw new InvalidArgumentError(`Give a whole number from ${low} to ${high}.`);
  }
  return Number(typed);
};

const options = new Command('simulate')
  .description('Play a school day over HTTP, and exit with 1 if a safety rule broke')
  .option(
    '--seed <number>',
    'repeats a day',
    wholeNumber(0, Number.MAX_SAFE_INTEGER),
    randomInt(1e6),
  )
  .option('--students <number>', 'the size of the school', wholeNumber(1, 5000), 2000)
  .parse()
  .opts<SimulationOptions>();

console.log(`Seed ${options.seed}: ${options.students} students, four gates`);
const stage = await openStage();
const { tally, breaches } = await simulate(stage, options).finally(() => stage.world.close());

for (const [what, times] of Object.entries(tally).sort()) {
  console.log(`${String(times).padStart(7)}  ${what}`);
}
breaches.slice(0, BREACHES_SHOWN).forEach(breach => console.error(`BROKEN: ${breach}`));
console.log(breaches.length === 0 ? 'No safety rule broke.' : `${breaches.length} checks failed.`);
process.exitCode = breaches.length === 0 ? 0 : 1;
