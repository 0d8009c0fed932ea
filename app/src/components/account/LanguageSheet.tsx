import { LANGUAGES } from '@school-safety/core/common';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../i18n';
import { useAppDispatch } from '../../redux/hooks';
import { preferencesChanged } from '../../redux/preferences-slice';
import { OptionSheet } from '..';

const options = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  return (
    <OptionSheet
      title={t('settings.language')}
      options={options}
      value={useLanguage()}
      onChange={language => dispatch(preferencesChanged({ language }))}
      onClose={onClose}
    />
  );
}
