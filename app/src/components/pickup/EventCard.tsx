import type { PickupEvent, PickupEventKind } from '@school-safety/core/pickup';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Row, Text } from '..';
import { useTimeFormat } from '../../hooks';
import type { Tone } from '../../themes';

const TONES: Record<PickupEventKind, Tone> = {
  handed_over: 'good',
  released_early: 'warning',
  undone: 'warning',
  requeued: 'neutral',
  refused: 'danger',
  incident: 'danger',
  left_unverified: 'danger',
};

interface EventCardProps {
  event: PickupEvent;
  /** For a list that mixes children. */
  onOpenChild?: () => void;
}

export function EventCard({ event, onOpenChild }: EventCardProps) {
  const { t } = useTranslation('pickup');
  const { dayAndTime } = useTimeFormat();
  const { child, kind, collectorName, method, idDocument, reason, staffName, adminName } = event;
  const tone = event.undone ? 'neutral' : TONES[kind];
  const particulars = [
    dayAndTime(event.at),
    event.gateName,
    staffName && t('history.by', { name: staffName }),
    adminName && t('history.adminPresent', { name: adminName }),
    idDocument && t('history.idSeen', { document: t(`id.${idDocument}`) }),
  ];
  return (
    <Card tone={tone} onPress={onOpenChild}>
      <Row wrap gap="xs">
        <Badge tone={tone} label={t(`history.kinds.${kind}`)} />
        {method && <Badge label={t(`method.${method}`)} />}
        {event.undone && <Badge tone="warning" label={t('history.withdrawn')} />}
      </Row>
      {onOpenChild && (
        <Text variant="heading">
          {child.name} · {child.className}
        </Text>
      )}
      {!!collectorName && (
        <Text variant="strong">
          {collectorName} ({event.relation})
        </Text>
      )}
      {reason && <Text>{t(`reason.${reason}`)}</Text>}
      {!!event.note && <Text>“{event.note}”</Text>}
      <Text variant="caption" muted>
        {particulars.filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}
