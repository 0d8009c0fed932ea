import { schoolsApi, type SchoolClass } from '@school-safety/core/schools';
import { Presentation } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { FormMultiChips, FormSheet, FormText, QueryView } from '../../components';
import { RemoveButton } from '../../components/setup/RemoveButton';
import { SchoolListPage, type EditorProps } from '../../components/setup/SchoolListPage';
import { useSchemaForm } from '../../hooks';
import {
  useAddClassMutation,
  useListStaffQuery,
  useRemoveClassMutation,
  useUpdateClassMutation,
} from '../../services/schools/schools-api';
import { staffName } from '../../services/schools/staff-name';

export function ClassesScreen() {
  const { t } = useTranslation('setup');
  const members = useListStaffQuery().data?.members ?? [];
  const names = new Map(members.map(member => [member.userId, staffName(member)]));
  const describe = ({ studentCount, teacherIds }: SchoolClass) =>
    [
      t('classes.students', { count: studentCount }),
      teacherIds.length === 0
        ? t('classes.noTeacher')
        : teacherIds.flatMap(id => names.get(id) ?? []).join(', '),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <SchoolListPage kind="classes" icon={Presentation} describe={describe} editor={ClassSheet} />
  );
}

function ClassSheet({ item, onClose }: EditorProps<SchoolClass>) {
  const { t } = useTranslation('setup');
  const [add] = useAddClassMutation();
  const [update] = useUpdateClassMutation();
  const [remove] = useRemoveClassMutation();
  const params = item && { classId: item.id };
  const form = useSchemaForm(
    schoolsApi.addClass.body,
    { name: item?.name ?? '', teacherIds: item?.teacherIds ?? [] },
    body => (params ? update({ params, body }) : add({ body })).unwrap().then(onClose),
  );
  return (
    <FormSheet
      title={item?.name ?? t('classes.add')}
      form={form}
      onClose={onClose}
      footer={
        params && (
          <RemoveButton
            name={item.name}
            consequence={t('classes.removing')}
            onRemove={() => remove({ params }).unwrap().then(onClose)}
          />
        )
      }
    >
      <FormText control={form.control} name="name" label={t('classes.name')} placeholder="6-B" />
      <QueryView query={useListStaffQuery()}>
        {({ members }) => (
          <FormMultiChips
            control={form.control}
            name="teacherIds"
            label={t('classes.teachers')}
            hint={t('classes.teachersHint')}
            options={members
              .filter(({ role }) => role !== 'security')
              .map(member => ({ value: member.userId, label: staffName(member) }))}
          />
        )}
      </QueryView>
    </FormSheet>
  );
}
