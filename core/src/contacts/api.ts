import { z } from 'zod';
import { done, endpoint, id, personName, phone } from '../common';

export const MAX_CONTACTS = 10;

/** Says nothing of whether the number has an account. */
export const contact = z.object({ id, name: z.string(), phone: z.string() });
export type Contact = z.infer<typeof contact>;

const body = z.object({ name: personName, phone });
const params = z.object({ contactId: id });

export const contactsApi = {
  list: endpoint({
    method: 'GET',
    path: '/contacts',
    summary: 'List the own trusted contacts',
    response: z.object({ contacts: z.array(contact) }),
  }),
  add: endpoint({
    method: 'POST',
    path: '/contacts',
    summary: 'Add a trusted contact, or rename the one with this number',
    body,
    response: contact,
  }),
  update: endpoint({
    method: 'PUT',
    path: '/contacts/:contactId',
    summary: 'Change a trusted contact',
    params,
    body,
    response: contact,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/contacts/:contactId',
    summary: 'Remove a trusted contact, ending what is shared with them',
    params,
    response: done,
  }),
};
