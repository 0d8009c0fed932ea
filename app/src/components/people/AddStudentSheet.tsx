import { useNavigation } from '@react-navigation/native';
import { studentsApi } from '@school-safety/core/students';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, FormSelect, FormSheet, FormText } from '..';
import { useSchemaForm } from '../../hooks';
import { useClassOptions } from '../../hooks/useClassOptions';
import { useAddStudentMutation } from '../../services/people/people-api';
import { newClientId } from '../../utils/client-id';

interface AddStudentSheetProps {
  classId?: string;
  onAdded: (studentId: string) => void;
  onClose: () => void;
}

export function AddStudentSheet({ classId, onAdded, onClose }: AddStudentSheetProps) {
  const { t } = useTranslation(['people', 'common']);
  const navigation = useNavigation();
  const classes = useClassOptions();
  const [add] = useAddStudentMutation();
  const [clientId] = useState(newClientId);
  const onlyClass = classes.length === 1 ? classes[0]?.value : undefined;
  const defaults = { name: '', admissionNo: null, classId: classId ?? onlyClass };
  const form = useSchemaForm(studentsApi.add.body, defaults, async body => {
    const student = await add({ body: { ...body, clientId } }).unwrap();
    onClose();
    onAdded(student.id);
  });
  const { control } = form;

  function openClasses() {
    onClose();
    navigation.navigate('Classes');
  }

  return (
    <FormSheet title={t('students.add')} form={form} onClose={onClose}>
      {classes.length === 0 && (
        <Banner
          tone="warning"
          message={t('students.needsClass')}
          action={{ label: t('students.addClass'), onPress: openClasses }}
        />
      )}
      <FormText control={control} name="name" label={t('common:name')} autoCapitalize="words" />
      <FormSelect control={control} name="classId" label={t('student.class')} options={classes} />
      <FormText
        control={control}
        name="admissionNo"
        label={t('student.admissionNo')}
        hint={t('student.admissionNoHint')}
        emptyAs={null}
      />
    </FormSheet>
  );
}
