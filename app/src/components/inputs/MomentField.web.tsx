import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes, typography, useTheme } from '../../themes';
import { Text } from '../text/Text';
import { Field, InputBox } from './Field';
import type { MomentFieldProps } from './moment-field-props';
import { useMomentLook } from './useMomentLook';

/**
 * The browser's own time and date pickers. At rest the value is in words, since a browser may
 * write 7 January as 01/07.
 */
export function MomentField({ mode, value, onChange, min, max, ...field }: MomentFieldProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { icon, shown } = useMomentLook(mode, value);
  const [focused, setFocused] = useState(false);
  // A half-typed value is empty; it stays here, since a phone's picker never yields one.
  const [incomplete, setIncomplete] = useState(false);
  return (
    <Field {...field}>
      <InputBox icon={focused ? undefined : icon} focused={focused} invalid={!!field.error}>
        {!focused && (
          <Text muted={!shown} aria-hidden>
            {shown ?? t('choose')}
          </Text>
        )}
        <input
          type={mode}
          aria-label={field.label}
          value={incomplete ? '' : (value ?? '')}
          min={min}
          // Without a limit, a browser takes years of six digits.
          max={max ?? (mode === 'date' ? '9999-12-31' : undefined)}
          onChange={({ target }) => {
            setIncomplete(!target.value);
            if (target.value) {
              onChange(target.value);
            }
          }}
          onClick={({ currentTarget }) => currentTarget.showPicker()}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            setIncomplete(false);
          }}
          style={{
            ...(focused ? typedStyle : unseenStyle),
            color: theme.colors.text,
            colorScheme: theme.mode,
          }}
        />
      </InputBox>
    </Field>
  );
}

const { fontFamily, fontSize } = typography.body;
const typedStyle = {
  width: '100%',
  minWidth: 0,
  height: sizes.touch,
  padding: 0,
  border: 0,
  background: 'none',
  fontFamily,
  fontSize,
};
const unseenStyle = { ...typedStyle, position: 'absolute', left: 0, opacity: 0 } as const;
