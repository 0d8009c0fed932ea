import { useNavigation } from '@react-navigation/native';
import type { GateRoster } from '@school-safety/core/matching';
import { DoorOpen, ScanFace, ShieldCheck } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, IconDisc, QueryView, Row, Stack, Text } from '..';
import { useTimeFormat, useToday } from '../../hooks';
import { useChosenGate } from '../../hooks/useChosenGate';
import { useGateDirection } from '../../hooks/useGateDirection';
import { useGateRoster } from '../../hooks/useGateRoster';
import { DIRECTION_ICONS } from '../../hooks/usePassingSummary';
import { SyncBadge } from '../sync/SyncBadge';

/** Opening Home is enough to ready a guard's phone for a morning without a network. */
export function GateHomeSection() {
  const roster = useGateRoster();
  return (
    <QueryView query={{ ...roster, error: roster.data ? undefined : roster.error }}>
      {data => <GateCard roster={data} />}
    </QueryView>
  );
}

function GateCard({ roster }: { roster: GateRoster }) {
  const { t } = useTranslation(['gate', 'pickup']);
  const { navigate } = useNavigation();
  const { time, dayAndTime, dayOf } = useTimeFormat();
  const { gate } = useChosenGate();
  const { direction } = useGateDirection(roster.calendar);
  const { fetchedAt, students } = roster;
  const savedAt = dayOf(fetchedAt) === useToday() ? time(fetchedAt) : dayAndTime(fetchedAt);
  return (
    <Card>
      <Row gap="md">
        <IconDisc icon={DoorOpen} />
        <Stack grow gap="xs">
          <Text variant="heading">{gate?.name ?? t('home.title')}</Text>
          <Badge
            tone="good"
            icon={DIRECTION_ICONS[direction]}
            label={t(`direction.${direction}`)}
          />
        </Stack>
        <SyncBadge />
      </Row>
      {direction === 'entry' ? (
        <Button icon={ScanFace} label={t('home.open')} onPress={() => navigate('Scanner')} />
      ) : (
        <Button
          icon={ShieldCheck}
          label={t('pickup:verify.title')}
          onPress={() => navigate('VerifyPickup')}
        />
      )}
      <Text variant="caption" muted centered>
        {t('home.roster', { count: students.length, time: savedAt })}
      </Text>
    </Card>
  );
}
