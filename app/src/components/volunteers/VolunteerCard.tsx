import { formatPhone } from '@school-safety/core/common';
import type { Volunteer } from '@school-safety/core/volunteers';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Card, ListRow, Row, Stack } from '..';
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
      <ListRow
        leading={<Avatar name={name} />}
        title={name ?? formatPhone(phone)}
        subtitle={formatPhone(phone)}
        trailing={<StatusBadge status={status} />}
      />
      <Row>
        {DECISIONS[status].map(decision => (
          <Stack grow key={decision}>
            <Button
              variant={decision === 'verify' ? 'primary' : 'secondary'}
              label={t(`volunteers.${decision}.action`)}
              onPress={() => onDecide(decision)}
            />
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
