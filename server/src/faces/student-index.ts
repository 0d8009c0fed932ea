import { sql } from 'kysely';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import { cachedIndex, updateIndex, type FaceIndex } from './face-index';

/**
 * Call it in any transaction that changes a school's student faces or twins, before the change.
 * Every match compares this version with its index's, so no process depends on being told.
 */
export async function noteFacesChanged(db: Db, schoolId: string): Promise<void> {
  await db
    .insertInto('faceSets')
    .values({ schoolId, version: 1 })
    .onConflict(conflict =>
      conflict.column('schoolId').doUpdateSet({ version: sql`face_sets.version + 1` }),
    )
    .execute();
}

export async function facesVersion(db: Db, schoolId: string): Promise<number> {
  const query = db.selectFrom('faceSets').select('version').where('schoolId', '=', schoolId);
  return (await query.executeTakeFirst())?.version ?? 0;
}

async function load(ctx: Context, schoolId: string): Promise<FaceIndex> {
  // The version is read first: an index may be newer than its label, but never older.
  const version = await facesVersion(ctx.db, schoolId);
  const listed = await ctx.db
    .selectFrom('studentFaces')
    .select(['id', 'studentId as ownerId', 'modelId'])
    .where('schoolId', '=', schoolId)
    .execute();
  return updateIndex(ctx, 'studentFaces', schoolId, listed, version);
}

const loading = new WeakMap<Context, Map<string, Promise<FaceIndex>>>();

/** The school's index, at least as new as `version`. Never call it inside a transaction. */
export async function studentIndex(
  ctx: Context,
  schoolId: string,
  version = 0,
): Promise<FaceIndex> {
  const loads = loading.get(ctx) ?? new Map<string, Promise<FaceIndex>>();
  loading.set(ctx, loads);

  const cached = cachedIndex(ctx.keys, 'studentFaces', schoolId);
  if (cached && cached.version >= version) {
    return cached;
  }
  const underWay = loads.get(schoolId);
  if (underWay) {
    // It may have begun before the change that this caller has seen.
    await underWay;
    return studentIndex(ctx, schoolId, version);
  }
  const started = load(ctx, schoolId).finally(() => loads.delete(schoolId));
  loads.set(schoolId, started);
  return started;
}
