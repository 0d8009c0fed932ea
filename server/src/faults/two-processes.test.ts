import { randomUUID } from 'node:crypto';
import { attendanceApi } from '@school-safety/core/attendance';
import { MINUTE, after } from '@school-safety/core/common';
import { journeysApi } from '@school-safety/core/journeys';
import { encodeRoute } from '@school-safety/core/geo';
import { facesApi, gateApi } from '@school-safety/core/matching';
import { madeUpFace } from '@school-safety/core/matching/testing';
import { noticesApi } from '@school-safety/core/notices';
import { simulate } from '@school-safety/tools/simulation/simulate';
import { SET_UP_AT } from '@school-safety/tools/simulation/stage';
import { expect, test } from 'vitest';
import { openMorning } from '../testing/attendance';
import { enrolTestFace, sampleOf } from '../testing/faces';
import { pickupActions } from '../testing/pickup';
import { addContact, newPlace, northOf } from '../testing/safety';
import { startCluster } from './cluster';

const logsOf = cluster => cluster.servers.map(server => server.log).join('');

test('each deadline fires once, and each text is sent once', async () => {
  const cluster = await startCluster();
  const { school, guard, scan, heard, ...present } = await openMorning(cluster);
  const absent = [];
  for (let n = 0; n < 3; n++) absent.push(await school.addFamily({ name: `Child ${n}` }));
  const traveller = await cluster.signIn();
  const { person: watcher } = await addContact(cluster, traveller);
  const start = newPlace();
  await traveller.call(journeysApi.start, {
    body: {
      clientId: 'trip',
      routePolyline: encodeRoute([start, northOf(start, 4000)]),
      expectedArrival: after(cluster.now, 5 * MINUTE).toISOString(),
      sharedWith: [],
    },
  });
  await Promise.all([heard(watcher), heard(school.admin)]);

  await scan('07:45');
  for (const time of ['08:00', '09:00', '09:02', '09:04', '14:00']) await cluster.setTime(time);
  await pickupActions(cluster, school, guard, present).release();
  for (const time of ['14:30', '14:32', '14:45', '14:47', '15:30']) await cluster.setTime(time);

  expect(await heard(watcher)).toEqual(['journey_sos']);
  expect(await heard(present.parent)).toEqual(['entered', 'pickup_released', 'pickup_reminder']);
  expect((await heard(school.admin)).filter(kind => kind === 'uncollected')).toHaveLength(1);
  for (const { parent } of absent) {
    expect(await heard(parent)).toEqual(['absent']);
    const texts = await cluster.texts(parent.phone);
    expect(texts.filter(text => text.templateId === 'absent.en')).toHaveLength(1);
  }
  const ids = (await cluster.texts()).map(text => text.id);
  expect(ids).toEqual([...new Set(ids)]);
  expect(logsOf(cluster)).toBe('');
});

test('a poll held by one process wakes for a scan on the other', async () => {
  const cluster = await startCluster();
  const { school, guard, scanAt } = await openMorning(cluster);

  for (const [holder, scanner] of [cluster.servers, cluster.servers.toReversed()]) {
    const { parent, studentId } = await school.addFamily();
    // A poll that runs out answers with nothing, so a notice in the answer means it was woken.
    const held = holder.as(parent).call(noticesApi.poll, { query: { wait: 8 } });
    expect(await holder.as(parent).notices()).toEqual([]);
    const events = [scanAt('07:30', { studentId })];
    await scanner.as(guard).call(attendanceApi.record, { body: { events } });
    expect((await held).notices).toMatchObject([{ data: { kind: 'entered', studentId } }]);
  }
});

test('a face withdrawn on one process stops matching on both at once', async () => {
  const cluster = await startCluster();
  const { school, guard, parent, studentId } = await openMorning(cluster);
  const face = sampleOf(madeUpFace(1));
  await enrolTestFace(school, studentId, face);
  const scanOnBoth = () =>
    Promise.all(
      cluster.servers.map(server =>
        server.as(guard).call(gateApi.scan, {
          body: { ...face, clientId: randomUUID(), gateId: school.gateId },
        }),
      ),
    );

  const known = { matched: true, student: { id: studentId } };
  await parent.takeNotices();
  expect(await scanOnBoth()).toMatchObject([known, known]);
  expect(await parent.takeNotices()).toMatchObject([{ data: { kind: 'entered' } }]);
  await parent.call(facesApi.withdrawConsent, { params: { studentId } });
  const unknown = { matched: false, shortlist: [] };
  expect(await scanOnBoth()).toMatchObject([unknown, unknown]);
  expect(logsOf(cluster)).toBe('');
});

test('the simulated school day breaks no rule', { timeout: 10 * 60_000 }, async () => {
  const world = await startCluster();
  await world.setTime(SET_UP_AT);
  const urls = world.servers.map(server => server.url);
  const stage = { world, urls, setTime: at => world.setTime(at) };

  const { breaches, tally } = await simulate(stage, { seed: 1, students: 300 });
  expect(breaches).toEqual([]);
  expect(tally['replies lost']).toBeGreaterThan(0);
  // The day's guessed codes reach their limit, which is logged. Nothing else may be.
  const logged = logsOf(world).split('\n').filter(Boolean);
  expect(logged.filter(line => !line.includes('"code":"too_many_guesses"'))).toEqual([]);
});
