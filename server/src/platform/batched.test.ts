import { expect, test } from 'vitest';
import { batched } from './batched';
import type { Context } from './context';

const ctx = {} as Context;

test('calls made together share a batch, and each gets its own result', async () => {
  const batches: number[][] = [];
  const double = batched(async (_, items: number[]) => {
    batches.push(items);
    return items.map(item => item * 2);
  });
  expect(await Promise.all([1, 2, 1].map(item => double(ctx, item)))).toEqual([2, 4, 2]);
  expect(batches).toEqual([[1, 2, 1]]);
});

test("one call's fault fails no other", async () => {
  const check = batched(async (_, items: string[]) => {
    if (items.includes('bad')) throw new Error('refused');
    return items;
  });
  const outcomes = await Promise.allSettled(['a', 'bad', 'b'].map(item => check(ctx, item)));
  expect(outcomes.map(outcome => outcome.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

test('a later call never joins a batch that has begun, nor waits for it to end', async () => {
  let begin = () => {};
  const begun = new Promise<void>(resolve => (begin = resolve));
  const echo = batched((_, items: string[]) => {
    begin();
    return items.includes('stuck') ? new Promise<string[]>(() => {}) : Promise.resolve(items);
  });
  void echo(ctx, 'stuck');
  await begun;
  expect(await echo(ctx, 'next')).toBe('next');
});
