import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, useTheme, type Tone } from '../../themes';
import { Touchable } from '../buttons/Touchable';

interface CardProps {
  /** Draws the status bar on the left. */
  tone?: Tone;
  /** A card that can be pressed must hold no other control. */
  onPress?: () => void;
  /** For a group of list rows, which bring their own height. */
  rows?: boolean;
  accessibilityLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  tone,
  onPress,
  rows,
  accessibilityLabel,
  testID,
  style,
  children,
}: CardProps) {
  const { colors, tones } = useTheme();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      {...(onPress && { onPress: () => onPress(), 'aria-label': accessibilityLabel })}
      testID={testID}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.cardEdge },
        rows && styles.rows,
        tone && styles.barred,
        style,
      ]}
    >
      {tone && <View style={[styles.bar, { backgroundColor: tones[tone].solid }]} />}
      {children}
    </Frame>
  );
}

const BAR_WIDTH = 5;

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    padding: spacing.lg,
    gap: spacing.sm,
    overflow: 'hidden',
  },
  rows: { paddingVertical: spacing.xs, gap: 0 },
  barred: { paddingLeft: spacing.lg + BAR_WIDTH },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: BAR_WIDTH },
});
