import { cutSquare, midpoint, pinned, place, type FaceMarks, type Picture } from '../face';
import type { FaceBox } from './detector';
import type { RunModel } from './runtime';

// The layout of MediaPipe's face mesh: 468 points of three numbers, then a logit for "is a face".
const INPUT_SIDE = 192;
const MARGIN = 1.5;
const MESH = { leftEye: [33, 133], rightEye: [362, 263], mouth: [61, 291], noseBase: 2 } as const;

/** Finds the points that the phone's detector reports, or null if the box holds no face. */
export async function findMarks(
  run: RunModel,
  picture: Picture,
  { centre, side, tilt }: FaceBox,
): Promise<FaceMarks | null> {
  const scale = (side * MARGIN) / INPUT_SIDE;
  const square = pinned({ x: INPUT_SIDE / 2, y: INPUT_SIDE / 2 }, centre, {
    x: scale * Math.cos(tilt),
    y: scale * Math.sin(tilt),
  });
  const input = cutSquare(picture, square, INPUT_SIDE).map(value => value / 255);
  const [mesh = [], [logit = -1] = []] = await run(input);
  if (logit < 0) {
    return null;
  }

  const point = (index: number) => place(square, mesh[index * 3] ?? 0, mesh[index * 3 + 1] ?? 0);
  const pair = ([a, b]: readonly [number, number]) => [point(a), point(b)] as const;
  return {
    eyes: [midpoint(pair(MESH.leftEye)), midpoint(pair(MESH.rightEye))],
    mouth: pair(MESH.mouth),
    nose: point(MESH.noseBase),
  };
}
