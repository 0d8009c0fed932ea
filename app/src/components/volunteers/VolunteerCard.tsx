import { formatPhone } from '@school-safety/core/common';
import type { Volunteer } from '@school-safety/core/volunteers';
import { useTranslation } from 'react-i18next';
import { Button, Card, Row, Stack, Text } from '..';
import { STATUS_TONES, StatusBadge } from './StatusBadge';

export type Decision = 'verify' | 'refuse' | 'revoke';

const DECISIONS: Record<Volunteer['status'], Decision[]> = {
  requested: ['verify', 'refuse'],
  verified: ['revoke'],
  revoked: ['verify'],
};

interface VolunteerCardProps {
  volunteer: Volunteer;
  onDecide: (decision: Decision) => void;
}

export function VolunteerCard({
  volunteer: { name, phone, status },
  onDecide,
}: VolunteerCardProps) {
  const { t } = useTranslation('safety');
  return (
    <Card tone={STATUS_TONES[status]}>
      <Stack gap="sm">
        <Text variant="strong">{name}</Text>
        <Row wrap>
          <StatusBadge status={status} />
          <Text variant="caption" muted>
            {formatPhone(phone)}
          </Text>
        </Row>
        <Row wrap>
          {DECISIONS[status].map(decision => (
            <Button
              key={decision}
              compact
              variant={decision === 'verify' ? 'primary' : 'secondary'}
              label={t(`volunteers.${decision}.action`)}
              onPress={() => onDecide(decision)}
            />
          ))}
        </Row>
      </Stack>
    </Card>
  );
}
