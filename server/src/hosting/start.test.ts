import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { IN_MEMORY, openTestDatabase } from '../testing/database';
import { tempFolder } from '../testing/temp-folder';
import { readConfig } from './config';
import { loadMasterKey } from './master-key';
import { startServer } from './start';

async function start(env) {
  const config = readConfig({ PORT: '0', DATA_DIR: tempFolder(), ...env });
  const server = await startServer({ ...config, database: IN_MEMORY });
  onTestFinished(server.stop);
  return server;
}

function issueCertificate(folder) {
  const args = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 1
    -subj /CN=test -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out cert.pem`;
  execFileSync('openssl', args.split(/\s+/), { cwd: folder, stdio: 'ignore' });
  return readFileSync(join(folder, 'cert.pem'));
}

test('with a certificate it speaks TLS alone, and takes up a renewed one', async () => {
  const folder = tempFolder();
  const env = { TLS_CERT_FILE: join(folder, 'cert.pem'), TLS_KEY_FILE: join(folder, 'key.pem') };
  await expect(start(env)).rejects.toThrow('TLS_CERT_FILE and TLS_KEY_FILE cannot be used');

  const first = issueCertificate(folder);
  const { url, reloadCertificate } = await start(env);
  const health = async ca =>
    (await once(get(`${url}/health`, { ca, agent: false }), 'response'))[0].resume();
  expect(await health(first)).toMatchObject({
    statusCode: 200,
    headers: { 'strict-transport-security': expect.stringContaining('max-age') },
  });
  await expect(fetch(`${url.replace('https', 'http')}/health`)).rejects.toThrow();

  const renewed = issueCertificate(folder);
  reloadCertificate();
  expect((await health(renewed)).statusCode).toBe(200);
  await expect(health(first)).rejects.toThrow('certificate');
});

test('behind a proxy, only what that proxy received over HTTPS is served', async () => {
  const { app } = await start({ TRUST_PROXY: '192.0.2.0/28,127.0.0.1' });
  const status = async (remoteAddress, protocol, url = '/openapi.json') => {
    const headers = protocol && { 'x-forwarded-proto': protocol, 'x-forwarded-for': '203.0.113.9' };
    return (await app.http.inject({ url, remoteAddress, headers })).statusCode;
  };
  expect(await status('192.0.2.1', 'https')).toBe(200);
  expect(await status('192.0.2.1', 'http')).toBe(403);
  expect(await status('127.0.0.1', 'http')).toBe(403);
  expect(await status('192.0.2.99', 'https')).toBe(403);
  expect(await status('192.0.2.99', undefined, '/health')).toBe(200);
  expect(await status('127.0.0.1')).toBe(200);
});

test('a port in use is named as the fault', async () => {
  const { url } = await start();
  await expect(start({ PORT: new URL(url).port })).rejects.toThrow('Set another PORT');
});

test('the master key is made once, kept private, and no other is accepted', async () => {
  const { db, close } = await openTestDatabase();
  onTestFinished(close);
  const dataDir = tempFolder();
  const file = join(dataDir, 'master.key');

  const [key, twin] = await Promise.all([1, 2].map(() => loadMasterKey({ dataDir }, db)));
  expect(twin).toBe(key);
  expect(statSync(file).mode & 0o777).toBe(0o600);
  await expect(loadMasterKey({ dataDir, masterKey: 'ab'.repeat(32) }, db)).rejects.toThrow(
    'does not match',
  );

  writeFileSync(file, key.slice(1));
  await expect(loadMasterKey({ dataDir }, db)).rejects.toThrow('damaged');
  rmSync(file);
  await expect(loadMasterKey({ dataDir }, db)).rejects.toThrow('missing');
  expect(await loadMasterKey({ dataDir, masterKey: key }, db)).toBe(key);
});
