import { contactsApi as api } from '@school-safety/core/contacts';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createWorld } from '../testing/world';

let world;
beforeAll(async () => {
  world = await createWorld();
});
afterAll(() => world.close());

const add = (owner, phone, name = 'Maa') => owner.call(api.add, { body: { name, phone } });

test('adding a number says the same whether or not it has an account', async () => {
  const [owner, user] = [await world.signIn(), await world.signIn({ name: 'Real Name' })];
  for (const phone of [user.phone, world.newPhone()]) {
    expect(await add(owner, phone)).toEqual({ id: expect.any(String), name: 'Maa', phone });
  }
  expect(await user.notices()).toEqual([]);
});

test('twelve adds at once keep ten, and a repeated number is one contact', async () => {
  const owner = await world.signIn();
  const first = await add(owner, '98765 43210');
  expect(await add(owner, '+91 9876543210', 'Amma')).toEqual({ ...first, name: 'Amma' });
  const results = await Promise.allSettled(
    Array.from({ length: 12 }, () => add(owner, world.newPhone())),
  );
  expect(results.flatMap(result => result.reason?.code ?? [])).toEqual(
    Array(3).fill('contacts_full'),
  );
  expect((await owner.call(api.list)).contacts).toHaveLength(10);
});

test('only its owner changes a contact, and not to a number in use or their own', async () => {
  const [owner, other] = [await world.signIn(), await world.signIn()];
  const [first, second] = [await add(owner, other.phone), await add(owner, world.newPhone())];
  const params = { contactId: first.id };
  const change = (who, phone) => who.call(api.update, { params, body: { name: 'Didi', phone } });
  await expect(change(other, world.newPhone())).rejects.toMatchObject({ status: 404 });
  await expect(other.call(api.remove, { params })).rejects.toMatchObject({ status: 404 });
  await expect(change(owner, second.phone)).rejects.toMatchObject({ code: 'contact_exists' });
  await expect(change(owner, owner.phone)).rejects.toMatchObject({ code: 'contact_is_self' });
  expect(await change(owner, '9000000001')).toMatchObject({ name: 'Didi', phone: '+919000000001' });
  await owner.call(api.remove, { params });
  expect((await owner.call(api.list)).contacts).toEqual([second]);
});

test('adding a known number writes nothing to its account, whose lock could deadlock', async () => {
  const [owner, other] = [await world.signIn(), await world.signIn()];
  const version = () =>
    world.db
      .selectFrom('users')
      .select(sql`xmin::text`.as('version'))
      .where('id', '=', other.id)
      .execute();
  const before = await version();
  await add(owner, other.phone);
  expect(await version()).toEqual(before);
});
