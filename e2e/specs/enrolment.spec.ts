import { guardiansApi } from '@school-safety/core/guardians';
import { CONSENT_NOTICE_VERSION, facesApi } from '@school-safety/core/matching';
import { faceAlike } from '@school-safety/core/matching/testing';
import { studentsApi } from '@school-safety/core/students';
import { readerOf } from '@school-safety/server/platform/context';
import { createSchoolCode } from '@school-safety/server/schools/service';
import { enrolTestFace, photosOf, recordTestConsent } from '@school-safety/server/testing/faces';
import { testSample } from '@school-safety/tools/face/test-people';
import {
  button,
  expect,
  expectAccessible,
  field,
  introduce,
  openFromMore,
  openTab,
  screenshot,
  sheet,
  shown,
  signInThroughScreens,
  test,
} from '../support';
import { addEnrolledFamily, takeThreePhotos } from '../support/faces';
import { fakeCamera } from '../support/fake-camera';

test('acceptance 2: an admin creates a school, class and student with consent, and three photos enrol them', async ({
  world,
  openApp,
}) => {
  const page = await openApp();
  const camera = await fakeCamera(page);
  await signInThroughScreens(page, world, '9876500001');
  await introduce(page, 'Asha Rao', 'New school');
  await field(page, 'Setup code').fill(await createSchoolCode(readerOf(world.app.ctx)));
  await field(page, 'School name').fill('Lotus Valley School');
  await field(page, 'City').fill('Nashik');
  await button(page, 'Create school').click();
  await button(page, /^Classes/).click();
  await button(page, 'Add a class').click();
  await field(page, 'Class name').fill('6-B');
  await button(page, 'Save').click();
  await expect(button(page, /^6-B/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Continue').click();

  await openTab(page, 'Students');
  await button(page, 'Add student').first().click();
  await field(page, 'Name').fill('Aarav Sharma');
  await button(page, 'Save').click();
  await button(page, 'Add guardian').click();
  await field(page, 'Name').fill('Neha Sharma');
  await field(page, 'Relation to the child').fill('Mother');
  await field(page, 'Mobile number').fill('9876500002');
  await button(page, 'Save').click();

  await button(page, 'Record consent').click();
  await expect(page.getByRole('radio', { name: 'Neha Sharma' })).toBeChecked();
  await expect(button(page, 'Take photo')).toBeHidden();
  await page.getByRole('radio', { name: 'Signed form' }).click();
  await screenshot(page, 'consent-step');
  await expectAccessible(page);
  await button(page, 'Save consent').click();
  await takeThreePhotos(page, camera, 0);
  await screenshot(page, 'review');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save face').click();

  const card = page.getByTestId('face-consent');
  await expect(card).toContainText('Enrolled');
  await expect(card).toContainText(/Consent from Neha Sharma on 7 Jan 2027 · Signed form/);
  await card.scrollIntoViewIfNeeded();
  await screenshot(page, 'face-section');
  const admin = await world.signIn({ phone: '9876500001' });
  expect((await admin.call(studentsApi.list, { query: {} })).items).toMatchObject([
    { name: 'Aarav Sharma', faceStatus: 'enrolled' },
  ]);
});

test('a class is enrolled on one screen, which catches a change of child and a face already enrolled', async ({
  world,
  openApp,
}) => {
  const school = await world.createSchool();
  for (const name of ['Aarav Sharma', 'Bina Das', 'Chitra Iyer']) {
    await recordTestConsent(school, (await school.addFamily({ name })).studentId);
  }
  const page = await openApp(school.admin, { theme: 'light' });
  const camera = await fakeCamera(page);
  await openFromMore(page, 'Enrol faces');
  await button(page, 'Start with Aarav Sharma').click();

  await camera.showFace(0);
  await button(page, 'Take photo').click();
  await expect(shown(page, 'Photo 2 of 3')).toBeVisible();
  await camera.showFace(1);
  await button(page, 'Take photo').click();
  await expect(shown(page, 'That did not look like the same person.')).toBeVisible();
  await screenshot(page, 'photos');
  await expectAccessible(page);
  await button(page, 'Start again').click();
  await takeThreePhotos(page, camera, 0);
  await button(page, 'Save face').click();

  await expect(shown(page, 'Aarav Sharma is enrolled')).toBeVisible();
  await takeThreePhotos(page, camera, 0);
  await expect(shown(page, 'Is this Bina Das?')).toBeVisible();
  await button(page, 'Save face').click();
  await expect(sheet(page)).toContainText('It matches Aarav Sharma of 6-B.');
  await screenshot(page, 'clash');
  await button(page, 'They are different children').click();

  await expect(page.getByRole('heading', { name: 'Chitra Iyer' })).toBeVisible();
  await button(page, 'Skip').click();
  await expect(shown(page, '2 of 3 enrolled')).toBeVisible();
  await screenshot(page, 'class');
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Face matching').click();
  await expect(button(page, /Aarav Sharma 6-B · Looks like Bina Das/)).toBeAttached();
});

test('the admin sees why the threshold rose, and who needs new photos', async ({
  world,
  openApp,
}) => {
  const school = await world.createSchool();
  const { studentId: lookalikeId } = await addEnrolledFamily(school, 0);
  const { vector, modelId } = await testSample(0, 0);
  const bina = await school.addFamily({ name: 'Bina Das' });
  await enrolTestFace(
    school,
    bina.studentId,
    { modelId, vector: faceAlike(vector, 0.835) },
    { lookalikeId },
  );
  const chitra = await school.addFamily({ name: 'Chitra Iyer' });
  await enrolTestFace(school, chitra.studentId, { modelId: 'earlier-model', vector });
  const page = await openApp(school.admin);
  await world.app.runSweeps();

  await shown(page, 'Face matching is stricter').click();
  await expect(shown(page, /At 0.80, 66.67% passed for someone else/)).toBeVisible();
  await expect(shown(page, /^0\.84$/)).toBeVisible();
  await screenshot(page, 'health');
  await expectAccessible(page);
  await button(page, /Chitra Iyer/).click();
  await expect(shown(page, 'Photo 1 of 3')).toBeVisible();
});

test('a guardian enrols their own face, and deletes it', async ({ world, openApp }) => {
  const { parent } = await (await world.createSchool()).addFamily();
  const page = await openApp(parent);
  const camera = await fakeCamera(page);
  await openFromMore(page, 'My face for pickup');
  await expect(button(page, 'Agree and take photos')).toBeVisible();
  await screenshot(page, 'own-face');
  await expectAccessible(page);
  await button(page, 'Agree and take photos').click();
  await takeThreePhotos(page, camera, 3);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save face').click();
  await expect(shown(page, 'The guard can now find you by your face.')).toBeVisible();

  await button(page, 'Delete my face data').click();
  await button(page, 'Withdraw and delete').click();
  await expect(button(page, 'Agree and take photos')).toBeVisible();
  expect(await parent.call(facesApi.getOwn)).toEqual({ template: null });
});

test('someone who is on no list any more can still delete their face', async ({
  world,
  openApp,
}) => {
  const school = await world.createSchool();
  const { parent, studentId } = await school.addFamily();
  const { person, guardianshipId } = await school.addCollector(parent, studentId);
  const body = { ...photosOf(await testSample(3, 0)), noticeVersion: CONSENT_NOTICE_VERSION };
  await person.call(facesApi.enrolOwn, { body });
  await parent.call(guardiansApi.remove, { params: { guardianshipId } });
  await person.takeNotices();

  const page = await openApp(person);
  await openFromMore(page, 'Settings');
  await button(page, 'My face for pickup').click();
  await button(page, 'Delete my face data').click();
  await button(page, 'Withdraw and delete').click();
  await expect(button(page, 'Delete my face data')).toBeHidden();
  expect(await person.call(facesApi.getOwn)).toEqual({ template: null });
});
