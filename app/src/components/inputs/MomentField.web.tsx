import { useState } from 'react';
import { sizes, typography, useTheme } from '../../themes';
import { Field, InputBox } from './Field';
import type { MomentFieldProps } from './moment-field-props';

/** The browser's own time and date pickers. */
export function MomentField({ mode, value, onChange, min, max, ...field }: MomentFieldProps) {
  const theme = useTheme();
  // A half-typed value is empty; it stays here, since a phone's picker never yields one.
  const [incomplete, setIncomplete] = useState(false);
  return (
    <Field {...field}>
      <InputBox invalid={!!field.error}>
        <input
          type={mode}
          aria-label={field.label}
          value={incomplete ? '' : (value ?? '')}
          min={min}
          max={max}
          onChange={({ target }) => {
            setIncomplete(!target.value);
            if (target.value) {
              onChange(target.value);
            }
          }}
          onBlur={() => setIncomplete(false)}
          style={{ ...inputStyle, color: theme.colors.text, colorScheme: theme.mode }}
        />
      </InputBox>
    </Field>
  );
}

const { fontFamily, fontSize } = typography.body;
const inputStyle = {
  width: '100%',
  minWidth: 0,
  height: sizes.touch,
  border: 0,
  background: 'none',
  fontFamily,
  fontSize,
};
