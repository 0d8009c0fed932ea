import { accountsApi } from '@school-safety/core/accounts';
import { studentsApi } from '@school-safety/core/students';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import {
  CHILD_FACE,
  CHILD_NAME,
  PARENT_NAME,
  PARENT_PLACE,
  createBusySchool,
} from '../testing/busy-school';
import { createWorld } from '../testing/world';

test('the fullest log holds security events, and no token, code, vector, place, name or number', async () => {
  let log = '';
  const world = await createWorld({
    logLevel: 'trace',
    logStream: { write: line => (log += line) },
  });
  const { people, code, school } = await createBusySchool(world);
  const { parent, admin } = people;
  await world.nobody.call(accountsApi.requestCode, { body: { phone: parent.phone } });
  const signInCode = await world.signInCode(parent.phone);
  const wrong = signInCode === '000000' ? '111111' : '000000';
  await world.nobody
    .call(accountsApi.verifyCode, { body: { phone: parent.phone, code: wrong } })
    .catch(() => {});
  await parent.call(studentsApi.list, { query: { search: CHILD_NAME } }).catch(() => {});
  await admin.call(studentsApi.list, { query: { search: CHILD_NAME } });
  // A failure whose database error quotes the row.
  await sql`alter table students add constraint broken check (false) not valid`.execute(world.db);
  await expect(school.addStudent({ name: CHILD_NAME })).rejects.toMatchObject({
    status: 500,
    code: 'internal',
  });
  await world.close();

  expect(log).toMatch(/signed in.*wrong sign-in code.*"forbidden".*request failed/s);
  const secrets = [
    ...Object.values(parent.tokens),
    ...[signInCode, code.digits].map(digits => `"${digits}`),
    ...[code.token, CHILD_FACE.vector[0], PARENT_PLACE.lat, parent.phone],
    ...[CHILD_NAME, PARENT_NAME].flatMap(name => name.split(' ')),
  ];
  expect(secrets.filter(secret => log.includes(String(secret)))).toEqual([]);
});
