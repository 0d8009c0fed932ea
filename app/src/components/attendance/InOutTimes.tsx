import type { AttendanceDay } from '@school-safety/core/attendance';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
    <View>
      {!!entryAt && <Text variant="caption">{t('times.in', { time: format.time(entryAt) })}</Text>}
      {!!exitAt && (
        <Text variant="caption">
          {t(handedOver ? 'times.pickedUp' : 'times.out', { time: format.time(exitAt) })}
        </Text>
      )}
    </View>
  ) : null;
}
