import { useNavigation } from '@react-navigation/native';
import type { Thread } from '@school-safety/core/messages';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTimeFormat, useToday } from '../../hooks';
import { Avatar, Card, Row, Stack, Text } from '..';
import { headingOf } from './thread-words';
import { UnreadCount } from './UnreadCount';

export function ThreadCard({ thread }: { thread: Thread }) {
  const { t } = useTranslation('safety');
  const navigation = useNavigation();
  const format = useTimeFormat();
  const { id: threadId, unread, lastText, lastAt } = thread;
  const { title, subtitle } = headingOf(thread);
  const day = format.dayOf(lastAt);
  const when = day === useToday() ? format.time(lastAt) : format.day(day);
  return (
    <Card
      accessibilityLabel={[title, subtitle, t('messages.unread', { unread }), lastText].join(', ')}
      onPress={() => navigation.navigate('Thread', { threadId })}
    >
      <Row gap="md">
        <Avatar name={title} />
        <Stack grow gap="none">
          <Row wrap style={styles.apart}>
            <Text variant="strong">{title}</Text>
            <Text variant="badge" muted>
              {when}
            </Text>
          </Row>
          <Text variant="caption" muted>
            {subtitle}
          </Text>
          <Row style={styles.apart}>
            <Text muted={unread === 0} numberOfLines={1}>
              {lastText}
            </Text>
            <UnreadCount count={unread} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ apart: { justifyContent: 'space-between', rowGap: 0 } });
