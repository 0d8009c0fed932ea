import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { attendanceApi } from '@school-safety/core/attendance';
import { schoolsApi } from '@school-safety/core/schools';
import { studentsApi } from '@school-safety/core/students';
import { readerOf } from '@school-safety/server/platform/context';
import { createSchoolCode } from '@school-safety/server/schools/service';
import { openMorning } from '@school-safety/server/testing/attendance';
import { readSheet } from 'read-excel-file/node';
import {
  button,
  expect,
  expectAccessible,
  field,
  introduce,
  openFromMore,
  openTab,
  passPermissions,
  screenshot,
  sheet,
  shown,
  signInThroughScreens,
  test,
  toast,
} from '../support';

const ROSTER = `Hill View School;;;;;;
Folio;Name of the Pupil;Std;Father;Father's Mobile;Aadhaar No
11;Tara Menon;II A;Ravi Menon;98111 00001;482913570246
12;Om Menon;2-a;Ravi Menon;+91 9811100001;
13;=Ira Bose;Class 2 A;Anup Bose;9.81E+09;
14;मीरा जोशी;2A;Dev Joshi;9811100004;
15;;2A;Imran Ali;9811100005;`;

async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose (a|another) file$/).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function look(page: Page, name: string) {
  await screenshot(page, name);
  await expectAccessible(page);
}

