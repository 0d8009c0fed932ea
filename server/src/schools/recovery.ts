import { sql } from 'kysely';
import type { Reader } from '../platform/context';
import { OperatorError } from '../platform/operator-error';
import { createInvite } from './staff';

/** The operator's way to give a school an admin again. Resolves to a staff invite code. */
export async function inviteAdminTo(reader: Reader, nameOrId: string): Promise<string> {
  const schools = await reader.db
    .selectFrom('schools')
    .select(['id', 'name', 'city'])
    .where(sql<boolean>`lower(${nameOrId.trim()}) in (lower(name), id::text)`)
    .execute();
  const [school, ...namesakes] = schools;
  if (!school) {
    throw new OperatorError(`No school has the name or id "${nameOrId}".`);
  }
  if (namesakes.length > 0) {
    const choices = schools.map(({ id, name, city }) => `${id}  ${name}, ${city}`);
    throw new OperatorError(['Several schools have that name. Give an id:', ...choices].join('\n'));
  }
  return (await createInvite(reader, school.id, 'admin', null)).code;
}
