import { MINUTE } from '@school-safety/core/common';
import { pickupApi, type Proof } from '@school-safety/core/pickup';
import type { Story } from './account';
import { timeOf } from './agenda';
import { PickupDesk, outcomeOf } from './pickup-desk';
import { Family, qrOf } from './pickup-family';
import { MISCHIEFS, prepared, type Crowd } from './pickup-mischief';
import type { Scene } from './scene';

const RELEASE = timeOf('14:00');
const LAST_ARRIVAL = timeOf('14:40');

function familiesOf(scene: Scene, waiting: Story[], issued: Set<string>): Family[] {
  const families = new Map<string, Family>();
  for (const story of waiting) {
    const mother = story.pupil.guardians[0].userId;
    const known = families.get(mother);
    known?.stories.push(story);
    const random = scene.random.stream(`family of ${story.pupil.name}`);
    families.set(mother, known ?? new Family(scene, [story], random, issued));
  }
  return [...families.values()];
}

async function codeOfAnotherSchool({ stage }: Scene) {
  const { parent, studentId } = await (await stage.world.createSchool()).addFamily();
  return parent.call(pickupApi.issueCode, { params: { studentId }, body: {} });
}

/** Two guards swipe at once: for both parents, or for two people holding the same code. */
async function race(family: Family, desks: PickupDesk[]): Promise<number> {
  const { studentIds, eldest } = family;
  const entrants = [];
  for (const [index, desk] of desks.entries()) {
    const place = index % eldest.guardians.length;
    const check = await desk.admit(qrOf(await family.guardiansCode(place)), studentIds);
    entrants.push({ place, approve: () => desk.approve(check, studentIds) });
  }
  const outcomes = await Promise.all(entrants.map(entrant => entrant.approve()));
  family.expect('two guards at once', outcomes.toSorted(), ['child_collected', 'handed_over']);
  return entrants[outcomes.indexOf('handed_over')]?.place ?? 0;
}

async function handOver(family: Family, desk: PickupDesk): Promise<number> {
  const { random, studentIds, eldest } = family;
  const place = random.between(0, eldest.guardians.length - 1);
  const code = await family.guardiansCode(place);
  const typed: Proof = { method: 'digits', digits: code.digits };
  // A guesser may have used up this guard's digits, which must not hold up the QR.
  const check = await (random.chance(0.3)
    ? desk
        .admit(typed, studentIds)
        .catch(error =>
          error.code === 'too_many_guesses'
            ? desk.admit(qrOf(code), studentIds)
            : Promise.reject(error),
        )
    : desk.admit(qrOf(code), studentIds));
  family.expect('a rightful code', await desk.approve(check, studentIds), 'handed_over');
  if (random.chance(0.2)) {
    family.expect('a swipe sent again', await desk.approve(check, studentIds), 'handed_over');
  }
  if (random.chance(0.3)) {
    family.expect('a replayed code', await outcomeOf(desk.verify(qrOf(code))), 'pickup_code_used');
  }
  return place;
}

function planVisit(scene: Scene, family: Family, desks: PickupDesk[], crowd: Crowd): void {
  const { agenda, account, stage } = scene;
  const { random, stories, studentIds } = family;
  const mischief = random.chance(0.5) ? random.pick(MISCHIEFS)(scene, family, crowd) : undefined;

  async function arrive() {
    const { now } = stage.world;
    const nearest = random.shuffled(desks);
    const [own] = nearest;
    const [desk, second] = nearest.filter(({ gate }) => gate.online);
    if (own && own !== desk && studentIds.every(id => own.knowsReleased(id))) {
      account.count('pickup: handovers offline', stories.length);
      stories.forEach(({ pupil }) =>
        own.handOverOffline(pupil.id, pupil.guardians[0].guardianshipId, now),
      );
      family.takenBy = 0;
    } else if (desk) {
      await mischief?.(desk);
      family.takenBy = await (second && random.chance(0.25)
        ? race(family, [desk, second])
        : handOver(family, desk));
      stories.forEach(story => story.handedOver(now.getTime()));
    } else {
      agenda.plan(now.getTime() + MINUTE, family, visit);
    }
  }
  const visit = () =>
    arrive().catch(error =>
      account.breaches.push(`The pickup of ${family.eldest.name} failed: ${error}`),
    );
  agenda.plan(random.between(RELEASE + MINUTE, LAST_ARRIVAL), family, visit);
}

function keepInTouch(scene: Scene, desk: PickupDesk, at: number): void {
  scene.agenda.plan(at, desk, async () => {
    if (desk.gate.online) {
      await desk.sync();
      // The list is long, and five minutes is enough to make it differ between gates.
      if ((at / MINUTE) % 5 === 1) {
        await desk.refreshList();
      }
    }
    if (at <= LAST_ARRIVAL + 30 * MINUTE || desk.waiting > 0) {
      keepInTouch(scene, desk, at + MINUTE);
    }
  });
}

/** Plans the release, and each family's visit to a gate, half of them after some mischief. */
export function planAfternoon(scene: Scene, waiting: Story[]): Family[] {
  const { agenda, admin, account, school, gates } = scene;
  const issued = new Set<string>();
  const families = familiesOf(scene, waiting, issued);
  const desks = gates.map(gate => new PickupDesk(gate, account));
  const foreignCode = prepared(scene, '13:45', () => codeOfAnotherSchool(scene));

  agenda.plan(RELEASE, admin, () =>
    admin.call(pickupApi.releaseBatch, { params: { id: school.batchId } }),
  );
  desks.forEach(desk => keepInTouch(scene, desk, RELEASE + MINUTE));
  families.forEach(family => planVisit(scene, family, desks, { families, issued, foreignCode }));
  return families;
}
