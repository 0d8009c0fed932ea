import { useNavigation } from '@react-navigation/native';
import { isPersonalAlert, isSos, type Alert } from '@school-safety/core/alerts';
import { UserRound } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { useMe, useTimeFormat } from '../../hooks';
import { Banner, Card, ListRow, Text } from '..';
import { LocationOffBanner } from '../map/LocationOffBanner';
import { ALERT_TONES } from './alert-words';
import { AlertFacts } from './AlertCard';
import { AlertPlace } from './AlertPlace';
import { RecipientList } from './RecipientList';
import { TextContacts } from './TextContacts';

function OwnWarnings({ alert: { kind, recipients, textsWithheld } }: { alert: Alert }) {
  const { t } = useTranslation('safety');
  return (
    <>
      {recipients.length === 0 && <Banner tone="danger" message={t('alert.nobodyTold')} />}
      {textsWithheld && <Banner tone="warning" message={t('alert.textsWithheld')} />}
      {textsWithheld && isSos(kind) && <TextContacts />}
      <LocationOffBanner message={t('alert.locationOff')} />
    </>
  );
}

function Situation({ alert }: { alert: Alert }) {
  const { t } = useTranslation('safety');
  const format = useTimeFormat();
  const { kind, role, resolvedAt, acknowledgedByMe } = alert;
  if (resolvedAt) {
    const title = t('alert.closedAt', { time: format.dayAndTime(resolvedAt) });
    return isPersonalAlert(kind) ? (
      <Banner tone="good" title={title} message={t('alert.sharingEnded')} />
    ) : (
      <Banner tone="good" message={title} />
    );
  }
  if (!isPersonalAlert(kind)) {
    return <Text>{t(`alert.about.${kind}`)}</Text>;
  }
  if (role === 'volunteer' && !acknowledgedByMe) {
    return <Text>{t('volunteer.beforeAccepting')}</Text>;
  }
  return (
    <>
      {role === 'owner' && <OwnWarnings alert={alert} />}
      <AlertPlace alert={alert} />
    </>
  );
}

export function AlertDetails({ alert }: { alert: Alert }) {
  const { t } = useTranslation('safety');
  const navigation = useNavigation();
  const { kind, state, role, note, studentId, recipients } = alert;
  const isAdmin = useMe().staff?.role === 'admin';
  const studentRoute = role === 'guardian' ? 'ChildView' : isAdmin && 'StudentProfile';
  return (
    <>
      <Card tone={ALERT_TONES[state]}>
        <AlertFacts alert={alert} />
        {kind === 'journey' && <Text muted>{t('alert.about.journey')}</Text>}
        {!!note && <Text>{note}</Text>}
      </Card>
      <Situation alert={alert} />
      {!!studentId && studentRoute && (
        <Card rows>
          <ListRow
            icon={UserRound}
            title={t('alert.openStudent')}
            onPress={() => navigation.navigate(studentRoute, { studentId })}
          />
        </Card>
      )}
      <RecipientList recipients={recipients} />
    </>
  );
}
