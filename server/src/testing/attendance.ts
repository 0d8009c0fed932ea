import { randomUUID } from 'node:crypto';
import { attendanceApi, type GateScan } from '@school-safety/core/attendance';
import type { Person } from './person';
import type { SchoolOptions } from './school';
import type { World } from './world';

/** A school with a guard and one family, at 07:30 on a day of its own. */
export async function openMorning(world: World, day = '2027-01-07', options?: SchoolOptions) {
  world.jumpTo(world.at('07:30', day));
  const school = await world.createSchool(options);
  const guard = await school.addStaff('security');
  const family = await school.addFamily();

  const scanAt = (time: string, details: Partial<GateScan> = {}): GateScan => ({
    clientId: randomUUID(),
    studentId: family.studentId,
    gateId: school.gateId,
    at: world.at(time).toISOString(),
    source: 'face',
    ...details,
  });
  const sync = async (...events: unknown[]) =>
    (await guard.call(attendanceApi.record, { body: { events } })).results;

  /** Moves the clock, and scans as a guard who is online. */
  async function scan(time: string, details: Partial<GateScan> = {}) {
    await world.setTime(time);
    return (await sync(scanAt(time, { canAsk: true, ...details })))[0];
  }

  async function dayOn(on = world.today, studentId = family.studentId) {
    const query = { fromDay: on, toDay: on };
    return (await school.admin.call(attendanceApi.history, { params: { studentId }, query }))
      .days[0];
  }

  const heard = async (person: Person = family.parent) =>
    (await person.takeNotices()).map(notice => notice.data.kind);

  return { school, guard, ...family, scanAt, sync, scan, dayOn, heard };
}
