import { setTimeout as hold } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import { FACE_GONE_MS } from '@school-safety/core/face';
import { testPhoto } from '@school-safety/tools/face/test-people';
import { toDataURL } from 'qrcode';

declare global {
  interface Window {
    fakeCameraPictures(): Promise<string[]>;
    redrawFakeCamera?: () => Promise<void>;
  }
}

/** Runs in the page: the webcam becomes a canvas that shows pictures side by side. */
function replaceWebcam() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
  let images: HTMLImageElement[] = [];

  // A canvas sends a frame only when it is drawn on.
  const draw = () => {
    const context = canvas.getContext('2d', { willReadFrequently: true });
    const side = Math.min(400, canvas.width / images.length);
    const left = (canvas.width - side * images.length) / 2;
    Object.assign(context ?? {}, { fillStyle: 'grey' });
    context?.fillRect(0, 0, canvas.width, canvas.height);
    images.forEach((image, index) =>
      context?.drawImage(image, left + index * side, (canvas.height - side) / 2, side, side),
    );
  };
  let redrawing: unknown;
  const redraw = async () => {
    const sources = await window.fakeCameraPictures();
    const next = sources.map(src => Object.assign(new Image(), { src }));
    await Promise.all(next.map(image => image.decode()));
    images = next;
    draw();
  };

  window.redrawFakeCamera = redraw;
  MediaDevices.prototype.getUserMedia = async () => {
    await redraw();
    redrawing ??= setInterval(draw, 100);
    return canvas.captureStream();
  };
}

/** Time for a new picture to pass through the video element. */
const SETTLE_MS = 300;
const EMPTY = 'data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>';

const asPicture = (jpeg: Buffer) => `data:image/jpeg;base64,${jpeg.toString('base64')}`;

/** Gives a page a camera that the test points at things. Call it before the camera opens. */
export async function fakeCamera(page: Page) {
  let pictures: string[] = [];
  await page.context().grantPermissions(['camera']);
  await page.exposeFunction('fakeCameraPictures', () => pictures);
  await page.addInitScript(replaceWebcam);
  if (page.url() !== 'about:blank') {
    await page.evaluate(replaceWebcam);
  }

  async function show(next: string[], forMs = SETTLE_MS) {
    pictures = next;
    await page.evaluate(() => window.redrawFakeCamera?.());
    await hold(forMs);
  }
  const showPhotos = (...jpegs: Buffer[]) => show(jpegs.map(asPicture));

  return {
    showPhotos,
    showFace: async (person: number, variant = 0) => showPhotos(await testPhoto(person, variant)),
    /** At the camera's left edge, for as long as several scans take. */
    async showPasserBy(person: number, variant = 0) {
      const face = asPicture(await testPhoto(person, variant));
      await show([face, EMPTY, EMPTY], 5 * FACE_GONE_MS);
    },
    showQr: async (text: string) => show([await toDataURL(text, { width: 400 })]),
    /** Lasts long enough for the scanner to see that the last person has left. */
    showNothing: () => show([], 2 * FACE_GONE_MS),
  };
}

export type FakeCamera = Awaited<ReturnType<typeof fakeCamera>>;
