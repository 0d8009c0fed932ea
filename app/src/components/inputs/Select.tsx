import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { OptionSheet } from '../sheets/OptionSheet';
import type { Option } from './Chips';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

export interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  icon?: LucideIcon;
}

export function Select<Value>({ options, value, onChange, ...field }: SelectProps<Value>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        shown={options.find(option => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
