import { schoolsApi } from '@school-safety/core/schools';
import { DoorOpen } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { FormNumber, LeaveGuard, Page, SubmitButton } from '../../components';
import { InviteCodeField } from '../../components/setup/InviteCodeField';
import { SchoolFields } from '../../components/setup/SchoolFields';
import { useSchemaForm } from '../../hooks';
import { useCreateSchoolMutation } from '../../services/schools/schools-api';
import type { ScreenProps } from '../../types/navigation';

const DEFAULTS = {
  code: '',
  name: '',
  city: '',
  startTime: '08:00',
  endTime: '14:00',
  workingDays: [1, 2, 3, 4, 5, 6],
  gateCount: 1,
};

export function CreateSchoolScreen({ navigation }: ScreenProps<'CreateSchool'>) {
  const { t } = useTranslation(['setup', 'account']);
  const [create] = useCreateSchoolMutation();
  const form = useSchemaForm(schoolsApi.create.body, DEFAULTS, async body => {
    await create({ body }).unwrap();
    navigation.reset({ index: 1, routes: [{ name: 'Main' }, { name: 'SchoolSetup' }] });
  });
  return (
    <Page
      title={t('account:settings.createSchool')}
      footer={<SubmitButton form={form} label={t('create.submit')} />}
    >
      <InviteCodeField
        control={form.control}
        label={t('create.code')}
        hint={t('create.codeHint')}
      />
      <SchoolFields control={form.control} />
      <FormNumber
        control={form.control}
        name="gateCount"
        icon={DoorOpen}
        label={t('create.gateCount')}
      />
      <LeaveGuard when={form.unsaved} />
    </Page>
  );
}
