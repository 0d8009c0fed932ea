import { gateEvent } from '@school-safety/core/attendance';
import { offlineHandover, offlineRefusal } from '@school-safety/core/pickup';
import { translateCode } from '../../i18n';
import { signedOut } from '../../redux/persistence';
import { selectPending, selectRefused } from '../../redux/sync-slice';
import { fakeServer, problem } from '../../testing/fake-server';
import { signInAsGuard, startApp } from '../../testing/start-app';
import { online } from '../network/connection';
import { deviceStorage } from '../storage/device-storage';
import { enqueue, startSync, syncFailure, syncNow } from '.';
import storedQueue from './stored-queue-0.1.json';

let store, persistor, stop;

const scan = clientId => ({
  kind: 'gateEvent',
  label: clientId,
  body: { clientId, studentId: clientId.split(':')[0] },
});
const labels = select => select(store.getState()).map(item => item.label);
const sentIds = requests =>
  requests.flatMap(({ body }) => body.events?.map(one => one.clientId) ?? []);
const pass = milliseconds => jest.advanceTimersByTimeAsync(milliseconds);

const accept = ({ body }) => ({
  data: {
    results: Object.values(body)[0].map(({ clientId }) =>
      clientId === 'bad' ? { outcome: 'rejected', reason: 'not_on_roll' } : { outcome: 'logged' },
    ),
  },
});

async function restart() {
  stop?.();
  await persistor?.flush();
  ({ store, persistor } = await startApp());
}

beforeEach(async () => {
  jest.useFakeTimers();
  deviceStorage.clearAll();
  persistor = undefined;
  await restart();
  await signInAsGuard(store, 'school');
});
afterEach(() => stop?.());

test('field case 9: of three with one bad, two are saved, the bad one is shown and the queue moves on', async () => {
  const requests = fakeServer(accept);
  stop = startSync(store);
  store.dispatch(enqueue(['a', 'bad', 'c'].map(scan)));
  await pass(0);
  store.dispatch(enqueue([scan('d')]));
  await pass(120_000);

  expect(sentIds(requests)).toEqual(['a', 'bad', 'c', 'd']);
  expect(labels(selectPending)).toEqual([]);
  const [refused, ...others] = selectRefused(store.getState());
  expect([refused.label, others]).toEqual(['bad', []]);
  expect(translateCode([refused.refusal])).toMatch('not on the roll');
});

test('an item that makes the server refuse its whole batch is singled out', async () => {
  fakeServer(request =>
    sentIds([request]).includes('poison') ? problem(400, 'invalid_request') : accept(request),
  );
  store.dispatch(enqueue(['a', 'b', 'poison', 'd', 'e'].map(scan)));
  stop = startSync(store);
  await pass(0);
  expect([labels(selectPending), labels(selectRefused)]).toEqual([[], ['poison']]);
});

test.each([
  [500, 'internal'],
  [403, 'forbidden'],
])('an item that always gets a %i holds only its own child, and is kept', async (status, code) => {
  fakeServer(request =>
    sentIds([request]).includes('asha:entry') ? problem(status, code) : accept(request),
  );
  store.dispatch(enqueue(['asha:entry', 'b', 'asha:exit', 'c'].map(scan)));
  stop = startSync(store);
  await pass(0);
  expect(labels(selectPending)).toEqual(['asha:entry', 'asha:exit']);

  jest.setSystemTime(Date.now() + 24 * 3_600_000);
  store.dispatch(enqueue(['d', 'asha:next day'].map(scan)));
  await pass(0);
  expect(labels(selectPending)).toEqual(['asha:entry', 'asha:exit']);
  expect(syncFailure.get()).toMatchObject({ status });

  const requests = fakeServer(accept);
  await pass(60_000);
  expect(sentIds(requests)).toEqual(['asha:entry', 'asha:exit']);
  expect([labels(selectPending), labels(selectRefused), syncFailure.get()]).toEqual([[], [], null]);
});

test('a server that fails on everything gets a few calls a round, and then every item once', async () => {
  const ids = Array.from({ length: 500 }, (_, index) => `scan-${index}`);
  const failed = fakeServer(() => problem(500, 'internal'));
  store.dispatch(enqueue(ids.map(scan)));
  stop = startSync(store);
  await pass(0);
  expect(failed.length).toBeLessThan(12);
  await pass(300_000);

  const requests = fakeServer(accept);
  await pass(60_000);
  expect(sentIds(requests).sort()).toEqual(ids.sort());
  expect(labels(selectPending)).toEqual([]);
});

