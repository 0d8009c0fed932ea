import type { BoardStatus } from '@school-safety/core/pickup';
import { useTranslation } from 'react-i18next';
import { Badge } from '..';
import type { Tone } from '../../themes';

export const STATUS_TONES: Record<BoardStatus, Tone> = {
  waiting: 'neutral',
  absent: 'neutral',
  released: 'warning',
  verified: 'warning',
  handed_over: 'good',
  left: 'good',
  rejected: 'danger',
  incident: 'danger',
  left_unverified: 'danger',
};

export function StatusBadge({ status }: { status: BoardStatus }) {
  const { t } = useTranslation('pickup');
  return <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}
