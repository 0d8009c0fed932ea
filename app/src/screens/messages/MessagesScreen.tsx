import { MessageCircle, SquarePen } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, Page, PagedList } from '../../components';
import { NewThreadSheet } from '../../components/messages/NewThreadSheet';
import { ThreadCard } from '../../components/messages/ThreadCard';
import { useThreadListInfiniteQuery } from '../../services/messages/messages-api';
import type { ScreenProps } from '../../types/navigation';

export function MessagesScreen({ route, navigation }: ScreenProps<'Messages'>) {
  const { t } = useTranslation(['safety', 'common']);
  const query = useThreadListInfiniteQuery({ query: {} });
  const studentId = route.params?.studentId;
  const [choosing, setChoosing] = useState(false);
  const write = () => setChoosing(true);
  function close() {
    setChoosing(false);
    navigation.setParams({ studentId: undefined });
  }
  return (
    <Page
      title={t('common:tabs.Messages')}
      body="fixed"
      actions={<IconButton icon={SquarePen} label={t('messages.new')} onPress={write} />}
    >
      <PagedList
        spaced
        query={query}
        keyExtractor={thread => thread.id}
        renderItem={({ item }) => <ThreadCard thread={item} />}
        empty={
          <EmptyState
            icon={MessageCircle}
            title={t('messages.none')}
            message={t('messages.noneHint')}
            action={{ label: t('messages.first'), onPress: write }}
          />
        }
      />
      {(choosing || !!studentId) && <NewThreadSheet studentId={studentId} onClose={close} />}
    </Page>
  );
}
