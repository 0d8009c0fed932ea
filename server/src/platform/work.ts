import type { Context, Reader } from './context';
import { isDeadlock } from './database/errors';
import type { Send } from './database/transaction';
import { InboxGateway } from './push/inbox-gateway';

/** One transaction, with all that must happen if and only if it commits. */
export interface Work extends Reader {
  send: Send;
  push: InboxGateway;
  afterCommit(effect: (ctx: Context) => void): void;
}

type Job<Result> = (work: Work) => Promise<Result>;

/**
 * Inside `job`, use `work.db` alone: the embedded database has one connection. A job that loses a
 * deadlock runs once more, behind the winner, so its effects belong in `afterCommit`.
 */
export const transact = <Result>(ctx: Context, job: Job<Result>): Promise<Result> =>
  attempt(ctx, job).catch(error => (isDeadlock(error) ? attempt(ctx, job) : Promise.reject(error)));

async function attempt<Result>(ctx: Context, job: Job<Result>): Promise<Result> {
  const effects: ((ctx: Context) => void)[] = [];
  const result = await ctx.pipelined(async (db, send) => {
    const base = {
      db,
      send,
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

/** For sweeps: a transaction for each item, so that one that fails is logged and stops no other. */
export async function transactEach<Item>(
  ctx: Context,
  items: Item[],
  job: (work: Work, item: Item) => Promise<unknown>,
): Promise<void> {
  for (const item of items) {
    await transact(ctx, work => job(work, item)).catch((err: unknown) =>
      ctx.log.error({ err, item }, 'a sweep failed on one item'),
    );
  }
}
