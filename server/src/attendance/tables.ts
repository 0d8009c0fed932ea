import type { CalendarRule, DayEvent, Status, Whereabouts } from '@school-safety/core/attendance';
import type { Generated } from 'kysely';

interface StudentDayKey {
  schoolId: string;
  studentId: string;
  day: string;
}

/** The clientId of an event made by the server holds a slash, which a client's cannot. */
export interface StoredEvent extends DayEvent, StudentDayKey {
  confidence: number | null;
  recordedBy: string | null;
  reason: string | null;
}

export interface DayRow extends StudentDayKey {
  /** The class that the student was in on that day. */
  classId: string;
  status: Status;
  whereabouts: Whereabouts;
  entryAt: Date | null;
  exitAt: Date | null;
  handedOver: boolean;
  /** When the primary guardian is to be told of the absence. */
  noticeDueAt: Date | null;
  absenceTold: boolean;
}

export interface AttendanceTables {
  attendanceEvents: Omit<StoredEvent, 'confirmed'> & {
    position: Generated<number>;
    confirmed: Generated<boolean>;
  };
  /** Derived from the events by the ledger. With no row, nothing is recorded for the day. */
  attendanceDays: Omit<DayRow, 'handedOver' | 'absenceTold'> & {
    position: Generated<number>;
    handedOver: Generated<boolean>;
    absenceTold: Generated<boolean>;
  };
  calendarEntries: CalendarRule & {
    id: Generated<string>;
    position: Generated<number>;
    schoolId: string;
  };
  leaveNotes: {
    id: Generated<string>;
    schoolId: string;
    studentId: string;
    fromDay: string;
    toDay: string;
    reason: string;
    sentBy: string | null;
  };
  schoolDays: {
    schoolId: string;
    day: string;
    /** When the sweep must next look at this day. */
    dueAt: Date | null;
    nextCutOff: Date | null;
    /** The hours or the calendar changed, so every student's day must be derived again. */
    replanned: Generated<boolean>;
    warned: Generated<boolean>;
    held: Generated<boolean>;
    /** Set when the warning came after the cut-off: the absence notices wait until then. */
    noticesFrom: Date | null;
    /** The share of awaited students who had arrived by the cut-off. */
    turnout: number | null;
  };
}
