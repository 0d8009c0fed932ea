import type { GuardianshipKind, GuardianshipStatus } from '@school-safety/core/guardians';
import type { Generated } from 'kysely';

export interface GuardianTables {
  /** Rows are never deleted, and a row's number never changes once it has one. */
  guardianships: {
    id: Generated<string>;
    /** The order of recording. */
    position: Generated<number>;
    schoolId: string;
    studentId: string;
    /** Null for a guardian with no phone. */
    userId: string | null;
    kind: GuardianshipKind;
    status: GuardianshipStatus;
    name: string;
    relation: string;
    isPrimary: Generated<boolean>;
    photoId: string | null;
    proposedPhotoId: string | null;
    validFrom: string | null;
    validUntil: string | null;
    needsSms: Generated<boolean>;
    /** Whoever last vouched for this person, by adding, changing or resuming them. */
    addedBy: string | null;
    editedByHand: Generated<boolean>;
    createdAt: Date;
    /** When it last stopped being active. */
    endedAt: Date | null;
  };
  custodyBlocks: {
    id: Generated<string>;
    schoolId: string;
    studentId: string;
    /** A keyed hash, so that the block outlives the erasure of the account. */
    phoneHash: string;
    userId: string | null;
    name: string | null;
    reason: string;
    createdAt: Date;
    liftedAt: Date | null;
  };
}
