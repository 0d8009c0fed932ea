import { cutSquare, distance, pinned, place, type Picture, type Point } from '../face';
import type { RunModel } from './runtime';

/** Roughly where a face is. */
export interface FaceBox {
  centre: Point;
  side: number;
  /** The slope of the line between the eyes, in radians. */
  tilt: number;
}

// The layout of MediaPipe's short-range BlazeFace.
const INPUT_SIDE = 128;
const VALUES_PER_ANCHOR = 16;
const ANCHORS = [
  { stride: 8, perCell: 2 },
  { stride: 16, perCell: 6 },
].flatMap(({ stride, perCell }) => {
  const cells = INPUT_SIDE / stride;
  return Array.from({ length: cells * cells * perCell }, (_, index) => {
    const cell = Math.floor(index / perCell);
    return { x: ((cell % cells) + 0.5) * stride, y: (Math.floor(cell / cells) + 0.5) * stride };
  });
});

// Lenient, since the landmark model confirms each face.
const MIN_LOGIT = -0.5;
const SAME_FACE_WITHIN_SIDES = 0.4;

function average(boxes: FaceBox[]): FaceBox {
  const mean = (of: (box: FaceBox) => number) =>
    boxes.reduce((sum, box) => sum + of(box), 0) / boxes.length;
  return {
    centre: { x: mean(box => box.centre.x), y: mean(box => box.centre.y) },
    side: mean(box => box.side),
    tilt: mean(box => box.tilt),
  };
}

/** Several anchors answer for each face. They come surest first and are averaged. */
function merge(boxes: FaceBox[]): FaceBox[] {
  const [surest] = boxes;
  if (!surest) {
    return [];
  }
  const isSame = (box: FaceBox) =>
    distance(box.centre, surest.centre) <= SAME_FACE_WITHIN_SIDES * Math.abs(surest.side);
  return [average(boxes.filter(isSame)), ...merge(boxes.filter(box => !isSame(box)))];
}

export async function detectFaces(run: RunModel, picture: Picture): Promise<FaceBox[]> {
  const scale = Math.max(picture.width, picture.height) / INPUT_SIDE;
  const whole = pinned(
    { x: INPUT_SIDE / 2, y: INPUT_SIDE / 2 },
    { x: picture.width / 2, y: picture.height / 2 },
    { x: scale, y: 0 },
  );
  const input = cutSquare(picture, whole, INPUT_SIDE).map(value => value / 127.5 - 1);
  const [offsets = [], logits = []] = await run(input);

  const boxes = ANCHORS.map((anchor, index) => ({ anchor, index, logit: logits[index] ?? 0 }))
    .filter(({ logit }) => logit >= MIN_LOGIT)
    .sort((a, b) => b.logit - a.logit)
    .map(({ anchor, index }) => {
      const value = (field: number) => offsets[index * VALUES_PER_ANCHOR + field] ?? 0;
      return {
        centre: place(whole, anchor.x + value(0), anchor.y + value(1)),
        side: Math.max(value(2), value(3)) * scale,
        tilt: Math.atan2(value(7) - value(5), value(6) - value(4)),
      };
    });
  return merge(boxes);
}
