import { attendanceApi } from '@school-safety/core/attendance';
import { MINUTE, SECOND } from '@school-safety/core/common';
import type { Story } from './account';
import { SCHOOL_DAY, timeOf } from './agenda';
import type { Sighting } from './gate-phone';
import type { Random } from './random';
import type { Scene } from './scene';

type Passage = Pick<Sighting, 'story' | 'at' | 'direction'>;

function sight({ agenda, gates }: Scene, random: Random, sighting: Sighting): void {
  const gate = random.pick(gates);
  agenda.plan(sighting.at, gate, () => gate.scan(sighting));
}

/** A child passes a gate, and some are seen again: in the same second, at once, or lingering. */
function pass(scene: Scene, random: Random, passage: Passage): void {
  sight(scene, random, { ...passage, kind: 'passing' });
  for (const delay of [0, random.between(5, 40) * SECOND, random.between(4, 10) * MINUTE]) {
    if (random.chance(0.04)) {
      sight(scene, random, { ...passage, at: passage.at + delay, kind: 'again' });
    }
  }
}

function arrivalTime(random: Random): number {
  const [from, until] = random.chance(0.9)
    ? ['07:20', '08:14']
    : random.pick([
        ['08:14', '08:59'],
        ['08:14', '08:17'],
        ['08:59', '10:00'],
      ] as const);
  return random.between(timeOf(from), timeOf(until));
}

function sendLeaveNote({ agenda, phoneOf }: Scene, story: Story): void {
  const { id: studentId, guardians } = story.pupil;
  agenda.plan(timeOf('06:45'), story, async () => {
    const body = { fromDay: SCHOOL_DAY, toDay: SCHOOL_DAY, reason: 'Fever' };
    const parent = await phoneOf(guardians[0].userId);
    await parent.call(attendanceApi.sendLeaveNote, { params: { studentId }, body });
    story.onLeave = true;
  });
}

function answerRollCall({ agenda, admin }: Scene, story: Story): void {
  const { id: studentId, classId } = story.pupil;
  agenda.plan(timeOf('08:20'), classId, async () => {
    const body = { day: SCHOOL_DAY, marks: [{ studentId, present: true }] };
    await admin.call(attendanceApi.takeRoll, { params: { classId }, body });
    story.seen();
  });
}

/**
 * Plans each child's morning, and the way out of those who go home by bus or alone.
 * Gives the children who are in school and wait for a guardian.
 */
export function planComingsAndGoings(scene: Scene): Story[] {
  const random = scene.random.stream('children');
  const waiting: Story[] = [];
  for (const story of scene.account.stories) {
    const needsGuardian = story.pupil.goesHome === 'guardian';
    const fate = random.next();
    const arrival = arrivalTime(random);
    const mistakenAt = random.between(timeOf('07:20'), timeOf('08:30'));
    // Further from the child's own scans than any lingering, so that the two cannot be confused.
    if (random.chance(0.04) && Math.abs(mistakenAt - arrival) > 15 * MINUTE && fate >= 0.04) {
      sight(scene, random, { story, at: mistakenAt, direction: 'entry', kind: 'mistaken' });
    }

    if (fate < 0.02) {
      sendLeaveNote(scene, story);
      continue;
    } else if (fate < 0.04) {
      answerRollCall(scene, story);
    } else if (fate < 0.1) {
      continue;
    } else if (fate < 0.12 && !needsGuardian) {
      scene.account.count('children whom the morning scan missed');
    } else {
      pass(scene, random, { story, at: arrival, direction: 'entry' });
    }

    if (needsGuardian) {
      waiting.push(story);
    } else {
      const at = random.between(timeOf('14:00'), timeOf('14:25'));
      pass(scene, random, { story, at, direction: 'exit' });
    }
  }
  return waiting;
}
