import type { StudentDayRow } from '@school-safety/core/attendance';
import { Check, X } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Row, Stack, Text, Touchable } from '..';
import { useLargeText } from '../../hooks';
import { radius, sizes, spacing, useTheme } from '../../themes';
import { InOutTimes } from './InOutTimes';
import { STATUS_TONES } from './StatusBadge';

interface RollRowProps {
  row: StudentDayRow;
  present: boolean | undefined;
  /** Left out when a roll call cannot change the day. */
  onAnswer?: (present: boolean) => void;
  onOpen: () => void;
}

const ANSWERS = [
  { value: true, status: 'present', icon: Check },
  { value: false, status: 'absent', icon: X },
] as const;

export function RollRow({ row, present, onAnswer, onOpen }: RollRowProps) {
  const { t } = useTranslation('attendance');
  const { colors, tones } = useTheme();
  const largeText = useLargeText();
  const times = !onAnswer && <InOutTimes day={row} alignEnd={!largeText} />;
  return (
    <Row testID="roll-row">
      <Touchable accessibilityHint={t('exception.mark')} onPress={onOpen} style={styles.student}>
        {!largeText && <Avatar name={row.name} photoUrl={row.photoUrl} />}
        <Stack grow gap="none">
          <Text variant="strong">{row.name}</Text>
          <Text variant="caption" tone={STATUS_TONES[row.status]}>
            {t(`status.${row.status}`)}
          </Text>
          {largeText && times}
        </Stack>
      </Touchable>
      {onAnswer ? (
        <Row role="radiogroup" aria-label={row.name}>
          {ANSWERS.map(({ value, status, icon: Icon }) => {
            const chosen = present === value;
            const tone = tones[STATUS_TONES[status]];
            return (
              <Touchable
                key={status}
                role="radio"
                aria-checked={chosen}
                aria-label={t(`status.${status}`)}
                onPress={() => onAnswer(value)}
                style={[styles.answer, { backgroundColor: chosen ? tone.solid : colors.input }]}
              >
                <Icon
                  size={sizes.icon}
                  strokeWidth={chosen ? 3.5 : 1.5}
                  color={chosen ? tone.onSolid : colors.muted}
                />
              </Touchable>
            );
          })}
        </Row>
      ) : (
        !largeText && times
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  student: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  answer: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
