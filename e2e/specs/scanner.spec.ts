import type { Page } from '@playwright/test';
import { SECOND, after } from '@school-safety/core/common';
import { gateApi } from '@school-safety/core/matching';
import type { World } from '@school-safety/server/testing/world';
import {
  button,
  expect,
  expectAccessible,
  field,
  openFromMore,
  openTab,
  screenshot,
  sheet,
  shown,
  test,
} from '../support';
import { addEnrolledFamily, openScanner } from '../support/faces';

const result = (page: Page) => page.getByTestId('scan-result');
const tile = (page: Page, name: string) =>
  sheet(page).getByRole('checkbox', { name: new RegExp(`^${name}`) });

const storedScans = (world: World) =>
  world.db
    .selectFrom('attendanceEvents')
    .innerJoin('students', 'students.id', 'attendanceEvents.studentId')
    .select(['name', 'type', 'source', 'at'])
    .orderBy('attendanceEvents.position')
    .execute();

async function setUp(world: World) {
  const school = await world.createSchool();
  const guard = await school.addStaff('security');
  const aarav = await addEnrolledFamily(school, 0, { name: 'Aarav Sharma', admissionNo: '1041' });
  const bina = await addEnrolledFamily(school, 1, { name: 'Bina Das', admissionNo: '1042' });
  const chitra = await school.addFamily({ name: 'Chitralekha Venkataraman Iyer' });
  return { school, guard, aarav, bina, chitra };
}

test('acceptance 3: a face scanned before the start tells the parent "Entered" and shows in the log', async ({
  world,
  openApp,
}) => {
  const { school, guard, aarav } = await setUp(world);
  const parent = await openApp(aarav.parent);
  const { page, camera } = await openScanner(openApp, guard);
  await screenshot(page, 'scanner');

  await camera.showFace(0, 3);
  await Promise.all([
    expect(result(page)).toHaveText(/Entered.*Aarav Sharma.*6-B · \d+% match/),
    expect(parent.getByTestId('toast')).toHaveText(/Entered.*Aarav Sharma/),
  ]);
  await screenshot(page, 'entered');
  await expectAccessible(page);

  // The next child needs no tap.
  await camera.showFace(1, 3);
  await expect(result(page)).toContainText('Bina Das');
  expect(await storedScans(world)).toMatchObject([
    { name: 'Aarav Sharma', type: 'entry', source: 'face' },
    { name: 'Bina Das', type: 'entry', source: 'face' },
  ]);

  const office = await openApp(school.admin);
  await openFromMore(office, 'Attendance log');
  await expect(button(office, /Aarav Sharma.*7:30 am/)).toBeVisible();
});

test('acceptance 4: the same student scanned again within a minute makes no new event', async ({
  world,
  openApp,
}) => {
  const { guard, aarav } = await setUp(world);
  const { page, camera } = await openScanner(openApp, guard, { theme: 'light' });
  await camera.showFace(0, 3);
  await expect(result(page)).toContainText('Entered');

  await camera.showNothing();
  await world.advance(50 * SECOND);
  await camera.showFace(0, 4);
  await expect(result(page)).toContainText('Already entered, 7:30 am');
  await screenshot(page, 'repeat');
  expect(await aarav.parent.notices()).toHaveLength(1);
});

test('acceptance 6: a capture below the threshold opens the manual pick, and is saved as manual', async ({
  world,
  openApp,
}) => {
  const { guard } = await setUp(world);
  const { page, camera } = await openScanner(openApp, guard);
  await camera.showFace(2);
  await expect(sheet(page)).toContainText('No sure match. Who is it?');
  await expect(sheet(page).getByRole('checkbox')).toHaveCount(2);
  await expect(tile(page, 'Bina Das').getByRole('img').first()).toBeVisible();
  await screenshot(page, 'shortlist');
  await expectAccessible(page);
  expect(await storedScans(world)).toEqual([]);

  await field(page, 'Name, class or admission no.').fill('iyer 6b');
  await tile(page, 'Chitralekha').click();
  await button(page, 'Log entry').click();
  await expect(result(page)).toHaveText(/Entered.*Chitralekha.*Picked by hand/);
  await screenshot(page, 'manual');
  expect(await storedScans(world)).toMatchObject([
    { name: 'Chitralekha Venkataraman Iyer', type: 'entry', source: 'manual' },
  ]);
});

