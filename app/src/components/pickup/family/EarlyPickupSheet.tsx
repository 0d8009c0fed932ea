import { pickupApi, type EarlyRequest } from '@school-safety/core/pickup';
import { useTranslation } from 'react-i18next';
import { Button, FormMoment, FormSheet, FormText, Text } from '../..';
import { useSchemaForm } from '../../../hooks';
import { attempt, showToast } from '../../../services/feedback/toasts';
import {
  useAskEarlyPickupMutation,
  useCancelEarlyPickupMutation,
} from '../../../services/pickup/pickup-api';

interface EarlyPickupSheetProps {
  studentId: string;
  pending: EarlyRequest | undefined;
  onClose: () => void;
}

export function EarlyPickupSheet({ studentId, pending, onClose }: EarlyPickupSheetProps) {
  const { t } = useTranslation(['pickup', 'common']);
  const [ask] = useAskEarlyPickupMutation();
  const [cancel, cancelling] = useCancelEarlyPickupMutation();
  const form = useSchemaForm(
    pickupApi.askEarly.body,
    pending ?? { time: '', reason: '' },
    async body => {
      await ask({ params: { studentId }, body }).unwrap();
      showToast({ title: t('early.sent'), tone: 'good' });
      onClose();
    },
  );
  const withdraw = async (requestId: string) =>
    (await attempt(cancel({ params: { requestId } }).unwrap())) && onClose();

  return (
    <FormSheet
      title={t('early.title')}
      form={form}
      submitLabel={t('early.send')}
      onClose={onClose}
      footer={
        pending && (
          <Button
            variant="secondary"
            label={t('early.withdraw')}
            busy={cancelling.isLoading}
            onPress={() => withdraw(pending.id)}
          />
        )
      }
    >
      <Text muted>{t('early.message')}</Text>
      <FormMoment control={form.control} name="time" mode="time" label={t('early.time')} />
      <FormText control={form.control} name="reason" label={t('common:reason')} multiline />
    </FormSheet>
  );
}
