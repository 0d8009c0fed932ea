import { accountsApi } from '@school-safety/core/accounts';
import { HOUR } from '@school-safety/core/common';
import { testPhoto } from '@school-safety/server/testing/school';
import {
  button,
  dismissToast,
  expect,
  expectAccessible,
  field,
  introduce,
  openTab,
  passPermissions,
  screenshot,
  sheet,
  shown,
  signInThroughScreens,
  test,
  toast,
} from '../support';

test('acceptance 1: a new phone signs in as Public, and Home shows SOS and no contacts', async ({
  world,
  openApp,
}) => {
  const page = await openApp();
  await expect(button(page, 'Call 112')).toBeVisible();
  await expectAccessible(page);
  await signInThroughScreens(page, world, '098765 43210');
  await expect(field(page, 'Your name')).toBeVisible();
  await button(page, 'SOS').click();
  await button(page, 'Back').click();
  await screenshot(page, 'profile-setup');
  await expectAccessible(page);
  await introduce(page, 'Meera Nair', 'Public');
  await expect(shown(page, 'Two things to allow')).toBeVisible();
  await screenshot(page, 'permissions');
  await passPermissions(page);

  await expect(button(page, 'Send SOS')).toBeVisible();
  await expect(button(page, 'Call 112')).toBeVisible();
  await expect(shown(page, 'No trusted contacts yet')).toBeVisible();
  await screenshot(page, 'home-public');
  await expectAccessible(page);

  await page.reload();
  await expect(shown(page, 'Meera Nair')).toBeVisible();
});

test('a bad number and a wrong code are explained, and a pasted code works', async ({
  world,
  openApp,
}) => {
  const page = await openApp();
  await field(page, 'Mobile number').fill('12345');
  await button(page, 'Send code').click();
  await expect(shown(page, 'Enter a 10-digit mobile number.')).toBeVisible();

  await field(page, 'Mobile number').fill('9876543210');
  await button(page, 'Send code').click();
  await expect(shown(page, '+91 98765 43210')).toBeVisible();
  const code = await world.signInCode('9876543210');
  await field(page, 'Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(shown(page, 'That is not the code we sent.')).toBeVisible();
  await screenshot(page, 'wrong-code');
  await expectAccessible(page);

  await field(page, 'Sign-in code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(field(page, 'Your name')).toBeVisible();
});

test("the app starts in the phone's language", async ({ openApp }) => {
  const page = await openApp(undefined, { locale: 'bn-IN' });
  await expect(button(page, 'কোড পাঠান')).toBeVisible();
  await screenshot(page, 'welcome-bengali');
});

test('a notice arrives as a toast, is acknowledged and stays in the history', async ({
  world,
  openApp,
}) => {
  const school = await world.createSchool();
  const { parent, studentId } = await school.addFamily();
  const page = await openApp(parent, { permissions: [] });
  await expect(shown(page, 'Notifications are off')).toBeVisible();

  // The access token has expired by now, so the poll also has to renew it.
  await world.advance(HOUR);
  await school.addGuardian(studentId, undefined, 'Vikram Sharma', 'father');
  await expect(toast(page, 'Vikram Sharma')).toBeVisible();
  await screenshot(page, 'toast');
  await expect.poll(() => parent.notices()).toEqual([]);

  await dismissToast(page, 'Vikram Sharma');
  await openTab(page, 'Updates');
  await expect(shown(page, 'Vikram Sharma')).toBeVisible();
  await screenshot(page, 'notices');
  await expectAccessible(page);
});

test('Settings changes the name, picture, theme and language', async ({ world, openApp }) => {
  const person = await world.signIn({ name: 'Meera Nair' });
  const page = await openApp(person);
  await button(page, 'Profile and settings').click();

  await button(page, 'Name and roles').click();
  await field(page, 'Your name').fill('Meera Krishnan Nair');
  await button(page, 'Close').click();
  await button(sheet(page), 'Keep editing').click();
  await page.getByRole('checkbox', { name: 'Volunteer' }).click();
  await screenshot(page, 'profile-sheet');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Profile picture').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from gallery').click();
  const buffer = Buffer.from(await testPhoto(), 'base64');
  await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  await expect(field(page, 'Photo of Meera Krishnan Nair')).toBeVisible();
  await screenshot(page, 'settings');

  await page.getByRole('switch', { name: 'Light theme' }).click();
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await expect(page.getByRole('heading', { name: 'सेटिंग' })).toBeVisible();
  await screenshot(page, 'settings-hindi-light');
  await expectAccessible(page);
  await expect
    .poll(() => person.call(accountsApi.getMe))
    .toMatchObject({
      name: 'Meera Krishnan Nair',
      language: 'hi',
      roles: expect.arrayContaining(['volunteer']),
    });
});

test('signing out leaves nothing of the person on the phone', async ({ world, openApp }) => {
  const { admin } = await world.createSchool();
  const page = await openApp(admin);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await button(page, 'School setup').click();
  await expect(shown(page, 'Pune')).toBeVisible();
  expect(await stored()).toContain('Pune');

  await button(page, 'Back').click();
  await button(page, 'Profile and settings').click();
  await button(page, 'Sign out').click();
  await button(sheet(page), 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect.poll(stored).not.toMatch(/Pune|Asha|refreshToken/);
});

test('a session ended elsewhere returns to sign-in', async ({ world, openApp }) => {
  const person = await world.signIn();
  const page = await openApp(person);
  await expect(button(page, 'Send SOS')).toBeVisible();
  await person.call(accountsApi.signOut, { body: { everywhere: true } });
  await expect(button(page, 'Send code')).toBeVisible();
});
