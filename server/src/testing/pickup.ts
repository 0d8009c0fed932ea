import { randomUUID } from 'node:crypto';
import { attendanceApi, type Direction } from '@school-safety/core/attendance';
import type { RequestOf } from '@school-safety/core/common';
import {
  pickupApi,
  type OfflineHandover,
  type PickupCheck,
  type Proof,
} from '@school-safety/core/pickup';
import type { Person } from './person';
import type { SchoolOptions, TestSchool } from './school';
import type { World } from './world';

type Approval = Partial<RequestOf<typeof pickupApi.approve>['body']>;

/**
 * A school with a guard and one family, at the 14:00 release time. Its children were added after
 * the start of the day, so none is marked absent.
 */
export async function openAfternoon(world: World, options?: SchoolOptions) {
  world.jumpTo(world.at('14:00', '2027-01-07'));
  const school = await world.createSchool(options);
  const guard = await school.addStaff('security');
  const family = await school.addFamily();
  return { school, guard, ...family, ...pickupActions(world, school, guard, family) };
}

export function pickupActions(
  world: World,
  { admin, batchId, classId, gateId }: TestSchool,
  guard: Person,
  family: { studentId: string; parent: Person; guardianshipId: string },
) {
  const release = (by = guard, id = batchId) => by.call(pickupApi.releaseBatch, { params: { id } });

  const codeOf = (person = family.parent, studentId = family.studentId, renew = false) =>
    person.call(pickupApi.issueCode, { params: { studentId }, body: { renew } });

  const verify = (proof: Proof, by = guard) =>
    by.call(pickupApi.verify, { body: { gateId, proof } });

  /** Verifies, and fails unless the person is found and allowed. */
  async function check(proof: Proof, by = guard): Promise<PickupCheck> {
    const result = await verify(proof, by);
    if (result.outcome !== 'match') {
      throw new Error(`The person was rejected: ${result.reason}`);
    }
    return result;
  }

  const qrOf = async (...holder: Parameters<typeof codeOf>): Promise<Proof> => ({
    method: 'qr',
    token: (await codeOf(...holder)).token,
  });

  const approve = ({ checkId }: PickupCheck, approval: Approval = {}, by = guard) =>
    by.call(pickupApi.approve, {
      params: { checkId },
      body: { studentIds: [family.studentId], ...approval },
    });

  const board = () => admin.call(pickupApi.board, { query: { batchId, classId } });

  const onBoard = async (studentId = family.studentId) =>
    (await board()).children.find(child => child.studentId === studentId);

  const history = async (studentId = family.studentId) =>
    (await admin.call(pickupApi.history, { query: { studentId } })).items.reverse();

  const offline = (details: Partial<OfflineHandover> = {}): OfflineHandover => ({
    clientId: randomUUID(),
    at: world.now.toISOString(),
    gateId,
    studentId: family.studentId,
    guardianshipId: family.guardianshipId,
    idDocument: 'government_id',
    ...details,
  });

  async function sync(handovers: OfflineHandover[], by = guard) {
    const { results } = await by.call(pickupApi.syncOffline, { body: { handovers } });
    return results.map(result => result.outcome);
  }

  async function scan(type: Direction, studentId = family.studentId, clientId = randomUUID()) {
    const at = world.now.toISOString();
    const event = { clientId, studentId, gateId, at, type, source: 'manual', confirmed: true };
    return (await guard.call(attendanceApi.record, { body: { events: [event] } })).results[0];
  }

  const heard = async (person = family.parent) =>
    (await person.takeNotices()).map(notice => notice.data.kind);

  return {
    release,
    codeOf,
    qrOf,
    verify,
    check,
    approve,
    board,
    onBoard,
    history,
    offline,
    sync,
    scan,
    heard,
  };
}
