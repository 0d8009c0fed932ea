import { DAY } from '@school-safety/core/common';
import { boundsAround, encodeRoute } from '@school-safety/core/geo';
import { placesApi as api } from '@school-safety/core/places';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createWorld } from '../testing/world';
import { newPlace, northOf } from '../testing/safety';

let world;
beforeAll(async () => {
  world = await createWorld();
});
afterAll(() => world.close());

const report = (person, place, more = {}) =>
  person.call(api.report, { body: { ...place, category: 'poor_lighting', ...more } });

test('a report shows to others without its reporter, for 90 days', async () => {
  const [reporter, other, place] = [await world.signIn(), await world.signIn(), newPlace()];
  const { id } = await report(reporter, place, { note: 'Lamp out' });
  const seen = async () =>
    (await (await world.signIn()).call(api.inArea, { body: boundsAround([place], 500) })).reports;
  expect((await other.call(api.inArea, { body: boundsAround([place], 500) })).reports).toEqual([
    { id, ...place, category: 'poor_lighting', note: 'Lamp out', reportedOn: world.today },
  ]);
  await world.advance(89 * DAY);
  expect(await seen()).toHaveLength(1);
  await world.advance(DAY);
  expect(await seen()).toEqual([]);
  expect(await world.db.selectFrom('unsafeReports').selectAll().execute()).toEqual([]);
});

test('one person reports a place three times a day, and a retry does not count', async () => {
  const [reporter, place] = [await world.signIn(), newPlace()];
  for (const [clientId, metres] of Object.entries({ a: 0, b: 20, c: 40 })) {
    const first = await report(reporter, northOf(place, metres), { clientId });
    expect(await report(reporter, northOf(place, metres), { clientId })).toEqual(first);
  }
  await expect(report(reporter, place)).rejects.toMatchObject({ code: 'place_reported_enough' });
  await report(reporter, northOf(place, 500));
  await report(await world.signIn(), place);
  await world.advance(DAY);
  await report(reporter, place);
});

test('a route is warned of the reports beside it, not of all in its box', async () => {
  const [person, start] = [await world.signIn(), newPlace()];
  const end = { lat: start.lat + 0.04, lng: start.lng + 0.04 };
  const beside = await report(person, { lat: start.lat + 0.021, lng: start.lng + 0.02 });
  await report(person, { lat: start.lat, lng: end.lng });
  const body = { routePolyline: encodeRoute([start, end]) };
  expect(await person.call(api.nearRoute, { body })).toEqual({ reports: [beside] });
});
