import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../themes';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  share: number;
}

export function ProgressBar({ label, share }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(share, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.line }]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colors.accent }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, flexDirection: 'row', borderRadius: radius.pill, overflow: 'hidden' },
});
