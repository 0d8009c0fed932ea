import { skipToken } from '@reduxjs/toolkit/query';
import type { Point } from '@school-safety/core/geo';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportsNearRouteQuery } from '../../services/safety/places-api';
import { Banner } from '..';
import type { Pin } from '../map/map-props';
import { MapPanel } from '../map/MapPanel';
import { pinOfReport } from '../places/report-pin';

interface RouteMapProps extends Omit<ComponentProps<typeof MapPanel>, 'pins'> {
  /** The route to look for reports along. */
  routePolyline: string | null;
  waypoints: Point[];
  destination: Point | undefined;
  traveller: { place: Point; label: string } | null;
}

/** A route with its pins, and a warning of the unsafe spots along it. */
export function RouteMap({
  routePolyline,
  waypoints,
  destination,
  traveller,
  ...map
}: RouteMapProps) {
  const { t } = useTranslation('safety');
  const query = useReportsNearRouteQuery(routePolyline ? { body: { routePolyline } } : skipToken);
  const reports = (routePolyline && query.data?.reports) || [];
  const categories = [
    ...new Set(reports.map(({ category }) => t(`places.categories.${category}`))),
  ];
  const pins: Pin[] = reports.map(pinOfReport);
  waypoints.forEach((place, index) =>
    pins.push({ id: `via ${index}`, kind: 'waypoint', place, label: t('journey.waypoint') }),
  );
  if (destination) {
    pins.push({
      id: 'to',
      kind: 'destination',
      place: destination,
      label: t('journey.destination'),
    });
  }
  if (traveller) {
    pins.push({ id: 'traveller', kind: 'person', ...traveller });
  }
  return (
    <>
      <MapPanel {...map} pins={pins} />
      {reports.length > 0 && (
        <Banner
          tone="warning"
          title={t('journey.risk', { count: reports.length })}
          message={categories.join(', ')}
        />
      )}
      {!!routePolyline && query.isError && <Banner message={t('journey.riskUnknown')} />}
    </>
  );
}
