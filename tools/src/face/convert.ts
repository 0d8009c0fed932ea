import { FACE_SIDE, FACE_VECTOR_LENGTH } from '@school-safety/core/face';
import { addOnnxLayers } from './onnx-layers';
import { matrixValues, PROJECTED_LENGTH, type Projection } from './projection';
import { Graph, writeTflite, type GraphTensor } from './tflite-file';

const FEATURE_AXIS = 1;

function addProjection(graph: Graph, features: GraphTensor, projection: Projection): GraphTensor {
  const { floor, bias } = projection;
  const shape = [1, PROJECTED_LENGTH];
  const projected = graph.apply(
    'fullyConnected',
    [
      features,
      graph.tensor([PROJECTED_LENGTH, features.shape[1] ?? 0], matrixValues(projection)),
      graph.tensor([PROJECTED_LENGTH], Float32Array.from(bias)),
    ],
    shape,
  );
  const direction = graph.apply('normalise', [projected], shape);
  return graph.apply(
    'concatenate',
    [
      graph.apply('multiply', [direction, graph.scalar(Math.sqrt(1 - floor))], shape),
      graph.tensor([1, 1], Float32Array.of(Math.sqrt(floor))),
    ],
    [1, FACE_VECTOR_LENGTH],
    [FEATURE_AXIS],
  );
}

/**
 * Writes a `.tflite` that takes an aligned face as RGB from 0 to 255. It gives a face vector or,
 * without a projection, the network's own features at unit length.
 */
export function convertModel(onnxFile: Uint8Array, projection?: Projection): Uint8Array {
  const graph = new Graph();
  const pixels = graph.tensor([1, FACE_SIDE, FACE_SIDE, 3]);
  const centred = graph.apply('add', [pixels, graph.scalar(-127)], pixels.shape);
  const scaled = graph.apply('multiply', [centred, graph.scalar(1 / 128)], pixels.shape);
  const raw = addOnnxLayers(graph, onnxFile, scaled);
  const features = graph.apply('normalise', [raw], raw.shape);
  const output = projection ? addProjection(graph, features, projection) : features;
  return writeTflite(graph, pixels, output);
}
