import { useNavigation } from '@react-navigation/native';
import { MessageCircle } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadMessagesQuery } from '../../services/messages/messages-api';
import { spacing } from '../../themes';
import { IconButton } from '..';
import { UnreadCount } from './UnreadCount';

export function MessagesButton() {
  const { t } = useTranslation(['safety', 'common']);
  const navigation = useNavigation();
  const count = useUnreadMessagesQuery().data?.unread ?? 0;
  const title = t('common:tabs.Messages');
  return (
    <View>
      <IconButton
        icon={MessageCircle}
        label={count > 0 ? `${title}, ${t('messages.unread', { unread: count })}` : title}
        onPress={() => navigation.navigate('Messages')}
      />
      <UnreadCount aria-hidden count={count} style={styles.corner} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: spacing.xs, right: spacing.xs, pointerEvents: 'none' },
});
