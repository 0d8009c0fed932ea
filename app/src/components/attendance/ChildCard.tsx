import type { AttendanceDay, ChildToday } from '@school-safety/core/attendance';
import { MINUTE } from '@school-safety/core/common';
import {
  CalendarOff,
  ChevronRight,
  CircleHelp,
  Clock,
  LogOut,
  School,
  Trophy,
  UserCheck,
  UserX,
  type LucideIcon,
} from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, IconDisc, Row, Stack, Text } from '..';
import { useNow, useTimeFormat } from '../../hooks';
import { clockOffset } from '../../services/time/server-clock';
import { spacing, useTheme, type Tone } from '../../themes';
import { InOutTimes } from './InOutTimes';
import { StatusBadge } from './StatusBadge';
import { Timeline } from './Timeline';

/** The screens renew the answer every minute. */
const FRESH_FOR = 3 * MINUTE;

function whereNow({ whereabouts, handedOver, status }: AttendanceDay) {
  if (whereabouts === 'not_arrived') {
    return status === 'present' || status === 'late' ? 'inside' : status;
  }
  return handedOver ? 'pickedUp' : whereabouts;
}

const LOOKS: Record<ReturnType<typeof whereNow> | 'unknown', { icon: LucideIcon; tone?: Tone }> = {
  inside: { icon: School, tone: 'good' },
  on_duty: { icon: Trophy, tone: 'good' },
  absent: { icon: UserX, tone: 'danger' },
  pickedUp: { icon: UserCheck },
  left: { icon: LogOut },
  expected: { icon: Clock },
  leave: { icon: CalendarOff },
  off: { icon: CalendarOff },
  unknown: { icon: CircleHelp },
};

interface ChildCardProps {
  child: ChildToday;
  /** When the answer came, by the phone's clock. */
  fetchedAt?: number;
  withTimeline?: boolean;
  onPress?: () => void;
}

/** Where a child is now. An old answer says so, and is never green. */
export function ChildCard({ child, fetchedAt = 0, withTimeline, onPress }: ChildCardProps) {
  const { t } = useTranslation('attendance');
  const { colors } = useTheme();
  const { name, photoUrl, className, schoolName, timeZone, today } = child;
  const format = useTimeFormat(timeZone);
  const now = useNow();
  const knownAt = fetchedAt + clockOffset.get();
  const isOld = now.getTime() - knownAt > FRESH_FOR;
  const day = today?.day === format.dayOf(now) ? today : null;
  const where = day ? whereNow(day) : 'unknown';
  const tone = isOld ? undefined : LOOKS[where].tone;
  const timeline = withTimeline && !!day?.events.length && (
    <Timeline day={day} timeZone={timeZone} />
  );
  return (
    <Card tone={tone ?? 'neutral'} onPress={onPress} testID="child-card">
      <Row gap="md">
        <Avatar name={name} photoUrl={photoUrl} />
        <Stack grow gap="none">
          <Text variant="strong">{name}</Text>
          <Text variant="caption" muted>
            {className} · {schoolName}
          </Text>
        </Stack>
        {onPress && <ChevronRight size={18} color={colors.muted} />}
      </Row>
      {today && (
        <Row gap="md">
          <IconDisc icon={LOOKS[where].icon} tone={tone ?? 'neutral'} />
          <Stack grow gap="none">
            <Row wrap>
              <Text variant="title" tone={tone} maxFontSizeMultiplier={1.4}>
                {t(`where.${where}`)}
              </Text>
              {day?.status === 'late' && <StatusBadge status="late" />}
            </Row>
            {day && isOld && (
              <Text variant="strong" tone="warning">
                {t('child.asOf', { time: format.time(knownAt) })}
              </Text>
            )}
            {day && !timeline && <InOutTimes day={day} timeZone={timeZone} />}
            {day && !timeline && (where === 'absent' || !!day.note) && (
              <Text variant="caption" muted>
                {where === 'absent' ? t('timeline.empty') : day.note}
              </Text>
            )}
          </Stack>
        </Row>
      )}
      {timeline && <View style={[styles.timeline, { borderColor: colors.line }]}>{timeline}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  timeline: {
    borderTopWidth: StyleSheet.hairlineWidth,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
  },
});
