import { CONSENT_NOTICE_VERSION } from '@school-safety/core/matching';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, QueryView, SectionHeading, Sheet } from '..';
import { useGetStudentFaceQuery, useGiveConsentMutation } from '../../services/faces/faces-api';
import { ConsentCard } from './ConsentCard';
import { ConsentNotice } from './ConsentNotice';

interface GuardianConsentSectionProps {
  studentId: string;
}

/** A guardian's part of their child's page. */
export function GuardianConsentSection({ studentId }: GuardianConsentSectionProps) {
  const { t } = useTranslation('faces');
  const params = { studentId };
  const query = useGetStudentFaceQuery({ params });
  const [give] = useGiveConsentMutation();
  const [sheet, setSheet] = useState<'give' | 'read'>();
  const close = () => setSheet(undefined);
  return (
    <>
      <SectionHeading title={t('guardian.title')} />
      <QueryView query={query}>
        {face => (
          <ConsentCard face={face}>
            {face.faceStatus === 'none' ? (
              <Button label={t('guardian.give')} onPress={() => setSheet('give')} />
            ) : (
              <Button
                variant="secondary"
                label={t('guardian.read')}
                onPress={() => setSheet('read')}
              />
            )}
          </ConsentCard>
        )}
      </QueryView>
      <ConfirmSheet
        visible={sheet === 'give'}
        title={t('guardian.title')}
        confirmLabel={t('agree')}
        onConfirm={() => give({ params, body: { noticeVersion: CONSENT_NOTICE_VERSION } }).unwrap()}
        onClose={close}
      >
        <ConsentNotice whose="child" />
      </ConfirmSheet>
      <Sheet visible={sheet === 'read'} title={t('guardian.title')} onClose={close}>
        <ConsentNotice whose="child" />
      </Sheet>
    </>
  );
}
