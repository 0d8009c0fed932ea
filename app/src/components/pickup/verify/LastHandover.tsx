import type { HandedOver } from '@school-safety/core/pickup';
import { CircleCheck } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow } from '../..';
import { useTimeFormat } from '../../../hooks';
import { UndoSheet } from '../UndoSheet';

/** Stays until the next scan and needs no tap, so the queue keeps moving. */
export function LastHandover({ handover: { at, collector, children } }: { handover: HandedOver }) {
  const { t } = useTranslation('pickup');
  const { time } = useTimeFormat();
  const [standing, setStanding] = useState(children);
  const [undoing, setUndoing] = useState<HandedOver['children'][number]>();
  if (standing.length === 0) {
    return null;
  }
  return (
    <Card rows tone="good">
      {standing.map(child => (
        <ListRow
          key={child.studentId}
          icon={CircleCheck}
          tone="good"
          title={child.name}
          subtitle={t('handedTo', { name: collector.name, time: time(at) })}
          trailing={
            <Button
              variant="quiet"
              compact
              label={t('undo.action')}
              accessibilityLabel={`${t('undo.action')}: ${child.name}`}
              onPress={() => setUndoing(child)}
            />
          }
        />
      ))}
      {undoing && (
        <UndoSheet
          {...undoing}
          onUndone={() => setStanding(standing.filter(child => child !== undoing))}
          onClose={() => setUndoing(undefined)}
        />
      )}
    </Card>
  );
}
