import type { FaceStatus, WayHome } from '@school-safety/core/students';
import type { Generated } from 'kysely';

export interface StudentTables {
  students: {
    id: Generated<string>;
    schoolId: string;
    classId: string;
    nextClassId: string | null;
    nextClassOn: string | null;
    /** Overrides the batch of the class. */
    batchId: string | null;
    userId: string | null;
    clientId: string | null;
    admissionNo: string | null;
    name: string;
    goesHome: Generated<WayHome>;
    faceStatus: Generated<FaceStatus>;
    photoId: string | null;
    admittedOn: string;
    /** The first day on which the student is no longer at the school. */
    withdrawnOn: string | null;
    /** Null for an imported student until the office confirms the class's numbers. */
    liveSince: Date | null;
    /** The columns corrected by hand, which an import leaves alone. */
    editedFields: Generated<string[]>;
    createdAt: Date;
  };
}
