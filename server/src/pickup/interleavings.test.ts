import { MINUTE, Problem, after } from '@school-safety/core/common';
import { guardiansApi } from '@school-safety/core/guardians';
import {
  PICKUP_MOVES,
  PICKUP_STATES,
  pickupApi,
  stateAfter,
  type PickupCheck,
  type PickupMove,
} from '@school-safety/core/pickup';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Person } from '../testing/person';
import { openAfternoon } from '../testing/pickup';
import { createWorld, type World } from '../testing/world';

let world: World;
let day: Awaited<ReturnType<typeof openAfternoon>>;
let guards: [Person, Person];
beforeAll(async () => {
  world = await createWorld();
  day = await openAfternoon(world);
  guards = [day.guard, await day.school.addStaff('security')];
});
afterAll(() => world.close());

// The model is written from the rules as a school would state them, and uses none of core's.
interface Child {
  id: string;
  place: 'in class' | 'in queue' | 'held' | 'handed over' | 'incident';
  timesQueued: number;
  handovers: number;
}
interface Permit {
  id: string;
  holder: Person;
  child: Child;
  stands: boolean;
  blocked?: boolean;
}
interface Code {
  token: string;
  permit: Permit;
  expiresAt: Date;
  end?: 'spent' | 'renewed';
}
interface Check {
  answer: PickupCheck;
  guard: Person;
  code: Code;
  permits: Permit[];
  /** For each child who was in the queue at the scan, how often they had joined it by then. */
  seen: Map<Child, number>;
  until: Date;
  closed?: boolean;
}

const pickFrom = <Item>(items: Item[], n: number) => items.at(-1 - (n % items.length));
const isGone = ({ place }: Child) => place === 'handed over' || place === 'incident';

/** Any answer will do but a failure of the server, which is how a forbidden move would show. */
const tried = <Answer>(call: Promise<Answer>) =>
  call.catch(error => {
    if (error instanceof Problem && error.status < 500) {
      return undefined;
    }
    throw error;
  });

/** Two siblings, each on the lists of their mother and of a driver. */
class Family {
  readonly children: Child[] = [];
  readonly permits: Permit[] = [];
  readonly codes: Code[] = [];
  readonly checks: Check[] = [];

  async enrol() {
    const [mother, driver] = [await world.signIn(), await world.signIn()];
    for (const name of ['Elder', 'Younger']) {
      const { studentId, guardianshipId } = await day.school.addFamily({ name, parent: mother });
      const child: Child = { id: studentId, place: 'in class', timesQueued: 0, handovers: 0 };
      const { people } = await mother.call(guardiansApi.addCollector, {
        params: { studentId },
        body: { name: 'Driver', relation: 'driver', phone: driver.phone },
      });
      this.children.push(child);
      this.permits.push(
        { id: guardianshipId, holder: mother, child, stands: true },
        { id: people.at(-1)?.id ?? '', holder: driver, child, stands: true },
      );
    }
  }

  queue(child: Child, ...from: Child['place'][]) {
    if (from.includes(child.place)) {
      child.place = 'in queue';
      child.timesQueued++;
    }
  }

  hold(permits: Permit[]) {
    for (const { child } of permits.filter(permit => permit.child.place === 'in queue')) {
      child.place = 'held';
    }
  }

  endCodes(permits: Permit[], end: Code['end']) {
    this.codes.filter(code => permits.includes(code.permit)).forEach(code => (code.end ??= end));
  }

  give(permit: Permit) {
    permit.child.place = 'handed over';
    permit.child.handovers++;
    this.endCodes([permit], 'spent');
  }

  async fetchCode(permit: Permit, renew: boolean) {
    const issued = await tried(day.codeOf(permit.holder, permit.child.id, renew));
    expect(issued !== undefined).toBe(permit.stands && !isGone(permit.child));
    if (issued && !this.codes.some(code => code.token === issued.token)) {
      this.endCodes([permit], 'renewed');
      this.codes.push({ token: issued.token, permit, expiresAt: after(world.now, 120 * MINUTE) });
    }
  }

