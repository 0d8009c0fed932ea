import { useTranslation } from 'react-i18next';
import { Button, EmergencyCallButton, Page } from '../../components';
import { Countdown } from '../../components/alerts/Countdown';
import { UnsentAlertPage } from '../../components/alerts/UnsentAlertPage';
import { useMe } from '../../hooks';
import { useLiveFix } from '../../hooks/useLiveFix';
import { useOutgoingAlert } from '../../hooks/useOutgoingAlert';
import { showToast } from '../../services/feedback/toasts';
import { useContactsQuery } from '../../services/safety/contacts-api';
import type { ScreenProps } from '../../types/navigation';

export function SosScreen({ navigation }: ScreenProps<'Sos'>) {
  const { t } = useTranslation(['safety', 'common']);
  const { staff, studentId } = useMe();
  const { outgoing, raise } = useOutgoingAlert('sos');
  const hasNoContacts = useContactsQuery().data?.contacts.length === 0;
  // The countdown is the time that the phone has to find itself.
  useLiveFix();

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
        onZero={raise}
        message={t(hasNoContacts && !staff && !studentId ? 'sos.nobodyToTell' : 'sos.willTell')}
      />
    </Page>
  );
}
