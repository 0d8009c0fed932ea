import { schoolsApi, type StaffMember } from '@school-safety/core/schools';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks';
import {
  useChangeStaffRoleMutation,
  useDismissStaffMutation,
} from '../../services/schools/schools-api';
import { staffName } from '../../services/schools/staff-name';
import { FormSheet } from '..';
import { RemoveButton } from './RemoveButton';
import { StaffRoleField } from './StaffRoleField';

export function StaffMemberSheet({
  member,
  onClose,
}: {
  member: StaffMember;
  onClose: () => void;
}) {
  const { t } = useTranslation('setup');
  const [changeRole] = useChangeStaffRoleMutation();
  const [dismiss] = useDismissStaffMutation();
  const params = { userId: member.userId };
  const name = staffName(member);
  const form = useSchemaForm(schoolsApi.changeStaffRole.body, { role: member.role }, body =>
    changeRole({ params, body }).unwrap().then(onClose),
  );
  return (
    <FormSheet
      title={name}
      form={form}
      onClose={onClose}
      footer={
        <RemoveButton
          name={name}
          consequence={t('staff.removing')}
          onRemove={() => dismiss({ params }).unwrap().then(onClose)}
        />
      }
    >
      <StaffRoleField control={form.control} />
    </FormSheet>
  );
}
