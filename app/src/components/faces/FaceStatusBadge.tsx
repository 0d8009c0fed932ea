import type { FaceStatus } from '@school-safety/core/students';
import { useTranslation } from 'react-i18next';
import { Badge } from '..';

export const FACE_TONES = { none: 'neutral', pending: 'warning', enrolled: 'good' } as const;

export function FaceStatusBadge({ status }: { status: FaceStatus }) {
  const { t } = useTranslation('faces');
  return <Badge tone={FACE_TONES[status]} label={t(`status.${status}`)} />;
}
