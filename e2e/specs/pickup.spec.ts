import { expect, type Page } from '@playwright/test';
import { MINUTE } from '@school-safety/core/common';
import { guardiansApi } from '@school-safety/core/guardians';
import { CONSENT_NOTICE_VERSION, facesApi } from '@school-safety/core/matching';
import { qrTextOf } from '@school-safety/core/pickup';
import { photosOf } from '@school-safety/server/testing/faces';
import { openAfternoon } from '@school-safety/server/testing/pickup';
import { testPhoto, testSample } from '@school-safety/tools/face/test-people';
import {
  button,
  expectAccessible,
  field,
  openFromMore,
  openTab,
  screenshot,
  sheet,
  shown,
  swipe,
  test,
  toast,
} from '../support';
import { chooseWay, openDesk, openOwnCode, readDigits, typeDigits } from '../support/pickup';

type Afternoon = Awaited<ReturnType<typeof openAfternoon>>;

const portraitOf = (page: Page, name: string) =>
  sheet(page)
    .getByRole('img', { name: `Photo of ${name}` })
    .first();

async function givePortrait({ school, guardianshipId, parent }: Afternoon) {
  const photo = (await testPhoto(0, 0)).toString('base64');
  await school.admin.call(guardiansApi.updateGuardian, {
    params: { guardianshipId },
    body: { name: 'Neha Sharma', relation: 'mother', phone: parent.phone, photo },
  });
  await parent.takeNotices();
}

async function addBlockedFather({ school, studentId, codeOf }: Afternoon) {
  const { person } = await school.addGuardian(studentId, undefined, 'Raj Sharma', 'father');
  const code = await codeOf(person);
  await school.admin.call(guardiansApi.block, {
    params: { studentId },
    body: { name: 'Raj Sharma', phone: person.phone, reason: 'Court order' },
  });
  return code;
}

test('acceptance 7: after release, a valid code shows the photo, and Approve hands over', async ({
  world,
  openApp,
}) => {
  const day = await openAfternoon(world);
  await givePortrait(day);
  const teacher = await openApp(await day.school.addStaff('teacher'));
  await openTab(teacher, 'Board');
  await button(teacher, /^First batch/).click();
  await button(teacher, 'Release batch').click();
  await expect(teacher.getByTestId('board-child')).toContainText('In queue');

  expect(await day.heard()).toEqual(['pickup_released']);
  const parent = await openApp(day.parent);
  await button(parent, /Aarav Sharma is ready for pickup/).click();
  const digits = await readDigits(parent);
  await expect(shown(parent, 'Works once, until 4:00 pm')).toBeVisible();
  await expectAccessible(parent);
  await screenshot(parent, 'code');

  const { page: guard } = await openDesk(openApp, day.guard);
  await typeDigits(guard, digits.startsWith('000') ? '111111' : '000000');
  await expect(shown(guard, 'No code of this school matches')).toBeVisible();
  await screenshot(guard, 'digits');
  await field(guard, 'Pickup code').fill(digits);
  await expect(portraitOf(guard, 'Neha Sharma')).toBeVisible();
  await expect(shown(sheet(guard), 'mother')).toBeVisible();
  await expectAccessible(guard);
  await screenshot(guard, 'check');
  await swipe(guard, 0.5);
  expect(await day.onBoard()).toMatchObject({ state: 'verified' });
  await swipe(guard);

  await expect(shown(guard, 'Handed to Neha Sharma, 2:00 pm')).toBeVisible();
  expect(await day.onBoard()).toMatchObject({ state: 'handed_over' });
  await expect(toast(parent, 'left with Neha Sharma (mother) at 14:00, Gate 1')).toBeVisible();
  await expect(shown(parent, 'Aarav Sharma has been collected')).toBeVisible();
  await expect(teacher.getByTestId('board-child')).toContainText('Handed over');
});

test("acceptance 8: a removed guardian's code is rejected, and the admin and primary parent are alerted", async ({
  world,
  openApp,
}) => {
  const day = await openAfternoon(world);
  const { admin: office } = day.school;
  const uncle = await day.school.addGuardian(day.studentId, undefined, 'Vikram Sharma', 'uncle');
  await day.release();
  const digits = await openOwnCode(await openApp(uncle.person));
  await office.call(guardiansApi.remove, { params: { guardianshipId: uncle.guardianshipId } });
  await day.parent.takeNotices();
  const [admin, parent] = [await openApp(office), await openApp(day.parent)];

  const { page: guard } = await openDesk(openApp, day.guard);
  await typeDigits(guard, digits);
  await expect(shown(guard, 'Do not hand over')).toBeVisible();
  await expect(toast(admin, 'Pickup refused')).toBeVisible();
  await expect(toast(parent, 'Pickup refused')).toBeVisible();
  expect(await day.onBoard()).toMatchObject({ state: 'rejected' });
  await screenshot(guard, 'refused');

  await button(guard, 'Done').click();
  await openTab(guard, 'Board');
  await button(guard, 'Return to queue: Aarav Sharma').click();
  await expect(guard.getByTestId('batch')).toContainText('In queue 1');
});

