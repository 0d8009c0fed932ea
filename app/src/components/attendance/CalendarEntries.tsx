import type { CalendarEntry, CalendarKind } from '@school-safety/core/attendance';
import { CalendarPlus, Clock, OctagonX, Sun, Trash2, type LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, ListRow, SectionHeading } from '..';
import { useTimeFormat } from '../../hooks';
import { useGetSchoolQuery } from '../../services/schools/schools-api';

const ICONS: Record<CalendarKind, LucideIcon> = {
  holiday: Sun,
  closure: OctagonX,
  hours: Clock,
  working: CalendarPlus,
};

interface CalendarEntriesProps {
  title: string;
  entries: CalendarEntry[];
  onRemove?: (entry: CalendarEntry) => void;
}

export function CalendarEntries({ title, entries, onRemove }: CalendarEntriesProps) {
  const { t } = useTranslation('attendance');
  const format = useTimeFormat();
  const classes = useGetSchoolQuery().data?.classes ?? [];
  function describe({ kind, startTime, endTime, classIds, ...days }: CalendarEntry) {
    const names = classes.filter(({ id }) => classIds.includes(id)).map(({ name }) => name);
    const details = [
      t(`calendar.kinds.${kind}`),
      startTime && endTime && `${format.clockTime(startTime)} – ${format.clockTime(endTime)}`,
      classIds.length > 0 ? names.join(', ') : t('calendar.wholeSchool'),
    ];
    return `${format.dayRange(days)}\n${details.filter(Boolean).join(' · ')}`;
  }
  return entries.length > 0 ? (
    <>
      <SectionHeading title={title} />
      <Card rows>
        {entries.map(entry => (
          <ListRow
            key={entry.id}
            icon={ICONS[entry.kind]}
            title={entry.name}
            subtitle={describe(entry)}
            trailing={
              onRemove && (
                <IconButton
                  icon={Trash2}
                  label={t('calendar.remove', { name: entry.name })}
                  onPress={() => onRemove(entry)}
                />
              )
            }
          />
        ))}
      </Card>
    </>
  ) : null;
}
