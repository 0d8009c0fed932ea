import type { VolunteerStatus } from '@school-safety/core/volunteers';
import type { Generated } from 'kysely';

export interface VolunteerTables {
  /** Only a verified volunteer is on duty, and only one on duty has a position. */
  volunteers: {
    userId: string;
    schoolId: string;
    status: VolunteerStatus;
    decidedBy: string | null;
    requestedAt: Date;
    onDuty: Generated<boolean>;
    lat: number | null;
    lng: number | null;
    lastSeen: Date | null;
  };
}
