import { ClassEnrolment } from '../../components/faces/ClassEnrolment';
import { StudentEnrolment } from '../../components/faces/StudentEnrolment';
import type { ScreenProps } from '../../types/navigation';

export function EnrolmentScreen({ navigation, route }: ScreenProps<'Enrolment'>) {
  const { studentId, classId } = route.params ?? {};
  return studentId ? (
    <StudentEnrolment
      key={studentId}
      studentId={studentId}
      onEnrolled={() => navigation.goBack()}
    />
  ) : (
    <ClassEnrolment initialClassId={classId} />
  );
}
