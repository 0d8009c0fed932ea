import { formatPhone } from '@school-safety/core/common';
import type { Guardianship } from '@school-safety/core/guardians';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, Card, Row, Stack, Text } from '..';
import { useTimeFormat } from '../../hooks';

interface ListedPersonCardProps {
  person: Guardianship;
  onPress: () => void;
}

export function ListedPersonCard({ person, onPress }: ListedPersonCardProps) {
  const { t } = useTranslation('people');
  const format = useTimeFormat();
  const { status, validFrom, validUntil } = person;
  const dates = [
    validFrom && t('person.from', { date: format.date(validFrom) }),
    validUntil && t('person.until', { date: format.date(validUntil) }),
  ].filter(Boolean);
  const warnings = [
    status === 'suspended' && t('person.suspended'),
    status === 'unconfirmed' && t('person.unconfirmed'),
    status === 'active' && !person.active && t('person.notToday'),
    person.proposedPhotoUrl ? t('person.photoWaiting') : !person.photoUrl && t('person.noPhoto'),
  ].filter((label): label is string => Boolean(label));
  return (
    <Card tone={person.active ? 'good' : 'neutral'} onPress={onPress}>
      <Row gap="md">
        <Avatar name={person.name} photoUrl={person.photoUrl} size={52} />
        <Stack grow gap="xs">
          <Text variant="strong">{person.name}</Text>
          <Text variant="caption" muted>
            {person.relation} · {person.phone ? formatPhone(person.phone) : t('person.noPhone')}
          </Text>
          {dates.length > 0 && (
            <Text variant="caption" muted>
              {dates.join(' · ')}
            </Text>
          )}
          {(person.isPrimary || warnings.length > 0) && (
            <Row wrap gap="xs">
              {person.isPrimary && <Badge tone="good" label={t('person.primary')} />}
              {warnings.map(label => (
                <Badge key={label} tone="warning" label={label} />
              ))}
            </Row>
          )}
        </Stack>
      </Row>
    </Card>
  );
}
