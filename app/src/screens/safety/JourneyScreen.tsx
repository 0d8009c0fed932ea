import { useTranslation } from 'react-i18next';
import { Page, QueryView } from '../../components';
import { OpenAlertsSection } from '../../components/alerts/OpenAlertsSection';
import { JourneysSection } from '../../components/journeys/JourneyCard';
import { JourneyPlanner } from '../../components/journeys/JourneyPlanner';
import { JourneyProgress } from '../../components/journeys/JourneyProgress';
import { useJourneysQuery } from '../../services/safety/journeys-api';
import type { ScreenProps } from '../../types/navigation';

function OwnJourney() {
  const { t } = useTranslation();
  const query = useJourneysQuery();
  const own = query.data?.journeys.find(({ mine }) => mine);
  // An SOS that a journey has just become must not hide behind the next plan.
  const underWay = (
    <>
      <OpenAlertsSection />
      <JourneysSection sharedOnly />
    </>
  );
  return query.data && !own ? (
    <JourneyPlanner>{underWay}</JourneyPlanner>
  ) : (
    <Page title={t('tabs.Journey')}>
      {underWay}
      <QueryView query={query}>{() => own && <JourneyProgress journeyId={own.id} />}</QueryView>
    </Page>
  );
}

export function JourneyScreen({ route }: ScreenProps<'Journey'>) {
  const { t } = useTranslation();
  const journeyId = route.params?.journeyId;
  return journeyId ? (
    <Page title={t('tabs.Journey')}>
      <JourneyProgress journeyId={journeyId} />
    </Page>
  ) : (
    <OwnJourney />
  );
}
