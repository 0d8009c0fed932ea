import { DAY, MINUTE, after } from '@school-safety/core/common';
import { studentsApi } from '@school-safety/core/students';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { authenticate } from '../accounts/sessions';
import { transact } from '../platform/work';
import { openMorning } from '../testing/attendance';
import { createWorld } from '../testing/world';
import { recordGateEvents } from './gate-events';

let world;
beforeAll(async () => (world = await createWorld()));
afterAll(() => world.close());

const undoOf = (scan, more = {}) => ({
  ...scan,
  clientId: `undo-${scan.clientId}`,
  type: 'undo',
  undoes: scan.clientId,
  ...more,
});

it('tells every guardian and collector of an entry, and of the exit', async () => {
  const { school, studentId, parent, scan, heard } = await openMorning(world);
  const father = await school.addGuardian(studentId, undefined, 'Raj Sharma', 'father');
  const driver = await school.addCollector(parent, studentId);
  const others = [father.person, driver.person];
  await Promise.all([parent, ...others].map(heard));

  expect(await scan('07:55')).toMatchObject({ outcome: 'logged', direction: 'entry', late: false });
  expect(await parent.takeNotices()).toMatchObject([
    { title: 'Entered', body: expect.stringContaining('Aarav Sharma entered school at 07:55') },
  ]);
  expect(await Promise.all(others.map(heard))).toEqual([['entered'], ['entered']]);

  expect(await scan('14:05')).toMatchObject({ direction: 'exit', verdict: 'stop' });
  expect(await heard(driver.person)).toEqual(['exited']);
});

it('ignores a repeat, and asks about a lingering child before logging an exit', async () => {
  const { scan, heard, dayOn } = await openMorning(world);
  expect(await scan('08:16')).toMatchObject({ late: true });
  expect(await scan('08:17')).toMatchObject({ outcome: 'repeat', last: { direction: 'entry' } });
  expect(await scan('08:30')).toMatchObject({ outcome: 'ask', question: 'already_inside' });
  expect(await heard()).toEqual(['entered']);
  expect((await dayOn()).events).toHaveLength(1);

  const answered = await scan('08:31', { type: 'exit', confirmed: true });
  expect(answered).toMatchObject({ outcome: 'logged', direction: 'exit' });
});

it("field case 1: a scan at 05:00 in India counts for India's day", async () => {
  const { sync, scanAt, dayOn } = await openMorning(world);
  await sync(scanAt('05:00', { at: '2027-01-06T23:30:00Z' }));
  expect(await dayOn('2027-01-07')).toMatchObject({ status: 'present', whereabouts: 'inside' });
});

it('field case 5: a first scan at departures never says Entered', async () => {
  const { scan, sync, scanAt, heard, dayOn } = await openMorning(world);
  expect(await scan('14:05')).toMatchObject({ outcome: 'ask', question: 'no_entry' });
  expect(await sync(scanAt('14:05'))).toMatchObject([{ outcome: 'logged', direction: 'exit' }]);

  const kinds = await heard();
  expect(kinds).toContain('exited');
  expect(kinds.filter(kind => kind.includes('entered'))).toEqual([]);
  expect(await dayOn()).toMatchObject({ status: 'present', entryAt: null, whereabouts: 'left' });
});

it.each(['face', 'manual'])(
  'field case 6: two gates in one second give one event and one notice (%s first)',
  async first => {
    const { school, sync, scanAt, heard, dayOn } = await openMorning(world);
    const sources = first === 'face' ? ['face', 'manual'] : ['manual', 'face'];
    await Promise.all(
      sources.map((source, gate) =>
        sync(scanAt('07:30', { source, gateId: school.gateIds[gate] })),
      ),
    );
    expect((await dayOn()).events).toMatchObject([{ type: 'entry', source: 'face' }]);
    expect(await heard()).toEqual(['entered']);
  },
);

it('field case 8: any order of arrival, in any batches, stores the same day', async () => {
  const { school, sync, scanAt, dayOn } = await openMorning(world);
  world.jumpTo('15:00');
  const wrong = scanAt('07:40');
  const times = ['07:55', '07:56', '08:20', '14:05', '14:06'];
  const events = [wrong, undoOf(wrong), ...times.map(time => scanAt(time))];
  const orders = fc.shuffledSubarray(events, { minLength: events.length });

  await fc.assert(
    fc.asyncProperty(orders, fc.nat(events.length), async (order, cut) => {
      const { id: studentId } = await school.addStudent();
      const own = order.map(event => ({ ...event, studentId }));
      await sync(...own.slice(0, cut));
      await sync(...own.slice(cut), own[0]);
      expect(await dayOn(world.today, studentId)).toMatchObject({
        status: 'present',
        entryAt: world.at('07:55').toISOString(),
        exitAt: world.at('14:05').toISOString(),
      });
    }),
    { numRuns: 12 },
  );
});

