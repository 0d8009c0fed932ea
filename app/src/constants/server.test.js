import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

function startWith(SERVER_URL, isDebug) {
  jest.resetModules();
  jest.doMock('react-native-config', () => ({ SERVER_URL }));
  jest.replaceProperty(globalThis, '__DEV__', isDebug);
  return require('./server').SERVER_URL;
}

function buildsWith(address) {
  const folder = mkdtempSync(join(tmpdir(), 'settings-'));
  const ENVFILE = join(folder, 'env');
  writeFileSync(ENVFILE, address === undefined ? '' : `SERVER_URL=${address}\n`);
  const script = require.resolve('../../check-release-settings');
  const { status } = spawnSync(process.execPath, [script], { env: { ENVFILE } });
  rmSync(folder, { recursive: true });
  return status === 0;
}

test.each(['http://school.test', 'school.test', '', undefined])(
  'a release with the address %p neither builds nor starts',
  address => {
    expect(buildsWith(address)).toBe(false);
    expect(() => startWith(address, false)).toThrow('https');
  },
);

test('a release takes https, and a debug build http too', () => {
  expect(buildsWith('https://school.test/')).toBe(true);
  expect(startWith('https://school.test/', false)).toBe('https://school.test');
  expect(startWith('http://localhost:3000', true)).toBe('http://localhost:3000');
});
