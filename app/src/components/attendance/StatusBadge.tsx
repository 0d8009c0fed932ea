import type { Status } from '@school-safety/core/attendance';
import { useTranslation } from 'react-i18next';
import { Badge } from '..';
import type { Tone } from '../../themes';

export const STATUS_TONES: Record<Status, Tone> = {
  present: 'good',
  on_duty: 'good',
  late: 'warning',
  absent: 'danger',
  leave: 'info',
  expected: 'neutral',
  off: 'neutral',
};

interface StatusBadgeProps {
  status: Status;
}

export function StatusBadge({ status }: StatusBadgeProps) {
  const { t } = useTranslation('attendance');
  return <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}
