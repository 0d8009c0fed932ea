import type { AttendanceDay, EventType, TimelineEvent } from '@school-safety/core/attendance';
import {
  CalendarOff,
  Clock,
  LogIn,
  LogOut,
  Trophy,
  Undo2,
  UserCheck,
  UserX,
  type LucideIcon,
} from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '..';
import { useTimeFormat } from '../../hooks';
import { sizes, useTheme } from '../../themes';

const ICONS: Record<EventType, LucideIcon> = {
  entry: LogIn,
  exit: LogOut,
  present: UserCheck,
  late: Clock,
  absent: UserX,
  leave: CalendarOff,
  on_duty: Trophy,
  undo: Undo2,
};

interface TimelineProps {
  day: AttendanceDay;
  timeZone?: string;
}

export function Timeline({ day, timeZone }: TimelineProps) {
  const { t } = useTranslation('attendance');
  const format = useTimeFormat(timeZone);
  const { colors } = useTheme();
  if (day.events.length === 0) {
    return <Text muted>{t(day.status === 'off' ? 'status.off' : 'timeline.empty')}</Text>;
  }

  const detailsOf = ({ source, confidence, gateName, undone }: TimelineEvent) =>
    [
      undone && t('timeline.undone'),
      gateName,
      source === 'face' && confidence !== null
        ? t('timeline.confidence', { percent: Math.round(confidence * 100) })
        : t(`source.${source}`),
    ].filter(Boolean);

  return (
    <Stack role="list">
      {day.events.map(event => {
        const { id, type, source, at, undone, reason } = event;
        const Icon = ICONS[undone ? 'undo' : type];
        return (
          <Row key={id} role="listitem" gap="md" style={styles.event}>
            <Icon size={sizes.icon} color={undone ? colors.muted : colors.text} />
            <Stack grow gap="none">
              <Text variant="strong" muted={undone} style={undone && styles.undone}>
                {t(source === 'handover' ? 'timeline.pickedUp' : `event.${type}`)}
                {' · '}
                {format.dayOf(at) === day.day ? format.time(at) : format.dayAndTime(at)}
              </Text>
              <Text variant="caption" muted>
                {detailsOf(event).join(' · ')}
              </Text>
              {!!reason && <Text variant="caption">{reason}</Text>}
            </Stack>
          </Row>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  event: { alignItems: 'flex-start' },
  undone: { textDecorationLine: 'line-through' },
});
