import { CONSENT_NOTICE_VERSION, staleReason } from '@school-safety/core/matching';
import { Camera } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, ConfirmSheet, Page, QueryView } from '../../components';
import type { FaceCapture } from '../../components/camera/FaceEnrolCamera';
import { ConsentNotice } from '../../components/faces/ConsentNotice';
import { EnrolmentPage } from '../../components/faces/EnrolmentPage';
import { ThreePhotos, type Photos } from '../../components/faces/ThreePhotos';
import { useMe, useTimeFormat } from '../../hooks';
import { FACE_MODEL_ID } from '../../services/camera/face-model';
import {
  useDeleteOwnFaceMutation,
  useEnrolOwnFaceMutation,
  useGetOwnFaceQuery,
} from '../../services/faces/faces-api';
import { serverNow } from '../../services/time/server-clock';

export function OwnFaceScreen() {
  const { t } = useTranslation('faces');
  const { date, dayOf } = useTimeFormat();
  const query = useGetOwnFaceQuery();
  const [enrol] = useEnrolOwnFaceMutation();
  const [remove] = useDeleteOwnFaceMutation();
  const [step, setStep] = useState<'photos' | 'deleting'>();
  const [captures, setCaptures] = useState<FaceCapture[]>([]);
  const mayEnrol = useMe().roles.includes('parent');
  const template = query.data?.template;
  const stale = template && staleReason(template, FACE_MODEL_ID, serverNow());

  function leaveStep() {
    setStep(undefined);
    setCaptures([]);
  }

  // The portrait stays on the phone: the guard sees the photo that the school approved.
  async function save({ modelId, vectors }: Photos) {
    await enrol({ body: { modelId, vectors, noticeVersion: CONSENT_NOTICE_VERSION } }).unwrap();
    leaveStep();
  }

  if (step === 'photos') {
    return (
      <EnrolmentPage
        title={t('own.title')}
        hasUnsavedPhotos={captures.length > 0}
        onBack={leaveStep}
      >
        <ThreePhotos
          captures={captures}
          onChange={setCaptures}
          initialFacing="front"
          question={t('own.question')}
          onSave={save}
        />
      </EnrolmentPage>
    );
  }
  return (
    <Page
      title={t('own.title')}
      footer={
        query.data && (
          <>
            {mayEnrol && (
              <Button
                variant={template && !stale ? 'secondary' : 'primary'}
                icon={Camera}
                label={t(template ? 'card.actions.enrolled' : 'own.start')}
                onPress={() => setStep('photos')}
              />
            )}
            {template && (
              <Button variant="quiet" label={t('own.delete')} onPress={() => setStep('deleting')} />
            )}
          </>
        )
      }
    >
      <QueryView query={query}>
        {() => (
          <>
            {template && (
              <Banner
                tone={stale ? 'warning' : 'good'}
                title={t('card.enrolledOn', { date: date(dayOf(template.enrolledAt)) })}
                message={t(stale ? `stale.${stale}` : 'own.ready')}
              />
            )}
            <Card>
              <ConsentNotice whose="own" />
            </Card>
          </>
        )}
      </QueryView>
      <ConfirmSheet
        danger
        visible={step === 'deleting'}
        title={t('withdraw.title')}
        message={t('own.deleteMessage')}
        confirmLabel={t('withdraw.confirm')}
        onConfirm={() => remove().unwrap()}
        onClose={leaveStep}
      />
    </Page>
  );
}
