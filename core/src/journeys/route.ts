import { z } from 'zod';
import { HOUR, addDays, after, dayOf, instantOf } from '../common';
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

/**
 * The instant meant by an arrival time of HH:mm. One that passed a short while ago stays past, to
 * be refused, rather than leave the journey unchecked until tomorrow.
 */
export function arrivalAt(clockTime: string, now: Date, timeZone: string): Date {
  const today = dayOf(now, timeZone);
  const sameDay = instantOf(today, clockTime, timeZone);
  return sameDay > after(now, -3 * HOUR)
    ? sameDay
    : instantOf(addDays(today, 1), clockTime, timeZone);
}
