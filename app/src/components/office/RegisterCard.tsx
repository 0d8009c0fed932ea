import type { Status } from '@school-safety/core/attendance';
import { weekdayOf } from '@school-safety/core/common';
import { REGISTER_LETTERS, type Register } from '@school-safety/core/office';
import { TriangleAlert } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Row, Stack, Text } from '..';
import { useTimeFormat } from '../../hooks';
import { spacing, useTheme, type Tone } from '../../themes';

interface RegisterCardProps {
  student: Register['students'][number];
  days: Register['days'];
  open: boolean;
  onPress: () => void;
}

const TONES: Record<Status, Tone> = {
  present: 'good',
  on_duty: 'good',
  late: 'warning',
  absent: 'danger',
  leave: 'info',
  off: 'neutral',
  expected: 'neutral',
};

/** A student's month, which opens in place to show each day. */
export function RegisterCard({ student, days, open, onPress }: RegisterCardProps) {
  const { t } = useTranslation('office');
  const { name, present, workingDays, percent, low } = student;
  const tone = percent === null ? 'neutral' : low ? 'danger' : 'good';
  return (
    <Card tone={tone} onPress={onPress}>
      <Row>
        <Stack gap="none" grow>
          <Text variant="strong">{name}</Text>
          <Text variant="caption" muted>
            {t('register.days', { present, workingDays })}
          </Text>
        </Stack>
        <Text variant="heading" tone={tone}>
          {percent === null ? '–' : `${percent}%`}
        </Text>
      </Row>
      {low && <Badge tone="danger" icon={TriangleAlert} label={t('register.low')} />}
      {open && <MonthGrid days={days} marks={student.marks} />}
    </Card>
  );
}

function MonthGrid({ days, marks }: { days: Register['days']; marks: (Status | null)[] }) {
  const { t } = useTranslation('office');
  const { tones } = useTheme();
  const format = useTimeFormat();
  const week = days.slice(0, 7).sort((a, b) => weekdayOf(a.day) - weekdayOf(b.day));
  const indent = week.findIndex(weekday => weekday === days[0]);
  return (
    <View style={styles.grid}>
      {week.map(({ day }) => (
        <Text key={day} variant="badge" muted centered {...FITTED} style={styles.slot}>
          {format.weekday(day)}
        </Text>
      ))}
      {week.slice(0, indent).map(({ day }) => (
        <View key={`before ${day}`} style={styles.slot} />
      ))}
      {days.map(({ day }, index) => {
        const mark = marks[index] ?? 'expected';
        const isMarked = mark !== 'expected' && mark !== 'off';
        return (
          <View key={day} style={styles.slot}>
            <View
              role="img"
              aria-label={`${format.day(day)}: ${t(`marks.${mark}`)}`}
              style={[styles.day, isMarked && { backgroundColor: tones[TONES[mark]].tint }]}
            >
              <Text variant="badge" muted {...FITTED}>
                {index + 1}
              </Text>
              <Text variant="badge" tone={TONES[mark]} {...FITTED}>
                {REGISTER_LETTERS[mark] || ' '}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

// Seven columns must fit the narrowest phone.
const FITTED = { maxFontSizeMultiplier: 1.4 };

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.xs },
  slot: { width: '14.28%', padding: 2 },
  day: { minHeight: 38, alignItems: 'center', borderRadius: 6 },
});
