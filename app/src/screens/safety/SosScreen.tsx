import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmergencyCallButton, Page } from '../../components';
import { Countdown } from '../../components/alerts/Countdown';
import { UnsentAlertPage } from '../../components/alerts/UnsentAlertPage';
import { useMe } from '../../hooks';
import { useOutgoingAlert } from '../../hooks/useOutgoingAlert';
import { useStayAwake } from '../../hooks/useStayAwake';
import { showToast } from '../../services/feedback/toasts';
import { useContactsQuery } from '../../services/safety/contacts-api';
import { sizes } from '../../themes';
import type { ScreenProps } from '../../types/navigation';

export function SosScreen({ navigation }: ScreenProps<'Sos'>) {
  const { t } = useTranslation(['safety', 'common']);
  const { staff, studentId } = useMe();
  const { outgoing, raise } = useOutgoingAlert('sos');
  const hasNoContacts = useContactsQuery().data?.contacts.length === 0;
  // The countdown is the time that the phone has to find itself.
  useStayAwake();

  function cancel() {
    navigation.goBack();
    showToast({ title: t('sos.cancelled') });
  }

  if (outgoing) {
    return <UnsentAlertPage outgoing={outgoing} />;
  }
  return (
    <Page title={t('common:sos')} onBack={cancel}>
      <Countdown
        onZero={raise}
        message={t(
          studentId && !staff
            ? 'sos.willTellGuardians'
            : hasNoContacts && !staff
              ? 'sos.nobodyToTell'
              : 'sos.willTell',
        )}
      />
      <Button label={t('sos.cancel')} onPress={cancel} />
      <EmergencyCallButton />
      {/* A second tap on the tab bar's SOS lands here, and must not cancel it. */}
      <View style={styles.underSosButton} />
    </Page>
  );
}

const styles = StyleSheet.create({ underSosButton: { height: sizes.control } });
