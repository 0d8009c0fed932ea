import type { StaffRole } from '@school-safety/core/common';
import type { Generated } from 'kysely';

interface Named {
  id: Generated<string>;
  schoolId: string;
  name: string;
}

export interface SchoolTables {
  schools: {
    id: Generated<string>;
    name: string;
    city: string;
    timeZone: string;
    startTime: string;
    endTime: string;
    workingDays: number[];
    saturdaysOff: number[];
    routineSms: boolean;
    pickupGraceMinutes: number;
    matchThreshold: Generated<number>;
    createdAt: Date;
  };
  schoolCodes: { codeHash: string; expiresAt: Date };
  staff: { userId: string; schoolId: string; role: StaffRole };
  staffInvites: {
    id: Generated<string>;
    schoolId: string;
    role: StaffRole;
    codeHash: string;
    sealedCode: Buffer;
    expiresAt: Date;
  };
  gates: Named & {
    lastContactAt: Date | null;
    /** When this gate last fetched the list for offline handovers. */
    pickupListAt: Date | null;
    closedAt: Date | null;
  };
  batches: Named & { releaseTime: string };
  classes: Named & { batchId: string | null; closedAt: Date | null };
  classTeachers: { schoolId: string; classId: string; userId: string };
}
