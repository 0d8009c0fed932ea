import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { showOnePerson } from './enrolment';
import { Estimates } from './estimates';
import { Gallery } from './gallery';
import { decideMatch } from './match-rule';
import { MAX_STRANGER_RATE, concludeSelfCheck, trialsOf } from './self-check';
import { faceAlike, madeUpFace } from './testing';
import { cosine, templateOf, toUnit } from './vectors';

const seed = fc.nat(100_000);
const galleryOf = (faces: number[][]) =>
  new Gallery(faces.map((face, i) => ({ ownerId: `p${i}`, vector: templateOf([face]) })));
const crowd = (size: number) => Array.from({ length: size }, (_, i) => madeUpFace(i));
const check = (faces: number[][], flagged: string[] = []) =>
  concludeSelfCheck([...trialsOf(galleryOf(faces))], flagged);

describe('a gallery', () => {
  it('ranks as sorting every cosine does, for any size and length of probe', () => {
    const scale = fc.double({ min: 0.01, max: 100, noNaN: true });
    fc.assert(
      fc.property(
        fc.uniqueArray(seed, { maxLength: 60, size: 'max' }),
        seed,
        scale,
        (seeds, probe, length) => {
          const faces = seeds.map(madeUpFace);
          const face = madeUpFace(probe).map(value => value * length);
          const expected = faces
            .map((other, i) => ({ ownerId: `p${i}`, score: cosine(face, other) }))
            .sort((a, b) => b.score - a.score)
            .slice(0, 5)
            .map(({ ownerId, score }) => ({ ownerId, score: expect.closeTo(score, 5) }));
          expect(galleryOf(faces).nearest(face, 5)).toEqual(expected);
        },
      ),
    );
  });

  it('never estimates a cosine too low, nor far too high', () => {
    const axis = (at: number, sign: number) =>
      Array.from({ length: 128 }, (_, i) => (i === at ? sign : 0));
    const flat = (sign: number) => Array(128).fill(sign);
    const sign = fc.constantFrom(1, -1);
    const direction = fc
      .oneof(
        seed.map(madeUpFace),
        fc.tuple(fc.nat(2), sign).map(([at, way]) => axis(at, way)),
        sign.map(flat),
      )
      .map(toUnit);
    fc.assert(
      fc.property(fc.array(direction, { maxLength: 60, size: 'max' }), direction, (units, face) => {
        const ceilings = new Estimates(units).ceilingsFor(face);
        const excesses = units.map((unit, row) => ceilings[row] - cosine(unit, face));
        expect(excesses.filter(excess => !(excess >= 0 && excess < 0.06))).toEqual([]);
      }),
    );
  });

  it('tells apart faces that are closer than its estimates can', () => {
    const face = madeUpFace(1);
    const faces = Array.from({ length: 50 }, (_, i) => faceAlike(face, 0.9 + i / 1e5, i + 2));
    const owners = galleryOf(faces)
      .nearest(face, 3)
      .map(({ ownerId }) => ownerId);
    expect(owners).toEqual(['p49', 'p48', 'p47']);
  });

  it('counts each photo of a template equally, whatever its length', () => {
    const [a, b] = [madeUpFace(1), madeUpFace(2)];
    const template = templateOf([a.map(value => value * 50), b]);
    expect(cosine(template, a)).toBeCloseTo(cosine(template, b), 5);
  });
});

describe('the match rule', () => {
  it.each([
    [[0.8], undefined],
    [[0.85, 0.8], undefined],
    [[0.799], 'below_threshold'],
    [[NaN], 'below_threshold'],
    [[], 'below_threshold'],
    [[0.81, 0.761], 'too_close'],
  ])('gives scores %j the doubt %s', (scores, doubt) => {
    const ranking = scores.map(score => ({ score }));
    expect(decideMatch(ranking, 0.8).doubt).toBe(doubt);
  });

  it('field case 7: twins at 0.91 and 0.89, and a flagged twin alone, are not accepted', () => {
    expect(decideMatch([{ score: 0.91 }, { score: 0.89 }], 0.8)).toEqual({ doubt: 'too_close' });
    expect(decideMatch([{ score: 0.99, twin: true }], 0.8)).toEqual({ doubt: 'twin' });
  });

  it('accepts only the best, and never more under a higher threshold', () => {
    const score = fc.double({ min: 0.5, max: 1, noNaN: true });
    fc.assert(
      fc.property(fc.array(score), score, score, (scores, one, other) => {
        const ranking = scores.sort((a, b) => b - a).map(value => ({ score: value }));
        if (decideMatch(ranking, Math.max(one, other)).match) {
          expect(decideMatch(ranking, Math.min(one, other)).match).toBe(ranking[0]);
        }
      }),
    );
  });
});

describe('three enrolment photos', () => {
  const face = madeUpFace(1);

  it('pass when alike', () => {
    expect(showOnePerson([face, faceAlike(face, 0.93, 2), faceAlike(face, 0.93, 3)])).toBe(true);
  });

  it.each([0, 1, 2])('fail with someone else in place %i', place => {
    expect(showOnePerson([face, face, face].with(place, faceAlike(face, 0.7)))).toBe(false);
  });
});

describe('the self-check', () => {
  const withLookalike = (size: number, similarity: number) => [
    ...crowd(size - 1),
    faceAlike(madeUpFace(0), similarity),
  ];

  it.each([0, 1, 50])('keeps 0.80 for %i unlike faces', size => {
    expect(check(crowd(size))).toMatchObject({ faces: size, threshold: 0.8, strangerRate: 0 });
  });

  it('raises the threshold just past a pair that would be confused', () => {
    expect(check(withLookalike(100, 0.825))).toMatchObject({
      defaultStrangerRate: 0.02,
      threshold: 0.83,
      strangerRate: 0,
      twins: [],
    });
  });

  it('keeps 0.80 at exactly 0.5%', () => {
    expect(check(withLookalike(400, 0.825))).toMatchObject({ threshold: 0.8, strangerRate: 0.005 });
  });

  it('sets twins aside, found or flagged, without making the gate stricter for all', () => {
    expect(check(withLookalike(10, 0.93))).toMatchObject({
      threshold: 0.8,
      twins: [
        { ownerId: 'p0', lookalikeId: 'p9' },
        { ownerId: 'p9', lookalikeId: 'p0' },
      ],
    });
    expect(check(withLookalike(10, 0.85), ['p0', 'p9']).threshold).toBe(0.8);
  });

  it('always ends within the limit, at a threshold below 0.90', () => {
    const similarities = fc.array(fc.double({ min: 0.6, max: 0.99, noNaN: true }));
    fc.assert(
      fc.property(similarities, pairs => {
        const result = check(
          pairs.flatMap((alike, i) => [madeUpFace(i), faceAlike(madeUpFace(i), alike, 500 + i)]),
        );
        expect(result.strangerRate).toBeLessThanOrEqual(MAX_STRANGER_RATE);
        expect(result.threshold).toBeGreaterThanOrEqual(0.8);
        expect(result.threshold).toBeLessThan(0.9);
      }),
    );
  });
});
