import { useNavigation } from '@react-navigation/native';
import type { AlertSummary } from '@school-safety/core/alerts';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../hooks';
import { Badge, Card, Row, Stack, Text } from '..';
import { ALERT_TONES, subjectOf } from './alert-words';

export function AlertFacts({ alert }: { alert: AlertSummary }) {
  const { t } = useTranslation('safety');
  const format = useTimeFormat();
  return (
    <Stack gap="xs">
      <Text variant="strong">{`${t(`alert.kinds.${alert.kind}`)} · ${subjectOf(alert)}`}</Text>
      <Row wrap>
        <Badge tone={ALERT_TONES[alert.state]} label={t(`alert.states.${alert.state}`)} />
        <Text variant="caption" muted>
          {format.dayAndTime(alert.createdAt)}
        </Text>
      </Row>
    </Stack>
  );
}

export function AlertCard({ alert }: { alert: AlertSummary }) {
  const navigation = useNavigation();
  return (
    <Card
      tone={ALERT_TONES[alert.state]}
      onPress={() => navigation.navigate('Alert', { alertId: alert.id })}
    >
      <AlertFacts alert={alert} />
    </Card>
  );
}
