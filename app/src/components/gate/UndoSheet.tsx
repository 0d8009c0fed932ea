import { useTranslation } from 'react-i18next';
import { Avatar, ConfirmSheet, ListRow } from '..';
import type { Passing } from '../../services/gate/passing';

interface UndoSheetProps {
  passing: Passing;
  onConfirm: () => void;
  onClose: () => void;
}

/** Names the child first: the next one may have been scanned just as the guard pressed Undo. */
export function UndoSheet({ passing: { student, scan }, onConfirm, onClose }: UndoSheetProps) {
  const { t } = useTranslation('gate');
  return (
    <ConfirmSheet
      danger
      title={t(`undo.title.${scan.type}`)}
      message={t('undo.message')}
      confirmLabel={t('undo.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <ListRow
        leading={<Avatar name={student.name} photoUrl={student.photoUrl} size={64} />}
        title={student.name}
        subtitle={student.className}
      />
    </ConfirmSheet>
  );
}
