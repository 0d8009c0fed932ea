import { randomUUID } from 'node:crypto';
import { MINUTE } from '@school-safety/core/common';
import { guardiansApi } from '@school-safety/core/guardians';
import { pickupApi, stateAt } from '@school-safety/core/pickup';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openAfternoon } from '../testing/pickup';
import { createWorld, type World } from '../testing/world';

let world: World;
beforeAll(async () => {
  world = await createWorld();
});
afterAll(() => world.close());

const failsWith = (call: Promise<unknown>, code: string) =>
  expect(call).rejects.toMatchObject({ code });

type Afternoon = Awaited<ReturnType<typeof openAfternoon>>;
type Driver = Awaited<ReturnType<Afternoon['school']['addCollector']>>;

const block = ({ school, studentId }: Afternoon, { person }: Driver) =>
  school.admin.call(guardiansApi.block, {
    params: { studentId },
    body: { name: 'Ravi', phone: person.phone, reason: 'Court order' },
  });
const remove = ({ parent }: Afternoon, { guardianshipId }: Driver) =>
  parent.call(guardiansApi.remove, { params: { guardianshipId } });

test("a gate's list marks a blocked person, and the admin sees which gates lack it", async () => {
  const day = await openAfternoon(world);
  const { admin, gateId } = day.school;
  await block(day, await day.school.addCollector(day.parent, day.studentId));
  await remove(day, await day.school.addCollector(day.parent, day.studentId, { name: 'Gone' }));
  await day.release();
  await world.advance(MINUTE);
  const fetchList = (version?: string) =>
    day.guard.call(pickupApi.gateList, { query: { gateId, version } });
  const gatesBehind = async () =>
    (await admin.call(guardiansApi.list, { params: { studentId: day.studentId } })).gatesBehind;

  const { children, states, version } = await fetchList('an older version');
  expect(children?.[0]?.people).toMatchObject([
    { name: 'Neha Sharma', stop: false },
    { name: 'Ravi Kumar', stop: true },
  ]);
  expect(stateAt(states, 0)).toBe('released');
  expect(await gatesBehind()).toEqual(['Gate 1', 'Gate 2']);
  expect(await fetchList(version)).toMatchObject({ children: null, states });
  expect(await gatesBehind()).toEqual(['Gate 2']);
});

test('a stop made offline alerts the admin once it syncs, with its own time', async () => {
  const day = await openAfternoon(world);
  const driver = await day.school.addCollector(day.parent, day.studentId);
  await block(day, driver);
  const stop = {
    ...day.offline({ guardianshipId: driver.guardianshipId }),
    reason: 'other',
  } as const;
  world.jumpTo('14:30');
  await day.guard.call(pickupApi.syncRefusals, { body: { refusals: [stop, stop] } });
  expect(await day.history()).toMatchObject([{ kind: 'refused', reason: 'blocked', at: stop.at }]);
  expect(await day.school.admin.takeNotices()).toMatchObject([
    { body: expect.stringContaining('14:00') },
  ]);
});

test('a rejection made offline holds a child who is still there, and spends the code', async () => {
  const day = await openAfternoon(world);
  const driver = await day.school.addCollector(day.parent, day.studentId);
  await day.release();
  const qr = await day.qrOf(driver.person);
  const refusal = { ...day.offline({ guardianshipId: driver.guardianshipId }), reason: 'other' };
  const syncRefusal = () =>
    day.guard.call(pickupApi.syncRefusals, { body: { refusals: [refusal] } });
  world.jumpTo('14:10');
  await syncRefusal();
  expect(await day.onBoard()).toMatchObject({ state: 'rejected' });
  await failsWith(day.verify(qr), 'pickup_code_refused');

  await day.guard.call(pickupApi.requeue, { params: { studentId: day.studentId } });
  await syncRefusal();
  expect(await day.onBoard()).toMatchObject({ state: 'released' });
});

test.each(['before', 'after'])(
  'the rightful handover that followed an offline rejection stands when it syncs %s it',
  async order => {
    const day = await openAfternoon(world);
    const driver = await day.school.addCollector(day.parent, day.studentId);
    await day.release();
    const refusal = { ...day.offline({ guardianshipId: driver.guardianshipId }), reason: 'other' };
    world.jumpTo('14:01');
    const steps = [
      async () => expect(await day.sync([day.offline()])).toEqual(['handed_over']),
      () => day.guard.call(pickupApi.syncRefusals, { body: { refusals: [refusal] } }),
    ];
    for (const step of order === 'before' ? steps : steps.reverse()) await step();
    expect(await day.onBoard()).toMatchObject({ state: 'handed_over' });
  },
);

test('a rightful handover keeps its time, is marked as offline, and syncs once', async () => {
  const day = await openAfternoon(world);
  await day.release();
  const qr = await day.qrOf();
  await day.heard();
  const handover = day.offline({ at: world.at('14:05').toISOString() });
  world.jumpTo('14:20');
  const unknown = day.offline({ studentId: randomUUID() });
  expect(await day.sync([unknown, handover, handover])).toEqual([
    'invalid',
    'handed_over',
    'handed_over',
  ]);
  expect(await day.history()).toMatchObject([
    { kind: 'handed_over', method: 'offline', at: handover.at },
  ]);
  expect(await day.parent.takeNotices()).toMatchObject([
    { body: expect.stringContaining('14:05') },
  ]);
  await failsWith(day.verify(qr), 'pickup_code_used');
});

