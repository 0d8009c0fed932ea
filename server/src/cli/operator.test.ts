import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { accountsApi } from '@school-safety/core/accounts';
import { noticesApi } from '@school-safety/core/notices';
import { schoolsApi } from '@school-safety/core/schools';
import { expect, test } from 'vitest';
import { runCommand, startCommand } from '../testing/command';
import { httpTransport } from '../testing/http-transport';
import { Person } from '../testing/person';
import { tempFolder } from '../testing/temp-folder';

async function serve(env) {
  const command = startCommand({ ...env, PORT: '0' }, 'serve');
  const url = await command.printed(/running at (\S+)/);
  const transport = httpTransport(() => url);

  async function openSchool(phone, name, code) {
    const person = new Person(transport);
    await person.call(accountsApi.requestCode, { body: { phone } });
    const texted = await command.printed(new RegExp(`SMS to \\+91${phone}: (\\d{6})`));
    person.tokens = await person.call(accountsApi.verifyCode, { body: { phone, code: texted } });
    const hours = { startTime: '08:00', endTime: '14:00' };
    await person.call(schoolsApi.create, {
      body: { name, city: 'Pune', gateCount: 1, code, ...hours },
    });
    return person;
  }
  return { ...command, transport, openSchool };
}

const failsWith = message => ({ status: 1, stderr: expect.stringContaining(message) });

test(
  'an operator starts, invites and backs up while serving, stops, and restores elsewhere',
  { timeout: 300_000 },
  async () => {
    const env = { DATA_DIR: join(tempFolder(), 'new', 'data') };
    const file = join(tempFolder(), 'backup.gz');
    const first = await serve(env);
    const code = await first.printed(/first school: (\S+)/);
    await first.openSchool('9000000011', 'First School', code);
    const invite = await runCommand(env, 'invite');
    const admin = await first.openSchool('9000000012', 'Second School', invite.stdout.trim());

    const { port } = JSON.parse(readFileSync(join(env.DATA_DIR, 'control.json'), 'utf8'));
    expect((await fetch(`http://127.0.0.1:${port}/backup`, { method: 'POST' })).status).toBe(404);
    expect(await runCommand(env, 'backup', file)).toMatchObject({ status: 0 });
    expect(statSync(file).mode & 0o777).toBe(0o600);
    expect(await runCommand(env, 'backup', file)).toMatchObject(failsWith('already exists'));

    const held = admin.call(noticesApi.poll, { query: { wait: 8 } });
    await admin.call(accountsApi.getMe);
    first.child.kill('SIGTERM');
    expect(await held).toEqual({ notices: [] });
    expect(await first.ended).toMatchObject({
      status: 0,
      stderr: expect.not.stringMatching(/err/i),
    });
    expect(await runCommand(env, 'restore', file)).toMatchObject(failsWith('never overwrites'));

    const elsewhere = { DATA_DIR: tempFolder() };
    const otherKey = { ...elsewhere, MASTER_KEY: 'ab'.repeat(32) };
    expect(await runCommand(otherKey, 'restore', file)).toMatchObject(failsWith('MASTER_KEY'));
    expect(await runCommand(elsewhere, 'restore', file)).toMatchObject({ status: 0 });
    const second = await serve(elsewhere);
    const sameAdmin = new Person(second.transport, '', '', admin.tokens);
    expect(await sameAdmin.call(schoolsApi.get)).toMatchObject({ name: 'Second School' });
    second.child.kill('SIGINT');
    expect((await second.ended).stdout).not.toContain('first school');
  },
);

test('a mistyped folder is neither backed up nor created', async () => {
  const folder = tempFolder();
  const DATA_DIR = join(folder, 'typo');
  const result = await runCommand({ DATA_DIR }, 'backup', join(folder, 'backup.gz'));
  expect(result).toMatchObject(failsWith('nothing to back up'));
  expect(existsSync(DATA_DIR)).toBe(false);
  expect(readdirSync(folder)).toEqual([]);
});

test('bad settings are listed without a stack trace', async () => {
  expect(await runCommand({ PORT: 'eighty', LOG_LEVEL: 'loud' }, 'serve')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^PORT .*\nLOG_LEVEL .*\n$/),
  });
});
