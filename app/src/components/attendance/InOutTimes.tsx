import type { AttendanceDay } from '@school-safety/core/attendance';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '..';
import { useTimeFormat } from '../../hooks';

interface InOutTimesProps {
  day: Pick<AttendanceDay, 'entryAt' | 'exitAt' | 'handedOver'>;
  timeZone?: string;
  /** For the end of a row. */
  alignEnd?: boolean;
}

export function InOutTimes({
  day: { entryAt, exitAt, handedOver },
  timeZone,
  alignEnd,
}: InOutTimesProps) {
  const { t } = useTranslation('attendance');
  const format = useTimeFormat(timeZone);
  return entryAt || exitAt ? (
    <View style={alignEnd && styles.end}>
      {!!entryAt && <Text variant="caption">{t('times.in', { time: format.time(entryAt) })}</Text>}
      {!!exitAt && (
        <Text variant="caption">
          {t(handedOver ? 'times.pickedUp' : 'times.out', { time: format.time(exitAt) })}
        </Text>
      )}
    </View>
  ) : null;
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' } });
