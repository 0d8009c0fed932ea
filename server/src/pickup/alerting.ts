import type { SchoolAlertKind } from '@school-safety/core/alerts';
import { dayOf, type StaffRole } from '@school-safety/core/common';
import { closeAlert } from '../alerts/close';
import { raiseSchoolAlert } from '../alerts/school-alerts';
import { guardiansOf } from '../guardians/queries';
import type { Db } from '../platform/database';
import { anyOf } from '../platform/sql';
import type { Work } from '../platform/work';
import { staffOf } from '../schools/queries';

export const GATE_STAFF = ['admin', 'security'] as const;

export async function concernedWith(
  db: Db,
  { schoolId, day }: { schoolId: string; day: string },
  studentId: string,
  roles: readonly StaffRole[],
) {
  const guardians = await guardiansOf(db, [studentId], day);
  const primary = guardians.filter(guardian => guardian.isPrimary);
  return { staff: await staffOf(db, schoolId, roles), primary };
}

/**
 * Opens an alert on the school's dashboard. Resolves to whom the caller must tell, and to what
 * the notices are about.
 */
export async function openAlert(
  work: Work & { schoolId: string; day: string; staffId: string | null },
  kind: SchoolAlertKind,
  studentId: string,
  roles: readonly StaffRole[] = ['admin'],
) {
  const { db, schoolId, staffId } = work;
  const { staff, primary } = await concernedWith(db, work, studentId, roles);
  // A custody block is the office's business: the family hears only of a refusal.
  const recipients = kind === 'custody_block' ? staff : [...staff, ...primary];
  const alert = { kind, schoolId, studentId, raisedBy: staffId, recipients };
  const alertId = await raiseSchoolAlert(work, alert);
  return { staff, primary, about: { schoolId, studentId, alertId } };
}

/**
 * These end when the child leaves, which an exit of an earlier day does not show. Every other
 * pickup alert waits for a person to resolve it.
 */
export async function closeUncollectedAlerts(
  work: Work & { schoolId: string; timeZone: string },
  exits: { studentId: string; at: Date }[],
) {
  const open = await work.db
    .selectFrom('alerts')
    .select(['id', 'studentId', 'createdAt'])
    .where('schoolId', '=', work.schoolId)
    .where('resolvedAt', 'is', null)
    .where('kind', '=', 'uncollected')
    .where('studentId', '=', anyOf(exits.map(exit => exit.studentId)))
    .execute();
  const leftOn = new Map(exits.map(({ studentId, at }) => [studentId, dayOf(at, work.timeZone)]));
  for (const { id, studentId, createdAt } of open) {
    if (dayOf(createdAt, work.timeZone) <= (leftOn.get(studentId ?? '') ?? '')) {
      await closeAlert(work, id);
    }
  }
}
