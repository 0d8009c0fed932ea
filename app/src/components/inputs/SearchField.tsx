import { Search, X } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  label?: string;
  autoFocus?: boolean;
}

export function SearchField({ label, ...input }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...input}
      hideLabel
      label={label ?? t('search')}
      placeholder={label ?? t('search')}
      icon={Search}
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      trailing={
        !!input.value && (
          <IconButton icon={X} label={t('clear')} onPress={() => input.onChangeText('')} />
        )
      }
    />
  );
}
