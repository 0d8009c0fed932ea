import { useNavigation } from '@react-navigation/native';
import type { OwnVolunteering } from '@school-safety/core/volunteers';
import { HeartHandshake, Radio } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks';
import { attempt } from '../../services/feedback/toasts';
import { useOpenAlerts } from '../../services/safety/alerts-api';
import { useSetDutyMutation } from '../../services/safety/volunteers-api';
import { Card, EmptyState, Stack, SwitchRow } from '..';
import { AlertCard, AlertFacts } from '../alerts/AlertCard';
import { VolunteerAnswer } from '../alerts/VolunteerAnswer';
import { LocationOffBanner } from '../map/LocationOffBanner';

/** A verified volunteer's switch and requests. */
export function OnDuty({ own: { onDuty } }: { own: OwnVolunteering }) {
  const { t } = useTranslation('safety');
  const navigation = useNavigation();
  const { ask } = usePermission('location');
  const [setDuty, { isLoading }] = useSetDutyMutation();
  const requests = useOpenAlerts().data?.items.filter(({ role }) => role === 'volunteer') ?? [];

  async function change(next: boolean) {
    if (!next || (await ask())) {
      await attempt(setDuty({ body: { onDuty: next } }).unwrap());
    }
  }

  return (
    <>
      <Card rows>
        <SwitchRow
          icon={Radio}
          title={t('volunteer.onDuty')}
          subtitle={t('volunteer.onDutyHint')}
          value={onDuty}
          disabled={isLoading}
          onChange={change}
        />
      </Card>
      <LocationOffBanner message={t('volunteer.locationOff')} />
      {requests.map(alert =>
        alert.acknowledgedByMe ? (
          <AlertCard key={alert.id} alert={alert} />
        ) : (
          <Card key={alert.id} tone="danger">
            <Stack>
              <AlertFacts alert={alert} />
              <VolunteerAnswer
                alertId={alert.id}
                onAccepted={() => navigation.navigate('Alert', { alertId: alert.id })}
              />
            </Stack>
          </Card>
        ),
      )}
      {requests.length === 0 && (
        <EmptyState
          icon={HeartHandshake}
          title={t('volunteer.noRequests')}
          message={t(onDuty ? 'volunteer.waiting' : 'volunteer.goOnDuty')}
        />
      )}
    </>
  );
}
