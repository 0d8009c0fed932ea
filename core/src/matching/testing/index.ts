import { FACE_VECTOR_LENGTH } from '../../face';
import { dot, toUnit } from '../vectors';

/** A repeatable direction for tests of the rules; different seeds are all but unrelated. */
export function madeUpFace(seed: number): number[] {
  return Array.from(
    toUnit(
      Array.from({ length: FACE_VECTOR_LENGTH }, (_, i) => {
        const noise = Math.sin((seed + 1) * 12.9898 + (i + 1) * (78.233 + seed)) * 43758.5453;
        return noise - Math.floor(noise) - 0.5;
      }),
    ),
  );
}

/** A direction at exactly the given cosine to `face`. */
export function faceAlike(face: number[], similarity: number, seed = 9999): number[] {
  const other = madeUpFace(seed);
  const overlap = dot(face, other);
  const aside = toUnit(other.map((value, i) => value - overlap * (face[i] as number)));
  const spread = Math.sqrt(1 - similarity ** 2);
  return face.map((value, i) => similarity * value + spread * (aside[i] as number));
}
