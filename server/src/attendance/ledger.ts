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
import { dayOf } from '@school-safety/core/common';
import type { Work } from '../platform/work';
import { announce, type Change } from './announce';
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
    private readonly schoolId: string,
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
      const key = { schoolId: this.schoolId, studentId: this.student.id, day: this.plan.day };
      const blank = {
        confirmed: false,
        undoes: null,
        gateId: null,
        confidence: null,
        reason: null,
      };
      this.added.push({ ...key, ...blank, ...event });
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
    const { student, plan } = this;
    const row: DayRow = {
      schoolId: this.schoolId,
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
    return { student, day: plan.day, news, correctsAbsence, row };
  }
}

export interface Ledger {
  /** Nothing for a student of another school. */
  page(key: PageKey): Page | undefined;
  pages: Page[];
  gateNames: Map<string, string>;
  /** Stores the new events and the days derived from them, and tells the guardians. */
  save(gatesHeardFrom?: string[]): Promise<void>;
}

/** The one way to write attendance: locks the students, and opens the given days of theirs. */
export async function openLedger(work: Work, schoolId: string, keys: PageKey[]): Promise<Ledger> {
  const { db, now } = work;
  const pages = new Map<string, Page>();
  const page = (key: PageKey) => pages.get(dayKeyOf(key));
  if (keys.length === 0) {
    return { page, pages: [], gateNames: new Map(), save: async () => undefined };
  }

  const locked = await lockStudents(db, schoolId, [...new Set(keys.map(key => key.studentId))]);
  const students = new Map(locked.map(student => [student.id, student]));
  const days = [...new Set(keys.map(key => key.day))].sort();
  const { calendar, gates, ...known } = await readRecords(db, schoolId, [...students.keys()], days);
  const { timeZone } = calendar;

  const rows = new Map(known.rows.map(row => [dayKeyOf(row), row]));
  for (const key of keys) {
    const student = students.get(key.studentId);
    if (student && !page(key)) {
      const row = rows.get(dayKeyOf(key));
      const plan = planOf(calendar, key.day, row?.classId ?? student.classId);
      const terms = termsOf(plan, timeZone, student);
      pages.set(dayKeyOf(key), new Page(now, schoolId, student, plan, terms, row));
    }
  }
  known.events.forEach(event => page(event)?.stored.push(event));

  const opened = [...pages.values()];
  const gateNames = new Map(gates.map(gate => [gate.id, gate.name]));
  return {
    page,
    pages: opened,
    gateNames,
    async save(gatesHeardFrom = []) {
      const changes = opened.flatMap(open => open.close() ?? []);
      const events = opened.flatMap(open => open.added);
      await writeRecords(
        work,
        events,
        changes.map(change => change.row),
        gatesHeardFrom,
      );
      await announce(work, { schoolId, timeZone, today: dayOf(now, timeZone), gateNames }, changes);
    },
  };
}

/** Derives days again, after the cut-off has passed or their terms have changed. */
export async function rederive(work: Work, schoolId: string, keys: PageKey[]): Promise<void> {
  await (await openLedger(work, schoolId, keys)).save();
}
