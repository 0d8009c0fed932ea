import type { Locator, Page } from '@playwright/test';
import { coordinatesOf, type Point } from '@school-safety/core/geo';

export const geolocationAt = ({ lat, lng }: Point) => ({
  latitude: lat,
  longitude: lng,
  accuracy: 10,
});

export const moveTo = (page: Page, place: Point): Promise<void> =>
  page.context().setGeolocation(geolocationAt(place));

/** A pin on the map in front, by its label and, if given, its place. */
export const pin = (page: Page, label: string, place?: Point): Locator =>
  page.getByRole('img', { name: `${label}: ${place ? coordinatesOf(place) : ''}` });

export const tapMap = (page: Page, x: number, y: number): Promise<void> =>
  page.getByTestId('map').filter({ visible: true }).click({ position: { x, y } });

/** Collects the links that the app hands to other apps, in place of following them. */
export async function catchLinks(page: Page): Promise<string[]> {
  const links: string[] = [];
  await page.exposeFunction('noteLink', (link: string) => links.push(decodeURIComponent(link)));
  await page.evaluate('void (window.open = link => void noteLink(link))');
  return links;
}
