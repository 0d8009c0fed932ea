import { Circle, CircleCheck } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sizes, useTheme } from '../../themes';
import type { Option } from '../inputs/Chips';
import { SearchField } from '../inputs/SearchField';
import { ListRow } from '../lists/ListRow';
import { Text } from '../text/Text';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends Pick<SheetProps, 'title' | 'visible' | 'onClose'> {
  options: readonly Option<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
}

const SEARCH_FROM = 12;

/** Picks one of up to a few hundred options, and closes. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheet
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label }) =>
    label.toLowerCase().includes(search.trim().toLowerCase()),
  );
  return (
    <Sheet {...sheet}>
      {options.length >= SEARCH_FROM && <SearchField value={search} onChangeText={setSearch} />}
      {matches.length === 0 && <Text muted>{t('nothingFound')}</Text>}
      <View role="radiogroup" aria-label={sheet.title}>
        {matches.map(option => (
          <OptionRow
            key={String(option.value)}
            option={option}
            chosen={option.value === value}
            onPress={() => {
              sheet.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface OptionRowProps {
  option: Option<unknown>;
  chosen: boolean;
  onPress: () => void;
}

export function OptionRow({ option, chosen, onPress }: OptionRowProps) {
  const { tones } = useTheme();
  const Mark = chosen ? CircleCheck : Circle;
  return (
    <ListRow
      role="radio"
      aria-checked={chosen}
      title={option.label}
      subtitle={option.hint}
      icon={option.icon}
      trailing={<Mark size={sizes.icon} color={tones[chosen ? 'good' : 'neutral'].text} />}
      onPress={onPress}
    />
  );
}
