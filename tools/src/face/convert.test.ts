import { FACE_SIDE } from '@school-safety/core/face';
import { compileModel } from '@school-safety/core/face-wasm';
import onnxProto from 'onnx-proto';
import { writeFile } from 'node:fs/promises';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { buildFaceModel } from './build';
import { convertModel } from './convert';
import { startLiteRt } from './litert';
import { addOnnxLayers } from './onnx-layers';
import { matrixValues } from './projection';
import { readWeights } from './sources';
import { Graph } from './tflite-file';

const PATTERN = Float32Array.from({ length: FACE_SIDE * FACE_SIDE * 3 }, (_, at) => {
  const [row, column] = [Math.floor(at / 3 / FACE_SIDE), Math.floor(at / 3) % FACE_SIDE];
  return (row * row + 3 * column * ((at % 3) + 1) + row * column) % 256;
});

// Every 16th output, at unit length, of the original file on PATTERN under ONNX Runtime 1.31.
const ORIGINAL = [
  -0.047576, 0.001796, -0.010155, -0.024405, -0.00926, -0.044289, 0.001114, -0.090262, -0.004681,
  -0.01149, 0.01087, -0.014571, 0.06626, 0.04707, -0.042415, 0.066049, 0.024039, 0.055924, 0.047215,
  -0.000414, 0.019831, 0.103195, -0.107105, -0.020194, 0.026543, 0.061295, 0.030951, -0.059054,
  -0.028079, 0.069858, 0.002773, 0.042507,
];

const run = async tflite => (await (await compileModel(tflite))(PATTERN))[0];

async function alteredWeights(alter) {
  const { ModelProto } = onnxProto.onnx;
  const model = ModelProto.decode(await readWeights());
  alter(model);
  return ModelProto.encode(model).finish();
}

beforeAll(startLiteRt);
afterEach(() => vi.unstubAllEnvs());

test('the converted network computes what the original does', async () => {
  const features = await run(convertModel(await readWeights()));
  expect(features).toHaveLength(512);
  ORIGINAL.forEach((value, index) => expect(features[index * 16]).toBeCloseTo(value, 4));
});

test('no weight is a denormal number, which some processors are slow to multiply', async () => {
  const graph = new Graph();
  addOnnxLayers(graph, await readWeights(), graph.tensor([1, FACE_SIDE, FACE_SIDE, 3]));
  const isDenormal = value => value !== 0 && Math.abs(value) < 2 ** -126;
  expect(graph.tensors.filter(({ values }) => values?.some(isDenormal))).toHaveLength(0);
});

test('the projection in the graph is the arithmetic that it stands for', async () => {
  const weights = await readWeights();
  const bytes = Buffer.from(Array.from({ length: 127 * 512 }, (_, at) => (at * at) % 251));
  const projection = { floor: 0.36, matrix: bytes.toString('base64'), bias: Array(127).fill(9) };
  const features = await run(convertModel(weights));
  const matrix = matrixValues(projection);
  const projected = projection.bias.map((bias, row) =>
    features.reduce((sum, value, column) => sum + value * matrix[row * 512 + column], bias),
  );
  const expected = [...projected.map(value => (0.8 * value) / Math.hypot(...projected)), 0.6];

  const vector = await run(convertModel(weights, projection));
  expect([...vector]).toEqual(expected.map(value => expect.closeTo(value, 4)));
});

test('a layer that cannot be converted is named', async () => {
  const weights = await alteredWeights(model => (model.graph.node[1].opType = 'Sigmoid'));
  expect(() => convertModel(weights)).toThrow('Cannot convert Sigmoid');
});

test('other weights are refused with a projection that was not fitted to them', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'face-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  await writeFile(join(folder, 'other.onnx'), await alteredWeights(model => (model.domain = 'x')));
  vi.stubEnv('FACE_ONNX', join(folder, 'other.onnx'));
  await expect(buildFaceModel()).rejects.toThrow('fitted to other weights');
});
