import type { Student } from '@school-safety/core/students';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, ListRow } from '..';

interface StudentRowProps {
  student: Student;
  onPress: () => void;
}

export function StudentRow({ student, onPress }: StudentRowProps) {
  const { t } = useTranslation('people');
  const { name, photoUrl, className, admissionNo, faceStatus } = student;
  return (
    <ListRow
      leading={<Avatar name={name} photoUrl={photoUrl} />}
      title={name}
      subtitle={[className, admissionNo].filter(Boolean).join(' · ')}
      trailing={
        faceStatus === 'enrolled' ? undefined : (
          <Badge tone="neutral" label={t(`students.face.${faceStatus}`)} />
        )
      }
      onPress={onPress}
    />
  );
}
