import { useNavigation } from '@react-navigation/native';
import type { GateRoster } from '@school-safety/core/matching';
import { DoorOpen, ScanFace } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, IconDisc, Row, Stack, Text } from '..';
import { useTimeFormat } from '../../hooks';
import { useChosenGate } from '../../hooks/useChosenGate';
import { useGateDirection } from '../../hooks/useGateDirection';
import { useGateRoster } from '../../hooks/useGateRoster';
import { DIRECTION_ICONS } from '../../hooks/usePassingSummary';
import { describeError } from '../../services/api';
import { SyncBadge } from '../sync/SyncBadge';

/** Opening Home is enough to ready a guard's phone for a morning without a network. */
export function GateHomeSection() {
  const { t } = useTranslation(['gate', 'common']);
  const navigation = useNavigation();
  const { dayAndTime } = useTimeFormat();
  const { gate } = useChosenGate();
  const { data: roster, error } = useGateRoster();
  return (
    <Card>
      <Row gap="md">
        <IconDisc icon={DoorOpen} />
        <Stack grow gap="xs">
          <Text variant="heading">{gate?.name ?? t('home.title')}</Text>
          {roster && <DirectionBadge calendar={roster.calendar} />}
        </Stack>
        <SyncBadge />
      </Row>
      <Text variant="caption" muted>
        {roster
          ? t('home.roster', { count: roster.students.length, time: dayAndTime(roster.fetchedAt) })
          : error
            ? describeError(error)
            : t('common:loading')}
      </Text>
      <Button
        icon={ScanFace}
        label={t('home.open')}
        onPress={() => navigation.navigate('Scanner')}
      />
    </Card>
  );
}

function DirectionBadge({ calendar }: Pick<GateRoster, 'calendar'>) {
  const { t } = useTranslation('gate');
  const { direction } = useGateDirection(calendar);
  return (
    <Badge tone="good" icon={DIRECTION_ICONS[direction]} label={t(`direction.${direction}`)} />
  );
}
