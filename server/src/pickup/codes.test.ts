import { HOUR, MINUTE } from '@school-safety/core/common';
import { guardiansApi } from '@school-safety/core/guardians';
import { pickupApi } from '@school-safety/core/pickup';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { randomDigits } from '../platform/random-codes';
import { openAfternoon } from '../testing/pickup';
import { testPhoto } from '../testing/school';
import { createWorld, type World } from '../testing/world';

vi.mock('../platform/random-codes', { spy: true });

let world: World;
beforeAll(async () => {
  world = await createWorld();
});
afterAll(() => world.close());

const failsWith = (call: Promise<unknown>, code: string) =>
  expect(call).rejects.toMatchObject({ code });

const otherThan = (digits: string) => (digits === '000000' ? '000001' : '000000');

test('a code stays the same for two hours, and renewing it ends the old one', async () => {
  const day = await openAfternoon(world);
  const code = await day.codeOf();
  expect(code.expiresAt).toBe(world.at('16:00').toISOString());
  await world.advance(HOUR);
  expect(await day.codeOf()).toEqual(code);
  expect(await day.parent.call(pickupApi.mine)).toMatchObject([{ code, releaseTime: '14:00' }]);
  const renewed = await day.codeOf(day.parent, day.studentId, true);
  expect(renewed.expiresAt).toBe(world.at('17:00').toISOString());
  await failsWith(day.verify({ method: 'qr', token: code.token }), 'pickup_code_expired');
  await day.check({ method: 'digits', digits: renewed.digits });
});

test('a mistyped, expired or foreign code says so and alerts nobody', async () => {
  const elsewhere = await (await openAfternoon(world)).codeOf();
  const day = await openAfternoon(world);
  const { digits, token } = await day.codeOf();
  await failsWith(
    day.verify({ method: 'digits', digits: otherThan(digits) }),
    'pickup_code_unknown',
  );
  await failsWith(day.verify({ method: 'qr', token: elsewhere.token }), 'pickup_code_unknown');
  await world.advance(2 * HOUR);
  await failsWith(day.verify({ method: 'digits', digits }), 'pickup_code_expired');
  await failsWith(day.verify({ method: 'qr', token }), 'pickup_code_expired');
  expect([await day.heard(), await day.heard(day.school.admin), await day.history()]).toEqual([
    [],
    [],
    [],
  ]);
});

test('two people never hold the same digits', async () => {
  const day = await openAfternoon(world);
  const other = await day.school.addFamily();
  const { digits } = await day.codeOf();
  vi.mocked(randomDigits).mockReturnValueOnce(digits).mockReturnValueOnce(otherThan(digits));
  expect((await day.codeOf(other.parent, other.studentId)).digits).toBe(otherThan(digits));
});

test('guessing stops the digits for a while, but never the QR, the list or another guard', async () => {
  const day = await openAfternoon(world);
  const { digits, token } = await day.codeOf();
  const right = { method: 'digits', digits } as const;
  for (let tries = 0; tries < 12; tries++) {
    await day.check(right);
  }
  const guesses = await Promise.all(
    Array.from({ length: 14 }, () =>
      day.verify({ method: 'digits', digits: otherThan(digits) }).catch(error => error.code),
    ),
  );
  expect(guesses.filter(code => code === 'pickup_code_unknown')).toHaveLength(10);
  await failsWith(day.verify(right), 'too_many_guesses');
  await day.check({ method: 'qr', token });
  await day.check({ method: 'list', guardianshipId: day.guardianshipId });
  await day.check(right, day.school.admin);
  await world.advance(5 * MINUTE);
  await day.check(right);
});

test('an edit applies from the next code, so a photo cannot be swapped under a live one', async () => {
  const day = await openAfternoon(world);
  const { person, guardianshipId } = await day.school.addCollector(day.parent, day.studentId);
  const qr = await day.qrOf(person);
  const { collector } = await day.check(qr);
  await day.parent.call(guardiansApi.updateCollector, {
    params: { guardianshipId },
    body: {
      name: 'Someone Else',
      relation: 'uncle',
      phone: person.phone,
      photo: await testPhoto('red'),
    },
  });
  expect((await day.check(qr)).collector).toEqual(collector);
  const next = await day.check(await day.qrOf(person, day.studentId, true));
  expect(next.collector.name).toBe('Someone Else');
  expect(next.collector.photoUrl).not.toBe(collector.photoUrl);
});

test('a collector without a smartphone is texted the code at release, and on request', async () => {
  const day = await openAfternoon(world);
  const { person, guardianshipId } = await day.school.addCollector(day.parent, day.studentId, {
    needsSms: true,
  });
  const codesTexted = async (phone: string) =>
    (await world.texts(phone))
      .filter(text => text.templateId.startsWith('pickup_code'))
      .map(text => text.variables.code ?? '');
  await day.release();
  await day.guard.call(pickupApi.textCode, { body: { guardianshipId } });
  const [digits = '', again] = await codesTexted(person.phone);
  expect(again).toBe(digits);
  expect(await codesTexted(day.parent.phone)).toEqual([]);
  expect((await day.check({ method: 'digits', digits })).collector.name).toBe('Ravi Kumar');

  await day.parent.call(guardiansApi.remove, { params: { guardianshipId } });
  await failsWith(
    day.guard.call(pickupApi.textCode, { body: { guardianshipId } }),
    'cannot_collect',
  );
});

test('there is no code out of date, for another family, or on a day off', async () => {
  const day = await openAfternoon(world);
  const aunt = await day.school.addCollector(day.parent, day.studentId, {
    validFrom: '2027-01-08',
  });
  await failsWith(day.codeOf(aunt.person), 'not_found');
  await failsWith(day.codeOf((await day.school.addFamily()).parent), 'not_found');
  world.jumpTo(world.at('13:00', '2027-01-10'));
  await failsWith(day.codeOf(), 'no_pickup_today');
  await day.scan('entry');
  expect(await day.codeOf()).toMatchObject({ studentId: day.studentId });
});
