import type { Board } from '@school-safety/core/pickup';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Card, ListRow, Text } from '../..';
import { useTimeFormat } from '../../../hooks';
import { attempt } from '../../../services/feedback/toasts';
import { useDeclineEarlyPickupMutation } from '../../../services/pickup/pickup-api';
import { QueueButton } from '../QueueButton';

export function EarlyRequestCard({ request }: { request: Board['earlyRequests'][number] }) {
  const { t } = useTranslation('pickup');
  const { id: requestId, child, askedBy, reason } = request;
  const time = useTimeFormat().clockTime(request.time);
  const [decline, { isLoading }] = useDeclineEarlyPickupMutation();
  return (
    <Card tone="warning">
      <ListRow
        title={`${child.name} · ${child.className}`}
        subtitle={t('early.askedBy', { name: askedBy, time })}
        leading={<Avatar name={child.name} photoUrl={child.photoUrl} />}
      />
      <Text>“{reason}”</Text>
      <QueueButton child={child} hold="not_released" />
      <Button
        variant="quiet"
        label={t('early.decline')}
        busy={isLoading}
        onPress={() =>
          attempt(decline({ params: { requestId } }).unwrap(), t('early.status.declined', { time }))
        }
      />
    </Card>
  );
}
