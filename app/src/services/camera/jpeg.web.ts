import type { Picture } from '@school-safety/core/face';
import { JPEG_QUALITY } from './camera-types';

/** Takes RGBA and gives base64. */
export function pictureToJpeg({ data, width, height }: Picture): string {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pixels = new ImageData(Uint8ClampedArray.from(data), width, height);
  canvas.getContext('2d')?.putImageData(pixels, 0, 0);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY / 100).replace(/^data:.*,/, '');
}
