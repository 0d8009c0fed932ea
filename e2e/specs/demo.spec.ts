import { fileURLToPath } from 'node:url';
import { test } from '@playwright/test';
import { startDemo } from '@school-safety/tools/demo/demo';
import { button, expect, openTab, screenshot, shown } from '../support';

test('the demo is in mid-day even on a Sunday night, and a link signs each role in', async ({
  context,
}) => {
  test.slow();
  const demo = await startDemo({
    port: 0,
    realNow: new Date('2027-01-17T23:00:00+05:30'),
    previewDir: fileURLToPath(new URL('../../dist/preview', import.meta.url)),
    smsSender: { send: async () => {} },
  });
  try {
    expect(demo.accounts).toHaveLength(7);
    for (const { role, link } of demo.accounts) {
      const page = await context.newPage();
      await page.goto(link);
      await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
      if (role === 'parent') {
        await expect(shown(page, 'Aanya Demo').first()).toBeVisible();
      }
      if (role === 'admin') {
        await openTab(page, 'Dashboard');
        await expect(shown(page, /Sat, 16 Jan, 11:4\d/)).toBeVisible();
        await expect(button(page, 'Picked up: 4')).toBeVisible();
        await expect(button(page, 'Open alerts: 0')).toBeVisible();
      }
      await screenshot(page, `demo-${role}`);
      await page.close();
    }
  } finally {
    await demo.close();
  }
});
