import { formatPhone } from '@school-safety/core/common';
import { MAX_CONTACTS, type Contact } from '@school-safety/core/contacts';
import { Plus, UsersRound } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Card, EmptyState, ListRow, Page, QueryView, Text } from '../../components';
import { ContactSheet } from '../../components/contacts/ContactSheet';
import { useContactsQuery } from '../../services/safety/contacts-api';

export function ContactsScreen() {
  const { t } = useTranslation('safety');
  const query = useContactsQuery();
  const [editing, setEditing] = useState<Contact | null>();
  const count = query.data?.contacts.length ?? 0;
  return (
    <Page
      title={t('contacts.title')}
      subtitle={query.data && t('contacts.count', { used: count, most: MAX_CONTACTS })}
      footer={
        <Button
          icon={Plus}
          label={t('contacts.add')}
          disabled={count >= MAX_CONTACTS}
          onPress={() => setEditing(null)}
        />
      }
    >
      <QueryView
        query={query}
        isEmpty={({ contacts }) => contacts.length === 0}
        empty={
          <EmptyState
            icon={UsersRound}
            title={t('contacts.none')}
            message={t('contacts.purpose')}
          />
        }
      >
        {({ contacts }) => (
          <>
            <Text muted>{t('contacts.purpose')}</Text>
            <Card rows>
              {contacts.map(contact => (
                <ListRow
                  key={contact.id}
                  leading={<Avatar name={contact.name} />}
                  title={contact.name}
                  subtitle={formatPhone(contact.phone)}
                  onPress={() => setEditing(contact)}
                />
              ))}
            </Card>
          </>
        )}
      </QueryView>
      {editing !== undefined && (
        <ContactSheet contact={editing} onClose={() => setEditing(undefined)} />
      )}
    </Page>
  );
}
