import { StackActions, useNavigation } from '@react-navigation/native';
import type { Journey } from '@school-safety/core/journeys';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../hooks';
import { useJourneysQuery } from '../../services/safety/journeys-api';
import type { Tone } from '../../themes';
import { Badge, Card, Row, Stack, Text } from '..';

const TONES: Record<Journey['state'], Tone> = {
  active: 'good',
  overdue: 'warning',
  arrived: 'neutral',
  escalated: 'danger',
};

export function JourneyCard({ journey, onPress }: { journey: Journey; onPress?: () => void }) {
  const { t } = useTranslation('safety');
  const format = useTimeFormat();
  const { state, mine, travellerName, expectedArrival } = journey;
  return (
    <Card tone={TONES[state]} onPress={onPress}>
      <Stack gap="xs">
        <Text variant="strong">
          {mine ? t('journey.yours') : t('journey.theirs', { name: travellerName ?? '' })}
        </Text>
        <Row wrap>
          <Badge tone={TONES[state]} label={t(`journey.states.${state}`)} />
          <Text variant="caption" muted>
            {t('journey.expected', { time: format.time(expectedArrival) })}
          </Text>
        </Row>
      </Stack>
    </Card>
  );
}

/** The journeys under way: the user's own and those shared with them. */
export function JourneysSection({ sharedOnly = false }) {
  const navigation = useNavigation();
  const journeys = useJourneysQuery().data?.journeys ?? [];
  return journeys
    .filter(({ mine }) => !(mine && sharedOnly))
    .map(journey => (
      <JourneyCard
        key={journey.id}
        journey={journey}
        onPress={() => navigation.dispatch(StackActions.push('Journey', { journeyId: journey.id }))}
      />
    ));
}
