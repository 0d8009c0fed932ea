import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { freePort } from './free-port';

export interface TestPostgres {
  url: string;
  start(): void;
  /** Stops as a crash would: no goodbye, no checkpoint. */
  crash(): void;
  remove(): void;
}

const DEBIAN_FOLDER = '/usr/lib/postgresql';

function findPrograms(): string {
  const debian = (existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER) : [])
    .sort((a, b) => Number(b) - Number(a))
    .map(version => join(DEBIAN_FOLDER, version, 'bin'));
  const folder = [...(process.env.PATH ?? '').split(delimiter), ...debian].find(candidate =>
    existsSync(join(candidate, 'initdb')),
  );
  if (!folder) throw new Error('PostgreSQL is not installed: put its initdb on PATH.');
  return folder;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A PostgreSQL of the caller's own, on a free loopback port, with its stock durability. */
export async function startPostgres(programs = findPrograms()): Promise<TestPostgres> {
  const folder = mkdtempSync(join(tmpdir(), 'school-safety-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...args: string[]) =>
    void execFileSync(join(programs, program), ['-D', 'data', ...args], { cwd: folder, ...user });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k '' -N 300`;
  const start = () => run('pg_ctl', 'start', '--wait', '--log=log', '-o', options);
  const crash = () => run('pg_ctl', 'stop', '--wait', '--mode=immediate');
  function remove(): void {
    process.off('exit', remove);
    if (existsSync(join(folder, 'data/postmaster.pid'))) crash();
    rmSync(folder, { recursive: true, force: true });
  }

  // It runs detached, so it would outlive a test run that is interrupted.
  process.on('exit', remove);
  run('initdb', '-U', 'postgres', '--auth=trust', '--no-sync', '--locale=C', '-E', 'UTF8');
  start();
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, crash, remove };
}
