import { randomUUID } from 'node:crypto';
import { FACE_VECTOR_LENGTH } from '@school-safety/core/face';
import { faceProblems, showOnePerson, templateOf } from '@school-safety/core/matching';
import type { Reader } from '../platform/context';
import type { Keys } from '../platform/keys';

const FLOAT_BYTES = 4;

export function templateFrom(vectors: number[][]): Float32Array {
  if (!showOnePerson(vectors)) {
    throw faceProblems.photos_not_one_person();
  }
  return templateOf(vectors);
}

/** The columns of a new template, sealed to its owner so that it cannot be moved to another. */
export function sealTemplate(
  { keys, now }: Reader,
  ownerId: string,
  modelId: string,
  vector: Float32Array,
) {
  const bytes = Buffer.alloc(vector.length * FLOAT_BYTES);
  vector.forEach((value, index) => bytes.writeFloatLE(value, index * FLOAT_BYTES));
  return { id: randomUUID(), modelId, sealedVector: keys.seal(bytes, ownerId), createdAt: now };
}

export function openTemplate(keys: Keys, ownerId: string, sealedVector: Buffer): Float32Array {
  const bytes = keys.open(sealedVector, ownerId);
  return new Float32Array(FACE_VECTOR_LENGTH).map((_, index) =>
    bytes.readFloatLE(index * FLOAT_BYTES),
  );
}

export const describeTemplate = (row: { modelId: string; createdAt: Date }) => ({
  modelId: row.modelId,
  enrolledAt: row.createdAt.toISOString(),
});
