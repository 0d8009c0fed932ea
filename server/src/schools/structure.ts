import { dayOf, type BodyOf } from '@school-safety/core/common';
import {
  MAX_GATES,
  schoolProblems,
  type School,
  type schoolsApi,
} from '@school-safety/core/schools';
import type { Context } from '../platform/context';
import type { Employment, StaffCaller } from '../platform/http/route';
import { anyOf, notFound, onViolation } from '../platform/sql';
import { transact, type Work } from '../platform/work';
import { hasNotLeft } from '../students/queries';
import { lockSchool, openGatesOf, readSchool } from './queries';

type Change = (work: Work, staff: Employment) => Promise<unknown>;
type Api = typeof schoolsApi;

const { name_taken } = schoolProblems;

/** Applies one change to a school's gates, classes or batches, and reads the school back. */
export const changeSchool = (
  ctx: Context,
  { staff }: StaffCaller,
  change: Change,
): Promise<School> =>
  transact(ctx, async work => {
    await lockSchool(work.db, staff.schoolId);
    await change(work, staff).catch(
      onViolation({ gates_name: name_taken, classes_name: name_taken, batches_name: name_taken }),
    );
    return readSchool(work, staff.schoolId);
  });

const updateOpen = (
  { db }: Work,
  table: 'gates' | 'classes',
  { schoolId, id }: { schoolId: string; id: string },
  values: { name: string } | { closedAt: Date },
) =>
  db
    .updateTable(table)
    .set(values)
    .where('id', '=', id)
    .where('schoolId', '=', schoolId)
    .where('closedAt', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);

export const addGate =
  (name: string): Change =>
  async ({ db }, { schoolId }) => {
    if ((await openGatesOf(db, schoolId)).length >= MAX_GATES) {
      throw schoolProblems.too_many_gates();
    }
    await db.insertInto('gates').values({ schoolId, name }).execute();
  };

export const renameGate =
  (id: string, name: string): Change =>
  (work, { schoolId }) =>
    updateOpen(work, 'gates', { schoolId, id }, { name });

export const closeGate =
  (id: string): Change =>
  async (work, { schoolId }) => {
    await updateOpen(work, 'gates', { schoolId, id }, { closedAt: work.now });
    if ((await openGatesOf(work.db, schoolId)).length === 0) {
      throw schoolProblems.last_gate();
    }
  };

export const saveClass =
  (existingId: string | null, { name, teacherIds }: BodyOf<Api['addClass']>): Change =>
  async (work, { schoolId }) => {
    const { db } = work;
    const { id: classId } = existingId
      ? await updateOpen(work, 'classes', { schoolId, id: existingId }, { name })
      : await db
          .insertInto('classes')
          .values({ schoolId, name })
          .returning('id')
          .executeTakeFirstOrThrow();
    await db.deleteFrom('classTeachers').where('classId', '=', classId).execute();
    const assigned = await db
      .insertInto('classTeachers')
      .columns(['schoolId', 'userId', 'classId'])
      .expression(query =>
        query
          .selectFrom('staff')
          .select(row => ['schoolId', 'userId', row.cast(row.val(classId), 'uuid').as('classId')])
          .where('schoolId', '=', schoolId)
          .where('userId', '=', anyOf(teacherIds))
          .where('role', '!=', 'security'),
      )
      .returning('userId')
      .execute();
    if (assigned.length !== new Set(teacherIds).size) {
      throw notFound();
    }
  };

export const closeClass =
  (id: string): Change =>
  async (work, { schoolId, timeZone }) => {
    await updateOpen(work, 'classes', { schoolId, id }, { closedAt: work.now });
    const remaining = await work.db
      .selectFrom('students')
      .select('id')
      .where('schoolId', '=', schoolId)
      .where(row => row.or([row('classId', '=', id), row('nextClassId', '=', id)]))
      .where(hasNotLeft(dayOf(work.now, timeZone)))
      .executeTakeFirst();
    if (remaining) {
      throw schoolProblems.class_not_empty();
    }
  };

export const saveBatch =
  (existingId: string | null, { classIds, ...values }: BodyOf<Api['addBatch']>): Change =>
  async ({ db }, { schoolId }) => {
    const saving = existingId
      ? db
          .updateTable('batches')
          .set(values)
          .where('id', '=', existingId)
          .where('schoolId', '=', schoolId)
          .returning('id')
      : db
          .insertInto('batches')
          .values({ schoolId, ...values })
          .returning('id');
    const { id: batchId } = await saving.executeTakeFirstOrThrow(notFound);
    const classes = db.updateTable('classes').where('schoolId', '=', schoolId);
    await classes.set({ batchId: null }).where('batchId', '=', batchId).execute();
    const assigned = await classes
      .set({ batchId })
      .where('id', '=', anyOf(classIds))
      .returning('id')
      .execute();
    if (assigned.length !== new Set(classIds).size) {
      throw notFound();
    }
  };

export const removeBatch =
  (id: string): Change =>
  ({ db }, { schoolId }) =>
    db
      .deleteFrom('batches')
      .where('id', '=', id)
      .where('schoolId', '=', schoolId)
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
