import { ClipboardCheck, Pencil, ShieldCheck } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, ListRow, Page, QueryView, SectionHeading } from '../../components';
import { FaceSection } from '../../components/faces/FaceSection';
import { EditStudentSheet } from '../../components/people/EditStudentSheet';
import { ListSections } from '../../components/people/ListSections';
import { RollActions } from '../../components/people/RollActions';
import { StudentSummary } from '../../components/people/StudentSummary';
import { useMe } from '../../hooks';
import { useStudentQuery } from '../../services/people/people-api';
import type { ScreenProps } from '../../types/navigation';

export function StudentProfileScreen({ navigation, route }: ScreenProps<'StudentProfile'>) {
  const { t } = useTranslation(['people', 'pickup']);
  const { studentId } = route.params;
  const isAdmin = useMe().staff?.role === 'admin';
  const query = useStudentQuery({ params: { studentId } });
  const [editing, setEditing] = useState(false);

  return (
    <Page
      title={t('student.title')}
      actions={
        isAdmin && (
          <IconButton icon={Pencil} label={t('student.edit')} onPress={() => setEditing(true)} />
        )
      }
    >
      <QueryView query={query}>
        {student => (
          <>
            <StudentSummary student={student} />
            {isAdmin && <FaceSection studentId={studentId} />}
            <ListSections studentId={studentId} />
            <SectionHeading title={t('student.records')} />
            <Card rows>
              <ListRow
                icon={ClipboardCheck}
                title={t('student.attendance')}
                onPress={() => navigation.navigate('AttendanceLog', { studentId })}
              />
              {isAdmin && (
                <ListRow
                  icon={ShieldCheck}
                  title={t('pickup:history.title')}
                  onPress={() => navigation.navigate('PickupHistory', { studentId })}
                />
              )}
              {isAdmin && <RollActions student={student} />}
            </Card>
            {editing && <EditStudentSheet student={student} onClose={() => setEditing(false)} />}
          </>
        )}
      </QueryView>
    </Page>
  );
}
