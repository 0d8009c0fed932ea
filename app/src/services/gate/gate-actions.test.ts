import { Vibration } from 'react-native';
import { signedOut } from '../../redux/persistence';
import { fakeServer } from '../../testing/fake-server';
import { signInAsGuard, startApp } from '../../testing/start-app';
import { online } from '../network/connection';
import { deviceStorage } from '../storage/device-storage';
import { enqueue } from '../sync';
import { noteServerTime, serverNow } from '../time/server-clock';
import { logByHand, scanFace } from './gate-actions';
import { sendHeartbeat, slowLink } from './link-quality';
import { needsGuard } from './passing';

const arrivals = { gateId: 'gate', type: 'entry' };
const sample = { vector: [1], modelId: 'model' };
const asha = { id: 'asha', name: 'Asha', needsGuardian: true };
const bina = { id: 'bina', name: 'Bina', needsGuardian: false };
let store;

const queued = () => store.getState().sync.pending.map(item => item.body);

beforeEach(async () => {
  jest.useFakeTimers();
  deviceStorage.clearAll();
  ({ store } = await startApp());
  await signInAsGuard(store, 'school');
  online.set(true);
  slowLink.set(false);
  jest.spyOn(Vibration, 'vibrate').mockClear();
});

test('after one slow call no child waits again, until a heartbeat is quick', async () => {
  const requests = fakeServer(() => undefined);
  await store.dispatch(scanFace(arrivals, sample));
  online.set(true);
  expect(await store.dispatch(scanFace(arrivals, sample))).toMatchObject({ reason: 'no_answer' });
  await store.dispatch(logByHand(arrivals, [asha]));
  expect(requests).toMatchObject([{ url: '/gate/scans', timeout: 4000 }]);

  for (const [delay, staysSlow] of [
    [3000, true],
    [500, false],
  ]) {
    fakeServer(() => {
      jest.advanceTimersByTime(delay);
      return { data: {} };
    });
    await sendHeartbeat('gate');
    expect(slowLink.get()).toBe(staysSlow);
  }
});

test('a pick stands in for the scan that timed out, unless that was minutes ago', async () => {
  noteServerTime(Date.parse('2027-01-07T02:00:00Z'));
  const requests = fakeServer(() => undefined);
  const { scan } = await store.dispatch(scanFace(arrivals, sample));
  jest.advanceTimersByTime(20_000);
  await store.dispatch(logByHand(arrivals, [asha], scan));
  jest.advanceTimersByTime(160_000);
  await store.dispatch(logByHand(arrivals, [bina], scan));

  const { clientId } = requests[0].body;
  expect(queued()).toMatchObject([
    { studentId: 'asha', clientId, at: '2027-01-07T02:00:00.000Z', source: 'manual' },
    {
      studentId: 'bina',
      clientId: expect.not.stringMatching(clientId),
      at: '2027-01-07T02:03:00.000Z',
    },
  ]);
});

test('a pick is queued for its school even if the session ends during the call', async () => {
  fakeServer(() => void store.dispatch(signedOut()));
  await store.dispatch(logByHand(arrivals, [asha]));
  expect(store.getState().sync.pending).toMatchObject([{ schoolId: 'school', label: 'Asha' }]);
  expect(store.getState().gate.passings).toEqual([]);
});

test('offline, a child who needs a guardian is stopped on the way out, with three buzzes', async () => {
  online.set(false);
  await store.dispatch(logByHand(arrivals, [asha]));
  await store.dispatch(logByHand({ ...arrivals, type: 'exit' }, [asha, bina]));
  expect(store.getState().gate.passings.filter(needsGuard)).toMatchObject([
    { student: asha, scan: { type: 'exit' } },
  ]);
  expect(Vibration.vibrate.mock.calls).toEqual([[[0]], [[0, 600, 600]]]);
});

test('a handover waiting on this phone clears the exit that follows it, but not the next day', async () => {
  online.set(false);
  const body = { studentId: 'asha', at: serverNow().toISOString() };
  store.dispatch(enqueue([{ kind: 'handover', label: 'Asha', body }]));
  await store.dispatch(logByHand({ ...arrivals, type: 'exit' }, [asha]));
  jest.advanceTimersByTime(86_400_000);
  await store.dispatch(logByHand({ ...arrivals, type: 'exit' }, [asha]));
  expect(store.getState().gate.passings.map(needsGuard)).toEqual([true, false]);
});
