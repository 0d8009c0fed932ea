import { accountsApi } from '@school-safety/core/accounts';
import { guardiansApi } from '@school-safety/core/guardians';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createWorld } from '../testing/world';

let world;
beforeAll(async () => {
  world = await createWorld();
});
afterAll(() => world.close());

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const upload = (person, bytes) =>
  person.call(accountsApi.updateMe, { body: { photo: bytes.toString('base64') } });
const view = (person, url) => person.send({ method: 'GET', url });

test('an upload is turned upright, shrunk, stripped of metadata and encrypted', async () => {
  const person = await world.signIn();
  const original = blank(1200, 600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Home' } });
  const { photoUrl } = await upload(person, await original.jpeg().toBuffer());

  const served = Buffer.from((await view(person, photoUrl)).body.dataUri.split(',')[1], 'base64');
  const { width, height, exif } = await sharp(served).metadata();
  expect({ width, height, exif }).toEqual({ width: 128, height: 256, exif: undefined });
  const [stored] = await world.db
    .selectFrom('photos')
    .selectAll()
    .where('userId', '=', person.id)
    .execute();
  expect(stored.sealedJpeg.includes(served.subarray(20, 40))).toBe(false);
});

test('uploads are judged by content, and capped in pixels and bytes', async () => {
  const person = await world.signIn();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const bytes of [Buffer.from('not a photo'), svg, await blank(8000, 7000).png().toBuffer()]) {
    await expect(upload(person, bytes)).rejects.toMatchObject({ code: 'invalid_photo' });
  }
  await expect(upload(person, Buffer.alloc(8_000_000))).rejects.toMatchObject({
    code: 'too_large',
  });
});

test("a guardian's photo is seen by the school and the family's guardians alone", async () => {
  const school = await world.createSchool();
  const { studentId, parent } = await school.addFamily();
  const viewers = {
    guard: await school.addStaff('security'),
    otherGuardian: (await school.addGuardian(studentId)).person,
    collector: (await school.addCollector(parent, studentId)).person,
    otherFamily: (await school.addFamily()).parent,
    otherSchool: (await world.createSchool()).admin,
    nobody: world.nobody,
  };
  const { people } = await parent.call(guardiansApi.list, { params: { studentId } });
  const statuses = {};
  for (const [name, viewer] of Object.entries(viewers)) {
    statuses[name] = (await view(viewer, people[0].photoUrl)).status;
  }
  expect(statuses).toEqual({
    guard: 200,
    otherGuardian: 200,
    collector: 404,
    otherFamily: 404,
    otherSchool: 404,
    nobody: 401,
  });
});
