import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
// The build without relaxed SIMD, which every browser runs.
import runtimeScript from '@litertjs/core/wasm/litert_wasm_compat_internal.js?url';
import runtimeWasm from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm?url';
import {
  createFaceEngine,
  reportRuntimeErrors,
  type FaceEngine,
} from '@school-safety/core/face-wasm';
import detectorUrl from '../../../face-model/detector.tflite?url';
import landmarksUrl from '../../../face-model/landmarks.tflite?url';
import vectorUrl from '../../../face-model/vector.tflite?url';

async function download(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`${url} answered ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

export async function loadFaceEngine(): Promise<FaceEngine> {
  // Emscripten reads its settings from this global. The build has renamed the file that it expects.
  Object.assign(globalThis, {
    Module: { locateFile: () => runtimeWasm, printErr: reportRuntimeErrors },
  });
  const [detector, landmarks, vector] = await Promise.all([
    download(detectorUrl),
    download(landmarksUrl),
    download(vectorUrl),
    getGlobalLiteRtPromise() ?? loadLiteRt(runtimeScript),
  ]);
  return createFaceEngine({ detector, landmarks, vector });
}
