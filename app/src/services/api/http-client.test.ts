import { accountsApi } from '@school-safety/core/accounts';
import { HOUR } from '@school-safety/core/common';
import { fakeServer, problem } from '../../testing/fake-server';
import { readTokens, writeTokens } from '../auth/token-vault';
import { online } from '../network/connection';
import { serverNow } from '../time/server-clock';
import { describeError, isUnreachable } from '.';
import { callApi, onSessionRefused, startSession } from './http-client';

const OLD = { accessToken: 'old', refreshToken: 'old-refresh' };
const NEW = { accessToken: 'new', refreshToken: 'new-refresh' };
const expired = problem(401, 'unauthenticated');
const getMe = () => callApi(accountsApi.getMe, {});
const failureOf = call =>
  call.then(
    () => undefined,
    error => error,
  );
const signedOut = jest.fn();

const serverThatRefreshes = refresh =>
  fakeServer(({ url, token }) => {
    if (url === '/auth/refresh') {
      return refresh();
    }
    return token === 'new' ? { data: { id: 'me' } } : expired;
  });

beforeEach(async () => {
  signedOut.mockClear();
  onSessionRefused(signedOut);
  await writeTokens(OLD);
});

test('field case 18: five parallel 401s cause one refresh and no sign-out', async () => {
  const requests = serverThatRefreshes(() => ({ data: NEW }));
  const answers = await Promise.all(Array.from({ length: 5 }, getMe));

  expect(answers).toEqual(Array(5).fill({ id: 'me' }));
  expect(requests.filter(({ url }) => url === '/auth/refresh')).toHaveLength(1);
  expect(await readTokens()).toEqual(NEW);
  expect(signedOut).not.toHaveBeenCalled();
});

test('field case 18: a 401 that arrives after the refresh uses the new token', async () => {
  const requests = fakeServer(async ({ token }) => {
    await writeTokens(NEW);
    return token === 'new' ? { data: { id: 'me' } } : expired;
  });
  await getMe();
  expect(requests.map(({ token }) => token)).toEqual(['old', 'new']);
});

test.each([
  ['no answer', undefined],
  ['a failing database', problem(503, 'unavailable')],
  ["a proxy's own 401", { status: 401, data: {}, headers: {} }],
  ['a Wi-Fi sign-in page', { data: '<html>Sign in</html>', headers: {} }],
])('%s during a refresh keeps the session', async (_, reply) => {
  serverThatRefreshes(() => reply);
  expect(isUnreachable(await failureOf(getMe()))).toBe(true);
  expect(await readTokens()).toEqual(OLD);
  expect(signedOut).not.toHaveBeenCalled();
});

test('a refused refresh ends the session once', async () => {
  serverThatRefreshes(() => expired);
  await Promise.all([failureOf(getMe()), failureOf(getMe())]);
  expect(await readTokens()).toBeNull();
  expect(signedOut).toHaveBeenCalledTimes(1);
});

test('a refresh that lands after sign-out does not sign back in', async () => {
  serverThatRefreshes(() => writeTokens(null).then(() => ({ data: NEW })));
  expect(await failureOf(getMe())).toBeDefined();
  expect(await readTokens()).toBeNull();
});

test("a call is never repeated under the next user's tokens", async () => {
  const requests = fakeServer(async () => {
    await startSession(NEW);
    return expired;
  });
  expect(await failureOf(getMe())).toBeDefined();
  expect(requests.map(({ token }) => token)).toEqual(['old']);
});

test('a 403 gives a plain message, and calls time out after 10 s', async () => {
  const requests = fakeServer(() => problem(403, 'forbidden'));
  expect(describeError(await failureOf(getMe()))).toBe('You are not allowed to do this.');
  expect(requests).toMatchObject([{ timeout: 10_000 }]);
});

test("answers set the app's clock and whether it is online", async () => {
  fakeServer(() => undefined);
  await failureOf(getMe());
  expect(online.get()).toBe(false);

  fakeServer(() => ({ data: {}, headers: { 'x-server-time': Date.now() + 5 * HOUR } }));
  await getMe();
  expect(online.get()).toBe(true);
  expect(Math.round((serverNow() - Date.now()) / HOUR)).toBe(5);
});
