import { Environment, loadAndCompile, Tensor } from '@litertjs/core';

declare const console: { error(line: string): void };

/** LiteRT writes its routine notes to the error stream too. */
export function reportRuntimeErrors(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) {
    console.error(line);
  }
}

export type RunModel = (input: Float32Array) => Promise<Float32Array[]>;

/** Prepares a `.tflite` of one input. The host has loaded LiteRT's WebAssembly beforehand. */
export async function compileModel(file: Uint8Array): Promise<RunModel> {
  const environment = await Environment.create({ webGpuDevice: null });
  const model = await loadAndCompile(file, { accelerator: 'wasm', environment });
  const shape = model.getInputDetails()[0]?.shape;

  return async values => {
    const input = new Tensor(values as Float32Array<ArrayBuffer>, shape, environment);
    const outputs = await model.run([input]).finally(() => input.delete());
    return outputs.map(output => {
      const copy = Float32Array.from(output.toTypedArray());
      output.delete();
      return copy;
    });
  };
}
