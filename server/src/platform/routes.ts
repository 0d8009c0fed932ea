import { DONE, done, endpoint } from '@school-safety/core/common';
import { sql } from 'kysely';
import type { Feature } from './feature';
import { route } from './http/route';
import { rateLimitExpiry } from './rate-limit';
import { smsRetries } from './sms/outbox';

const health = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Check that the server and its database answer',
  response: done,
});

export const platformFeature: Feature = {
  routes: [
    route(health, ['anyone'], async ({ ctx }) => {
      await sql`select 1`.execute(ctx.db);
      return DONE;
    }),
  ],
  sweeps: [rateLimitExpiry, smsRetries],
};
