import { fileURLToPath } from 'node:url';
import { test, type Page } from '@playwright/test';
import { startDemo } from '@school-safety/tools/demo/demo';
import { button, expect, expectAccessible, openTab, screenshot, shown } from '../support';

const ROLES = ['admin', 'security', 'teacher', 'parent', 'student', 'volunteer', 'public'];

// Roles share most shortcuts, and the accessibility check is slow.
const checked = new Set<string>();

let demo: Awaited<ReturnType<typeof startDemo>>;
test.beforeAll(async () => {
  demo = await startDemo({
    port: 0,
    // A Sunday night: the demo is in the middle of a school day all the same.
    realNow: new Date('2027-01-17T23:00:00+05:30'),
    previewDir: fileURLToPath(new URL('../../dist/preview', import.meta.url)),
    smsSender: { send: async () => {} },
  });
});
test.afterAll(() => demo.close());

async function signIn(page: Page, role: string): Promise<void> {
  await page.goto(demo.accounts.find(account => account.role === role)?.link ?? '');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

test('the demo opens in the middle of a school day', async ({ page }) => {
  await signIn(page, 'parent');
  await expect(shown(page, 'Aanya Demo').first()).toBeVisible();
  await signIn(page, 'admin');
  await openTab(page, 'Dashboard');
  await expect(shown(page, /Sat, 16 Jan, 11:4\d/)).toBeVisible();
  await expect(button(page, 'Picked up: 4')).toBeVisible();
  await expect(button(page, 'Open alerts: 0')).toBeVisible();
});

for (const role of ROLES) {
  for (const theme of ['dark', 'light']) {
    test(`every tab and shortcut of the ${role} role loads and is accessible, ${theme}`, async ({
      page,
    }) => {
      const faults: string[] = [];
      page.on('pageerror', error => faults.push(error.message));
      page.on('response', response => {
        if (response.status() >= 400) {
          faults.push(`${response.status()} ${response.url()}`);
        }
      });
      const inspect = (name: string, layout = name) =>
        test.step(name, async () => {
          await expect(page.getByRole('heading').first()).toBeVisible();
          await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
          await expect(button(page, 'Try again')).toHaveCount(0);
          if (!checked.has(`${layout} ${theme}`)) {
            await screenshot(page, `tour-${role}-${name}-${theme}`);
            await expectAccessible(page);
            checked.add(`${layout} ${theme}`);
          }
        });

      await signIn(page, role);
      if (theme === 'light') {
        await button(page, 'Profile and settings').click();
        await page.getByRole('switch', { name: 'Light theme' }).click();
        await button(page, 'Back').click();
      }
      for (const tab of await page.getByRole('tab').allInnerTexts()) {
        await openTab(page, tab);
        await inspect(tab, `${role} ${tab}`);
      }

      const more = page.getByRole('heading', { name: 'More', exact: true });
      const openMore = async () => {
        await openTab(page, 'Home');
        await page.getByRole('tab', { name: 'More' }).or(button(page, 'More')).click();
        await expect(more).toBeVisible();
      };
      await openMore();
      const rows = page.getByRole('main').getByRole('button').filter({ hasText: /\w/ });
      const shortcuts = await rows.allInnerTexts();
      expect(shortcuts).toContain('Settings');
      for (const shortcut of shortcuts) {
        await button(page, shortcut).click();
        await expect(more).toBeHidden();
        // A shortcut to one of the role's own tabs has no way back but the tab bar.
        if (await page.getByRole('tablist').isVisible()) {
          await openMore();
        } else {
          await inspect(shortcut);
          await button(page, 'Back').click();
        }
      }
      expect(faults).toEqual([]);
    });
  }
}
