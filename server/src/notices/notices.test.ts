import { DAY, MINUTE, SECOND } from '@school-safety/core/common';
import { guardiansApi } from '@school-safety/core/guardians';
import { noticesApi as api } from '@school-safety/core/notices';
import { schoolsApi } from '@school-safety/core/schools';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { recipientsById } from '../accounts/queries';
import { defineNotice } from '../platform/push/define-notice';
import { SmsRefused } from '../platform/sms/sender';
import { transact } from '../platform/work';
import { createWorld } from '../testing/world';

const noticeWith = sms =>
  defineNotice({
    kind: `test_${sms}`,
    tone: 'info',
    sms,
    en: { title: 'News', body: 'About {{child}}' },
    hi: { title: 'खबर', body: '{{child}} के बारे में' },
    bn: { title: 'খবর', body: '{{child}} সম্পর্কে' },
  });
const [routine, important, urgent] = ['routine', 'ifUnfetched', 'atOnce'].map(noticeWith);

let world;
let failure;
beforeAll(async () => {
  const send = async () => {
    if (failure) {
      throw failure;
    }
  };
  world = await createWorld({ routineSmsDailyCap: 3, smsSender: { send } });
});
afterAll(() => world.close());

const tell = (person, notice, about = {}, child = 'Aarav') =>
  transact(world.app.ctx, async work =>
    notice(work, await recipientsById(work.db, [person.id]), { child }, about),
  );
const textsTo = async person =>
  (await world.texts(person.phone))
    .filter(sms => sms.templateId.startsWith('test'))
    .map(sms => sms.text);

test("a held poll returns with the notice, in the reader's language, until it is acknowledged", async () => {
  const person = await world.signIn({ language: 'hi' });
  const held = person.call(api.poll, { query: { wait: 8 } });
  await person.call(api.history, { query: {} });
  await tell(person, routine, {}, '{{child}} $&');
  expect((await held).notices).toMatchObject([{ title: 'खबर', body: '{{child}} $& के बारे में' }]);
  expect(await person.takeNotices()).toHaveLength(1);
  expect((await person.call(api.poll, { query: { wait: 0.05 } })).notices).toEqual([]);
});

test('a transaction that fails tells nobody', async () => {
  const person = await world.signIn();
  const failing = transact(world.app.ctx, async work => {
    urgent(work, await recipientsById(work.db, [person.id]), { child: 'Aarav' });
    await work.push.flush();
    throw new Error('rolled back');
  });
  await expect(failing).rejects.toThrow('rolled back');
  expect([await person.notices(), await textsTo(person)]).toEqual([[], []]);
});

test("nobody can acknowledge another person's notice", async () => {
  const [person, other] = [await world.signIn(), await world.signIn()];
  await tell(person, routine);
  await other.call(api.acknowledge, { body: { ids: [(await person.notices())[0].id] } });
  expect(await person.notices()).toHaveLength(1);
});

