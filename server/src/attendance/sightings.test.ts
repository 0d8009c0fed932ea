import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { authenticate } from '../accounts/sessions';
import type { StaffCaller } from '../platform/http/route';
import { transact } from '../platform/work';
import { openMorning } from '../testing/attendance';
import { createWorld } from '../testing/world';
import { recordSightings, type Sighting } from './gate-events';

const world = await createWorld();
afterAll(() => world.close());

test("schools that share a transaction reach neither each other's students nor gates", async () => {
  const { ctx } = world.app;
  const [one, other] = [await openMorning(world), await openMorning(world)];
  const sighting = async (by = one, of = by, at = by): Promise<Sighting> => ({
    caller: (await authenticate(ctx, by.guard.tokens?.accessToken ?? '')) as StaffCaller,
    event: {
      clientId: randomUUID(),
      studentId: of.studentId,
      gateId: at.school.gateId,
      at: world.now.toISOString(),
      source: 'manual',
    },
  });
  const sightings = await Promise.all([
    sighting(one, other, other),
    sighting(one, one, other),
    sighting(other),
    sighting(one, other),
    sighting(one),
  ]);

  expect(await transact(ctx, work => recordSightings(work, sightings))).toMatchObject([
    { reason: 'unknown_student' },
    { reason: 'unknown_gate' },
    { outcome: 'logged' },
    { reason: 'unknown_student' },
    { outcome: 'logged' },
  ]);
  for (const { parent, studentId } of [one, other]) {
    expect(await parent.notices()).toMatchObject([{ data: { studentId } }]);
  }
});
