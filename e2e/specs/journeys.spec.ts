import { MINUTE, after } from '@school-safety/core/common';
import { encodeRoute, mapLinkOf } from '@school-safety/core/geo';
import { journeysApi } from '@school-safety/core/journeys';
import { addContact, newPlace, northOf } from '@school-safety/server/testing/safety';
import {
  button,
  expect,
  expectAccessible,
  field,
  openTab,
  screenshot,
  sheet,
  shown,
  test,
  toast,
} from '../support';
import { geolocationAt, moveTo, pin, tapMap } from '../support/location';

test('acceptance 12: a journey 15 minutes overdue with no confirmation escalates to SOS', async ({
  world,
  openApp,
}) => {
  const [owner, start] = [await world.signIn({ name: 'Priya Das' }), newPlace()];
  const { person: contact } = await addContact(world, owner);
  const page = await openApp(owner, { geolocation: geolocationAt(start) });
  const watcher = await openApp(contact, { theme: 'light' });

  await openTab(page, 'Journey');
  await expect(pin(page, 'You', start)).toBeVisible();
  await tapMap(page, 200, 30);
  await tapMap(page, 150, 50);
  await expect(pin(page, 'Waypoint')).toBeVisible();
  await field(page, 'Expected arrival').fill('07:32');
  await page.getByRole('checkbox', { name: 'Meera' }).click();
  await screenshot(page, 'journey-plan');
  await expectAccessible(page);
  await button(page, 'Start journey').click();
  await toast(watcher, 'Priya Das shared a journey').click();
  await expect(pin(watcher, 'Priya Das', start)).toBeVisible();

  // She keeps moving, so that lateness is the only concern.
  for (const [time, metres] of [
    ['07:38', 300],
    ['07:46', 600],
  ] as const) {
    await world.setTime(time);
    await moveTo(page, northOf(start, metres));
    await expect(pin(watcher, 'Priya Das', northOf(start, metres))).toBeVisible();
    await expect(shown(watcher, /^Updated \d+ s ago/)).toBeVisible();
    await expect
      .poll(async () => (await owner.call(journeysApi.list)).journeys[0].location.at)
      .toBe(world.now.toISOString());
  }
  await expect(shown(page, 'On the way')).toBeVisible();
  await screenshot(page, 'journey-under-way');
  await screenshot(watcher, 'journey-watched');

  await world.setTime('07:47');
  await expect(shown(sheet(page), 'You are more than 15 minutes late.')).toBeVisible();
  await screenshot(page, 'journey-check');
  await expectAccessible(page);

  await world.setTime('07:49');
  await expect(button(page, /^Journey SOS · Your alert/)).toBeVisible();
  await button(watcher, 'Open the SOS').click();
  await expect(shown(watcher, 'Journey SOS · Priya Das')).toBeVisible();
  const texts = (await world.texts(contact.phone)).map(({ text }) => text);
  expect(texts.filter(text => /^SOS: Priya Das.*maps/.test(text))).toHaveLength(1);

  // The pings carry on, now for the SOS.
  await moveTo(page, northOf(start, 800));
  await expect(pin(watcher, 'Priya Das', northOf(start, 800))).toBeVisible();
});

test('a traveller who confirms and then arrives raises nothing, and sharing ends', async ({
  world,
  openApp,
}) => {
  const [owner, start] = [await world.signIn({ name: 'Priya Das' }), newPlace()];
  const { person: contact, contactId } = await addContact(world, owner);
  await owner.call(journeysApi.start, {
    body: {
      routePolyline: encodeRoute([start, northOf(start, 2000)]),
      expectedArrival: after(world.now, 60 * MINUTE).toISOString(),
      sharedWith: [contactId],
    },
  });
  await contact.takeNotices();
  const page = await openApp(owner, { geolocation: geolocationAt(start) });
  const watcher = await openApp(contact);
  await button(watcher, /^Priya Das's journey/).click();
  await expect(pin(watcher, 'Priya Das', start)).toBeVisible();

  await world.advance(10 * MINUTE);
  await button(sheet(page), "I'm OK").click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await world.advance(5 * MINUTE);
  await openTab(page, 'Journey');
  await button(page, 'I have arrived').click();
  await button(sheet(page), 'End journey').click();
  await expect(shown(watcher, 'The location is no longer shared.')).toBeVisible();
  await expect(pin(watcher, 'Priya Das')).toHaveCount(0);
  expect(await world.db.selectFrom('alerts').selectAll().execute()).toEqual([]);
});

test('a journey cannot start without the location permission', async ({ world, openApp }) => {
  const page = await openApp(await world.signIn());
  await openTab(page, 'Journey');
  await expect(shown(page, 'A journey cannot start without your location.')).toBeVisible();
  await tapMap(page, 100, 100);
  await expect(button(page, 'Start journey')).toBeDisabled();
  await screenshot(page, 'journey-no-permission');
});

test("one person's unsafe spot shows on another's map and warns of their route", async ({
  world,
  openApp,
}) => {
  const geolocation = geolocationAt(newPlace());
  const reporter = await openApp(await world.signIn({ name: 'Priya Das' }), { geolocation });
  await openTab(reporter, 'Map');
  await expect(pin(reporter, 'You')).toBeVisible();
  await tapMap(reporter, 164, 60);
  await button(reporter, 'Report the pinned spot').click();
  await reporter.getByRole('radio', { name: 'Poor lighting' }).click();
  await field(reporter, 'Note (optional)').fill('The underpass lamps are out');
  await screenshot(reporter, 'report-form');
  await button(reporter, 'Send report').click();
  await expect(pin(reporter, 'Poor lighting')).toBeVisible();

  const page = await openApp(await world.signIn(), { geolocation, theme: 'light' });
  await openTab(page, 'Map');
  await expect(shown(page, 'The underpass lamps are out')).toBeVisible();
  await expect(shown(page, 'Priya')).toHaveCount(0);
  await screenshot(page, 'unsafe-spots');
  await expectAccessible(page);
  await openTab(page, 'Journey');
  await expect(pin(page, 'You')).toBeVisible();
  await tapMap(page, 170, 25);
  await expect(shown(page, '1 unsafe spot reported near this route')).toBeVisible();
  await screenshot(page, 'journey-risk');
});

test('a destination can be pasted, with no tap on the map', async ({ world, openApp }) => {
  const here = newPlace();
  const page = await openApp(await world.signIn(), { geolocation: geolocationAt(here) });
  await openTab(page, 'Journey');
  await button(page, 'Pin by coordinates').click();
  await field(page, 'Coordinates or map link').fill('The station');
  await button(page, 'Drop the pin').click();
  await expect(shown(page, 'No coordinates found')).toBeVisible();
  await field(page, 'Coordinates or map link').fill(mapLinkOf({ ...here, lat: here.lat + 0.05 }));
  await button(page, 'Drop the pin').click();
  await expect(pin(page, 'Destination')).toBeVisible();
  await expect(button(page, 'Start journey')).toBeEnabled();
});
