import { FACE_VECTOR_LENGTH } from '../face/vector';

export type Vector = ArrayLike<number>;

export function dot(a: Vector, b: Vector): number {
  let sum = 0;
  for (let i = 0; i < FACE_VECTOR_LENGTH; i++) {
    sum += (a[i] as number) * (b[i] as number);
  }
  return sum;
}

export function toUnit(vector: Vector): Float64Array {
  const length = Math.sqrt(dot(vector, vector));
  const unit = new Float64Array(FACE_VECTOR_LENGTH);
  for (let i = 0; i < FACE_VECTOR_LENGTH; i++) {
    unit[i] = (vector[i] as number) / length;
  }
  return unit;
}

export const cosine = (a: Vector, b: Vector): number => dot(toUnit(a), toUnit(b));

/** A person's template: the mean direction of their photos, each counting equally. */
export function templateOf(vectors: readonly Vector[]): Float32Array {
  const units = vectors.map(toUnit);
  const sum = Array.from({ length: FACE_VECTOR_LENGTH }, (_, i) =>
    units.reduce((total, unit) => total + (unit[i] as number), 0),
  );
  return Float32Array.from(toUnit(sum));
}
