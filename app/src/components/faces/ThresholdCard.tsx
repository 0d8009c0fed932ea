import {
  DEFAULT_MATCH_THRESHOLD,
  MAX_STRANGER_RATE,
  type FaceHealth,
} from '@school-safety/core/matching';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Row, Text } from '..';
import { useTimeFormat } from '../../hooks';

interface ThresholdCardProps {
  health: FaceHealth;
}

const percentOf = (rate: number) => Number((rate * 100).toFixed(2));

export function ThresholdCard({ health: { threshold, check, checkDue } }: ThresholdCardProps) {
  const { t } = useTranslation('faces');
  const { dayAndTime } = useTimeFormat();
  const state = threshold > DEFAULT_MATCH_THRESHOLD ? 'raised' : 'standard';
  const tone = state === 'raised' ? 'warning' : 'good';
  return (
    <Card tone={tone}>
      <Text muted>{t('health.threshold')}</Text>
      <Row gap="md" wrap>
        <Text variant="display">{threshold.toFixed(2)}</Text>
        <Badge tone={tone} label={t(`health.${state}.badge`)} />
      </Row>
      <Text>
        {check && check.faces > 1
          ? t(`health.${state}.reason`, {
              faces: check.faces,
              standard: DEFAULT_MATCH_THRESHOLD.toFixed(2),
              before: percentOf(check.defaultStrangerRate),
              after: percentOf(check.strangerRate),
              limit: percentOf(MAX_STRANGER_RATE),
            })
          : t('health.unchecked')}
      </Text>
      {(checkDue || check) && (
        <Text variant="caption" muted>
          {check && !checkDue
            ? t('health.checkedAt', { time: dayAndTime(check.at) })
            : t('health.due')}
        </Text>
      )}
    </Card>
  );
}
