import { FACE_VECTOR_LENGTH } from '@school-safety/core/face';
import { z } from 'zod';

/** One number of a vector is the constant; the rest describe the face. */
export const PROJECTED_LENGTH = FACE_VECTOR_LENGTH - 1;

/** What `face:fit` writes: the step from a network's own features to a face vector. */
export const projectionFile = z.object({
  /** The ONNX file that it was fitted to. */
  weightsSha256: z.string(),
  /** The similarity of two unrelated faces: it becomes `floor + (1 − floor)·cosine`. */
  floor: z.number().min(0).max(1),
  /** Signed bytes, a row for each projected number. Its scale is lost in normalising. */
  matrix: z.base64(),
  bias: z.array(z.number()).length(PROJECTED_LENGTH),
});
export type Projection = z.infer<typeof projectionFile>;

export const matrixValues = ({ matrix }: Pick<Projection, 'matrix'>): Float32Array =>
  Float32Array.from(new Int8Array(Buffer.from(matrix, 'base64')));
