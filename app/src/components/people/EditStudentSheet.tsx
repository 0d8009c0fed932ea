import { WAYS_HOME, studentDetails, type Student } from '@school-safety/core/students';
import { useTranslation } from 'react-i18next';
import { FormChips, FormMoment, FormPhone, FormSelect, FormSheet, FormText } from '..';
import { useSchemaForm } from '../../hooks';
import { useUpdateStudentMutation } from '../../services/people/people-api';
import { useGetSchoolQuery } from '../../services/schools/schools-api';

interface EditStudentSheetProps {
  student: Student;
  onClose: () => void;
}

export function EditStudentSheet({ student, onClose }: EditStudentSheetProps) {
  const { t } = useTranslation(['people', 'common']);
  const batches = useGetSchoolQuery().data?.batches ?? [];
  const [update] = useUpdateStudentMutation();
  const form = useSchemaForm(studentDetails, student, async body => {
    await update({ params: { studentId: student.id }, body }).unwrap();
    onClose();
  });
  const { control } = form;
  return (
    <FormSheet title={t('student.edit')} form={form} onClose={onClose}>
      <FormText control={control} name="name" label={t('common:name')} autoCapitalize="words" />
      <FormText
        control={control}
        name="admissionNo"
        label={t('student.admissionNo')}
        emptyAs={null}
      />
      <FormChips
        control={control}
        name="goesHome"
        label={t('student.goesHome')}
        options={WAYS_HOME.map(value => ({ value, label: t(`waysHome.${value}`) }))}
      />
      <FormSelect
        control={control}
        name="batchId"
        label={t('student.batch')}
        options={[
          { value: null, label: t('student.batchOfClass') },
          ...batches.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      <FormMoment control={control} name="admittedOn" mode="date" label={t('student.admittedOn')} />
      <FormPhone
        control={control}
        name="phone"
        label={t('student.phone')}
        hint={t('student.phoneHint')}
        emptyAs={null}
      />
    </FormSheet>
  );
}
