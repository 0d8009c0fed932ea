import { DAY } from '@school-safety/core/common';
import {
  button,
  expect,
  expectAccessible,
  field,
  openFromMore,
  screenshot,
  shown,
  test,
} from '../support';

test('the privacy notice can be read before signing in', async ({ openApp }) => {
  const page = await openApp();
  await button(page, 'What we collect, and why').click();
  await expect(shown(page, /Pictures from the gate never leave the guard's phone/)).toBeVisible();
  await screenshot(page, 'privacy-notice');
  await expectAccessible(page);
});

test('a user asks for deletion, cancels, asks again, and is erased a week later', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.signIn());
  async function request() {
    await button(page, 'Request data deletion').click();
    await button(page, 'Erase my data').click();
    await expect(shown(page, /^Your account will be erased after/)).toBeVisible();
  }
  await openFromMore(page, 'Settings');
  await request();
  await screenshot(page, 'deletion-pending');
  await button(page, 'Keep my account').click();
  await request();

  await world.advance(7 * DAY);
  await page.reload();
  await expect(field(page, 'Mobile number')).toBeVisible();
});
