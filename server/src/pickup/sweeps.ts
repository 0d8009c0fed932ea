import { DAY, HOUR, SECOND, after, dayOf } from '@school-safety/core/common';
import { CHECK_LIFETIME, ESCALATION_DELAY } from '@school-safety/core/pickup';
import { sql, type RawBuilder } from 'kysely';
import { raiseSchoolAlert } from '../alerts/school-alerts';
import type { Context } from '../platform/context';
import type { Sweep } from '../platform/feature';
import { anyOf } from '../platform/sql';
import { transactEach } from '../platform/work';
import { staffOf } from '../schools/queries';
import { idsOf, type Child } from './children';
import { stillUncollected, uncollectedAtSchool } from './notices';
import { tellGuardians } from './release';
import { lockChildren, move, shiftOf, type Shift } from './sessions';

const EVERY = 30 * SECOND;
const CODES_KEPT_FOR = 2 * DAY;
const NAMES_IN_NOTICE = 3;

/** Runs a job on the sessions that meet a condition, a school at a time, with them locked. */
async function sweepSessions(
  ctx: Context,
  condition: (now: Date) => RawBuilder<boolean>,
  job: (shift: Shift, children: Child[]) => Promise<void>,
) {
  const due = await ctx.db
    .selectFrom('pickupSessions as sessions')
    .select(['schoolId', 'day', sql<string[]>`array_agg(student_id::text)`.as('studentIds')])
    .where(condition(ctx.clock.now()))
    .groupBy(['schoolId', 'day'])
    .execute();
  await transactEach(ctx, due, async (work, { schoolId, day, studentIds }) => {
    const shift = await shiftOf(work, schoolId, day, null);
    const stillDue = shift.withdrawnToo.where(condition(work.now));
    await job(shift, await lockChildren(shift, studentIds, stillDue));
  });
}

const lapseChecks: Sweep = {
  name: 'lapse undecided pickup checks',
  everyMs: EVERY,
  run: ctx =>
    sweepSessions(
      ctx,
      now =>
        sql`sessions.state = 'verified' and sessions.verified_at <= ${after(now, -CHECK_LIFETIME)}`,
      async (shift, children) => move(shift, children, 'lapse'),
    ),
};

async function alertAdmins(shift: Shift, children: Child[]): Promise<void> {
  const { db, schoolId } = shift;
  const recipients = await staffOf(db, schoolId, ['admin']);
  for (const { studentId } of children) {
    const alert = { schoolId, studentId, recipients, raisedBy: null };
    await raiseSchoolAlert(shift, { ...alert, kind: 'uncollected' });
  }
  // One notice for them all: a late bus must not become forty texts.
  const names = children.slice(0, NAMES_IN_NOTICE).map(child => child.name);
  const more = children.length - names.length;
  const values = { children: names.join(', ') + (more > 0 ? ` +${more}` : '') };
  uncollectedAtSchool(shift, recipients, values, { schoolId });
}

async function chase(shift: Shift, due: Child[]): Promise<void> {
  const { db, now, day, timeZone } = shift;
  const isToday = day === dayOf(now, timeZone);
  const waiting = due.filter(child => isToday && child.isOnRoll && !child.out && !child.away);
  const wasReminded = ({ chaseAt, remindAt }: Child) => Number(chaseAt) > Number(remindAt);
  const [toRemind, toEscalate] = [
    waiting.filter(child => !wasReminded(child)),
    waiting.filter(wasReminded),
  ];
  await tellGuardians(shift, toRemind, () => stillUncollected);
  if (toEscalate.length > 0) {
    await alertAdmins(shift, toEscalate);
  }
  const next = after(now, ESCALATION_DELAY);
  await db
    .updateTable('pickupSessions')
    .set({
      chaseAt: sql`case when student_id = any(${idsOf(toRemind)}) then ${next}::timestamptz end`,
    })
    .where('day', '=', day)
    .where('studentId', '=', anyOf(idsOf(due)))
    .execute();
}

const chaseUncollected: Sweep = {
  name: 'chase uncollected children',
  everyMs: EVERY,
  run: ctx => sweepSessions(ctx, now => sql`sessions.chase_at <= ${now}`, chase),
};

/** Codes, checks and requests hold names and reasons that the history does not need. */
const forgetCodes: Sweep = {
  name: 'expire pickup codes',
  everyMs: HOUR,
  async run({ db, clock }) {
    const before = after(clock.now(), -CODES_KEPT_FOR);
    await db.deleteFrom('pickupChecks').where('createdAt', '<', before).execute();
    await db.deleteFrom('pickupCodes').where('expiresAt', '<', before).execute();
    await db.deleteFrom('earlyPickups').where('day', '<', dayOf(before, 'UTC')).execute();
  },
};

export const pickupSweeps = [lapseChecks, chaseUncollected, forgetCodes];
