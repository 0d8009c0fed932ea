import { freePort } from '@school-safety/server/testing/free-port';
import { FROM_SOURCE, watchProcess } from '@school-safety/server/testing/watched-process';
import {
  button,
  expect,
  field,
  introduce,
  openFromMore,
  openTab,
  passPermissions,
  sheet,
  shown,
  swipe,
  test,
  toast,
} from '../support';
import { takeThreePhotos } from '../support/faces';
import { fakeCamera } from '../support/fake-camera';
import { openOwnCode, typeDigits } from '../support/pickup';

// SCHOOL_SAFETY names an installed command to try in place of the sources.
const COMMAND = process.env.SCHOOL_SAFETY ? [process.env.SCHOOL_SAFETY] : FROM_SOURCE;
const [ADMIN, GUARD, PARENT] = ['9876500001', '9876500002', '9876500003'];

let server;
async function serve(settings) {
  server = watchProcess([...COMMAND, 'serve'], { PATH: process.env.PATH, ...settings });
  return server.printed(/running at (\S+)/);
}
async function kill() {
  server.child.kill('SIGKILL');
  await server.ended;
}
test.afterEach(kill);

async function signIn(page, phone, name, role) {
  await field(page, 'Mobile number').fill(phone);
  await button(page, 'Send code').click();
  await field(page, 'Sign-in code').fill(
    await server.printed(new RegExp(`SMS to \\+91${phone}: (\\d{6})`)),
  );
  await introduce(page, name, role);
}

/** Resolves to an invite code for a guard. */
async function setUpSchool(page) {
  await field(page, 'Setup code').fill(await server.printed(/first school: (\S+)/));
  await field(page, 'School name').fill('Lotus Valley School');
  await field(page, 'City').fill('Nashik');
  await button(page, 'Create school').click();
  await button(page, /^Classes/).click();
  await button(page, 'Add a class').click();
  await field(page, 'Class name').fill('6-B');
  await button(page, 'Save').click();
  await expect(button(page, /^6-B/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Staff/).click();
  await button(page, 'Invite someone').click();
  await page.getByRole('radio', { name: 'Security' }).click();
  await button(page, 'Make a code').click();
  const invite = await page.getByTestId('invite-code').innerText();
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await passPermissions(page);
  return invite;
}

async function addEnrolledStudent(page) {
  const camera = await fakeCamera(page);
  await openTab(page, 'Students');
  await button(page, 'Add student').first().click();
  await field(page, 'Name').fill('Aarav Sharma');
  await button(page, 'Save').click();
  await button(page, 'Add guardian').click();
  await field(page, 'Name').fill('Neha Sharma');
  await field(page, 'Relation to the child').fill('Mother');
  await field(page, 'Mobile number').fill(PARENT);
  await camera.showFace(1, 0);
  await button(page, 'Camera').click();
  await button(page, 'Take photo').click();
  await button(page, 'Save').click();
  await button(page, 'Record consent').click();
  await page.getByRole('radio', { name: 'Signed form' }).click();
  await button(page, 'Save consent').click();
  await takeThreePhotos(page, camera, 0);
  await button(page, 'Save face').click();
  await expect(page.getByTestId('face-consent')).toContainText('Enrolled');
  await button(page, 'Back').click();
}

// On the real clock, so it must hold at any hour of any day, as it must for a newcomer.
test('with only the screens and the terminal, a new school runs a day that outlasts a crash', async ({
  openApp,
}, { outputDir }) => {
  test.slow();
  const settings = { PORT: String(await freePort()), DATA_DIR: `${outputDir}/data` };
  const baseURL = await serve(settings);
  const openPhone = () => openApp(undefined, { baseURL });

  const admin = await openPhone();
  await signIn(admin, ADMIN, 'Asha Rao', 'New school');
  const invite = await setUpSchool(admin);
  await addEnrolledStudent(admin);
  const parent = await openPhone();
  await signIn(parent, PARENT, 'Neha Sharma', 'Parent');
  await passPermissions(parent);
  const guard = await openPhone();
  const camera = await fakeCamera(guard);
  await signIn(guard, GUARD, 'Ramesh Yadav', 'School staff');
  await field(guard, 'Invite code').fill(invite);
  await button(guard, 'Join').click();
  await passPermissions(guard);

  await kill();
  await serve(settings);
  await Promise.all([admin, parent, guard].map(page => page.reload()));

  await openTab(guard, 'Scanner');
  await guard.getByRole('radio', { name: 'Arrivals' }).click();
  await camera.showFace(0, 3);
  await Promise.all([
    expect(guard.getByTestId('scan-result')).toHaveText(/Entered.*Aarav Sharma/),
    expect(toast(parent, /Entered.*Aarav Sharma/)).toBeVisible(),
  ]);

  await openFromMore(admin, 'Disbursal board');
  await button(admin, /^Not in a batch/).click();
  await button(admin, /^Release (batch|early)$/).click();
  const confirm = button(sheet(admin), 'Release early');
  const queued = admin.getByTestId('board-child').filter({ hasText: 'In queue' });
  await expect(confirm.or(queued)).toBeVisible();
  if (await confirm.isVisible()) {
    await confirm.click();
  }
  await expect(queued).toBeVisible();

  const digits = await openOwnCode(parent);
  await openTab(guard, 'Verify');
  await typeDigits(guard, digits);
  await expect(
    sheet(guard).getByRole('img', { name: 'Photo of Neha Sharma' }).first(),
  ).toBeVisible();
  await swipe(guard);
  await expect(shown(parent, 'Aarav Sharma has been collected')).toBeVisible();
});
