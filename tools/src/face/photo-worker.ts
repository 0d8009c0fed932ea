import type { FaceEngine } from '@school-safety/core/face-wasm';
import { describePhoto, loadEngine, readPicture } from './photo-chain';
import type { PhotoAnswer, PhotoRequest } from './photo-pool';

let engine: FaceEngine;

async function answer(request: PhotoRequest): Promise<PhotoAnswer> {
  if ('tflite' in request) {
    engine = await loadEngine(request.tflite);
    return { vector: null };
  }
  const picture = await readPicture(request.path).catch((error: Error) => {
    console.error(`${request.path}: ${error.message}`);
  });
  const vector = picture && (await describePhoto(engine, picture));
  return { vector: Array.isArray(vector) ? vector : null };
}

process.on('message', async (request: PhotoRequest) => process.send?.(await answer(request)));
process.send?.('listening');