test('history pages through every notice once, newest first', async () => {
  const person = await world.signIn();
  for (const child of ['A', 'B', 'C']) {
    await tell(person, routine, {}, child);
  }
  const first = await person.call(api.history, { query: { limit: 2 } });
  const second = await person.call(api.history, { query: { limit: 2, cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map(item => item.body)).toEqual([
    'About C',
    'About B',
    'About A',
  ]);
  expect(second.nextCursor).toBeNull();
});

test('a notice goes by SMS once if it is not fetched within a minute', async () => {
  const [away, online] = [await world.signIn(), await world.signIn()];
  await tell(away, important);
  await tell(online, important);
  await online.takeNotices();
  await world.advance(59 * SECOND);
  expect(await textsTo(away)).toEqual([]);
  await world.advance(SECOND);
  await world.advance(MINUTE);
  expect([await textsTo(away), await textsTo(online)]).toEqual([['News: About Aarav'], []]);
});

test('a school can turn off routine texts, and only those', async () => {
  const { id: schoolId, admin } = await world.createSchool({ routineSms: false });
  await tell(admin, routine, { schoolId }, 'routine');
  await tell(admin, important, { schoolId }, 'absence');
  await world.advance(MINUTE);
  expect(await textsTo(admin)).toEqual(['News: About absence']);
});

test('the daily cap stops routine texts and never an alert', async () => {
  const { id: schoolId, admin } = await world.createSchool();
  for (let count = 0; count < 5; count++) {
    await tell(admin, routine, { schoolId });
  }
  await world.advance(MINUTE);
  await tell(admin, urgent, { schoolId }, 'alert');
  expect(await textsTo(admin)).toEqual([
    ...Array(3).fill('News: About Aarav'),
    'News: About alert',
  ]);
});

test("a correction follows its original's channel", async () => {
  const [texted, notYet] = [await world.signIn(), await world.signIn()];
  await tell(texted, routine, { subject: 'scan' }, 'wrong');
  await world.advance(MINUTE);
  await tell(notYet, routine, { subject: 'scan' }, 'wrong');
  await tell(texted, routine, { corrects: 'scan' }, 'right');
  await tell(notYet, routine, { corrects: 'scan' }, 'right');
  expect(await textsTo(texted)).toEqual(['News: About wrong', 'News: About right']);
  await world.advance(MINUTE);
  expect(await textsTo(notYet)).toEqual(['News: About right']);
});

test('a text is retried after a failure, and not after a refusal', async () => {
  const person = await world.signIn();
  failure = new SmsRefused();
  await tell(person, urgent, {}, 'refused');
  await world.texts();
  failure = new Error('gateway down');
  await tell(person, urgent, {}, 'retried');
  await world.advance(5 * SECOND);
  failure = undefined;
  await world.advance(MINUTE);
  expect(await textsTo(person)).toEqual(['News: About retried']);
});

test('a text that waits for the gateway never follows its own correction', async () => {
  const person = await world.signIn();
  failure = new Error('The gateway is down');
  await tell(person, important, { subject: 'entry' }, 'the mistake');
  await world.advance(MINUTE);
  failure = undefined;
  await tell(person, important, { corrects: 'entry' }, 'the correction');
  await world.advance(5 * MINUTE);
  expect(await textsTo(person)).toEqual(['News: About the correction']);
});

test('a text that waits for the gateway never reaches someone removed meanwhile', async () => {
  const school = await world.createSchool();
  const { studentId, parent, guardianshipId } = await school.addFamily();
  failure = new Error('The gateway is down');
  await tell(parent, important, { studentId });
  await tell(parent, urgent, { studentId });
  await tell(parent, urgent, {}, 'something else');
  await world.advance(MINUTE);
  await school.admin.call(guardiansApi.remove, { params: { guardianshipId } });
  failure = undefined;
  await world.advance(5 * MINUTE);
  expect(await textsTo(parent)).toEqual(['News: About something else']);
});

test('a notice that a long outage left waiting is not texted as if it were new', async () => {
  const person = await world.signIn();
  await tell(person, important);
  await world.advance(DAY);
  expect([await textsTo(person), (await person.notices()).length]).toEqual([[], 1]);
});

test('dismissed staff keep only the notices about their own child', async () => {
  const school = await world.createSchool();
  const guard = await school.addStaff('security');
  const [own, other] = [await school.addStudent(), await school.addStudent()];
  await school.addGuardian(own.id, guard);
  await guard.takeNotices();
  await tell(guard, important, { schoolId: school.id, studentId: own.id }, 'their own');
  await tell(guard, important, { schoolId: school.id, studentId: other.id }, 'another');
  await school.admin.call(schoolsApi.dismissStaff, { params: { userId: guard.id } });
  await world.advance(MINUTE);
  expect(await guard.notices()).toMatchObject([{ body: 'About their own' }]);
  expect(await textsTo(guard)).toEqual(['News: About their own']);
});
