import { FACE_VECTOR_LENGTH } from '../face';
import type { Vector } from './vectors';

// A unit vector is rounded to whole numbers at this scale. The dot product of two then lies within
// half of DIGIT either way, so a double holds three such products exactly, as its digits.
const SCALE = 248;
const DIGIT = 2 ** 17;
const DIGITS = 3;
/** Doubles that are summed side by side, since those sums need not wait on one another. */
const LANES = 8;
const BLOCK = DIGITS * LANES;
/** More than the arithmetic of an exact score can itself be out by. */
const FLOAT_ERROR = 1e-6;

/** A vector in whole numbers, and how far the rounding moved it. */
function round(unit: Vector): { whole: Float64Array; error: number } {
  const whole = new Float64Array(FACE_VECTOR_LENGTH);
  let squares = 0;
  for (let i = 0; i < FACE_VECTOR_LENGTH; i++) {
    const scaled = (unit[i] as number) * SCALE;
    const nearest = Math.round(scaled);
    whole[i] = nearest;
    squares += (nearest - scaled) * (nearest - scaled);
  }
  return { whole, error: Math.sqrt(squares) / SCALE };
}

/** Bounds a face's cosine to many unit vectors, three of them with each multiplication. */
export class Estimates {
  private readonly packed: Float64Array;
  private readonly sums: Float64Array;
  private readonly ceilings: Float64Array;
  private readonly worstError: number = 0;

  constructor(units: readonly Vector[]) {
    const blocks = Math.ceil(units.length / BLOCK);
    this.packed = new Float64Array(blocks * LANES * FACE_VECTOR_LENGTH);
    this.sums = new Float64Array(blocks * LANES);
    this.ceilings = new Float64Array(blocks * BLOCK);
    for (const [row, unit] of units.entries()) {
      const { whole, error } = round(unit);
      const lane = Math.floor((row % BLOCK) / DIGITS);
      const weight = DIGIT ** (row % DIGITS);
      let at = Math.floor(row / BLOCK) * LANES * FACE_VECTOR_LENGTH + lane;
      for (let i = 0; i < FACE_VECTOR_LENGTH; i++, at += LANES) {
        (this.packed[at] as number) += (whole[i] as number) * weight;
      }
      this.worstError = Math.max(this.worstError, error);
    }
  }

  /** For each vector, a score that its cosine cannot exceed. The next call overwrites them. */
  ceilingsFor(unit: Vector): Float64Array {
    const { sums, ceilings, worstError } = this;
    const { whole, error } = round(unit);
    const margin = error + worstError + error * worstError + FLOAT_ERROR;
    multiply(this.packed, whole, sums);
    for (let lane = 0, row = 0; lane < sums.length; lane++) {
      let rest = sums[lane] as number;
      for (let digit = 0; digit < DIGITS; digit++) {
        const higher = Math.floor(rest / DIGIT + 0.5);
        ceilings[row++] = (rest - higher * DIGIT) / (SCALE * SCALE) + margin;
        rest = higher;
      }
    }
    return ceilings;
  }
}

// `| 0` spares each index an overflow check.
function multiply(packed: Float64Array, probe: Float64Array, sums: Float64Array): void {
  for (let lane = 0, at = 0; lane < sums.length; lane += LANES) {
    let a = 0;
    let b = 0;
    let c = 0;
    let d = 0;
    let e = 0;
    let f = 0;
    let g = 0;
    let h = 0;
    for (let i = 0; i < probe.length; i++, at = (at + 8) | 0) {
      const x = probe[i] as number;
      a += x * (packed[at] as number);
      b += x * (packed[(at + 1) | 0] as number);
      c += x * (packed[(at + 2) | 0] as number);
      d += x * (packed[(at + 3) | 0] as number);
      e += x * (packed[(at + 4) | 0] as number);
      f += x * (packed[(at + 5) | 0] as number);
      g += x * (packed[(at + 6) | 0] as number);
      h += x * (packed[(at + 7) | 0] as number);
    }
    sums[lane] = a;
    sums[lane + 1] = b;
    sums[lane + 2] = c;
    sums[lane + 3] = d;
    sums[lane + 4] = e;
    sums[lane + 5] = f;
    sums[lane + 6] = g;
    sums[lane + 7] = h;
  }
}
