import { MINUTE } from '../common';
import { DIRECTIONS, type DayTerms, type Direction } from './calendar';

export const REPEAT_WINDOW = 2 * MINUTE;

export const SCAN_SOURCES = ['face', 'manual'] as const;
export const EVENT_SOURCES = [
  ...SCAN_SOURCES,
  'handover',
  'roll_call',
  'exception',
  'leave_note',
] as const;
export type EventSource = (typeof EVENT_SOURCES)[number];

/** on_duty is a student away representing the school. */
export const MARKS = ['present', 'late', 'absent', 'leave', 'on_duty'] as const;
export type Mark = (typeof MARKS)[number];

export const EVENT_TYPES = [...DIRECTIONS, ...MARKS, 'undo'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

/** expected: nothing is recorded yet. off: no school for this student on this day. */
export const STATUSES = [...MARKS, 'expected', 'off'] as const;
export type Status = (typeof STATUSES)[number];

export const PRESENT_STATUSES = ['present', 'late', 'on_duty'] as const;
export const countsAsPresent = (status: Status): boolean =>
  (PRESENT_STATUSES as readonly Status[]).includes(status);

export const WHEREABOUTS = ['not_arrived', 'inside', 'left'] as const;
export type Whereabouts = (typeof WHEREABOUTS)[number];

/** Something that was recorded about a student. It never changes: an undo is another event. */
export interface DayEvent {
  clientId: string;
  type: EventType;
  source: EventSource;
  at: Date;
  gateId: string | null;
  /** The guard was asked, and chose this direction. */
  confirmed: boolean;
  /** The clientId of the event that an undo takes back. */
  undoes: string | null;
}

export interface StudentDay<E extends DayEvent = DayEvent> {
  status: Status;
  whereabouts: Whereabouts;
  /** The first entry. */
  entryAt: Date | null;
  /** The last exit, unless the student came back. */
  exitAt: Date | null;
  handedOver: boolean;
  /** The events that no undo took back, in order. */
  standing: E[];
  /** The entries and exits that count, in order. */
  passages: E[];
  /** The mark that decides the status. */
  mark: E | null;
}

export const isScan = ({ source }: Pick<DayEvent, 'source'>): boolean =>
  source === 'face' || source === 'manual';

const isPassage = ({ type }: DayEvent) => type === 'entry' || type === 'exit';
const saysAway = ({ type }: DayEvent) => type === 'absent' || type === 'leave';

// Scans arrive in any order, so a tie is settled by their content. Other events are made by the
// server, and keep the order in which they are given.
const tieBreak = (event: DayEvent) =>
  isScan(event) ? `${event.type} ${event.source} ${event.clientId}` : '~';

function inOrder(one: DayEvent, other: DayEvent): number {
  const [first, second] = [tieBreak(one), tieBreak(other)];
  return one.at.getTime() - other.at.getTime() || Number(first > second) - Number(first < second);
}

export const withinRepeatWindow = (one: Date, other: Date): boolean =>
  Math.abs(one.getTime() - other.getTime()) < REPEAT_WINDOW;

// A child who was wrongly matched and stood there was often matched again. Those repeats go with
// the scan, or the next of them would take its place.
function isTakenBack(event: DayEvent, undo: DayEvent, target: DayEvent): boolean {
  const isRepeatOfIt =
    isScan(event) &&
    event.gateId === target.gateId &&
    event.at >= target.at &&
    event.at < undo.at &&
    withinRepeatWindow(event.at, target.at);
  return event === target || (isScan(target) && isRepeatOfIt);
}

function standingEvents<E extends DayEvent>(events: readonly E[]): E[] {
  let standing = events.filter(event => event.type !== 'undo');
  for (const undo of events.filter(event => event.type === 'undo')) {
    const target = events.find(event => event.clientId === undo.undoes);
    standing = standing.filter(event => !target || !isTakenBack(event, undo, target));
  }
  return standing.sort(inOrder);
}

function isRepeat({ passages }: Pick<StudentDay, 'passages'>, at: Date): boolean {
  const last = passages[passages.length - 1];
  return last !== undefined && withinRepeatWindow(last.at, at);
}

type Progress<E extends DayEvent> = Omit<StudentDay<E>, 'status'>;

function pass<E extends DayEvent>(day: Progress<E>, event: E): void {
  const entering = event.type === 'entry';
  const certain = event.confirmed || event.source === 'handover';
  day.handedOver ||= event.source === 'handover';
  if (
    day.whereabouts === (entering ? 'inside' : 'left') ||
    (!certain && (day.handedOver || isRepeat(day, event.at)))
  ) {
    return;
  }
  day.passages.push(event);
  day.whereabouts = entering ? 'inside' : 'left';
  day.exitAt = entering ? null : event.at;
  if (entering) {
    day.entryAt ??= event.at;
    day.handedOver = false;
  }
  if (day.mark && saysAway(day.mark)) {
    day.mark = null;
  }
}

function applyMark<E extends DayEvent>(day: Progress<E>, event: E): void {
  const seenAtGate = day.entryAt !== null || day.exitAt !== null;
  // Only an exception, which carries a reason, overrules the gate.
  if (event.source !== 'exception' && seenAtGate) {
    return;
  }
  const away = saysAway(event);
  const excused = day.mark?.type === 'leave' || day.mark?.type === 'on_duty';
  const inClass = day.whereabouts === 'inside';
  if (event.source === 'roll_call' ? away && excused : event.source === 'leave_note' && inClass) {
    return;
  }
  day.mark = event;
  if (away && inClass) {
    day.whereabouts = 'not_arrived';
    day.entryAt = null;
  } else if (!away && event.type !== 'on_duty' && day.whereabouts === 'not_arrived') {
    day.whereabouts = 'inside';
  }
}

function statusOf(day: Progress<DayEvent>, terms: DayTerms, now: Date): Status {
  const marked = MARKS.find(mark => mark === day.mark?.type);
  if (marked) {
    return terms.open || countsAsPresent(marked) ? marked : 'off';
  }
  if (day.whereabouts !== 'not_arrived') {
    return terms.open && day.entryAt && day.entryAt > terms.lateAt ? 'late' : 'present';
  }
  if (!terms.open) {
    return 'off';
  }
  return terms.absentAt && now >= terms.absentAt ? 'absent' : 'expected';
}

/** A student's day, from the times of its events alone: their order of arrival plays no part. */
export function deriveDay<E extends DayEvent>(
  events: readonly E[],
  terms: DayTerms,
  now: Date,
): StudentDay<E> {
  const day: Progress<E> = {
    whereabouts: 'not_arrived',
    entryAt: null,
    exitAt: null,
    handedOver: false,
    standing: standingEvents(events),
    passages: [],
    mark: null,
  };
  for (const event of day.standing) {
    (isPassage(event) ? pass : applyMark)(day, event);
  }
  return { ...day, status: statusOf(day, terms, now) };
}

/**
 * Why a scan needs the guard's word.
 * - already_inside: at arrivals, but the student entered earlier. Lingering, or leaving?
 * - no_entry: at departures, but no entry was recorded. Leaving, or arriving very late?
 * - already_left: at departures, but the student left earlier. Coming back?
 * - handed_over: a guardian has collected the student. Coming back?
 */
export const QUESTIONS = ['already_inside', 'no_entry', 'already_left', 'handed_over'] as const;
export type Question = (typeof QUESTIONS)[number];

/** What to ask before logging a scan that goes against the gate's direction; else null. */
export function questionFor(day: StudentDay, direction: Direction, at: Date): Question | null {
  if (isRepeat(day, at)) {
    return null;
  }
  if (day.handedOver) {
    return 'handed_over';
  }
  if (direction === 'entry') {
    return day.whereabouts === 'inside' ? 'already_inside' : null;
  }
  return ({ not_arrived: 'no_entry', inside: null, left: 'already_left' } as const)[
    day.whereabouts
  ];
}

/** Names one student's day, as a key of a map or a list. */
export const dayKeyOf = ({ studentId, day }: { studentId: string; day: string }): string =>
  `${studentId} ${day}`;
