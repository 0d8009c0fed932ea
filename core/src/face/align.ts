import { midpoint, pinned, place, type Placement, type Point } from './picture';

/** The model takes a square of this many pixels a side. */
export const FACE_SIDE = 112;
export const PORTRAIT_SIDE = 256;

/** Each pair may come in either order: detectors disagree about whose left is meant. */
export interface FaceMarks {
  eyes: readonly [Point, Point];
  mouth: readonly [Point, Point];
  /** The base of the nose, which is what the phone's detector reports, not the tip. */
  nose: Point;
}

// The ArcFace positions of the eyes and mouth corners, as offsets from their common centre.
// They are drawn in by 3.5% and up by a pixel, which suits detectors other than ArcFace's own.
const CENTRE = { x: 56, y: 71 };
const EYE = { x: 17.02, y: -19.65 };
const MOUTH = { x: 14.1, y: 19.65 };
// The model learnt from crops that follow the nose tip as a head turns; the base stands in for it.
const NOSE = { y: 77.4, pull: 0.3 };
const SPREAD = 2 * (EYE.x ** 2 + EYE.y ** 2 + MOUTH.x ** 2 + MOUTH.y ** 2);

// A portrait takes in hair and chin, which people recognise each other by.
const PORTRAIT_SPAN = 170;
const PORTRAIT_ANCHOR = { x: PORTRAIT_SIDE / 2, y: PORTRAIT_SIDE * 0.6 };

export function faceCentre({ eyes, mouth }: FaceMarks): Point {
  'worklet';
  return midpoint([midpoint(eyes), midpoint(mouth)]);
}

/** The least-squares shift, turn and scale that lay the model's square on a face, any way up. */
export function alignFace(marks: FaceMarks): Placement {
  'worklet';
  const eyes = midpoint(marks.eyes);
  const mouth = midpoint(marks.mouth);
  const down = { x: mouth.x - eyes.x, y: mouth.y - eyes.y };
  const rightwards = ([a, b]: readonly [Point, Point]): Point => {
    const sign = (b.x - a.x) * down.y - (b.y - a.y) * down.x < 0 ? -1 : 1;
    return { x: sign * (b.x - a.x), y: sign * (b.y - a.y) };
  };
  const eyeLine = rightwards(marks.eyes);
  const mouthLine = rightwards(marks.mouth);
  const drop = MOUTH.y - EYE.y;
  const centre = faceCentre(marks);
  const pulled = (from: number, to: number) => from + NOSE.pull * (to - from);
  const anchor = { x: CENTRE.x, y: pulled(CENTRE.y, NOSE.y) };
  const target = { x: pulled(centre.x, marks.nose.x), y: pulled(centre.y, marks.nose.y) };
  return pinned(anchor, target, {
    x: (EYE.x * eyeLine.x + MOUTH.x * mouthLine.x + drop * down.y) / SPREAD,
    y: (EYE.x * eyeLine.y + MOUTH.x * mouthLine.y - drop * down.x) / SPREAD,
  });
}

/** How many pixels of the source the model's square spans. */
export function faceSize({ across }: Placement): number {
  'worklet';
  return Math.hypot(across.x, across.y) * FACE_SIDE;
}

export function alignPortrait(face: Placement): Placement {
  'worklet';
  const zoom = PORTRAIT_SPAN / PORTRAIT_SIDE;
  return pinned(PORTRAIT_ANCHOR, place(face, CENTRE.x, CENTRE.y), {
    x: face.across.x * zoom,
    y: face.across.y * zoom,
  });
}
