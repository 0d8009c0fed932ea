import {
  countsAsPresent,
  dayKeyOf,
  deriveDay,
  newsBetween,
  planOf,
  termsOf,
  type DayPlan,
  type DayTerms,
  type StudentDay,
} from '@school-safety/core/attendance';
import { dayOf, groupedBy } from '@school-safety/core/common';
import type { Work } from '../platform/work';
import { announce, type Change, type Setting } from './announce';
import {
  lockStudents,
  readRecords,
  writeRecords,
  type KnownRow,
  type Pupil,
} from './ledger-queries';
import type { DayRow, StoredEvent } from './tables';

export interface PageKey {
  studentId: string;
  day: string;
}

export type NewEvent = Pick<StoredEvent, 'clientId' | 'type' | 'source' | 'at' | 'recordedBy'> &
  Partial<Pick<StoredEvent, 'confirmed' | 'undoes' | 'gateId' | 'confidence' | 'reason'>>;

/** One student's day, open for more events. */
export class Page {
  readonly added: StoredEvent[] = [];
  readonly stored: StoredEvent[] = [];

  constructor(
    private readonly now: Date,
    private readonly setting: Setting,
    readonly student: Pupil,
    readonly plan: DayPlan,
    readonly terms: DayTerms,
    private readonly row?: KnownRow,
  ) {}

  find(clientId: string): StoredEvent | undefined {
    return [...this.stored, ...this.added].find(event => event.clientId === clientId);
  }

  /** An event whose clientId is known is a retry, and changes nothing. */
  add(event: NewEvent): void {
    if (!this.find(event.clientId)) {
      this.added.push({
        schoolId: this.student.schoolId,
        studentId: this.student.id,
        day: this.plan.day,
        clientId: event.clientId,
        type: event.type,
        source: event.source,
        at: event.at,
        recordedBy: event.recordedBy,
        confirmed: event.confirmed ?? false,
        undoes: event.undoes ?? null,
        gateId: event.gateId ?? null,
        confidence: event.confidence ?? null,
        reason: event.reason ?? null,
      });
    }
  }

  derive(events = [...this.stored, ...this.added]): StudentDay<StoredEvent> {
    return deriveDay(events, this.terms, this.now);
  }

  /** The row to store and the news to tell, or nothing for a day that is still blank. */
  close(): (Change & { row: DayRow }) | undefined {
    const after = this.derive();
    const { status, whereabouts, entryAt, exitAt, handedOver } = after;
    if (!this.row && this.added.length === 0 && status !== 'absent') {
      return undefined;
    }
    const news = newsBetween(this.derive(this.stored), after);
    const wasTold = this.row?.absenceTold ?? false;
    const correctsAbsence = wasTold && countsAsPresent(status);
    const absenceTold =
      !countsAsPresent(status) && (wasTold || news.some(({ kind }) => kind === 'marked_away'));
    const { setting, student, plan } = this;
    const row: DayRow = {
      schoolId: student.schoolId,
      studentId: student.id,
      day: plan.day,
      classId: this.row?.classId ?? student.classId,
      status,
      whereabouts,
      entryAt,
      exitAt,
      handedOver,
      noticeDueAt: status === 'absent' && !absenceTold ? this.terms.absentAt : null,
      absenceTold,
    };
    return { setting, student, day: plan.day, news, correctsAbsence, row };
  }
}

export interface Ledger {
  /** Nothing for a student who was not opened under their own school. */
  page(key: PageKey): Page | undefined;
  pages: Page[];
  /** Whether the gate belongs to the school. */
  hasGate(schoolId: string, gateId: string): boolean;
  /** Stores the new events and the days derived from them, and tells the guardians. */
  save(gatesHeardFrom?: string[]): void;
}

const distinct = (values: string[]) => [...new Set(values)];

/** The one way to write attendance: locks the students, and opens the given days of theirs. */
export async function openSharedLedger(
  work: Work,
  keys: (PageKey & { schoolId: string })[],
): Promise<Ledger> {
  const { db, now } = work;
  const pages = new Map<string, Page>();
  const page = (key: PageKey) => pages.get(dayKeyOf(key));
  if (keys.length === 0) {
    return { page, pages: [], hasGate: () => false, save: () => undefined };
  }

  const schoolIds = distinct(keys.map(key => key.schoolId));
  const studentIds = distinct(keys.map(key => key.studentId));
  const days = distinct(keys.map(key => key.day)).sort();
  const [locked, known] = await Promise.all([
    lockStudents(db, schoolIds, studentIds),
    readRecords(db, schoolIds, studentIds, days),
  ]);
  const students = new Map(locked.map(student => [student.id, student]));
  const schools = new Map(
    known.schools.map(({ id: schoolId, calendar, gates }) => {
      const { timeZone } = calendar;
      const today = dayOf(now, timeZone);
      return [schoolId, { schoolId, calendar, timeZone, today, gateNames: new Map(gates) }];
    }),
  );

  const rows = new Map(known.rows.map(row => [dayKeyOf(row), row]));
  for (const key of keys) {
    const [student, school] = [students.get(key.studentId), schools.get(key.schoolId)];
    if (school && student?.schoolId === key.schoolId && !page(key)) {
      const row = rows.get(dayKeyOf(key));
      const plan = planOf(school.calendar, key.day, row?.classId ?? student.classId);
      const terms = termsOf(plan, school.timeZone, student);
      pages.set(dayKeyOf(key), new Page(now, school, student, plan, terms, row));
    }
  }
  known.events.forEach(event => page(event)?.stored.push(event));

  const adults = groupedBy(known.adults, adult => adult.studentId);
  const opened = [...pages.values()];
  return {
    page,
    pages: opened,
    hasGate: (schoolId, gateId) => schools.get(schoolId)?.gateNames.has(gateId) ?? false,
    save(gatesHeardFrom = []) {
      const changes = opened.flatMap(open => open.close() ?? []);
      const events = opened.flatMap(open => open.added);
      writeRecords(
        work,
        events,
        changes.map(change => change.row),
        gatesHeardFrom,
      );
      changes.forEach(change => announce(work, change, adults.get(change.student.id) ?? []));
    },
  };
}

/** A ledger of one school. */
export const openLedger = (work: Work, schoolId: string, keys: PageKey[]): Promise<Ledger> =>
  openSharedLedger(
    work,
    keys.map(({ studentId, day }) => ({ schoolId, studentId, day })),
  );

/** Derives days again, after the cut-off has passed or their terms have changed. */
export async function rederive(work: Work, schoolId: string, keys: PageKey[]): Promise<void> {
  (await openLedger(work, schoolId, keys)).save();
}
