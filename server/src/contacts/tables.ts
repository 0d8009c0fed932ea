import type { Generated } from 'kysely';

export interface ContactTables {
  trustedContacts: { id: Generated<string>; userId: string; contactUserId: string; name: string };
}
