import { ChevronDown, type LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing, useTheme } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';
import { Field, InputBox, type FieldProps } from './Field';

interface PickerFieldProps extends FieldProps {
  /** What is chosen, in words. */
  shown: string | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** Looks like an input, and opens a sheet or a picker. */
export function PickerField({ shown, placeholder, icon, onPress, ...field }: PickerFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = shown ?? placeholder ?? t('choose');
  return (
    <Field {...field}>
      <Touchable aria-label={`${field.label}: ${text}`} onPress={onPress}>
        <InputBox icon={icon} invalid={!!field.error}>
          <Text muted={!shown} style={styles.value}>
            {text}
          </Text>
          <ChevronDown size={18} color={colors.muted} />
        </InputBox>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: spacing.sm } });
