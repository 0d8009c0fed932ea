import { LOG_FILTERS, type LogFilter } from '@school-safety/core/attendance';
import { useTranslation } from 'react-i18next';
import { Chips, Stack } from '..';
import { useClassOptions } from '../../hooks/useClassOptions';
import { DayAndClassFields } from './DayAndClassFields';

export interface LogChoices {
  day?: string;
  classId?: string;
  studentId?: string;
  show?: LogFilter;
}

interface LogFiltersProps {
  chosen: LogChoices;
  onChange: (change: LogChoices) => void;
}

export function LogFilters({
  chosen: { day, classId, studentId, show },
  onChange,
}: LogFiltersProps) {
  const { t } = useTranslation(['attendance', 'people', 'common']);
  const classes = useClassOptions();
  const everyClass = { value: undefined, label: t('people:students.allClasses') };
  return (
    <Stack gap="sm">
      <DayAndClassFields
        day={day}
        onDay={picked => onChange({ day: picked })}
        classes={studentId ? undefined : [everyClass, ...classes]}
        classId={classId}
        onClass={picked => onChange({ classId: picked })}
      />
      <Chips
        hideLabel
        layout="scroll"
        label={t('people:students.show')}
        options={[
          { value: undefined, label: t('common:all') },
          ...LOG_FILTERS.map(value => ({ value, label: t(`log.show.${value}`) })),
        ]}
        value={show}
        onChange={picked => onChange({ show: picked })}
      />
    </Stack>
  );
}
