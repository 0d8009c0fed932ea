import { alertsApi } from '@school-safety/core/alerts';
import { DAY, MINUTE, SECOND, after } from '@school-safety/core/common';
import { contactsApi } from '@school-safety/core/contacts';
import { encodeRoute, mapLinkOf } from '@school-safety/core/geo';
import { journeysApi as api } from '@school-safety/core/journeys';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createWorld } from '../testing/world';
import { addContact, addVolunteer, newPlace, northOf } from '../testing/safety';

let world;
beforeAll(async () => {
  world = await createWorld();
});
afterAll(() => world.close());

async function setOut(minutes = 30) {
  const owner = await world.signIn({ name: 'Priya Das' });
  const { person: watcher, contactId } = await addContact(world, owner);
  const start = newPlace();
  const body = {
    clientId: 'trip',
    routePolyline: encodeRoute([start, northOf(start, 4000)]),
    expectedArrival: after(world.now, minutes * MINUTE).toISOString(),
    sharedWith: [contactId],
  };
  const params = { journeyId: (await owner.call(api.start, { body })).id };
  const read = (person = owner) => person.call(api.get, { params });
  const ping = place => owner.call(api.ping, { params, body: place });
  return { owner, watcher, contactId, start, body, params, read, ping };
}

test('late by 15 minutes asks, and two more without an answer fire one SOS', async () => {
  const { watcher, start, read, ping } = await setOut(1);
  for (const metres of [300, 600, 900]) {
    await world.advance(5 * MINUTE);
    expect(await ping(northOf(start, metres))).toMatchObject({ state: 'active' });
  }
  await world.advance(MINUTE);
  expect(await read()).toMatchObject({ state: 'overdue', check: { concern: 'late' } });
  await world.advance(2 * MINUTE - SECOND);
  expect(await read()).toMatchObject({ state: 'overdue' });
  world.jumpTo(after(world.now, SECOND));
  await Promise.all([world.app.runSweeps(), world.app.runSweeps()]);

  const { state, alertId } = await read();
  expect(state).toBe('escalated');
  expect(await watcher.call(alertsApi.get, { params: { alertId } })).toMatchObject({
    kind: 'journey',
    location: northOf(start, 900),
  });
  const texts = (await world.texts(watcher.phone)).filter(sms => sms.text.startsWith('SOS'));
  expect(texts).toMatchObject([{ text: expect.stringContaining(mapLinkOf(northOf(start, 900))) }]);
});

test('field case 19: a phone that stops pinging is asked, then escalated by the server', async () => {
  const { owner, watcher, start, read, ping } = await setOut(120);
  await ping(northOf(start, 500));
  const lastSeen = world.now.toISOString();
  await world.advance(10 * MINUTE);
  expect(await read(watcher)).toMatchObject({
    check: { concern: 'stopped' },
    location: { at: lastSeen },
  });
  await world.advance(MINUTE);
  expect((await world.texts(owner.phone)).at(-1).text).toMatch(/Are you OK/);
  const volunteer = await addVolunteer(world, await world.createSchool(), start);
  await world.advance(MINUTE);
  expect(await read()).toMatchObject({ state: 'escalated' });
  expect(await volunteer.notices()).toMatchObject([{ data: { kind: 'help_wanted' } }]);
});

test('after downtime a silent journey is asked first, while one long overdue escalates', async () => {
  const [early, overdue] = [await setOut(120), await setOut(5)];
  await world.advance(30 * MINUTE);
  expect(await early.read()).toMatchObject({ state: 'overdue' });
  expect(await overdue.read()).toMatchObject({ state: 'escalated' });
});

test('a minute off route asks; moving on is no answer, and confirming is', async () => {
  const { owner, start, params, read, ping } = await setOut();
  const away = { ...start, lng: start.lng + 0.05 };
  expect(await ping(away)).toMatchObject({ state: 'active' });
  await world.advance(MINUTE);
  expect(await ping(away)).toMatchObject({ check: { concern: 'off_route' } });
  await world.advance(MINUTE);
  expect(await ping(start)).toMatchObject({ state: 'overdue' });
  await owner.call(api.confirm, { params });
  await world.advance(9 * MINUTE);
  expect(await read()).toMatchObject({ state: 'active', check: null });
});

test('only chosen contacts watch, and only while they are trusted', async () => {
  const { owner, watcher, contactId, start, params, read, ping } = await setOut();
  const { person: unchosen } = await addContact(world, owner, 'Ravi');
  await ping(start);
  expect(await watcher.notices()).toMatchObject([{ data: params }]);
  expect((await watcher.call(api.list)).journeys).toMatchObject([{ mine: false, location: start }]);
  for (const endpoint of [api.ping, api.confirm, api.arrive]) {
    await expect(watcher.call(endpoint, { params, body: start })).rejects.toMatchObject({
      status: 404,
    });
  }
  await owner.call(contactsApi.remove, { params: { contactId } });
  for (const outsider of [unchosen, watcher, await world.signIn()]) {
    await expect(read(outsider)).rejects.toMatchObject({ status: 404 });
    expect(await outsider.call(api.list)).toEqual({ journeys: [] });
  }
});

test('once a journey has ended nobody at all can read any place of it', async () => {
  const { owner, watcher, start, params, read, ping } = await setOut();
  await ping(start);
  await owner.call(api.arrive, { params });
  const placeless = { location: null, routePolyline: null, destLat: null, destLng: null };
  for (const person of [owner, watcher]) {
    expect(await read(person)).toMatchObject({ state: 'arrived', ...placeless });
  }
  await expect(ping(start)).rejects.toMatchObject({ code: 'journey_closed' });
  await world.advance(DAY);
  expect((await watcher.call(alertsApi.list, { query: {} })).items).toEqual([]);
});

test('a retried start is one journey, and a second or a past arrival is refused', async () => {
  const { owner, body, params } = await setOut();
  const start = change => owner.call(api.start, { body: { ...body, ...change } });
  expect(await start({})).toMatchObject({ id: params.journeyId, sharedWith: body.sharedWith });
  await expect(start({ clientId: 'other' })).rejects.toMatchObject({ code: 'journey_under_way' });
  await expect(
    start({ clientId: 'other', expectedArrival: world.now.toISOString() }),
  ).rejects.toMatchObject({ code: 'arrival_out_of_range' });
});

test('a trail keeps only its newest fix, however many arrive', async () => {
  const { start, params, ping } = await setOut();
  await ping(start);
  await ping(northOf(start, 100));
  await ping({ ...start, at: after(world.now, -MINUTE).toISOString() });
  const trail = world.db.selectFrom('locationPings').where('journeyId', '=', params.journeyId);
  expect(await trail.select(['lat', 'lng']).execute()).toEqual([northOf(start, 100)]);
});

test('a call with the JSON type and no body is a call with no body', async () => {
  const { owner, params } = await setOut();
  const authorization = `Bearer ${owner.tokens.accessToken}`;
  const arrive = payload =>
    world.app.http.inject({
      method: 'POST',
      url: `/journeys/${params.journeyId}/arrive`,
      headers: { authorization, 'content-type': 'application/json' },
      payload,
    });
  expect((await arrive('{')).statusCode).toBe(400);
  expect((await arrive('')).json()).toMatchObject({ state: 'arrived' });
});
