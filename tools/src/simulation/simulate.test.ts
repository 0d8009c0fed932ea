import { expect, it, onTestFinished } from 'vitest';
import { timeOf } from './agenda';
import { simulate } from './simulate';
import { openStage } from './stage';

async function stageForTest() {
  const stage = await openStage();
  onTestFinished(() => stage.world.close());
  return stage;
}

it('plays a small day with outages and retries, and no rule breaks', async () => {
  const { breaches, tally } = await simulate(await stageForTest(), { seed: 1, students: 120 });
  expect(breaches).toEqual([]);
  for (const hardship of [
    'replies lost',
    'scans: mistaken',
    'notices: entered_after_absence',
    'pickup: a rightful code',
    'notices: pickup_refused',
  ]) {
    expect(tally[hardship], hardship).toBeGreaterThan(0);
  }
});

it('finds a missing notice, a wrong day and an event that nobody sent', async () => {
  const stage = await stageForTest();
  const { db } = stage.world;
  async function setTime(at) {
    await stage.setTime(at);
    if (+at === timeOf('16:00')) {
      const { position: _, ...event } = await db
        .selectFrom('attendanceEvents')
        .selectAll()
        .where('source', '=', 'face')
        .executeTakeFirstOrThrow();
      await db
        .insertInto('attendanceEvents')
        .values({ ...event, clientId: 'double' })
        .execute();
      await db.updateTable('attendanceDays').set({ entryAt: null }).execute();
      await db.deleteFrom('notices').where('title', '=', 'Entered').execute();
    }
  }
  const { breaches } = await simulate({ ...stage, setTime }, { seed: 2, students: 10 });
  for (const sign of ['The list of events of', 'The day of', 'The entry told to']) {
    expect(breaches).toContainEqual(expect.stringContaining(sign));
  }
});
