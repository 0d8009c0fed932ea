import { toHttpRequest } from '@school-safety/core/common';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { features } from '../features';
import { createBusySchool } from '../testing/busy-school';
import { sampler } from '../testing/sample-requests';
import { keepSnapshot } from '../testing/whole-database';
import { createWorld } from '../testing/world';

const routes = features.flatMap(feature => feature.routes);

const AWKWARD = [
  ...[null, true, [], {}, [null], [[]], 0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e-320],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    "'; --",
    '%_\\',
    '{{child}}',
    '=1+1',
    '__proto__',
    'x'.repeat(5000),
  ],
  ...['0000-00-00', '2027-02-30', '2000-01-01', '2099-12-31', '2027-13', '24:00'],
  ...['2000-01-01T00:00:00+23:59', '2099-12-31T23:59:59.999999999Z', '0001-01-01T00:00:00Z'],
  '00000000-0000-0000-0000-000000000000',
  ...[[1e300], ['\0', 1], [2 ** 40], -1, 1e15].map(key =>
    Buffer.from(JSON.stringify(key)).toString('base64url'),
  ),
];

let world, busy, requestFor, restore;
beforeAll(async () => {
  world = await createWorld();
  busy = await createBusySchool(world);
  requestFor = await sampler(world, busy);
  await Promise.all(Object.values(busy.people).map(person => person.notices()));
  restore = await keepSnapshot(world.db);
});
afterAll(() => world.close());

/** The path to every field that the schema has, and to the first item of every list. */
function pathsIn(schema, value, path) {
  const { properties = {}, items } = schema.anyOf?.[0] ?? schema.oneOf?.[0] ?? schema;
  const parts = items ? [[0, items]] : Object.entries(properties);
  const inner =
    value === undefined
      ? []
      : parts.flatMap(([key, part]) => pathsIn(part, value[key], [...path, key]));
  return [path, ...inner];
}

function withValue(holder, [key, ...rest], value) {
  const copy = Array.isArray(holder) ? [...holder] : { ...holder };
  copy[key] = rest.length > 0 ? withValue(holder[key], rest, value) : value;
  return copy;
}

function callerOf({ access }) {
  const { admin, parent, guard, teacher } = busy.people;
  const staff = { admin, security: guard, teacher };
  const isForFamily = access.some(audience =>
    ['signedIn', 'participant', 'guardian'].includes(audience),
  );
  return isForFamily
    ? parent
    : (staff[access.includes('security') ? 'security' : access[0]] ?? world.nobody);
}

test.each(routes.map(route => [`${route.endpoint.method} ${route.endpoint.path}`, route]))(
  '%s answers bad input without a server error',
  async (_, route) => {
    const { endpoint } = route;
    const valid = requestFor(endpoint);
    const paths = ['params', 'query', 'body']
      .filter(part => endpoint[part])
      .flatMap(part =>
        pathsIn(z.toJSONSchema(endpoint[part], { io: 'input' }), valid[part], [part]),
      )
      .filter(path => path.length > 1 || path[0] === 'body');
    const generated = fc.sample(
      fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' })),
      5,
    );
    const shouted = JSON.parse(
      JSON.stringify(valid).replace(/"[\da-f-]{36}"/g, id => id.toUpperCase()),
    );
    const requests = paths.flatMap(path =>
      [...AWKWARD, ...generated]
        // Half a surrogate pair cannot be put in an address.
        .filter(value => path[0] === 'body' || String(value).isWellFormed())
        .map(value => withValue(valid, path, value)),
    );

    const failures = [];
    for (const request of [valid, shouted, ...requests]) {
      const { status } = await callerOf(route).send(toHttpRequest(endpoint, request));
      if (status >= 500) {
        failures.push(JSON.stringify(request).slice(0, 300));
      }
      if ((status === 200 && endpoint.method !== 'GET') || status === 429) {
        await world.app.ctx.background.idle();
        await restore();
      }
    }
    expect(failures).toEqual([]);
  },
);

test.each([
  ['broken JSON', '{"phone":', 'application/json', 400],
  ['a poisoned prototype', '{"__proto__":{"a":1}}', 'application/json', 400],
  [
    'deep nesting',
    `{"phone":${'['.repeat(200_000)}${']'.repeat(200_000)}}`,
    'application/json',
    400,
  ],
  ['a form', 'phone=9000000011', 'application/x-www-form-urlencoded', 415],
  ['two megabytes', `{"phone":"${'9'.repeat(2_000_000)}"}`, 'application/json', 413],
])('%s is refused as a problem document', async (_, payload, type, status) => {
  const reply = await world.app.http.inject({
    method: 'POST',
    url: '/auth/otp/request',
    headers: { 'content-type': type },
    payload,
  });
  expect(reply.headers['content-type']).toContain('application/problem+json');
  expect(reply.json()).toMatchObject({ status, code: expect.any(String) });
});
