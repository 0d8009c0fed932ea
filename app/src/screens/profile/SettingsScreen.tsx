import { IdCard, Languages, LogOut, School, Sun, UserPen } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Page, SwitchRow } from '../../components';
import { LanguageSheet } from '../../components/account/LanguageSheet';
import { PermissionRow } from '../../components/account/PermissionRow';
import { ProfileSheet } from '../../components/account/ProfileSheet';
import { ProfileSummary } from '../../components/account/ProfileSummary';
import { SignOutSheet } from '../../components/account/SignOutSheet';
import { PrivacyRows } from '../../components/privacy/PrivacyRows';
import { useMe } from '../../hooks';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../i18n';
import { useAppDispatch } from '../../redux/hooks';
import { preferencesChanged } from '../../redux/preferences-slice';
import { useTheme } from '../../themes';
import type { ScreenProps } from '../../types/navigation';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const { staff } = useMe();
  const [sheet, setSheet] = useState<'profile' | 'language' | 'signOut'>();
  const close = () => setSheet(undefined);

  return (
    <Page title={t('settings.title')}>
      <ProfileSummary />
      <Card rows>
        <ListRow icon={UserPen} title={t('profile.edit')} onPress={() => setSheet('profile')} />
        <ListRow
          icon={Languages}
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[useLanguage()]}
          onPress={() => setSheet('language')}
        />
        <SwitchRow
          icon={Sun}
          title={t('settings.lightTheme')}
          value={useTheme().mode === 'light'}
          onChange={light => dispatch(preferencesChanged({ themeMode: light ? 'light' : 'dark' }))}
        />
      </Card>
      <Card rows>
        <PermissionRow name="notifications" />
        <PermissionRow name="location" />
      </Card>
      {!staff && (
        <Card rows>
          <ListRow
            icon={IdCard}
            title={t('settings.joinSchool')}
            onPress={() => navigation.navigate('JoinSchool')}
          />
          <ListRow
            icon={School}
            title={t('settings.createSchool')}
            onPress={() => navigation.navigate('CreateSchool')}
          />
        </Card>
      )}
      <PrivacyRows />
      <Card rows>
        <ListRow
          icon={LogOut}
          tone="danger"
          title={t('settings.signOut')}
          onPress={() => setSheet('signOut')}
        />
      </Card>
      {sheet === 'profile' && <ProfileSheet onClose={close} />}
      {sheet === 'language' && <LanguageSheet onClose={close} />}
      {sheet === 'signOut' && <SignOutSheet onClose={close} />}
    </Page>
  );
}
