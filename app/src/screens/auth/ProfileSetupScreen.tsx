import { useNavigation } from '@react-navigation/native';
import { personName } from '@school-safety/core/common';
import {
  Backpack,
  HeartHandshake,
  IdCard,
  LogOut,
  School,
  Shield,
  User,
  Users,
} from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Card,
  Field,
  FormText,
  IconButton,
  OptionRow,
  Page,
  Stack,
  SubmitButton,
  useBinding,
} from '../../components';
import { SosButton } from '../../components/buttons/SosButton';
import { useMe, useSchemaForm } from '../../hooks';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch } from '../../redux/hooks';
import { useUpdateMeMutation } from '../../services/accounts/accounts-api';
import { signOut } from '../../services/auth/session';

const USES = ['parent', 'student', 'volunteer', 'public', 'staff', 'founder'] as const;
const ICONS = {
  parent: Users,
  student: Backpack,
  volunteer: HeartHandshake,
  public: Shield,
  staff: IdCard,
  founder: School,
};
const schema = z.object({ name: personName, use: z.enum(USES, 'required') });

/** Staff roles come by a code alone, so those two choices lead on to where it is entered. */
export function ProfileSetupScreen() {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { roles } = useMe();
  const language = useLanguage();
  const [updateMe] = useUpdateMeMutation();
  const recorded = USES.find(use => roles.some(role => role === use));
  const form = useSchemaForm(schema, { name: '', use: recorded }, async ({ name, use }) => {
    const worksAtSchool = use === 'staff' || use === 'founder';
    await updateMe({ body: { name, language, roles: worksAtSchool ? [] : [use] } }).unwrap();
    if (worksAtSchool) {
      navigation.navigate(use === 'staff' ? 'JoinSchool' : 'CreateSchool');
    }
  });
  const {
    value: chosen,
    onChange: choose,
    error,
  } = useBinding({ control: form.control, name: 'use' }).input;

  return (
    <Page
      title={t('profile.title')}
      actions={
        <>
          <SosButton />
          <IconButton
            icon={LogOut}
            label={t('settings.signOut')}
            onPress={() => dispatch(signOut())}
          />
        </>
      }
      footer={<SubmitButton form={form} label={t('common:continue')} />}
    >
      <FormText
        control={form.control}
        name="name"
        label={t('profile.name')}
        icon={User}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Field label={t('profile.use')} error={error}>
        <Card rows>
          <Stack role="radiogroup" aria-label={t('profile.use')} gap="none">
            {USES.map(use => (
              <OptionRow
                key={use}
                option={{
                  value: use,
                  icon: ICONS[use],
                  label:
                    use === 'staff' || use === 'founder'
                      ? t(`profile.${use}`)
                      : t(`common:roles.${use}`),
                  hint: t(`profile.hints.${use}`),
                }}
                chosen={use === chosen}
                onPress={() => choose(use)}
              />
            ))}
          </Stack>
        </Card>
      </Field>
    </Page>
  );
}
