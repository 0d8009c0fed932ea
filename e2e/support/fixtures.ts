import { fileURLToPath } from 'node:url';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { Person } from '@school-safety/server/testing/person';
import { createWorld, type World } from '@school-safety/server/testing/world';
import { signedInStorage } from '@school-safety/tools/demo/browser-session';

const previewDir = fileURLToPath(new URL('../../dist/preview', import.meta.url));

export interface PhoneOptions extends BrowserContextOptions {
  theme?: 'dark' | 'light';
  /** Runs before the app loads. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** Opens the app on a phone of its own: signed in as the person, or else freshly installed. */
export type OpenApp = (person?: Person, options?: PhoneOptions) => Promise<Page>;

export const test = base.extend<{ world: World; openApp: OpenApp }>({
  world: async ({}, use) => {
    const world = await createWorld({ previewDir });
    await use(world);
    await world.close();
  },

  openApp: async ({ world, browser }, use) => {
    const origin = await world.listen();
    const phones: BrowserContext[] = [];
    const faults: string[] = [];

    await use(async (person, { theme = 'dark', prepare, permissions, ...options } = {}) => {
      const localStorage = person ? await signedInStorage(world, person, theme) : [];
      const context = await browser.newContext({
        baseURL: origin,
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        permissions: permissions ?? [
          'notifications',
          ...(options.geolocation ? ['geolocation'] : []),
        ],
        ...options,
      });
      phones.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => faults.push(error.stack ?? error.message));
      // React reports here what the app's crash screen has caught.
      page.on('console', message => {
        if (message.type() === 'error' && /^\w*Error\b/.test(message.text())) {
          faults.push(message.text());
        }
      });
      await prepare?.(page);
      await page.goto('/');
      return page;
    });

    await Promise.all(phones.map(context => context.close()));
    expect(faults, 'errors in the app').toEqual([]);
  },
});
