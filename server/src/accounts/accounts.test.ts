import { accountsApi as api } from '@school-safety/core/accounts';
import { DAY, MINUTE } from '@school-safety/core/common';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createWorld } from '../testing/world';

let world;
beforeAll(async () => {
  world = await createWorld();
});
afterAll(() => world.close());

async function request(phone, language) {
  await world.nobody.call(api.requestCode, { body: { phone, language } });
  return world.signInCode(phone);
}
const verify = (phone, code) => world.nobody.call(api.verifyCode, { body: { phone, code } });
const otherThan = code => (code === '000000' ? '111111' : '000000');
const refresh = ({ refreshToken }) => world.nobody.call(api.refresh, { body: { refreshToken } });
const statusWith = async ({ accessToken }) =>
  (await world.transport({ method: 'GET', url: '/me' }, accessToken)).status;

test('a number is one account however it is typed, and its code works once', async () => {
  const code = await request('090000 00011', 'hi');
  const { user } = await verify('+91-9000000011', code);
  expect(user).toMatchObject({ phone: '+919000000011', name: null, roles: [], language: 'hi' });
  await expect(verify('9000000011', code)).rejects.toMatchObject({ code: 'sign_in_code_expired' });
  expect((await world.signIn({ phone: '919000000011' })).id).toBe(user.id);
});

test('a code lasts five minutes and belongs to its own number', async () => {
  const [phone, other] = [world.newPhone(), world.newPhone()];
  const code = await request(phone);
  await expect(verify(other, code)).rejects.toMatchObject({ status: 400 });
  await world.advance(5 * MINUTE);
  await expect(verify(phone, code)).rejects.toMatchObject({ code: 'sign_in_code_expired' });
});

test('five wrong codes lock the number for a while, and a resend does not reset the count', async () => {
  const phone = world.newPhone();
  for (let tries = 0; tries < 5; tries++) {
    await expect(verify(phone, otherThan(await request(phone)))).rejects.toMatchObject({
      code: 'sign_in_code_wrong',
    });
  }
  await expect(verify(phone, await request(phone))).rejects.toMatchObject({
    status: 429,
    code: 'sign_in_locked',
  });
  await world.advance(15 * MINUTE);
  expect((await verify(phone, await request(phone))).user.phone).toBe(phone);
});

test('guesses sent together are counted one by one', async () => {
  const phone = world.newPhone();
  const wrong = otherThan(await request(phone));
  const codes = await Promise.all(
    Array.from({ length: 12 }, () => verify(phone, wrong).catch(error => error.code)),
  );
  expect(codes.filter(code => code === 'sign_in_code_wrong')).toHaveLength(5);
});

test('code requests are limited for a number, and not for its neighbours on one address', async () => {
  const phone = world.newPhone();
  for (let count = 0; count < 10; count++) {
    await request(phone);
  }
  await expect(request(phone)).rejects.toMatchObject({ code: 'rate_limited' });
  const neighbours = await Promise.all(
    Array.from({ length: 100 }, () => request(world.newPhone())),
  );
  expect(neighbours.every(code => /^\d{6}$/.test(code))).toBe(true);
});

test('a staff role cannot be picked', async () => {
  const person = await world.signIn();
  await expect(person.call(api.updateMe, { body: { roles: ['admin'] } })).rejects.toMatchObject({
    status: 400,
  });
});

test('a reused refresh token ends its session', async () => {
  const { tokens: first } = await world.signIn();
  const second = await refresh(first);
  expect(await statusWith(second)).toBe(200);
  await expect(refresh(first)).rejects.toMatchObject({ status: 401 });
  expect(await statusWith(second)).toBe(401);
  await expect(refresh(second)).rejects.toMatchObject({ status: 401 });
});

test('a refresh whose reply was lost can be repeated', async () => {
  const { tokens } = await world.signIn();
  await refresh(tokens);
  await world.advance(DAY);
  const received = await refresh(tokens);
  expect(await statusWith(received)).toBe(200);
  expect(await statusWith(await refresh(received))).toBe(200);
});

test('tokens expire, and neither does the job of the other', async () => {
  const { tokens } = await world.signIn();
  expect(await statusWith({ accessToken: tokens.refreshToken })).toBe(401);
  await expect(refresh({ refreshToken: tokens.accessToken })).rejects.toMatchObject({
    status: 401,
  });
  await world.advance(15 * MINUTE);
  expect(await statusWith(tokens)).toBe(401);
  await world.advance(365 * DAY);
  await expect(refresh(tokens)).rejects.toMatchObject({ status: 401 });
});

test('signing out ends one session, or all of them, at once', async () => {
  const phone = world.newPhone();
  const devices = [
    await world.signIn({ phone }),
    await world.signIn({ phone }),
    await world.signIn({ phone }),
  ];
  const statuses = () => Promise.all(devices.map(device => statusWith(device.tokens)));
  await devices[0].call(api.signOut, { body: {} });
  expect(await statuses()).toEqual([401, 200, 200]);
  await devices[1].call(api.signOut, { body: { everywhere: true } });
  expect(await statuses()).toEqual([401, 401, 401]);
});

test('one person can teach at one school and be a parent at two others', async () => {
  const teacher = await (await world.createSchool()).addStaff('teacher');
  await (await world.createSchool()).addFamily({ parent: teacher });
  await (await world.createSchool()).addFamily({ parent: teacher });
  expect((await teacher.call(api.getMe)).roles).toEqual(['teacher', 'parent', 'public']);
});

test('codes sent abroad share one daily limit, which leaves Indian numbers alone', async () => {
  const abroad = count => `+97150${1_000_000 + count}`;
  await Promise.all(
    Array.from({ length: 500 }, (_, count) =>
      world.nobody.call(api.requestCode, { body: { phone: abroad(count) } }),
    ),
  );
  await expect(request(abroad(500))).rejects.toMatchObject({ code: 'rate_limited' });
  expect(await request(world.newPhone())).toMatch(/^\d{6}$/);
});