it('field case 9: a bad event gets its own result and the others are saved', async () => {
  const elsewhere = await openMorning(world);
  const { school, sync, scanAt, dayOn } = await openMorning(world);
  const [second, gone] = [await school.addStudent(), await school.addStudent()];
  const params = { studentId: gone.id };
  await school.admin.call(studentsApi.withdraw, { params, body: { on: world.today } });

  const results = await sync(
    scanAt('07:20'),
    { clientId: 'broken', at: 'noon' },
    null,
    scanAt('07:21', { studentId: elsewhere.studentId }),
    scanAt('07:21', { studentId: gone.id }),
    scanAt('07:21', { gateId: elsewhere.school.gateId }),
    scanAt('07:40'),
    scanAt('07:21', { at: after(world.now, -31 * DAY).toISOString() }),
    scanAt('07:22', { studentId: second.id.toUpperCase() }),
  );
  expect(results.map(result => result.reason ?? result.outcome)).toEqual([
    'logged',
    'malformed',
    'malformed',
    'unknown_student',
    'not_on_roll',
    'unknown_gate',
    'in_future',
    'too_old',
    'logged',
  ]);
  expect(results[1].clientId).toBe('broken');
  expect((await dayOn(world.today, second.id)).status).toBe('present');
  expect((await elsewhere.dayOn()).status).toBe('expected');
});

it('answers a retry as before, with no second event or notice', async () => {
  const { sync, scanAt, heard, dayOn } = await openMorning(world);
  const event = scanAt('07:25', { canAsk: true });
  const [first, twice] = await sync(event, event);
  expect([twice, ...(await sync(event))]).toEqual([first, first]);
  expect((await dayOn()).events).toHaveLength(1);
  expect(await heard()).toEqual(['entered']);
});

it('undoes a wrong match, and texts the correction if the entry was texted', async () => {
  const { parent, sync, scanAt, heard, dayOn } = await openMorning(world);
  const wrong = scanAt('07:30');
  await sync(wrong);
  await world.advance(2 * MINUTE);
  expect(await sync(undoOf(wrong))).toMatchObject([{ outcome: 'undone' }]);

  expect((await world.texts(parent.phone)).at(-1).text).toContain('07:30 was recorded by mistake');
  expect(await heard()).toEqual(['entered', 'entry_withdrawn']);
  expect(await dayOn()).toMatchObject({ status: 'expected', events: [{ undone: true }] });
});

it("refuses more events for one child's day than any gate could make", async () => {
  const { sync, scanAt } = await openMorning(world);
  const results = await sync(...Array.from({ length: 101 }, () => scanAt('07:20')));
  expect(results.filter(result => result.outcome === 'rejected')).toMatchObject([
    { reason: 'too_many' },
  ]);
});

it('runs the same few statements for one scan and for a batch', async () => {
  const { school, guard, scanAt } = await openMorning(world);
  const families = [await school.addFamily(), await school.addFamily(), await school.addFamily()];
  const caller = await authenticate(world.app.ctx, guard.tokens.accessToken);
  async function statementsFor(events) {
    let count = 0;
    const counting = {
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        count++;
        return result;
      },
    };
    const { ctx } = world.app;
    const pipelined = job =>
      ctx.pipelined((db, send) =>
        job(db.withPlugin(counting), statement => {
          count++;
          send(statement);
        }),
      );
    await transact({ ...ctx, pipelined }, work => recordGateEvents(work, caller, events));
    return count;
  }
  expect(await statementsFor([scanAt('07:20')])).toBe(4);
  expect(await statementsFor(families.map(({ studentId }) => scanAt('07:20', { studentId })))).toBe(
    4,
  );
});

it('keeps stored scans from being changed or deleted', async () => {
  const { scan } = await openMorning(world);
  await scan('07:50');
  const change = world.db.updateTable('attendanceEvents').set({ at: world.now }).execute();
  await expect(change).rejects.toThrow('append-only');
  await expect(world.db.deleteFrom('attendanceEvents').execute()).rejects.toThrow('append-only');
});
