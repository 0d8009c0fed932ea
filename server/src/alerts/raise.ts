import { randomUUID } from 'node:crypto';
import {
  alertProblems,
  isCurrentFix,
  isSameEmergency,
  isSos,
  type PersonalAlertKind,
} from '@school-safety/core/alerts';
import { DAY } from '@school-safety/core/common';
import type { Fix } from '@school-safety/core/geo';
import { isWorthSearching } from '@school-safety/core/volunteers';
import { addPing } from '../locations/pings';
import { countUses, type RateLimit } from '../platform/rate-limit';
import { takeTurns } from '../platform/sql';
import type { Work } from '../platform/work';
import { ownStudentRecord } from '../students/queries';
import { closeAlert } from './close';
import { raised } from './notices';
import { followAlert } from './pings';
import {
  about,
  callVolunteers,
  circleOf,
  particularsOf,
  reachable,
  recordTold,
  type Emergency,
  type PersonInDanger,
} from './telling';

/** Past this, an alert of the same kind still goes to every app, but the server texts nobody. */
export const TEXTED_ALERTS: RateLimit = { name: 'texted alerts', count: 5, windowMs: DAY };

interface Raiser extends PersonInDanger {
  employerId: string | null;
}

interface Cry {
  kind: PersonalAlertKind;
  fix: Fix | null;
  clientId?: string;
  note?: string;
}

/** Resolves to the id of the alert: a new one, or the one that this repeats. */
export async function raisePersonalAlert(work: Work, person: Raiser, cry: Cry): Promise<string> {
  const { userId, employerId } = person;
  takeTurns(work, `alerts ${userId}`);
  const [repeatedId, student] = await Promise.all([
    repeatedAlertId(work, person, cry),
    employerId ? undefined : ownStudentRecord(work, userId),
  ]);
  const schoolId = employerId ?? student?.schoolId ?? null;
  const studentId = student?.id ?? null;
  const raising = { id: randomUUID(), kind: cry.kind, person, schoolId, studentId };
  return repeatedId ?? createAlert(work, raising, cry);
}

async function repeatedAlertId(work: Work, person: Raiser, { kind, clientId, fix }: Cry) {
  const earlier = await work.db
    .selectFrom('alerts')
    .selectAll()
    .where('userId', '=', person.userId)
    .where(row => row.or([row('clientId', '=', clientId ?? null), row('resolvedAt', 'is', null)]))
    .forNoKeyUpdate()
    .execute();
  const retried = earlier.find(alert => alert.clientId === clientId);
  const openSos = isSos(kind) ? earlier.find(alert => isSos(alert.kind)) : undefined;
  if (retried || !openSos) {
    return retried?.id;
  }
  if (!isSameEmergency(openSos.createdAt, work.now)) {
    await closeAlert(work, openSos.id);
    return undefined;
  }
  if (fix) {
    await followAlert(work, { ...openSos, person }, fix);
  }
  return openSos.id;
}

async function createAlert(
  work: Work,
  raising: Omit<Emergency, 'textsWithheld'>,
  { fix, ...cry }: Cry,
): Promise<string> {
  const { db, now, send } = work;
  const { id, schoolId, studentId } = raising;
  const { userId } = raising.person;
  if (cry.kind === 'panic' && !schoolId) {
    throw alertProblems.no_school();
  }
  const [used, circle] = await Promise.all([
    countUses(work, TEXTED_ALERTS, `${userId} ${cry.kind}`),
    circleOf(db, raising),
  ]);
  const textsWithheld = used.count > TEXTED_ALERTS.count;
  const located = fix !== null && isCurrentFix(fix, now);
  send(
    db
      .insertInto('alerts')
      .values({ id, userId, schoolId, studentId, located, textsWithheld, createdAt: now, ...cry }),
  );
  if (fix) {
    addPing(work, 'alertId', id, fix);
  }

  const emergency = { textsWithheld, ...raising };
  const particulars = particularsOf(emergency, fix, now);
  raised[cry.kind](work, reachable(emergency, circle), particulars, about(emergency));
  const volunteers =
    fix && isWorthSearching(fix, now) && isSos(cry.kind)
      ? await callVolunteers(work, emergency, fix, circle)
      : [];
  recordTold(work, id, [...circle, ...volunteers]);
  return id;
}
