import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../themes';
import { Button, type Action } from '../buttons/Button';
import { IconDisc } from '../images/IconDisc';
import { Text } from '../text/Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, message, tone = 'neutral', action }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <IconDisc icon={icon} tone={tone} size={64} />
      <Text variant="heading" centered>
        {title}
      </Text>
      {!!message && (
        <Text muted centered>
          {message}
        </Text>
      )}
      {action && <Button compact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
