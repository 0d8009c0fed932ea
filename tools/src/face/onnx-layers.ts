import onnxProto, { type onnx } from 'onnx-proto';
import type { Graph, GraphTensor } from './tflite-file';

const PADDING = { same: { byte: 0 }, valid: { byte: 1 } };
const ONNX_FLOAT = 1;
/**
 * Training leaves unused weights ever closer to zero. They change no result, but as denormal
 * numbers they make an Intel processor five times slower.
 */
const NEGLIGIBLE = 1e-7;

interface Layer {
  graph: Graph;
  /** The nth input, as an earlier layer's result. */
  input(position: number): GraphTensor;
  /** The nth input, as stored weights. */
  weights(position: number): { shape: number[]; values: Float32Array } | undefined;
  attribute(name: string): number[];
}

/** Turns [outer, channel, pixel] into [outer, pixel, channel]. */
function channelsLast(values: Float32Array, channels: number, pixels: number): Float32Array {
  return values.map((_, index) => {
    const within = index % (channels * pixels);
    const source = (within % channels) * pixels + Math.floor(within / channels);
    return values[index - within + source] ?? 0;
  });
}

function conv({ graph, input, weights, attribute }: Layer): GraphTensor {
  const filter = weights(1);
  const [, side = 0, , channels = 0] = input(0).shape;
  const [outputs = 0, , kernel = 0] = filter?.shape ?? [];
  const [stride = 1] = attribute('strides');
  const [pad = 0] = attribute('pads');
  const [groups = 1] = attribute('group');
  const isDepthwise = groups > 1;
  const isEven = (name: string) => new Set(attribute(name)).size <= 1;
  if (
    !filter ||
    !['strides', 'pads', 'kernel_shape'].every(isEven) ||
    attribute('dilations').some(dilation => dilation !== 1) ||
    (isDepthwise && (groups !== channels || groups !== outputs))
  ) {
    throw new Error('Only square, undilated convolutions, plain or depthwise, can be converted');
  }

  // At stride 2 TFLite's SAME pads one side only, so the padding is then a step of its own.
  const isSame = stride === 1 && 2 * pad === kernel - 1;
  const padded = side + 2 * pad;
  const source =
    isSame || pad === 0
      ? input(0)
      : graph.apply(
          'pad',
          [input(0), graph.tensor([4, 2], Int32Array.of(0, 0, pad, pad, pad, pad, 0, 0))],
          [1, padded, padded, channels],
        );
  const outputSide = Math.floor((padded - kernel) / stride) + 1;
  return graph.apply(
    isDepthwise ? 'depthwiseConv' : 'conv',
    [
      source,
      graph.tensor(
        [isDepthwise ? 1 : outputs, kernel, kernel, channels],
        channelsLast(filter.values, channels, kernel * kernel),
      ),
      graph.tensor([outputs], weights(2)?.values ?? new Float32Array(outputs)),
    ],
    [1, outputSide, outputSide, outputs],
    [isSame ? PADDING.same : PADDING.valid, stride, stride, isDepthwise ? 1 : null],
  );
}

function prelu({ graph, input, weights }: Layer): GraphTensor {
  const slopes = weights(1)?.values ?? new Float32Array();
  return graph.apply(
    'prelu',
    [input(0), graph.tensor([1, 1, slopes.length], slopes)],
    input(0).shape,
  );
}

function flatten({ graph, input }: Layer): GraphTensor {
  const [, side, , channels = 0] = input(0).shape;
  if (side !== 1) {
    throw new Error('Only a 1x1 feature map can be flattened');
  }
  const shape = [1, channels];
  return graph.apply('reshape', [input(0), graph.tensor([2], Int32Array.from(shape))], shape);
}

const LAYERS: Record<string, (layer: Layer) => GraphTensor> = {
  Conv: conv,
  PRelu: prelu,
  Add: ({ graph, input }) => graph.apply('add', [input(0), input(1)], input(0).shape),
  Reshape: flatten,
  Flatten: flatten,
};

function readWeights({ dims, dataType, rawData, floatData, name }: onnx.ITensorProto) {
  if (dataType !== ONNX_FLOAT) {
    throw new Error(`The weights "${name}" are not 32-bit floats`);
  }
  const values = rawData?.length
    ? new Float32Array(Uint8Array.from(rawData).buffer)
    : Float32Array.from(floatData ?? []);
  return {
    shape: (dims ?? []).map(Number),
    values: values.map(value => (Math.abs(value) < NEGLIGIBLE ? 0 : value)),
  };
}

/** Adds an ONNX network's layers to a graph, channels last, and returns its output. */
export function addOnnxLayers(graph: Graph, file: Uint8Array, source: GraphTensor): GraphTensor {
  const network = onnxProto.onnx.ModelProto.decode(file).graph;
  const stored = new Map(network?.initializer?.map(tensor => [tensor.name, tensor]));
  const results = new Map([[network?.input?.[0]?.name, source]]);
  const resultNamed = (name?: string | null) => {
    const result = results.get(name);
    if (!result || !name) {
      throw new Error(`No layer of the ONNX file produces "${name}"`);
    }
    return result;
  };

  for (const node of network?.node ?? []) {
    const convert = LAYERS[node.opType ?? ''];
    if (!convert) {
      throw new Error(`Cannot convert ${node.opType}, only ${Object.keys(LAYERS).join(', ')}`);
    }
    const result = convert({
      graph,
      input: position => resultNamed(node.input?.[position]),
      weights: position => {
        const tensor = stored.get(node.input?.[position]);
        return tensor && readWeights(tensor);
      },
      attribute: name => {
        const found = node.attribute?.find(attribute => attribute.name === name);
        return found ? (found.ints?.length ? found.ints : [found.i]).map(Number) : [];
      },
    });
    results.set(node.output?.[0], result);
  }
  return resultNamed(network?.output?.[0]?.name);
}
