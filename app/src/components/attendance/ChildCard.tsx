import type { AttendanceDay, ChildToday } from '@school-safety/core/attendance';
import { ChevronRight } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Row, Stack, Text } from '..';
import { useToday } from '../../hooks';
import { useTheme, type Tone } from '../../themes';
import { InOutTimes } from './InOutTimes';
import { StatusBadge } from './StatusBadge';

function whereNow({ whereabouts, handedOver, status }: AttendanceDay) {
  if (whereabouts === 'not_arrived') {
    return status === 'present' || status === 'late' ? 'inside' : status;
  }
  return handedOver ? 'pickedUp' : whereabouts;
}

const TONES: Partial<Record<ReturnType<typeof whereNow>, Tone>> = {
  inside: 'good',
  on_duty: 'good',
  absent: 'danger',
};

interface ChildCardProps {
  child: ChildToday;
  onPress?: () => void;
}

/** Where a child is now. */
export function ChildCard({ child, onPress }: ChildCardProps) {
  const { t } = useTranslation('attendance');
  const { colors } = useTheme();
  const { name, photoUrl, className, schoolName, timeZone } = child;
  // An answer kept from an earlier day must not say that the child is in school.
  const day = child.today?.day === useToday(timeZone) ? child.today : null;
  const where = day && whereNow(day);
  const tone = (where && TONES[where]) ?? undefined;
  return (
    <Card tone={tone ?? 'neutral'} onPress={onPress} testID="child-card">
      <Row gap="md">
        <Avatar name={name} photoUrl={photoUrl} size={52} />
        <Stack grow gap="none">
          <Text variant="strong">{name}</Text>
          <Text variant="caption" muted>
            {className} · {schoolName}
          </Text>
        </Stack>
        {onPress && <ChevronRight size={18} color={colors.muted} />}
      </Row>
      {day && where && (
        <Stack gap="none">
          <Row wrap>
            <Text variant="heading" tone={tone}>
              {t(`where.${where}`)}
            </Text>
            {day.status === 'late' && <StatusBadge status="late" />}
          </Row>
          <InOutTimes day={day} timeZone={timeZone} />
          {(where === 'absent' || !!day.note) && (
            <Text variant="caption" muted>
              {where === 'absent' ? t('timeline.empty') : day.note}
            </Text>
          )}
        </Stack>
      )}
    </Card>
  );
}
