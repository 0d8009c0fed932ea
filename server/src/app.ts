import type { FastifyInstance } from 'fastify';
import { authenticate } from './accounts/sessions';
import { features } from './features';
import { Background } from './platform/background';
import { systemClock, type Clock } from './platform/clock';
import { Closing } from './platform/closing';
import type { Context } from './platform/context';
import type { Database } from './platform/database';
import { mountRoute } from './platform/http/mount';
import { createHttpServer, type HttpOptions } from './platform/http/server';
import type { Keys } from './platform/keys';
import type { SmsSender } from './platform/sms/sender';

export const DEFAULT_ROUTINE_SMS_DAILY_CAP = 20_000;

export interface AppOptions extends HttpOptions {
  database: Database;
  keys: Keys;
  smsSender: SmsSender;
  clock?: Clock;
  routineSmsDailyCap?: number;
}

export interface App {
  http: FastifyInstance;
  ctx: Context;
  /** Runs each sweep now and then at its own interval, until the app closes. */
  startSweeps(): void;
  /** Runs each sweep once, and waits for all that they start. */
  runSweeps(): Promise<void>;
  /** Leaves the database open: it belongs to whoever opened it. */
  close(): Promise<void>;
}

export async function createApp(options: AppOptions): Promise<App> {
  const { database, keys, smsSender, clock = systemClock } = options;
  const http = await createHttpServer(clock, options);
  const ctx: Context = {
    db: database.db,
    pipelined: database.pipelined,
    bus: database.bus,
    clock,
    keys,
    smsSender,
    routineSmsDailyCap: options.routineSmsDailyCap ?? DEFAULT_ROUTINE_SMS_DAILY_CAP,
    log: http.log,
    background: new Background(http.log),
    closing: new Closing(),
  };
  for (const route of features.flatMap(feature => feature.routes)) {
    mountRoute(http, ctx, authenticate, route);
  }
  const sweeps = features.flatMap(feature => feature.sweeps ?? []);

  return {
    http,
    ctx,
    startSweeps() {
      for (const sweep of sweeps) {
        const start = () => ctx.background.run(sweep.name, () => sweep.run(ctx));
        const timer = setInterval(start, sweep.everyMs);
        ctx.closing.onAbort(() => clearInterval(timer));
        start();
      }
    },
    async runSweeps() {
      for (const sweep of sweeps) {
        await sweep.run(ctx);
      }
      await ctx.background.idle();
    },
    async close() {
      ctx.closing.abort();
      await http.close();
      await ctx.background.idle();
    },
  };
}
