import type {
  CodeEnd,
  EarlyRequest,
  HandedOver,
  IdDocument,
  PickupEvent,
  PickupEventKind,
  PickupMethod,
  PickupState,
  Proof,
  Refusal,
} from '@school-safety/core/pickup';
import type { Generated, JSONColumnType } from 'kysely';

/** The person as the guard is shown them. A code keeps its own copy, which no later edit reaches. */
export interface Likeness {
  name: string;
  relation: string;
  photoId: string | null;
}

export interface CheckEntry {
  studentId: string;
  guardianshipId: string;
  relation: string;
  /** The child's round in the queue when the person was checked; null if the child was held. */
  round: number | null;
}

export interface PickupTables {
  /** A child with no row for a day is waiting. */
  pickupSessions: {
    schoolId: string;
    studentId: string;
    day: string;
    state: Generated<PickupState>;
    /** Rises each time the child joins the queue, so that an older check cannot be approved. */
    round: Generated<number>;
    releasedAt: Date | null;
    /** The check that moved the child to verified. */
    checkId: string | null;
    verifiedAt: Date | null;
    rejectedAt: Date | null;
    handoverId: string | null;
    handedOverAt: Date | null;
    /** From when the child counts as uncollected; null if nobody is expected. */
    remindAt: Date | null;
    /** When the next reminder or alert is due. */
    chaseAt: Date | null;
  };
  pickupEvents: {
    id: Generated<string>;
    position: Generated<number>;
    schoolId: string;
    studentId: string;
    day: string;
    kind: PickupEventKind;
    at: Date;
    round: number | null;
    guardianshipId: string | null;
    /** As it was then: renaming a collector does not rewrite who took the child. */
    collectorName: string | null;
    relation: string | null;
    method: PickupMethod | null;
    idDocument: IdDocument | null;
    reason: PickupEvent['reason'];
    note: string | null;
    gateId: string | null;
    staffId: string | null;
    adminId: string | null;
    clientId: string | null;
    undoneAt: Date | null;
  };
  batchReleases: { schoolId: string; day: string; batchKey: string; releasedAt: Date };
  pickupCodes: Likeness & {
    id: string;
    schoolId: string;
    guardianshipId: string;
    day: string;
    /** Never repeats within a school's day, so a spent code is not mistaken for another. */
    digitsHash: string;
    tokenHash: string;
    sealedSecrets: Buffer;
    issuedAt: Date;
    expiresAt: Date;
    endedBy: CodeEnd | null;
  };
  /** One person standing before one guard, from the scan to the decision. */
  pickupChecks: Likeness & {
    id: Generated<string>;
    schoolId: string;
    day: string;
    gateId: string;
    staffId: string;
    method: Proof['method'];
    codeId: string | null;
    entries: JSONColumnType<CheckEntry[]>;
    createdAt: Date;
    /** The answer to the decision, given again to a retry. */
    outcome: JSONColumnType<HandedOver | Refusal | null, string | undefined, string | undefined>;
    closedAt: Date | null;
  };
  earlyPickups: {
    id: Generated<string>;
    position: Generated<number>;
    schoolId: string;
    studentId: string;
    day: string;
    guardianshipId: string;
    time: string;
    reason: string;
    status: EarlyRequest['status'];
  };
}
