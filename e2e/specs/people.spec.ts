import { guardiansApi } from '@school-safety/core/guardians';
import { testPhoto } from '@school-safety/server/testing/school';
import { testPhoto as facePhoto } from '@school-safety/tools/face/test-people';
import {
  button,
  dismissToast,
  expect,
  expectAccessible,
  field,
  openTab,
  screenshot,
  sheet,
  shown,
  test,
  toast,
} from '../support';
import { fakeCamera } from '../support/fake-camera';

async function fillPerson(page, name, relation, phone) {
  await field(page, 'Name').fill(name);
  await field(page, 'Relation to the child').fill(relation);
  await field(page, 'Mobile number').fill(phone);
}

async function openStudent(page) {
  await openTab(page, 'Students');
  await button(page, /Aarav Sharma/).click();
}

test('the office adds a student and a guardian with a photo, then edits and withdraws', async ({
  world,
  openApp,
}) => {
  const school = await world.createSchool();
  let camera;
  const page = await openApp(school.admin, {
    prepare: async phone => (camera = await fakeCamera(phone)),
  });
  await openTab(page, 'Students');
  await expect(shown(page, 'No students yet')).toBeVisible();
  await screenshot(page, 'students-empty');
  await button(page, 'Add student').click();
  await field(page, 'Name').fill('Aarav Sharma');
  await field(page, 'Admission number').fill('0101');
  await button(page, 'Save').click();

  await button(page, 'Add guardian').click();
  await fillPerson(page, 'Neha Sharma', 'mother', '90000 0001');
  await camera.showFace(0, 0);
  await button(page, 'Camera').click();
  await button(page, 'Take photo').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a 10-digit mobile number.')).toBeVisible();
  await screenshot(page, 'guardian-form');
  await expectAccessible(page);
  await field(page, 'Mobile number').fill('090000 00012');
  await button(page, 'Save').click();
  await expect(button(page, /Neha Sharma.*\+91 90000 00012.*Primary/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo of Neha Sharma' }).first()).toBeAttached();
  await screenshot(page, 'student-profile');
  await expectAccessible(page);

  await button(page, 'Edit student').click();
  await page.getByRole('radio', { name: 'By bus' }).click();
  await screenshot(page, 'student-edit');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(shown(page, 'By bus')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Aarav Sharma.*6-B · 0101/)).toBeVisible();
  await screenshot(page, 'students');

  await button(page, /Aarav Sharma/).click();
  await button(page, 'Withdraw from the school').click();
  await button(page, 'Withdraw').click();
  await expect(shown(page, /^Withdrawn from/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'No students yet')).toBeVisible();
});

test('a parent adds a driver for one day, the office blocks him, and he cannot be added again', async ({
  world,
  openApp,
}) => {
  const school = await world.createSchool();
  const { parent } = await school.addFamily();
  const phone = await openApp(parent, { theme: 'light' });
  await button(phone, /Aarav Sharma/)
    .first()
    .click();
  await button(phone, /^Who may collect/).click();
  await button(phone, 'Add a person').click();
  await fillPerson(phone, 'Ravi Kumar', 'driver', '9000000055');
  const choosing = phone.waitForEvent('filechooser');
  await button(phone, 'Gallery').click();
  await (
    await choosing
  ).setFiles({ name: 'ravi.jpg', mimeType: 'image/jpeg', buffer: await facePhoto(1, 0) });
  await expect(sheet(phone).locator('img')).toBeAttached();
  await phone.getByRole('switch', { name: /Only on certain dates/ }).click();
  await button(phone, 'Save').click();
  await expect(button(phone, /Ravi Kumar.*Until/)).toBeVisible();
  await dismissToast(phone, 'Ravi Kumar can now collect');
  await screenshot(phone, 'pickup-list');
  await expectAccessible(phone);

  const office = await openApp(school.admin);
  await openStudent(office);
  await button(office, 'Block a person').click();
  await office.getByRole('radio', { name: 'Ravi Kumar' }).click();
  await field(office, 'Reason').fill('Court order');
  await screenshot(office, 'block-form');
  await button(office, 'Block').click();
  await expect(shown(office, /^Not yet received by Gate 1, Gate 2/)).toBeVisible();
  await screenshot(office, 'blocked');

  await expect(toast(phone, 'Ravi Kumar can no longer collect Aarav Sharma')).toBeVisible();
  await button(phone, 'Add a person').click();
  await fillPerson(phone, 'R Kumar', 'uncle', '+91 90000 00055');
  await button(phone, 'Save').click();
  await expect(shown(phone, /^This person cannot be added/)).toBeVisible();
});

test("the office approves a guardian's own photo", async ({ world, openApp }) => {
  const school = await world.createSchool();
  const { parent, guardianshipId, studentId } = await school.addFamily();
  const { people } = await parent.call(guardiansApi.proposePhoto, {
    params: { guardianshipId },
    body: { photo: await testPhoto('teal') },
  });
  const office = await openApp(school.admin);
  await openStudent(office);
  await button(office, /Neha Sharma.*Photo awaits approval/).click();
  await screenshot(office, 'photo-review');
  await button(office, 'Approve photo').click();
  await expect(toast(office, 'Saved')).toBeVisible();
  const approved = await parent.call(guardiansApi.list, { params: { studentId } });
  expect(approved.people[0].photoUrl).toBe(people[0].proposedPhotoUrl);
});
