import { dayOf } from '@school-safety/core/common';
import { packStates } from '@school-safety/core/pickup';
import { fakeServer } from '../../testing/fake-server';
import { signInAsGuard, startApp } from '../../testing/start-app';
import { api } from '../api';
import { childrenAtGate, noteStates } from './gate-list';

jest.useFakeTimers();

const list = {
  day: '2027-01-07',
  children: [{ studentId: 'aarav' }, { studentId: 'diya' }, { studentId: 'om' }],
  states: packStates(['released', 'released', 'rejected']),
};
const unsent = (kind, studentId) => ({ kind, body: { studentId, at: '2027-01-07T08:35:00Z' } });
const statesOn = (today, pending) =>
  childrenAtGate(list, pending, today, at => dayOf(at, 'Asia/Kolkata')).map(child => child.state);

test('a child whose handover is still unsent cannot be given out again', () => {
  const pending = [unsent('handover', 'aarav'), unsent('gateEvent', 'diya')];
  expect(statesOn('2027-01-07', pending)).toEqual(['handed_over', 'released', 'rejected']);
});

test("yesterday's list releases nobody, and yesterday's handovers hold nobody", () => {
  expect(statesOn('2027-01-08', [unsent('handover', 'aarav')])).toEqual([
    'waiting',
    'waiting',
    'waiting',
  ]);
});

test('a child handed over just before a restart is not back in the queue', async () => {
  const { pickupGateList } = api.endpoints;
  const { store } = await startApp();
  await signInAsGuard(store, 'school');
  fakeServer(() => ({ data: list }));
  await store.dispatch(pickupGateList.initiate({}));
  store.dispatch(noteStates(['aarav'], 'handed_over'));

  const restarted = await startApp();
  expect(pickupGateList.select({})(restarted.store.getState()).data.states).toBe(
    packStates(['handed_over', 'released', 'rejected']),
  );
});
