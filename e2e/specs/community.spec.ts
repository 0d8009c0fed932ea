import { alertsApi } from '@school-safety/core/alerts';
import { mapLinkOf } from '@school-safety/core/geo';
import { guardiansApi } from '@school-safety/core/guardians';
import { messagesApi } from '@school-safety/core/messages';
import { volunteersApi } from '@school-safety/core/volunteers';
import { newPlace, northOf } from '@school-safety/server/testing/safety';
import {
  button,
  expect,
  expectAccessible,
  field,
  openFromMore,
  openTab,
  screenshot,
  sheet,
  shown,
  test,
  toast,
} from '../support';
import { fakeCamera } from '../support/fake-camera';
import { catchLinks, geolocationAt, pin } from '../support/location';

test('a school verifies a volunteer, who sees the place of an SOS only after accepting', async ({
  world,
  openApp,
}) => {
  const [school, place] = [await world.createSchool(), newPlace()];
  const person = await world.signIn({ name: 'Vikram Rao', role: 'volunteer' });
  const page = await openApp(person, { geolocation: geolocationAt(northOf(place, 750)) });
  const admin = await openApp(school.admin, { theme: 'light' });

  await openTab(page, 'Volunteer');
  await button(page, 'Ask a school').click();
  await field(page, 'School or city').fill('pune');
  await button(page, /^Sample School/).click();
  await expect(shown(page, 'The school has your request')).toBeVisible();
  await screenshot(page, 'volunteer-waiting');
  await toast(admin, 'New volunteer').click();
  await expect(button(admin, 'Verify')).toBeVisible();
  await screenshot(admin, 'volunteers');
  await button(admin, 'Verify').click();
  await button(sheet(admin), 'Verify').click();

  await expect(toast(page, 'You are a verified volunteer')).toBeVisible();
  await page.getByRole('switch', { name: /^On duty/ }).click();
  await expect.poll(async () => (await person.call(volunteersApi.getOwn)).lastSeen).not.toBeNull();
  await (await world.signIn({ name: 'Priya Das' })).call(alertsApi.raise, { body: place });
  await expect(shown(page, 'SOS · About 800 m away')).toBeVisible();
  await expect(shown(page, 'Priya')).toHaveCount(0);
  await screenshot(page, 'volunteer-request');
  await expectAccessible(page);
  await button(page, 'Accept').click();
  await expect(pin(page, 'Priya Das', place)).toBeVisible();
  const links = await catchLinks(page);
  await button(page, 'Open in maps').click();
  await expect.poll(() => links).toEqual([mapLinkOf(place)]);

  await button(admin, 'Revoke').click();
  await button(sheet(admin), 'Revoke').click();
  await expect(pin(page, 'Priya Das')).toHaveCount(0);
});

test('a guard logs a visitor and is warned of a custody block; the admin checks them out', async ({
  world,
  openApp,
}) => {
  const school = await world.createSchool();
  await school.admin.call(guardiansApi.block, {
    params: { studentId: (await school.addStudent()).id },
    body: { name: 'Imran', phone: '9876543210', reason: 'Court order' },
  });
  const guard = await openApp(await school.addStaff('security'));
  const camera = await fakeCamera(guard);
  await camera.showFace(0, 0);
  await button(guard, 'Visitors').click();
  await button(guard, 'New visitor').click();
  await field(guard, 'Name').fill('Imran Khan');
  await field(guard, 'Mobile number').fill('098765 43210');
  await field(guard, 'Purpose').fill('Fees');
  await field(guard, 'Whom they are meeting').fill('Asha Admin');
  await button(guard, 'Camera').click();
  await button(guard, 'Take photo').click();
  await expect(guard.getByRole('dialog')).toHaveCount(1);
  await screenshot(guard, 'visitor-form');
  await button(guard, 'Issue pass').click();
  await expect(shown(guard, 'Check with the office first')).toBeVisible();
  await screenshot(guard, 'visitor-blocked');
  await button(guard, 'Issue the pass anyway').click();
  await expect(sheet(guard).getByLabel('Photo of Imran Khan')).toBeVisible();
  await screenshot(guard, 'visitor-pass');
  await expectAccessible(guard);

  const admin = await openApp(school.admin, { theme: 'light' });
  await openFromMore(admin, 'Visitors');
  await expect(button(admin, /Imran Khan/)).toBeVisible();
  await screenshot(admin, 'visitors');
  await button(admin, /Imran Khan/).click();
  await button(admin, 'Check out').click();
  await expect(shown(admin, 'No visitors inside')).toBeVisible();
});

test('a parent and a teacher exchange messages, and a retry sends nothing twice', async ({
  world,
  openApp,
}) => {
  const school = await world.createSchool();
  const teacher = await openApp(await school.addStaff('teacher', 'Tara Sen'), { theme: 'light' });
  const parent = await openApp((await school.addFamily()).parent);

  await openTab(parent, 'Messages');
  await button(parent, 'New message').click();
  await button(parent, /^Class teachers/).click();
  await field(parent, 'Write a message').fill('Aarav will be late <b>today</b>');
  await parent.route(
    request => /messages\/[\w-]{36}$/.test(request.href),
    route =>
      route.request().method() === 'POST'
        ? route.fetch().then(() => route.abort())
        : route.continue(),
  );
  await button(parent, 'Send').click();
  await expect(shown(parent, 'The server cannot be reached')).toBeVisible();
  await parent.unrouteAll();
  await button(parent, 'Send').click();
  await expect(field(parent, 'Write a message')).toHaveValue('');

  await expect(button(teacher, 'Messages, 1 unread')).toBeVisible();
  await openTab(teacher, 'Messages');
  await expect(button(teacher, /^Neha Sharma/)).toBeVisible();
  await screenshot(teacher, 'threads');
  await button(teacher, /^Neha Sharma/).click();
  await expect(teacher.getByTestId('message')).toHaveText([/^Aarav will be late <b>today<\/b>/]);
  await field(teacher, 'Write a message').fill('Thank you for telling me.');
  await button(teacher, 'Send').click();
  await expect(parent.getByTestId('message')).toHaveCount(2);
  await screenshot(parent, 'thread');
  await expectAccessible(parent);
  await button(teacher, 'Back').click();
  await openTab(teacher, 'Home');
  await expect(button(teacher, 'Messages')).toBeVisible();
  await screenshot(teacher, 'home-teacher');
});

test('a long thread opens at its end, and earlier messages load on request', async ({
  world,
  openApp,
}) => {
  const school = await world.createSchool();
  const { parent, studentId } = await school.addFamily();
  const body = { studentId, parentId: parent.id, desk: 'admin' } as const;
  const params = { threadId: (await parent.call(messagesApi.openThread, { body })).id };
  const send = (text: string) =>
    school.admin.call(messagesApi.send, { params, body: { clientId: text, text } });
  for (let number = 1; number <= 55; number++) {
    await send(`Note-${number}.`);
  }
  await parent.takeNotices();
  const page = await openApp(parent);
  await openTab(page, 'Messages');
  await button(page, /^School office.*55 unread/).click();
  await expect(shown(page, 'Note-55.')).toBeInViewport();
  await send('Note-56.');
  await expect(shown(page, 'Note-56.')).toBeInViewport();

  async function scrollUpTo(target) {
    await page.mouse.move(180, 300);
    await expect(async () => {
      await page.mouse.wheel(0, -3000);
      await expect(target).toBeInViewport({ timeout: 1000 });
    }).toPass();
  }
  await scrollUpTo(button(page, 'Show earlier messages'));
  await button(page, 'Show earlier messages').click();
  await scrollUpTo(shown(page, 'Note-1.'));
});
