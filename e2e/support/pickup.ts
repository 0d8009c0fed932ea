import { expect, type Page } from '@playwright/test';
import type { Person } from '@school-safety/server/testing/person';
import { button, field, openFromMore, openTab } from './actions';
import { fakeCamera } from './fake-camera';
import type { OpenApp, PhoneOptions } from './fixtures';

/** A guard's phone, standing at the first gate with the QR camera on. */
export async function openDesk(openApp: OpenApp, guard: Person, options?: PhoneOptions) {
  const page = await openApp(guard, options);
  const camera = await fakeCamera(page);
  await openTab(page, 'Verify');
  await button(page, 'Gate 1').click();
  return { page, camera };
}

export const chooseWay = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

export async function typeDigits(page: Page, digits: string) {
  await chooseWay(page, 'Digits');
  await field(page, 'Pickup code').fill(digits);
}

export async function readDigits(page: Page): Promise<string> {
  const digits = page.getByTestId('pickup-digits');
  await expect(digits).toHaveText(/^\d{3} \d{3}$/);
  return digits.innerText();
}

export async function openOwnCode(page: Page): Promise<string> {
  await openFromMore(page, 'Pickup code');
  return readDigits(page);
}
