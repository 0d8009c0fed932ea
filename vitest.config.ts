import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,tools}/src/**/*.test.ts'],
    exclude: ['server/src/faults/**'],
    setupFiles: ['./vitest.setup.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Neither UTC nor India, so that any reliance on the machine's zone shows.
    env: { TZ: 'America/Los_Angeles' },
  },
});
