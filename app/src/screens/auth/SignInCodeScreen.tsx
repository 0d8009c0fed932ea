import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { SIGN_IN_CODE_LENGTH, accountsApi } from '@school-safety/core/accounts';
import { SECOND, formatPhone } from '@school-safety/core/common';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CodeField,
  EmergencyCallButton,
  Page,
  SubmitButton,
  Text,
  useBinding,
} from '../../components';
import { useSchemaForm } from '../../hooks';
import { useLanguage } from '../../hooks/useLanguage';
import type { SignedOutRoutes } from '../../navigation/SignedOutNavigator';
import { useAppDispatch } from '../../redux/hooks';
import { callApi } from '../../services/api';
import { signIn } from '../../services/auth/session';
import { attempt } from '../../services/feedback/toasts';

const RESEND_SECONDS = 30;

export function SignInCodeScreen({ route }: NativeStackScreenProps<SignedOutRoutes, 'SignInCode'>) {
  const { phone } = route.params;
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const form = useSchemaForm(accountsApi.verifyCode.body, { phone, code: '' }, body =>
    dispatch(signIn(body)),
  );
  const { input } = useBinding({ control: form.control, name: 'code' });

  return (
    <Page title={t('code.title')} footer={<EmergencyCallButton compact />}>
      <Text muted>{t('code.sentTo', { phone: formatPhone(phone) })}</Text>
      <CodeField
        {...input}
        hideLabel
        label={t('code.label')}
        length={SIGN_IN_CODE_LENGTH}
        onFilled={form.submit}
      />
      <SubmitButton form={form} label={t('code.submit')} />
      <ResendButton phone={phone} onResend={() => form.resetField('code')} />
    </Page>
  );
}

function ResendButton({ phone, onResend }: { phone: string; onResend: () => void }) {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const [seconds, setSeconds] = useState(RESEND_SECONDS);
  useEffect(() => {
    const timer = setTimeout(() => setSeconds(Math.max(seconds - 1, 0)), SECOND);
    return () => clearTimeout(timer);
  }, [seconds]);

  function resend() {
    setSeconds(RESEND_SECONDS);
    onResend();
    void attempt(callApi(accountsApi.requestCode, { body: { phone, language } }), t('code.resent'));
  }

  return seconds > 0 ? (
    <Text muted centered>
      {t('code.resendIn', { seconds })}
    </Text>
  ) : (
    <Button variant="quiet" label={t('code.resend')} onPress={resend} />
  );
}
