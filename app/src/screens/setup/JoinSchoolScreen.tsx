import { schoolsApi } from '@school-safety/core/schools';
import { useTranslation } from 'react-i18next';
import { Page, SubmitButton, Text } from '../../components';
import { InviteCodeField } from '../../components/setup/InviteCodeField';
import { useSchemaForm } from '../../hooks';
import { showToast } from '../../services/feedback/toasts';
import { useAcceptInviteMutation } from '../../services/schools/schools-api';
import type { ScreenProps } from '../../types/navigation';

export function JoinSchoolScreen({ navigation }: ScreenProps<'JoinSchool'>) {
  const { t } = useTranslation(['setup', 'account']);
  const [accept] = useAcceptInviteMutation();
  const form = useSchemaForm(schoolsApi.acceptInvite.body, { code: '' }, async body => {
    const { name } = await accept({ body }).unwrap();
    showToast({ tone: 'good', title: t('join.done', { name }) });
    navigation.popToTop();
  });
  return (
    <Page
      title={t('account:settings.joinSchool')}
      footer={<SubmitButton form={form} label={t('join.submit')} />}
    >
      <Text muted>{t('join.intro')}</Text>
      <InviteCodeField control={form.control} label={t('join.code')} />
    </Page>
  );
}
