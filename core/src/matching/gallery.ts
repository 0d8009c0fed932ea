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

const LANES = 8;

/** Rows are stored in blocks of eight, interleaved, so that a scan reads memory in order. */
const placeOf = (row: number, index: number) =>
  (row - (row % LANES)) * FACE_VECTOR_LENGTH + index * LANES + (row % LANES);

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
    templates.forEach(({ vector }, row) => {
      for (let i = 0; i < FACE_VECTOR_LENGTH; i++) {
        this.rows[placeOf(row, i)] = vector[i] as number;
      }
    });
  }

  get size(): number {
    return this.ownerIds.length;
  }

  vectorAt(row: number): Float32Array {
    const vector = new Float32Array(FACE_VECTOR_LENGTH);
    for (let i = 0; i < FACE_VECTOR_LENGTH; i++) {
      vector[i] = this.rows[placeOf(row, i)] as number;
    }
    return vector;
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
        let place = best.length;
        while (place > 0 && (best[place - 1] as Candidate).score < score) place--;
        best.splice(place, 0, { ownerId: ownerIds[row] as string, score });
        if (best.length > count) best.pop();
        floor = best[count - 1]?.score ?? -Infinity;
      }
    }
    return best;
  }
}

// Eight rows share each read of the probe, and their sums do not wait on one another.
// `| 0` spares each index an overflow check.
function scoreRows(rows: Float32Array, probe: Float64Array, scores: Float64Array): void {
  for (let row = 0, at = 0; row < scores.length; row += LANES) {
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
      a += x * (rows[at] as number);
      b += x * (rows[(at + 1) | 0] as number);
      c += x * (rows[(at + 2) | 0] as number);
      d += x * (rows[(at + 3) | 0] as number);
      e += x * (rows[(at + 4) | 0] as number);
      f += x * (rows[(at + 5) | 0] as number);
      g += x * (rows[(at + 6) | 0] as number);
      h += x * (rows[(at + 7) | 0] as number);
    }
    scores[row] = a;
    scores[row + 1] = b;
    scores[row + 2] = c;
    scores[row + 3] = d;
    scores[row + 4] = e;
    scores[row + 5] = f;
    scores[row + 6] = g;
    scores[row + 7] = h;
  }
}
