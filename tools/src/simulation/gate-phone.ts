import {
  attendanceApi,
  type EventResult,
  type GateEvent,
  type GateScan,
} from '@school-safety/core/attendance';
import { DAY, HOUR, MINUTE } from '@school-safety/core/common';
import type { Person } from '@school-safety/server/testing/person';
import type { Account, Story } from './account';
import type { Random } from './random';

const LOST_REQUESTS = 0.05;
const LOST_REPLIES = 0.08;
const REPLAYED_BATCHES = 0.1;
const SPOILED_BATCHES = 0.1;

/** What a guard sees a child do. */
export interface Sighting {
  story: Story;
  at: number;
  direction: 'entry' | 'exit';
  /** `passing` is the real thing; `again` a child still standing about; `mistaken` a wrong match. */
  kind: 'passing' | 'again' | 'mistaken';
}

/** A guard's phone with a wrong clock on a bad network. */
export class GatePhone {
  readonly outages: [from: number, until: number][] = [];
  private queue: GateEvent[] = [];
  private made = 0;
  private offset = 0;
  private readonly skew: number;
  private readonly drift: number;

  constructor(
    readonly gateId: string,
    readonly guard: Person,
    private readonly account: Account,
    private readonly random: Random,
    private readonly trueTime: () => number,
  ) {
    this.skew = random.pick([7 * MINUTE, -5.5 * HOUR, 2 * DAY, -400 * DAY]);
    this.drift = random.between(-3, 3) / 3600;
  }

  get waiting(): number {
    return this.queue.length;
  }

  get online(): boolean {
    const now = this.trueTime();
    return !this.outages.some(([from, until]) => from <= now && now < until);
  }

  /** Learns how wrong the phone's clock is. */
  async checkIn(): Promise<void> {
    const { serverTime } = await this.guard.call(attendanceApi.record, { body: { events: [] } });
    this.offset = Date.parse(serverTime) - this.clockAt(this.trueTime());
  }

  async scan({ story, at, direction, kind }: Sighting): Promise<void> {
    const source = this.online && this.random.chance(0.95) ? 'face' : 'manual';
    const scan: GateScan = { ...this.stamp(story, at), type: direction, source };
    this.account.count(`scans: ${kind}`);
    const result = await this.sendOrQueue(scan, { canAsk: true });
    if (result?.outcome === 'ask') {
      this.account.count('questions to the guard');
      if (kind === 'passing') {
        await this.sendOrQueue({ ...scan, confirmed: true });
      }
    }
    if (kind === 'passing' || (kind === 'again' && result?.outcome !== 'ask')) {
      story.passed(direction, Date.parse(scan.at));
    }
    if (kind === 'mistaken') {
      await this.sendOrQueue({
        ...this.stamp(story, at + 5000),
        type: 'undo',
        undoes: scan.clientId,
      });
    }
  }

  /** Sends the queue in batches of any size and in any order, until one fails. */
  async sync(): Promise<void> {
    this.queue = this.random.shuffled(this.queue);
    while (this.queue.length > 0) {
      const batch = this.queue.slice(0, this.random.between(1, 120));
      if (!(await this.send(batch))) {
        return;
      }
      this.queue.splice(0, batch.length);
      this.account.count('events synced from a queue', batch.length);
      if (this.random.chance(REPLAYED_BATCHES)) {
        this.account.count('batches sent twice at once');
        await Promise.all([this.post(batch), this.post([...batch].reverse())]);
      }
    }
  }

  private clockAt(trueTime: number): number {
    return Math.round(trueTime + this.skew + (trueTime % DAY) * this.drift);
  }

  private stamp({ pupil }: Story, trueTime: number) {
    return {
      clientId: `${this.gateId}.${this.made++}`,
      studentId: pupil.id,
      gateId: this.gateId,
      at: new Date(this.clockAt(trueTime) + this.offset).toISOString(),
    };
  }

  private async sendOrQueue(event: GateEvent, live: { canAsk?: boolean } = {}) {
    const results = await this.send([{ ...event, ...live }]);
    if (!results) {
      this.queue.push(event);
    }
    return results?.[0];
  }

  /** Nothing, if the phone got no answer. The server may still have taken the events. */
  private async send(events: GateEvent[]): Promise<EventResult[] | undefined> {
    if (!this.online || this.random.chance(LOST_REQUESTS)) {
      return undefined;
    }
    const spoiled = events.length > 1 && this.random.chance(SPOILED_BATCHES);
    const [first] = events;
    const uncorrected = new Date(this.trueTime() + 2 * DAY).toISOString();
    const bad = spoiled
      ? [{ ...first, clientId: 'bad-clock', at: uncorrected }, { at: 'torn' }]
      : [];
    const results = await this.post(events, bad);
    if (this.random.chance(LOST_REPLIES)) {
      this.account.count('replies lost');
      return undefined;
    }
    return results;
  }

  private async post(events: GateEvent[], bad: object[] = []): Promise<EventResult[]> {
    const { account } = this;
    const answer = await this.guard.call(attendanceApi.record, {
      body: { events: [...bad, ...events] },
    });
    const rejected = answer.results.map(result => result.outcome === 'rejected');
    account.expect('The rejections in a batch', rejected, [
      ...bad.map(() => true),
      ...events.map(() => false),
    ]);
    account.count('bad events', bad.length);

    const results = answer.results.slice(bad.length);
    const taken = events.filter((_, index) => results[index]?.outcome !== 'ask');
    for (const studentId of new Set(taken.map(event => event.studentId))) {
      account.storyOf(studentId)?.deliver(taken.filter(event => event.studentId === studentId));
    }
    return results;
  }
}
