import { useNavigation } from '@react-navigation/native';
import { HeartHandshake, Map, Route, UserRoundPlus, UsersRound } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks';
import { tabsFor } from '../../navigation/tabs';
import { useContactsQuery } from '../../services/safety/contacts-api';
import { Card, IconDisc, ListRow } from '..';

const TOOLS = [
  { route: 'Journey', icon: Route },
  { route: 'SafetyMap', icon: Map },
  { route: 'VolunteerHub', icon: HeartHandshake },
] as const;

/** Everyone's trusted contacts and, where no school day fills Home, what else the app offers. */
export function SafetyTools() {
  const { t } = useTranslation('safety');
  const { navigate } = useNavigation();
  const user = useMe();
  const contacts = useContactsQuery().data?.contacts;
  const none = contacts?.length === 0;
  const tools = tabsFor(user).includes('SafetyMap') ? TOOLS : [];
  return (
    <Card rows>
      <ListRow
        leading={
          <IconDisc icon={none ? UserRoundPlus : UsersRound} tone={none ? 'warning' : 'good'} />
        }
        title={t(none ? 'contacts.none' : 'contacts.title')}
        subtitle={none ? t('contacts.noneHint') : contacts?.map(({ name }) => name).join(', ')}
        onPress={() => navigate('Contacts')}
      />
      {tools
        .filter(({ route }) => route !== 'VolunteerHub' || !user.roles.includes('student'))
        .map(({ route, icon }) => (
          <ListRow
            key={route}
            leading={<IconDisc icon={icon} />}
            title={t(`tools.${route}.title`)}
            subtitle={t(`tools.${route}.hint`)}
            onPress={() => navigate(route)}
          />
        ))}
    </Card>
  );
}
