import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  DEFAULT_TIME_ZONE,
  addDays,
  after,
  dayOf,
  daysBetween,
  instantOf,
  weekdayOf,
} from '@school-safety/core/common';
import { openDatabase } from '@school-safety/server/platform/database/index';
import type { SmsSender } from '@school-safety/server/platform/sms/sender';
import { IN_MEMORY } from '@school-safety/server/testing/database';
import type { Person } from '@school-safety/server/testing/person';
import { createWorld, type World } from '@school-safety/server/testing/world';
import { signedInStorage } from './browser-session';
import { addCommunity } from './community';
import { playDay } from './days';
import { found, openSchool } from './school';

const SCHOOL_DAYS = 7;
const SUNDAY = 7;
const LOOPBACK = '127.0.0.1';

export interface DemoOptions {
  port: number;
  /** The real time, which only chooses the date. */
  realNow: Date;
  previewDir?: string;
  smsSender: SmsSender;
}

/** Serves the app. With a person, `/demo` signs the browser in as them. */
async function serve(world: World, port: number, person?: Person): Promise<Server> {
  const server = createServer((request, response) => {
    if (!person || request.url !== '/demo') {
      return world.app.http.routing(request, response);
    }
    signedInStorage(world, person).then(
      items => {
        const stored = JSON.stringify(items).replaceAll('<', '\\u003c');
        response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(`<script>
          localStorage.clear();
          for (const { name, value } of ${stored}) localStorage.setItem(name, value);
          location.replace('/');
        </script>`);
      },
      (error: Error) => response.writeHead(500).end(error.message),
    );
  });
  await once(server.listen(port, LOOPBACK), 'listening');
  return server;
}

const addressOf = (server: Server) =>
  `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`;

/** A school in memory, with a week behind it and its clock running on from late morning. */
export async function startDemo({ port, realNow, previewDir, smsSender }: DemoOptions) {
  const today = dayOf(realNow, DEFAULT_TIME_ZONE);
  const days = daysBetween(addDays(today, -2 * SCHOOL_DAYS), today)
    .filter(day => weekdayOf(day) !== SUNDAY)
    .slice(-SCHOOL_DAYS);
  let runningSince: number | undefined = undefined;
  const world: World = await createWorld({
    now: instantOf(found(days[0]), '07:00', DEFAULT_TIME_ZONE),
    clock: { now: () => after(world.now, runningSince ? Date.now() - runningSince : 0) },
    database: await openDatabase(IN_MEMORY),
    smsSender: { send: async message => (runningSince ? smsSender.send(message) : undefined) },
    previewDir,
  });
  await world.app.http.ready();

  const school = await openSchool(world);
  for (const day of days) {
    await playDay(world, school, day, day === days.at(-1));
  }
  const people = await addCommunity(world, school);
  // The week's notices count as read, or each would arrive as news at sign-in.
  for (const person of [...Object.values(people), ...school.pupils.map(pupil => pupil.collector)]) {
    while (person && (await person.takeNotices()).length > 0);
  }
  await world.app.ctx.background.idle();
  runningSince = Date.now();
  world.app.startSweeps();

  const main = await serve(world, port);
  const servers = [main];
  const accounts = [];
  // A browser keeps one sign-in for each port, so each role gets its own.
  for (const [role, person] of Object.entries(people)) {
    const server = await serve(world, 0, person);
    servers.push(server);
    accounts.push({ role, person, link: `${addressOf(server)}/demo` });
  }
  return {
    url: addressOf(main),
    accounts,
    async close() {
      servers.forEach(server => server.close().closeAllConnections());
      await world.close();
    },
  };
}
