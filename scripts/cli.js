// The `school-safety` command, run from the sources of a checkout.
import { join } from 'node:path';
import { ensure } from './lib/needs.js';
import { root } from './lib/run.js';

const [command, ...rest] = process.argv.slice(2);
if (command === 'serve' && rest.length === 0) ensure('preview');
else ensure();

// npm has moved to the checkout, but the caller's paths are relative to where they typed them.
process.env.DATA_DIR ||= join(root, 'data');
process.chdir(process.env.INIT_CWD ?? process.cwd());

const { register } = await import('tsx/esm/api');
register({ tsconfig: join(root, 'server/tsconfig.json') });
await import('../server/src/cli/main.ts');
