import {
  cutPortrait,
  cutSquare,
  inspectFaces,
  place,
  type FaceMarks,
  type FaceSource,
  type Placement,
  type Size,
} from '@school-safety/core/face';
import type { TfliteModel } from 'react-native-fast-tflite';
import type { Image } from 'react-native-nitro-image';
import type { Frame, FrameConverter } from 'react-native-vision-camera';
import type { Face, FaceDetector } from 'react-native-vision-camera-face-detector';
import type { FrameReading } from './camera-types';

export interface FrameTools {
  detector: Pick<FaceDetector, 'detectFaces'>;
  converter: Pick<FrameConverter, 'convertFrameToImage'>;
  model: Pick<TfliteModel, 'inputs' | 'runSync'>;
  /**
   * On Android the detector and the converter both turn a frame upright, but only the converter
   * mirrors it. On iOS both leave the pixels as they came.
   */
  converterMirrors: boolean;
}

function marksOf({ landmarks, frameWidth }: Face, mirrored: boolean): FaceMarks[] {
  'worklet';
  const [eye, otherEye, corner, otherCorner, nose] = [
    landmarks?.LEFT_EYE,
    landmarks?.RIGHT_EYE,
    landmarks?.MOUTH_LEFT,
    landmarks?.MOUTH_RIGHT,
    landmarks?.NOSE_BASE,
  ].map(point => point && { x: mirrored ? frameWidth - 1 - point.x : point.x, y: point.y });
  return eye && otherEye && corner && otherCorner && nose
    ? [{ eyes: [eye, otherEye], mouth: [corner, otherCorner], nose }]
    : [];
}

/** Copies out only the pixels under the square: a whole frame is megabytes. */
function cutFromImage(image: Image, size: Size, placement: Placement, side: number) {
  'worklet';
  const corners = [0, side].flatMap(x => [0, side].map(y => place(placement, x, y)));
  const xs = corners.map(corner => corner.x);
  const ys = corners.map(corner => corner.y);
  const left = Math.max(0, Math.floor(Math.min(...xs)));
  const top = Math.max(0, Math.floor(Math.min(...ys)));
  const region = image.crop(
    left,
    top,
    Math.min(size.width, Math.ceil(Math.max(...xs)) + 1),
    Math.min(size.height, Math.ceil(Math.max(...ys)) + 1),
  );
  try {
    const { buffer, width, height, pixelFormat } = region.toRawPixelData();
    const origin = { x: placement.origin.x - left, y: placement.origin.y - top };
    const picture = { data: new Uint8Array(buffer), width, height, format: pixelFormat };
    return cutSquare(picture, { ...placement, origin }, side);
  } finally {
    region.dispose();
  }
}

function describe(model: FrameTools['model'], pixels: Float32Array): number[] {
  'worklet';
  // fast-tflite ignores input of the wrong size, and would describe the previous face again.
  const expected = model.inputs[0]?.shape.reduce((product, length) => product * length, 1);
  if (pixels.length !== expected) {
    throw new Error(`The face model takes ${expected} values, not ${pixels.length}`);
  }
  const [output] = model.runSync([pixels.buffer as ArrayBuffer]);
  // A copy, since the next run overwrites this buffer.
  return Array.from(new Float32Array(output ?? new ArrayBuffer(0)));
}

/** The whole chain for one camera frame, on the camera's thread. The caller disposes of it. */
export function readFrame(frame: Frame, tools: FrameTools, wantsPortrait: boolean): FrameReading {
  'worklet';
  const faces = tools.detector.detectFaces(frame);
  // A face without landmarks is one seen from the side.
  const marks = faces.flatMap(face => marksOf(face, tools.converterMirrors && frame.isMirrored));
  if (faces.length > 0 && marks.length === 0) {
    return { sighting: { advice: 'turned_away', spot: null } };
  }

  const size = { width: faces[0]?.frameWidth ?? 0, height: faces[0]?.frameHeight ?? 0 };
  const source: FaceSource = {
    ...size,
    cut: (placement, side) => {
      const image = tools.converter.convertFrameToImage(frame);
      try {
        return cutFromImage(image, size, placement, side);
      } finally {
        image.dispose();
      }
    },
  };
  const face = inspectFaces(marks, source);
  if (face.advice) {
    return { sighting: face };
  }
  return {
    sighting: { advice: null, spot: face.spot, vector: describe(tools.model, face.pixels) },
    portrait: wantsPortrait ? cutPortrait(face, source) : undefined,
  };
}
