import { CloudAlert, CloudCheck, CloudUpload, X } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyState, IconButton, List, ListRow, Sheet } from '..';
import { useTimeFormat } from '../../hooks';
import { translateCode } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  refusalDismissed,
  selectPending,
  selectRefused,
  type Queued,
  type Refused,
} from '../../redux/sync-slice';
import { describeError } from '../../services/api';
import { syncFailure, syncNow } from '../../services/sync';
import { useObservable } from '../../utils/observable';

interface SyncSheetProps {
  onClose: () => void;
}

export function SyncSheet({ onClose }: SyncSheetProps) {
  const { t } = useTranslation('gate');
  const pending = useAppSelector(selectPending);
  const refused = useAppSelector(selectRefused);
  const failure = useObservable(syncFailure);
  return (
    <Sheet
      title={t('sync.title')}
      body="fixed"
      onClose={onClose}
      footer={pending.length > 0 && <Button label={t('sync.sendNow')} onPress={syncNow} />}
    >
      <List
        data={[...refused, ...pending]}
        keyExtractor={item => item.id}
        renderItem={({ item }) => <WorkRow item={item} />}
        ListHeaderComponent={
          pending.length > 0 ? (
            <Banner
              tone="warning"
              title={t('sync.kept')}
              message={failure ? describeError(failure) : t('sync.sending')}
            />
          ) : null
        }
        ListEmptyComponent={<EmptyState icon={CloudCheck} tone="good" title={t('sync.allSent')} />}
      />
    </Sheet>
  );
}

function WorkRow({ item }: { item: Queued | Refused }) {
  const { t } = useTranslation('gate');
  const dispatch = useAppDispatch();
  const what = item.kind === 'gateEvent' ? (item.body.type ?? 'entry') : item.kind;
  const summary = `${t(`sync.kinds.${what}`)} · ${useTimeFormat().dayAndTime(item.queuedAt)}`;
  if (!('refusal' in item)) {
    return <ListRow icon={CloudUpload} title={item.label} subtitle={summary} />;
  }
  const reason = translateCode([item.refusal, 'problems.unexpected']);
  return (
    <ListRow
      icon={CloudAlert}
      tone="danger"
      title={item.label}
      subtitle={`${summary}\n${t('sync.refused', { reason })}`}
      trailing={
        <IconButton
          icon={X}
          label={t('sync.dismiss', { name: item.label })}
          onPress={() => dispatch(refusalDismissed(item.id))}
        />
      }
    />
  );
}
