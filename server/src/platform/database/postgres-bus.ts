import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { LocalBus } from './bus';

const CHANNEL = 'school_safety';
/** PostgreSQL refuses a payload of 8,000 bytes. */
const MAX_PAYLOAD_BYTES = 7900;
const BATCH_MS = 20;
const RECONNECT_MS = 500;

/**
 * Carries topics between processes on one connection of its own. NOTIFY takes a global lock at
 * commit, so it is kept out of the transactions that do the work, and batched.
 */
export class PostgresBus extends LocalBus {
  private readonly unsent = new Set<string>();
  private client: pg.Client | undefined;
  private sending: Promise<void> | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private closed = false;

  constructor(private readonly config: pg.ClientConfig) {
    super();
  }

  override publish(topic: string): void {
    this.wake(topic);
    this.unsent.add(topic);
    this.send();
  }

  async connect(): Promise<void> {
    const client = new pg.Client(this.config);
    // A failed connection also ends, which is where it is handled.
    client.on('error', () => undefined);
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
      client.on('notification', ({ processId, payload = '' }) => {
        if (processId !== rows[0]?.pid) payload.split('\n').forEach(topic => this.wake(topic));
      });
    } catch (error) {
      await client.end();
      throw error;
    }
    if (this.closed) return client.end();
    client.once('end', () => {
      this.client = undefined;
      this.wakeAll();
      this.reconnectLater();
    });
    this.client = client;
    // Whatever was published while nobody listened is gone, so everyone must look again.
    this.wakeAll();
    this.send();
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.reconnectTimer);
    await this.sending;
    await this.client?.removeAllListeners('end').end();
    this.client = undefined;
  }

  private reconnectLater(): void {
    if (this.closed) return;
    this.reconnectTimer = setTimeout(
      () => this.connect().catch(() => this.reconnectLater()),
      RECONNECT_MS,
    );
  }

  private send(): void {
    if (this.client && this.unsent.size > 0) this.sending ??= this.drain();
  }

  private async drain(): Promise<void> {
    do {
      await sleep(BATCH_MS);
      const topics = [...this.unsent];
      if (!this.client) break;
      this.unsent.clear();
      try {
        await this.client.query('select pg_notify($1, payload) from unnest($2::text[]) payload', [
          CHANNEL,
          pack(topics),
        ]);
      } catch {
        // They go out with the next batch, or once the connection is back.
        topics.forEach(topic => this.unsent.add(topic));
        break;
      }
    } while (this.unsent.size > 0);
    this.sending = undefined;
  }
}

function pack(topics: string[]): string[] {
  const payloads: string[][] = [];
  let room = 0;
  for (const topic of topics) {
    const bytes = Buffer.byteLength(topic) + 1;
    if (bytes > room) {
      payloads.push([]);
      room = MAX_PAYLOAD_BYTES;
    }
    payloads.at(-1)?.push(topic);
    room -= bytes;
  }
  return payloads.map(lines => lines.join('\n'));
}
