import type { ChosenRole, Language } from '@school-safety/core/common';
import type { Generated } from 'kysely';

export interface AccountTables {
  /** One row for each number that anyone has recorded, signed in or not. */
  users: {
    id: Generated<string>;
    phone: string;
    name: string | null;
    language: Generated<Language>;
    chosenRoles: Generated<ChosenRole[]>;
    photoId: string | null;
    createdAt: Date;
    registeredAt: Date | null;
    lastSeenAt: Date | null;
    deletionRequestedAt: Date | null;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    generation: Generated<number>;
    usedGeneration: Generated<number>;
    deviceToken: string | null;
    createdAt: Date;
    expiresAt: Date;
  };
  signInCodes: { phoneHash: string; codeHash: string; language: Language | null; expiresAt: Date };
}