test("the camera reads the QR from a parent's screen, which shows it with no network", async ({
  world,
  openApp,
}) => {
  const day = await openAfternoon(world);
  await day.release();
  const parent = await openApp(day.parent, { theme: 'light' });
  const first = await openOwnCode(parent);
  await button(parent, 'Get a new code').click();
  await expect(parent.getByTestId('pickup-digits')).not.toHaveText(first);
  const digits = await readDigits(parent);
  await expect
    .poll(() =>
      parent.evaluate(code => JSON.stringify(localStorage).includes(code), digits.replace(' ', '')),
    )
    .toBe(true);
  await parent.route(/\/(me|inbox|students)\b/, route => route.abort());
  await parent.reload();
  expect(await openOwnCode(parent)).toBe(digits);
  // Or else the strip comes and goes, and moves the QR while its picture is taken.
  await parent.context().setOffline(true);
  await expect(shown(parent, 'No connection')).toBeVisible();
  await screenshot(parent, 'code-light');

  const { page: guard, camera } = await openDesk(openApp, day.guard);
  await camera.showQr('upi://pay?pa=canteen');
  await expect(shown(guard, 'That QR is not a pickup code.')).toBeVisible();
  await camera.showPhotos(
    await parent.getByRole('img', { name: 'QR of the pickup code' }).screenshot({ type: 'jpeg' }),
  );
  await expect(portraitOf(guard, 'Neha Sharma')).toBeVisible();
  await swipe(guard);
  await expect(shown(guard, 'Handed to Neha Sharma')).toBeVisible();
  await screenshot(guard, 'handed');

  await button(guard, 'Undo: Aarav Sharma').click();
  await field(guard, 'Reason').fill('The child was still in class');
  await button(guard, 'Undo and correct').click();
  await expect(toast(guard, 'Aarav Sharma is back in the queue')).toBeVisible();
  expect(await day.history()).toMatchObject([{ method: 'qr', undone: true }, { kind: 'undone' }]);
});

test("field case 12: a guardian's face finds her, and the guard still decides", async ({
  world,
  openApp,
}) => {
  const day = await openAfternoon(world);
  await givePortrait(day);
  await day.parent.call(facesApi.enrolOwn, {
    body: { ...photosOf(await testSample(0, 0)), noticeVersion: CONSENT_NOTICE_VERSION },
  });
  await day.release();
  const { page: guard, camera } = await openDesk(openApp, day.guard, { theme: 'light' });
  await chooseWay(guard, 'Face');
  await camera.showFace(1, 0);
  await expect(shown(guard, 'This face matches no enrolled guardian')).toBeVisible({
    timeout: 30_000,
  });
  await camera.showFace(0, 0);
  await expect(shown(guard, /Face match \d+%/)).toBeVisible({ timeout: 30_000 });
  await screenshot(guard, 'face');
  expect(await day.history()).toEqual([]);

  await button(guard, 'Reject').click();
  await field(guard, 'Note (optional)').fill('A photo on a phone');
  await screenshot(guard, 'reject');
  await button(guard, 'Reject and alert').click();
  await expect(shown(guard, 'Do not hand over')).toBeVisible();
  expect(await day.history()).toMatchObject([
    { kind: 'refused', method: 'face', note: 'A photo on a phone' },
  ]);
});

test('one scan shows the siblings, and only those ticked go', async ({ world, openApp }) => {
  const day = await openAfternoon(world);
  const { school, parent } = day;
  await school.addFamily({ name: 'Diya Sharma', parent });
  await school.addFamily({ name: 'Isha Sharma', parent });
  await school.addFamily({ name: 'Om Sharma', parent, classId: await school.addClass('9-A') });
  await day.release();
  const { page: guard, camera } = await openDesk(openApp, day.guard);
  await camera.showQr(qrTextOf((await day.codeOf()).token));
  await expect(shown(guard, '9-A · Not released yet')).toBeVisible();
  await expect(button(guard, 'Approve')).toBeDisabled();
  await guard.getByRole('checkbox', { name: /Aarav/ }).click();
  await guard.getByRole('checkbox', { name: /Isha/ }).click();
  await screenshot(guard, 'siblings');
  await swipe(guard);
  await expect(shown(guard, 'Aarav Sharma, Isha Sharma')).toBeVisible();
  const states = async () => (await day.board()).children.map(child => child.state);
  expect(await states()).toEqual(['handed_over', 'released', 'handed_over']);
  await screenshot(guard, 'siblings-handed');

  await button(guard, /^Undo: /).click();
  await button(sheet(guard), 'Isha Sharma').click();
  await field(guard, 'Reason').fill('Ticked by mistake');
  await button(guard, 'Undo and correct').click();
  await expect(button(guard, 'Undo: Aarav Sharma')).toBeVisible();
  expect(await states()).toEqual(['handed_over', 'released', 'released']);
});

