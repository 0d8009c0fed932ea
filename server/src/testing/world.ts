import { randomBytes } from 'node:crypto';
import { accountsApi } from '@school-safety/core/accounts';
import {
  DEFAULT_TIME_ZONE,
  after,
  dayOf,
  instantOf,
  normalisePhone,
  type ChosenRole,
  type Language,
} from '@school-safety/core/common';
import { createApp, type App, type AppOptions } from '../app';
import type { Database } from '../platform/database';
import { MASTER_SECRET_BYTES, deriveKeys } from '../platform/keys';
import type { SmsMessage } from '../platform/sms/sender';
import { openTestDatabase } from './database';
import { Person, type Transport } from './person';
import { createTestSchool, type SchoolOptions, type TestSchool } from './school';

export interface WorldOptions extends Partial<AppOptions> {
  /** By default 07:30 in India on Thursday 7 January 2027. */
  now?: Date;
}

export interface SignInOptions {
  phone?: string;
  /** Null leaves the account as new, with no name or role. */
  name?: string | null;
  role?: ChosenRole;
  language?: Language;
}

/** The real server on an in-memory database, with a clock that stands still until it is moved. */
export class World {
  readonly nobody: Person;
  private phonesGiven = 0;

  constructor(
    readonly app: App,
    readonly database: Database,
    private readonly time: { now: Date },
    private readonly sent: SmsMessage[],
  ) {
    this.nobody = new Person(this.transport);
  }

  readonly transport: Transport = async ({ method, url, body }, accessToken) => {
    const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
    const reply = await this.app.http.inject({ method, url, headers, payload: body as object });
    return { status: reply.statusCode, body: reply.json() };
  };

  get db() {
    return this.database.db;
  }

  get now(): Date {
    return this.time.now;
  }

  get today(): string {
    return dayOf(this.now, DEFAULT_TIME_ZONE);
  }

  /** HH:mm in India, today or on another day. */
  at(clockTime: string, day = this.today): Date {
    return instantOf(day, clockTime, DEFAULT_TIME_ZONE);
  }

  /** Sets the clock without running the sweeps, as if the server had been down. */
  jumpTo(time: Date | string): void {
    this.time.now = typeof time === 'string' ? this.at(time) : time;
  }

  /** Sets the clock, to an instant or to HH:mm today, and runs the sweeps. */
  async setTime(time: Date | string): Promise<void> {
    await this.app.ctx.background.idle();
    this.jumpTo(time);
    await this.app.runSweeps();
  }

  advance(milliseconds: number): Promise<void> {
    return this.setTime(after(this.now, milliseconds));
  }

  /** Every SMS sent so far, or those to one number. */
  async texts(phone?: string): Promise<SmsMessage[]> {
    await this.app.ctx.background.idle();
    return this.sent.filter(text => !phone || text.phone === normalisePhone(phone));
  }

  async signInCode(phone: string): Promise<string> {
    const text = (await this.texts(phone)).findLast(sms => sms.templateId.startsWith('sign_in'));
    return text?.variables.code ?? '';
  }

  newPhone(): string {
    return `+91${9_100_000_000 + ++this.phonesGiven}`;
  }

  async signIn(options: SignInOptions = {}): Promise<Person> {
    const { phone = this.newPhone(), name = 'Test User', role = 'public', language } = options;
    await this.nobody.call(accountsApi.requestCode, { body: { phone, language } });
    const { user, ...tokens } = await this.nobody.call(accountsApi.verifyCode, {
      body: { phone, code: await this.signInCode(phone) },
    });
    const person = new Person(this.transport, user.id, user.phone, tokens);
    if (name && !user.name) {
      await person.call(accountsApi.updateMe, { body: { name, roles: [role] } });
    }
    return person;
  }

  createSchool(options?: SchoolOptions): Promise<TestSchool> {
    return createTestSchool(this, options);
  }

  /** Serves over HTTP on loopback, and resolves to the address. */
  listen(port = 0): Promise<string> {
    return this.app.http.listen({ host: '127.0.0.1', port });
  }

  async close(): Promise<void> {
    const closed = this.app.close();
    this.app.http.server.closeAllConnections();
    await closed;
    await this.database.close();
  }
}

export async function createWorld({ now, ...options }: WorldOptions = {}): Promise<World> {
  const time = { now: now ?? instantOf('2027-01-07', '07:30', DEFAULT_TIME_ZONE) };
  const sent: SmsMessage[] = [];
  const database = options.database ?? (await openTestDatabase());
  const app = await createApp({
    keys: deriveKeys(randomBytes(MASTER_SECRET_BYTES)),
    clock: { now: () => time.now },
    logLevel: 'error',
    ...options,
    database,
    smsSender: {
      async send(message) {
        await options.smsSender?.send(message);
        sent.push(message);
      },
    },
  });
  return new World(app, database, time, sent);
}
