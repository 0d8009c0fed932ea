import type { ConsentMethod, TwinSource } from '@school-safety/core/matching';
import type { Generated } from 'kysely';

/** Never changed: enrolling again makes a row with a new id. */
interface TemplateColumns {
  id: string;
  modelId: string;
  sealedVector: Buffer;
  createdAt: Date;
}

export interface FaceTables {
  /** The latest consent for each student. Earlier ones are in the audit log. */
  faceConsents: {
    studentId: string;
    schoolId: string;
    guardianshipId: string | null;
    method: ConsentMethod;
    noticeVersion: number;
    recordedBy: string | null;
    givenAt: Date;
    standing: boolean;
    withdrawnAt: Date | null;
  };
  studentFaces: TemplateColumns & {
    studentId: string;
    schoolId: string;
    /** Always true: it completes the foreign key to a standing consent. */
    consentStanding: Generated<boolean>;
  };
  /** The row is also the record of the guardian's own consent. */
  guardianFaces: TemplateColumns & { userId: string; noticeVersion: number };
  /** A flag outlives both templates, since a twin with none still comes to the gate. */
  faceTwins: {
    studentId: string;
    schoolId: string;
    source: TwinSource;
    lookalikeId: string | null;
  };
  /** One row a school: `version` rises with each change to its students' faces or twins. */
  faceSets: {
    schoolId: string;
    version: number;
    checkedVersion: Generated<number>;
    checkedAt: Date | null;
    checkedFaces: Generated<number>;
    defaultStrangerRate: Generated<number>;
    strangerRate: Generated<number>;
  };
}
