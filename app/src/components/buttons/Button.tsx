import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, sizes, spacing, useTheme } from '../../themes';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

interface ButtonProps extends Action {
  variant?: 'primary' | 'secondary' | 'danger' | 'quiet';
  busy?: boolean;
  disabled?: boolean;
  /** As wide as its label, not the page. */
  compact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const CLEAR = 'transparent';

export function Button(props: ButtonProps) {
  const { label, onPress, icon: Icon, variant = 'primary', busy, disabled, compact } = props;
  const { colors, tones } = useTheme();
  const [backgroundColor, borderColor, color] = {
    primary: [colors.accent, CLEAR, colors.onAccent],
    secondary: [colors.raised, colors.line, colors.text],
    danger: [tones.danger.solid, CLEAR, tones.danger.onSolid],
    quiet: [CLEAR, CLEAR, tones.good.text],
  }[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={props.accessibilityLabel ?? label}
      style={[
        styles.pill,
        compact && styles.compact,
        compact && variant === 'quiet' && styles.bare,
        { backgroundColor, borderColor },
        props.style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        Icon && <Icon size={20} color={color} />
      )}
      <Text centered style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touch, minWidth: sizes.touch, maxWidth: '100%', alignSelf: 'center' },
  bare: { paddingHorizontal: spacing.xs },
  label: { fontWeight: '700' },
});
