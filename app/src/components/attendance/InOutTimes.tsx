import type { AttendanceDay } from '@school-safety/core/attendance';
import { useTranslation } from 'react-i18next';
import { Text } from '..';
import { useTimeFormat } from '../../hooks';

interface InOutTimesProps {
  day: Pick<AttendanceDay, 'entryAt' | 'exitAt' | 'handedOver'>;
  timeZone?: string;
}

export function InOutTimes({ day: { entryAt, exitAt, handedOver }, timeZone }: InOutTimesProps) {
  const { t } = useTranslation('attendance');
  const format = useTimeFormat(timeZone);
  return entryAt || exitAt ? (
    <Text variant="caption">
      {[
        entryAt && t('times.in', { time: format.time(entryAt) }),
        exitAt && t(handedOver ? 'times.pickedUp' : 'times.out', { time: format.time(exitAt) }),
      ]
        .filter(Boolean)
        .join(' · ')}
    </Text>
  ) : null;
}
