import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE, SECOND, after } from '../common';
import { encodeRoute } from '../geo';
import {
  afterConfirming,
  afterFix,
  arrivalAt,
  checkDue,
  isOffRoute,
  nextCheckAt,
  routePolyline,
  startProgress,
} from '.';

const START = new Date('2027-01-06T12:00:00Z');
const ARRIVAL = after(START, 60 * MINUTE);
const between = (min, max) => fc.double({ min, max, noNaN: true });

const place = (east, north) => ({ lat: 28.6 + north / 111_195, lng: 77.2 + east / 97_627 });
const fixAt = (seconds, east, north, accuracy = 10) => ({
  ...place(east, north),
  accuracy,
  at: after(START, seconds * SECOND).toISOString(),
});
const ROUTE = [place(0, 0), place(2000, 0)];
const follow = (fixes, from = startProgress(ROUTE[0], START)) =>
  fixes.reduce((progress, fix) => afterFix(progress, fix, ROUTE), from);
const concernAt = (progress, seconds) =>
  checkDue(progress, ARRIVAL, after(START, seconds * SECOND))?.concern;

test('a road that turns a right angle beside the straight line is on the route', () => {
  fc.assert(
    fc.property(between(-6000, 6000), between(-6000, 6000), between(0, 1), (east, north, part) => {
      const route = [place(0, 0), place(east, north)];
      expect(isOffRoute(fixAt(0, east * part, 0, 0), route)).toBe(false);
      expect(isOffRoute(fixAt(0, east, north * part, 0), route)).toBe(false);
    }),
  );
});

test('one wild fix, however precise it claims to be, is not off route', () => {
  fc.assert(
    fc.property(fc.nat(29), between(-50_000, 50_000), between(0, 3000), (wild, north, accuracy) => {
      let progress = follow([]);
      for (let step = 0; step < 30; step++) {
        const fix =
          step === wild ? fixAt(step * 10, 0, north, accuracy) : fixAt(step * 10, step * 30, 0);
        progress = follow([fix], progress);
        expect(concernAt(progress, step * 10)).toBeUndefined();
      }
    }),
  );
});

test('a minute of good fixes far from the route asks, and poor ones never do', () => {
  const away = accuracy => [10, 40, 70].map(seconds => fixAt(seconds, 1000, 3000, accuracy));
  expect(concernAt(follow(away(10).slice(0, 2)), 200)).toBeUndefined();
  expect(concernAt(follow(away(10)), 70)).toBe('off_route');
  expect(concernAt(follow(away(500)), 70)).toBeUndefined();
});

test('a confirmed detour is left alone for ten minutes', () => {
  const away = (...times) => times.map(seconds => fixAt(seconds, seconds * 5, 3000));
  const { progress } = afterConfirming(follow(away(10, 70)), ARRIVAL, after(START, 80 * SECOND));
  expect(concernAt(follow(away(90, 300, 670), progress), 670)).toBeUndefined();
  expect(concernAt(follow(away(690, 750), progress), 750)).toBe('off_route');
});

test('jitter on the spot, like silence, counts as stopped after ten minutes', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(between(-30, 30), between(-30, 30))), jitter => {
      const progress = follow(jitter.map(([east, north], step) => fixAt(step * 10, east, north)));
      expect(concernAt(progress, 599)).toBeUndefined();
      expect(concernAt(progress, 600)).toBe('stopped');
    }),
  );
});

test('an old fix changes nothing', () => {
  const progress = follow([fixAt(100, 500, 0)]);
  fc.assert(
    fc.property(fc.nat(100), between(-9000, 9000), (seconds, north) => {
      expect(follow([fixAt(seconds, 0, north)], progress)).toEqual(progress);
    }),
  );
});

test('lateness asks at 15 minutes, with a deadline at 17 whenever it is noticed', () => {
  const moving = follow([fixAt(74 * 60, 1000, 0)]);
  expect(concernAt(moving, 75 * 60 - 1)).toBeUndefined();
  fc.assert(
    fc.property(fc.integer({ min: 15, max: 500 }), minutes => {
      expect(checkDue(moving, ARRIVAL, after(ARRIVAL, minutes * MINUTE))).toEqual({
        concern: 'late',
        confirmBy: after(ARRIVAL, 17 * MINUTE),
      });
    }),
  );
});

const anyProgress = fc
  .array(fc.tuple(fc.nat(5000), between(-4000, 4000), between(-4000, 4000)))
  .map(fixes => follow(fixes.map(([seconds, east, north]) => fixAt(seconds, east, north))));

test('a check is due exactly from nextCheckAt', () => {
  fc.assert(
    fc.property(anyProgress, progress => {
      const due = nextCheckAt(progress, ARRIVAL);
      expect(checkDue(progress, ARRIVAL, after(due, -1))).toBeNull();
      expect(checkDue(progress, ARRIVAL, due)).not.toBeNull();
    }),
  );
});

test('confirming clears every concern for ten minutes', () => {
  fc.assert(
    fc.property(anyProgress, fc.integer({ min: 84, max: 500 }), (before, minutes) => {
      const now = after(START, minutes * MINUTE);
      const { progress, expectedArrival } = afterConfirming(before, ARRIVAL, now);
      expect(nextCheckAt(progress, expectedArrival)).toEqual(after(now, 10 * MINUTE));
    }),
  );
});

test('a polyline is refused unless it holds 2 to 22 real places', () => {
  const accepts = points => routePolyline.safeParse(encodeRoute(points)).success;
  expect(accepts(ROUTE)).toBe(true);
  expect(accepts([ROUTE[0]])).toBe(false);
  expect(accepts(Array(23).fill(ROUTE[0]))).toBe(false);
  expect(accepts([ROUTE[0], { lat: 95, lng: 0 }])).toBe(false);
  fc.assert(fc.property(fc.string(), typed => void routePolyline.safeParse(typed)));
});

test('an arrival time after midnight is tomorrow, and one just missed is not', () => {
  const lateEvening = new Date('2027-01-06T23:30:00+05:30');
  const at = time => arrivalAt(time, lateEvening, 'Asia/Kolkata');
  expect(at('00:15')).toEqual(after(lateEvening, 45 * MINUTE));
  expect(at('23:25')).toEqual(after(lateEvening, -5 * MINUTE));
});
