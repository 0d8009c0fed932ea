import {
  CONSENT_NOTICE_VERSION,
  RECORDED_CONSENT_METHODS,
  facesApi,
  type StudentFace,
} from '@school-safety/core/matching';
import { UserPlus } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Banner, Card, EmptyState, FormChips, SubmitButton, Text } from '..';
import { useSchemaForm, useTimeFormat } from '../../hooks';
import { useRecordConsentMutation } from '../../services/faces/faces-api';
import { ConsentNotice } from './ConsentNotice';

interface ConsentStepProps {
  face: StudentFace;
  onOpenProfile: () => void;
}

/** The school's record of a consent given outside the app. */
export function ConsentStep({
  face: { student, consent, guardians },
  onOpenProfile,
}: ConsentStepProps) {
  const { t } = useTranslation('faces');
  const { date, dayOf } = useTimeFormat();
  const [record] = useRecordConsentMutation();
  const form = useSchemaForm(
    facesApi.recordConsent.body,
    { guardianshipId: guardians[0]?.guardianshipId, noticeVersion: CONSENT_NOTICE_VERSION },
    body => record({ params: { studentId: student.id }, body }).unwrap(),
  );

  if (guardians.length === 0) {
    return (
      <EmptyState
        icon={UserPlus}
        title={t('consent.noGuardian')}
        message={t('consent.noGuardianHint')}
        action={{ label: t('consent.openProfile'), onPress: onOpenProfile }}
      />
    );
  }
  return (
    <>
      {consent?.withdrawnAt && (
        <Banner
          tone="warning"
          title={t('consent.withdrawnOn', { date: date(dayOf(consent.withdrawnAt)) })}
          message={t('consent.askAgain')}
        />
      )}
      <Text muted>{t('consent.needed')}</Text>
      <FormChips
        control={form.control}
        name="guardianshipId"
        label={t('consent.who')}
        options={guardians.map(({ guardianshipId, name }) => ({
          value: guardianshipId,
          label: name,
        }))}
      />
      <FormChips
        control={form.control}
        name="method"
        label={t('consent.how')}
        options={RECORDED_CONSENT_METHODS.map(value => ({ value, label: t(`methods.${value}`) }))}
      />
      <SubmitButton form={form} label={t('consent.record')} />
      <Card>
        <Text variant="heading">{t('consent.noticeTitle')}</Text>
        <ConsentNotice whose="child" />
      </Card>
    </>
  );
}
