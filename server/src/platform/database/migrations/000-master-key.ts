import { statements } from './statements';

export const masterKey = statements(`
  create table master_key_check (digest text primary key);
  create unique index one_master_key on master_key_check ((true));
`);
