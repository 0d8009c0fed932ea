import { randomUUID } from 'node:crypto';
import { toHttpRequest } from '@school-safety/core/common';
import { guardiansApi } from '@school-safety/core/guardians';
import { schoolsApi } from '@school-safety/core/schools';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { features } from '../features';
import { CHILD_NAME, PARENT_NAME, createBusySchool } from '../testing/busy-school';
import { sampler } from '../testing/sample-requests';
import { keepSnapshot, rowsOf } from '../testing/whole-database';
import { createWorld } from '../testing/world';

const routes = features.flatMap(feature => feature.routes);
const nameOf = ({ endpoint }) => `${endpoint.method} ${endpoint.path}`;
const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

let world, busy, actors, requestFor, restore, ourRows;

/** Each actor's ties to the busy school's child, and the things of which they are a part. */
async function castActors() {
  const { school, people, ids } = busy;
  const { admin } = people;
  const removed = await school.addGuardian(ids.studentId, undefined, 'Removed Person');
  await admin.call(guardiansApi.remove, { params: { guardianshipId: removed.guardianshipId } });
  const dismissed = await school.addStaff('admin');
  const otherTeacher = await world.signIn();
  const { code } = await admin.call(schoolsApi.inviteStaff, { body: { role: 'teacher' } });
  await otherTeacher.call(schoolsApi.acceptInvite, { body: { code } });
  await admin.call(schoolsApi.dismissStaff, { params: { userId: dismissed.id } });
  ids.inviteId = (await admin.call(schoolsApi.inviteStaff, { body: { role: 'teacher' } })).id;
  const elsewhere = await world.createSchool();
  await elsewhere.addFamily();

  return {
    admin: { person: admin, ties: ['admin'] },
    guard: { person: people.guard, ties: ['security'] },
    teacher: { person: people.teacher, ties: ['teacher'], partOf: ['messages'] },
    parent: { person: people.parent, ties: ['guardian', 'participant'] },
    collector: { person: people.collector, ties: ['collector'] },
    student: { person: people.pupil, ties: ['student'] },
    contact: { person: people.contact, partOf: ['alerts', 'journeys'] },
    volunteer: { person: people.volunteer, partOf: ['alerts'] },
    otherTeacher: { person: otherTeacher, ties: ['teacher'], isOutsideClass: true },
    otherFamily: { person: (await school.addFamily()).parent },
    otherSchoolAdmin: { person: elsewhere.admin },
    otherSchoolGuard: { person: await elsewhere.addStaff('security') },
    otherSchoolTeacher: { person: await elsewhere.addStaff('teacher') },
    removedGuardian: { person: removed.person },
    blockedGuardian: { person: people.blocked },
    dismissedStaff: { person: dismissed },
    stranger: { person: await world.signIn() },
  };
}

const ownedRows = async () => {
  const ours = new RegExp([busy.school.id, ...Object.values(busy.ids)].join('|'));
  return (await rowsOf(world.db)).filter(row => ours.test(row));
};

beforeAll(async () => {
  world = await createWorld();
  busy = await createBusySchool(world);
  actors = await castActors();
  requestFor = await sampler(world, busy);
  // Everyone holds a fresh token before the snapshot, which includes the sessions.
  await Promise.all(Object.values(actors).map(({ person }) => person.notices()));
  await world.app.ctx.background.idle();
  restore = await keepSnapshot(world.db);
  ourRows = await ownedRows();
});
afterAll(() => world.close());

// Teachers share the afternoon's work at the gate, whichever class a child is in.
const FOR_ANY_TEACHER = /^\w+ \/(pickup|batches|photos)\/|\/(release|requeue)$/;

function isEntitled(route, { ties = [], partOf = [], isOutsideClass }, namesIds) {
  if (isOutsideClass && namesIds && !FOR_ANY_TEACHER.test(nameOf(route))) {
    return false;
  }
  const isPart = partOf.includes(route.endpoint.path.split('/')[1]);
  return route.access.some(
    audience => ties.includes(audience) || (audience === 'participant' && isPart),
  );
}

/** Puts the database back afterwards. `changed` is our rows as a write left them, if asked for. */
async function tryAs(person, route, request, watchRows = false) {
  const reply = await person.send(toHttpRequest(route.endpoint, request));
  if (route.endpoint.method !== 'GET' && reply.status === 200) {
    await world.app.ctx.background.idle();
    const changed = watchRows ? await ownedRows() : undefined;
    await restore();
    return { ...reply, changed };
  }
  return reply;
}

test('every route that the server serves is in the table, with a rule', async () => {
  const { paths } = (await world.nobody.send({ method: 'GET', url: '/openapi.json' })).body;
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      method => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  expect(served.sort()).toEqual(
    routes
      .filter(route => route.access.length > 0)
      .map(nameOf)
      .sort(),
  );
  expect(routes.filter(route => route.access.includes('anyone')).map(nameOf)).toEqual([
    'GET /health',
    'POST /auth/otp/request',
    'POST /auth/otp/verify',
    'POST /auth/refresh',
  ]);
});

const guarded = routes.filter(route => !route.access.includes('anyone'));

test.each(guarded.map(route => [nameOf(route), route]))('%s', async (_, route) => {
  const request = requestFor(route.endpoint);
  const namesIds = JSON.stringify(request).match(UUID) !== null;
  const withUnknownIds = JSON.parse(
    JSON.stringify(request)
      .replace(UUID, () => randomUUID())
      .replace(busy.code.token, 'F'.repeat(32)),
  );
  const shapeOf = ({ status, body }) => `${status} ${JSON.stringify(body).replace(UUID, 'id')}`;
  const isForAnyAccount = route.access.includes('signedIn');
  const served = [];

  expect((await tryAs(world.nobody, route, request)).status).toBe(401);
  for (const [name, actor] of Object.entries(actors)) {
    const mayCall = isForAnyAccount || isEntitled(route, actor, namesIds);
    const { changed, ...reply } = await tryAs(actor.person, route, request, !mayCall && namesIds);
    expect(reply.status, name).toBeLessThan(500);
    expect(reply.body.fields, `the sample request, as ${name}`).toBeUndefined();
    if (mayCall) {
      served.push(reply.status);
    } else if (namesIds) {
      const missing = await tryAs(actor.person, route, withUnknownIds);
      expect(shapeOf(reply), `${name} can tell our ids from unknown ones`).toBe(shapeOf(missing));
      expect(changed ?? ourRows, `${name} changed our rows`).toEqual(ourRows);
    } else if (!name.startsWith('other')) {
      expect(reply.status, name).toBeGreaterThanOrEqual(400);
    }
    if (!actor.ties && !actor.partOf && !namesIds) {
      const ours = new RegExp(
        [CHILD_NAME, PARENT_NAME, busy.ids.studentId, busy.ids.alertId].join('|'),
      );
      expect(JSON.stringify(reply.body), `${name} read our data`).not.toMatch(ours);
    }
  }
  expect(
    served.filter(status => ![401, 403, 404].includes(status)),
    'someone is served',
  ).not.toEqual([]);
  expect(await ownedRows(), 'a refusal changed our rows').toEqual(ourRows);
});
