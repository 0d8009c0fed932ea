import { FACE_VECTOR_LENGTH } from '../face';
import { Estimates } from './estimates';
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

/** The templates that a face is tried against. */
export class Gallery {
  readonly ownerIds: readonly string[];
  private readonly rows: Float32Array;
  private readonly estimates: Estimates;

  constructor(templates: readonly Template[]) {
    this.ownerIds = templates.map(template => template.ownerId);
    this.rows = new Float32Array(templates.length * FACE_VECTOR_LENGTH);
    templates.forEach(({ vector }, row) => this.rows.set(vector, row * FACE_VECTOR_LENGTH));
    this.estimates = new Estimates(templates.map(template => template.vector));
  }

  get size(): number {
    return this.ownerIds.length;
  }

  vectorAt(row: number): Float32Array {
    return this.rows.subarray(row * FACE_VECTOR_LENGTH, (row + 1) * FACE_VECTOR_LENGTH);
  }

  /**
   * The people most like a face, best first, leaving out `exceptOwnerId`. The result is exact:
   * only those who cannot reach it go unscored.
   */
  nearest(face: Vector, count: number, exceptOwnerId?: string): Candidate[] {
    const { ownerIds } = this;
    const probe = toUnit(face);
    const ceilings = this.estimates.ceilingsFor(probe);
    const best: Candidate[] = [];
    let floor = -Infinity;
    for (let row = 0; row < ownerIds.length; row++) {
      const score = (ceilings[row] as number) > floor ? this.scoreAt(row, probe) : floor;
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

  // Not `dot`, which meets several kinds of array and is slower for it.
  private scoreAt(row: number, probe: Float64Array): number {
    const { rows } = this;
    let sum = 0;
    for (let i = 0, at = row * FACE_VECTOR_LENGTH; i < probe.length; i++, at++) {
      sum += (probe[i] as number) * (rows[at] as number);
    }
    return sum;
  }
}
