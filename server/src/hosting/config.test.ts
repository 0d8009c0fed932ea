import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { readConfig } from './config';
import { checkTransport } from './transport';

test('with nothing set, or only blanks, it serves an embedded database on loopback', () => {
  expect(readConfig({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    database: { dataDir: resolve('data') },
    smsGateway: undefined,
  });
});

test.each([
  ['PORT', '80a'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://root:hunter2@db/school'],
  ['MASTER_KEY', 'hunter2'],
  ['TLS_CERT_FILE', 'alone.pem'],
  ['TRUST_PROXY', 'true'],
  ['ALLOW_PLAIN_HTTP', 'perhaps'],
  ['SMS_GATEWAY_URL', 'http://sms.example/send'],
  ['SMS_GATEWAY_URL', 'https://me:hunter2@sms.example/send'],
  ['SMS_GATEWAY_TOKEN', 'hunter2'],
  ['SMS_DAILY_CAP', '-1'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name, without its value', (name, value) => {
  const read = () => readConfig({ [name]: value });
  expect(read).toThrow(new RegExp(`^${name} `));
  expect(read).not.toThrow(value);
});

test.each(['0.0.0.0', '::', '192.0.2.7', 'school.example', '127.0.0.1.example'])(
  'HOST=%s needs TLS, a proxy or an explicit choice',
  HOST => {
    const check = env => () => checkTransport(readConfig({ HOST, ...env }));
    expect(check()).toThrow('unencrypted');
    expect(check({ ALLOW_PLAIN_HTTP: 'false' })).toThrow('unencrypted');
    expect(check({ ALLOW_PLAIN_HTTP: 'true' })).not.toThrow();
    expect(check({ TRUST_PROXY: '10.0.0.0/8, ::1' })).not.toThrow();
    expect(check({ TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' })).not.toThrow();
  },
);

test.each(['localhost', '127.0.0.2', '::1'])('HOST=%s may be plain', HOST => {
  expect(() => checkTransport(readConfig({ HOST }))).not.toThrow();
});
