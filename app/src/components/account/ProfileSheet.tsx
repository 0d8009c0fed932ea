import { accountsApi } from '@school-safety/core/accounts';
import { CHOSEN_ROLES } from '@school-safety/core/common';
import { User } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { useMe, useSchemaForm } from '../../hooks';
import { useUpdateMeMutation } from '../../services/accounts/accounts-api';
import { FormMultiChips, FormSheet, FormText } from '..';

export function ProfileSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['account', 'common']);
  const user = useMe();
  const [updateMe] = useUpdateMeMutation();
  const form = useSchemaForm(
    accountsApi.updateMe.body,
    { name: user.name ?? '', roles: CHOSEN_ROLES.filter(role => user.roles.includes(role)) },
    body => updateMe({ body }).unwrap().then(onClose),
  );
  return (
    <FormSheet title={t('profile.edit')} form={form} onClose={onClose}>
      <FormText
        control={form.control}
        name="name"
        label={t('profile.name')}
        icon={User}
        autoCapitalize="words"
      />
      <FormMultiChips
        control={form.control}
        name="roles"
        label={t('profile.roles')}
        hint={t('profile.rolesHint')}
        options={CHOSEN_ROLES.map(value => ({ value, label: t(`common:roles.${value}`) }))}
      />
    </FormSheet>
  );
}
