import { isSameEmergency, isSos } from '@school-safety/core/alerts';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmergencyCallButton, Page } from '../../components';
import { Countdown } from '../../components/alerts/Countdown';
import { UnsentAlertPage } from '../../components/alerts/UnsentAlertPage';
import { useMe } from '../../hooks';
import { useLiveFix } from '../../hooks/useLiveFix';
import { useOutgoingAlert } from '../../hooks/useOutgoingAlert';
import { showToast } from '../../services/feedback/toasts';
import { useOpenAlerts } from '../../services/safety/alerts-api';
import { useContactsQuery } from '../../services/safety/contacts-api';
import { serverNow } from '../../services/time/server-clock';
import type { ScreenProps } from '../../types/navigation';

export function SosScreen({ navigation }: ScreenProps<'Sos'>) {
  const { t } = useTranslation(['safety', 'common']);
  const { staff, studentId } = useMe();
  const { outgoing, raise } = useOutgoingAlert('sos');
  const hasNoContacts = useContactsQuery().data?.contacts.length === 0;
  const openAlerts = useOpenAlerts().data?.items;
  const [runningId] = useState(
    () =>
      openAlerts?.find(
        ({ role, kind, createdAt }) =>
          role === 'owner' && isSos(kind) && isSameEmergency(createdAt, serverNow()),
      )?.id,
  );
  // The countdown is the time that the phone has to find itself.
  useLiveFix();
  useEffect(() => {
    if (runningId && !outgoing) {
      navigation.replace('Alert', { alertId: runningId });
    }
  }, [navigation, outgoing, runningId]);

  function cancel() {
    navigation.goBack();
    showToast({ title: t('sos.cancelled') });
  }

  if (outgoing) {
    return <UnsentAlertPage outgoing={outgoing} />;
  }
  return (
    <Page
      title={t('common:sos')}
      onBack={cancel}
      footer={
        <>
          <Button label={t('sos.cancel')} onPress={cancel} />
          <EmergencyCallButton />
        </>
      }
    >
      <Countdown
        onZero={() => navigation.isFocused() && raise()}
        message={t(hasNoContacts && !staff && !studentId ? 'sos.nobodyToTell' : 'sos.willTell')}
      />
    </Page>
  );
}
