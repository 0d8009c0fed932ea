import { z } from 'zod';
import { decodeRoute, point } from '../geo';

export const MAX_WAYPOINTS = 20;

const routePoints = z
  .array(point)
  .min(2)
  .max(MAX_WAYPOINTS + 2);

/** The start, any waypoints and the destination, as an encoded polyline of precision 5. */
export const routePolyline = z
  .string('required')
  .regex(/^[?-~]{4,400}$/, { error: 'invalid', abort: true })
  .refine(encoded => routePoints.safeParse(decodeRoute(encoded)).success, 'invalid');
