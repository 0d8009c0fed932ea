import type { Direction } from './calendar';
import { withinRepeatWindow, type DayEvent, type StudentDay } from './day';

/** What guardians must hear when a day changes. */
export type News<E extends DayEvent = DayEvent> =
  | { kind: 'passed'; direction: Direction; event: E }
  /** A scan that synced late, or an undo, moved the time that they were told. */
  | { kind: 'retimed'; direction: Direction; event: E; was: Date }
  | { kind: 'withdrawn'; direction: Direction; event: E }
  | { kind: 'marked_present'; event: E }
  /** They were told that the child is in school, and staff now say otherwise. */
  | { kind: 'marked_away'; event: E };

export const directionOf = (passage: DayEvent): Direction =>
  passage.type === 'entry' ? 'entry' : 'exit';

const isSamePassage = (one: DayEvent, other: DayEvent) =>
  one.type === other.type && withinRepeatWindow(one.at, other.at);

/** Pairs each of the events with a different one of the others, and returns those left over. */
function unmatched<E extends DayEvent>(events: E[], others: E[]): E[] {
  const spare = others.filter(other => !events.some(event => event.clientId === other.clientId));
  return events
    .filter(event => !others.some(other => other.clientId === event.clientId))
    .filter(event => {
      const index = spare.findIndex(other => isSamePassage(event, other));
      return index < 0 || spare.splice(index, 1).length === 0;
    });
}

function passageNews<E extends DayEvent>(
  { passages: before }: StudentDay<E>,
  { passages: after, standing }: StudentDay<E>,
): News<E>[] {
  // Whoever records a handover also tells of it, and of its undoing.
  const told = (event: E) => event.source !== 'handover';
  const gone = unmatched(before, after).filter(told);
  const fresh = unmatched(after, before)
    .filter(told)
    .map((event): News<E> => {
      const direction = directionOf(event);
      const index = gone.findIndex(other => other.type === event.type);
      const [replaced] = index < 0 ? [] : gone.splice(index, 1);
      return replaced
        ? { kind: 'retimed', direction, event, was: replaced.at }
        : { kind: 'passed', direction, event };
    });
  // A passage that merely stopped counting was still a true sighting of the child.
  const withdrawn = gone
    .filter(event => !standing.includes(event))
    .map((event): News<E> => ({
      kind: 'withdrawn',
      direction: directionOf(event),
      event,
    }));
  return [...withdrawn, ...fresh];
}

export function newsBetween<E extends DayEvent>(
  before: StudentDay<E>,
  after: StudentDay<E>,
): News<E>[] {
  const news = passageNews(before, after);
  const { mark, whereabouts } = after;
  const last = news[news.length - 1];
  if (!mark || last?.event.type === 'exit') {
    return news;
  }
  // A mark can overrule the very entry that is being told, and then it must have the last word.
  const toldInside = last ? last.kind !== 'withdrawn' : before.whereabouts === 'inside';
  if (toldInside && whereabouts === 'not_arrived') {
    return [...news, { kind: 'marked_away', event: mark }];
  }
  if (!toldInside && whereabouts === 'inside') {
    return [...news, { kind: 'marked_present', event: mark }];
  }
  return news;
}
