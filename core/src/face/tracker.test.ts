import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cosine } from '../matching';
import { FACE_VECTOR_LENGTH, faceVector, followFace, NO_TRACK } from '.';

const FRAME_MS = 200;

/** Different people score `alike`; a person scores 1 with themselves. */
const vectorOf = (person, alike = 0.7) =>
  Array.from({ length: FACE_VECTOR_LENGTH }, (_, at) =>
    Math.sqrt({ [person]: 1 - alike, [FACE_VECTOR_LENGTH - 1]: alike }[at] ?? 0),
  );
const spotAt = x => ({ centre: { x, y: 300 }, size: 200 });
const face = (person, { x = 300, alike = 0.7 } = {}) => ({
  advice: null,
  spot: spotAt(x),
  vector: vectorOf(person, alike),
});
const NOBODY = { advice: 'no_face', spot: null };
const CROWD = { advice: 'several_faces', spot: null };
const BLURRED = { advice: 'blurred', spot: spotAt(300) };
const times = (count, sighting) => Array(count).fill(sighting);
const paused = sighting => ({ ...sighting, paused: true });

function scansOf(...sightings) {
  let track = NO_TRACK;
  return sightings.flat().flatMap((sighting, frame) => {
    const step = followFace(track, sighting, { now: frame * FRAME_MS, paused: sighting.paused });
    track = step.track;
    return step.scan ? [step.scan] : [];
  });
}
const peopleScanned = (...sightings) =>
  scansOf(...sightings).map(scan => scan.findIndex(value => value > 0));

test('a scan takes three good frames, with or without poor ones between', () => {
  expect(peopleScanned(face(1), BLURRED, face(1), BLURRED)).toEqual([]);
  expect(peopleScanned(face(1), BLURRED, face(1), BLURRED, face(1))).toEqual([1]);
});

test('a child standing there is one scan, through blur, dropped frames and passers-by', () => {
  const standing = times(10, face(1));
  expect(
    peopleScanned(
      standing,
      times(20, BLURRED),
      standing,
      NOBODY,
      standing,
      times(9, CROWD),
      standing,
    ),
  ).toEqual([1]);
});

test('a child walking across the frame is one scan', () => {
  expect(peopleScanned(Array.from({ length: 12 }, (_, i) => face(1, { x: i * 60 })))).toEqual([1]);
});

test('a child who leaves and comes back is scanned again', () => {
  expect(peopleScanned(times(3, face(1)), times(4, NOBODY), times(3, face(1)))).toEqual([1, 1]);
});

test('the next child is scanned even if the frame was never empty', () => {
  expect(peopleScanned(times(5, face(1)), times(3, face(2)))).toEqual([1, 2]);
});

test('a twin who steps up beside the first gets a scan of their own', () => {
  const twin = face(2, { x: 520, alike: 0.95 });
  expect(peopleScanned(times(4, face(1, { alike: 0.95 })), CROWD, times(3, twin))).toEqual([1, 2]);
});

test('frames from either side of a crowd are not put together', () => {
  const [first, second] = [face(1, { alike: 0.95 }), face(2, { alike: 0.95 })];
  expect(peopleScanned(first, first, CROWD, second, second)).toEqual([]);
});

test('a pause neither scans, nor repeats a scan, nor loses whoever came meanwhile', () => {
  expect(peopleScanned(times(9, paused(face(1))))).toEqual([]);
  expect(peopleScanned(times(3, face(1)), times(20, paused(face(1))), times(9, face(1)))).toEqual([
    1,
  ]);
  expect(peopleScanned(times(3, face(1)), times(9, paused(face(2))), times(3, face(2)))).toEqual([
    1, 2,
  ]);
});

test('no order of frames mixes two faces', () => {
  const people = [1, 2, 3].map(person => face(person, { alike: 0.85 }));
  const runs = fc
    .tuple(fc.integer({ min: 1, max: 4 }), fc.constantFrom(NOBODY, CROWD, BLURRED, ...people))
    .map(([count, sighting]) => times(count, sighting));
  fc.assert(
    fc.property(fc.array(runs, { maxLength: 30, size: 'max' }), sightings => {
      for (const scan of scansOf(...sightings)) {
        faceVector.parse(scan);
        expect(Math.max(...people.map(({ vector }) => cosine(vector, scan)))).toBeCloseTo(1, 5);
      }
    }),
  );
});
