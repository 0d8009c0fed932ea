import { countsAsPresent, type AttendanceDay } from '@school-safety/core/attendance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '..';
import { useToday } from '../../hooks';
import { DayCard } from './DayCard';

const FIRST_DAYS = 6;

interface MonthOfDaysProps {
  days: AttendanceDay[];
  timeZone: string;
}

export function MonthOfDays({ days, timeZone }: MonthOfDaysProps) {
  const { t } = useTranslation(['attendance', 'common']);
  const today = useToday(timeZone);
  const [open, setOpen] = useState<string | null>(null);
  const [whole, setWhole] = useState(false);
  const counted = days.filter(({ status }) => status !== 'off' && status !== 'expected');
  const present = counted.filter(({ status }) => countsAsPresent(status)).length;
  // An ordinary weekend says nothing; a named holiday does.
  const shown = days.filter(day => day.status !== 'off' || day.note || day.events.length > 0);
  return (
    <>
      {counted.length > 0 && (
        <Text muted centered>
          {t('child.summary', { present, total: counted.length })}
        </Text>
      )}
      {shown.length === 0 && (
        <Text muted centered>
          {t('child.noDays')}
        </Text>
      )}
      {shown.slice(0, whole ? undefined : FIRST_DAYS).map(day => (
        <DayCard
          key={day.day}
          day={day}
          today={today}
          timeZone={timeZone}
          open={open === day.day}
          onToggle={() => setOpen(open === day.day ? null : day.day)}
        />
      ))}
      {!whole && shown.length > FIRST_DAYS && (
        <Button variant="quiet" label={t('common:showMore')} onPress={() => setWhole(true)} />
      )}
    </>
  );
}
