import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nearestVolunteers } from '.';

test('the nearest five within 3 km are called, nearest first, at a rounded distance', () => {
  const distances = fc.uniqueArray(fc.nat(600).map(tens => tens * 10 + 5));
  fc.assert(
    fc.property(distances, all => {
      const candidates = all.map(metres => ({ metres, lat: 20 + metres / 111_195, lng: 77 }));
      const called = nearestVolunteers({ lat: 20, lng: 77 }, candidates);
      const expected = all.filter(metres => metres <= 3000).sort((a, b) => a - b);
      expect(called.map(({ metres }) => metres)).toEqual(expected.slice(0, 5));
      for (const { metres, distanceMetres } of called) {
        expect(distanceMetres).toBe(Math.ceil(metres / 100) * 100);
      }
    }),
  );
});
