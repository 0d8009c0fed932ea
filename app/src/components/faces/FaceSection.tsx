import { useNavigation } from '@react-navigation/native';
import { staleReason, type StudentFace } from '@school-safety/core/matching';
import { Camera, FileCheck } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Banner, Button, QueryView, SectionHeading, SwitchRow } from '..';
import { FACE_MODEL_ID } from '../../services/camera/face-model';
import { useFlagTwinMutation, useGetStudentFaceQuery } from '../../services/faces/faces-api';
import { attempt } from '../../services/feedback/toasts';
import { serverNow } from '../../services/time/server-clock';
import { ConsentCard } from './ConsentCard';

interface FaceSectionProps {
  studentId: string;
}

/** The admin's part of a student's profile. */
export function FaceSection({ studentId }: FaceSectionProps) {
  const { t } = useTranslation('faces');
  const query = useGetStudentFaceQuery({ params: { studentId } });
  return (
    <>
      <SectionHeading title={t('card.title')} />
      <QueryView query={query}>
        {face => (
          <ConsentCard face={face}>
            <AdminActions face={face} />
          </ConsentCard>
        )}
      </QueryView>
    </>
  );
}

function AdminActions({ face: { student, faceStatus, template, twin } }: { face: StudentFace }) {
  const { t } = useTranslation('faces');
  const navigation = useNavigation();
  const [flag, flagging] = useFlagTwinMutation();
  const params = { studentId: student.id };
  const stale = template && staleReason(template, FACE_MODEL_ID, serverNow());
  return (
    <>
      {stale && <Banner tone="warning" message={t(`stale.${stale}`)} />}
      <Button
        variant={template && !stale ? 'secondary' : 'primary'}
        icon={faceStatus === 'none' ? FileCheck : Camera}
        label={t(`card.actions.${faceStatus}`)}
        onPress={() => navigation.navigate('Enrolment', params)}
      />
      <SwitchRow
        title={t('twin.title')}
        subtitle={
          twin?.lookalikeName ? t('twin.like', { name: twin.lookalikeName }) : t('twin.hint')
        }
        value={twin !== null}
        disabled={flagging.isLoading}
        onChange={value => attempt(flag({ params, body: { twin: value } }).unwrap())}
      />
    </>
  );
}
