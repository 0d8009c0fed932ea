import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { accountsApi } from '@school-safety/core/accounts';
import { Languages } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmergencyCallButton,
  FormPhone,
  Page,
  Row,
  Stack,
  SubmitButton,
  Text,
} from '../../components';
import { LanguageSheet } from '../../components/account/LanguageSheet';
import { Logo } from '../../components/images/Logo';
import { PrivacyNoticeSheet } from '../../components/privacy/PrivacyNoticeSheet';
import { useSchemaForm } from '../../hooks';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../i18n';
import type { SignedOutRoutes } from '../../navigation/SignedOutNavigator';
import { callApi } from '../../services/api';
import { spacing } from '../../themes';

export function WelcomeScreen({ navigation }: NativeStackScreenProps<SignedOutRoutes, 'Welcome'>) {
  const { t } = useTranslation(['account', 'common', 'privacy']);
  const language = useLanguage();
  const [choosingLanguage, setChoosingLanguage] = useState(false);
  const [readingNotice, setReadingNotice] = useState(false);
  const form = useSchemaForm(accountsApi.requestCode.body, { phone: '' }, async ({ phone }) => {
    await callApi(accountsApi.requestCode, { body: { phone, language } });
    navigation.navigate('SignInCode', { phone });
  });

  return (
    <Page
      header={
        <Row wrap style={styles.header}>
          <Button
            compact
            variant="quiet"
            icon={Languages}
            label={LANGUAGE_NAMES[language]}
            onPress={() => setChoosingLanguage(true)}
          />
          <EmergencyCallButton compact />
        </Row>
      }
    >
      <Stack gap="xl" style={styles.body}>
        <Stack gap="sm" style={styles.greeting}>
          <Logo size={88} />
          <Text variant="title" role="heading" centered>
            {t('common:appName')}
          </Text>
          <Text muted centered>
            {t('welcome.pitch')}
          </Text>
        </Stack>
        <Stack gap="lg">
          <FormPhone
            control={form.control}
            name="phone"
            label={t('common:phone')}
            hint={t('welcome.phoneHint')}
            autoComplete="tel"
            onSubmitEditing={form.submit}
          />
          <SubmitButton form={form} label={t('welcome.sendCode')} />
          <Button
            variant="quiet"
            label={t('privacy:notice.title')}
            onPress={() => setReadingNotice(true)}
          />
        </Stack>
      </Stack>
      {choosingLanguage && <LanguageSheet onClose={() => setChoosingLanguage(false)} />}
      {readingNotice && <PrivacyNoticeSheet onClose={() => setReadingNotice(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  greeting: { alignItems: 'center' },
});
