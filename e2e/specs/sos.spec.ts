import { alertsApi } from '@school-safety/core/alerts';
import { MINUTE, SECOND } from '@school-safety/core/common';
import { mapLinkOf } from '@school-safety/core/geo';
import { addContact, newPlace, northOf } from '@school-safety/server/testing/safety';
import {
  button,
  expect,
  expectAccessible,
  field,
  screenshot,
  sheet,
  shown,
  test,
  toast,
} from '../support';
import { catchLinks, geolocationAt, moveTo, pin } from '../support/location';

const alertsIn = world => world.db.selectFrom('alerts').selectAll().execute();

async function sayImSafe(page) {
  await button(page, "I'm safe").click();
  await button(sheet(page), 'Close the alert').click();
  await expect(shown(page, 'The location is no longer shared.')).toBeVisible();
}

test('acceptance 9: an SOS reaches both contacts, and their map follows it', async ({
  world,
  openApp,
}) => {
  const place = newPlace();
  const contacts = [
    await world.signIn({ name: 'Meera Nair' }),
    await world.signIn({ name: 'Ravi Das' }),
  ];
  const page = await openApp(await world.signIn({ name: 'Priya Das' }), {
    geolocation: geolocationAt(place),
  });
  const meera = await openApp(contacts[0], { theme: 'light' });

  await button(page, /^No trusted contacts yet/).click();
  for (const [index, name] of ['Meera', 'Ravi'].entries()) {
    await button(page, 'Add a contact').click();
    await field(page, 'Name').fill(name);
    await field(page, 'Mobile number').fill(contacts[index].phone.slice(3));
    await button(page, 'Save').click();
    await expect(button(page, new RegExp(name))).toBeVisible();
  }
  await screenshot(page, 'contacts');
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, 'Send SOS').click();
  await expect(page.getByTestId('recipient')).toHaveCount(2);
  for (const contact of contacts) {
    const texts = (await world.texts(contact.phone)).map(({ text }) => text).join();
    expect(texts).toContain('SOS: Priya Das');
    expect((await contact.call(alertsApi.list, { query: {} })).items).toHaveLength(1);
  }
  await expect(toast(meera, 'SOS from Priya Das')).toBeVisible();
  await toast(meera, 'SOS from Priya Das').click();
  await expect(pin(meera, 'Priya Das', place)).toBeVisible();
  await button(meera, 'Acknowledge').click();
  await expect(page.getByTestId('recipient').first()).toContainText(/Meera.*Acknowledged/);
  await screenshot(page, 'sos-active');
  await screenshot(meera, 'sos-contact');
  await expectAccessible(page);
  await expectAccessible(meera);

  await world.advance(10 * SECOND);
  await moveTo(page, northOf(place, 100));
  await expect(pin(meera, 'Priya Das', northOf(place, 100))).toBeVisible();

  // The alert survives a restart, and so do its pings.
  await page.reload();
  await world.advance(10 * SECOND);
  await moveTo(page, northOf(place, 2000));
  await expect(pin(meera, 'Priya Das', northOf(place, 2000))).toBeVisible();
  await screenshot(page, 'home-with-sos');
  await button(page, /^SOS · Your alert/).click();
  await sayImSafe(page);
  await expect(shown(meera, 'The location is no longer shared.')).toBeVisible();
  await expect(pin(meera, 'Priya Das')).toHaveCount(0);
});

test('acceptance 10: an SOS cancelled at 3 s stores no alert', async ({ world, openApp }) => {
  const owner = await world.signIn();
  const { person: contact } = await addContact(world, owner);
  const page = await openApp(owner, { prepare: fresh => fresh.clock.install() });
  await expect(button(page, 'Send SOS')).toBeVisible();
  await page.clock.pauseAt(Date.now() + MINUTE);
  const raised = [];
  page.on('request', request => request.method() === 'POST' && raised.push(request.url()));

  await button(page, 'Send SOS').click();
  await expect(shown(page, 'Sending SOS in 5 s')).toBeVisible();
  await page.clock.runFor(3 * SECOND);
  await expect(shown(page, 'Sending SOS in 2 s')).toBeVisible();
  await screenshot(page, 'sos-countdown');
  await button(page, 'Cancel SOS').click();
  await expect(toast(page, 'Nothing was sent')).toBeVisible();
  await page.clock.runFor(8 * SECOND);
  await page.clock.resume();
  await page.reload();
  await expect(button(page, 'Send SOS')).toBeVisible();

  expect(raised.filter(url => url.endsWith('/alerts'))).toEqual([]);
  expect(await alertsIn(world)).toEqual([]);
  expect(await contact.notices()).toEqual([]);
});

