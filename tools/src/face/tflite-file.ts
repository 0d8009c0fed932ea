import { Builder } from 'flatbuffers';

// Codes and field numbers are those of TensorFlow Lite's schema.fbs, version 3.
const OPERATORS = {
  add: { code: 0, optionsType: 11 },
  concatenate: { code: 2, optionsType: 10 },
  conv: { code: 3, optionsType: 1 },
  depthwiseConv: { code: 4, optionsType: 2 },
  fullyConnected: { code: 9, optionsType: 8 },
  normalise: { code: 11, optionsType: 12 },
  multiply: { code: 18, optionsType: 21 },
  reshape: { code: 22, optionsType: 0 },
  pad: { code: 34, optionsType: 22 },
  prelu: { code: 54, optionsType: 0 },
};
const SCHEMA_VERSION = 3;
const TENSOR_TYPE = { float32: 0, int32: 2 };
const BUFFER_ALIGNMENT = 16;

export interface GraphTensor {
  index: number;
  shape: number[];
  values?: Float32Array | Int32Array;
}

/** The fields of a table in order. A bare number is a 32-bit integer; null leaves the default. */
export type Fields = (number | { byte: number } | { offset: number } | null)[];

interface Step {
  operator: keyof typeof OPERATORS;
  inputs: GraphTensor[];
  output: GraphTensor;
  options: Fields;
}

/** A graph of float tensors under construction. */
export class Graph {
  readonly tensors: GraphTensor[] = [];
  readonly steps: Step[] = [];

  tensor(shape: number[], values?: GraphTensor['values']): GraphTensor {
    const tensor = { index: this.tensors.length, shape, values };
    this.tensors.push(tensor);
    return tensor;
  }

  scalar(value: number): GraphTensor {
    return this.tensor([1], Float32Array.of(value));
  }

  apply(operator: Step['operator'], inputs: GraphTensor[], shape: number[], options: Fields = []) {
    const output = this.tensor(shape);
    this.steps.push({ operator, inputs, output, options });
    return output;
  }
}

export function writeTflite(graph: Graph, input: GraphTensor, output: GraphTensor): Uint8Array {
  const builder = new Builder();
  const table = (fields: Fields) => {
    builder.startObject(fields.length);
    fields.forEach((field, slot) => {
      if (typeof field === 'number') {
        builder.addFieldInt32(slot, field, null);
      } else if (field && 'byte' in field) {
        builder.addFieldInt8(slot, field.byte, null);
      } else if (field) {
        builder.addFieldOffset(slot, field.offset, 0);
      }
    });
    return builder.endObject();
  };
  const vector = (items: number[], add: (item: number) => void) => {
    builder.startVector(4, items.length, 4);
    items.toReversed().forEach(add);
    return { offset: builder.endVector() };
  };
  const integers = (items: number[]) => vector(items, item => builder.addInt32(item));
  const tables = (items: number[]) => vector(items, item => builder.addOffset(item));
  const indices = (tensors: GraphTensor[]) => integers(tensors.map(tensor => tensor.index));
  const bytes = ({ buffer, byteOffset, byteLength }: Float32Array | Int32Array) => {
    builder.prep(BUFFER_ALIGNMENT, byteLength);
    return { offset: builder.createByteVector(new Uint8Array(buffer, byteOffset, byteLength)) };
  };

  // Buffer 0 is the empty one that tensors without values point to.
  const buffers = [table([])];
  const tensors = graph.tensors.map(({ index, shape, values }) =>
    table([
      integers(shape),
      { byte: values instanceof Int32Array ? TENSOR_TYPE.int32 : TENSOR_TYPE.float32 },
      values ? buffers.push(table([bytes(values)])) - 1 : 0,
      { offset: builder.createString(`t${index}`) },
    ]),
  );
  const steps = graph.steps.map(step => {
    const { optionsType } = OPERATORS[step.operator];
    return table([
      Object.keys(OPERATORS).indexOf(step.operator),
      indices(step.inputs),
      indices([step.output]),
      { byte: optionsType },
      optionsType ? { offset: table(step.options) } : null,
    ]);
  });
  const subgraph = table([tables(tensors), indices([input]), indices([output]), tables(steps)]);
  const codes = Object.values(OPERATORS).map(({ code }) => table([{ byte: code }, null, 1, code]));

  builder.finish(
    table([SCHEMA_VERSION, tables(codes), tables([subgraph]), null, tables(buffers)]),
    'TFL3',
  );
  return builder.asUint8Array();
}
