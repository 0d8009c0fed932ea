import { BOARD_STATUSES, type BoardBatch } from '@school-safety/core/pickup';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../../themes';
import { STATUS_TONES } from '../StatusBadge';

const SHOWN_TONES = ['good', 'warning', 'danger'] as const;

/** How much of a batch has gone, is at the gate, or is in trouble. The words beside it say the same. */
export function ProgressBar({ counts }: Pick<BoardBatch, 'counts'>) {
  const { colors, tones } = useTheme();
  const shareOf = (tone: string) =>
    BOARD_STATUSES.reduce(
      (sum, status) => sum + (STATUS_TONES[status] === tone ? counts[status] : 0),
      0,
    );
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.line }]}>
      {SHOWN_TONES.map(tone => (
        <View key={tone} style={{ flexGrow: shareOf(tone), backgroundColor: tones[tone].solid }} />
      ))}
      <View style={{ flexGrow: counts.waiting }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, flexDirection: 'row', borderRadius: radius.pill, overflow: 'hidden' },
});
