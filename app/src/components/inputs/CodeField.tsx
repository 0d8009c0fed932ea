import { toLatinDigits } from '@school-safety/core/common';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { radius, spacing, typography, useTheme } from '../../themes';
import { Field, type FieldProps } from './Field';

interface CodeFieldProps extends FieldProps {
  value: string;
  onChange: (code: string) => void;
  onFilled?: (code: string) => void;
  length?: number;
  autoFocus?: boolean;
}

/** One box a digit. It takes pasted codes with spaces, and Devanagari and Bengali digits. */
export function CodeField({
  value,
  onChange,
  onFilled,
  length = 6,
  autoFocus = true,
  ...field
}: CodeFieldProps) {
  const { colors, tones } = useTheme();
  const boxes = useRef<OtpInputRef>(null);
  useEffect(() => boxes.current?.setValue(value), [value]);

  function change(typed: string) {
    const code = toLatinDigits(typed).replace(/\D/g, '').slice(0, length);
    onChange(code);
    if (code.length === length && code !== value) {
      onFilled?.(code);
    }
  }

  const borderColor = field.error ? tones.danger.solid : colors.line;
  return (
    <Field {...field}>
      <OtpInput
        ref={boxes}
        numberOfDigits={length}
        autoFocus={autoFocus}
        focusColor={tones.good.text}
        hideStick
        textProps={{ maxFontSizeMultiplier: 1.4 }}
        textInputProps={{
          'aria-label': field.label,
          value,
          onChangeText: change,
          maxLength: undefined,
        }}
        theme={{
          containerStyle: styles.boxes,
          pinCodeContainerStyle: { ...styles.box, backgroundColor: colors.input, borderColor },
          pinCodeTextStyle: { ...typography.title, color: colors.text },
        }}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { gap: spacing.sm },
  box: { flex: 1, width: 'auto', height: 58, borderRadius: radius.card },
});
