import { useTranslation } from 'react-i18next';
import { Page, QueryView } from '../../components';
import { OpenAlertsSection } from '../../components/alerts/OpenAlertsSection';
import { JourneysSection } from '../../components/journeys/JourneyCard';
import { JourneyPlanner } from '../../components/journeys/JourneyPlanner';
import { JourneyProgress } from '../../components/journeys/JourneyProgress';
import { useJourneysQuery } from '../../services/safety/journeys-api';
import type { ScreenProps } from '../../types/navigation';

function OwnJourney() {
  const query = useJourneysQuery();
  const own = query.data?.journeys.find(({ mine }) => mine);
  return (
    <>
      {/* An SOS that a journey has just become must not hide behind the next plan. */}
      <OpenAlertsSection />
      <JourneysSection sharedOnly />
      <QueryView query={query}>
        {() => (own ? <JourneyProgress journeyId={own.id} /> : <JourneyPlanner />)}
      </QueryView>
    </>
  );
}

export function JourneyScreen({ route }: ScreenProps<'Journey'>) {
  const { t } = useTranslation();
  const journeyId = route.params?.journeyId;
  return (
    <Page title={t('tabs.Journey')}>
      {journeyId ? <JourneyProgress journeyId={journeyId} /> : <OwnJourney />}
    </Page>
  );
}
