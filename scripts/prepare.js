// npm's `prepare` step. It runs before packing, when installing from a git URL, and also after
// every install in a checkout, which needs no package. Not `postinstall`, which would also run for
// whoever installs the package.
import { existsSync, realpathSync } from 'node:fs';
import { join } from 'node:path';
import { ensure } from './lib/needs.js';
import { root, setUp } from './lib/run.js';

const { npm_command: command, npm_config_local_prefix: project = '.' } = process.env;
const isGlobal = process.env.npm_config_global === 'true';
const isGitClone = '_PACOTE_NO_PREPARE_' in process.env;

// npm would link its temporary clone, delete it, and report success.
if (isGlobal && isGitClone && process.env.npm_config_install_links !== 'true') {
  console.error('To install globally from git, add --install-links to the npm command.');
  process.exit(1);
}

const isCheckoutInstall =
  !['pack', 'publish'].includes(command) &&
  !isGlobal &&
  realpathSync(project) === realpathSync(root);

if (isCheckoutInstall) {
  // The patches are for the phone app, whose tools an install with --omit=dev leaves out.
  if (existsSync(join(root, 'node_modules/patch-package'))) {
    setUp('Patching dependencies', 'npx', ['--no', '--', 'patch-package', '--error-on-fail']);
  }
} else {
  ensure('preview');
  const { bundleServer } = await import('./lib/bundle.js');
  await bundleServer('server/src/cli/main.ts', 'dist/server/cli');
}
