import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../services/api';
import { Button } from '../buttons/Button';
import { Banner } from '../feedback/Banner';
import { Text } from '../text/Text';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Pick<SheetProps, 'title' | 'visible' | 'onClose' | 'children'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The sheet closes when this resolves, and shows what it throws. */
  onConfirm: () => unknown;
}

export const ConfirmSheet = ({ visible = true, ...props }: ConfirmSheetProps) =>
  visible ? <OpenConfirmSheet {...props} /> : null;

function OpenConfirmSheet(props: ConfirmSheetProps) {
  const { title, message, confirmLabel, cancelLabel, danger, onConfirm, onClose, children } = props;
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function confirm() {
    setBusy(true);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setFailure(describeError(error));
    } finally {
      setBusy(false);
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {failure && <Banner tone="danger" message={failure} />}
          <Button
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            onPress={confirm}
          />
          <Button variant="secondary" label={cancelLabel ?? t('cancel')} onPress={onClose} />
        </>
      }
    >
      {!!message && <Text muted>{message}</Text>}
      {children}
    </Sheet>
  );
}
