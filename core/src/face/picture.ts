// Functions marked 'worklet' also run on the phone's camera thread. A worklet captures what it
// uses when its module loads, so each one stands below everything that it calls.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Picture extends Size {
  /** Tightly packed rows. */
  data: Uint8Array | Uint8ClampedArray;
  /** A letter for each byte of a pixel, such as `RGB`, `BGRA` or `XRGB`. */
  format: string;
}

/** Says where each pixel of a square crop lies in its source: `origin + x·across + y·down`. */
export interface Placement {
  origin: Point;
  across: Point;
  down: Point;
}

export function place({ origin, across, down }: Placement, x: number, y: number): Point {
  'worklet';
  return { x: origin.x + x * across.x + y * down.x, y: origin.y + x * across.y + y * down.y };
}

/** The placement that puts a crop's `anchor` on `target`, one pixel to the right being `across`. */
export function pinned(anchor: Point, target: Point, across: Point): Placement {
  'worklet';
  const down = { x: -across.y, y: across.x };
  return { origin: place({ origin: target, across, down }, -anchor.x, -anchor.y), across, down };
}

export function midpoint([a, b]: readonly [Point, Point]): Point {
  'worklet';
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

export function distance(a: Point, b: Point): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Samples a square of RGB values from 0 to 255, bilinearly. What lies outside is black. */
export function cutSquare(picture: Picture, placement: Placement, side: number): Float32Array {
  'worklet';
  const { data, width, height, format } = picture;
  const { origin, across, down } = placement;
  const pixelBytes = format.length;
  const rowBytes = width * pixelBytes;
  const channels = [format.indexOf('R'), format.indexOf('G'), format.indexOf('B')];
  if (channels.includes(-1) || data.length !== rowBytes * height) {
    throw new Error(`Cannot read ${data.length} bytes as ${width}x${height} pixels of ${format}`);
  }

  const square = new Float32Array(side * side * 3);
  for (let row = 0; row < side; row++) {
    for (let column = 0; column < side; column++) {
      const x = origin.x + column * across.x + row * down.x;
      const y = origin.y + column * across.y + row * down.y;
      if (!(x >= 0 && y >= 0 && x <= width - 1 && y <= height - 1)) {
        continue;
      }
      const left = Math.floor(x);
      const top = Math.floor(y);
      const right = x - left;
      const lower = y - top;
      for (let channel = 0; channel < 3; channel++) {
        const at = top * rowBytes + left * pixelBytes + (channels[channel] ?? 0);
        const below = at + rowBytes;
        square[(row * side + column) * 3 + channel] =
          ((data[at] ?? 0) * (1 - right) + (data[at + pixelBytes] ?? 0) * right) * (1 - lower) +
          ((data[below] ?? 0) * (1 - right) + (data[below + pixelBytes] ?? 0) * right) * lower;
      }
    }
  }
  return square;
}
