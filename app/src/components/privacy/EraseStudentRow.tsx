import type { Student } from '@school-safety/core/students';
import { Eraser } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ListRow } from '..';
import { useEraseStudentMutation } from '../../services/privacy/privacy-api';

export function EraseStudentRow({ student }: { student: Student }) {
  const { t } = useTranslation('privacy');
  const [erase] = useEraseStudentMutation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        icon={Eraser}
        tone="danger"
        title={t('student.erase')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        danger
        visible={asking}
        title={t('student.erase')}
        message={t('student.explained', { name: student.name })}
        confirmLabel={t('student.confirm')}
        onConfirm={() => erase({ params: { studentId: student.id } }).unwrap()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
