import { bundleServer } from '../../../scripts/lib/bundle.js';

/** The tests start over a hundred servers. Bundled, each starts sooner and runs as packaged. */
export const setup = () => bundleServer('server/src/faults/child.ts', 'dist/faults');
