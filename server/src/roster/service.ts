import type { BodyOf } from '@school-safety/core/common';
import {
  MAX_PREVIEW_ROWS,
  type RosterOutcome,
  type RosterPreview,
  type StudentPlan,
  type rosterApi,
} from '@school-safety/core/roster';
import { readerOf, type Context } from '../platform/context';
import type { StaffCaller } from '../platform/http/route';
import { transact } from '../platform/work';
import { lockSchool } from '../schools/queries';
import { lockRoll } from './locking';
import { planImport } from './planning';
import { readUpload } from './read-upload';
import { writeImport } from './writing';

type Upload = BodyOf<typeof rosterApi.preview>;

const toPreviewRows = (plans: StudentPlan[]) =>
  plans.slice(0, MAX_PREVIEW_ROWS).map(({ values, changes }) => ({ ...values, changes }));

export async function previewImport(
  ctx: Context,
  caller: StaffCaller,
  upload: Upload,
): Promise<RosterPreview> {
  const reading = await readUpload(upload);
  const { students, problems, outcome } = await planImport(readerOf(ctx), caller.staff, reading);
  const differing = students.filter(plan => plan.changes.length > 0);
  return {
    ...outcome,
    columns: reading.columns,
    notes: reading.notes,
    problemCount: problems.length,
    problems: problems.slice(0, MAX_PREVIEW_ROWS),
    additions: toPreviewRows(students.filter(plan => !plan.known)),
    differenceCount: differing.length,
    differences: toPreviewRows(differing),
  };
}

export async function importRoster(
  ctx: Context,
  caller: StaffCaller,
  upload: Upload,
): Promise<RosterOutcome> {
  const reading = await readUpload(upload);
  return transact(ctx, async work => {
    const { schoolId } = caller.staff;
    await lockSchool(work.db, schoolId);
    await lockRoll(work.db, schoolId);
    const plan = await planImport(work, caller.staff, reading);
    await writeImport(work, caller, plan);
    return plan.outcome;
  });
}
