import { useNavigation } from '@react-navigation/native';
import { PING_INTERVAL } from '@school-safety/core/alerts';
import { decodeRoute } from '@school-safety/core/geo';
import type { Journey } from '@school-safety/core/journeys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePolling } from '../../hooks';
import { openInMaps } from '../../services/device/hand-offs';
import { useContactsQuery } from '../../services/safety/contacts-api';
import { useFinishJourneyMutation, useJourneyQuery } from '../../services/safety/journeys-api';
import { Banner, Button, ConfirmSheet, QueryView, Text } from '..';
import { FixAge } from '../map/FixAge';
import { LocationOffBanner } from '../map/LocationOffBanner';
import { JourneyCard } from './JourneyCard';
import { JourneyCheck } from './JourneyCheck';
import { RouteMap } from './RouteMap';

function TravellerActions({ journey: { id: journeyId, sharedWith } }: { journey: Journey }) {
  const { t } = useTranslation('safety');
  const [finish] = useFinishJourneyMutation();
  const [ending, setEnding] = useState(false);
  const watchers = useContactsQuery().data?.contacts.filter(({ id }) => sharedWith.includes(id));
  return (
    <>
      <LocationOffBanner message={t('journey.locationLost')} />
      <Text muted>
        {watchers?.length
          ? t('journey.watchedBy', { names: watchers.map(({ name }) => name).join(', ') })
          : t('journey.unwatched')}
      </Text>
      <Button label={t('journey.arrived')} onPress={() => setEnding(true)} />
      <ConfirmSheet
        visible={ending}
        title={t('journey.endTitle')}
        message={t('journey.endMessage')}
        confirmLabel={t('journey.end')}
        onConfirm={() => finish({ params: { journeyId } }).unwrap()}
        onClose={() => setEnding(false)}
      />
    </>
  );
}

function UnderWay({ journey, routePolyline }: { journey: Journey; routePolyline: string }) {
  const { t } = useTranslation('safety');
  const { id, mine, check, location, travellerName } = journey;
  const route = decodeRoute(routePolyline);
  const label = mine ? t('map.you') : (travellerName ?? '');
  return (
    <>
      {check && mine && <JourneyCheck journeyId={id} check={check} />}
      {check && !mine && <Banner tone="warning" message={t('journey.beingAsked')} />}
      <RouteMap
        focus={location ? [...route, location] : route}
        route={route}
        routePolyline={routePolyline}
        waypoints={route.slice(1, -1)}
        destination={route.at(-1)}
        traveller={location && { place: location, label }}
      />
      {location && <FixAge fix={location} />}
      {mine && <TravellerActions journey={journey} />}
      {!mine && location && (
        <Button
          variant="secondary"
          label={t('map.openInMaps')}
          onPress={() => openInMaps(location)}
        />
      )}
    </>
  );
}

function Ended({ journey: { alertId } }: { journey: Journey }) {
  const { t } = useTranslation('safety');
  const navigation = useNavigation();
  return alertId ? (
    <Banner
      tone="danger"
      message={t('alert.about.journey')}
      action={{
        label: t('journey.openSos'),
        onPress: () => navigation.navigate('Alert', { alertId }),
      }}
    />
  ) : (
    <Banner tone="good" message={t('alert.sharingEnded')} />
  );
}

export function JourneyProgress({ journeyId }: { journeyId: string }) {
  const query = useJourneyQuery({ params: { journeyId } }, usePolling(PING_INTERVAL / 2));
  return (
    <QueryView query={query}>
      {journey => (
        <>
          <JourneyCard journey={journey} />
          {journey.routePolyline ? (
            <UnderWay journey={journey} routePolyline={journey.routePolyline} />
          ) : (
            <Ended journey={journey} />
          )}
        </>
      )}
    </QueryView>
  );
}