  async show(code: Code, guard: Person) {
    const answer = await tried(day.verify({ method: 'qr', token: code.token }, guard));
    const { permit } = code;
    const isLive = !code.end && world.now < code.expiresAt;
    const refused = !permit.stands && (isLive || permit.blocked);
    expect(answer?.outcome).toBe(refused ? 'rejected' : isLive ? 'match' : undefined);
    if (refused) {
      this.hold([permit]);
    } else if (answer?.outcome === 'match') {
      const permits = this.permits.filter(own => own.holder === permit.holder && own.stands);
      const queued = permits.filter(({ child }) => child.place === 'in queue');
      const seen = new Map(queued.map(({ child }) => [child, child.timesQueued]));
      this.checks.push({
        answer,
        guard,
        code,
        permits,
        seen,
        until: after(world.now, 10 * MINUTE),
      });
    }
  }

  mayApprove = (check: Check, taken: Permit[]) =>
    world.now < check.until &&
    check.code.end !== 'spent' &&
    taken.every(
      ({ child, stands }) =>
        stands && child.place === 'in queue' && check.seen.get(child) === child.timesQueued,
    );

  /** Approves at the same moment. The answers must be those of some one-by-one order. */
  async approve(checks: Check[], ticks: number) {
    const open = [...new Set(checks)].filter(check => !check.closed);
    const answered = await Promise.all(
      open.map(async check => {
        const taken = check.permits.filter(
          (_, index, all) => all.length === 1 || ticks & (1 << index),
        );
        const approval = {
          studentIds: taken.map(permit => permit.child.id),
          idDocument: 'school_card' as const,
        };
        const outcome = (await tried(day.approve(check.answer, approval, check.guard)))?.outcome;
        return { check, taken, outcome };
      }),
    );
    const winners = answered.filter(({ outcome }) => outcome === 'handed_over');
    // Where one approval spends the other's code and both succeeded, it went second.
    winners.sort(
      (one, other) =>
        Number(one.taken.includes(other.check.code.permit)) -
        Number(other.taken.includes(one.check.code.permit)),
    );
    for (const { check, taken } of winners) {
      expect(this.mayApprove(check, taken), 'a wrong handover').toBe(true);
      taken.forEach(permit => this.give(permit));
    }
    for (const { check, taken, outcome } of answered) {
      check.closed = outcome !== undefined;
      if (outcome === 'rejected') {
        expect(taken.some(permit => !permit.stands)).toBe(true);
        this.hold(taken.filter(permit => !permit.stands));
      }
    }
    for (const { check, taken, outcome } of answered) {
      expect(!outcome && this.mayApprove(check, taken), 'a rightful handover failed').toBe(false);
    }
  }

  async expectAgreement() {
    const PLACES = {
      waiting: 'in class',
      released: 'in queue',
      verified: 'in queue',
      rejected: 'held',
      handed_over: 'handed over',
      incident: 'incident',
    };
    for (const { id, place, handovers } of this.children) {
      const session = await world.db
        .selectFrom('pickupSessions')
        .select('state')
        .where('studentId', '=', id)
        .executeTakeFirst();
      const stored = await world.db
        .selectFrom('pickupEvents')
        .select('undoneAt')
        .where('studentId', '=', id)
        .where('kind', '=', 'handed_over')
        .execute();
      expect(PLACES[session?.state ?? 'waiting']).toBe(place);
      expect(stored).toHaveLength(handovers);
      expect(stored.filter(event => !event.undoneAt)).toHaveLength(place === 'handed over' ? 1 : 0);
    }
  }
}

interface Step {
  family: Family;
  permit: Permit;
  child: Child;
  guard: Person;
  code?: Code;
  check?: Check;
  n: number;
}

