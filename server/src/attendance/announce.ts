import type { News } from '@school-safety/core/attendance';
import { clockTimeOf } from '@school-safety/core/common';
import { isActiveOn } from '@school-safety/core/guardians';
import type { Work } from '../platform/work';
import type { ListedAdult, Pupil } from './ledger-queries';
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

export const subjectOf = (topic: 'entry' | 'exit' | 'absence', studentId: string, day: string) =>
  `${topic}:${studentId}:${day}`;

/** Tells a child's guardians, and the collectors who are in date, what changed. */
export function announce(work: Work, change: Change, listed: ListedAdult[]): void {
  const { schoolId, timeZone, today, gateNames } = change.setting;
  const { student, day } = change;
  const guardians = listed.filter(person => isActiveOn(person, today));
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
