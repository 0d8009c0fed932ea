import { fakeServer } from '../../testing/fake-server';
import { http } from '../api/http-client';
import { online } from '../network/connection';
import { deviceStorage } from '../storage/device-storage';
import { endLeftSessions } from './left-sessions';
import { signOut } from './session';
import { readTokens, writeTokens } from './token-vault';

jest.useFakeTimers();

test('a sign-out without a network reaches the server once the network is back', async () => {
  fakeServer(() => undefined);
  await writeTokens({ accessToken: 'old', refreshToken: 'left' });
  await signOut()(jest.fn(), jest.fn());
  expect(await readTokens()).toBeNull();
  const stop = endLeftSessions();

  fakeServer(() => ({ data: { accessToken: 'fresh', refreshToken: 'next' } }));
  const request = jest.spyOn(http, 'request');
  online.set(true);
  await jest.advanceTimersByTimeAsync(1000);
  stop();

  expect(request.mock.calls).toMatchObject([
    [{ url: '/auth/refresh', data: { refreshToken: 'left' } }],
    [{ url: '/auth/sign-out', headers: { Authorization: 'Bearer fresh' } }],
  ]);
  expect(deviceStorage.getAllKeys().join()).not.toContain('left-session');
});
