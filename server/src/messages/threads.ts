import { dayOf, type BodyOf, type QueryOf } from '@school-safety/core/common';
import type { Correspondent, Desk, Thread, messagesApi } from '@school-safety/core/messages';
import { sql } from 'kysely';
import { childrenOf } from '../guardians/queries';
import type { Reader } from '../platform/context';
import type { Db } from '../platform/database';
import type { Caller } from '../platform/http/route';
import { olderThanCursor, toPage } from '../platform/paging';
import { containing, notFound } from '../platform/sql';
import { classesTaughtBy } from '../schools/queries';
import { hasNotLeft } from '../students/queries';

const CORRESPONDENTS_SHOWN = 50;

/** The caller, with the children of whom they are a guardian today. */
export interface Party extends Caller {
  childIds: string[];
}

export async function partyOf(reader: Reader, caller: Caller): Promise<Party> {
  const children = await childrenOf(reader, caller.userId);
  const childIds = children.filter(child => child.kind === 'guardian').map(child => child.id);
  return { ...caller, childIds };
}

/** For a query with `students` and one `desk` column: the caller's side, or null if they have none. */
function sideOf(db: Db, { userId, staff, childIds }: Party, parentColumn: string) {
  return sql<Correspondent['side']>`case
    when ${sql.ref(parentColumn)} = ${userId}
      then case when students.id = any(${childIds}) then 'parent' end
    when students.school_id = ${staff?.schoolId ?? null} and case desk
      when 'admin' then ${staff?.role === 'admin'}
      else students.class_id in ${classesTaughtBy(db, userId)} end then 'school'
  end`;
}

/** Says less than `sideOf`, in a form that the indexes serve. */
const isOwnChildOrPupil = ({ staff, childIds }: Party) =>
  sql<boolean>`(students.id = any(${childIds}) or students.school_id = ${staff?.schoolId ?? null})`;

function correspondentsOf({ db, now }: Reader, party: Party) {
  const side = sideOf(db, party, 'guardianships.userId');
  const desks = sql<{ desk: Desk }>`(select 'teachers' as desk union all select 'admin')`;
  return db
    .selectFrom('students')
    .innerJoin('classes', 'classes.id', 'students.classId')
    .innerJoin('guardianships', 'guardianships.studentId', 'students.id')
    .crossJoin(desks.as('desks'))
    .select(['students.id as studentId', 'students.name as studentName', 'students.schoolId'])
    .select(['guardianships.userId as parentId', 'guardianships.name as parentName'])
    .select(['classes.name as className', 'desk', side.as('side')])
    .where(isOwnChildOrPupil(party))
    .where(side, 'is not', null)
    .where('guardianships.kind', '=', 'guardian')
    .where('guardianships.status', '=', 'active')
    .where('guardianships.userId', 'is not', null)
    .$narrowType<{ parentId: string }>()
    .where(row =>
      party.staff
        ? row.or([row(side, '=', 'parent'), hasNotLeft(dayOf(now, party.staff.timeZone))])
        : row.lit(true),
    )
    .where(
      sql<boolean>`(desk = 'admin' or exists (select from class_teachers where class_id = classes.id))`,
    );
}

export const findCorrespondents = (
  reader: Reader,
  party: Party,
  { search, studentId }: QueryOf<typeof messagesApi.findCorrespondents>,
) =>
  correspondentsOf(reader, party)
    .where(row => (studentId ? row('students.id', '=', studentId) : row.lit(true)))
    .where(row =>
      row('students.name', 'ilike', containing(search)).or(
        'guardianships.name',
        'ilike',
        containing(search),
      ),
    )
    .orderBy('side')
    .orderBy('students.name')
    .orderBy('guardianships.position')
    .orderBy('desk', 'desc')
    .limit(CORRESPONDENTS_SHOWN)
    .execute();

export async function openThread(
  reader: Reader,
  party: Party,
  { studentId, parentId, desk }: BodyOf<typeof messagesApi.openThread>,
): Promise<Thread> {
  const { schoolId } = await correspondentsOf(reader, party)
    .where('students.id', '=', studentId)
    .where('guardianships.userId', '=', parentId)
    .where('desk', '=', desk)
    .executeTakeFirstOrThrow(notFound);
  const { id } = await reader.db
    .insertInto('threads')
    .values({ schoolId, studentId, parentId, desk, lastAt: reader.now })
    .onConflict(conflict =>
      conflict.columns(['studentId', 'parentId', 'desk']).doUpdateSet({ desk }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return toThread(await threadFor(reader.db, party, id));
}

const unread = sql<number>`threads.last_position - coalesce(own.position, 0)`;

const threadsOf = (db: Db, party: Party) =>
  db
    .selectFrom('threads')
    .innerJoin('students', 'students.id', 'threads.studentId')
    .leftJoin('threadReads as own', join =>
      join.onRef('own.threadId', '=', 'threads.id').on('own.userId', '=', party.userId),
    )
    .where(isOwnChildOrPupil(party))
    .where(sideOf(db, party, 'threads.parentId'), 'is not', null);

const describedThreadsOf = (db: Db, party: Party) =>
  threadsOf(db, party)
    .innerJoin('classes', 'classes.id', 'students.classId')
    .selectAll('threads')
    .select(['students.name as studentName', 'students.classId', 'classes.name as className'])
    .select([
      unread.as('unread'),
      sideOf(db, party, 'threads.parentId').as('side'),
      sql<string>`coalesce((select name from guardianships
        where student_id = threads.student_id and user_id = threads.parent_id
        order by position desc limit 1), '')`.as('parentName'),
      sql<string | null>`(select text from messages
        where thread_id = threads.id and position = threads.last_position)`.as('lastText'),
    ]);

export const threadFor = (db: Db, party: Party, threadId: string) =>
  describedThreadsOf(db, party)
    .where('threads.id', '=', threadId)
    .executeTakeFirstOrThrow(notFound);

export type ThreadRow = Awaited<ReturnType<typeof threadFor>>;

export const toThread = (row: ThreadRow): Thread => ({ ...row, lastAt: row.lastAt.toISOString() });

export async function listThreads(
  db: Db,
  party: Party,
  { cursor, limit }: QueryOf<typeof messagesApi.listThreads>,
) {
  const rows = await describedThreadsOf(db, party)
    .where('lastPosition', '>', 0)
    .where(olderThanCursor(cursor, 'threads.lastAt', 'threads.id'))
    .orderBy('threads.lastAt', 'desc')
    .orderBy('threads.id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, row => [row.lastAt, row.id], toThread);
}

export const countUnread = (db: Db, party: Party) =>
  threadsOf(db, party)
    .select(sql<number>`coalesce(sum(${unread}), 0)`.as('unread'))
    .executeTakeFirstOrThrow();
