import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { buildSync } from 'esbuild';
import { APP } from './paths';
import { hermesTool, run } from './run';

// The last Hermes published as a program is 0.12, older than the app's, which has this built in.
const ARRAY_AT = `Object.defineProperty(Array.prototype, 'at', {
  value: function (index) { return this[index < 0 ? index + this.length : index]; },
});`;

/** Runs a sample of core's rules on a real Hermes, and gives the answers that differ from Node's. */
export async function checkCoreOnHermes(scratch: string): Promise<string[]> {
  const script = buildSync({
    entryPoints: [join(import.meta.dirname, 'core-probe.ts')],
    bundle: true,
    write: false,
  }).outputFiles[0]?.text;
  const { code } = createRequire(join(APP, 'index.js'))('@babel/core').transformSync(script, {
    cwd: APP,
    filename: 'core-probe.js',
    configFile: false,
    presets: [['module:@react-native/babel-preset', { dev: false, enableBabelRuntime: false }]],
    compact: true,
  });
  const file = join(scratch, 'core-probe.js');
  writeFileSync(file, ARRAY_AT + code);
  const { stdout } = await run(hermesTool('hermes-engine-cli', 'hermes'), '-w', file);

  const onHermes = stdout.split('\n');
  const onNode: string[] = [];
  runInNewContext(script ?? '', { print: (line: string) => onNode.push(line) });
  return onNode.flatMap((line, index) =>
    line === onHermes[index] ? [] : [`Node gives ${line}, Hermes ${onHermes[index]}`],
  );
}
