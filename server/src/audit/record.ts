import type { AuditAction } from '@school-safety/core/audit';
import type { Reader } from '../platform/context';
import { chunksOf } from '../platform/sql';
import type { AuditDetails } from './tables';

export interface AuditEntry {
  schoolId: string;
  /** Null when the server acts by itself. */
  actorId: string | null;
  action: AuditAction;
  studentId?: string;
  details?: AuditDetails;
}

export async function audit(
  { db, now }: Reader,
  entries: AuditEntry | AuditEntry[],
): Promise<void> {
  const rows = [entries].flat().map(({ details = {}, ...entry }) => ({
    ...entry,
    at: now,
    details: JSON.stringify(details),
  }));
  for (const chunk of chunksOf(rows)) {
    await db.insertInto('auditLog').values(chunk).execute();
  }
}