test('field case 10: 3,000 queued scans survive a restart, and are each sent once, in order', async () => {
  const ids = Array.from({ length: 3000 }, (_, index) => `scan-${index}`);
  store.dispatch(enqueue(ids.map(scan)));
  await restart();
  expect(labels(selectPending)).toEqual(ids);

  const requests = fakeServer(accept);
  stop = startSync(store);
  await pass(0);
  expect(sentIds(requests)).toEqual(ids);
  expect(requests).toHaveLength(15);
  await restart();
  expect(labels(selectPending)).toEqual([]);
});

test('an exit never overtakes the handover before it', async () => {
  const requests = fakeServer(accept);
  store.dispatch(enqueue([scan('entry'), { ...scan('handover'), kind: 'handover' }, scan('exit')]));
  stop = startSync(store);
  await pass(0);
  expect(requests.map(({ body }) => Object.keys(body)[0])).toEqual([
    'events',
    'handovers',
    'events',
  ]);
});

test.each([
  ['no network', () => undefined],
  ['a server fault', () => problem(500, 'internal')],
  ['a 403', () => problem(403, 'forbidden')],
  ['an answer without its result', () => ({ data: { results: [] } })],
])('after %s, work is kept and tried less and less often', async (_, answer) => {
  const requests = fakeServer(answer);
  stop = startSync(store);
  store.dispatch(enqueue([scan('a')]));
  await pass(2000);
  expect(requests).toHaveLength(2);
  await pass(598_000);
  expect(requests.length).toBeGreaterThan(12);
  expect(requests.length).toBeLessThan(20);
  expect(labels(selectPending)).toEqual(['a']);
  expect(syncFailure.get()).not.toBeNull();
});

test.each([
  ['the network returns', () => online.set(true)],
  ['the guard asks', syncNow],
])('the wait ends when %s', async (_, wake) => {
  fakeServer(() => undefined);
  stop = startSync(store);
  store.dispatch(enqueue([scan('a')]));
  await pass(300_000);
  fakeServer(accept);
  wake();
  await pass(0);
  expect([labels(selectPending), syncFailure.get()]).toEqual([[], null]);
});

test("it outlives an expired session, and waits out another school's guard", async () => {
  fakeServer(() => problem(401, 'unauthenticated'));
  stop = startSync(store);
  store.dispatch(enqueue([scan('ours')]));
  await pass(0);
  store.dispatch(signedOut());
  await restart();

  const requests = fakeServer(accept);
  await signInAsGuard(store, 'other school');
  stop = startSync(store);
  await pass(120_000);
  expect([requests, labels(selectPending)]).toEqual([[], []]);

  await signInAsGuard(store, 'school');
  await pass(0);
  expect(requests).toMatchObject([
    { token: 'token of school', body: { events: [{ clientId: 'ours' }] } },
  ]);
});

test('a queue stored by release 0.1 opens, and what it sends is still valid', async () => {
  await persistor.flush();
  deviceStorage.set('persist:sync', JSON.stringify(storedQueue));
  await restart();
  await signInAsGuard(store, '6f1c2a52-0d1e-4c55-9a53-3f0a4d1b7c01');
  expect(labels(selectRefused)).toEqual(['Chitra Iyer']);

  const requests = fakeServer(accept);
  stop = startSync(store);
  await pass(0);
  expect(requests[0].body.events.map(event => gateEvent.parse(event))).toMatchObject([
    { clientId: 'scan-1', type: 'entry', at: '2027-01-07T02:21:00.000Z' },
    { clientId: 'scan-2', type: 'exit', confirmed: true },
    { clientId: 'scan-3', type: 'undo', undoes: 'scan-1' },
  ]);
  expect(offlineRefusal.parse(requests[1].body.refusals[0]).clientId).toBe('refusal-1');
  expect(offlineHandover.parse(requests[2].body.handovers[0]).clientId).toBe('handover-1');
  expect(labels(selectPending)).toEqual([]);
});
