import { z } from 'zod';

export const FACE_VECTOR_LENGTH = 128;

/** What the model makes of a face. It has unit length, so a dot product is a cosine. */
export const faceVector = z
  .array(z.number().min(-1).max(1))
  .length(FACE_VECTOR_LENGTH, 'invalid')
  .refine(vector => Math.hypot(...vector) > 0.5, 'invalid');
export type FaceVector = z.infer<typeof faceVector>;

/** Six decimals move a score by millionths at most, and halve a scan's bytes on a poor network. */
export const forSending = (vector: FaceVector): FaceVector =>
  vector.map(value => Math.round(value * 1e6) / 1e6);

/** Vectors of different models cannot be compared, so each travels with its model's id. */
export const faceModelId = z.string().regex(/^[\w.-]{1,64}$/, 'invalid');

export const faceSample = z.object({ vector: faceVector, modelId: faceModelId });
export type FaceSample = z.infer<typeof faceSample>;
