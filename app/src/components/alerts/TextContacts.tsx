import { formatPhone } from '@school-safety/core/common';
import { MessageSquareText } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { useContactsQuery } from '../../services/safety/contacts-api';
import { draftSosText } from '../../services/safety/send-alert';
import { Card, ListRow } from '..';

/** A row for each contact, since not every SMS app takes several numbers. */
export function TextContacts() {
  const { t } = useTranslation('safety');
  const contacts = useContactsQuery().data?.contacts ?? [];
  if (contacts.length === 0) {
    return null;
  }
  return (
    <Card rows>
      {contacts.map(({ id, name, phone }) => (
        <ListRow
          key={id}
          icon={MessageSquareText}
          title={t('sos.textContact', { name })}
          subtitle={formatPhone(phone)}
          onPress={() => draftSosText([phone])}
        />
      ))}
    </Card>
  );
}
