import { STAFF_ROLES, type StaffRole } from '@school-safety/core/common';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips } from '..';

export function StaffRoleField({ control }: { control: Control<{ role: StaffRole }> }) {
  const { t } = useTranslation(['setup', 'common']);
  const role = useWatch({ control, name: 'role' });
  return (
    <FormChips
      control={control}
      name="role"
      layout="segments"
      label={t('staff.role')}
      hint={t(`staff.may.${role}`)}
      options={STAFF_ROLES.map(value => ({ value, label: t(`common:roles.${value}`) }))}
    />
  );
}
