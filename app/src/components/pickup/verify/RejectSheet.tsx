import { GUARD_REASONS, rejection, type Rejection } from '@school-safety/core/pickup';
import { useTranslation } from 'react-i18next';
import { FormChips, FormSheet, FormText, Text } from '../..';
import { useSchemaForm } from '../../../hooks';

interface RejectSheetProps {
  onReject: (rejection: Rejection) => Promise<unknown> | void;
  onClose: () => void;
}

export function RejectSheet({ onReject, onClose }: RejectSheetProps) {
  const { t } = useTranslation('pickup');
  const form = useSchemaForm(rejection, { reason: 'not_the_person', note: '' }, onReject);
  return (
    <FormSheet
      title={t('reject.title')}
      form={form}
      submitLabel={t('reject.confirm')}
      danger
      onClose={onClose}
    >
      <Text muted>{t('reject.message')}</Text>
      <FormChips
        control={form.control}
        name="reason"
        label={t('reject.why')}
        options={GUARD_REASONS.map(value => ({ value, label: t(`reason.${value}`) }))}
      />
      <FormText control={form.control} name="note" label={t('reject.note')} />
    </FormSheet>
  );
}
