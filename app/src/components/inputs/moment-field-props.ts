import type { FieldProps } from './Field';

export interface MomentFieldProps extends FieldProps {
  /** A time is HH:mm and a date is YYYY-MM-DD; neither has a zone. */
  mode: 'time' | 'date';
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** The first and last dates on offer. */
  min?: string;
  max?: string;
}
