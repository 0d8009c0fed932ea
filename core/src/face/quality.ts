import type { FaceAdvice } from './advice';
import { alignFace, FACE_SIDE, faceSize, type FaceMarks } from './align';
import { midpoint, place, type Size } from './picture';

// The limits stand where matching starts to suffer, not where a photo stops being pretty.
const MIN_FACE_PIXELS = 64;
const MAX_TURN = 12;
const NOSE_DROP = { min: 13, max: 38 };
const MIN_HIGHLIGHT = 40;
const MAX_SHADOW = 215;
const MIN_SHARPNESS = 0.13;

/** Brows to lips and cheek to cheek, in the aligned square. */
const FEATURES = { left: 28, right: 84, top: 40, bottom: 100 };

/** Where the nose lies from between the eyes, in pixels of the aligned square. */
export function measurePose(marks: FaceMarks): { turn: number; drop: number } {
  'worklet';
  const { across, down } = alignFace(marks);
  const eyes = midpoint(marks.eyes);
  const x = marks.nose.x - eyes.x;
  const y = marks.nose.y - eyes.y;
  const scale = across.x ** 2 + across.y ** 2;
  return { turn: (x * across.x + y * across.y) / scale, drop: (x * down.x + y * down.y) / scale };
}

export function judgePosition(marks: FaceMarks, frame: Size): FaceAdvice | null {
  'worklet';
  const placement = alignFace(marks);
  if (!(faceSize(placement) >= MIN_FACE_PIXELS)) {
    return 'too_small';
  }
  for (const column of [FEATURES.left, FEATURES.right]) {
    for (const row of [FEATURES.top, FEATURES.bottom]) {
      const { x, y } = place(placement, column, row);
      if (x < 0 || y < 0 || x > frame.width || y > frame.height) {
        return 'cut_off';
      }
    }
  }
  const { turn, drop } = measurePose(marks);
  const isFacing = Math.abs(turn) <= MAX_TURN && drop >= NOSE_DROP.min && drop <= NOSE_DROP.max;
  return isFacing ? null : 'turned_away';
}

/**
 * Light is judged by the ends of the range and sharpness relative to contrast, so that dark skin
 * counts as neither dark nor blurred.
 */
export function measurePixels(face: Float32Array) {
  'worklet';
  const grey = new Float32Array(FACE_SIDE * FACE_SIDE);
  for (let at = 0; at < grey.length; at++) {
    grey[at] = ((face[at * 3] ?? 0) + 2 * (face[at * 3 + 1] ?? 0) + (face[at * 3 + 2] ?? 0)) / 4;
  }

  const levels = new Uint8Array(
    (FEATURES.right - FEATURES.left) * (FEATURES.bottom - FEATURES.top),
  );
  let count = 0;
  let detail = 0;
  for (let row = FEATURES.top; row < FEATURES.bottom; row++) {
    for (let column = FEATURES.left; column < FEATURES.right; column++) {
      const at = row * FACE_SIDE + column;
      const level = grey[at] ?? 0;
      // Neighbours two pixels off see eyelids and lips rather than sensor noise.
      const beside = (grey[at - 2] ?? 0) + (grey[at + 2] ?? 0);
      const aboveAndBelow = (grey[at - 2 * FACE_SIDE] ?? 0) + (grey[at + 2 * FACE_SIDE] ?? 0);
      detail += (beside + aboveAndBelow - 4 * level) ** 2;
      levels[count++] = level;
    }
  }
  levels.sort();
  const shadow = levels[Math.floor(count * 0.05)] ?? 0;
  const highlight = levels[Math.floor(count * 0.95)] ?? 0;
  const sharpness = Math.sqrt(detail / count) / Math.max(1, highlight - shadow);
  return { shadow, highlight, sharpness };
}

export function judgePixels(face: Float32Array): FaceAdvice | null {
  'worklet';
  const { shadow, highlight, sharpness } = measurePixels(face);
  if (highlight < MIN_HIGHLIGHT) {
    return 'too_dark';
  }
  if (shadow > MAX_SHADOW) {
    return 'too_bright';
  }
  return sharpness < MIN_SHARPNESS ? 'blurred' : null;
}
