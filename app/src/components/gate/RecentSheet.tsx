import { History, Undo2 } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Avatar, EmptyState, IconButton, List, ListRow, Sheet } from '..';
import { useTimeFormat } from '../../hooks';
import { usePassingSummary } from '../../hooks/usePassingSummary';
import { canUndo, passingKey, type Passing } from '../../services/gate/passing';

interface RecentSheetProps {
  passings: Passing[];
  onUndo: (passing: Passing) => void;
  onClose: () => void;
}

export function RecentSheet({ passings, onUndo, onClose }: RecentSheetProps) {
  const { t } = useTranslation('gate');
  return (
    <Sheet title={t('recent.title')} body="fixed" onClose={onClose}>
      <List
        data={passings}
        keyExtractor={passingKey}
        renderItem={({ item }) => <RecentRow passing={item} onUndo={() => onUndo(item)} />}
        ListEmptyComponent={
          <EmptyState icon={History} title={t('recent.none')} message={t('recent.noneHint')} />
        }
      />
    </Sheet>
  );
}

function RecentRow({ passing, onUndo }: { passing: Passing; onUndo: () => void }) {
  const { t } = useTranslation('gate');
  const { time } = useTimeFormat();
  const { headline } = usePassingSummary(passing);
  const { name, className, photoUrl } = passing.student;
  return (
    <ListRow
      leading={<Avatar name={name} photoUrl={photoUrl} />}
      title={name}
      subtitle={`${time(passing.scan.at)} · ${className} · ${headline}`}
      trailing={
        canUndo(passing) && (
          <IconButton filled icon={Undo2} label={t('undo.of', { name })} onPress={onUndo} />
        )
      }
    />
  );
}
