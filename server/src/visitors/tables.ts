import type { Generated } from 'kysely';

export interface VisitorTables {
  visitors: {
    id: Generated<string>;
    schoolId: string;
    clientId: string | null;
    name: string;
    phone: string;
    purpose: string;
    hostName: string;
    photoId: string | null;
    flagged: boolean;
    recordedBy: string | null;
    inAt: Date;
    /** Null while the visitor is inside. */
    outAt: Date | null;
  };
}
