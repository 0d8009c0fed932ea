import type { Context } from './context';
import type { Route } from './http/route';

/** Keeps a deadline. It must be idempotent, catch up after downtime, and be safe in two processes. */
export interface Sweep {
  name: string;
  everyMs: number;
  run(ctx: Context): Promise<unknown>;
}

export interface Feature {
  routes: Route[];
  sweeps?: Sweep[];
}
