import { DAY, DONE } from '@school-safety/core/common';
import { contactsApi as api } from '@school-safety/core/contacts';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { listContacts, removeContact, saveContact } from './service';

// Each new number can be texted and gets a row in users.
const CHANGES = { limit: { count: 40, windowMs: DAY } };

export const contactsFeature: Feature = {
  routes: [
    route(api.list, ['signedIn'], async ({ ctx, caller }) => ({
      contacts: await listContacts(ctx.db, caller.userId),
    })),
    route(
      api.add,
      ['signedIn'],
      ({ ctx, caller, body }) => saveContact(ctx, caller, null, body),
      CHANGES,
    ),
    route(
      api.update,
      ['participant'],
      ({ ctx, caller, params, body }) => saveContact(ctx, caller, params.contactId, body),
      CHANGES,
    ),
    route(api.remove, ['participant'], async ({ ctx, caller, params }) => {
      await removeContact(ctx.db, caller.userId, params.contactId);
      return DONE;
    }),
  ],
};
