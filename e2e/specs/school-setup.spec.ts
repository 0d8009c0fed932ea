import { schoolsApi } from '@school-safety/core/schools';
import { readerOf } from '@school-safety/server/platform/context';
import { createSchoolCode } from '@school-safety/server/schools/service';
import {
  button,
  expect,
  expectAccessible,
  field,
  introduce,
  passPermissions,
  screenshot,
  sheet,
  shown,
  signInThroughScreens,
  test,
} from '../support';

test('a new admin creates a school with its hours, a class, a batch and a gate', async ({
  world,
  openApp,
}) => {
  const page = await openApp();
  await signInThroughScreens(page, world, '9876500001');
  await introduce(page, 'Asha Rao', 'New school');

  await field(page, 'Setup code').fill('WRONG');
  await field(page, 'School name').fill('Lotus Valley School');
  await field(page, 'City').fill('Nashik');
  await field(page, 'Ends at').fill('07:00');
  await button(page, 'Create school').click();
  await expect(shown(page, 'The end must come after the start.')).toBeVisible();
  await screenshot(page, 'create-school');
  await expectAccessible(page);
  await field(page, 'Ends at').fill('13:30');
  await button(page, 'Create school').click();
  await expect(shown(page, 'That code is wrong, used or expired.')).toBeVisible();
  await field(page, 'Setup code').fill(await createSchoolCode(readerOf(world.app.ctx)));
  await button(page, 'Create school').click();

  await button(page, /^Classes/).click();
  await button(page, 'Add a class').click();
  await field(page, 'Class name').fill('6-B');
  await page.getByRole('checkbox', { name: 'Asha Rao' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, '0 students · Asha Rao')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^Exit batches/).click();
  await button(page, 'Add a batch').click();
  await field(page, 'Batch name').fill('Juniors');
  await page.getByRole('checkbox', { name: '6-B' }).click();
  await screenshot(page, 'batch-sheet');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, '1:30 pm · 6-B')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^Gates/).click();
  await button(page, /Not used yet/).click();
  await button(page, 'Remove').click();
  await button(sheet(page), 'Remove').click();
  await expect(shown(page, 'A school needs at least one gate.')).toBeVisible();
  await button(page, 'Cancel').click();
  await field(page, 'Gate name').fill('North gate');
  await button(page, 'Save').click();
  await expect(button(page, /^North gate/)).toBeVisible();
  await button(page, 'Back').click();
  await screenshot(page, 'school-setup');

  await button(page, /^Details and hours/).click();
  await page.getByRole('checkbox', { name: '2nd' }).click();
  await page.getByRole('switch', { name: /^SMS for entry/ }).click();
  await screenshot(page, 'school-details');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Details and hours/)).toBeVisible();

  const admin = await world.signIn({ phone: '9876500001' });
  expect(await admin.call(schoolsApi.get)).toMatchObject({
    name: 'Lotus Valley School',
    endTime: '13:30',
    saturdaysOff: [2],
    routineSms: false,
    gates: [{ name: 'North gate' }],
    classes: [{ name: '6-B', teacherIds: [admin.id] }],
    batches: [{ name: 'Juniors', releaseTime: '13:30' }],
  });
});

test('a guard joins by invite and is dismissed, and a spare invite is revoked', async ({
  world,
  openApp,
}) => {
  const { admin } = await world.createSchool();
  const spare = await admin.call(schoolsApi.inviteStaff, { body: { role: 'teacher' } });
  const office = await openApp(admin, { theme: 'light' });
  await button(office, 'School setup').click();
  await button(office, /^Staff/).click();
  await button(office, 'Invite someone').click();
  await office.getByRole('radio', { name: 'Security' }).click();
  await button(office, 'Make a code').click();
  const code = await office.getByTestId('invite-code').innerText();
  await screenshot(office, 'invite');
  await button(office, 'Close').click();

  const guard = await openApp();
  await signInThroughScreens(guard, world, '9876500002');
  await introduce(guard, 'Ramesh Yadav', 'School staff');
  await field(guard, 'Invite code').fill(code.toLowerCase());
  await button(guard, 'Join').click();
  await passPermissions(guard);
  await expect(shown(guard, /· Sample School/)).toBeVisible();

  await expect(button(office, /^Ramesh Yadav/)).toBeVisible();
  await screenshot(office, 'staff');
  await expectAccessible(office);
  for (const row of [/^Ramesh Yadav/, new RegExp(`^${spare.code}`)]) {
    await button(office, row).click();
    await button(office, 'Remove').click();
    await button(sheet(office), 'Remove').click();
    await expect(office.getByRole('dialog')).toHaveCount(0);
    await expect(button(office, row)).toHaveCount(0);
  }
  await guard.reload();
  await expect(shown(guard, 'Ramesh Yadav')).toBeVisible();
  await expect
    .poll(() => guard.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Sample School|6-B/);
  expect(await admin.call(schoolsApi.listStaff)).toMatchObject({
    members: [{ role: 'admin' }],
    invites: [],
  });
});

test('without the server the school stays readable after a restart, and a failed save keeps its text', async ({
  world,
  openApp,
}) => {
  const { admin } = await world.createSchool();
  const page = await openApp(admin);
  await button(page, 'School setup').click();
  await expect(shown(page, '2 gates')).toBeVisible();

  // The app's own files still load, as they would from a phone.
  await page.route('**/*', route =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );
  await page.reload();
  await button(page, 'School setup').click();
  await expect(shown(page, 'No connection')).toBeVisible();
  await expect(shown(page, 'May be out of date.')).toBeVisible();
  await screenshot(page, 'offline');

  await button(page, /^Gates/).click();
  await button(page, 'Add a gate').click();
  await field(page, 'Gate name').fill('Bus gate');
  await button(page, 'Save').click();
  await expect(shown(page, 'The server cannot be reached.')).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Save').click();
  await expect(button(page, /^Bus gate/)).toBeVisible();
  await expect(shown(page, 'No connection')).toHaveCount(0);
});
