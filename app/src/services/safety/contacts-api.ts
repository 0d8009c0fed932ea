import { contactsApi } from '@school-safety/core/contacts';
import { api, mutation, query } from '../api';

const contacts = api.injectEndpoints({
  endpoints: build => ({
    contacts: query(build, contactsApi.list, { tags: ['contacts'], keepOffline: true }),
    addContact: mutation(build, contactsApi.add, { invalidates: ['contacts'] }),
    updateContact: mutation(build, contactsApi.update, { invalidates: ['contacts'] }),
    removeContact: mutation(build, contactsApi.remove, { invalidates: ['contacts'] }),
  }),
});

export const {
  useContactsQuery,
  useAddContactMutation,
  useUpdateContactMutation,
  useRemoveContactMutation,
} = contacts;

export const selectContacts = contacts.endpoints.contacts.select();
