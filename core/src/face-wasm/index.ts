// Stands in for the phone's native detector and interpreter in the preview and in the tools.
import { distance, type FaceMarks, type Picture } from '../face';
import { detectFaces } from './detector';
import { findMarks } from './landmarks';
import { compileModel } from './runtime';

export { compileModel, reportRuntimeErrors } from './runtime';

export interface FaceModelFiles {
  detector: Uint8Array;
  landmarks: Uint8Array;
  vector: Uint8Array;
}

export interface FaceEngine {
  /** The two largest faces: enough to tell whether one of them stands out. */
  findNearestFaces(picture: Picture): Promise<FaceMarks[]>;
  findCentralFace(picture: Picture): Promise<FaceMarks | null>;
  describe(alignedFace: Float32Array): Promise<number[]>;
}

export async function createFaceEngine(files: FaceModelFiles): Promise<FaceEngine> {
  const detector = await compileModel(files.detector);
  const landmarks = await compileModel(files.landmarks);
  const vector = await compileModel(files.vector);

  return {
    async findNearestFaces(picture) {
      const boxes = (await detectFaces(detector, picture)).sort((a, b) => b.side - a.side);
      const faces = await Promise.all(
        boxes.slice(0, 2).map(box => findMarks(landmarks, picture, box)),
      );
      return faces.filter(face => face !== null);
    },
    async findCentralFace(picture) {
      const middle = { x: picture.width / 2, y: picture.height / 2 };
      const [box] = (await detectFaces(detector, picture)).sort(
        (a, b) => distance(a.centre, middle) - distance(b.centre, middle),
      );
      return box ? findMarks(landmarks, picture, box) : null;
    },
    async describe(alignedFace) {
      const [values = []] = await vector(alignedFace);
      return Array.from(values);
    },
  };
}
