import { z } from 'zod';
import { instant } from '../common';

export const latitude = z.number('required').min(-90, 'invalid').max(90, 'invalid');
export const longitude = z.number('required').min(-180, 'invalid').max(180, 'invalid');

export const point = z.object({ lat: latitude, lng: longitude }, 'required');
export type Point = z.infer<typeof point>;

// In a link to a place, "!3d…!4d…" is the place and "@…" only the middle of the view.
const PLACE_IN_LINK = /!3d(-?\d{1,3}\.\d+)!4d(-?\d{1,3}\.\d+)/;
const PAIR = /(?<![\d.])(-?\d{1,3}\.\d+)(?:,|%2C|\s)\s*(-?\d{1,3}\.\d+)/i;

/** Decimal coordinates as people paste them, bare or in a map link. */
export const typedPoint = z
  .string()
  .max(2000, 'no_coordinates')
  .transform((text, context) => {
    const [, lat, lng] = PLACE_IN_LINK.exec(text) ?? PAIR.exec(text) ?? [];
    const { data } = point.safeParse({ lat: Number(lat), lng: Number(lng) });
    if (!data) {
      context.addIssue('no_coordinates');
    }
    return data ?? z.NEVER;
  });

/** A position, with its error in metres and the time at which the phone measured it. */
export const fix = point.extend({ accuracy: z.number().min(0).max(1e7), at: instant });
export type Fix = z.infer<typeof fix>;

/** A fix as a phone sends it. */
export const ping = fix.partial({ accuracy: true, at: true });
export type Ping = z.infer<typeof ping>;

export const bounds = z.object({
  south: latitude,
  west: longitude,
  north: latitude,
  east: longitude,
});
export type Bounds = z.infer<typeof bounds>;

/** A ping dated in the future would hide every later one, so it counts as taken now. */
export function fixOf({ lat, lng, accuracy = 0, at }: Ping, now: Date): Fix {
  const taken = at ? Math.min(Date.parse(at), now.getTime()) : now;
  return { lat, lng, accuracy, at: new Date(taken).toISOString() };
}
