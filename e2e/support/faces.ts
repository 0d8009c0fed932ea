import { expect, type Page } from '@playwright/test';
import { enrolTestFace } from '@school-safety/server/testing/faces';
import type { Person } from '@school-safety/server/testing/person';
import type { TestSchool } from '@school-safety/server/testing/school';
import { testPhoto, testSample } from '@school-safety/tools/face/test-people';
import { button, openTab, shown } from './actions';
import { fakeCamera, type FakeCamera } from './fake-camera';
import type { OpenApp, PhoneOptions } from './fixtures';

type Details = Parameters<TestSchool['addFamily']>[0];

/** A family whose child is enrolled with the real face of a test person. */
export async function addEnrolledFamily(school: TestSchool, person: number, details?: Details) {
  const family = await school.addFamily(details);
  const portrait = (await testPhoto(person, 0)).toString('base64');
  await enrolTestFace(school, family.studentId, await testSample(person, 0), { portrait });
  await family.parent.takeNotices();
  return family;
}

export async function openScanner(openApp: OpenApp, guard: Person, options?: PhoneOptions) {
  const page = await openApp(guard, options);
  const camera = await fakeCamera(page);
  await openTab(page, 'Scanner');
  await button(page, 'Gate 1').click();
  await expect(shown(page, 'Point the camera at a face')).toBeVisible();
  return { page, camera };
}

export async function takeThreePhotos(page: Page, camera: FakeCamera, person: number) {
  for (const variant of [0, 1, 2]) {
    await expect(shown(page, `Photo ${variant + 1} of 3`)).toBeVisible();
    await camera.showFace(person, variant);
    await button(page, 'Take photo').click();
  }
  await expect(button(page, 'Save face')).toBeVisible();
}
