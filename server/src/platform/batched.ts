import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from './context';
import { isUnavailable } from './database';

/** Enough to be worth their statements. */
const FULL_BATCH = 8;
/** Full batches overlap, so that this process works on one while the database works on another. */
const OVERLAPPING = 4;
/** Beyond that the database is behind, and larger batches help it most. */
const LARGEST_BATCH = 100;
/**
 * How long a call waits for the batch before it, in milliseconds, for each batch under way: one
 * that is stuck delays little, and a slow database gets larger batches and not more of them.
 */
const PATIENCE = 20;

/** Resolves to one result for each item, in their order. If it fails, it must change nothing. */
type RunBatch<Item, Result> = (ctx: Context, items: Item[]) => Promise<Result[]>;

/** The least time from the start of a batch to the next, in milliseconds, so that more share it. */
interface Spacing {
  /** After a batch of several calls. */
  shared: number;
  alone?: number;
}

interface Call<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

class Batcher<Item, Result> {
  private readonly waiting: Call<Item, Result>[] = [];
  private isStarting = false;
  /** The batches that later calls are waiting for. */
  private awaited = 0;
  private underWay = 0;

  constructor(
    private readonly run: (items: Item[]) => Promise<Result[]>,
    private readonly spacing: Spacing,
  ) {}

  add(item: Item): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ item, resolve, reject });
      this.startSoon();
    });
  }

  /** Once this turn of the event loop has read every request that is ready. */
  private startSoon(): void {
    const isFull = this.waiting.length >= FULL_BATCH && this.underWay < OVERLAPPING;
    if (!this.isStarting && this.waiting.length > 0 && (this.awaited === 0 || isFull)) {
      this.isStarting = true;
      setImmediate(() => void this.start());
    }
  }

  private async start(): Promise<void> {
    const hasRoom = this.underWay < OVERLAPPING - 1 && this.waiting.length >= 2 * FULL_BATCH;
    const calls = this.waiting.splice(0, hasRoom ? FULL_BATCH : LARGEST_BATCH);
    this.isStarting = false;
    this.awaited++;
    this.underWay++;
    this.startSoon();
    const pause = calls.length > 1 ? this.spacing.shared : (this.spacing.alone ?? 0);
    const settled = this.settle(calls).then(() => {
      this.underWay--;
      this.startSoon();
    });
    await new Promise(moveOn => {
      const timer = setTimeout(moveOn, PATIENCE * this.underWay);
      void Promise.all([settled, pause > 0 && sleep(pause)]).then(() =>
        moveOn(clearTimeout(timer)),
      );
    });
    this.awaited--;
    this.startSoon();
  }

  private async settle(calls: Call<Item, Result>[]): Promise<void> {
    try {
      const results = await this.run(calls.map(call => call.item));
      calls.forEach((call, index) => call.resolve(results[index] as Result));
    } catch (error) {
      if (calls.length === 1 || isUnavailable(error)) {
        calls.forEach(call => call.reject(error));
      } else {
        // One call's fault must not fail those that happened to arrive beside it.
        await Promise.all(calls.map(call => this.settle([call])));
      }
    }
  }
}

/**
 * Lets concurrent requests share their statements. A call on an idle server runs alone and at
 * once; those that arrive meanwhile make the next batch. A batch starts only after each of its
 * calls was made, so nothing that it reads is stale. Never call it inside a transaction.
 */
export function batched<Item, Result>(
  run: RunBatch<Item, Result>,
  spacing: Spacing = { shared: 4 },
) {
  const batchers = new WeakMap<Context, Batcher<Item, Result>>();
  return (ctx: Context, item: Item): Promise<Result> => {
    const batcher = batchers.get(ctx) ?? new Batcher((items: Item[]) => run(ctx, items), spacing);
    batchers.set(ctx, batcher);
    return batcher.add(item);
  };
}