test('acceptance 11: three students taken offline sync with their original times and no duplicates', async ({
  world,
  openApp,
}) => {
  const { guard, aarav, bina, chitra } = await setUp(world);
  async function prepare(phone: Page) {
    // The phone's own clock is years off.
    await phone.clock.setFixedTime('2020-03-01T12:00:00Z');
    // A poll already held would still be answered offline, with the time of a clock that stands.
    await phone.route('**/inbox?*', () => {});
  }
  const { page, camera } = await openScanner(openApp, guard, { prepare });
  const start = world.now;
  const { students } = await guard.call(gateApi.roster, { query: {} });
  await page.waitForFunction(
    urls => urls.every(url => Object.keys(localStorage).some(key => key.endsWith(url))),
    students.flatMap(student => student.photoUrl ?? []),
  );
  await page.context().setOffline(true);
  await expect(shown(page, 'Faces cannot be matched offline')).toBeVisible();
  await screenshot(page, 'offline');

  await camera.showFace(0, 3);
  await tile(page, 'Aarav Sharma').click();
  await button(page, 'Log entry').click();
  await expect(tile(page, 'Aarav Sharma')).toContainText('Entry saved');
  await camera.showNothing();
  await page.clock.setFixedTime('2020-03-01T12:05:00Z');
  await sheet(page).getByRole('radio', { name: '6-B' }).click();
  await tile(page, 'Bina Das').click();
  await tile(page, 'Chitralekha').click();
  await expect(tile(page, 'Bina Das').getByRole('img').first()).toBeVisible();
  await screenshot(page, 'grid');
  await button(page, 'Log 2 entries').click();
  await expect(tile(page, 'Bina Das')).toContainText('Entry saved');
  await page.clock.setFixedTime('2010-01-01T00:00:00Z');
  await button(page, 'Close').click();
  await button(page, 'Pick by hand').click();
  await expect(sheet(page)).toContainText("This phone's clock is wrong.");
  await button(page, 'Close').click();
  await button(page, /^Waiting to be sent: 3/).click();
  await screenshot(page, 'queue');
  await expectAccessible(page);

  // The server takes the batch, but its answer is lost and the app is restarted.
  await world.setTime('08:30');
  let sent = 0;
  let losesAnswers = true;
  await page.route('**/attendance/events', async route => {
    const response = await route.fetch();
    await (losesAnswers ? route.abort() : route.fulfill({ response }));
    sent++;
  });
  await page.context().setOffline(false);
  await expect.poll(() => sent).toBeGreaterThan(0);
  await page.reload();
  await expect(button(page, /^Waiting to be sent: 3/)).toBeVisible();
  await screenshot(page, 'guard-home');
  await button(page, /^Waiting to be sent: 3/).click();
  losesAnswers = false;
  // A change of network ends the wait between tries.
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(shown(page, 'Everything has been sent')).toBeVisible();

  const later = after(start, 5 * 60 * SECOND);
  expect(await storedScans(world)).toMatchObject([
    { name: 'Aarav Sharma', type: 'entry', at: start },
    { name: 'Bina Das', type: 'entry', at: later },
    { name: 'Chitralekha Venkataraman Iyer', type: 'entry', at: later },
  ]);
  for (const { parent } of [aarav, bina, chitra]) {
    expect(await parent.notices()).toHaveLength(1);
  }
});

test('a face that the camera sees beside the picture on the screen is not scanned', async ({
  world,
  openApp,
}) => {
  const { guard } = await setUp(world);
  const { page, camera } = await openScanner(openApp, guard);
  await camera.showFace(1, 3);
  await expect(result(page)).toContainText('Bina Das');

  await camera.showPasserBy(0, 3);
  expect(await storedScans(world)).toMatchObject([{ name: 'Bina Das' }]);
  await camera.showFace(0, 3);
  await expect(result(page)).toContainText('Aarav Sharma');
});

