import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE, after, clockTimeOf, dayOf } from '../common';
import {
  BARS,
  PICKUP_MOVES,
  PICKUP_STATES,
  type PickupMove,
  type PickupState,
  barOf,
  boardStatusOf,
  codeExpiry,
  codeStanding,
  holdOf,
  incidentOf,
  movedReleaseTime,
  proof,
  qrTextOf,
  stateAfter,
  tokenInQr,
} from '.';

const anyState = fc.constantFrom(...PICKUP_STATES);
const anyMove = fc.constantFrom(...(Object.keys(PICKUP_MOVES) as PickupMove[]));
const anyTime = fc.date({
  min: new Date('2026-01-01'),
  max: new Date('2030-01-01'),
  noInvalidDate: true,
});
const noon = new Date('2027-01-07T06:30:00Z');

describe('the state machine', () => {
  test('hands over only after a release and a verification, and once until undone or back', () => {
    fc.assert(
      fc.property(fc.array(anyMove, { maxLength: 80, size: 'max' }), moves => {
        let state: PickupState = 'waiting';
        let standing = 0;
        for (const move of moves) {
          const next: PickupState | null = stateAfter(state, move);
          if (next === 'verified') {
            expect(state).toBe('released');
          }
          if (next === 'handed_over') {
            expect(state).toBe('verified');
            expect(++standing).toBe(1);
          }
          if (next && (move === 'undo' || move === 'comeBack')) {
            standing = 0;
          }
          state = next ?? state;
        }
      }),
    );
  });

  test('holds every child who is not in the queue', () => {
    fc.assert(
      fc.property(anyState, fc.boolean(), (state, away) => {
        expect(holdOf({ state, away }) === null).toBe(['released', 'verified'].includes(state));
      }),
    );
  });

  test('tells an exit by bus from one that lacked a handover', () => {
    const out = { state: 'released', away: false, out: true } as const;
    expect(boardStatusOf({ ...out, needsGuardian: false })).toBe('left');
    expect(boardStatusOf({ ...out, needsGuardian: true })).toBe('left_unverified');
    expect(boardStatusOf({ ...out, needsGuardian: true, state: 'handed_over' })).toBe(
      'handed_over',
    );
  });
});

describe('a code', () => {
  test('lives at most two hours, all within its school day', () => {
    const zones = fc.constantFrom('Asia/Kolkata', 'Asia/Kathmandu', 'Europe/London');
    fc.assert(
      fc.property(anyTime, zones, (issuedAt, zone) => {
        const expiry = codeExpiry(issuedAt, zone);
        expect(+expiry).toBeGreaterThan(+issuedAt);
        expect(+expiry - +issuedAt).toBeLessThanOrEqual(2 * HOUR);
        expect(dayOf(after(expiry, -1), zone)).toBe(dayOf(issuedAt, zone));
      }),
    );
    expect(codeExpiry(noon, 'Asia/Kolkata')).toEqual(after(noon, 2 * HOUR));
  });

  test('is dead from the moment of its expiry, use or renewal', () => {
    const code = { expiresAt: noon, endedBy: null };
    const before = after(noon, -1);
    expect(codeStanding(code, before)).toBe('live');
    expect(codeStanding(code, noon)).toBe('expired');
    expect(codeStanding({ ...code, endedBy: 'renewed' }, before)).toBe('expired');
    expect(codeStanding({ ...code, endedBy: 'used' }, before)).toBe('used');
  });

  test.each(['042917', ' 042 917\n', '042-917', '०४२९१७', '০৪২ ৯১৭'])('reads %j', digits => {
    expect(proof.parse({ method: 'digits', digits })).toMatchObject({ digits: '042917' });
  });

  test('is read from its own QR and from no other', () => {
    const token = '0123456789ABCDEF'.repeat(2);
    expect(tokenInQr(qrTextOf(token))).toBe(token);
    for (const other of [token, `upi://p${token}`, `${qrTextOf(token)}0`, '']) {
      expect(tokenInQr(other)).toBeNull();
    }
  });
});

test('a collector for certain dates may collect on both end days and on no other', () => {
  const aunt = { status: 'active', validFrom: '2027-01-07', validUntil: '2027-01-08' } as const;
  expect(['06', '07', '08', '09'].map(day => barOf(aunt, `2027-01-${day}`))).toEqual([
    'out_of_date',
    null,
    null,
    'out_of_date',
  ]);
  expect(barOf({ ...aunt, status: 'suspended' }, '2027-01-07')).toBe('suspended');
});

describe('an offline handover', () => {
  test('holds only for an allowed person and a child released by then', () => {
    const anyBar = fc.option(fc.constantFrom(...BARS), { freq: 2 });
    fc.assert(
      fc.property(anyState, anyBar, fc.integer({ min: -9, max: 9 }), (state, bar, minutes) => {
        const releasedAt = state === 'waiting' ? null : after(noon, minutes * MINUTE);
        const rightful = !bar && ['released', 'verified'].includes(state) && minutes <= 2;
        expect(incidentOf({ at: noon, bar, state, releasedAt, rejectedAt: noon }) === null).toBe(
          rightful,
        );
      }),
    );
  });
});

describe('a release time', () => {
  const anyClockTime = anyTime.map(time => clockTimeOf(time, 'UTC'));

  test.each([
    ['10:00', '11:00', '10:00'],
    ['12:00', '11:00', '11:00'],
    ['14:10', '11:00', '11:10'],
    ['13:50', '16:00', '15:50'],
    ['15:00', '23:30', '23:59'],
  ])('of %s, when the day ends at %s and not 14:00, is %s', (usual, end, moved) => {
    expect(movedReleaseTime(usual, '14:00', end)).toBe(moved);
  });

  test('stays on a usual day, follows the end, and never overtakes an earlier batch', () => {
    const times = fc.tuple(anyClockTime, anyClockTime, anyClockTime, anyClockTime);
    fc.assert(
      fc.property(times, ([one, other, usualEnd, end]) => {
        expect(movedReleaseTime(one, usualEnd, usualEnd)).toBe(one);
        expect(movedReleaseTime(usualEnd, usualEnd, end)).toBe(end);
        const moved = [one, other].sort().map(usual => movedReleaseTime(usual, usualEnd, end));
        expect(moved).toEqual(moved.toSorted());
      }),
    );
  });
});
