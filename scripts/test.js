// Every step runs even after one fails, so that one run shows all that is wrong.
import { ensure } from './lib/needs.js';
import { run } from './lib/run.js';

ensure('preview', 'browser');

const steps = ['lint', 'typecheck', 'test:unit', 'test:app', 'test:browser'];
const failed = steps.filter(step => !run('npm', ['run', step]));

console.log();
for (const step of steps) console.log(`${failed.includes(step) ? 'FAILED' : 'passed'}  ${step}`);
process.exitCode = failed.length > 0 ? 1 : 0;
