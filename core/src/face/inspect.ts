import type { FaceAdvice } from './advice';
import {
  alignFace,
  alignPortrait,
  FACE_SIDE,
  faceCentre,
  faceSize,
  PORTRAIT_SIDE,
  type FaceMarks,
} from './align';
import { cutSquare, type Picture, type Placement, type Point, type Size } from './picture';
import { judgePixels, judgePosition } from './quality';

/** A face this close in size to the nearest one is beside it, not waiting behind. */
const RIVAL_SIZE = 0.8;

export interface FaceSource extends Size {
  /** Cuts a square from the frame, as `cutSquare` does. A phone reads no more pixels than that. */
  cut(placement: Placement, side: number): Float32Array;
}

export interface FaceSpot {
  centre: Point;
  size: number;
}

export interface Refusal {
  advice: FaceAdvice;
  /** Null unless one face stands out. */
  spot: FaceSpot | null;
}

export interface GoodFace {
  advice: null;
  spot: FaceSpot;
  placement: Placement;
  /** The model's input. */
  pixels: Float32Array;
}

export const pictureSource = (picture: Picture): FaceSource => ({
  width: picture.width,
  height: picture.height,
  cut: (placement, side) => cutSquare(picture, placement, side),
});

/** Picks the nearest face of a frame, and aligns it if it is good enough to match. */
export function inspectFaces(faces: FaceMarks[], source: FaceSource): Refusal | GoodFace {
  'worklet';
  const [nearest, next] = faces
    .map(marks => ({ marks, size: faceSize(alignFace(marks)) }))
    .sort((a, b) => b.size - a.size);
  if (!nearest) {
    return { advice: 'no_face', spot: null };
  }
  if (next && next.size > nearest.size * RIVAL_SIZE) {
    return { advice: 'several_faces', spot: null };
  }

  const spot = { centre: faceCentre(nearest.marks), size: nearest.size };
  const misplaced = judgePosition(nearest.marks, source);
  if (misplaced) {
    return { advice: misplaced, spot };
  }
  const placement = alignFace(nearest.marks);
  const pixels = source.cut(placement, FACE_SIDE);
  const advice = judgePixels(pixels);
  return advice ? { advice, spot } : { advice, spot, placement, pixels };
}

/** An upright head, as opaque RGBA. */
export function cutPortrait(face: GoodFace, source: FaceSource): Picture {
  'worklet';
  const rgb = source.cut(alignPortrait(face.placement), PORTRAIT_SIDE);
  const data = new Uint8Array(PORTRAIT_SIDE * PORTRAIT_SIDE * 4).fill(255);
  for (let at = 0; at < rgb.length; at++) {
    data[at + Math.floor(at / 3)] = rgb[at] ?? 0;
  }
  return { data, width: PORTRAIT_SIDE, height: PORTRAIT_SIDE, format: 'RGBA' };
}
