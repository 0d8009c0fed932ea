import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { sizes, spacing, typography, useTheme } from '../../themes';
import { Field, InputBox, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  ...input
}: TextFieldProps) {
  const { colors, mode } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <InputBox icon={icon} focused={focused} invalid={!!error}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          keyboardAppearance={mode}
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            typography.body,
            styles.input,
            input.multiline && styles.lines,
            { color: colors.text },
          ]}
        />
        {trailing}
      </InputBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
  },
  lines: { minHeight: 88, maxHeight: 160, textAlignVertical: 'top' },
});
