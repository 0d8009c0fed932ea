import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clockTimeOf } from '@school-safety/core/common';
import moment from 'moment-timezone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { serverNow } from '../../services/time/server-clock';
import { useTheme } from '../../themes';
import { Button } from '../buttons/Button';
import { Sheet } from '../sheets/Sheet';
import type { MomentFieldProps } from './moment-field-props';
import { PickerField } from './PickerField';
import { useMomentLook } from './useMomentLook';

const PATTERNS = { time: 'HH:mm', date: 'YYYY-MM-DD' };

export function MomentField({ mode, value, onChange, min, max, ...field }: MomentFieldProps) {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const format = useTimeFormat();
  const look = useMomentLook(mode, value);
  const [draft, setDraft] = useState<Date>();

  // The pickers work on the phone's own clock, so the text goes in and comes out through it.
  const toDate = (text: string) => moment(text, PATTERNS[mode]).toDate();
  const choose = (date: Date) => onChange(moment(date).format(PATTERNS[mode]));
  const picker = {
    mode,
    minimumDate: min ? toDate(min) : undefined,
    maximumDate: max ? toDate(max) : undefined,
  };

  function open() {
    const now =
      mode === 'time' ? clockTimeOf(serverNow(), format.timeZone) : format.dayOf(serverNow());
    const start = toDate(value || now);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...picker,
        value: start,
        onValueChange: (_, date) => choose(date),
      });
    } else {
      setDraft(start);
    }
  }

  return (
    <>
      <PickerField {...field} {...look} onPress={open} />
      {draft && (
        <Sheet title={field.label} onClose={() => setDraft(undefined)}>
          <DateTimePicker
            {...picker}
            value={draft}
            display="spinner"
            locale={i18n.language}
            themeVariant={theme.mode}
            onValueChange={(_, date) => setDraft(date)}
          />
          <Button
            label={t('done')}
            onPress={() => {
              choose(draft);
              setDraft(undefined);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
