import { erasureDueAt } from '@school-safety/core/privacy';
import { useTranslation } from 'react-i18next';
import { Banner } from '..';
import { useMe, useTimeFormat } from '../../hooks';
import { attempt } from '../../services/feedback/toasts';
import { useCancelDeletionMutation } from '../../services/privacy/privacy-api';

export function PendingDeletionBanner() {
  const { t } = useTranslation('privacy');
  const format = useTimeFormat();
  const { deletionRequestedAt } = useMe();
  const [cancel] = useCancelDeletionMutation();
  if (!deletionRequestedAt) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={t('deletion.pending', {
        when: format.dayAndTime(erasureDueAt(deletionRequestedAt)),
      })}
      action={{
        label: t('deletion.cancel'),
        onPress: () => attempt(cancel().unwrap(), t('deletion.cancelled')),
      }}
    />
  );
}
