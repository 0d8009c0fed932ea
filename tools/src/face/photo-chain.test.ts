import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { faceSample, inspectFaces, pictureSource } from '@school-safety/core/face';
import { cosine } from '@school-safety/core/matching';
import sharp from 'sharp';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { buildFaceModel } from './build';
import { describePhoto, loadEngine, readPicture } from './photo-chain';
import { TEST_PEOPLE, TEST_VARIANTS, testPhoto, testSample } from './test-people';

let engine;
beforeAll(async () => {
  engine = await loadEngine((await buildFaceModel()).tflite);
});

const describe = async image => describePhoto(engine, await readPicture(await image.toBuffer()));
const photo = async (person = 1) => sharp(await testPhoto(person));
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'grey' } }).png();

test('every test person matches themselves and nobody else', async () => {
  const samples = [];
  for (let person = 0; person < TEST_PEOPLE; person++) {
    for (let variant = 0; variant < TEST_VARIANTS; variant++) {
      samples.push({ person, ...faceSample.parse(await testSample(person, variant)) });
    }
  }
  const scores = same =>
    samples.flatMap(a =>
      samples.filter(b => (a.person === b.person) === same).map(b => cosine(a.vector, b.vector)),
    );
  expect(Math.min(...scores(true))).toBeGreaterThan(0.9);
  expect(Math.max(...scores(false))).toBeLessThan(0.72);
});

test.each([
  ['no_face', () => blank(400, 400)],
  ['too_small', image => image.resize(70)],
  ['too_dark', image => image.linear(0.17)],
  ['too_bright', image => image.linear(0.3, 215)],
  ['blurred', image => image.blur(9)],
  ['cut_off', image => image.extract({ left: 0, top: 0, width: 250, height: 400 })],
])('the quality check says %s', async (advice, spoil) => {
  expect(await describe(spoil(await photo()))).toBe(advice);
});

test('the quality check says turned_away of a profile', async () => {
  const group = createRequire(import.meta.url).resolve('@vladmandic/face-api/demo/sample2.jpg');
  const profile = sharp(group).extract({ left: 160, top: 40, width: 500, height: 500 });
  expect(await describe(profile)).toBe('turned_away');
});

test.each([
  ['dim', image => image.linear(0.35)],
  ['grey', image => image.toColourspace('b-w')],
  ['with an alpha channel', image => image.ensureAlpha().png()],
  ['of 16 bits', image => image.toColourspace('rgb16').png()],
  ['tilted', image => image.rotate(25)],
  ['very large', image => image.resize(3000)],
  ['stored on its side', image => image.rotate(270).withMetadata({ orientation: 6 })],
])('a photo that is %s still matches', async (_, alter) => {
  const vector = await describe(alter(await photo()));
  expect(cosine(vector, (await testSample(1)).vector)).toBeGreaterThan(0.88);
});

test('two faces side by side are refused, and one waiting behind is ignored', async () => {
  async function inspectPair(secondSide) {
    const second = await (await photo(2)).resize(secondSide).toBuffer();
    const pair = blank(800, 400).composite([
      { input: await testPhoto(1), left: 0, top: 0 },
      { input: second, left: 400, top: 0 },
    ]);
    const picture = await readPicture(await pair.toBuffer());
    const faces = await engine.findNearestFaces(picture);
    expect(faces).toHaveLength(2);
    return inspectFaces(faces, pictureSource(picture));
  }

  expect((await inspectPair(400)).advice).toBe('several_faces');
  const nearest = await engine.describe((await inspectPair(260)).pixels);
  expect(cosine(nearest, (await testSample(1)).vector)).toBeGreaterThan(0.95);
});

test('face:embed prints a line for each photo, with null for those it cannot use', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'faces-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await mkdir(join(folder, 'Asha Rao'));
  await writeFile(join(folder, 'Asha Rao/good.JPG'), await testPhoto(1));
  await writeFile(join(folder, 'Asha Rao/broken.jpg'), 'not a photo');
  await writeFile(join(folder, 'Asha Rao/notes.txt'), 'ignored');

  const { stdout } = await promisify(execFile)('npm', ['run', '-s', 'face:embed', '--', folder]);
  const lines = stdout.trim().split('\n').sort();
  expect(lines.map(line => JSON.parse(line))).toEqual([
    { file: 'Asha Rao/broken.jpg', vector: null },
    {
      file: 'Asha Rao/good.JPG',
      vector: (await testSample(1)).vector.map(value => expect.closeTo(value, 4)),
    },
  ]);
});
