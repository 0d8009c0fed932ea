import { FACE_VECTOR_LENGTH } from '../face';
import { toUnit, type Vector } from './vectors';

export interface Template {
  ownerId: string;
  /** Of unit length, as `templateOf` makes it. */
  vector: Float32Array;
}

export interface Candidate {
  ownerId: string;
  score: number;
}

const LANES = 4;

/** The templates that a face is tried against, packed for an exact scan. */
export class Gallery {
  readonly ownerIds: readonly string[];
  private readonly rows: Float32Array;
  private readonly scores: Float64Array;

  constructor(templates: readonly Template[]) {
    const padded = Math.ceil(templates.length / LANES) * LANES;
    this.ownerIds = templates.map(template => template.ownerId);
    this.rows = new Float32Array(padded * FACE_VECTOR_LENGTH);
    this.scores = new Float64Array(padded);
    templates.forEach(({ vector }, row) => this.rows.set(vector, row * FACE_VECTOR_LENGTH));
  }

  get size(): number {
    return this.ownerIds.length;
  }

  vectorAt(row: number): Float32Array {
    return this.rows.subarray(row * FACE_VECTOR_LENGTH, (row + 1) * FACE_VECTOR_LENGTH);
  }

  /** The people most like a face, best first, leaving out `exceptOwnerId`. */
  nearest(face: Vector, count: number, exceptOwnerId?: string): Candidate[] {
    const { ownerIds, scores } = this;
    scoreRows(this.rows, toUnit(face), scores);

    const best: Candidate[] = [];
    let floor = -Infinity;
    for (let row = 0; row < ownerIds.length; row++) {
      const score = scores[row] as number;
      if (score > floor && ownerIds[row] !== exceptOwnerId) {
        best.push({ ownerId: ownerIds[row] as string, score });
        best.sort((a, b) => b.score - a.score).splice(count);
        floor = best[count - 1]?.score ?? -Infinity;
      }
    }
    return best;
  }
}

// Four rows share each read of the probe, and their sums do not wait on one another.
function scoreRows(rows: Float32Array, probe: Float64Array, scores: Float64Array): void {
  const width = FACE_VECTOR_LENGTH;
  for (let row = 0; row < scores.length; row += LANES) {
    let a = 0;
    let b = 0;
    let c = 0;
    let d = 0;
    for (let i = 0, at = row * width; i < width; i++, at++) {
      const x = probe[i] as number;
      a += x * (rows[at] as number);
      b += x * (rows[at + width] as number);
      c += x * (rows[at + 2 * width] as number);
      d += x * (rows[at + 3 * width] as number);
    }
    scores[row] = a;
    scores[row + 1] = b;
    scores[row + 2] = c;
    scores[row + 3] = d;
  }
}
