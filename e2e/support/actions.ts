import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Locator, type Page } from '@playwright/test';
import type { World } from '@school-safety/server/testing/world';

type Scope = Page | Locator;

/** A string must be the whole label. A passing toast, which may name the same child, is not one. */
export const button = (scope: Scope, name: string | RegExp): Locator =>
  scope
    .getByRole('button', { name, exact: true })
    .and(scope.locator(':not([data-testid=toast] *)'));

export const field = (scope: Scope, label: string): Locator =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

/** Text on the screen in front: those behind it stay in the page, hidden. */
export const shown = (scope: Scope, text: string | RegExp): Locator =>
  scope.getByText(text).filter({ visible: true });

export const sheet = (page: Page): Locator => page.getByRole('dialog').last();

export const toast = (page: Page, text: string | RegExp): Locator =>
  page.getByTestId('toast').filter({ hasText: text });

export const dismissToast = (page: Page, text: string): Promise<void> =>
  toast(page, text).getByRole('button', { name: 'Dismiss' }).click();

export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name, exact: true }).click();

/** From any tab, opens a row of More. */
export async function openFromMore(page: Page, name: string): Promise<void> {
  await openTab(page, 'Home');
  await page.getByRole('tab', { name: 'More' }).or(button(page, 'More')).click();
  await button(page, name).click();
}

export async function signInThroughScreens(page: Page, world: World, phone: string): Promise<void> {
  await field(page, 'Mobile number').fill(phone);
  await button(page, 'Send code').click();
  await expect(field(page, 'Sign-in code')).toBeVisible();
  await field(page, 'Sign-in code').fill(await world.signInCode(phone));
}

/** What follows a first sign-in: the name and the role. */
export async function introduce(page: Page, name: string, role: string): Promise<void> {
  await field(page, 'Your name').fill(name);
  await page.getByRole('radio', { name: new RegExp(`^${role}`) }).click();
  await button(page, 'Continue').click();
}

export async function passPermissions(page: Page): Promise<void> {
  await expect(shown(page, 'Two things to allow')).toBeVisible();
  await button(page, 'Continue').click();
}

/** Drags the knob of a swipe to confirm, by default all the way. */
export async function swipe(page: Page, share = 1): Promise<void> {
  const knob = page.getByTestId('swipe-knob').filter({ visible: true });
  await knob.hover();
  const track = await knob.locator('..').boundingBox();
  if (!track) {
    throw new Error('No swipe track is on the screen');
  }
  await page.mouse.down();
  await page.mouse.move(track.x + track.width * share - 2, track.y + track.height / 2, {
    steps: 5,
  });
  await page.mouse.up();
}

/** Saves a picture among the test's results, or in SCREENSHOT_DIR. */
export async function screenshot(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOT_DIR ?? test.info().outputDir;
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: `${folder}/${name}.png` });
}

async function accessibilityFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
    // On a phone, scrolling needs no keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

/** Looks again after a fault, since a passing toast may lie over part of a control. */
export const expectAccessible = (page: Page): Promise<void> =>
  expect.poll(() => accessibilityFaults(page), { intervals: [2000] }).toEqual([]);
