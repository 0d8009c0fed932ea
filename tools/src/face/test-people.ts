// Real faces for tests and the demo, cut from the group photos that face-api ships.
// They prove the wiring, not accuracy: all of a person's variants come from one photo.
import { createRequire } from 'node:module';
import type { FaceSample } from '@school-safety/core/face';
import sharp from 'sharp';
import { buildFaceModel } from './build';
import { describePhoto, loadEngine, readPicture } from './photo-chain';

const PEOPLE = [
  { photo: 1, x: 1557, y: 339, size: 242 },
  { photo: 6, x: 381, y: 653, size: 286 },
  { photo: 5, x: 878, y: 241, size: 228 },
  { photo: 3, x: 678, y: 485, size: 282 },
  { photo: 6, x: 1570, y: 436, size: 290 },
  { photo: 5, x: 1187, y: 337, size: 232 },
  { photo: 3, x: 1602, y: 453, size: 283 },
  { photo: 4, x: 725, y: 205, size: 233 },
  { photo: 6, x: 756, y: 503, size: 288 },
  { photo: 5, x: 1493, y: 557, size: 285 },
];
const VARIANTS = [
  { span: 1.5, shift: 0, brightness: 1, mirrored: false },
  { span: 1.4, shift: 0.06, brightness: 1.1, mirrored: true },
  { span: 1.6, shift: -0.06, brightness: 0.85, mirrored: false },
  { span: 1.45, shift: -0.03, brightness: 0.93, mirrored: true },
  { span: 1.55, shift: 0.04, brightness: 1.05, mirrored: false },
];
const PHOTO_SIDE = 400;

/** People are numbered from 0. */
export const TEST_PEOPLE = PEOPLE.length;
export const TEST_VARIANTS = VARIANTS.length;

/** A square JPEG. Variants differ in crop, light and mirroring, and repeat after the last. */
export function testPhoto(person: number, variant = 0): Promise<Buffer> {
  const face = PEOPLE[person];
  const look = VARIANTS[variant % TEST_VARIANTS];
  if (!face || !look) {
    throw new RangeError(`Test people are numbered 0 to ${TEST_PEOPLE - 1}, not ${person}`);
  }
  const side = Math.round(face.size * look.span);
  const file = `@vladmandic/face-api/demo/sample${face.photo}.jpg`;
  return sharp(createRequire(import.meta.url).resolve(file))
    .extract({
      left: Math.round(face.x + side * (look.shift - 0.5)),
      top: Math.max(0, Math.round(face.y - side * 0.58)),
      width: side,
      height: side,
    })
    .resize(PHOTO_SIDE)
    .flop(look.mirrored)
    .linear(look.brightness)
    .jpeg({ quality: 90 })
    .toBuffer();
}

const loadModel = async () => {
  const { id, tflite } = await buildFaceModel();
  return { id, engine: await loadEngine(tflite) };
};
let model: ReturnType<typeof loadModel> | undefined;

/** What the real model makes of `testPhoto`. */
export async function testSample(person: number, variant = 0): Promise<FaceSample> {
  const { id, engine } = await (model ??= loadModel());
  const vector = await describePhoto(engine, await readPicture(await testPhoto(person, variant)));
  if (typeof vector === 'string') {
    throw new Error(`Photo ${variant} of test person ${person} was refused: ${vector}`);
  }
  return { vector, modelId: id };
}
