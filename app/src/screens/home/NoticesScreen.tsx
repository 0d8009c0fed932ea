import type { Notice } from '@school-safety/core/notices';
import { Bell } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import {
  Card,
  EmptyState,
  IconDisc,
  Page,
  PagedList,
  Row,
  Stack,
  TONE_ICONS,
  Text,
} from '../../components';
import { useTimeFormat } from '../../hooks';
import { useNoticeHistoryInfiniteQuery } from '../../services/notices/notices-api';
import { openNotice, targetOf } from '../../services/notices/open-notice';

export function NoticesScreen() {
  const { t } = useTranslation(['account', 'common']);
  const history = useNoticeHistoryInfiniteQuery({ query: {} });
  return (
    <Page title={t('common:tabs.Notices')} body="fixed">
      <PagedList
        spaced
        query={history}
        keyExtractor={notice => notice.id}
        renderItem={({ item }) => <NoticeCard notice={item} />}
        empty={
          <EmptyState
            icon={Bell}
            title={t('notices.emptyTitle')}
            message={t('notices.emptyMessage')}
          />
        }
      />
    </Page>
  );
}

function NoticeCard({ notice: { title, body, data, at } }: { notice: Notice }) {
  const format = useTimeFormat();
  return (
    <Card tone={data.tone} onPress={targetOf(data) ? () => openNotice(data) : undefined}>
      <Row gap="md">
        <Stack grow gap="xs">
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{body}</Text>
          <Text variant="badge" muted>
            {format.dayAndTime(at)}
          </Text>
        </Stack>
        <IconDisc icon={TONE_ICONS[data.tone]} tone={data.tone} size={36} />
      </Row>
    </Card>
  );
}
