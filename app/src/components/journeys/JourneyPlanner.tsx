import { useNavigation } from '@react-navigation/native';
import { Undo2 } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormat, useToday } from '../../hooks';
import { useJourneyPlan } from '../../hooks/useJourneyPlan';
import { describeError } from '../../services/api';
import { Banner, Button, IconButton, MomentField, MultiChips, Page, Row, Stack, Text } from '..';
import { LocationOffBanner } from '../map/LocationOffBanner';
import { RouteMap } from './RouteMap';

/** The whole page, so that Start stays in view. Its children go above the map. */
export function JourneyPlanner({ children }: PropsWithChildren) {
  const { t } = useTranslation(['safety', 'common']);
  const navigation = useNavigation();
  const format = useTimeFormat();
  const plan = useJourneyPlan();
  const { here, roughStart, destination, waypoints, contacts } = plan;
  const arrivesToday = useToday() === format.dayOf(plan.arrival);
  const step = !here ? 'locating' : destination ? 'addWaypoints' : 'dropPin';
  return (
    <Page
      title={t('common:tabs.Journey')}
      footer={
        <>
          {!!plan.error && <Banner tone="danger" message={describeError(plan.error)} />}
          <Button
            label={t('journey.start')}
            disabled={!plan.route}
            busy={plan.starting}
            onPress={plan.start}
          />
        </>
      }
    >
      {children}
      <LocationOffBanner message={t('journey.locationOff')} />
      <RouteMap
        focus={roughStart ? [roughStart] : []}
        margin={2000}
        route={plan.route}
        routePolyline={plan.roughPolyline}
        waypoints={waypoints}
        destination={destination}
        traveller={here && { place: here, label: t('map.you') }}
        onPress={here ? plan.addPin : undefined}
      />
      <Row>
        <Stack grow>
          <Text muted aria-live="polite">
            {t(`journey.${step}`)}
          </Text>
        </Stack>
        {destination && (
          <IconButton filled icon={Undo2} label={t('journey.undoPin')} onPress={plan.undoPin} />
        )}
      </Row>
      <MomentField
        mode="time"
        label={t('journey.arrival')}
        hint={arrivesToday ? undefined : format.dayAndTime(plan.arrival)}
        value={plan.time}
        onChange={plan.setTime}
      />
      {contacts.length > 0 ? (
        <MultiChips
          label={t('journey.watchers')}
          hint={t('journey.watchersHint')}
          options={contacts.map(({ id, name }) => ({ value: id, label: name }))}
          value={plan.sharedWith}
          onChange={plan.setSharedWith}
        />
      ) : (
        <Banner
          message={t('journey.noContacts')}
          action={{ label: t('contacts.add'), onPress: () => navigation.navigate('Contacts') }}
        />
      )}
      <Text variant="caption" muted>
        {t('journey.promise')}
      </Text>
    </Page>
  );
}
