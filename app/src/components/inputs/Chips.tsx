import { Check, type LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, useTheme } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';
import { Field, type FieldProps } from './Field';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: LucideIcon;
}

interface GroupProps extends FieldProps {
  /** `scroll` keeps to one line, as filters do; `segments` fills the width. */
  layout?: 'wrap' | 'scroll' | 'segments';
}

export interface ChipsProps<Value, Chosen = Value> extends GroupProps {
  options: readonly Option<Value>[];
  value: Chosen | undefined;
  onChange: (value: Chosen) => void;
}

/** One of a few. */
export function Chips<Value>({ options, value, onChange, ...group }: ChipsProps<Value>) {
  return (
    <Group {...group} role="radiogroup">
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          option={option}
          segment={group.layout === 'segments'}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Group>
  );
}

/** Any number of a few. */
export function MultiChips<Value>({
  options,
  value = [],
  onChange,
  ...group
}: ChipsProps<Value, Value[]>) {
  const toggle = (item: Value) =>
    onChange(value.includes(item) ? value.filter(other => other !== item) : [...value, item]);
  return (
    <Group {...group} role="group">
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="checkbox"
          option={option}
          chosen={value.includes(option.value)}
          onPress={() => toggle(option.value)}
        />
      ))}
    </Group>
  );
}

function Group({
  layout = 'wrap',
  role,
  children,
  ...field
}: PropsWithChildren<GroupProps & { role: 'group' | 'radiogroup' }>) {
  const chips = (
    <View
      role={role}
      aria-label={field.label}
      style={[styles.group, layout !== 'scroll' && styles.wrap]}
    >
      {children}
    </View>
  );
  return (
    <Field {...field}>
      {layout === 'scroll' ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Field>
  );
}

interface ChipProps {
  role: 'radio' | 'checkbox';
  option: Option<unknown>;
  chosen: boolean;
  segment?: boolean;
  onPress: () => void;
}

function Chip({ role, option, chosen, segment, onPress }: ChipProps) {
  const { colors, tones } = useTheme();
  const Icon = chosen && !segment ? Check : option.icon;
  const tone = chosen ? 'good' : 'info';
  const surface = chosen
    ? { backgroundColor: tones.good.tint, borderColor: tones.good.text }
    : { backgroundColor: colors.input, borderColor: colors.input };
  return (
    <Touchable
      role={role}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.chip, segment && styles.segment, surface]}
    >
      {Icon && <Icon size={sizes.smallIcon} color={tones[tone].text} />}
      <Text variant="strong" tone={tone} centered>
        {option.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  chip: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  segment: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
