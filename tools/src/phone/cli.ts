// All that can be checked of the phone builds without an SDK: npm run check:phone [-- NAME...]
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBundle } from './bundles';
import { checkCoreOnHermes } from './core-on-hermes';
import { checkLinking, checkPatches } from './linking';
import { checkPermissions } from './permissions';
import { checkAndroidProject, checkIosProject } from './projects';

const CHECKS: Record<string, (scratch: string) => string[] | Promise<string[]>> = {
  'android-project': checkAndroidProject,
  'ios-project': checkIosProject,
  permissions: checkPermissions,
  patches: checkPatches,
  linking: checkLinking,
  'core-on-hermes': checkCoreOnHermes,
  'android-bundle': scratch => checkBundle('android', scratch),
  'ios-bundle': scratch => checkBundle('ios', scratch),
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
const scratch = mkdtempSync(join(tmpdir(), 'check-phone-'));

async function faultsOf(name: string): Promise<string[]> {
  try {
    return (await CHECKS[name]?.(scratch)) ?? [`The checks are ${Object.keys(CHECKS).join(', ')}`];
  } catch (error) {
    return [String(error)];
  }
}

for (const name of names) {
  const faults = await faultsOf(name);
  console.log(`${faults.length > 0 ? 'FAIL' : 'ok  '} ${name}`);
  for (const fault of faults) {
    console.log(`     ${fault}`);
    process.exitCode = 1;
  }
}
rmSync(scratch, { recursive: true });
