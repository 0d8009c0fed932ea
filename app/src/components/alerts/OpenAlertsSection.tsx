import { useNavigation } from '@react-navigation/native';
import { isPersonalAlert } from '@school-safety/core/alerts';
import { MINUTE } from '@school-safety/core/common';
import { useTranslation } from 'react-i18next';
import { useMe, usePolling } from '../../hooks';
import { useAppSelector } from '../../redux/hooks';
import { OUTGOING_KINDS, isUnsent } from '../../redux/outgoing-alerts-slice';
import { useOpenAlerts } from '../../services/safety/alerts-api';
import { Banner, SectionHeading } from '..';
import { AlertCard } from './AlertCard';

const SHOWN = 3;
const ROUTES = { sos: 'Sos', panic: 'Panic' } as const;

export function OpenAlertsSection() {
  const { t } = useTranslation(['safety', 'common']);
  const navigation = useNavigation();
  const outgoing = useAppSelector(state => state.outgoingAlerts);
  const polling = usePolling(MINUTE);
  // Staff get no notice when a colleague answers an alert.
  const alerts = useOpenAlerts(useMe().staff ? polling : undefined).data?.items ?? [];
  const mostUrgentFirst = [
    ...alerts.filter(({ kind }) => isPersonalAlert(kind)),
    ...alerts.filter(({ kind }) => !isPersonalAlert(kind)),
  ];
  return (
    <>
      {OUTGOING_KINDS.filter(kind => isUnsent(outgoing[kind])).map(kind => (
        <Banner
          key={kind}
          tone="danger"
          title={t(`alert.kinds.${kind}`)}
          message={t('unsent.title')}
          action={{ label: t('open'), onPress: () => navigation.navigate(ROUTES[kind]) }}
        />
      ))}
      {alerts.length > SHOWN && (
        <SectionHeading
          title={t('alerts.openCount', { count: alerts.length })}
          action={{ label: t('common:seeAll'), onPress: () => navigation.navigate('Alerts') }}
        />
      )}
      {mostUrgentFirst.slice(0, SHOWN).map(alert => (
        <AlertCard key={alert.id} alert={alert} />
      ))}
    </>
  );
}
