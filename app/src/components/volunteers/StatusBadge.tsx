import type { VolunteerStatus } from '@school-safety/core/volunteers';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../themes';
import { Badge } from '..';

export const STATUS_TONES: Record<VolunteerStatus, Tone> = {
  requested: 'warning',
  verified: 'good',
  revoked: 'neutral',
};

export function StatusBadge({ status }: { status: VolunteerStatus }) {
  const { t } = useTranslation('safety');
  return <Badge tone={STATUS_TONES[status]} label={t(`volunteer.statuses.${status}`)} />;
}
