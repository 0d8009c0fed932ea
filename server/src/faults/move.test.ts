import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { runCommand } from '../testing/command';
import { expectSampleDayKept } from '../testing/expect-sample-day';
import { playSampleDay } from '../testing/sample-day';
import { tableContents } from '../testing/table-contents';
import { tempFolder } from '../testing/temp-folder';
import { newInstallation, worldOn } from './installation';

const succeeds = { status: 0, stderr: '' };

test('a school moves from the embedded database to PostgreSQL, keys included', async () => {
  const embedded = await newInstallation('embedded');
  expect(await runCommand(embedded, 'invite')).toMatchObject(succeeds);
  const before = await worldOn(embedded);
  await playSampleDay(before);
  const contents = await tableContents(before.db);
  await before.close();

  const file = join(tempFolder(), 'school.gz');
  const { DATA_DIR, DATABASE_URL } = await newInstallation('PostgreSQL');
  expect(await runCommand(embedded, 'backup', file)).toMatchObject(succeeds);
  expect(await runCommand({ DATA_DIR, DATABASE_URL }, 'restore', file)).toMatchObject(succeeds);

  const MASTER_KEY = readFileSync(join(DATA_DIR, 'master.key'), 'utf8').trim();
  const after = await worldOn({ DATA_DIR, DATABASE_URL, MASTER_KEY });
  expect(await tableContents(after.db)).toEqual(contents);
  await expectSampleDayKept(after);
  await after.close();
});

test('a backup taken while rows are written is one snapshot', async () => {
  const source = await newInstallation('PostgreSQL');
  const world = await worldOn(source);
  const school = await world.createSchool();
  const file = join(tempFolder(), 'school.gz');

  let result;
  const backingUp = runCommand(source, 'backup', file).then(ended => (result = ended));
  while (!result) {
    const { id } = await school.addStudent();
    await school.addGuardian(id, { phone: world.newPhone() });
  }
  expect(await backingUp).toMatchObject(succeeds);
  await world.close();

  // Restoring checks every link. Tables read at different moments would break one: the audit log,
  // guardians, photos, students and users all point at each other.
  const { DATA_DIR, DATABASE_URL } = await newInstallation('PostgreSQL');
  expect(await runCommand({ DATA_DIR, DATABASE_URL }, 'restore', file)).toMatchObject(succeeds);
});
