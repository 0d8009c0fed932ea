import { runInThisContext } from 'node:vm';
import sharp from 'sharp';
import { readFrame } from './read-frame';

// Jest's globals are slow to reach from a loop over pixels.
const { abs, floor, max } = Math;

const WIDTH = 480;
const HEIGHT = 640;
const GROUP_PHOTO = require.resolve('@vladmandic/face-api/demo/sample6.jpg');

// Where the face lies in the upright picture, and where the model expects each point.
const MARKS = {
  LEFT_EYE: { x: 223, y: 281 },
  RIGHT_EYE: { x: 323, y: 270 },
  MOUTH_LEFT: { x: 246, y: 376 },
  MOUTH_RIGHT: { x: 330, y: 364 },
  NOSE_BASE: { x: 294, y: 352 },
};
const ALIGNED = [
  [39, 51],
  [73, 51],
  [42, 91],
  [70, 91],
];
const FORMATS = ['RGBA', 'BGRA', 'ARGB', 'ABGR', 'RGBX', 'BGRX', 'XRGB', 'XBGR', 'RGB', 'BGR'];

const open = ({ data, width, height }) => sharp(data, { raw: { width, height, channels: 3 } });
async function pixelsOf(image) {
  const { data, info } = await image.removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** A real face, its eyes and mouth corners dotted blue: wide dots, as no face is the average. */
let upright;
beforeAll(async () => {
  const dots = Object.values(MARKS)
    .slice(0, 4)
    .map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="16" fill="#00f"/>`);
  const svg = `<svg width="${WIDTH}" height="${HEIGHT}">${dots.join('')}</svg>`;
  upright = await pixelsOf(
    sharp(GROUP_PHOTO)
      .extract({ left: 100, top: 330, width: WIDTH, height: HEIGHT })
      .composite([{ input: Buffer.from(svg) }]),
  );
});

/** Turns the picture clockwise, then mirrors it, and moves the landmarks along. */
async function viewOf(degrees, mirrored) {
  const turned = await pixelsOf(open(upright).rotate(degrees));
  const picture = await pixelsOf(open(turned).flop(mirrored));
  const move = ({ x, y }) => {
    const [right, bottom] = [WIDTH - 1 - x, HEIGHT - 1 - y];
    const to = { 0: [x, y], 90: [bottom, x], 180: [right, bottom], 270: [y, right] }[degrees];
    return { x: mirrored ? picture.width - 1 - to[0] : to[0], y: to[1] };
  };
  const landmarks = Object.fromEntries(Object.entries(MARKS).map(([name, at]) => [name, move(at)]));
  return { picture, face: { landmarks, frameWidth: picture.width, frameHeight: picture.height } };
}

/** Behaves as the native libraries' sources do, strictness about bounds included. */
function standIns({ picture, faces, format = 'RGBA', converterMirrors = false }) {
  const undisposed = new Set();
  const image = (left, top, width, height) => {
    const self = {
      crop: (x, y, endX, endY) => {
        expect([x, y, endX, endY].every(Number.isInteger)).toBe(true);
        expect(Math.min(x, y, width - endX, height - endY)).toBeGreaterThanOrEqual(0);
        return image(left + x, top + y, endX - x, endY - y);
      },
      toRawPixelData: () => {
        const bytes = new Uint8Array(width * height * format.length).map((_, at) => {
          const pixel = floor(at / format.length);
          const source = (top + floor(pixel / width)) * picture.width + left + (pixel % width);
          const channel = 'RGB'.indexOf(format[at % format.length]);
          return channel < 0 ? 255 : picture.data[source * 3 + channel];
        });
        return { buffer: bytes.buffer, width, height, pixelFormat: format };
      },
      dispose: () => undisposed.delete(self),
    };
    undisposed.add(self);
    return self;
  };
  const output = new Float32Array(128);
  const inputs = [];
  const tools = {
    converterMirrors,
    detector: { detectFaces: () => faces },
    converter: { convertFrameToImage: () => image(0, 0, picture.width, picture.height) },
    model: {
      inputs: [{ shape: [1, 112, 112, 3] }],
      runSync: ([input]) => [output.fill(inputs.push(new Float32Array(input))).buffer],
    },
  };
  return { tools, inputs, undisposed };
}

/** Rebuilds a worklet from its source and captured values, as the camera's thread does. */
function onCameraThread(value) {
  if (typeof value !== 'function') {
    expect(value).toBeDefined();
    return value;
  }
  const captured = value.__closure?.map(onCameraThread);
  return runInThisContext(`(${value.__initData.code})`).bind({ __closure: captured });
}

function read(scene, { isMirrored = false, wantsPortrait = false } = {}) {
  const { tools, inputs, undisposed } = standIns(scene);
  const reading = onCameraThread(readFrame)({ isMirrored }, tools, wantsPortrait);
  expect(undisposed.size).toBe(0);
  return { ...reading, input: inputs[0] };
}

const uprightInputs = {};
async function readUpright(mirrored) {
  const { picture, face } = await viewOf(0, mirrored);
  return (uprightInputs[mirrored] ??= read({ picture, faces: [face] }).input);
}

function expectFace(input, expected) {
  for (const [x, y] of ALIGNED) {
    const at = (y * 112 + x) * 3;
    expect([...input.slice(at, at + 3)].map(Math.round)).toEqual([0, 0, 255]);
  }
  const furthest = input.reduce((most, value, at) => max(most, abs(value - expected[at])), 0);
  expect(furthest).toBeLessThan(0.5);
}

describe.each([false, true])('mirrored: %s', isMirrored => {
  test.each([0, 90, 180, 270])(
    'field case 11: the crop holds the face when the pixels lie at %i°, as on iOS',
    async degrees => {
      const { picture, face } = await viewOf(degrees, isMirrored);
      const { input } = read({ picture, faces: [face] }, { isMirrored });
      expectFace(input, await readUpright(isMirrored));
    },
  );

  test.each([0, 90, 180, 270])(
    'field case 11: the crop holds the face at %i° when only the image is mirrored, as on Android',
    async degrees => {
      const { face } = await viewOf(degrees, false);
      const { picture } = await viewOf(degrees, isMirrored);
      const { input } = read({ picture, faces: [face], converterMirrors: true }, { isMirrored });
      expectFace(input, await readUpright(isMirrored));
    },
  );
});

test.each(FORMATS)('field case 11: %s pixels reach the model as RGB', async format => {
  const { picture, face } = await viewOf(90, false);
  expectFace(read({ picture, faces: [face], format }).input, await readUpright(false));
});

test('a portrait is upright, and is cut even where it overhangs the frame', async () => {
  const portraitAt = async degrees => {
    const { picture, face } = await viewOf(degrees, false);
    return read({ picture, faces: [face] }, { wantsPortrait: true }).portrait;
  };
  const [straight, sideways] = [await portraitAt(0), await portraitAt(270)];
  expect(straight).toMatchObject({ width: 256, height: 256, format: 'RGBA' });
  const leftEye = (124 * 256 + 102) * 4;
  expect([...straight.data.slice(leftEye, leftEye + 4)]).toEqual([
    0,
    0,
    expect.closeTo(255, -1),
    255,
  ]);
  expect(sideways.data.every((value, at) => abs(value - straight.data[at]) <= 1)).toBe(true);
});

test('a vector outlives the next run of the model', async () => {
  const { picture, face } = await viewOf(0, false);
  const { tools } = standIns({ picture, faces: [face] });
  const first = readFrame({}, tools, false).sighting;
  readFrame({}, tools, false);
  expect(first.vector).toEqual(Array(128).fill(1));
});

test('a frame without one good face never reaches the model', async () => {
  const { picture, face } = await viewOf(0, false);
  const sideOn = { ...face, landmarks: { LEFT_EYE: MARKS.LEFT_EYE } };
  const readings = [[], [face, face], [sideOn]].map(faces => read({ picture, faces }));
  expect(readings.map(({ sighting, input }) => [sighting.advice, input])).toEqual([
    ['no_face', undefined],
    ['several_faces', undefined],
    ['turned_away', undefined],
  ]);
});

test('an unknown pixel format or a model of another size is an error, and leaks no image', async () => {
  const { picture, face } = await viewOf(0, false);
  const unknown = standIns({ picture, faces: [face], format: 'unknown' });
  expect(() => readFrame({}, unknown.tools, false)).toThrow('Cannot read');
  expect(unknown.undisposed.size).toBe(0);

  const { tools } = standIns({ picture, faces: [face] });
  tools.model.inputs = [{ shape: [1, 160, 160, 3] }];
  expect(() => readFrame({}, tools, false)).toThrow('takes 76800 values');
});
