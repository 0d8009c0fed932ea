import type { AuditAction } from '@school-safety/core/audit';
import type { Generated, JSONColumnType } from 'kysely';

/** Ids, dates and counts only. The log is never erased, so it must hold nothing personal. */
export type AuditDetails = Record<string, string | number | boolean | null | undefined | string[]>;

export interface AuditTables {
  auditLog: {
    id: Generated<number>;
    schoolId: string;
    at: Date;
    actorId: string | null;
    action: AuditAction;
    studentId: string | null;
    details: JSONColumnType<AuditDetails>;
  };
}
