import type { FastifyBaseLogger } from 'fastify';
import type { Background } from './background';
import type { Clock } from './clock';
import type { Closing } from './closing';
import type { Db } from './database';
import type { Bus } from './database/bus';
import type { Pipelined } from './database/transaction';
import type { Keys } from './keys';
import type { SmsSender } from './sms/sender';

/** What a running server is made of. */
export interface Context {
  db: Db;
  /** For `transact`, which is how a service opens a transaction. */
  pipelined: Pipelined;
  bus: Bus;
  clock: Clock;
  keys: Keys;
  log: FastifyBaseLogger;
  background: Background;
  smsSender: SmsSender;
  /** The most routine texts that one school sends in a day. */
  routineSmsDailyCap: number;
  closing: Closing;
}

/** What a query needs, whether or not it is part of a transaction. */
export interface Reader {
  db: Db;
  keys: Keys;
  now: Date;
}

export const readerOf = ({ db, keys, clock }: Context): Reader => ({ db, keys, now: clock.now() });
