import type { News } from '@school-safety/core/attendance';
import { clockTimeOf } from '@school-safety/core/common';
import { guardiansOf } from '../guardians/queries';
import type { Work } from '../platform/work';
import type { Pupil } from './ledger-queries';
import {
  absenceCorrected,
  enteredAfterAll,
  markedAway,
  markedPresent,
  passageNotices,
  shortDate,
} from './notices';
import type { StoredEvent } from './tables';

export interface Change {
  setting: Setting;
  student: Pupil;
  day: string;
  news: News<StoredEvent>[];
  /** The primary guardian was told of an absence, and the student now counts as present. */
  correctsAbsence: boolean;
}

export interface Setting {
  schoolId: string;
  timeZone: string;
  today: string;
  gateNames: Map<string, string>;
}

type Guardian = Awaited<ReturnType<typeof guardiansOf>>[number];

export const subjectOf = (topic: 'entry' | 'exit' | 'absence', studentId: string, day: string) =>
  `${topic}:${studentId}:${day}`;

export async function guardiansByStudent(work: Work, studentIds: string[], day: string) {
  const byStudent = new Map<string, Guardian[]>(studentIds.map(id => [id, []]));
  for (const guardian of await guardiansOf(work.db, studentIds, day)) {
    byStudent.get(guardian.studentId)?.push(guardian);
  }
  return byStudent;
}

function tell(work: Work, change: Change, guardians: Guardian[]): void {
  const { schoolId, timeZone, today, gateNames } = change.setting;
  const { student, day } = change;
  const about = { schoolId, studentId: student.id };
  const when = (at: Date) =>
    `${clockTimeOf(at, timeZone)}${day === today ? '' : ` (${shortDate(day)})`}`;
  const valuesOf = ({ at, gateId }: StoredEvent) => ({
    child: student.name,
    time: when(at),
    gate: gateNames.get(gateId ?? '') ?? '',
  });
  const entry = subjectOf('entry', student.id, day);

  // The primary guardian gets one notice that both corrects the absence and tells of the arrival.
  const arrival = change.news.find(
    news =>
      news.kind === 'marked_present' || (news.kind === 'passed' && news.direction === 'entry'),
  );
  if (change.correctsAbsence) {
    const primary = guardians.filter(guardian => guardian.isPrimary);
    const link = { ...about, subject: entry, corrects: subjectOf('absence', student.id, day) };
    if (arrival?.kind === 'passed') {
      enteredAfterAll(work, primary, valuesOf(arrival.event), link);
    } else {
      absenceCorrected(work, primary, { child: student.name, date: shortDate(day) }, link);
    }
  }

  for (const news of change.news) {
    const toldAlready = change.correctsAbsence && news === arrival;
    const readers = guardians.filter(guardian => !(toldAlready && guardian.isPrimary));
    const values = valuesOf(news.event);
    if ('direction' in news) {
      const subject = subjectOf(news.direction, student.id, day);
      const corrects = news.kind === 'passed' ? undefined : subject;
      const was = news.kind === 'retimed' ? when(news.was) : '';
      const send = passageNotices[news.kind][news.direction];
      send(work, readers, { was, ...values }, { subject, corrects, ...about });
    } else if (day === today && news.kind === 'marked_present') {
      markedPresent(work, readers, values, { ...about, subject: entry });
    } else if (day === today) {
      markedAway(work, readers, values, { ...about, corrects: entry });
    }
  }
}

/** Tells each child's guardians what changed, with one query for all of them. */
export async function announce(work: Work, changes: Change[]): Promise<void> {
  const newsworthy = changes.filter(change => change.news.length > 0 || change.correctsAbsence);
  // Schools in different time zones may be on different days.
  for (const today of new Set(newsworthy.map(change => change.setting.today))) {
    const ofDay = newsworthy.filter(change => change.setting.today === today);
    const studentIds = ofDay.map(change => change.student.id);
    const guardians = await guardiansByStudent(work, studentIds, today);
    ofDay.forEach(change => tell(work, change, guardians.get(change.student.id) ?? []));
  }
}
