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
import { dayOf } from '@school-safety/core/common';
import { isOnRoll } from '@school-safety/core/students';
import { audit } from '../audit/record';
import { reviewExits, reviewUndoneExits } from '../pickup/exits';
import type { StaffCaller } from '../platform/http/route';
import type { Work } from '../platform/work';
import { openLedger, type Ledger, type Page } from './ledger';
import type { StoredEvent } from './tables';

interface Timed {
  event: GateEvent;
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
function enter(ledger: Ledger, caller: StaffCaller, timed: Timed, now: Date): Page | EventResult {
  const { event, gateId, at, day } = timed;
  const { clientId } = event;
  const reject = (reason: Rejection): EventResult => ({ outcome: 'rejected', clientId, reason });
  const fault = timingFault(timed, now);
  const page = ledger.page(timed);
  if (fault || !page) {
    return reject(fault ?? 'unknown_student');
  }
  if (page.find(clientId)) {
    return page;
  }
  if (!ledger.gateNames.has(gateId)) {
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
  page.add({ ...common, type, source, confidence, confirmed });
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

async function followUndos(
  work: Work,
  { userId, staff: { schoolId } }: StaffCaller,
  pages: Page[],
) {
  const isUndo = (event: StoredEvent) => event.type === 'undo';
  const undone = pages.filter(page => page.added.some(isUndo));
  const entries = undone.flatMap(page => page.added.filter(isUndo));
  await audit(
    work,
    entries.map(({ studentId, day, gateId }) => ({
      schoolId,
      actorId: userId,
      action: 'attendance.scan_undone',
      studentId,
      details: { day, gateId },
    })),
  );
  const exits = undone.flatMap(page => {
    const { standing } = page.derive();
    return page.stored.filter(event => event.type === 'exit' && !standing.includes(event));
  });
  if (exits.length > 0) {
    await reviewUndoneExits(work, schoolId, exits);
  }
}

/** Records scans and undos with a fixed number of statements, and gives a result for each. */
export async function recordGateEvents(
  work: Work,
  caller: StaffCaller,
  events: GateEvent[],
): Promise<EventResult[]> {
  const { schoolId, timeZone } = caller.staff;
  const batch = events.map((event): Timed => {
    const at = new Date(event.at);
    return {
      event,
      studentId: event.studentId,
      gateId: event.gateId,
      at,
      day: dayOf(at, timeZone),
    };
  });
  const timely = batch.filter(timed => !timingFault(timed, work.now));
  const ledger = await openLedger(work, schoolId, timely);
  const entered = batch.map(timed => ({ timed, to: enter(ledger, caller, timed, work.now) }));
  await ledger.save(timely.map(timed => timed.gateId).filter(id => ledger.gateNames.has(id)));

  await followUndos(work, caller, ledger.pages);

  const results = entered.map(({ timed, to }) => ({
    ...timed,
    result: 'outcome' in to ? to : resultOn(to, timed.event.clientId),
  }));
  const exits = results.flatMap(({ result, ...timed }) =>
    isExit(result) ? { ...timed, at: new Date(result.at) } : [],
  );
  const stopped = await reviewExits(work, schoolId, exits);
  return results.map(({ result, studentId }) =>
    isExit(result) && stopped.has(studentId) ? { ...result, verdict: 'stop' } : result,
  );
}
