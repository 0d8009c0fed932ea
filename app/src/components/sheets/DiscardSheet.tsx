import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardSheet({ onDiscard, onClose }: DiscardSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      danger
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.keep')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
