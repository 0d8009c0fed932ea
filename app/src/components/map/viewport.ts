import type { Bounds, Point } from '@school-safety/core/geo';

const METRES_PER_DEGREE = 111_195;
const METRES_PER_PIXEL = { min: 1, max: 20_000 };

export interface Size {
  width: number;
  height: number;
}

export interface Viewport {
  centre: Point;
  metresPerPixel: number;
}

const clamp = (value: number, limit: number) => Math.max(-limit, Math.min(limit, value));
const shrinkAt = (lat: number) => Math.cos((clamp(lat, 85) * Math.PI) / 180);

export const clampArea = ({ south, west, north, east }: Bounds): Bounds => ({
  south: clamp(south, 90),
  north: clamp(north, 90),
  west: clamp(west, 180),
  east: clamp(east, 180),
});

export const zoomed = ({ centre, metresPerPixel }: Viewport, factor: number): Viewport => ({
  centre,
  metresPerPixel: Math.max(
    METRES_PER_PIXEL.min,
    Math.min(METRES_PER_PIXEL.max, metresPerPixel / factor),
  ),
});

export function viewportFor({ south, west, north, east }: Bounds, size: Size): Viewport {
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const degreesPerPixel = Math.max(
    (north - south) / size.height,
    ((east - west) * shrinkAt(centre.lat)) / size.width,
  );
  return zoomed({ centre, metresPerPixel: degreesPerPixel * METRES_PER_DEGREE }, 1);
}

/** A flat projection about the centre, which is true enough across a city. */
export function projectionOf({ centre, metresPerPixel }: Viewport, { width, height }: Size) {
  const latPerPixel = metresPerPixel / METRES_PER_DEGREE;
  const lngPerPixel = latPerPixel / shrinkAt(centre.lat);
  const placeAt = (x: number, y: number): Point => ({
    lat: clamp(centre.lat - (y - height / 2) * latPerPixel, 90),
    lng: clamp(centre.lng + (x - width / 2) * lngPerPixel, 180),
  });
  const pixelOf = ({ lat, lng }: Point) => ({
    x: width / 2 + (lng - centre.lng) / lngPerPixel,
    y: height / 2 - (lat - centre.lat) / latPerPixel,
  });
  const [{ lat: north, lng: west }, { lat: south, lng: east }] = [
    placeAt(0, 0),
    placeAt(width, height),
  ];
  return { placeAt, pixelOf, area: { south, west, north, east } };
}
