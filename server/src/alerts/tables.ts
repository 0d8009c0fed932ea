import type { AlertKind, AlertState, RecipientRole } from '@school-safety/core/alerts';
import type { Generated } from 'kysely';

export interface AlertTables {
  alerts: {
    id: Generated<string>;
    kind: AlertKind;
    state: Generated<AlertState>;
    /** The person in danger. Null for a school's alert about a student. */
    userId: string | null;
    clientId: string | null;
    schoolId: string | null;
    studentId: string | null;
    /** The member of staff whose action raised a school's alert. */
    raisedBy: string | null;
    note: string | null;
    /** Whether a current fix has been passed on. */
    located: Generated<boolean>;
    textsWithheld: Generated<boolean>;
    createdAt: Date;
    /** Null while the alert is open. */
    resolvedAt: Date | null;
  };
  alertRecipients: {
    alertId: string;
    userId: string;
    role: RecipientRole;
    distanceMetres: number | null;
    notifiedAt: Date;
    ackAt: Date | null;
    declinedAt: Date | null;
  };
}
