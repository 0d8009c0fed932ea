import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const ensure = fileURLToPath(new URL('../../scripts/ensure.js', import.meta.url));

/** Builds the preview, unless it is up to date. */
export default function buildPreview(): void {
  execFileSync(process.execPath, [ensure, 'preview'], { stdio: 'inherit' });
}
