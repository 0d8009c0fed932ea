import {
  CALENDAR_KINDS,
  calendarApi,
  setsHours,
  type CalendarKind,
  type DayPlan,
} from '@school-safety/core/attendance';
import { useTranslation } from 'react-i18next';
import { FormMoment, FormMultiChips, FormSelect, FormSheet, FormText } from '..';
import { useSchemaForm } from '../../hooks';
import { useClassOptions } from '../../hooks/useClassOptions';
import { useAddCalendarEntryMutation } from '../../services/attendance/attendance-api';
import { DayRangeFields } from './DayRangeFields';

interface CalendarEntrySheetProps {
  kind: CalendarKind;
  today: DayPlan;
  onClose: () => void;
}

export function CalendarEntrySheet({ kind: initial, today, onClose }: CalendarEntrySheetProps) {
  const { t } = useTranslation(['attendance', 'common']);
  const classes = useClassOptions();
  const [add] = useAddCalendarEntryMutation();
  const { day, startTime, endTime } = today;
  const form = useSchemaForm(
    calendarApi.add.body,
    { kind: initial, name: '', fromDay: day, toDay: day, startTime, endTime, classIds: [] },
    body => add({ body }).unwrap().then(onClose),
  );
  const { control } = form;
  const kind = form.watch('kind');
  const closing = kind === 'closure';
  return (
    <FormSheet
      title={t('calendar.add')}
      form={form}
      danger={closing}
      submitLabel={closing ? t('calendar.closeAndTell') : undefined}
      onClose={onClose}
    >
      <FormSelect
        control={control}
        name="kind"
        label={t('calendar.kind')}
        hint={t(`calendar.about.${kind}`)}
        options={CALENDAR_KINDS.map(value => ({ value, label: t(`calendar.kinds.${value}`) }))}
      />
      <FormText
        control={control}
        name="name"
        label={t(closing ? 'common:reason' : 'common:name')}
      />
      <DayRangeFields control={control} />
      {setsHours(kind) && (
        <>
          <FormMoment control={control} name="startTime" mode="time" label={t('calendar.starts')} />
          <FormMoment control={control} name="endTime" mode="time" label={t('calendar.ends')} />
        </>
      )}
      <FormMultiChips
        control={control}
        name="classIds"
        label={t('calendar.classes')}
        hint={t('calendar.classesHint')}
        options={classes}
      />
    </FormSheet>
  );
}
