import { randomUUID } from 'node:crypto';
import { attendanceApi } from '@school-safety/core/attendance';
import { DAY, after } from '@school-safety/core/common';
import { gateApi } from '@school-safety/core/matching';
import { photosApi } from '@school-safety/core/photos';
import { pickupApi } from '@school-safety/core/pickup';
import { schoolsApi } from '@school-safety/core/schools';
import { expect } from 'vitest';
import { SAMPLE } from './sample-day';
import type { World } from './world';

/** On the next morning, the sample day's records read back and its face and photo still open. */
export async function expectSampleDayKept(world: World): Promise<void> {
  world.jumpTo(after(world.at('07:45', SAMPLE.day), DAY));
  const { phone } = await world.db
    .selectFrom('staff')
    .innerJoin('users', 'users.id', 'staff.userId')
    .select('users.phone')
    .where('staff.role', '=', 'admin')
    .executeTakeFirstOrThrow();
  const admin = await world.signIn({ phone: phone ?? '' });
  const parent = await world.signIn({ phone: SAMPLE.parentPhone });
  await parent.takeNotices();

  const gateId = (await admin.call(schoolsApi.get)).gates[0]?.id ?? '';
  const scan = await admin.call(gateApi.scan, {
    body: { ...SAMPLE.face, clientId: randomUUID(), gateId },
  });
  if (!scan.matched) expect.fail('The enrolled face no longer matches');
  expect(await parent.notices()).toMatchObject([{ data: { kind: 'entered' } }]);

  const { id: studentId, photoUrl } = scan.student;
  const photoId = photoUrl?.split('/').at(-1) ?? '';
  const photo = await admin.call(photosApi.get, { params: { photoId } });
  expect(photo.dataUri).toMatch(/^data:image\/jpeg;base64,\/9j\//);

  const query = { fromDay: SAMPLE.day, toDay: SAMPLE.day };
  const { days } = await parent.call(attendanceApi.history, { params: { studentId }, query });
  expect(days).toMatchObject([{ status: 'present', whereabouts: 'left' }]);
  const { items } = await admin.call(pickupApi.history, { query: { studentId } });
  expect(items).toContainEqual(expect.objectContaining({ collectorName: 'Neha Sharma' }));
}
