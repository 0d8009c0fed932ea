import type { Message } from '@school-safety/core/messages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTimeFormat } from '../../hooks';
import { radius, spacing, useTheme } from '../../themes';
import { Text } from '..';

export function Bubble({ message: { mine, senderName, text, at } }: { message: Message }) {
  const { t } = useTranslation('safety');
  const { tint } = useTheme().tones[mine ? 'good' : 'neutral'];
  const sender = mine ? t('map.you') : senderName;
  return (
    <View testID="message" style={[styles.bubble, mine && styles.mine, { backgroundColor: tint }]}>
      <Text selectable>{text}</Text>
      <Text variant="badge" muted>
        {[sender, useTimeFormat().dayAndTime(at)].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '86%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  mine: { alignSelf: 'flex-end' },
});
