import { defineConfig } from 'vitest/config';
import base from '../vitest.config.ts';

/** The server's tests again, on real PostgreSQL. */
export default defineConfig({
  test: {
    ...base.test,
    include: ['server/src/**/*.test.ts'],
    globalSetup: 'server/src/testing/postgres-setup.ts',
  },
});
