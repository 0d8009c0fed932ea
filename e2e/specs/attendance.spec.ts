import { attendanceApi, calendarApi } from '@school-safety/core/attendance';
import { studentsApi } from '@school-safety/core/students';
import { openMorning } from '@school-safety/server/testing/attendance';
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
  toast,
} from '../support';

const childCard = page => page.getByTestId('child-card').filter({ visible: true });
const dayCards = page => page.getByTestId('day-card').filter({ visible: true });
const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });

test('acceptance 5: with no scan by start + 60 min the student is absent and the parent is told', async ({
  world,
  openApp,
}) => {
  const { school, parent, sync, scanAt } = await openMorning(world);
  await world.setTime('08:59');
  const phone = await openApp(parent);
  await expect(childCard(phone)).toContainText('No entry yet');

  await world.setTime('09:00');
  await expect(toast(phone, 'No entry was recorded for Aarav Sharma by 09:00')).toBeVisible();
  await expect(childCard(phone)).toContainText('Absent');
  await screenshot(phone, 'parent-absent');
  const office = await openApp(school.admin);
  await openFromMore(office, 'Attendance log');
  await expect(dayCards(office)).toContainText([/Aarav Sharma.*Absent/]);

  await sync(scanAt('07:55'));
  await expect(toast(phone, 'Correction: Entered')).toBeVisible();
  await expect(childCard(phone)).toContainText(/In school.*In at 7:55 am/);
});

test('a parent without a network sees how old "In school" is, and never on the next day', async ({
  world,
  openApp,
}) => {
  const { parent, scan, heard } = await openMorning(world);
  await scan('07:52');
  await heard();
  const phone = await openApp(parent, { prepare: page => page.clock.install() });
  await expect(childCard(phone)).toContainText('In school');
  await expect(childCard(phone)).not.toContainText('As of');

  await phone.context().setOffline(true);
  await phone.clock.fastForward('07:00:00');
  await expect(childCard(phone)).toContainText(/In school.*As of 7:52 am/);
  await screenshot(phone, 'parent-old');
  await phone.clock.fastForward('12:00:00');
  await expect(childCard(phone)).toContainText('No news today');
});

test('a parent reads the days and sends a leave note; the student sees their own', async ({
  world,
  openApp,
}) => {
  const { school, studentId, parent, scan, heard } = await openMorning(world, '2027-01-04');
  const holiday = { name: 'Guru Gobind Singh Jayanti', fromDay: '2027-01-05', toDay: '2027-01-05' };
  await school.admin.call(calendarApi.add, { body: { kind: 'holiday', ...holiday } });
  await scan('08:22');
  await scan('14:06');
  world.jumpTo(world.at('07:00', '2027-01-07'));
  await scan('07:52', { confidence: 0.94 });
  await heard();

  const phone = await openApp(parent);
  await expect(childCard(phone)).toContainText('In school');
  await screenshot(phone, 'parent-home');
  await childCard(phone).click();
  await expect(shown(childCard(phone), 'Entered · 7:52 am')).toBeInViewport();
  await expect(childCard(phone)).toContainText('Gate 1 · Face match 94%');
  await expect(dayCards(phone)).toContainText([
    'In at 7:52 am',
    'Absent',
    holiday.name,
    /In at 8:22 am.*Out at 2:06 pm.*Late/,
  ]);
  await expectAccessible(phone);
  await screenshot(phone, 'child');
  await dayCards(phone).last().scrollIntoViewIfNeeded();
  await screenshot(phone, 'child-days');

  await button(phone, 'Send a leave note').click();
  await field(phone, 'First day').fill('2027-01-09');
  await field(phone, 'Last day').fill('2027-01-11');
  await field(phone, 'Reason').fill('Family wedding');
  await screenshot(phone, 'leave-note');
  await button(phone, 'Send').click();
  await expect(shown(phone, '2 school days · Family wedding')).toBeVisible();
  await button(phone, 'Cancel this leave').click();
  await button(sheet(phone), 'Cancel this leave').click();
  await expect(shown(phone, 'Family wedding')).toBeHidden();

  const student = await world.signIn({ name: 'Aarav Sharma', role: 'student' });
  const body = { phone: student.phone };
  await school.admin.call(studentsApi.update, { params: { studentId }, body });
  const own = await openApp(student, { theme: 'light' });
  await childCard(own).click();
  await expect(shown(own, 'Days present: 2 of 3')).toBeVisible();
  await expect(button(own, 'Send a leave note')).toBeHidden();
  await screenshot(own, 'student');
});

