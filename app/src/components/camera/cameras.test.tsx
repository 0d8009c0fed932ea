import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Images } from 'react-native-nitro-image';
import { checkMultiple, openSettings, requestMultiple } from 'react-native-permissions';
import { useCameraDevice, useCameraDevices, usePhotoOutput } from 'react-native-vision-camera';
import '../../i18n';
import { FACE_MODEL_ID } from '../../services/camera/face-model';
import { readFrame } from '../../services/camera/read-frame';
import { FaceEnrolCamera } from './FaceEnrolCamera';
import { FaceScanCamera } from './FaceScanCamera';
import { PhotoCamera } from './PhotoCamera';
import { QrCamera } from './QrCamera';

let mockIsFocused = true;
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => mockIsFocused }));
jest.mock('../../services/camera/read-frame', () => ({ readFrame: jest.fn() }));

const VECTOR = [1, ...Array(127).fill(0)];
const GOOD = { advice: null, spot: { centre: { x: 1, y: 1 }, size: 200 }, vector: VECTOR };
const DARK = { advice: 'too_dark', spot: GOOD.spot };
const PORTRAIT = { data: new Uint8Array(4), width: 1, height: 1, format: 'RGBA' };
const jpegImage = () => ({
  toEncodedImageData: () => ({ buffer: Uint8Array.of(1, 2, 3).buffer }),
  dispose: jest.fn(),
});

const camera = () => screen.UNSAFE_getByType('Camera').props;
const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));
async function open(element) {
  render(element);
  await pass(0);
}

async function showFrames(count, sighting, gapMs = 200) {
  readFrame.mockImplementation((_frame, _tools, wantsPortrait) => {
    if (sighting instanceof Error) {
      throw sighting;
    }
    return { sighting, portrait: wantsPortrait && !sighting.advice ? PORTRAIT : undefined };
  });
  for (let shown = 0; shown < count; shown++) {
    const frame = { dispose: jest.fn() };
    const deliver = () => camera().outputs[0].onFrame(frame);
    if (sighting instanceof Error) {
      expect(deliver).toThrow(sighting);
    } else {
      deliver();
    }
    expect(frame.dispose).toHaveBeenCalledTimes(1);
    await pass(gapMs);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockIsFocused = true;
  checkMultiple.mockResolvedValue({ camera: 'granted' });
  useCameraDevice.mockImplementation(id => id);
});

test('the scanner coaches, then reports one scan with the model id', async () => {
  const onScan = jest.fn();
  await open(<FaceScanCamera onScan={onScan} />);
  expect(camera()).toMatchObject({
    mirrorMode: 'off',
    outputs: [{ pixelFormat: 'yuv', enablePhysicalBufferRotation: true }],
  });

  await showFrames(2, DARK);
  screen.getByText('Too dark. Face the light.');
  await showFrames(12, GOOD);
  screen.getByText('Scanned');
  expect(onScan.mock.calls).toEqual([[{ vector: VECTOR, modelId: FACE_MODEL_ID }]]);
});

test('frames that come during the rest are handed back unread', async () => {
  await open(<FaceScanCamera onScan={jest.fn()} />);
  await showFrames(8, DARK, 30);
  expect(readFrame).toHaveBeenCalledTimes(2);
});

test('an odd unreadable frame is passed over, and a run of them offers a retry', async () => {
  await open(<FaceScanCamera onScan={jest.fn()} />);
  await showFrames(9, new Error('unreadable'));
  await showFrames(1, GOOD);
  await showFrames(10, new Error('unreadable'));
  screen.getByText('The camera stopped');
  fireEvent.press(screen.getByText('Try again'));
  await pass(0);
  expect(camera().isActive).toBe(true);
});

test('enrolment takes the first good frame after a press, and a press lapses', async () => {
  const onCapture = jest.fn();
  Images.loadFromRawPixelData.mockImplementation(jpegImage);
  await open(<FaceEnrolCamera onCapture={onCapture} />);
  await showFrames(2, GOOD);
  fireEvent.press(screen.getByText('Take photo'));
  await showFrames(25, DARK);
  await showFrames(2, GOOD);
  expect(onCapture).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText('Take photo'));
  await showFrames(2, DARK);
  await showFrames(3, GOOD);
  expect(onCapture.mock.calls).toEqual([
    [{ vector: VECTOR, modelId: FACE_MODEL_ID, portrait: 'AQID' }],
  ]);
});

test('a code is reported once each time it is held up, and two at once not at all', async () => {
  const onCode = jest.fn();
  await open(<QrCamera onCode={onCode} />);
  const hold = async (...texts) => {
    for (let frame = 0; frame < 10; frame++) {
      camera().outputs[0].onBarcodeScanned(texts.map(rawValue => ({ rawValue })));
      await pass(300);
    }
  };
  await hold('a');
  await hold('b');
  await hold('c', 'd');
  await hold('b');
  expect(onCode.mock.calls.flat()).toEqual(['a', 'b', 'b']);
});

test('a photo is reduced, encoded and released', async () => {
  const small = jpegImage();
  const image = {
    width: 3000,
    height: 4000,
    resizeAsync: jest.fn(async () => small),
    dispose: jest.fn(),
  };
  const photo = { toImageAsync: async () => image, dispose: jest.fn() };
  usePhotoOutput.mockReturnValue({ capturePhoto: async () => photo });
  const onPhoto = jest.fn();
  await open(<PhotoCamera onPhoto={onPhoto} />);
  act(() => camera().onStarted());
  fireEvent.press(screen.getByText('Take photo'));
  await pass(0);

  expect(onPhoto).toHaveBeenCalledWith('AQID');
  expect(image.resizeAsync).toHaveBeenCalledWith(600, 800);
  [photo, image, small].forEach(held => expect(held.dispose).toHaveBeenCalledTimes(1));
});

test('the camera switches sides, and rests when its screen is out of sight', async () => {
  await open(<QrCamera onCode={jest.fn()} />);
  expect(camera()).toMatchObject({ device: 'back', isActive: true });
  mockIsFocused = false;
  fireEvent.press(screen.getByLabelText('Switch camera'));
  expect(camera()).toMatchObject({ device: 'front', isActive: false });
});

test('a refused permission leads to the settings', async () => {
  checkMultiple.mockResolvedValue({ camera: 'denied' });
  requestMultiple.mockResolvedValue({ camera: 'blocked' });
  await open(<QrCamera onCode={jest.fn()} />);
  fireEvent.press(screen.getByText('Allow camera'));
  await pass(0);
  screen.getByText('The camera is blocked');
  expect(openSettings).toHaveBeenCalled();
});

test('a device without a camera says so', async () => {
  useCameraDevice.mockReturnValue(undefined);
  useCameraDevices.mockReturnValue([]);
  await open(<QrCamera onCode={jest.fn()} />);
  await pass(5000);
  expect(screen.queryByText('No camera found')).not.toBeNull();
});

test('a scanner that has closed takes no more frames', async () => {
  await open(<FaceScanCamera onScan={jest.fn()} />);
  const [output] = camera().outputs;
  expect(output.onFrame).toEqual(expect.any(Function));
  screen.unmount();
  expect(output.onFrame).toBeUndefined();
});
