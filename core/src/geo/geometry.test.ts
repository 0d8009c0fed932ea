import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  boundsAround,
  decodeRoute,
  encodeRoute,
  fixOf,
  isInside,
  mapLinkOf,
  metresBetween,
  metresFromRoute,
} from '.';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const inIndia = fc.record({ lat: between(8, 35), lng: between(68, 97) });

test('a degree of latitude is about 111 km', () => {
  expect(metresBetween({ lat: 28, lng: 77 }, { lat: 29, lng: 77 })).toBeCloseTo(111_195, -1);
});

test('a route survives encoding to within a metre', () => {
  fc.assert(
    fc.property(fc.array(inIndia, { minLength: 2 }), route => {
      const decoded = decodeRoute(encodeRoute(route));
      expect(decoded).toHaveLength(route.length);
      decoded.forEach((place, index) => expect(metresBetween(place, route[index])).toBeLessThan(1));
    }),
  );
});

test('a route that starts where it ends is measured as a point', () => {
  const home = { lat: 28.6, lng: 77.2 };
  expect(metresFromRoute({ lat: 28.601, lng: 77.2 }, [home, home])).toBeCloseTo(111, 0);
});

test('the bounds hold everything within the margin', () => {
  fc.assert(
    fc.property(inIndia, between(-0.04, 0.04), between(-0.04, 0.04), (centre, north, east) => {
      const place = { lat: centre.lat + north, lng: centre.lng + east };
      const box = boundsAround([centre], metresBetween(centre, place) + 0.01);
      expect(isInside(place, box)).toBe(true);
    }),
  );
});

test('a ping from the future counts as taken now', () => {
  const now = new Date('2027-01-06T10:00:00Z');
  expect(fixOf({ lat: 1, lng: 2, at: '2027-01-07T10:00:00Z' }, now).at).toBe(now.toISOString());
});

test('a map link gives latitude first', () => {
  expect(mapLinkOf({ lat: 28.6, lng: 77.2 })).toMatch(/q=28\.60000,77\.20000$/);
});