test('a teacher takes a roll call, filters the log and marks an exception', async ({
  world,
  openApp,
}) => {
  const { school, scan } = await openMorning(world);
  const teacher = await school.addStaff('teacher');
  const long = 'Venkata Naga Sai Lakshmi Priyanka Chowdary';
  for (const name of ['Bina Das', 'Chetan Rao', long]) {
    await school.addStudent({ name });
  }
  const other = await school.addStudent({
    name: 'Zoya Khan',
    classId: await school.addClass('7-A'),
  });
  await scan('07:50', { studentId: other.id });
  await scan('08:20', { source: 'manual' });

  const page = await openApp(teacher);
  await expect(shown(page, '1 of 4 present')).toBeVisible();
  await screenshot(page, 'teacher-home');
  await button(page, /^6-B/).click();
  await radio(page.getByRole('radiogroup', { name: 'Bina Das' }), 'Absent').click();
  await button(page, 'Mark the rest present (2)').click();
  await expectAccessible(page);
  await screenshot(page, 'roll-call');
  await button(page, 'Save roll call (3)').click();
  await expect(button(page, /^Save roll call/)).toBeHidden();
  await button(page, 'Back').click();
  await expect(shown(page, '3 of 4 present')).toBeVisible();

  await openTab(page, 'Attendance');
  await expect(dayCards(page)).toHaveCount(4);
  await expect(shown(page, 'Zoya Khan')).toBeHidden();
  await expectAccessible(page);
  await screenshot(page, 'log');
  await radio(page, 'Absent').click();
  await expect(dayCards(page)).toHaveCount(1);
  await button(page, /Bina Das/).click();
  await button(page, 'Mark an exception').click();
  await radio(sheet(page), 'On duty').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'This is needed.')).toBeVisible();
  await field(page, 'Reason').fill('District chess final');
  await screenshot(page, 'exception');
  await button(page, 'Save').click();
  await expect(shown(page, 'Nothing recorded')).toBeVisible();

  await button(page, 'Find a student').click();
  await button(sheet(page), /Bina Das/).click();
  await expect(dayCards(page)).toContainText([/On duty.*District chess final/]);
  await screenshot(page, 'log-student');
  await field(page, 'Date').fill('2027-01-06');
  await expect(shown(page, 'Nothing recorded')).toBeVisible();
});

test('the log loads more as it is scrolled', async ({ world, openApp }) => {
  const { school, sync, scanAt } = await openMorning(world);
  for (let number = 1; number <= 60; number++) {
    const { id } = await school.addStudent({ name: `Student ${number}.` });
    await sync(scanAt('07:25', { studentId: id }));
  }
  const page = await openApp(school.admin, { theme: 'light' });
  await openFromMore(page, 'Attendance log');
  await shown(page, 'Student 60.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(shown(page, 'Student 1.')).toBeVisible({ timeout: 500 });
  }).toPass();
  expect(await dayCards(page).count()).toBeLessThan(40);
});

test('the admin is warned, holds the notices, and closes the school for the day', async ({
  world,
  openApp,
}) => {
  const { school, scan, heard, dayOn } = await openMorning(world);
  await scan('07:50', { studentId: (await school.addStudent({ name: 'Bina Das' })).id });
  await world.setTime('08:46');
  await heard(school.admin);
  const page = await openApp(school.admin);
  await expect(shown(page, /No word from Gate 1/)).toBeVisible();
  await screenshot(page, 'warning');
  await button(page, 'Hold the notices').click();
  await expect(shown(page, 'Absence notices are on hold')).toBeVisible();
  await world.setTime('09:05');
  expect(await school.admin.call(attendanceApi.watch)).toMatchObject({ held: true, waiting: 1 });

  await openFromMore(page, 'Calendar');
  await button(page, 'Add to the calendar').click();
  await button(page, /^Kind/).click();
  await radio(page, 'Changed hours').click();
  await field(page, 'Name').fill('Winter timings');
  await field(page, 'First day').fill('2027-01-11');
  await field(page, 'Last day').fill('2027-01-30');
  await field(page, 'Starts').fill('09:00');
  await page.getByRole('checkbox', { name: '6-B' }).click();
  await expect(shown(page, '11 Jan 2027')).toBeVisible();
  await screenshot(page, 'calendar-entry');
  await button(page, 'Save').click();
  await expect(shown(page, /9:00 am – 2:00 pm · 6-B/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'calendar');

  await button(page, 'Close the school today').click();
  await field(page, 'Reason').fill('Heavy rain');
  await button(page, 'Close and tell guardians').click();
  await expect(shown(page, /^No school$/)).toBeVisible();
  expect([(await dayOn()).status, await heard()]).toEqual(['off', ['school_closed']]);
});
