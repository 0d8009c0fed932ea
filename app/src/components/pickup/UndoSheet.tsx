import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '..';
import { showToast } from '../../services/feedback/toasts';
import { useUndoHandoverMutation } from '../../services/pickup/pickup-api';

interface UndoSheetProps {
  handoverId: string;
  name: string;
  onUndone?: () => void;
  onClose: () => void;
}

export function UndoSheet({ handoverId, name, onUndone, onClose }: UndoSheetProps) {
  const { t } = useTranslation('pickup');
  const [undo] = useUndoHandoverMutation();
  return (
    <ReasonSheet
      title={t('undo.title')}
      message={t('undo.message', { name })}
      confirmLabel={t('undo.confirm')}
      onConfirm={async reason => {
        await undo({ params: { handoverId }, body: { reason } }).unwrap();
        showToast({ title: t('undo.done', { name }), tone: 'good' });
        onUndone?.();
      }}
      onClose={onClose}
    />
  );
}
