import { dayKeyOf, type Roll, type StudentDayRow } from '@school-safety/core/attendance';
import { useState } from 'react';

/** A roll call cannot change what the gate saw. */
export const isOpenToRollCall = ({ entryAt, exitAt, status }: StudentDayRow): boolean =>
  !entryAt && !exitAt && status !== 'on_duty' && status !== 'off';

function recordedAnswer({ status }: StudentDayRow): boolean | undefined {
  return status === 'absent' ? false : status === 'present' || status === 'late' ? true : undefined;
}

/** The answers not yet saved. They are kept while the teacher looks at another class or day. */
export function useRollDraft(roll: Roll | undefined) {
  const [draft, setDraft] = useState<Record<string, boolean | undefined>>({});
  const rows = roll?.students.filter(isOpenToRollCall) ?? [];
  const answerOf = (row: StudentDayRow) => draft[dayKeyOf(row)] ?? recordedAnswer(row);
  const set = (some: StudentDayRow[], present: boolean | undefined) =>
    setDraft(known => ({
      ...known,
      ...Object.fromEntries(some.map(row => [dayKeyOf(row), present])),
    }));
  const unanswered = rows.filter(row => row.status === 'expected' && answerOf(row) === undefined);
  return {
    answerOf,
    answer: (row: StudentDayRow, present: boolean) =>
      set([row], present === recordedAnswer(row) ? undefined : present),
    unanswered: unanswered.length,
    markRestPresent: () => set(unanswered, true),
    marks: rows.flatMap(row => {
      const present = draft[dayKeyOf(row)];
      return present === undefined ? [] : { studentId: row.studentId, present };
    }),
    /** Drops this roll's answers as they stand now, and keeps any given while they were saved. */
    clear: () =>
      setDraft(known => {
        const saved = (roll?.students ?? []).map(dayKeyOf).filter(key => known[key] === draft[key]);
        return Object.fromEntries(Object.entries(known).filter(([key]) => !saved.includes(key)));
      }),
    unsaved: Object.values(draft).some(present => present !== undefined),
  };
}
