import { randomUUID } from 'node:crypto';
import { attendanceApi, type Direction } from '@school-safety/core/attendance';
import { MINUTE, after } from '@school-safety/core/common';
import { gateApi } from '@school-safety/core/matching';
import { pickupApi } from '@school-safety/core/pickup';
import type { World } from '@school-safety/server/testing/world';
import { AWAITED_CHILD, NURSERY, SCHOOL } from './cast';
import { found, type DemoSchool, type Pupil } from './school';

const OFTEN_AWAY = 17;
const NURSERY_COLLECTED_SO_FAR = 4;

/** Plays a school day through the API. Today's stops ten minutes after the nursery's release. */
export async function playDay(world: World, school: DemoSchool, day: string, isToday: boolean) {
  const { guard, gateIds, pupils } = school;
  const gateId = found(gateIds[0]);
  // Differs by child and day, and is the same on every run.
  const luck = ({ index }: Pupil) => (index * 37 + Number(day.slice(8)) * 53 + index * index) % 100;
  const isAway = (pupil: Pupil) =>
    pupil.family === 0
      ? isToday && pupil.name === AWAITED_CHILD
      : luck(pupil) < (pupil.index === OFTEN_AWAY ? 55 : 7);
  const present = pupils.filter(pupil => !isAway(pupil));

  async function scan(children: Pupil[], type: Direction, at: (pupil: Pupil) => Date) {
    const events = children.map(pupil => ({
      clientId: randomUUID(),
      studentId: pupil.studentId,
      gateId: gateIds[pupil.index % gateIds.length],
      at: at(pupil).toISOString(),
      source: 'manual',
      type,
    }));
    await guard.call(attendanceApi.record, { body: { events } });
  }
  const minutesFrom = (time: string, minutes: number) =>
    after(world.at(time, day), minutes * MINUTE);

  world.jumpTo(minutesFrom(SCHOOL.startTime, 40));
  await scan(present, 'entry', pupil =>
    minutesFrom(SCHOOL.startTime, luck(pupil) > 92 ? luck(pupil) - 70 : -(luck(pupil) % 25)),
  );
  await world.setTime(minutesFrom(SCHOOL.startTime, 60));

  world.jumpTo(minutesFrom(NURSERY.releaseTime, 0));
  await guard.call(pickupApi.releaseBatch, { params: { id: school.nurseryBatchId } });
  const nursery = present.filter(pupil => pupil.collector);
  for (const { collector, studentId } of isToday
    ? nursery.slice(-NURSERY_COLLECTED_SO_FAR)
    : nursery) {
    world.jumpTo(after(world.now, MINUTE));
    const { token } = await found(collector ?? undefined).call(pickupApi.issueCode, {
      params: { studentId },
      body: {},
    });
    const check = await guard.call(pickupApi.verify, {
      body: { gateId, proof: { method: 'qr', token } },
    });
    const checkId = found(check.outcome === 'match' ? check.checkId : undefined);
    await guard.call(pickupApi.approve, { params: { checkId }, body: { studentIds: [studentId] } });
  }

  if (isToday) {
    await world.setTime(minutesFrom(NURSERY.releaseTime, 10));
    for (const id of gateIds) {
      await guard.call(gateApi.heartbeat, { params: { gateId: id } });
    }
  } else {
    world.jumpTo(minutesFrom(SCHOOL.endTime, 20));
    const byBus = present.filter(pupil => !pupil.collector);
    await scan(byBus, 'exit', pupil => minutesFrom(SCHOOL.endTime, luck(pupil) % 15));
  }
}
