import { ChevronRight, type LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { sizes, spacing, useTheme, type Tone } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';

export interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'disabled' | 'testID'
> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Such as an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron. A row that can be pressed must hold no other control. */
  trailing?: ReactNode;
  tone?: Tone;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  trailing,
  tone,
  onPress,
  ...rest
}: ListRowProps) {
  const { colors, tones } = useTheme();
  const stacked = useLargeText() && !!trailing && !rest.role;
  const content = (
    <>
      {Icon ? <Icon size={sizes.icon} color={tones[tone ?? 'info'].text} /> : leading}
      <View style={styles.texts}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" muted>
            {subtitle}
          </Text>
        )}
        {stacked && <View style={styles.below}>{trailing}</View>}
      </View>
      {!stacked && (trailing ?? (onPress && <ChevronRight size={18} color={colors.muted} />))}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row} {...rest}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} testID={rest.testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  below: { flexDirection: 'row', marginTop: spacing.xs },
});
