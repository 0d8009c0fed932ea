import fc from 'fast-check';
import { expect, test } from 'vitest';
import { GUARDIANSHIP_KINDS, GUARDIANSHIP_STATUSES, choosePrimary, isActiveOn } from './rules';

const person = fc.record({
  kind: fc.constantFrom(...GUARDIANSHIP_KINDS),
  status: fc.constantFrom(...GUARDIANSHIP_STATUSES),
  isPrimary: fc.boolean(),
  userId: fc.option(fc.uuid()),
});
const canBeReached = ({ kind, status, userId }) =>
  kind === 'guardian' && status === 'active' && userId !== null;

test('the primary is a listed guardian, and a reachable one whenever there is one', () => {
  fc.assert(
    fc.property(fc.array(person, { maxLength: 6 }), people => {
      const primary = choosePrimary(people);
      const reachable = people.filter(canBeReached);
      if (reachable.length > 0) {
        expect(primary).toBe(reachable.find(one => one.isPrimary) ?? reachable[0]);
      } else if (primary) {
        expect(primary.kind).toBe('guardian');
        expect(['active', 'unconfirmed']).toContain(primary.status);
      }
    }),
    { numRuns: 500 },
  );
});

test('dates include both ends', () => {
  const standing = { status: 'active', validFrom: '2027-01-07', validUntil: '2027-01-08' };
  const days = ['2027-01-06', '2027-01-07', '2027-01-08', '2027-01-09'];
  expect(days.map(day => isActiveOn(standing, day))).toEqual([false, true, true, false]);
  expect(isActiveOn({ ...standing, status: 'suspended' }, '2027-01-07')).toBe(false);
});
