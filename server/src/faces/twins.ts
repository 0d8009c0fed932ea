import type { TwinSource } from '@school-safety/core/matching';
import { audit } from '../audit/record';
import type { Context } from '../platform/context';
import type { Caller } from '../platform/http/route';
import { chunksOf } from '../platform/sql';
import type { Work } from '../platform/work';
import { changeFace } from './change-face';
import { noteFacesChanged } from './student-index';

interface Flagging {
  schoolId: string;
  actorId: string | null;
  source: TwinSource;
}

/** Resolves to how many were not flagged before. */
export async function flagTwins(
  work: Work,
  { schoolId, actorId, source }: Flagging,
  twins: { studentId: string; lookalikeId: string | null }[],
): Promise<number> {
  let flagged = 0;
  for (const chunk of chunksOf(twins)) {
    const added = await work.db
      .insertInto('faceTwins')
      .values(chunk.map(twin => ({ ...twin, schoolId, source })))
      .onConflict(conflict => conflict.doNothing())
      .returning('studentId')
      .execute();
    const entry = { schoolId, actorId, action: 'face.twin_flagged' as const, details: { source } };
    await audit(
      work,
      added.map(({ studentId }) => ({ ...entry, studentId })),
    );
    flagged += added.length;
  }
  return flagged;
}

export const setTwinFlag = (ctx: Context, caller: Caller, studentId: string, twin: boolean) =>
  changeFace(ctx, caller, studentId, ['admin'], async (work, { schoolId }) => {
    const by = { schoolId, actorId: caller.userId };
    await noteFacesChanged(work.db, schoolId);
    if (twin) {
      await flagTwins(work, { ...by, source: 'admin' }, [{ studentId, lookalikeId: null }]);
      return;
    }
    const { numDeletedRows } = await work.db
      .deleteFrom('faceTwins')
      .where('studentId', '=', studentId)
      .executeTakeFirstOrThrow();
    if (numDeletedRows > 0) {
      await audit(work, { ...by, action: 'face.twin_cleared', studentId });
    }
  });
