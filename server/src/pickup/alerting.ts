import type { SchoolAlertKind } from '@school-safety/core/alerts';
import type { StaffRole } from '@school-safety/core/common';
import { closeAlert } from '../alerts/close';
import { raiseSchoolAlert } from '../alerts/school-alerts';
import { guardiansOf } from '../guardians/queries';
import type { Db } from '../platform/database';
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

/** A handover answers these by itself. Every other pickup alert waits for a person to resolve it. */
export async function closeUncollectedAlerts(work: Work & { schoolId: string }, studentId: string) {
  const open = await work.db
    .selectFrom('alerts')
    .select('id')
    .where('schoolId', '=', work.schoolId)
    .where('resolvedAt', 'is', null)
    .where('kind', '=', 'uncollected')
    .where('studentId', '=', studentId)
    .execute();
  for (const { id } of open) {
    await closeAlert(work, id);
  }
}