test.each<[string, (day: Afternoon, driver: Driver) => Promise<unknown>]>([
  ['removed', (day, driver) => day.release().then(() => remove(day, driver))],
  ['blocked', (day, driver) => day.release().then(() => block(day, driver))],
  ['not_released', async () => undefined],
  [
    'out_of_date',
    async (day, { guardianshipId, person }) => {
      await day.release();
      const body = {
        name: 'Ravi',
        relation: 'driver',
        phone: person.phone,
        validFrom: '2027-01-09',
      };
      await day.parent.call(guardiansApi.updateCollector, { params: { guardianshipId }, body });
    },
  ],
])('%s makes an incident and an alert, never a handover', async (reason, arrange) => {
  const day = await openAfternoon(world);
  const { admin } = day.school;
  const driver = await day.school.addCollector(day.parent, day.studentId);
  await arrange(day, driver);
  const handover = day.offline({ guardianshipId: driver.guardianshipId, adminId: admin.id });
  expect(await day.sync([handover, handover])).toEqual(['incident', 'incident']);
  expect(await day.history()).toMatchObject([
    { kind: 'incident', reason, adminName: 'Asha Admin' },
  ]);
  expect(await day.heard(admin)).toEqual(['pickup_incident']);
  expect(await day.heard()).toContain('pickup_incident');
  expect((await day.board()).attention).toMatchObject([{ status: 'incident' }]);

  const handoverId = (await day.onBoard())?.handover?.id ?? '';
  const undo = { params: { handoverId }, body: { reason: 'The child is back' } };
  await failsWith(day.guard.call(pickupApi.undo, undo), 'forbidden');
  await admin.call(pickupApi.undo, undo);
  expect(await day.onBoard()).toMatchObject({ status: 'released' });
});

test('a child already collected makes an incident, and the first handover stands', async () => {
  const day = await openAfternoon(world);
  await day.release();
  await day.approve(await day.check(await day.qrOf()));
  expect(await day.sync([day.offline()], await day.school.addStaff('security'))).toEqual([
    'incident',
  ]);
  expect(await day.history()).toMatchObject([{ method: 'qr' }, { reason: 'already_collected' }]);
  expect(await day.onBoard()).toMatchObject({ status: 'handed_over' });
});

test('an approval whose answer was lost, repeated offline, is one handover', async () => {
  const day = await openAfternoon(world);
  await day.release();
  await day.approve(await day.check(await day.qrOf()));
  await world.advance(MINUTE);
  expect(await day.sync([day.offline()])).toEqual(['handed_over']);
  expect(await day.history()).toHaveLength(1);
});

test('a removal made after the child was taken is no incident', async () => {
  const day = await openAfternoon(world);
  const driver = await day.school.addCollector(day.parent, day.studentId);
  await day.release();
  const handover = day.offline({ guardianshipId: driver.guardianshipId });
  await world.advance(10 * MINUTE);
  await remove(day, driver);
  expect(await day.sync([handover])).toEqual(['handed_over']);
});

test('a refusal at another gate makes an incident only if it came first', async () => {
  for (const [given, outcome] of [
    ['14:05', 'handed_over'],
    ['14:15', 'incident'],
  ] as const) {
    const day = await openAfternoon(world);
    const driver = await day.school.addCollector(day.parent, day.studentId);
    const qr = await day.qrOf(driver.person);
    await remove(day, driver);
    await day.release();
    world.jumpTo('14:10');
    await day.verify(qr);
    world.jumpTo('14:20');
    expect(await day.sync([day.offline({ at: world.at(given).toISOString() })])).toEqual([outcome]);
  }
});

test('the history pages through events by their own times, not their arrival', async () => {
  const day = await openAfternoon(world);
  world.jumpTo('15:00');
  const times = ['14:20', '14:05', '14:20', '14:40'].map(time => world.at(time).toISOString());
  await day.sync(times.map(at => day.offline({ at })));
  const page = (cursor?: string | null) =>
    day.school.admin.call(pickupApi.history, { query: { limit: 2, cursor: cursor ?? undefined } });
  const first = await page();
  const second = await page(first.nextCursor);
  expect([...first.items, ...second.items].map(event => event.at)).toEqual(times.sort().reverse());
  expect(second.nextCursor).toBeNull();
});

test('a handover that syncs the next day says its date, and only to those still in date', async () => {
  const { school, parent, studentId, release, offline, sync } = await openAfternoon(world);
  const dates = { validFrom: world.today, validUntil: world.today };
  const { person: driver } = await school.addCollector(parent, studentId, dates);
  await release();
  const handover = offline();
  await Promise.all([parent.takeNotices(), driver.takeNotices()]);
  world.jumpTo(world.at('07:40', '2027-01-08'));
  expect(await sync([handover])).toEqual(['handed_over']);
  expect(await parent.takeNotices()).toMatchObject([
    { body: expect.stringContaining('at 14:00 (07/01/2027)') },
  ]);
  expect(await driver.notices()).toEqual([]);
});