test('a scan whose answer is too slow is picked by hand and logged once', async ({
  world,
  openApp,
}) => {
  const { guard, aarav } = await setUp(world);
  const { page, camera } = await openScanner(openApp, guard);
  await page.route('**/gate/scans', route => void route.fetch());
  await camera.showFace(0, 3);
  await expect(sheet(page)).toContainText('No answer. Pick by hand.');
  const synced = page.waitForResponse('**/attendance/events');
  await tile(page, 'Aarav Sharma').click();
  await button(page, 'Log entry').click();
  await synced;

  expect(await storedScans(world)).toMatchObject([{ name: 'Aarav Sharma', source: 'face' }]);
  expect(await aarav.parent.notices()).toHaveLength(1);
});

test('a wrong match is undone with a correction, and the right child picked', async ({
  world,
  openApp,
}) => {
  const { guard, aarav } = await setUp(world);
  const { page, camera } = await openScanner(openApp, guard);
  await camera.showFace(0, 3);
  await expect(result(page)).toContainText('Aarav Sharma');
  await button(page, 'Recent scans').click();
  await screenshot(page, 'recent');
  await button(page, 'Undo for Aarav Sharma').click();
  await screenshot(page, 'undo');
  await button(page, 'Yes, undo').click();
  await expect(sheet(page)).toContainText('Undone. Who was it?');
  await expect(tile(page, 'Bina Das')).toContainText('% match');
  await tile(page, 'Bina Das').click();
  await button(page, 'Log entry').click();
  await expect(result(page)).toHaveText(/Entered.*Bina Das/);

  await expect
    .poll(async () => (await aarav.parent.notices()).map(({ title }) => title))
    .toEqual([expect.stringContaining('Entered'), expect.stringContaining('Correction')]);
});

test('a lingering child is asked about, and one who needs a guardian is stopped', async ({
  world,
  openApp,
}) => {
  const { guard } = await setUp(world);
  const { page, camera } = await openScanner(openApp, guard);
  await camera.showFace(0, 3);
  await expect(result(page)).toContainText('Entered');
  await camera.showNothing();
  await world.setTime('07:45');
  await camera.showFace(0, 4);
  await expect(page.getByRole('alert')).toContainText('Leaving now?');
  await screenshot(page, 'question');
  await expectAccessible(page);
  await button(page, 'Log nothing').click();
  expect(await storedScans(world)).toHaveLength(1);

  await camera.showNothing();
  await world.setTime('14:05');
  await openTab(page, 'Home');
  await openTab(page, 'Scanner');
  await expect(page.getByRole('radio', { name: 'Departures' })).toBeChecked();
  await camera.showFace(0, 3);
  await expect(shown(page, 'Stop this child')).toBeVisible();
  await screenshot(page, 'stop');
  await button(page, 'The child stays in').click();
  await expect(result(page)).toContainText('Undone');
  await expect
    .poll(async () => (await storedScans(world)).map(({ type }) => type))
    .toEqual(['entry', 'exit', 'undo']);
});

test('a guardian withdraws consent in the app, the gate forgets the face, and they consent again', async ({
  world,
  openApp,
}) => {
  const { guard, aarav } = await setUp(world);
  const { page, camera } = await openScanner(openApp, guard);
  const parent = await openApp(aarav.parent, { theme: 'light' });
  await parent.getByTestId('child-card').click();
  await button(parent, 'Withdraw consent').click();
  await button(parent, 'Withdraw and delete').click();
  await expect(shown(parent, 'Consent was withdrawn on 7 Jan 2027')).toBeVisible();
  await screenshot(parent, 'withdrawn');

  await camera.showFace(0, 3);
  await expect(sheet(page).getByRole('checkbox')).toHaveText([/Bina Das/]);

  await button(parent, 'Read and give consent').click();
  await screenshot(parent, 'notice');
  await expectAccessible(parent);
  await button(parent, 'I agree').click();
  await expect(parent.getByTestId('face-consent')).toContainText(/Needs photos.*In the app/);
});
