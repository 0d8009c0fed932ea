import { setImmediate as nextTurn } from 'node:timers/promises';
import { MINUTE } from '@school-safety/core/common';
import {
  concludeSelfCheck,
  trialsOf,
  type SelfCheck,
  type Trial,
} from '@school-safety/core/matching';
import { audit } from '../audit/record';
import type { Context } from '../platform/context';
import type { Sweep } from '../platform/feature';
import { transact, type Work } from '../platform/work';
import { staffOf } from '../schools/queries';
import { thresholdRaised, twinsFound } from './notices';
import { twinsOf } from './queries';
import { studentIndex } from './student-index';
import { flagTwins } from './twins';

/** The longest that the check keeps requests waiting, in milliseconds. */
const TIME_SLICE = 2;

async function applyCheck(work: Work, schoolId: string, version: number, check: SelfCheck) {
  const { db, now } = work;
  const { faces, threshold, strangerRate, defaultStrangerRate, twins } = check;
  const isNews = await db
    .updateTable('faceSets')
    .set({ checkedVersion: version, checkedAt: now, checkedFaces: faces })
    .set({ strangerRate, defaultStrangerRate })
    .where('schoolId', '=', schoolId)
    .where('checkedVersion', '<', version)
    .returning('schoolId')
    .executeTakeFirst();
  if (!isNews) {
    return;
  }

  const admins = await staffOf(db, schoolId, ['admin']);
  const found = await flagTwins(
    work,
    { schoolId, actorId: null, source: 'self_check' },
    twins.map(({ ownerId, lookalikeId }) => ({ studentId: ownerId, lookalikeId })),
  );
  if (found > 0) {
    twinsFound(work, admins, { count: String(found) }, { schoolId });
  }

  const { matchThreshold: before } = await db
    .selectFrom('schools')
    .select('matchThreshold')
    .where('id', '=', schoolId)
    .executeTakeFirstOrThrow();
  if (threshold !== before) {
    await db
      .updateTable('schools')
      .set({ matchThreshold: threshold })
      .where('id', '=', schoolId)
      .execute();
    const details = { from: before, to: threshold, faces, defaultStrangerRate };
    await audit(work, { schoolId, actorId: null, action: 'face.threshold_changed', details });
  }
  if (threshold > before) {
    thresholdRaised(work, admins, { threshold: threshold.toFixed(2) }, { schoolId });
  }
}

async function checkSchool(ctx: Context, schoolId: string, version: number): Promise<void> {
  const index = await studentIndex(ctx, schoolId, version);
  const flagged = await twinsOf(ctx.db, schoolId).execute();
  const trials: Trial[] = [];
  let sliceStart = performance.now();
  for (const { gallery } of index.byModel.values()) {
    for (const trial of trialsOf(gallery)) {
      trials.push(trial);
      if (performance.now() - sliceStart > TIME_SLICE) {
        await nextTurn();
        if (ctx.closing.aborted) {
          return;
        }
        sliceStart = performance.now();
      }
    }
  }
  const check = concludeSelfCheck(
    trials,
    flagged.map(twin => twin.studentId),
  );
  await transact(ctx, work => applyCheck(work, schoolId, index.version, check));
}

export const selfChecks: Sweep = {
  name: 'check the faces of schools where they changed',
  everyMs: MINUTE,
  async run(ctx) {
    const due = await ctx.db
      .selectFrom('faceSets')
      .select(['schoolId', 'version'])
      .whereRef('checkedVersion', '<', 'version')
      .execute();
    for (const { schoolId, version } of due) {
      if (!ctx.closing.aborted) {
        await checkSchool(ctx, schoolId, version).catch((err: unknown) =>
          ctx.log.error({ err, schoolId }, 'face self-check failed'),
        );
      }
    }
  },
};
