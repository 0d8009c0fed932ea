import { CalendarDays, Clock } from 'lucide-react-native';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import type { MomentFieldProps } from './moment-field-props';

/** A time or date field's icon, and its value in words. */
export function useMomentLook(mode: MomentFieldProps['mode'], value: MomentFieldProps['value']) {
  const format = useTimeFormat();
  const [icon, describe] =
    mode === 'time' ? [Clock, format.clockTime] : [CalendarDays, format.date];
  return { icon, shown: value ? describe(value) : undefined };
}
