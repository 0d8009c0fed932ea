import { MessageCircle } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, List, Page, QueryView } from '../../components';
import { Bubble } from '../../components/messages/Bubble';
import { Composer } from '../../components/messages/Composer';
import { headingOf } from '../../components/messages/thread-words';
import { useThread } from '../../hooks/useThread';
import type { ScreenProps } from '../../types/navigation';

const STAY_AT_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.5,
  animateAutoScrollToBottom: false,
};

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { t } = useTranslation('safety');
  const { threadId } = route.params;
  const { query, thread, messages } = useThread(threadId);
  return (
    <Page
      {...(thread && headingOf(thread))}
      body="fixed"
      footer={<Composer key={threadId} threadId={threadId} />}
    >
      <QueryView
        query={query}
        isEmpty={() => messages.length === 0}
        empty={
          <EmptyState
            icon={MessageCircle}
            title={t('messages.none')}
            message={t('messages.notUrgent')}
          />
        }
      >
        {() => (
          <List
            spaced
            data={messages}
            keyExtractor={message => message.id}
            renderItem={({ item }) => <Bubble message={item} />}
            maintainVisibleContentPosition={STAY_AT_THE_END}
            contentContainerStyle={undefined}
            ListHeaderComponent={
              query.hasNextPage ? (
                <Button
                  variant="quiet"
                  label={t('messages.earlier')}
                  busy={query.isFetchingNextPage}
                  onPress={query.fetchNextPage}
                />
              ) : null
            }
          />
        )}
      </QueryView>
    </Page>
  );
}
