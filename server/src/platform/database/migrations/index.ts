import type { Migration } from 'kysely';
import { masterKey } from './000-master-key';
import { accounts } from './001-accounts';
import { schools } from './002-schools';
import { students } from './003-students';
import { delivery } from './004-delivery';
import { pickup } from './008-pickup';
import { office } from './009-office';
import { safety } from './007-safety';
import { attendance } from './005-attendance';
import { faces } from './006-faces';

export const migrations: Record<string, Migration> = {
  '000-master-key': masterKey,
  '001-accounts': accounts,
  '002-schools': schools,
  '003-students': students,
  '004-delivery': delivery,
  '008-pickup': pickup,
  '009-office': office,
  '007-safety': safety,
  '005-attendance': attendance,
  '006-faces': faces,
};
