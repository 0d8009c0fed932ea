import { isActiveOn, type PickupList } from '@school-safety/core/guardians';
import { photoUrlOf } from '../photos/service';
import type { Context, Reader } from '../platform/context';
import type { Db } from '../platform/database';
import type { Caller } from '../platform/http/route';
import type { SendNotice } from '../platform/push/define-notice';
import { notFound } from '../platform/sql';
import { transact, type Work } from '../platform/work';
import { openGatesOf } from '../schools/queries';
import { lockStudent, studentFor, type AccessedStudent } from '../students/access';
import { primaryChanged } from './notices';
import { settlePrimary } from './primary';
import { guardiansOf, listedFor, type Listed } from './queries';

async function officeView(db: Db, { id: studentId, schoolId }: AccessedStudent) {
  const blocks = await db
    .selectFrom('custodyBlocks')
    .leftJoin('users', 'users.id', 'custodyBlocks.userId')
    .select([
      'custodyBlocks.id',
      'custodyBlocks.name',
      'phone',
      'reason',
      'custodyBlocks.createdAt',
    ])
    .where('studentId', '=', studentId)
    .where('liftedAt', 'is', null)
    .orderBy('custodyBlocks.createdAt')
    .execute();
  const { endedAt } = await db
    .selectFrom('guardianships')
    .select(row => row.fn.max('endedAt').as('endedAt'))
    .where('studentId', '=', studentId)
    .executeTakeFirstOrThrow();
  const changes = [...blocks.map(block => block.createdAt), ...(endedAt ? [endedAt] : [])];
  const gates = await openGatesOf(db, schoolId);
  return {
    blocks: blocks.map(block => ({ ...block, createdAt: block.createdAt.toISOString() })),
    gatesBehind: gates
      .filter(({ pickupListAt }) => changes.some(at => !pickupListAt || pickupListAt <= at))
      .map(gate => gate.name),
  };
}

export async function readList(
  { db }: Reader,
  caller: Caller,
  student: AccessedStudent & Pick<PickupList, 'seenAs'>,
): Promise<PickupList> {
  const people = (await listedFor(db, student.id)).map(person => ({
    ...person,
    active: isActiveOn(person, student.today),
    isMe: person.userId === caller.userId,
    photoUrl: photoUrlOf(person.photoId),
    proposedPhotoUrl: photoUrlOf(person.proposedPhotoId),
  }));
  const office =
    student.seenAs === 'admin' ? await officeView(db, student) : { blocks: [], gatesBehind: [] };
  const { name: studentName, today, seenAs } = student;
  return { studentName, today, seenAs, people, ...office };
}

export interface ListChange {
  work: Work;
  student: AccessedStudent;
  /** Tells the primary guardian, as the change leaves that role, about someone on the list. */
  announce(notice: SendNotice<'person' | 'child'>, ...names: string[]): void;
}

/** Changes one child's list under its lock, keeps one primary guardian, and reads the list back. */
export const changeList = (
  ctx: Context,
  caller: Caller,
  studentId: string,
  allowed: readonly PickupList['seenAs'][],
  change: (change: ListChange) => Promise<unknown>,
): Promise<PickupList> =>
  transact(ctx, async work => {
    const { db } = work;
    await lockStudent(db, studentId);
    const student = await studentFor(work, caller, studentId, allowed);
    const before = (await listedFor(db, studentId)).find(person => person.isPrimary);
    const news: [SendNotice<'person' | 'child'>, string[]][] = [];
    await change({
      work,
      student,
      announce: (notice, ...names) => void news.push([notice, names]),
    });
    await settlePrimary(db, [studentId]);

    const list = await readList(work, caller, student);
    const primary = list.people.find(person => person.isPrimary);
    if (before && primary && primary.id !== before.id) {
      news.push([primaryChanged, [primary.name]]);
    }
    const told = (await guardiansOf(db, [studentId], student.today)).filter(
      guardian => guardian.isPrimary || guardian.guardianshipId === before?.id,
    );
    for (const [notice, names] of news) {
      notice(
        work,
        told,
        { person: names.join(', '), child: student.name },
        { schoolId: student.schoolId, studentId },
      );
    }
    return list;
  });

/** The same, starting from one person on a list. */
export async function changeListed(
  ctx: Context,
  caller: Caller,
  guardianshipId: string,
  allowed: readonly PickupList['seenAs'][],
  change: (change: ListChange, person: Listed) => Promise<unknown>,
): Promise<PickupList> {
  const { studentId } = await ctx.db
    .selectFrom('guardianships')
    .select('studentId')
    .where('id', '=', guardianshipId)
    .executeTakeFirstOrThrow(notFound);
  return changeList(ctx, caller, studentId, allowed, async started => {
    const person = (await listedFor(started.work.db, studentId)).find(
      ({ id }) => id === guardianshipId,
    );
    if (!person) {
      throw notFound();
    }
    await change(started, person);
  });
}
