import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, request, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { Writable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { Context } from '../platform/context';
import { FolderInUseError } from '../platform/database/errors';
import { OperatorError } from '../platform/operator-error';
import { tasks, type TaskName } from './tasks';

// Only one process can open the embedded database, so the server runs the operator's tasks for the
// command line. It listens on loopback, and the token is in a file as private as the master key.
const controlFileOf = (dataDir: string) => join(dataDir, 'control.json');

/** A reader that stalls would keep the database's only connection from every request. */
const STALLED_MS = 30_000;
const REFUSED = 422;

/** Resolves to the function that stops listening. */
export async function offerTasks(dataDir: string, { db, log }: Context, masterKey: string) {
  const token = randomBytes(32).toString('hex');
  const server = createServer(({ url = '', headers }, reply) => {
    const given = Buffer.from(headers.authorization ?? '');
    const allowed = given.length === token.length && timingSafeEqual(given, Buffer.from(token));
    const [name = '', argument = ''] = url.slice(1).split('/');
    if (!allowed || !Object.hasOwn(tasks, name)) return void reply.writeHead(404).end();
    tasks[name as TaskName](db, masterKey, reply, decodeURIComponent(argument)).catch(
      (error: unknown) => {
        if (error instanceof OperatorError) return void reply.writeHead(REFUSED).end(error.message);
        log.error({ err: error }, `${name} failed`);
        reply.destroy();
      },
    );
  });
  await once(server.setTimeout(STALLED_MS).listen(0, '127.0.0.1'), 'listening');

  const { port } = server.address() as AddressInfo;
  await writeFile(controlFileOf(dataDir), JSON.stringify({ port, token }), { mode: 0o600 });
  return async () => {
    await rm(controlFileOf(dataDir), { force: true });
    server.close().closeAllConnections();
  };
}

export async function askServer(
  dataDir: string,
  name: TaskName,
  argument: string,
  output: Writable,
): Promise<void> {
  const reply = await send(dataDir, `/${name}/${encodeURIComponent(argument)}`).catch(
    () => undefined,
  );
  if (reply?.statusCode === REFUSED) throw new OperatorError(await text(reply));
  if (reply?.statusCode !== 200) {
    reply?.destroy();
    throw new FolderInUseError(dataDir);
  }
  await pipeline(reply, output).catch((cause: unknown) => {
    throw new OperatorError(`The ${name} did not finish: ${(cause as Error).message}`, { cause });
  });
}

async function send(dataDir: string, path: string): Promise<IncomingMessage> {
  const { port, token } = JSON.parse(await readFile(controlFileOf(dataDir), 'utf8'));
  const headers = { authorization: token };
  const call = request({ host: '127.0.0.1', port, method: 'POST', path, headers });
  const [reply] = await once(call.end(), 'response');
  return reply;
}
