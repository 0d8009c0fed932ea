import { useNavigation } from '@react-navigation/native';
import { UserRoundPlus, UsersRound } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { useContactsQuery } from '../../services/safety/contacts-api';
import { Card, ListRow } from '..';

export function ContactsSection() {
  const { t } = useTranslation('safety');
  const navigation = useNavigation();
  const contacts = useContactsQuery().data?.contacts;
  const row =
    contacts?.length === 0
      ? { icon: UserRoundPlus, title: t('contacts.none'), subtitle: t('contacts.noneHint') }
      : {
          icon: UsersRound,
          title: t('contacts.title'),
          subtitle: contacts?.map(({ name }) => name).join(', '),
        };
  return (
    <Card rows>
      <ListRow {...row} onPress={() => navigation.navigate('Contacts')} />
    </Card>
  );
}
