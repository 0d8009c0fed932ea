import { requiredText } from '@school-safety/core/common';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormText } from '../forms/fields';
import { Text } from '../text/Text';
import { FormSheet } from './FormSheet';
import type { SheetProps } from './Sheet';

interface ReasonSheetProps extends Pick<SheetProps, 'title' | 'visible' | 'onClose' | 'children'> {
  message?: string;
  confirmLabel: string;
  danger?: boolean;
  maxLength?: number;
  /** The sheet closes when this resolves, and shows what it throws. */
  onConfirm: (reason: string) => unknown;
}

export const ReasonSheet = ({ visible = true, ...props }: ReasonSheetProps) =>
  visible ? <OpenReasonSheet {...props} /> : null;

function OpenReasonSheet({
  message,
  confirmLabel,
  maxLength = 200,
  onConfirm,
  children,
  ...sheet
}: ReasonSheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(
    z.object({ reason: requiredText(maxLength) }),
    { reason: '' },
    async ({ reason }) => {
      await onConfirm(reason);
      sheet.onClose();
    },
  );
  return (
    <FormSheet {...sheet} form={form} submitLabel={confirmLabel}>
      {!!message && <Text muted>{message}</Text>}
      {children}
      <FormText control={form.control} name="reason" label={t('reason')} multiline />
    </FormSheet>
  );
}
