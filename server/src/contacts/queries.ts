import { sql } from 'kysely';
import type { Db } from '../platform/database';

/** Every trusted contact, but for those whom a custody block bars from the student who chose them. */
export const contactsInForce = (db: Db) =>
  db.selectFrom('trustedContacts').where(sql<boolean>`not exists (
    select from students pupil join custody_blocks on custody_blocks.student_id = pupil.id
    where pupil.user_id = trusted_contacts.user_id and custody_blocks.lifted_at is null
      and custody_blocks.user_id = trusted_contacts.contact_user_id)`);

/** A condition: the person in that column trusts this user now. */
export const trusts = (db: Db, personColumn: string, userId: string) =>
  sql<boolean>`exists ${contactsInForce(db)
    .select('trustedContacts.id')
    .where('trustedContacts.userId', '=', sql.ref<string>(personColumn))
    .where('trustedContacts.contactUserId', '=', userId)}`;
