import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { accountsApi } from '@school-safety/core/accounts';
import { MINUTE } from '@school-safety/core/common';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { freePort } from '../../testing/free-port';
import { createWorld } from '../../testing/world';
import { gatewaySender } from './gateway-sender';
import { SmsRefused } from './sender';

const message = {
  id: 'text-1',
  phone: '+919000000011',
  templateId: 'entered.hi',
  variables: { name: 'आरव "A&B"' },
  text: 'आरव "A&B"\nस्कूल में है',
};

/** Answers with the next planned status, never for 'hang', and 202 once the plan has run out. */
let plan, received, url, world;
const gateway = createServer(async (request, reply) => {
  received.push({ url: request.url, headers: request.headers, body: await json(request) });
  const step = plan.shift() ?? 202;
  if (step === 'drop') request.socket.destroy();
  else if (step !== 'hang') reply.writeHead(step, { location: '/elsewhere' }).end('quoted text');
});

beforeAll(async () => {
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${gateway.address().port}/send?route=dlt`;
  world = await createWorld({ smsSender: gatewaySender({ url }) });
});
beforeEach(() => void ([plan, received] = [[], []]));
afterEach(() => world.app.ctx.background.idle());
afterAll(async () => {
  gateway.close().closeAllConnections();
  await world.close();
});

const failureOf = options =>
  gatewaySender({ url, ...options })
    .send(message)
    .then(
      () => 'sent',
      error => (error instanceof SmsRefused ? 'refused' : 'retry'),
    );
const requestCode = () =>
  world.nobody.call(accountsApi.requestCode, { body: { phone: world.newPhone() } });

test('a text goes as JSON, with the token and an id for dropping repeats', async () => {
  await gatewaySender({ url, token: 'secret' }).send(message);
  const { phone: to, ...rest } = message;
  expect(received).toMatchObject([
    {
      url: '/send?route=dlt',
      headers: { authorization: 'Bearer secret', 'idempotency-key': 'text-1' },
      body: { to, ...rest },
    },
  ]);
});

test.each([
  [400, 'refused'],
  [422, 'refused'],
  [307, 'retry'],
  [401, 'retry'],
  [429, 'retry'],
  [503, 'retry'],
  ['drop', 'retry'],
])('%s from the gateway means: %s', async (step, outcome) => {
  plan = [step];
  expect(await failureOf()).toBe(outcome);
  expect(received).toHaveLength(1);
});

test('a gateway that is silent or down is worth a retry', async () => {
  expect(await failureOf({ url: `http://127.0.0.1:${await freePort()}/` })).toBe('retry');
  const silent = createServer(() => undefined).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const options = { url: `http://127.0.0.1:${silent.address().port}/`, timeoutMs: 50 };
  expect(await failureOf(options)).toBe('retry');
  silent.close().closeAllConnections();
});

test('a failed text is sent again under the same id until it is taken', async () => {
  plan = [500, 'drop'];
  await requestCode();
  for (let minute = 0; minute < 4; minute++) await world.advance(MINUTE);
  expect(received).toHaveLength(3);
  expect(new Set(received.map(({ body }) => body.id)).size).toBe(1);
});

test('a refused text is not sent again', async () => {
  plan = [422];
  await requestCode();
  await world.advance(2 * MINUTE);
  expect(received).toHaveLength(1);
});

test('a slow gateway holds up neither the request nor the retry', async () => {
  plan = ['hang'];
  await requestCode();
  await expect.poll(() => received.length, { timeout: 30_000 }).toBe(1);
  gateway.closeAllConnections();
  await world.advance(MINUTE);
  expect(received).toHaveLength(2);
});
