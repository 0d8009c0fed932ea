import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { convertModel } from './convert';
import { projectionFile } from './projection';
import { projectionPath, readFinderModels, readWeights, sha256 } from './sources';

/** Git ignores it. Metro and the preview's build both take the model from here. */
const MODEL_FOLDER = fileURLToPath(new URL('../../../app/face-model/', import.meta.url));

export interface FaceModel {
  id: string;
  tflite: Uint8Array;
}

/** Leaves an equal file alone, and never shows half of one to a process that is reading it. */
async function update(name: string, content: Uint8Array): Promise<void> {
  const path = join(MODEL_FOLDER, name);
  const existing = await readFile(path).catch(() => null);
  if (!existing?.equals(content)) {
    const draft = `${path}.${randomUUID()}`;
    await writeFile(draft, content);
    await rename(draft, path);
  }
}

export async function buildFaceModel(): Promise<FaceModel> {
  const weights = await readWeights();
  const projection = projectionFile.parse(JSON.parse(await readFile(projectionPath(), 'utf8')));
  if (projection.weightsSha256 !== sha256(weights)) {
    throw new Error(
      `${projectionPath()} was fitted to other weights. Set FACE_PROJECTION to a new file and run "npm run face:fit -- DIR".`,
    );
  }
  // The projection names its weights, so its hash stands for both.
  const id = `face-${sha256(JSON.stringify(projection)).slice(0, 12)}`;
  const tflite = convertModel(weights, projection);
  const { detector, landmarks } = await readFinderModels();

  await mkdir(MODEL_FOLDER, { recursive: true });
  await update('vector.tflite', tflite);
  await update('detector.tflite', detector);
  await update('landmarks.tflite', landmarks);
  await update('manifest.json', Buffer.from(`${JSON.stringify({ id })}\n`));
  return { id, tflite };
}
