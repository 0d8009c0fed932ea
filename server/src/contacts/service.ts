import type { BodyOf } from '@school-safety/core/common';
import {
  MAX_CONTACTS,
  contactProblems,
  type Contact,
  type contactsApi,
} from '@school-safety/core/contacts';
import { userIdOf } from '../accounts/queries';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database';
import type { Caller } from '../platform/http/route';
import { notFound, onViolation, takeTurns } from '../platform/sql';
import { transact } from '../platform/work';

export const listContacts = (db: Db, userId: string): Promise<Contact[]> =>
  db
    .selectFrom('trustedContacts')
    .innerJoin('users', 'users.id', 'trustedContacts.contactUserId')
    .select(['trustedContacts.id', 'trustedContacts.name', 'users.phone'])
    .where('trustedContacts.userId', '=', userId)
    .where('users.phone', 'is not', null)
    .$narrowType<{ phone: string }>()
    .orderBy('trustedContacts.name')
    .execute();

/** Without an id it adds the number or, so that a retry is harmless, renames its contact. */
export function saveContact(
  ctx: Context,
  { userId, phone: ownPhone }: Caller,
  contactId: string | null,
  { name, phone }: BodyOf<typeof contactsApi.add>,
): Promise<Contact> {
  return transact(ctx, async work => {
    takeTurns(work, `contacts ${userId}`);
    const contacts = await listContacts(work.db, userId);
    const existing = contacts.find(one => (contactId ? one.id === contactId : one.phone === phone));
    if (contactId && !existing) {
      throw notFound();
    }
    if (phone === ownPhone) {
      throw contactProblems.contact_is_self();
    }
    if (!existing && contacts.length >= MAX_CONTACTS) {
      throw contactProblems.contacts_full();
    }
    const values = { userId, name, contactUserId: await userIdOf(work, phone) };
    const saving = existing
      ? work.db
          .updateTable('trustedContacts')
          .set(values)
          .where('id', '=', existing.id)
          .returning('id')
      : work.db.insertInto('trustedContacts').values(values).returning('id');
    const { id } = await saving
      .executeTakeFirstOrThrow()
      .catch(onViolation({ trusted_contacts_once: contactProblems.contact_exists }));
    return { id, name, phone };
  });
}

export async function removeContact(db: Db, userId: string, contactId: string): Promise<void> {
  await db
    .deleteFrom('trustedContacts')
    .where('id', '=', contactId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
