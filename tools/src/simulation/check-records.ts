import { attendanceApi, type StudentDayRow } from '@school-safety/core/attendance';
import { officeApi } from '@school-safety/core/office';
import type { Story } from './account';
import { SCHOOL_DAY } from './agenda';
import type { Scene } from './scene';

const iso = (time: number | null) => (time === null ? null : new Date(time).toISOString());

/** The log and the dashboard show each child's true day. */
export async function checkLog({ admin, account }: Scene): Promise<void> {
  const rows: StudentDayRow[] = [];
  let cursor: string | undefined;
  do {
    const page = await admin.call(attendanceApi.log, {
      query: { fromDay: SCHOOL_DAY, limit: 200, cursor },
    });
    rows.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  account.expect('The length of the log', rows.length, account.stories.length);
  const logged = new Map(rows.map(row => [row.studentId, row]));
  for (const { pupil, status, entryAt, exitAt, pickedUp } of account.stories) {
    const row = logged.get(pupil.id);
    account.expect(
      `The day of ${pupil.name}`,
      row && [row.status, row.entryAt, row.exitAt, row.handedOver],
      [status, iso(entryAt), iso(exitAt), pickedUp],
    );
    account.count(`children: ${status}`);
  }

  const { counts } = await admin.call(officeApi.dashboard);
  const total = (holds: (story: Story) => boolean) => account.stories.filter(holds).length;
  account.expect(
    "The dashboard's late, absent and exited",
    [counts.late, counts.absent, counts.exited],
    [
      total(story => story.status === 'late'),
      total(story => story.status === 'absent'),
      total(story => story.exitAt !== null),
    ],
  );
}

/** Each gate event that reached a server is stored once, with its own time, and no other is. */
export async function checkEvents({ stage, school, account }: Scene): Promise<void> {
  const rows = await stage.world.db
    .selectFrom('attendanceEvents')
    .select(['studentId', 'clientId', 'at'])
    .where('schoolId', '=', school.id)
    .where('source', 'in', ['face', 'manual'])
    .execute();
  const stored = new Map(account.stories.map(story => [story.pupil.id, [] as string[]]));
  rows.forEach(row => stored.get(row.studentId)?.push(`${row.clientId} ${row.at.toISOString()}`));
  for (const { pupil, delivered } of account.stories) {
    const sent = [...delivered.values()].map(event => `${event.clientId} ${event.at}`);
    account.expect(
      `The list of events of ${pupil.name}`,
      stored.get(pupil.id)?.sort(),
      sent.sort(),
    );
  }
  account.count('events stored', rows.length);
}
