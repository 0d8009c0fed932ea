import { timeInText } from '../attendance/notices';
import { anyOf } from '../platform/sql';
import type { Work } from '../platform/work';
import { GATE_STAFF, closeUncollectedAlerts, concernedWith, openAlert } from './alerting';
import { idsOf, schoolDay, type Child } from './children';
import { recordEvent } from './events';
import { exitWithdrawn, leftUnverified } from './notices';

export interface GateExit {
  studentId: string;
  day: string;
  at: Date;
  gateId: string | null;
}

// A client's own ids hold no space, so this never meets one.
const keyOf = ({ studentId, at }: Pick<GateExit, 'studentId' | 'at'>) =>
  `exit ${studentId} ${at.getTime()}`;

const mayLeave = ({ goesHome, state, handedOverAt }: Child, at: Date) =>
  goesHome !== 'guardian' ||
  state === 'handed_over' ||
  (state === 'incident' && handedOverAt !== null && at <= handedOverAt);

/**
 * Called with the students locked, once their exits are logged. Resolves to those who needed a
 * guardian and had no handover, and alerts once for each such exit, however often it is retried.
 */
export async function reviewExits(
  work: Work,
  schoolId: string,
  exits: GateExit[],
): Promise<Set<string>> {
  const stopped = new Set<string>();
  for (const day of new Set(exits.map(exit => exit.day))) {
    const { withdrawnToo, timeZone } = await schoolDay(work.db, schoolId, day);
    const ofDay = exits.filter(exit => exit.day === day);
    const children = await withdrawnToo
      .where('students.id', '=', anyOf(ofDay.map(exit => exit.studentId)))
      .execute();
    await closeUncollectedAlerts({ ...work, schoolId, timeZone }, ofDay);
    const byId = new Map(children.map(child => [child.studentId, child]));
    for (const exit of ofDay) {
      const child = byId.get(exit.studentId);
      if (child && !mayLeave(child, exit.at)) {
        stopped.add(child.studentId);
        await reportOnce(work, schoolId, exit, child.name, timeZone);
      }
    }
  }
  return stopped;
}

async function reportOnce(
  work: Work,
  schoolId: string,
  { studentId, day, at, gateId }: GateExit,
  name: string,
  timeZone: string,
) {
  const clientId = keyOf({ studentId, at });
  const reported = await work.db
    .selectFrom('pickupEvents')
    .select('id')
    .where('studentId', '=', studentId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  if (reported) {
    return;
  }
  const scope = { ...work, schoolId, day, staffId: null };
  await recordEvent(scope, { kind: 'left_unverified', studentId, at, gateId, clientId });
  const { staff, primary, about } = await openAlert(
    scope,
    'exit_without_handover',
    studentId,
    GATE_STAFF,
  );
  const values = { child: name, time: timeInText(at, work.now, timeZone) };
  leftUnverified(work, [...staff, ...primary], values, { ...about, subject: clientId });
}

/** Called for exit scans that were taken back: corrects any alert that they raised. */
export async function reviewUndoneExits(
  work: Work,
  schoolId: string,
  exits: Pick<GateExit, 'studentId' | 'at'>[],
): Promise<void> {
  const { db, now } = work;
  const withdrawn = await db
    .updateTable('pickupEvents as events')
    .from(['students', 'schools'])
    .set({ undoneAt: now })
    .whereRef('students.id', '=', 'events.studentId')
    .whereRef('schools.id', '=', 'events.schoolId')
    .where('events.studentId', '=', anyOf(idsOf(exits)))
    .where('events.clientId', '=', anyOf(exits.map(keyOf)))
    .where('events.undoneAt', 'is', null)
    .returning(['events.studentId', 'events.day', 'events.at', 'students.name', 'schools.timeZone'])
    .execute();
  for (const { studentId, day, at, name, timeZone } of withdrawn) {
    const { staff, primary } = await concernedWith(db, { schoolId, day }, studentId, GATE_STAFF);
    exitWithdrawn(
      work,
      [...staff, ...primary],
      { child: name, time: timeInText(at, now, timeZone) },
      { schoolId, studentId, corrects: keyOf({ studentId, at }) },
    );
  }
}
