import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { root } from './run.js';

/** Bundles an entry into `folder` as main.js, beside the code of its worker threads. */
export async function bundleServer(entry, folder) {
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  const outdir = join(root, folder);
  rmSync(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    entryPoints: {
      main: entry,
      'pglite-worker': 'server/src/platform/database/embedded/pglite-worker.js',
      'roster-worker': 'server/src/roster/reading-thread.ts',
    },
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // These load native or WebAssembly files from their own folders, so npm installs them.
    external: Object.keys(dependencies),
    // The CommonJS libraries in the bundle call `require` for Node's own modules.
    banner: {
      js: `import { createRequire as __createRequire } from 'node:module';
const require = __createRequire(import.meta.url);`,
    },
    logLevel: 'warning',
  });
}
