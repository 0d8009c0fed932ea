import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { SmsMessage } from '../platform/sms/sender';
import { httpTransport } from '../testing/http-transport';
import { Person } from '../testing/person';
import type { Order, Report } from './child';

const CHILD = fileURLToPath(new URL('../../../dist/faults/main.js', import.meta.url));

/** A server that a test can kill and start again. */
export class ServerProcess {
  url = '';
  log = '';
  private child?: ChildProcess;
  private readonly awaited: { resolve(): void; reject(error: Error): void }[] = [];

  constructor(
    private readonly env: NodeJS.ProcessEnv,
    private readonly texts: SmsMessage[] = [],
  ) {}

  readonly transport = httpTransport(() => this.url);

  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** The same person, calling this process. */
  as({ id, phone, tokens }: Person): Person {
    return new Person(this.transport, id, phone, tokens);
  }

  start(now: Date): Promise<void> {
    this.child = fork(CHILD, [String(now.getTime())], {
      execArgv: [],
      env: { TZ: process.env.TZ, PORT: '0', ...this.env },
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    });
    this.child.stderr?.setEncoding('utf8').on('data', (text: string) => (this.log += text));
    this.child.on('message', (report: Report) => {
      if ('text' in report) return void this.texts.push(report.text);
      if ('url' in report) this.url = report.url;
      this.awaited.shift()?.resolve();
    });
    this.child.on('close', () => {
      this.child = undefined;
      const error = new Error(`The server ended: ${this.log}`);
      this.awaited.splice(0).forEach(({ reject }) => reject(error));
    });
    return this.nextReport();
  }

  /** Waits for the work under way, then sets the clock and, if asked, runs every sweep. */
  setTime(now: Date, sweep = false): Promise<void> {
    this.child?.send({ now: now.getTime(), sweep } satisfies Order);
    return this.nextReport();
  }

  async kill(): Promise<void> {
    if (this.child?.kill('SIGKILL')) await once(this.child, 'close');
  }

  private nextReport(): Promise<void> {
    return new Promise((resolve, reject) => this.awaited.push({ resolve, reject }));
  }
}