test('an office goes from an empty server through an import to a dashboard and a register', async ({
  world,
  openApp,
}) => {
  const page = await openApp();
  await signInThroughScreens(page, world, '9811100099');
  await introduce(page, 'Asha Rao', 'New school');
  await field(page, 'Setup code').fill(await createSchoolCode(readerOf(world.app.ctx)));
  await field(page, 'School name').fill('Hill View School');
  await field(page, 'City').fill('Pune');
  await field(page, 'Starts at').fill('08:00');
  await button(page, 'Create school').click();
  await expect(button(page, /^Classes/)).toBeVisible();
  await button(page, /^(Done|Back|Continue)$/).click();
  await passPermissions(page);

  await button(page, /^Import your students/).click();
  await look(page, 'import-start');
  await chooseFile(page, 'old.xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'));
  await expect(shown(page, 'This is an old .xls file')).toBeVisible();
  await chooseFile(page, 'students.csv', ROSTER);
  await expect(shown(page, "Row 5 · Father's Mobile")).toBeVisible();
  await expect(shown(page, 'Row 7 · Name of the Pupil')).toBeVisible();
  await look(page, 'import-problems');
  await page.getByRole('radio', { name: /^Columns/ }).click();
  await button(page, /^Folio/).click();
  await sheet(page).getByRole('radio', { name: 'Admission number' }).click();
  await expect(button(page, /^Folio.*Admission number/)).toBeVisible();
  await look(page, 'import-columns');
  await button(page, 'Import 4 students').click();
  await expect(toast(page, '4 added, 0 changed')).toBeVisible();

  await button(page, /^2-A/).click();
  await expect(shown(page, 'Also for Om Menon')).toBeVisible();
  await page.getByRole('checkbox', { name: /Dev Joshi/ }).click();
  await look(page, 'confirm-numbers');
  await button(page, 'Confirm this class').click();
  await expect(shown(page, 'Right: 2. Wrong, and removed: 1.')).toBeVisible();
  await button(page, 'Go live').click();
  await button(page, 'Done').click();
  await expect(button(page, /^No guardian's number.* 2$/)).toBeVisible();
  await page.getByTestId('checklist').scrollIntoViewIfNeeded();
  await look(page, 'checklist');

  // Thursday and Friday at the gate: मीरा never comes, and Om misses Thursday and is late on Friday.
  const admin = await world.signIn({ phone: '9811100099' });
  const { gates } = await admin.call(schoolsApi.get);
  const { items: students } = await admin.call(studentsApi.list, { query: {} });
  async function scan(time: string, ...admissionNos: string[]) {
    await world.setTime(time);
    const events = students
      .filter(student => admissionNos.includes(student.admissionNo ?? ''))
      .map(({ id }) => ({
        clientId: randomUUID(),
        studentId: id,
        gateId: gates[0]?.id,
        at: world.now.toISOString(),
        source: 'manual',
      }));
    await admin.call(attendanceApi.record, { body: { events } });
  }
  await scan('07:50', '11', '13');
  await world.setTime('09:01');
  await world.setTime(world.at('07:00', '2027-01-08'));
  await scan('07:50', '11', '13');
  await scan('08:30', '12');
  await world.setTime('09:01');

  await openTab(page, 'Dashboard');
  for (const count of ['Present: 3', 'Absent: 1', 'Late: 1', 'Exited: 0']) {
    await expect(button(page, count)).toBeVisible();
  }
  await scan('12:30', '11');
  await expect(button(page, 'Exited: 1')).toBeVisible({ timeout: 15_000 });
  await look(page, 'dashboard');
  await button(page, /7 Jan: 2 present, 2 absent/).scrollIntoViewIfNeeded();
  await look(page, 'dashboard-chart');
  await button(page, 'Absent: 1').click();
  await expect(shown(page, 'मीरा जोशी')).toBeVisible();
  await expect(shown(page, 'Tara Menon')).toHaveCount(0);
  await button(page, 'Back').click();

  await button(page, 'Monthly register').click();
  await expect(shown(page, 'Students: 4 · Under 75%: 2')).toBeVisible();
  await button(page, /^Om Menon/).click();
  await look(page, 'register');
  async function exported(format: string) {
    const download = page.waitForEvent('download');
    await button(page, 'Export').click();
    await sheet(page).getByRole('radio', { name: format }).click();
    return readFile(await (await download).path());
  }
  const rows = (await readSheet(await exported('Excel workbook'))).slice(1, 5);
  expect(rows.map(row => [...row.slice(0, 2), ...row.slice(8, 10), ...row.slice(-4)])).toEqual([
    ['13', '=Ira Bose', 'P', 'P', 2, 2, 100, null],
    ['12', 'Om Menon', 'A', 'LT', 1, 2, 50, 'Yes'],
    ['11', 'Tara Menon', 'P', 'P', 2, 2, 100, null],
    ['14', 'मीरा जोशी', 'A', 'A', 0, 2, 0, 'Yes'],
  ]);
  expect(String(await exported('CSV file'))).toMatch(/^12,Om Menon,{7}A,LT,.*,1,2,50,Yes/m);
  await button(page, 'Back').click();

  await openFromMore(page, 'Audit log');
  await expect(shown(page, "Guardian's number confirmed").first()).toBeVisible();
  await look(page, 'audit-log');
  await page.getByRole('radio', { name: 'Imports and exports' }).click();
  await expect(shown(page, 'Register exported')).toHaveCount(2);
  await expect(shown(page, 'Student list imported')).toBeVisible();
  await expect(shown(page, "Guardian's number confirmed")).toHaveCount(0);
});

test('a guard with no network still sees who is inside, and how old the list is', async ({
  world,
  openApp,
}) => {
  const { guard, scan } = await openMorning(world);
  await scan('07:50');
  let fetched: Promise<unknown> | undefined;
  const page = await openApp(guard, {
    theme: 'light',
    prepare: async opening => void (fetched = opening.waitForResponse('**/dashboard/inside')),
  });
  await fetched;
  await expect(button(page, 'Who is inside now')).toBeVisible();
  await page.context().setOffline(true);

  await button(page, 'Who is inside now').click();
  await button(page, /^6-B/).click();
  await expect(shown(page, '1. Aarav Sharma')).toBeVisible();
  await expect(shown(page, /As of .*7:50/)).toBeVisible();
  await look(page, 'inside-offline');
});
