import { ShieldCheck, Trash2 } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ConfirmSheet, ListRow } from '..';
import { useMe } from '../../hooks';
import { useRequestDeletionMutation } from '../../services/privacy/privacy-api';
import { OwnFaceRow } from '../faces/OwnFaceRow';
import { PendingDeletionBanner } from './PendingDeletionBanner';
import { PrivacyNoticeSheet } from './PrivacyNoticeSheet';

export function PrivacyRows() {
  const { t } = useTranslation('privacy');
  const { deletionRequestedAt } = useMe();
  const [request] = useRequestDeletionMutation();
  const [open, setOpen] = useState<'notice' | 'deletion'>();
  const close = () => setOpen(undefined);
  return (
    <>
      <Card rows>
        <ListRow icon={ShieldCheck} title={t('notice.title')} onPress={() => setOpen('notice')} />
        <OwnFaceRow />
        {!deletionRequestedAt && (
          <ListRow
            icon={Trash2}
            title={t('deletion.request')}
            onPress={() => setOpen('deletion')}
          />
        )}
      </Card>
      <PendingDeletionBanner />
      {open === 'notice' && <PrivacyNoticeSheet onClose={close} />}
      <ConfirmSheet
        danger
        visible={open === 'deletion'}
        title={t('deletion.request')}
        message={t('deletion.explained')}
        confirmLabel={t('deletion.confirm')}
        onConfirm={() => request().unwrap()}
        onClose={close}
      />
    </>
  );
}