const MOVES = {
  async release({ family, child, guard }: Step) {
    await tried(guard.call(pickupApi.releaseChild, { params: { studentId: child.id }, body: {} }));
    family.queue(child, 'in class');
  },
  renew: ({ family, permit }: Step) => family.fetchCode(permit, true),
  async arrive({ family, permit, guard }: Step) {
    await family.fetchCode(permit, false);
    const code = family.codes.findLast(held => held.permit === permit);
    await (code && family.show(code, guard));
  },
  replay: async ({ family, code, guard }: Step) => code && family.show(code, guard),
  approve: async ({ family, check, n }: Step) => check && family.approve([check], 1 + (n % 3)),
  race: ({ family, n }: Step) => family.approve(family.checks.slice(-2), 1 + (n % 3)),
  async reject({ family, check }: Step) {
    if (check && !check.closed) {
      const params = { checkId: check.answer.checkId };
      await check.guard.call(pickupApi.reject, { params, body: { reason: 'not_the_person' } });
      check.closed = true;
      family.hold(check.permits);
      family.endCodes(check.permits, 'spent');
    }
  },
  async requeue({ family, child, guard }: Step) {
    await tried(guard.call(pickupApi.requeue, { params: { studentId: child.id } }));
    family.queue(child, 'held');
  },
  async undo({ family, child }: Step) {
    const handoverId = (await day.onBoard(child.id))?.handover?.id;
    if (handoverId) {
      await day.school.admin.call(pickupApi.undo, {
        params: { handoverId },
        body: { reason: 'A slip' },
      });
    }
    family.queue(child, 'handed over', 'incident');
  },
  async dismissDriver({ family, child, n }: Step) {
    const permit = family.permits.findLast(own => own.child === child);
    if (permit?.stands) {
      const block = { name: 'Driver', phone: permit.holder.phone, reason: 'Court order' };
      Object.assign(permit, { stands: false, blocked: n % 2 === 0 });
      await (permit.blocked
        ? day.school.admin.call(guardiansApi.block, {
            params: { studentId: child.id },
            body: block,
          })
        : day.school.admin.call(guardiansApi.remove, { params: { guardianshipId: permit.id } }));
    }
  },
  // By a member of staff who approves nothing online, so that it is never a repeat of their own.
  async offline({ family, permit, child }: Step) {
    const handover = day.offline({ studentId: child.id, guardianshipId: permit.id });
    const isRightful = permit.stands && child.place === 'in queue';
    expect(await day.sync([handover], day.school.admin)).toEqual([
      isRightful ? 'handed_over' : 'incident',
    ]);
    if (isRightful) {
      family.give(permit);
    } else if (!isGone(child)) {
      child.place = 'incident';
    }
  },
  async wait({ n }: Step) {
    if (world.now < world.at('19:00')) {
      await world.advance(n % 3 === 0 ? 120 * MINUTE : 6 * MINUTE);
    }
  },
};

const WEIGHTS = { release: 4, arrive: 8, approve: 4, race: 3, requeue: 2, undo: 2 };
const anyMove = fc.oneof(
  ...(Object.keys(MOVES) as (keyof typeof MOVES)[]).map(name => ({
    arbitrary: fc.constant(name),
    weight: WEIGHTS[name as keyof typeof WEIGHTS] ?? 1,
  })),
);
const anyStep = fc.tuple(anyMove, fc.noBias(fc.nat(3)), fc.noBias(fc.nat(5)));

test('no interleaving makes a forbidden move, a wrong handover or a second one', async () => {
  let handovers = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 20, maxLength: 40 }), async steps => {
      world.jumpTo('14:00');
      const family = new Family();
      await family.enrol();
      for (const [move, whose, n] of steps) {
        const permit = family.permits[whose] as Permit;
        const recent = { code: pickFrom(family.codes, n), check: pickFrom(family.checks, n % 2) };
        const guard = guards[n % 2] as Person;
        await MOVES[move]({ family, permit, child: permit.child, guard, n, ...recent });
        await family.expectAgreement();
      }
      handovers += family.children.reduce((sum, child) => sum + child.handovers, 0);
    }),
    { numRuns: 20, endOnFailure: true },
  );
  expect(handovers).toBeGreaterThan(0);
}, 600_000);

test("the database allows the state machine's moves and no others", async () => {
  const { id: schoolId } = day.school;
  const { studentId } = day;
  await day.sync([day.offline()]);
  const [{ id: eventId } = { id: '' }] = await day.history();
  const moves = Object.keys(PICKUP_MOVES) as PickupMove[];
  const valuesFor = (state: (typeof PICKUP_STATES)[number]) => ({
    state,
    releasedAt: world.now,
    handoverId: state === 'handed_over' || state === 'incident' ? eventId : null,
  });
  for (const from of PICKUP_STATES) {
    for (const to of PICKUP_STATES) {
      await world.db.deleteFrom('pickupSessions').where('studentId', '=', studentId).execute();
      await world.db
        .insertInto('pickupSessions')
        .values({ schoolId, studentId, day: world.today, ...valuesFor(from) })
        .execute();
      const allowed = await world.db
        .updateTable('pickupSessions')
        .set(valuesFor(to))
        .where('studentId', '=', studentId)
        .execute()
        .then(
          () => true,
          () => false,
        );
      expect([from, to, allowed]).toEqual([
        from,
        to,
        moves.some(move => stateAfter(from, move) === to),
      ]);
    }
  }
});
