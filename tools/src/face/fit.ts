import { writeFile } from 'node:fs/promises';
import { groupedBy } from '@school-safety/core/common';
import { EigenvalueDecomposition, Matrix } from 'ml-matrix';
import { convertModel } from './convert';
import { processPhotos, type PhotoFolder } from './photo-pool';
import { PROJECTED_LENGTH, type Projection } from './projection';
import { projectionPath, readWeights, sha256 } from './sources';

const THRESHOLD = 0.8;
/** The threshold stands this many standard deviations above the score of unrelated faces. */
const DEVIATIONS = 6.15;
/**
 * The strongest directions are those that whole groups share, such as age and complexion.
 * Damping them keeps look-alikes apart.
 */
const DAMPING = 0.3;
const MIN_PHOTOS = 1000;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** Principal components, damped. It needs no labels: a row of features for each photo will do. */
export function fitProjection(features: number[][]): Omit<Projection, 'weightsSha256'> {
  const mean = new Matrix(features).mean('column');
  const centred = new Matrix(features).subRowVector(mean);
  const { realEigenvalues, eigenvectorMatrix } = new EigenvalueDecomposition(
    centred.transpose().mmul(centred),
    { assumeSymmetric: true },
  );
  const typical = sum(realEigenvalues) / PROJECTED_LENGTH;
  const components = realEigenvalues
    .map((variance, column) => ({ variance, column }))
    .sort((a, b) => b.variance - a.variance)
    .slice(0, PROJECTED_LENGTH)
    .map(({ variance, column }) => {
      const gain = 1 / Math.sqrt(1 + (DAMPING * variance) / typical);
      const row = eigenvectorMatrix.getColumn(column).map(value => value * gain);
      return { row, variance: variance * gain ** 2 };
    });

  const variances = components.map(component => component.variance);
  const deviationOfUnrelated = Math.hypot(...variances) / sum(variances);
  const cosineAtThreshold = DEVIATIONS * deviationOfUnrelated;
  if (cosineAtThreshold > THRESHOLD) {
    throw new Error('These faces vary too little to fit to. Use photos of more people.');
  }

  const exact = new Matrix(components.map(component => component.row));
  const bytes = exact.mul(127 / Math.max(exact.max(), -exact.min())).round();
  const bias = bytes.mmul(Matrix.columnVector(mean)).neg().to1DArray();
  return {
    floor: Number(((THRESHOLD - cosineAtThreshold) / (1 - cosineAtThreshold)).toFixed(3)),
    matrix: Buffer.from(Int8Array.from(bytes.to1DArray()).buffer).toString('base64'),
    bias: bias.map(value => Number(value.toFixed(3))),
  };
}

/** People with under four photos whose name hashes odd: those whom the evaluation leaves out. */
export function unscoredPhotos(files: string[]): string[] {
  const people = groupedBy(files, file => file.slice(0, file.indexOf('/')));
  const hashesOdd = (name: string) => parseInt(sha256(name).slice(0, 8), 16) % 2 === 1;
  return [...people].flatMap(([name, own]) => (own.length < 4 && hashesOdd(name) ? own : []));
}

export async function writeProjection(photos: PhotoFolder): Promise<void> {
  const weights = await readWeights();
  const found = new Map<string, number[] | null>();
  await processPhotos(photos, convertModel(weights), (file, vector) => found.set(file, vector));
  const features = photos.files.map(file => found.get(file)).filter(vector => !!vector);
  if (features.length < MIN_PHOTOS) {
    throw new Error(`Fitting needs ${MIN_PHOTOS} usable photos, and ${features.length} were found`);
  }

  const projection = { weightsSha256: sha256(weights), ...fitProjection(features) };
  await writeFile(projectionPath(), `${JSON.stringify(projection)}\n`);
  console.error(`Fitted ${projectionPath()} to ${features.length} photos`);
}
