import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { APP, filesUnder, MODULES, read, ROOT } from './paths';
import { reactNative, run } from './run';

interface Linked {
  root: string;
  platforms: Record<'android' | 'ios', object | null>;
}

const manifestOf = (folder: string) => JSON.parse(read(folder, 'package.json'));

/** Every library with native code links on both platforms, and codegen writes its interface. */
export async function checkLinking(scratch: string): Promise<string[]> {
  const linked: Record<string, Linked> = JSON.parse(
    (await reactNative('config')).stdout,
  ).dependencies;
  const output = join(scratch, 'codegen');
  await reactNative('codegen', '--platform', 'all', '--source', 'app', '--outputPath', output);
  const generated = filesUnder(output).map(file => basename(file));

  const faults: string[] = [];
  for (const name of Object.keys(manifestOf(APP).dependencies)) {
    const folder = join(MODULES, name);
    if (name === 'react-native' || !existsSync(join(folder, 'android'))) continue;
    if (!linked[name]?.platforms.android || !linked[name].platforms.ios) {
      faults.push(`${name} is not linked on both platforms`);
    }
    const { codegenConfig: codegen, peerDependencies, peerDependenciesMeta } = manifestOf(folder);
    if (codegen && !codegen.includesGeneratedCode && codegen.type !== 'components') {
      const expected = [`${codegen.name}-generated.mm`, `${codegen.name}-generated.cpp`];
      const missing = expected.filter(file => !generated.includes(file));
      faults.push(...missing.map(file => `Codegen wrote no ${file} for ${name}`));
    }
    // Autolinking sees only what the app itself depends on.
    for (const peer of Object.keys(peerDependencies ?? {})) {
      const isNative = peer !== 'react-native' && existsSync(join(MODULES, peer, 'android'));
      if (isNative && !linked[peer] && !peerDependenciesMeta?.[peer]?.optional) {
        faults.push(`${name} needs ${peer}, which is not linked`);
      }
    }
  }
  return faults;
}

export async function checkPatches(): Promise<string[]> {
  const faults: string[] = [];
  for (const name of readdirSync(join(ROOT, 'patches'))) {
    // A patch can be taken back exactly when it is in place.
    await run('git', '-C', ROOT, 'apply', '--reverse', '--check', join('patches', name)).catch(() =>
      faults.push(`patches/${name} is not applied: run npm install`),
    );
  }
  return faults;
}
