import type { AuditAction } from '@school-safety/core/audit';
import { chunksOf } from '../platform/sql';
import type { Work } from '../platform/work';
import type { AuditDetails } from './tables';

export interface AuditEntry {
  schoolId: string;
  /** Null when the server acts by itself. */
  actorId: string | null;
  action: AuditAction;
  studentId?: string;
  details?: AuditDetails;
}

export async function audit(work: Work, entries: AuditEntry | AuditEntry[]): Promise<void> {
  const rows = [entries]
    .flat()
    .map(({ details = {}, ...entry }) => ({
      ...entry,
      at: work.now,
      details: JSON.stringify(details),
    }));
  for (const chunk of chunksOf(rows)) {
    await work.db.insertInto('auditLog').values(chunk).execute();
  }
}
