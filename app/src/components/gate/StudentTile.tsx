import type { GateStudent } from '@school-safety/core/matching';
import { CircleCheck } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Avatar, Text, Touchable } from '..';
import { radius, spacing, useTheme } from '../../themes';

interface StudentTileProps {
  student: GateStudent;
  /** A likeness, or what is already queued for the child. */
  note?: string;
  chosen: boolean;
  onPress: () => void;
}

export function StudentTile({ student, note, chosen, onPress }: StudentTileProps) {
  const { colors, tones } = useTheme();
  const details = [student.className, student.admissionNo].filter(Boolean).join(' · ');
  const surface = chosen
    ? { backgroundColor: tones.good.tint, borderColor: tones.good.text }
    : { backgroundColor: colors.raised, borderColor: colors.raised };
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      aria-label={[student.name, details, note].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.tile, surface]}
    >
      <Avatar name={student.name} photoUrl={student.photoUrl} size={72} />
      <Text variant="caption" centered style={styles.name}>
        {student.name}
      </Text>
      <Text variant="badge" muted centered numberOfLines={2}>
        {details}
      </Text>
      {!!note && (
        <Text variant="badge" tone="warning" centered>
          {note}
        </Text>
      )}
      {chosen && (
        <View style={styles.tick}>
          <CircleCheck size={26} color={colors.onAccent} fill={colors.accent} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    margin: 3,
    paddingVertical: spacing.sm,
    paddingHorizontal: 2,
    borderRadius: radius.card,
    borderWidth: 2,
  },
  name: { fontWeight: '500' },
  tick: { position: 'absolute', top: 2, right: 2 },
});
