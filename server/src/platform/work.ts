import type { Context, Reader } from './context';
import { InboxGateway } from './push/inbox-gateway';

/** One transaction, with all that must happen if and only if it commits. */
export interface Work extends Reader {
  push: InboxGateway;
  afterCommit(effect: (ctx: Context) => void): void;
}

/** Inside `job`, use `work.db` alone: the embedded database has one connection. */
export async function transact<Result>(
  ctx: Context,
  job: (work: Work) => Promise<Result>,
): Promise<Result> {
  const effects: ((ctx: Context) => void)[] = [];
  const result = await ctx.db.transaction().execute(async db => {
    const base = {
      db,
      keys: ctx.keys,
      now: ctx.clock.now(),
      afterCommit: (effect: (ctx: Context) => void) => void effects.push(effect),
    };
    const push = new InboxGateway(base);
    const outcome = await job({ ...base, push });
    await push.flush();
    return outcome;
  });
  effects.forEach(effect => effect(ctx));
  return result;
}