test('a custody block shows the guard a discreet stop, and alerts the admin', async ({
  world,
  openApp,
}) => {
  const day = await openAfternoon(world);
  const { token } = await addBlockedFather(day);
  await day.release();
  const admin = await openApp(day.school.admin);
  const { page: guard, camera } = await openDesk(openApp, day.guard);
  await camera.showQr(qrTextOf(token));
  await expect(shown(guard, 'Please wait for the office')).toBeVisible();
  await expect(sheet(guard)).not.toContainText(/block|custody|court/i);
  await expect(button(guard, 'Approve')).toHaveCount(0);
  await expect(toast(admin, 'Custody block: go to Gate 1')).toBeVisible();
  await screenshot(guard, 'stop');
});

test('offline, the guard hands over from the kept list, and the server checks it again', async ({
  world,
  openApp,
}) => {
  const day = await openAfternoon(world);
  const { school } = day;
  await givePortrait(day);
  await addBlockedFather(day);
  const om = await school.addFamily({ name: 'Om Das', classId: await school.addClass('9-A') });
  await day.release();
  await world.advance(MINUTE);
  const { page: guard } = await openDesk(openApp, day.guard);
  const gatesBehind = async () =>
    (await school.admin.call(guardiansApi.list, { params: { studentId: day.studentId } }))
      .gatesBehind;
  await expect.poll(gatesBehind).toEqual(['Gate 2']);
  await expect
    .poll(() =>
      guard.evaluate(
        () => Object.keys(localStorage).filter(key => key.includes('/photos/')).length,
      ),
    )
    .toBe(3);
  await guard.context().setOffline(true);

  const pick = async (child: RegExp, person: RegExp) => {
    await button(guard, child).click();
    await button(sheet(guard), person).click();
  };
  await expect(shown(guard, 'Codes cannot be checked')).toBeVisible();
  await expect(shown(guard, 'List from 2:01 pm')).toBeVisible();
  await screenshot(guard, 'offline-list');
  await pick(/Aarav Sharma/, /Raj Sharma/);
  await expect(shown(guard, 'call the office now')).toBeVisible();
  await button(guard, 'Done').click();

  await pick(/Aarav Sharma/, /Neha Sharma/);
  await expect(portraitOf(guard, 'Neha Sharma')).toBeVisible();
  await expect(button(guard, 'Approve')).toBeDisabled();
  await screenshot(guard, 'offline-check');
  await chooseWay(guard, 'Govt. ID');
  await swipe(guard);
  await expect(button(guard, /Aarav Sharma.*Handed over/)).toBeVisible();

  await pick(/Om Das/, /Neha Sharma/);
  await chooseWay(guard, 'School card');
  await expect(button(guard, 'Approve')).toBeDisabled();
  await chooseWay(guard, 'Asha Admin');
  await swipe(guard);

  await world.advance(5 * MINUTE);
  await guard.context().setOffline(false);
  await expect.poll(day.history).toMatchObject([
    { kind: 'refused', reason: 'blocked' },
    { kind: 'handed_over', method: 'offline', idDocument: 'government_id' },
  ]);
  expect(await day.history(om.studentId)).toMatchObject([
    { kind: 'incident', reason: 'not_released' },
  ]);

  const admin = await openApp(school.admin);
  await openFromMore(admin, 'Pickup incidents');
  await expect(shown(admin, 'The child was not in the pickup queue.')).toBeVisible();
  await screenshot(admin, 'incidents');
});

test('a link that returns does not take the list from a guard who is using it', async ({
  world,
  openApp,
}) => {
  const day = await openAfternoon(world);
  const { page: guard } = await openDesk(openApp, day.guard);
  await chooseWay(guard, 'List');
  await expect(button(guard, /Aarav Sharma/)).toBeVisible();
  await chooseWay(guard, 'Digits');
  await guard.context().setOffline(true);
  await field(guard, 'Search').fill('aar');

  await guard.context().setOffline(false);
  await expect(guard.getByRole('radio', { name: 'List', exact: true })).toBeChecked();
  await expect(field(guard, 'Search')).toHaveValue('aar');
  await field(guard, 'Search').clear();
  await expect(field(guard, 'Pickup code')).toBeVisible();
});

