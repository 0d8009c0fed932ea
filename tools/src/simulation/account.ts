import type { GateEvent } from '@school-safety/core/attendance';
import { timeOf } from './agenda';
import type { Pupil } from './school';

// The account keeps its own few rules, and uses none of the product's to say what is right.
const LATE_AFTER = timeOf('08:15');
export const CUT_OFF = timeOf('09:00');

/** What really happened to one child, and what of it had reached a server. */
export class Story {
  /** The first true sighting at a gate in each direction, by the gate's clock. */
  entryAt: number | null = null;
  exitAt: number | null = null;
  pickedUp = false;
  onLeave = false;
  /** Staff saw the child inside, at a roll call or a pickup. */
  private seenByStaff = false;
  /** Every gate event that reached a server to be stored, by clientId. */
  readonly delivered = new Map<string, GateEvent>();
  absenceNoticesDue = 0;
  private toldAbsent = false;

  constructor(readonly pupil: Pupil) {}

  passed(direction: 'entry' | 'exit', at: number): void {
    const key = direction === 'entry' ? 'entryAt' : 'exitAt';
    this[key] = Math.min(this[key] ?? at, at);
  }

  seen(): void {
    this.seenByStaff = true;
    this.toldAbsent = false;
  }

  /** A verified handover, which is also the child's exit. */
  handedOver(at: number): void {
    this.seen();
    this.passed('exit', at);
    this.pickedUp = true;
  }

  deliver(events: GateEvent[]): void {
    events.forEach(event => this.delivered.set(event.clientId, event));
    this.toldAbsent &&= !this.isAccountedFor();
  }

  /** The servers have swept at or after the cut-off. */
  swept(): void {
    if (!this.toldAbsent && !this.isAccountedFor()) {
      this.toldAbsent = true;
      this.absenceNoticesDue++;
    }
  }

  get status(): 'present' | 'late' | 'absent' | 'leave' {
    if (this.entryAt !== null && this.entryAt > LATE_AFTER) {
      return 'late';
    }
    const came = this.entryAt !== null || this.exitAt !== null || this.seenByStaff;
    return came ? 'present' : this.onLeave ? 'leave' : 'absent';
  }

  private isAccountedFor(): boolean {
    const events = [...this.delivered.values()];
    const undone = events.map(event => event.type === 'undo' && event.undoes);
    const isScanned = events.some(
      ({ type, clientId }) => type !== 'undo' && !undone.includes(clientId),
    );
    return isScanned || this.seenByStaff || this.onLeave;
  }
}

/** The simulation's own account of the day. */
export class Account {
  readonly stories: Story[];
  /** Each safety rule that broke, in words. */
  readonly breaches: string[] = [];
  /** How often each thing happened, to show that the day was as hard as meant. */
  readonly tally: Record<string, number> = {};
  private readonly byId: Map<string, Story>;

  constructor(pupils: Pupil[]) {
    this.stories = pupils.map(pupil => new Story(pupil));
    this.byId = new Map(this.stories.map(story => [story.pupil.id, story]));
  }

  storyOf(studentId: string): Story | undefined {
    return this.byId.get(studentId);
  }

  count(what: string, times = 1): void {
    this.tally[what] = (this.tally[what] ?? 0) + times;
  }

  expect(subject: string, found: unknown, wanted: unknown): void {
    const [is, should] = [JSON.stringify(found), JSON.stringify(wanted)];
    if (is !== should) {
      this.breaches.push(`${subject} is ${is}, and should be ${should}`);
    }
  }
}
