import { readerOf } from '@school-safety/server/platform/context';
import { startSession } from '@school-safety/server/accounts/sessions';
import { httpTransport } from '@school-safety/server/testing/http-transport';
import { Person } from '@school-safety/server/testing/person';
import { createWorld, type World } from '@school-safety/server/testing/world';
import { timeOf } from './agenda';

/** Where a day is played: one server, or several that share a database and keys. */
export interface Stage {
  /** Sets the school up and reads the database. The day itself goes to `urls`. */
  world: World;
  /** Requests take these in turn. */
  urls: string[];
  /** Moves the world's clock and every server's, and has each server run its sweeps. */
  setTime(at: Date): Promise<void>;
}

export const SET_UP_AT = new Date(timeOf('06:00'));

export async function openStage(): Promise<Stage> {
  const world = await createWorld({ now: SET_UP_AT });
  return { world, urls: [await world.listen()], setTime: at => world.setTime(at) };
}

/** Gives people phones that speak HTTP to the stage's servers. */
export function phonesOn({ world, urls }: Stage) {
  let sent = 0;
  const transport = httpTransport(() => `${urls[sent++ % urls.length]}`);
  // Thousands of sign-in codes would take longer than the day.
  return async (userId: string): Promise<Person> =>
    new Person(transport, userId, '', await startSession(readerOf(world.app.ctx), userId));
}

export type PhoneOf = ReturnType<typeof phonesOn>;
