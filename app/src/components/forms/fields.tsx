import { Phone } from 'lucide-react-native';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { toLatinDigits } from '@school-safety/core/common';
import { describeFieldError } from '../../services/api';
import { Chips, MultiChips, type ChipsProps } from '../inputs/Chips';
import type { MomentFieldProps } from '../inputs/moment-field-props';
import { MomentField } from '../inputs/MomentField';
import { Select, type SelectProps } from '../inputs/Select';
import { TextField, type TextFieldProps } from '../inputs/TextField';
import { SwitchRow, type SwitchRowProps } from '../lists/SwitchRow';

interface Binding<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
}

type Bound<Values extends FieldValues, Props> = Binding<Values> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

/** Ties an input to a field of a form, with the field's error in words. */
export function useBinding<Values extends FieldValues>({ control, name }: Binding<Values>) {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error && describeFieldError(fieldState.error.message);
  return { ref: field.ref, input: { value: field.value, onChange: field.onChange, error } };
}

type FormTextProps<Values extends FieldValues> = Bound<Values, TextFieldProps> & {
  /** What the form holds while the field is empty, for a value that may be left out. */
  emptyAs?: null;
};

export function FormText<Values extends FieldValues>({
  control,
  name,
  emptyAs,
  ...rest
}: FormTextProps<Values>) {
  const { ref, input } = useBinding({ control, name });
  return (
    <TextField
      {...rest}
      ref={ref}
      value={input.value ?? ''}
      error={input.error}
      onChangeText={text => input.onChange(text === '' && emptyAs === null ? null : text)}
    />
  );
}

export function FormPhone<Values extends FieldValues>(props: FormTextProps<Values>) {
  return <FormText icon={Phone} inputMode="tel" autoCorrect={false} {...props} />;
}

/** A whole number. */
export function FormNumber<Values extends FieldValues>({
  control,
  name,
  ...rest
}: Bound<Values, TextFieldProps>) {
  const { ref, input } = useBinding({ control, name });
  function change(typed: string) {
    const digits = toLatinDigits(typed).replace(/\D/g, '');
    input.onChange(digits ? Number(digits) : null);
  }
  return (
    <TextField
      inputMode="numeric"
      maxLength={9}
      {...rest}
      ref={ref}
      value={String(input.value ?? '')}
      error={input.error}
      onChangeText={change}
    />
  );
}

export function FormMoment<Values extends FieldValues>({
  control,
  name,
  ...rest
}: Bound<Values, MomentFieldProps>) {
  return <MomentField {...rest} {...useBinding({ control, name }).input} />;
}

export function FormSelect<Values extends FieldValues, Value>({
  control,
  name,
  ...rest
}: Bound<Values, SelectProps<Value>>) {
  return <Select<Value> {...rest} {...useBinding({ control, name }).input} />;
}

export function FormChips<Values extends FieldValues, Value>({
  control,
  name,
  ...rest
}: Bound<Values, ChipsProps<Value>>) {
  return <Chips<Value> {...rest} {...useBinding({ control, name }).input} />;
}

export function FormMultiChips<Values extends FieldValues, Value>({
  control,
  name,
  ...rest
}: Bound<Values, ChipsProps<Value>>) {
  return <MultiChips<Value> {...rest} {...useBinding({ control, name }).input} />;
}

export function FormSwitch<Values extends FieldValues>({
  control,
  name,
  ...rest
}: Bound<Values, SwitchRowProps>) {
  const { value, onChange } = useBinding({ control, name }).input;
  return <SwitchRow {...rest} value={Boolean(value)} onChange={onChange} />;
}
