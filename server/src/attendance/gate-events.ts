import {
  MAX_EVENTS_PER_STUDENT_DAY,
  MAX_EVENT_AGE,
  MAX_EVENT_LEAD,
  directionAt,
  directionOf,
  questionFor,
  type EventResult,
  type GateEvent,
  type Rejection,
  type StudentDay,
} from '@school-safety/core/attendance';
import { dayOf, groupedBy } from '@school-safety/core/common';
import { isOnRoll } from '@school-safety/core/students';
import { audit } from '../audit/record';
import { reviewExits, reviewUndoneExits } from '../pickup/exits';
import type { StaffCaller } from '../platform/http/route';
import type { Work } from '../platform/work';
import { openSharedLedger, type Ledger, type Page } from './ledger';
import type { StoredEvent } from './tables';

/** An event, and the member of staff who sent it. */
export interface Sighting {
  caller: StaffCaller;
  event: GateEvent;
}

interface Timed extends Sighting {
  schoolId: string;
  studentId: string;
  gateId: string;
  at: Date;
  day: string;
}

function lastPassageOf({ passages }: StudentDay) {
  const last = passages.at(-1);
  return last ? { direction: directionOf(last), at: last.at.toISOString() } : null;
}

function timingFault({ at }: Timed, now: Date): Rejection | undefined {
  const lead = at.getTime() - now.getTime();
  if (lead > MAX_EVENT_LEAD) {
    return 'in_future';
  }
  return -lead > MAX_EVENT_AGE ? 'too_old' : undefined;
}

/** Adds the event to its page, or gives the result that stands in place of that. */
function enter(ledger: Ledger, timed: Timed, now: Date): Page | EventResult {
  const { caller, event, schoolId, gateId, at, day } = timed;
  const { clientId } = event;
  const reject = (reason: Rejection): EventResult => ({ outcome: 'rejected', clientId, reason });
  const fault = timingFault(timed, now);
  const page = ledger.page(timed);
  // The ledger may also hold other schools' pages.
  if (fault || page?.student.schoolId !== schoolId) {
    return reject(fault ?? 'unknown_student');
  }
  if (page.find(clientId)) {
    return page;
  }
  if (!ledger.hasGate(schoolId, gateId)) {
    return reject('unknown_gate');
  }
  if (page.stored.length + page.added.length >= MAX_EVENTS_PER_STUDENT_DAY) {
    return reject('too_many');
  }
  const common = { clientId, at, gateId, recordedBy: caller.userId };
  if (event.type === 'undo') {
    page.add({ ...common, type: 'undo', source: 'manual', undoes: event.undoes });
    return page;
  }
  if (!isOnRoll(page.student, day)) {
    return reject('not_on_roll');
  }
  const { source, confidence = null, confirmed = false } = event;
  const type = event.type ?? directionAt(page.plan, caller.staff.timeZone, at);
  if (event.canAsk && !confirmed) {
    const soFar = page.derive();
    const question = questionFor(soFar, type, at);
    if (question) {
      return { outcome: 'ask', clientId, question, last: lastPassageOf(soFar) };
    }
  }
  page.add({ type, source, confidence, confirmed, ...common });
  return page;
}

function resultOn(page: Page, clientId: string): EventResult {
  const day = page.derive();
  const event = day.standing.find(standing => standing.clientId === clientId);
  if (!event) {
    return { outcome: 'undone', clientId };
  }
  if (!day.passages.includes(event)) {
    return { outcome: 'repeat', clientId, last: lastPassageOf(day) };
  }
  const direction = directionOf(event);
  const late = day.status === 'late' && event === day.passages[0] && direction === 'entry';
  const verdict = direction === 'exit' ? 'clear' : null;
  return { outcome: 'logged', clientId, direction, at: event.at.toISOString(), late, verdict };
}

const isExit = (result: EventResult): result is Extract<EventResult, { outcome: 'logged' }> =>
  result.outcome === 'logged' && result.direction === 'exit';

const bySchool = <Item extends { schoolId: string }>(items: Item[]) =>
  groupedBy(items, item => item.schoolId);

async function followUndos(work: Work, pages: Page[]) {
  const isUndo = (event: StoredEvent) => event.type === 'undo';
  const undone = pages.filter(page => page.added.some(isUndo));
  const entries = undone.flatMap(page => page.added.filter(isUndo));
  await audit(
    work,
    entries.map(({ schoolId, recordedBy, studentId, day, gateId }) => ({
      schoolId,
      actorId: recordedBy,
      action: 'attendance.scan_undone',
      studentId,
      details: { day, gateId },
    })),
  );
  const exits = undone.flatMap(page => {
    const { standing } = page.derive();
    return page.stored.filter(event => event.type === 'exit' && !standing.includes(event));
  });
  for (const [schoolId, own] of bySchool(exits)) {
    await reviewUndoneExits(work, schoolId, own);
  }
}

function timedOf({ caller, event }: Sighting): Timed {
  const { schoolId, timeZone } = caller.staff;
  const { studentId, gateId } = event;
  const at = new Date(event.at);
  return { caller, event, schoolId, studentId, gateId, at, day: dayOf(at, timeZone) };
}

/** Records scans and undos with a fixed number of statements, and gives a result for each. */
export async function recordSightings(work: Work, sightings: Sighting[]): Promise<EventResult[]> {
  const batch = sightings.map(timedOf);
  const timely = batch.filter(timed => !timingFault(timed, work.now));
  const ledger = await openSharedLedger(work, timely);
  const entered = batch.map(timed => ({ timed, to: enter(ledger, timed, work.now) }));
  const fromGates = timely.filter(({ schoolId, gateId }) => ledger.hasGate(schoolId, gateId));
  ledger.save([...new Set(fromGates.map(timed => timed.gateId))]);

  await followUndos(work, ledger.pages);

  const results = entered.map(({ timed, to }) => ({
    timed,
    result: 'outcome' in to ? to : resultOn(to, timed.event.clientId),
  }));
  const exits = results.flatMap(({ result, timed }) =>
    isExit(result) ? { ...timed, at: new Date(result.at) } : [],
  );
  const stopped = new Set<string>();
  for (const [schoolId, own] of bySchool(exits)) {
    (await reviewExits(work, schoolId, own)).forEach(studentId => stopped.add(studentId));
  }
  return results.map(({ result, timed }) =>
    isExit(result) && stopped.has(timed.studentId) ? { ...result, verdict: 'stop' } : result,
  );
}

/** The same, for the events of one member of staff. */
export const recordGateEvents = (work: Work, caller: StaffCaller, events: GateEvent[]) =>
  recordSightings(
    work,
    events.map(event => ({ caller, event })),
  );
