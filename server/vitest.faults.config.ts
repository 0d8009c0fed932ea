import { defineConfig } from 'vitest/config';
import postgres from './vitest.postgres.config.ts';

/** Crashes, outages and several processes. */
export default defineConfig({
  test: {
    ...postgres.test,
    include: ['server/src/faults/*.test.ts'],
    exclude: [],
    globalSetup: ['server/src/testing/postgres-setup.ts', 'server/src/faults/bundle-child.js'],
    reporters: 'verbose',
    testTimeout: 300_000,
  },
});
