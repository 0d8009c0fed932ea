import type { StudentFace } from '@school-safety/core/matching';
import { Trash2 } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ConfirmSheet, ListRow, Text } from '..';
import { useTimeFormat } from '../../hooks';
import { useWithdrawConsentMutation } from '../../services/faces/faces-api';
import { FACE_TONES, FaceStatusBadge } from './FaceStatusBadge';

interface ConsentCardProps {
  face: StudentFace;
  /** What the reader can do, above the way to withdraw. */
  children: ReactNode;
}

/** The record of a student's consent and enrolment, as the admin and the guardians both see it. */
export function ConsentCard({ face, children }: ConsentCardProps) {
  const { t } = useTranslation('faces');
  const format = useTimeFormat();
  const [withdraw] = useWithdrawConsentMutation();
  const [withdrawing, setWithdrawing] = useState(false);
  const { student, faceStatus, consent, template } = face;
  const dateOf = (at: string) => format.date(format.dayOf(at));

  return (
    <Card tone={FACE_TONES[faceStatus]} testID="face-consent">
      <FaceStatusBadge status={faceStatus} />
      <Text>
        {template
          ? t('card.enrolledOn', { date: dateOf(template.enrolledAt) })
          : t(faceStatus === 'none' ? 'card.byHand' : 'card.awaitsPhotos')}
      </Text>
      {consent && (
        <Text variant="caption" muted>
          {consent.withdrawnAt
            ? t('consent.withdrawnOn', { date: dateOf(consent.withdrawnAt) })
            : t('card.consent', {
                name: consent.givenBy ?? t('card.aGuardian'),
                date: dateOf(consent.givenAt),
                method: t(`methods.${consent.method}`),
                version: consent.noticeVersion,
              })}
        </Text>
      )}
      {children}
      {faceStatus !== 'none' && (
        <ListRow
          icon={Trash2}
          tone="danger"
          title={t('withdraw.action')}
          onPress={() => setWithdrawing(true)}
        />
      )}
      <ConfirmSheet
        danger
        visible={withdrawing}
        title={t('withdraw.title')}
        message={t('withdraw.message', { name: student.name })}
        confirmLabel={t('withdraw.confirm')}
        onConfirm={() => withdraw({ params: { studentId: student.id } }).unwrap()}
        onClose={() => setWithdrawing(false)}
      />
    </Card>
  );
}
