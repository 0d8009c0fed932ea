import type { OwnPickup } from '@school-safety/core/pickup';
import { childrenOf } from '../guardians/queries';
import type { Reader } from '../platform/context';
import { anyOf } from '../platform/sql';
import { schoolDay } from './children';
import { liveCodes, reveal } from './codes';

/** The children whom someone may collect today, in any school. */
export async function readOwnPickups(reader: Reader, userId: string): Promise<OwnPickup[]> {
  const { db, keys } = reader;
  const ties = await childrenOf(reader, userId);
  const codes = await liveCodes(
    reader,
    ties.map(tie => tie.guardianshipId),
  );
  const pickups: OwnPickup[] = [];
  for (const [schoolId, day] of new Map(ties.map(tie => [tie.schoolId, tie.today]))) {
    const today = await schoolDay(db, schoolId, day);
    const own = anyOf(ties.map(tie => tie.id));
    const children = await today.children
      .leftJoin('batches', join =>
        join.on(row =>
          row('batches.id', '=', row.fn.coalesce('students.batchId', 'classes.batchId')),
        ),
      )
      .select('batches.releaseTime')
      .where('students.id', '=', own)
      .execute();
    const requests = await db
      .selectFrom('earlyPickups')
      .selectAll()
      .where('studentId', '=', own)
      .where('day', '=', day)
      .where('status', '<>', 'cancelled')
      .orderBy('position', 'desc')
      .execute();
    for (const { studentId, name, state, releaseTime, classId } of children) {
      for (const { guardianshipId, kind, schoolName } of ties.filter(tie => tie.id === studentId)) {
        const code = codes.find(live => live.guardianshipId === guardianshipId);
        const isGuardian = kind === 'guardian';
        const request = requests.find(asked => asked.studentId === studentId);
        pickups.push({
          studentId,
          name,
          schoolName,
          timeZone: today.timeZone,
          day,
          releaseTime: today.releaseTimeOf(releaseTime, [{ classId }]),
          state,
          isGuardian,
          code: code ? reveal(keys, code, studentId) : null,
          earlyRequest: isGuardian && request ? request : null,
        });
      }
    }
  }
  return pickups;
}
