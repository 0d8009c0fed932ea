import { useTranslation } from 'react-i18next';
import { attempt } from '../../services/feedback/toasts';
import {
  useAcknowledgeAlertMutation,
  useDeclineAlertMutation,
} from '../../services/safety/alerts-api';
import { Button, Row, Stack } from '..';

interface VolunteerAnswerProps {
  alertId: string;
  onAccepted?: () => void;
  onDeclined?: () => void;
}

export function VolunteerAnswer({ alertId, onAccepted, onDeclined }: VolunteerAnswerProps) {
  const { t } = useTranslation('safety');
  const [accept, accepting] = useAcknowledgeAlertMutation();
  const [decline, declining] = useDeclineAlertMutation();
  const params = { alertId };
  return (
    <Row>
      <Stack grow>
        <Button
          variant="secondary"
          label={t('volunteer.decline')}
          busy={declining.isLoading}
          onPress={async () => (await attempt(decline({ params }).unwrap())) && onDeclined?.()}
        />
      </Stack>
      <Stack grow>
        <Button
          label={t('volunteer.accept')}
          busy={accepting.isLoading}
          onPress={async () => (await attempt(accept({ params }).unwrap())) && onAccepted?.()}
        />
      </Stack>
    </Row>
  );
}
