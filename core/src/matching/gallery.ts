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

function highestRows(values: Float64Array, count: number): number[] {
  const rows: number[] = [];
  const valueAt = (row?: number) => (row === undefined ? -Infinity : (values[row] as number));
  let floor = -Infinity;
  for (let row = 0; row < values.length; row++) {
    const value = values[row] as number;
    if (value > floor) {
      let place = Math.min(rows.length, count - 1);
      for (; place > 0 && valueAt(rows[place - 1]) < value; place--) {
        rows[place] = rows[place - 1] as number;
      }
      rows[place] = row;
      floor = valueAt(rows[count - 1]);
    }
  }
  return rows;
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
    const ceilings = this.estimates.ceilingsFor(probe).subarray(0, this.size);
    const exceptRow = exceptOwnerId === undefined ? -1 : ownerIds.indexOf(exceptOwnerId);
    if (exceptRow >= 0) ceilings[exceptRow] = -Infinity;

    const floor = Math.min(...highestRows(ceilings, count).map(row => this.scoreAt(row, probe)));
    const contenders: Candidate[] = [];
    for (let row = 0; row < ceilings.length; row++) {
      if ((ceilings[row] as number) >= floor) {
        contenders.push({ ownerId: ownerIds[row] as string, score: this.scoreAt(row, probe) });
      }
    }
    return contenders.sort((one, other) => other.score - one.score).slice(0, count);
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
