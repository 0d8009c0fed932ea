import {
  CircleAlert,
  CircleCheck,
  Info,
  TriangleAlert,
  type LucideIcon,
} from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, type Tone } from '../../themes';
import { Button, type Action } from '../buttons/Button';
import { Text } from '../text/Text';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
}

export const TONE_ICONS: Record<Tone, LucideIcon> = {
  good: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
  info: Info,
  neutral: Info,
};

export function Banner({ message, title, tone = 'info', icon, action }: BannerProps) {
  const { text, tint } = useTheme().tones[tone];
  const Icon = icon ?? TONE_ICONS[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tint }]}
    >
      <Icon size={20} color={text} />
      <View style={styles.texts}>
        {!!title && (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'caption' : 'body'}>{message}</Text>
        {action && <Button variant="quiet" compact style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radius.card },
  texts: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.xs,
    marginBottom: -spacing.md,
    marginTop: -spacing.xs,
  },
});
