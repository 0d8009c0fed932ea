import { formatPhone } from '@school-safety/core/common';
import { contactsApi, type Contact } from '@school-safety/core/contacts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks';
import {
  useAddContactMutation,
  useRemoveContactMutation,
  useUpdateContactMutation,
} from '../../services/safety/contacts-api';
import { Button, ConfirmSheet, FormPhone, FormSheet, FormText } from '..';

interface ContactSheetProps {
  /** Null to add one. */
  contact: Contact | null;
  onClose: () => void;
}

export function ContactSheet({ contact, onClose }: ContactSheetProps) {
  const { t } = useTranslation(['safety', 'common']);
  const [add] = useAddContactMutation();
  const [update] = useUpdateContactMutation();
  const [remove] = useRemoveContactMutation();
  const [removing, setRemoving] = useState(false);
  const defaults = { name: contact?.name ?? '', phone: contact ? formatPhone(contact.phone) : '' };
  const form = useSchemaForm(contactsApi.add.body, defaults, async body => {
    await (contact ? update({ params: { contactId: contact.id }, body }) : add({ body })).unwrap();
    onClose();
  });
  return (
    <FormSheet
      title={t(contact ? 'contacts.edit' : 'contacts.add')}
      form={form}
      onClose={onClose}
      footer={
        contact && (
          <Button
            variant="secondary"
            label={t('common:remove')}
            onPress={() => setRemoving(true)}
          />
        )
      }
    >
      <FormText
        control={form.control}
        name="name"
        label={t('common:name')}
        autoCapitalize="words"
      />
      <FormPhone
        control={form.control}
        name="phone"
        label={t('common:phone')}
        hint={t('contacts.phoneHint')}
      />
      {contact && removing && (
        <ConfirmSheet
          danger
          title={t('contacts.removeTitle', { name: contact.name })}
          message={t('contacts.removeMessage')}
          confirmLabel={t('common:remove')}
          onConfirm={() =>
            remove({ params: { contactId: contact.id } })
              .unwrap()
              .then(onClose)
          }
          onClose={() => setRemoving(false)}
        />
      )}
    </FormSheet>
  );
}