test('with no contacts and no location an SOS says so, and offers 112', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.signIn(), { theme: 'light' });
  await button(page, 'Send SOS').click();
  await expect(shown(page, 'Nobody has been told')).toBeVisible();
  await expect(shown(page, 'Sent without a location')).toBeVisible();
  await expect(button(page, 'Call 112')).toBeVisible();
  await screenshot(page, 'sos-alone');
});

test('without the server an SOS opens a text, outlives a restart and is then stored once', async ({
  world,
  openApp,
}) => {
  const [owner, place] = [await world.signIn(), newPlace()];
  const { person: contact } = await addContact(world, owner);
  const page = await openApp(owner, { geolocation: geolocationAt(place) });
  await expect(shown(page, 'Meera')).toBeVisible();
  const links = await catchLinks(page);

  await page.context().setOffline(true);
  await button(page, 'Send SOS').click();
  await expect(shown(page, 'Not sent yet')).toBeVisible();
  const draft = `sms:${contact.phone}?body=SOS: I need help. I am here: ${mapLinkOf(place)}`;
  await expect.poll(() => links).toEqual([draft]);
  await screenshot(page, 'sos-offline');
  await expectAccessible(page);
  await button(page, /^Text Meera/).click();
  await expect.poll(() => links).toEqual([draft, draft]);

  await page.route('**/alerts', route => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await expect(shown(page, 'Not sent yet')).toBeVisible();
  expect(await alertsIn(world)).toEqual([]);

  // The first try to get through loses its answer.
  await page.unroute('**/alerts');
  await page.route('**/alerts', route => route.fetch().then(() => route.abort()), { times: 1 });
  await expect(shown(page, 'Not sent yet')).toHaveCount(0);
  await expect(button(page, /^SOS · Your alert/)).toBeVisible();
  expect(await alertsIn(world)).toHaveLength(1);
  expect(await contact.notices()).toHaveLength(1);
});

test('an unsent SOS that is called off is never sent', async ({ world, openApp }) => {
  const page = await openApp(await world.signIn());
  await expect(shown(page, 'No trusted contacts yet')).toBeVisible();
  await page.route('**/alerts', route => route.abort());
  await button(page, 'Send SOS').click();
  await button(page, "I'm safe, stop trying").click();
  await button(sheet(page), "I'm safe, stop trying").click();
  await expect(button(page, 'Send SOS')).toBeVisible();
  await page.unrouteAll();
  await page.reload();
  await expect(shown(page, 'No trusted contacts yet')).toBeVisible();
  await expect(shown(page, 'Not sent yet')).toHaveCount(0);
  expect(await alertsIn(world)).toEqual([]);
});

test('field case 19: when pings stop, the map gives the age of the last fix', async ({
  world,
  openApp,
}) => {
  const [owner, place] = [await world.signIn({ name: 'Priya Das' }), newPlace()];
  const { person: contact } = await addContact(world, owner);
  await owner.call(alertsApi.raise, { body: place });
  await contact.takeNotices();
  const page = await openApp(contact);
  await button(page, /^SOS · Priya Das/).click();
  await expect(shown(page, /^Updated \d+ s ago/)).toBeVisible();
  await world.advance(7.25 * MINUTE);
  await expect(shown(page, 'Last known location, 7 min ago.')).toBeVisible();
  await expect(pin(page, 'Priya Das', place)).toBeVisible();
});

test("a teacher's panic reaches a guard, who acknowledges and resolves it", async ({
  world,
  openApp,
}) => {
  const [school, place] = [await world.createSchool(), newPlace()];
  const teacher = await openApp(await school.addStaff('teacher', 'Tara Sen'), {
    geolocation: geolocationAt(place),
  });
  const guard = await openApp(await school.addStaff('security', 'Gopal Singh'));
  await button(teacher, 'Panic alert').click();
  await field(teacher, 'What is happening? (optional)').fill('Smoke in the lab');
  await screenshot(teacher, 'panic');
  await button(teacher, 'Send panic alert').click();

  await toast(guard, 'Panic alert from Tara Sen').click();
  await expect(shown(guard, 'Smoke in the lab')).toBeVisible();
  await expect(pin(guard, 'Tara Sen', place)).toBeVisible();
  await button(guard, 'Acknowledge').click();
  await expect(teacher.getByTestId('recipient').last()).toContainText(/Gopal Singh.*Acknowledged/);
  await button(guard, 'Resolve').click();
  await button(sheet(guard), 'Close the alert').click();
  await expect(shown(teacher, 'The location is no longer shared.')).toBeVisible();
  await screenshot(guard, 'panic-resolved');
});
