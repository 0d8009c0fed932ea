import {
  inspectFaces,
  pictureSource,
  type FaceAdvice,
  type FaceVector,
  type Picture,
} from '@school-safety/core/face';
import { createFaceEngine, type FaceEngine } from '@school-safety/core/face-wasm';
import sharp from 'sharp';
import { startLiteRt } from './litert';
import { readFinderModels } from './sources';

/** A camera frame's longer side. Larger photos are reduced to it. */
const MAX_SIDE = 1024;

export async function loadEngine(tflite: Uint8Array): Promise<FaceEngine> {
  await startLiteRt();
  return createFaceEngine({ ...(await readFinderModels()), vector: tflite });
}

export async function readPicture(photo: string | Buffer): Promise<Picture> {
  const { data, info } = await sharp(photo)
    .autoOrient()
    .resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, format: 'RGB' };
}

/** Detection, alignment and the quality check, for the most central face. */
export async function inspectPhoto(engine: FaceEngine, picture: Picture) {
  const marks = await engine.findCentralFace(picture);
  return inspectFaces(marks ? [marks] : [], pictureSource(picture));
}

export async function describePhoto(
  engine: FaceEngine,
  picture: Picture,
): Promise<FaceVector | FaceAdvice> {
  const face = await inspectPhoto(engine, picture);
  return face.advice ?? engine.describe(face.pixels);
}
