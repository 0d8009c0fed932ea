import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../redux/hooks';
import { alertDropped, type OutgoingAlert } from '../../redux/outgoing-alerts-slice';
import { Banner, Button, ConfirmSheet, EmergencyCallButton, Page, Spinner } from '..';
import { TextContacts } from './TextContacts';

export function UnsentAlertPage({ outgoing: { kind, delayed } }: { outgoing: OutgoingAlert }) {
  const { t } = useTranslation('safety');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [stopping, setStopping] = useState(false);
  function stopTrying() {
    navigation.goBack();
    dispatch(alertDropped(kind));
  }
  return (
    <Page
      title={t(`alert.kinds.${kind}`)}
      footer={
        <>
          <EmergencyCallButton />
          {delayed && (
            <Button variant="quiet" label={t('unsent.stop')} onPress={() => setStopping(true)} />
          )}
        </>
      }
    >
      {delayed ? (
        <Banner tone="danger" title={t('unsent.title')} message={t('unsent.message')} />
      ) : (
        <>
          <Banner tone="danger" message={t('unsent.sending')} />
          <Spinner />
        </>
      )}
      {kind === 'sos' && <TextContacts />}
      <ConfirmSheet
        visible={stopping}
        title={t('alert.safe.title')}
        message={t('unsent.stopMessage')}
        confirmLabel={t('unsent.stop')}
        onConfirm={stopTrying}
        onClose={() => setStopping(false)}
      />
    </Page>
  );
}