test('without a code, a guard can only text one, and an admin overrides with a reason', async ({
  world,
  openApp,
}) => {
  const day = await openAfternoon(world);
  const driver = await day.school.addCollector(day.parent, day.studentId, { photo: undefined });
  await day.release();
  async function findDriver(page: Page) {
    await chooseWay(page, 'List');
    await field(page, 'Search').fill('aar 6b');
    await button(page, /Aarav Sharma/).click();
    await screenshot(page, 'people');
    await button(sheet(page), /Ravi Kumar/).click();
    await expect(shown(page, 'No photo on file')).toBeVisible();
  }
  const { page: guard } = await openDesk(openApp, day.guard);
  await findDriver(guard);
  await expect(button(guard, 'Approve')).toHaveCount(0);
  await screenshot(guard, 'no-code');
  await button(guard, 'Send the code by SMS').click();
  await expect
    .poll(async () => (await world.texts(driver.person.phone)).at(-1)?.text)
    .toMatch(/^\d{6} is your code/);

  const admin = await openApp(day.school.admin, { theme: 'light' });
  await openFromMore(admin, 'Verify pickup');
  await button(admin, 'Gate 2').click();
  await findDriver(admin);
  await chooseWay(admin, 'Govt. ID');
  await expect(button(admin, 'Approve')).toBeDisabled();
  await field(admin, 'Why is there no code?').fill('His phone is dead');
  await screenshot(admin, 'override');
  await swipe(admin);
  await expect(shown(admin, 'Handed to Ravi Kumar')).toBeVisible();

  await button(admin, 'Back').click();
  await openTab(admin, 'Students');
  await button(admin, /Aarav Sharma/).click();
  await button(admin, 'Handover history').click();
  await expect(shown(admin, 'His phone is dead')).toBeVisible();
  await screenshot(admin, 'history');
});

test('a collector reaches the code from Home', async ({ world, openApp }) => {
  const day = await openAfternoon(world);
  const { person } = await day.school.addCollector(day.parent, day.studentId);
  const driver = await openApp(person);
  await button(driver, /You can collect Aarav Sharma today/).click();
  expect((await readDigits(driver)).replace(' ', '')).toBe((await day.codeOf(person)).digits);
});

test('the board checks out bus children by list, and lists the uncollected', async ({
  world,
  openApp,
}) => {
  const day = await openAfternoon(world);
  await day.school.addStudent({ name: 'Kabir Singh', goesHome: 'bus' });
  await day.school.addStudent({ name: 'Lakshmi Venkataraman Subramaniam', goesHome: 'alone' });
  await day.school.addStudent({ name: 'Om Das', classId: await day.school.addClass('9-A') });
  await day.release();
  const guard = await openApp(day.guard);
  await openTab(guard, 'Board');
  await button(guard, /^First batch/).click();
  await button(guard, 'Check out bus and walkers').click();
  await chooseWay(guard, 'Gate 2');
  await guard.getByRole('checkbox', { name: /Kabir/ }).click();
  await screenshot(guard, 'check-out');
  await button(guard, 'Check out (1)').click();
  await expect(guard.getByTestId('batch').first()).toContainText('In queue 2 · Checked out 1');
  await screenshot(guard, 'board');
  await expectAccessible(guard);

  await world.advance(30 * MINUTE);
  await expect(guard.getByTestId('attention')).toContainText(/Aarav Sharma.*Not collected/);
  await screenshot(guard, 'board-attention');
});

test('a parent asks for early pickup, and the admin releases that child', async ({
  world,
  openApp,
}) => {
  const day = await openAfternoon(world);
  await world.setTime('10:00');
  const parent = await openApp(day.parent);
  await button(parent, /Aarav Sharma/).click();
  await button(parent, 'Early pickup').click();
  await field(parent, 'Time today').fill('11:30');
  await field(parent, 'Reason').fill('Dentist');
  await screenshot(parent, 'early-ask');
  await button(parent, 'Ask the school').click();
  await expect(shown(parent, 'Asked for 11:30 am; waiting for the office')).toBeVisible();
  await screenshot(parent, 'child-view');

  const admin = await openApp(day.school.admin, { theme: 'light' });
  await toast(admin, 'Early pickup request').click();
  await expect(shown(admin, 'Neha Sharma asks for 11:30 am')).toBeVisible();
  await screenshot(admin, 'early-board');
  await button(admin, 'Release now: Aarav Sharma').click();
  await expect(toast(parent, 'Released early')).toBeVisible();
  await button(parent, 'Pickup code').click();
  await readDigits(parent);
  await expect(shown(parent, 'Aarav Sharma is ready for pickup')).toBeVisible();
});
