import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MomentField, useBinding } from '..';

interface DayRangeFieldsProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  min?: string;
}

/** A form's `fromDay` and `toDay`. The end follows the start, so one day takes one choice. */
export function DayRangeFields<Values extends { fromDay: string; toDay: string }>({
  control,
  min,
}: DayRangeFieldsProps<Values>) {
  const { t } = useTranslation('attendance');
  const from = useBinding({ control, name: 'fromDay' as Path<Values> }).input;
  const to = useBinding({ control, name: 'toDay' as Path<Values> }).input;
  function changeStart(day: string) {
    if (to.value === from.value || String(to.value) < day) {
      to.onChange(day);
    }
    from.onChange(day);
  }
  return (
    <>
      <MomentField mode="date" label={t('firstDay')} min={min} {...from} onChange={changeStart} />
      <MomentField mode="date" label={t('lastDay')} min={from.value} {...to} />
    </>
  );
}
