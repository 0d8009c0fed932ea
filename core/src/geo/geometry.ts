import polyline from '@mapbox/polyline';
import { distance } from '@turf/distance';
import { degreesToRadians, lengthToDegrees, lineString } from '@turf/helpers';
import { pointToLineDistance } from '@turf/point-to-line-distance';
import type { Bounds, Point } from './fields';

const IN_METRES = { units: 'meters' } as const;

const positionOf = ({ lat, lng }: Point) => [lng, lat];

export const metresBetween = (from: Point, to: Point): number =>
  distance(positionOf(from), positionOf(to), IN_METRES);

export type Leg = [from: Point, to: Point];

export function legsOf(route: Point[]): Leg[] {
  return route.slice(1).map((to, index) => [route[index] ?? to, to]);
}

export const metresFromLeg = (place: Point, leg: Leg): number =>
  pointToLineDistance(positionOf(place), lineString(leg.map(positionOf)), IN_METRES);

export const metresFromRoute = (place: Point, route: Point[]): number =>
  Math.min(...legsOf(route).map(leg => metresFromLeg(place, leg)));

/** A box that holds everything within `margin` metres of the points. */
export function boundsAround(points: Point[], margin: number): Bounds {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  const degrees = lengthToDegrees(margin, IN_METRES.units);
  const south = Math.max(-90, Math.min(...lats) - degrees);
  const north = Math.min(90, Math.max(...lats) + degrees);
  const degreesEast = degrees / Math.cos(degreesToRadians(Math.max(-south, north)));
  return {
    south,
    north,
    west: Math.max(-180, Math.min(...lngs) - degreesEast),
    east: Math.min(180, Math.max(...lngs) + degreesEast),
  };
}

export const encodeRoute = (route: Point[]): string =>
  polyline.encode(route.map(({ lat, lng }) => [lat, lng]));

export const decodeRoute = (encoded: string): Point[] =>
  polyline.decode(encoded).map(([lat, lng]) => ({ lat, lng }));

/** To about a metre. */
export const coordinatesOf = ({ lat, lng }: Point): string => `${lat.toFixed(5)},${lng.toFixed(5)}`;

/** A link that any phone opens, for a text message. */
export const mapLinkOf = (place: Point): string =>
  `https://maps.google.com/?q=${coordinatesOf(place)}`;

export const isInside = ({ lat, lng }: Point, { south, west, north, east }: Bounds): boolean =>
  lat >= south && lat <= north && lng >= west && lng <= east;
