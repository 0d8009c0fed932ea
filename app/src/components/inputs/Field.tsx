import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, useTheme } from '../../themes';
import { Text } from '../text/Text';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** The label above an input, and its hint or error below. */
export function Field({ label, hideLabel, hint, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="caption" muted aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {!!(error ?? hint) && (
        <Text
          variant="caption"
          tone={error ? 'danger' : 'neutral'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

interface InputBoxProps {
  icon?: LucideIcon;
  focused?: boolean;
  invalid?: boolean;
}

export function InputBox({
  icon: Icon,
  focused,
  invalid,
  children,
}: PropsWithChildren<InputBoxProps>) {
  const { colors, tones } = useTheme();
  const restingEdge = focused ? tones.good.text : colors.input;
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.input, borderColor: invalid ? tones.danger.solid : restingEdge },
      ]}
    >
      {Icon && <Icon size={20} color={colors.muted} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
