import { skipToken } from '@reduxjs/toolkit/query';
import type { Bounds, Point } from '@school-safety/core/geo';
import { TriangleAlert } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, ListRow, Page, QueryView, Text } from '../../components';
import { LocationOffBanner } from '../../components/map/LocationOffBanner';
import type { Pin } from '../../components/map/map-props';
import { MapPanel } from '../../components/map/MapPanel';
import { pinOfReport } from '../../components/places/report-pin';
import { ReportSheet } from '../../components/places/ReportSheet';
import { useDebounced, useTimeFormat } from '../../hooks';
import { useLiveFix } from '../../hooks/useLiveFix';
import { useReportsInAreaQuery } from '../../services/safety/places-api';

// The newest; zooming in brings up the rest.
const LISTED = 30;

export function SafetyMapScreen() {
  const { t } = useTranslation('safety');
  const format = useTimeFormat();
  const here = useLiveFix();
  const [firstFix, setFirstFix] = useState(here);
  if (here && !firstFix) {
    setFirstFix(here);
  }
  const [area, setArea] = useState<Bounds>();
  const [dropped, setDropped] = useState<Point>();
  const [reporting, setReporting] = useState<Point>();
  const settledArea = useDebounced(area);
  const query = useReportsInAreaQuery(settledArea ? { body: settledArea } : skipToken);
  const spot = dropped ?? here;

  const pins: Pin[] = query.data?.reports.map(pinOfReport) ?? [];
  if (here) {
    pins.push({ id: 'you', kind: 'person', place: here, label: t('map.you') });
  }
  if (dropped) {
    pins.push({ id: 'dropped', kind: 'newSpot', place: dropped, label: t('places.yourPin') });
  }

  return (
    <Page title={t('places.title')}>
      <MapPanel
        focus={firstFix ? [firstFix] : []}
        margin={1500}
        pins={pins}
        onPress={setDropped}
        onAreaChange={setArea}
      />
      <LocationOffBanner message={t('places.locationOff')} />
      <Button
        icon={TriangleAlert}
        label={t(dropped || !here ? 'places.reportPin' : 'places.reportHere')}
        disabled={!spot}
        onPress={() => setReporting(spot ?? undefined)}
      />
      <Text variant="caption" muted centered>
        {t('places.hint')}
      </Text>
      <QueryView
        query={{ ...query, currentData: query.data }}
        isEmpty={({ reports }) => reports.length === 0}
        empty={<Banner message={t('places.none')} />}
      >
        {({ reports }) => (
          <Card rows>
            {reports.slice(0, LISTED).map(({ id, category, note, reportedOn }) => (
              <ListRow
                key={id}
                icon={TriangleAlert}
                title={`${t(`places.categories.${category}`)} · ${format.date(reportedOn)}`}
                subtitle={note}
              />
            ))}
          </Card>
        )}
      </QueryView>
      {reporting && (
        <ReportSheet
          place={reporting}
          onClose={() => setReporting(undefined)}
          onSent={() => {
            setReporting(undefined);
            setDropped(undefined);
          }}
        />
      )}
    </Page>
  );
}
