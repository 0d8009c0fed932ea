import { useNavigation } from '@react-navigation/native';
import type { GateStudent } from '@school-safety/core/matching';
import { Check } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ConfirmSheet, QueryView } from '..';
import { toFailure, type ApiFailure } from '../../services/api';
import { useEnrolFaceMutation, useGetStudentFaceQuery } from '../../services/faces/faces-api';
import type { FaceCapture } from '../camera/FaceEnrolCamera';
import { ConsentStep } from './ConsentStep';
import { EnrolmentPage } from './EnrolmentPage';
import { ThreePhotos, type Photos } from './ThreePhotos';

interface StudentEnrolmentProps {
  studentId: string;
  /** News of the student before, such as that they were enrolled. */
  note?: string;
  onEnrolled: (name: string) => void;
  /** For going through a class. */
  onSkip?: () => void;
  onBack?: () => void;
}

/** One student's page: consent if it is missing, then three photos. */
export function StudentEnrolment(props: StudentEnrolmentProps) {
  const { studentId, note, onEnrolled, onSkip, onBack } = props;
  const { t } = useTranslation('faces');
  const navigation = useNavigation();
  const params = { studentId };
  const query = useGetStudentFaceQuery({ params });
  const [enrol, { isLoading, isSuccess }] = useEnrolFaceMutation();
  const [captures, setCaptures] = useState<FaceCapture[]>([]);
  const [clash, setClash] = useState<{ photos: Photos; values: ApiFailure['values'] }>();
  const student = query.currentData?.student;

  async function save({ name }: GateStudent, photos: Photos, lookalikeId?: string) {
    await enrol({ params, body: { ...photos, lookalikeId } }).unwrap();
    onEnrolled(name);
  }

  const saveOrWarn = (who: GateStudent, photos: Photos) =>
    save(who, photos).catch(error => {
      const { code, values } = toFailure(error);
      if (code !== 'face_already_enrolled') {
        throw error;
      }
      setClash({ photos, values });
    });

  return (
    <EnrolmentPage
      title={student?.name ?? t('enrol.title')}
      subtitle={student && [student.className, student.admissionNo].filter(Boolean).join(' · ')}
      onBack={onBack}
      onSkip={onSkip}
      hasUnsavedPhotos={captures.length > 0 && !isLoading && !isSuccess}
    >
      {!!note && <Badge tone="good" icon={Check} label={note} />}
      <QueryView query={query}>
        {face =>
          face.faceStatus === 'none' ? (
            <ConsentStep
              key={face.guardians.length}
              face={face}
              onOpenProfile={() => navigation.navigate('StudentProfile', params)}
            />
          ) : (
            <ThreePhotos
              captures={captures}
              onChange={setCaptures}
              question={t('enrol.question', { name: face.student.name })}
              onSave={photos => saveOrWarn(face.student, photos)}
            />
          )
        }
      </QueryView>
      {clash && student && (
        <ConfirmSheet
          danger
          title={t('enrol.clash.title')}
          message={t('enrol.clash.message', {
            other: clash.values?.name,
            className: clash.values?.className,
            name: student.name,
          })}
          confirmLabel={t('enrol.clash.confirm')}
          onConfirm={() => save(student, clash.photos, String(clash.values?.lookalikeId))}
          onClose={() => setClash(undefined)}
        />
      )}
    </EnrolmentPage>
  );
}
