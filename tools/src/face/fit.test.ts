import fc from 'fast-check';
import { Matrix } from 'ml-matrix';
import { expect, test } from 'vitest';
import { fitProjection, unscoredPhotos } from './fit';
import { matrixValues, PROJECTED_LENGTH, projectionFile } from './projection';

const FEATURES = 140;

/** Unrelated faces that all lean one way, and vary in the first `varied` features only. */
function strangers(count, varied) {
  const noise = fc.sample(fc.noBias(fc.integer({ min: -1000, max: 1000 })), count * FEATURES);
  return Array.from({ length: count }, (_, face) =>
    Array.from({ length: FEATURES }, (__, at) =>
      at < varied ? 0.3 + noise[face * FEATURES + at] / 10_000 : 0.3,
    ),
  );
}

test('a fitted projection centres unrelated faces on the floor, well under the threshold', () => {
  const faces = strangers(1300, PROJECTED_LENGTH);
  const fitted = projectionFile.parse({ weightsSha256: '', ...fitProjection(faces.slice(100)) });
  const matrix = Matrix.from1DArray(PROJECTED_LENGTH, FEATURES, [...matrixValues(fitted)]);
  const unseen = new Matrix(faces.slice(0, 100)).mmul(matrix.transpose()).addRowVector(fitted.bias);
  const units = new Matrix(unseen.to2DArray().map(row => row.map(x => x / Math.hypot(...row))));
  const scores = units
    .mmul(units.transpose())
    .to2DArray()
    .flatMap((row, at) => row.slice(0, at))
    .map(cosine => fitted.floor + (1 - fitted.floor) * cosine);

  expect(scores.reduce((a, b) => a + b) / scores.length).toBeCloseTo(fitted.floor, 1);
  expect(Math.max(...scores)).toBeLessThan(0.8);
});

test('faces that hardly differ are refused', () => {
  expect(() => fitProjection(strangers(200, 20))).toThrow('vary too little');
});

test('only people with few photos and an odd hash are left for fitting', () => {
  const photosOf = (name, count) => Array.from({ length: count }, (_, n) => `${name}/${n}.jpg`);
  // SHA-256 of "a" begins ca978112, of "c" 2e7d2c03, of "e" 3f79bb7b.
  const files = [...photosOf('a', 1), ...photosOf('c', 3), ...photosOf('e', 4)];
  expect(unscoredPhotos(files)).toEqual(photosOf('c', 3));
});
