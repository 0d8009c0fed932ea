import type { AttendanceDay, StudentDayRow } from '@school-safety/core/attendance';
import { ChevronDown, ChevronUp } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, Row, Stack, Text, Touchable } from '..';
import { useTimeFormat } from '../../hooks';
import { sizes, spacing, useTheme } from '../../themes';
import { InOutTimes } from './InOutTimes';
import { STATUS_TONES, StatusBadge } from './StatusBadge';
import { Timeline } from './Timeline';

interface DayCardProps {
  day: AttendanceDay;
  today: string;
  /** Leads with the student in place of the date, for a list of one day. */
  student?: Pick<StudentDayRow, 'name' | 'className' | 'photoUrl'>;
  timeZone?: string;
  open: boolean;
  onToggle: () => void;
  /** Shown under the timeline. */
  children?: ReactNode;
}

/** One student's day, which opens in place to its timeline. */
export function DayCard({ day, today, student, timeZone, open, onToggle, children }: DayCardProps) {
  const { t } = useTranslation();
  const format = useTimeFormat(timeZone);
  const { colors } = useTheme();
  const line = { backgroundColor: colors.line };
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <Card tone={STATUS_TONES[day.status]} style={styles.card} testID="day-card">
      <Touchable aria-expanded={open} onPress={onToggle} style={styles.summary}>
        {student ? (
          <Avatar name={student.name} photoUrl={student.photoUrl} />
        ) : (
          <>
            <Stack gap="none" style={styles.date}>
              <Text variant="heading" centered>
                {format.dayOfMonth(day.day)}
              </Text>
              <Text variant="caption" muted centered>
                {day.day === today ? t('today') : format.weekday(day.day)}
              </Text>
            </Stack>
            <View style={[styles.divider, line]} />
          </>
        )}
        <Stack grow gap="xs">
          {student && <Text variant="strong">{student.name}</Text>}
          <InOutTimes day={day} timeZone={timeZone} />
          <Row wrap>
            <StatusBadge status={day.status} />
            <Text variant="caption" muted>
              {student ? student.className : day.note}
            </Text>
          </Row>
        </Stack>
        <Chevron size={18} color={colors.muted} />
      </Touchable>
      {open && (
        <Stack>
          <View style={[styles.rule, line]} />
          <Timeline day={day} timeZone={timeZone} />
          {children}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  summary: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  date: { minWidth: 60 },
  divider: { width: 1, alignSelf: 'stretch' },
  rule: { height: StyleSheet.hairlineWidth },
});
