import fc from 'fast-check';
import { expect, test } from 'vitest';
import { alignFace, cutSquare, distance, faceSize, pinned, place } from '.';

const EXPECTED = [
  { x: 39, y: 51.35 },
  { x: 73, y: 51.35 },
  { x: 41.9, y: 90.65 },
  { x: 70.1, y: 90.65 },
];
const between = (min, max) => fc.double({ min, max, noNaN: true });

test('a face at any place, size and angle lands on the same points, however its pairs are ordered', () => {
  fc.assert(
    fc.property(
      fc.record({ x: between(0, 2000), y: between(0, 2000) }),
      between(0.3, 8),
      between(-Math.PI, Math.PI),
      fc.boolean(),
      fc.boolean(),
      (origin, scale, angle, swapEyes, swapMouth) => {
        const across = { x: scale * Math.cos(angle), y: scale * Math.sin(angle) };
        const truth = pinned({ x: 0, y: 0 }, origin, across);
        const [a, b, c, d] = EXPECTED.map(({ x, y }) => place(truth, x, y));
        const found = alignFace({
          eyes: swapEyes ? [b, a] : [a, b],
          mouth: swapMouth ? [d, c] : [c, d],
          nose: place(truth, 56, 77.4),
        });

        [a, b, c, d].forEach((mark, index) => {
          const { x, y } = EXPECTED[index];
          expect(distance(place(found, x, y), mark) / scale).toBeLessThan(0.2);
        });
        expect(faceSize(found) / scale).toBeCloseTo(112, 0);
      },
    ),
  );
});

const HALF_STEPS = pinned({ x: 0, y: 0 }, { x: 0, y: 0 }, { x: 0.5, y: 0 });
const ROW = { data: Uint8Array.of(10, 20, 30, 110, 120, 130), width: 2, height: 1, format: 'BGR' };

test('sampling blends neighbours and leaves the outside black', () => {
  expect([...cutSquare(ROW, HALF_STEPS, 4)]).toEqual([
    ...[30, 20, 10, 80, 70, 60, 130, 120, 110],
    ...Array(13 * 3).fill(0),
  ]);
});

test.each([{ format: 'unknown' }, { format: 'RGBA' }, { height: 2 }])(
  'pixels that do not fit their description are refused: %o',
  wrong => {
    expect(() => cutSquare({ ...ROW, ...wrong }, HALF_STEPS, 4)).toThrow('Cannot read');
  },
);
