import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, type Tone } from '../../themes';
import { Text } from '../text/Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon: Icon }: BadgeProps) {
  const color = useTheme().tones[tone].text;
  return (
    <View style={styles.holder}>
      <View style={[styles.badge, { borderColor: color }]}>
        {Icon && <Icon size={13} color={color} />}
        <Text variant="badge" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the outline as wide as its label in a column too.
  holder: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
