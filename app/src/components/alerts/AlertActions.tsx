import { useNavigation } from '@react-navigation/native';
import type { Alert } from '@school-safety/core/alerts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { attempt } from '../../services/feedback/toasts';
import {
  useAcknowledgeAlertMutation,
  useResolveAlertMutation,
} from '../../services/safety/alerts-api';
import { Button, ConfirmSheet } from '..';
import { VolunteerAnswer } from './VolunteerAnswer';

/** What the reader can do about an open alert. */
export function AlertActions({ alert }: { alert: Alert }) {
  const { t } = useTranslation('safety');
  const navigation = useNavigation();
  const [acknowledge, { isLoading }] = useAcknowledgeAlertMutation();
  const [resolve] = useResolveAlertMutation();
  const [closing, setClosing] = useState(false);
  const { id: alertId, role, acknowledgedByMe, canResolve } = alert;
  const params = { alertId };
  const closer = role === 'owner' ? 'safe' : 'resolve';

  if (role === 'volunteer' && !acknowledgedByMe) {
    return <VolunteerAnswer alertId={alertId} onDeclined={navigation.goBack} />;
  }
  if (role !== 'owner' && !acknowledgedByMe) {
    return (
      <Button
        label={t('alert.acknowledge')}
        busy={isLoading}
        onPress={() => attempt(acknowledge({ params }).unwrap())}
      />
    );
  }
  return canResolve ? (
    <>
      <Button label={t(`alert.${closer}.action`)} onPress={() => setClosing(true)} />
      <ConfirmSheet
        visible={closing}
        title={t(`alert.${closer}.title`)}
        message={t(`alert.${closer}.message`)}
        confirmLabel={t('alert.close')}
        onConfirm={() => resolve({ params }).unwrap()}
        onClose={() => setClosing(false)}
      />
    </>
  ) : null;
}
