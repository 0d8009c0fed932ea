import { DEFAULT_TIME_ZONE, MINUTE, groupedBy, instantOf } from '@school-safety/core/common';

export const SCHOOL_DAY = '2027-01-07';

/** HH:mm on the simulated day, in milliseconds. */
export const timeOf = (clockTime: string): number =>
  instantOf(SCHOOL_DAY, clockTime, DEFAULT_TIME_ZONE).getTime();

interface Action {
  at: number;
  actor: unknown;
  act: () => Promise<unknown>;
}

const MAX_AT_ONCE = 16;

/** Runs jobs a few at a time. */
export async function inParallel<Item>(items: Item[], job: (item: Item) => Promise<unknown>) {
  const waiting = items.values();
  const worker = async () => {
    for (const item of waiting) {
      await job(item);
    }
  };
  await Promise.all(Array.from({ length: MAX_AT_ONCE }, worker));
}

/** What happens when. Within a minute, each actor keeps its own order and races all the others. */
export class Agenda {
  private pending: Action[] = [];

  /** An action may plan further ones. */
  plan(at: number, actor: unknown, act: Action['act']): void {
    this.pending.push({ at, actor, act });
  }

  /** Plays minute by minute. `advance` is given each minute before its actions. */
  async play(advance: (minute: number) => Promise<void>): Promise<void> {
    while (this.pending.length > 0) {
      this.pending.sort((one, other) => one.at - other.at);
      const minute = Math.ceil((this.pending[0]?.at ?? 0) / MINUTE) * MINUTE;
      const due = this.pending.filter(({ at }) => at <= minute);
      const byActor = groupedBy(due, action => action.actor);
      this.pending = this.pending.filter(({ at }) => at > minute);
      await advance(minute);
      await inParallel([...byActor.values()], async actions => {
        for (const { act } of actions) {
          await act();
        }
      });
    }
  }
}
