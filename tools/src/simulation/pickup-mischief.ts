import { guardiansApi } from '@school-safety/core/guardians';
import type { PickupCode } from '@school-safety/core/pickup';
import { timeOf } from './agenda';
import { outcomeOf, type PickupDesk } from './pickup-desk';
import { qrOf, type Family } from './pickup-family';
import type { Scene } from './scene';

export interface Crowd {
  families: Family[];
  issued: Set<string>;
  /** A live code of another school. */
  foreignCode: () => PickupCode;
}

/** Plans what it needs earlier in the day, and gives what happens at the gate before the pickup. */
type Mischief = (scene: Scene, family: Family, crowd: Crowd) => (desk: PickupDesk) => Promise<void>;

/** Runs at a time of day, and gives a way to read the result afterwards. */
export function prepared<Result>({ agenda }: Scene, time: string, job: () => Promise<Result>) {
  let result: Result | undefined;
  agenda.plan(timeOf(time), job, async () => (result = await job()));
  return (): Result => {
    if (result === undefined) {
      throw new Error(`What was planned for ${time} has not happened`);
    }
    return result;
  };
}

/** A driver with a live code, and the two ways in which he loses the child. */
function hireDriver(scene: Scene, family: Family) {
  return prepared(scene, '13:50', async () => {
    const { admin, phoneOf, stage } = scene;
    const params = { studentId: family.eldest.id };
    const person = { name: 'Driver', phone: stage.world.newPhone() };
    const mother = await phoneOf(family.eldest.guardians[0].userId);
    await mother.call(guardiansApi.addCollector, {
      params,
      body: { ...person, relation: 'driver' },
    });
    const { id: guardianshipId, userId } = await stage.world.db
      .selectFrom('guardianships')
      .select(['id', 'userId'])
      .$narrowType<{ userId: string }>()
      .where('studentId', '=', params.studentId)
      .where('kind', '=', 'collector')
      .executeTakeFirstOrThrow();
    return {
      qr: qrOf(await family.codeOf(userId)),
      remove: () => mother.call(guardiansApi.remove, { params: { guardianshipId } }),
      block: () =>
        admin.call(guardiansApi.block, { params, body: { ...person, reason: 'Court order' } }),
    };
  });
}

const barredDriver =
  (how: 'remove' | 'block', what: string): Mischief =>
  (scene, family) => {
    const driver = hireDriver(scene, family);
    return async desk => {
      await driver()[how]();
      family.expect(what, await outcomeOf(desk.verify(driver().qr)), 'rejected');
      family.refused = [family.eldest.id];
    };
  };

export const MISCHIEFS: Mischief[] = [
  barredDriver('remove', "a removed person's code"),
  barredDriver('block', "a blocked person's code"),

  (scene, family) => {
    const driver = hireDriver(scene, family);
    return async desk => {
      const taken = [family.eldest.id];
      const check = await desk.admit(driver().qr, taken);
      await driver().remove();
      family.expect(
        'a removal between scan and swipe',
        await desk.approve(check, taken),
        'rejected',
      );
      family.refused = taken;
    };
  },

  (scene, family) => {
    const stale = prepared(scene, '11:30', () => family.guardiansCode());
    return async desk =>
      family.expect(
        'an expired code',
        await outcomeOf(desk.verify(qrOf(stale()))),
        'pickup_code_expired',
      );
  },

  (_, family) => async desk => {
    const qr = qrOf(await family.guardiansCode());
    const check = await desk.admit(qr, family.studentIds);
    await desk.reject(check);
    family.refused = check.children.map(child => child.studentId);
    family.expect(
      'a stolen code shown again',
      await outcomeOf(desk.verify(qr)),
      'pickup_code_refused',
    );
  },

  (_, family, { families }) =>
    async desk => {
      const others = families.filter(other => other !== family);
      if (others.length > 0) {
        const check = await desk.admit(qrOf(await family.guardiansCode()), family.studentIds);
        const wanted = [family.eldest.id, family.random.pick(others).eldest.id];
        family.expect("a code for another's child", await desk.approve(check, wanted), 'not_found');
      }
    },

  (_, family, { foreignCode }) =>
    async desk =>
      family.expect(
        "another school's code",
        await outcomeOf(desk.verify(qrOf(foreignCode()))),
        'pickup_code_unknown',
      ),

  // A lucky guess would only show a stranger's photo, so these are all unlucky.
  (_, family, { issued }) =>
    async desk => {
      const guesses = Array.from({ length: 12 }, () =>
        String(family.random.between(100_000, 999_999)),
      );
      for (const digits of guesses.filter(guess => !issued.has(guess))) {
        const answer = await outcomeOf(desk.verify({ method: 'digits', digits }));
        family.expect(
          'guessed digits',
          answer === 'too_many_guesses' ? 'pickup_code_unknown' : answer,
          'pickup_code_unknown',
        );
      }
    },
];
